import { useCallback } from "react";
import { useSyncEngine } from "./useSyncEngine";

/** Call it after an online write. It resolves once the cache holds that write or the fetch fails. */
export function useRefreshStudy(): (studyId: string) => Promise<void> {
  const { session } = useSyncEngine();
  return useCallback(async (studyId) => session.getScope().refreshStudy(studyId), [session]);
}
