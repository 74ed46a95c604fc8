import type { VerificationFailure } from "@hazroom/audit-log/failures";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { PERSISTED_QUERY } from "../../../api/queryClient";
import { useCachedStudy } from "../../../hooks/useCachedStudy";
import { useDependencies } from "../../../hooks/useDependencies";
import { useSigningKeys } from "../../../hooks/useIntegrity";
import { verifyStudy } from "./verifyStudy";

export type VerificationResult = {
  checkedAt: string;
  eventCount: number;
  /** The history that was checked. A result does not carry over a discrepancy. */
  epoch: number;
  failures: VerificationFailure[];
};

type VerificationProgress = { done: number; total: number };

export type VerificationState = {
  /** The last finished check, which the device keeps. */
  result: VerificationResult | undefined;
  newerEventCount: number;
  /** Null unless a check is running. */
  progress: VerificationProgress | null;
  error: Error | null;
  startVerification: () => void;
};

export function useStudyVerification(studyId: string): VerificationState {
  const { apiClient, generateId, getTime } = useDependencies();
  const { pinnedKeys } = useSigningKeys();
  const studyQuery = useCachedStudy(studyId);
  const [checkedEventCount, setCheckedEventCount] = useState(0);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["auditVerification", studyId],
    queryFn: async ({ signal }): Promise<VerificationResult> => {
      setCheckedEventCount(0);
      const synced = await studyQuery.refetch({ throwOnError: true });
      if (!synced.isSuccess) throw new Error(`study ${studyId} is not cached`);
      const cachedStudy = synced.data;
      const failures = await verifyStudy({
        apiClient,
        cachedStudy,
        pinnedKeys,
        verificationId: generateId(),
        signal,
        onProgress: setCheckedEventCount,
      });
      const checkedAt = new Date(getTime()).toISOString();
      return { checkedAt, eventCount: cachedStudy.sequence, epoch: cachedStudy.epoch, failures };
    },
    enabled: false,
    ...PERSISTED_QUERY,
  });

  const { sequence = 0, epoch } = studyQuery.data ?? {};
  const result = data?.epoch === epoch ? data : undefined;
  return {
    result,
    newerEventCount: sequence - (result?.eventCount ?? 0),
    progress: isFetching ? { done: checkedEventCount, total: sequence } : null,
    error: isFetching ? null : error,
    startVerification: () => void refetch(),
  };
}
