import { useSyncExternalStore } from "react";
import type { StudyView } from "../domain/StudyView";
import { useCachedStudy } from "./useCachedStudy";
import { useSyncEngine } from "./useSyncEngine";

type StudyResult = {
  data: StudyView | undefined;
  error: Error | null;
  isPending: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** A study with the user's unsynced work applied. All callers share one computed view. */
export function useStudy(studyId: string): StudyResult {
  const { studyViews } = useSyncEngine();
  const query = useCachedStudy(studyId);
  const data = useSyncExternalStore(studyViews.subscribe, () => studyViews.getView(studyId));
  return {
    data,
    error: query.error,
    isPending: data === undefined && query.error === null,
    // React Query renders only for the fields that were read, and every write causes a fetch.
    get isFetching() {
      return query.isFetching;
    },
    refetch: query.refetch,
  };
}
