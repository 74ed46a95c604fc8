import { invalidateAfterChange } from "../../api/queryClient";
import { ACCOUNT_QUERY_KEY } from "../../services/accountQueries";
import { createRetryScheduler } from "../retryScheduler";
import type { UserContext } from "../syncContext";
import { getCachedStudy, getStudyQueryKey, isStudyObserved } from "./studyQueries";
import type { StudySync } from "./studySync";

/** Every write in a workshop reaches every device, so the lists are not refetched for each one. */
const STUDY_LIST_INTERVAL_MS = 2_000;

export type Invalidation = {
  invalidateAll: () => void;
  invalidateAccount: () => void;
  invalidateWorkspace: (workspaceId: string) => void;
  invalidateStudy: (studyId: string, sequence?: number) => void;
  refetchStudyLists: () => Promise<void>;
};

export function createInvalidation(context: UserContext, studySync: StudySync): Invalidation {
  const { queryClient } = context;

  const refetchStudyLists = (): Promise<void> =>
    invalidateAfterChange(queryClient, {
      predicate: ({ meta }) => meta?.dependsOnStudies === true,
    });

  const requestStudyListRefetch = createRetryScheduler(context, async () => {
    await refetchStudyLists();
    await new Promise((resolve) => setTimeout(resolve, STUDY_LIST_INTERVAL_MS));
    return { isComplete: true };
  });

  /** A closed study is fetched when it is opened, or by the prefetch that follows the list. */
  async function refreshIfObserved(studyId: string, sequence?: number): Promise<void> {
    const filters = { queryKey: getStudyQueryKey(studyId) };
    // A running fetch would end by marking its older data as fresh.
    if (isStudyObserved(queryClient, studyId) || queryClient.isFetching(filters) > 0) {
      await studySync.refreshStudy(studyId, sequence);
    } else {
      void queryClient.invalidateQueries(filters);
    }
  }

  function invalidateAccount(): void {
    void invalidateAfterChange(queryClient, { queryKey: ACCOUNT_QUERY_KEY });
  }

  return {
    invalidateAll() {
      void invalidateAfterChange(queryClient, {
        predicate: ({ queryKey }) => queryKey[0] !== "study",
      });
      for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ["study"] })) {
        void refreshIfObserved(String(queryKey[1]));
      }
    },
    invalidateAccount,
    invalidateWorkspace(workspaceId) {
      invalidateAccount();
      void invalidateAfterChange(queryClient, {
        predicate: ({ queryKey }) => queryKey[1] === workspaceId,
      });
    },
    invalidateStudy(studyId, sequence) {
      if (getCachedStudy(queryClient, studyId)?.sequence === sequence) requestStudyListRefetch();
      // An open study covers the lists, so its request goes first.
      else void refreshIfObserved(studyId, sequence).then(requestStudyListRefetch);
    },
    refetchStudyLists,
  };
}
