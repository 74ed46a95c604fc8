import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import type { RetainedCopy, SigningKeys, StudyCheckpoint } from "../domain/integrity";
import type { IntegrityState } from "../sync/integrity/checkpointStore";
import { decideSigningKey } from "../sync/integrity/checkpointVerification";
import { useSyncEngine } from "./useSyncEngine";

type SigningKeyActions = {
  pinKey: (key: string) => Promise<void>;
  declineKey: (key: string) => Promise<void>;
};

function useIntegrityState<Value>(selectValue: (state: IntegrityState) => Value): Value {
  const { checkpointStore } = useSyncEngine();
  return useSyncExternalStore(checkpointStore.subscribe, () =>
    selectValue(checkpointStore.getState()),
  );
}

export function useStudyCheckpoint(studyId: string): StudyCheckpoint | undefined {
  return useIntegrityState((state) => state.checkpointByStudyId[studyId]);
}

export function useSigningKeys(): SigningKeys & SigningKeyActions {
  const engine = useSyncEngine();
  const signingKeys = useIntegrityState((state) => state.signingKeys);
  return useMemo(
    () => ({
      ...signingKeys,
      pinKey: (key) => decideSigningKey(engine, key, "pinnedKeys"),
      declineKey: (key) => decideSigningKey(engine, key, "declinedKeys"),
    }),
    [engine, signingKeys],
  );
}

/** Newest first. Pass the selected workspace: a copy is for its workspace's members only. */
export function useRetainedCopies(workspaceId: string): RetainedCopy[] {
  const copies = useIntegrityState((state) => state.retainedCopies);
  return useMemo(
    () =>
      copies
        .filter((copy) => copy.workspaceId === workspaceId)
        .sort((first, second) => second.detectedAt.localeCompare(first.detectedAt)),
    [copies, workspaceId],
  );
}

/** The data is null if the study was not cached when the copy was retained. */
export function useRetainedSnapshot(copyId: string): UseQueryResult<StudySnapshot | null> {
  const { checkpointStore } = useSyncEngine();
  return useQuery({
    queryKey: ["retainedSnapshot", copyId],
    queryFn: () => checkpointStore.readRetainedSnapshot(copyId),
    staleTime: "static",
  });
}

/** Hides a copy's notice. The copy stays. */
export function useAcknowledgeRetainedCopy(): (copyId: string) => Promise<void> {
  const { checkpointStore } = useSyncEngine();
  return useCallback(
    (copyId) => checkpointStore.updateRetainedCopy(copyId, { isAcknowledged: true }),
    [checkpointStore],
  );
}
