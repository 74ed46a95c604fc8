import type { Account } from "@hazroom/domain/schemas/account";
import type { StudySummary } from "@hazroom/domain/schemas/study";
import { type QueryKey, QueryObserver, type QueryObserverOptions } from "@tanstack/react-query";
import { observeStore } from "../../redux/store";
import {
  getAccountQueryOptions,
  getEntitlementQueryOptions,
  getMembersQueryOptions,
} from "../../services/accountQueries";
import { ensureKeysPinned } from "../integrity/checkpointVerification";
import { fetchStudiesAndRetainVanished } from "../integrity/retainedCopies";
import { createRetryScheduler, type TaskResult } from "../retryScheduler";
import { getUserCachePrefix, listCachedStudyIds } from "../storageKeys";
import { runWithStudyLock } from "../studyLock";
import { addAbortListeners, type UserContext } from "../syncContext";
import { getCachedStudy, getStudiesQueryOptions, listCachedSummaries } from "./studyQueries";
import { deleteStudy, readStudyManifest } from "./studyStorage";
import type { StudySync } from "./studySync";

const PREFETCHED_STUDY_COUNT = 25;

/** Keeps a query fetched as if a screen showed it, and reports the data of each fetch. */
function observeQuery<Data, Key extends QueryKey>(
  { queryClient }: UserContext,
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
  onFetched?: (data: Data) => void,
): () => void {
  return new QueryObserver(queryClient, {
    ...options,
    notifyOnChangeProps: ["dataUpdatedAt"],
  }).subscribe(({ data }) => {
    if (data !== undefined) onFetched?.(data);
  });
}

function selectPrefetchedStudies(context: UserContext): StudySummary[] {
  const { workspaceId } = context.store.getState().auth;
  return listCachedSummaries(context.queryClient)
    .filter((summary) => summary.workspaceId === workspaceId && summary.status === "active")
    .sort((first, second) => second.changedAt.localeCompare(first.changedAt))
    .slice(0, PREFETCHED_STUDY_COUNT);
}

/** Deletes what is cached of the workspaces that `account` no longer lists. */
async function deleteInaccessibleData(
  context: UserContext,
  account: Account,
  previousAccount: Account | undefined,
): Promise<void> {
  const { checkpointStore, imageCache, queryClient, storage, userId } = context;
  const workspaceIds = account.workspaces.map(({ id }) => id);
  const removedIds = new Set(
    previousAccount?.workspaces.map(({ id }) => id).filter((id) => !workspaceIds.includes(id)),
  );
  for (const known of Object.values(checkpointStore.getState().checkpointByStudyId)) {
    if (!workspaceIds.includes(known.workspaceId)) removedIds.add(known.studyId);
  }
  const storedIds = listCachedStudyIds(await storage.getKeys(getUserCachePrefix(userId)));
  for (const id of removedIds) {
    if (!storedIds.includes(id) && !getCachedStudy(queryClient, id)) continue;
    await runWithStudyLock(context, id, () => deleteStudy(context, id));
  }
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== "study" && removedIds.has(queryKey[1] as string),
  });
  await imageCache.retainWorkspaces(workspaceIds);
}

/** Caches the selected workspace without any screen asking, so a walkdown needs no preparation. */
export function startPrefetch(context: UserContext, { refreshStudy }: StudySync): void {
  const { apiClient, billingService, queryClient, reportError, signal, store } = context;
  /** Spares a study that does not fit into storage from being downloaded again unchanged. */
  const fetchedSequenceByStudyId = new Map<string, number>();

  const requestPrefetch = createRetryScheduler(context, async (): Promise<TaskResult> => {
    let isComplete = true;
    for (const { id, sequence } of selectPrefetchedStudies(context)) {
      if (signal.aborted || !store.getState().ui.isOnline) break;
      if (fetchedSequenceByStudyId.get(id) === sequence) continue;
      if ((await readStudyManifest(context, id))?.sequence === sequence) continue;
      const error = await refreshStudy(id, sequence);
      if (error) isComplete = false;
      else fetchedSequenceByStudyId.set(id, sequence);
    }
    return { isComplete };
  });

  function observeWorkspace(workspaceId: string | null): (() => void)[] {
    if (workspaceId === null) return [];
    const studiesOptions = getStudiesQueryOptions(workspaceId, () =>
      fetchStudiesAndRetainVanished(context, workspaceId),
    );
    return [
      observeQuery(context, studiesOptions, requestPrefetch),
      observeQuery(context, getMembersQueryOptions(apiClient, workspaceId)),
      observeQuery(context, getEntitlementQueryOptions(billingService, workspaceId)),
    ];
  }

  const accountOptions = getAccountQueryOptions(apiClient);
  let previousAccount = queryClient.getQueryData<Account>(accountOptions.queryKey);
  let unsubscribers = observeWorkspace(store.getState().auth.workspaceId);
  const switchWorkspace = (workspaceId: string | null): void => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = observeWorkspace(workspaceId);
  };

  addAbortListeners(
    signal,
    () => switchWorkspace(null),
    observeStore(store, (state) => state.auth.workspaceId, switchWorkspace),
    observeQuery(context, accountOptions, (account) => {
      deleteInaccessibleData(context, account, previousAccount).catch(reportError);
      previousAccount = account;
      // After a failure, the first fetch of a study pins the keys.
      ensureKeysPinned(context).catch(() => undefined);
    }),
  );
}
