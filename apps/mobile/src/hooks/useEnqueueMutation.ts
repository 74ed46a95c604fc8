import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import { useCallback } from "react";
import { useSyncEngine } from "./useSyncEngine";

/**
 * The returned function resolves once all of its mutations are stored and shown. It rejects, with
 * none stored, with the DomainError of a rule that the study breaks, or with StorageError.
 */
export function useEnqueueMutation(studyId: string): (...inputs: MutationInput[]) => Promise<void> {
  const { session } = useSyncEngine();
  return useCallback(
    async (...inputs) => session.getScope().enqueueMutations(studyId, inputs),
    [session, studyId],
  );
}
