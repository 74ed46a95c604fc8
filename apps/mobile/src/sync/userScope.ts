import type { StudySummary } from "@hazroom/domain/schemas/study";
import { hasErrorCode } from "../api/ApiError";
import type { OutboxItem } from "../domain/OutboxItem";
import { observeStore } from "../redux/store";
import { fetchAccount } from "../services/account";
import { createInvalidation } from "./cache/invalidation";
import { startPrefetch } from "./cache/prefetch";
import { startQueryPersistence } from "./cache/queryPersistence";
import { createStudySync, type StudySync } from "./cache/studySync";
import { loadDrafts } from "./draftStore";
import {
  fetchStudiesAndRetainVanished,
  reportPendingDiscrepancies,
} from "./integrity/retainedCopies";
import { drainQueue } from "./outbox/drainQueue";
import { createMutationQueue } from "./outbox/mutationQueue";
import { createOutboxActions, type OutboxActions } from "./outbox/outboxActions";
import { createOutboxRepository } from "./outbox/outboxRepository";
import { createPhotoQueue } from "./outbox/photoQueue";
import { createRetryScheduler } from "./retryScheduler";
import type { StudyViewCache } from "./studyViewCache";
import { addAbortListeners, type UserContext } from "./syncContext";

/** Everything that acts for one user with one token. It stops when the context's signal aborts. */
export type UserScope = OutboxActions &
  Pick<StudySync, "fetchStudy"> & {
    /** Loads the user's outbox, drafts and cached lists, without the network. */
    load: () => Promise<void>;
    startSync: (token: string) => void;
    /** Sends what is pending and refetches what is shown, without waiting for a backoff. */
    synchronize: () => void;
    fetchStudies: (workspaceId: string) => Promise<StudySummary[]>;
    /** Resolves once the cache holds every write that the server had made before the call. */
    refreshStudy: (studyId: string) => Promise<void>;
  };

export function createUserScope(
  context: UserContext,
  studyViews: StudyViewCache,
  onTokenExpired: () => void,
): UserScope {
  const { apiClient, checkpointStore, connectionMonitor, reportError, signal, store } = context;
  const outbox = createOutboxRepository(context);
  const studySync = createStudySync(context, outbox);
  const invalidation = createInvalidation(context, studySync);

  /**
   * A proxy can answer 401 as well, and can start or stop between two requests. So the token
   * expires only when it is refused between two successful health checks.
   */
  async function confirmTokenRefusal(): Promise<void> {
    if (!(await connectionMonitor.checkHealth()) || signal.aborted) return;
    const isRefused = await fetchAccount(apiClient).then(
      () => false,
      (error: unknown) => hasErrorCode(error, "unauthenticated"),
    );
    if (isRefused && (await connectionMonitor.checkHealth()) && !signal.aborted) onTokenExpired();
  }

  let refusalCheck: Promise<void> | null = null;
  function handleUnauthenticated(): void {
    refusalCheck ??= confirmTokenRefusal().finally(() => (refusalCheck = null));
  }

  const mutationQueue = createMutationQueue(context, outbox);
  const photoQueue = createPhotoQueue(context, outbox, handleUnauthenticated);
  const requestDrainByKind = {
    mutation: createRetryScheduler(context, () => drainQueue(context, outbox, mutationQueue)),
    photo: createRetryScheduler(context, () => drainQueue(context, outbox, photoQueue)),
  };
  const requestConfirmedFetch = createRetryScheduler(context, studySync.fetchConfirmedItems);
  const requestReports = createRetryScheduler(context, () => reportPendingDiscrepancies(context));

  function requestAllTasks(): void {
    requestDrainByKind.mutation();
    requestDrainByKind.photo();
    requestConfirmedFetch();
    requestReports();
  }

  function synchronize(): void {
    requestAllTasks();
    invalidation.invalidateAll();
  }

  /** Reacts to a change of state, so that a used retry does not cut its own backoff short. */
  function handleOutboxChange(items: OutboxItem[], previousItems: OutboxItem[]): void {
    const previousStateById = new Map(previousItems.map(({ id, status }) => [id, status.state]));
    const requests = new Set<() => void>();
    for (const { id, kind, status } of items) {
      if (status.state === previousStateById.get(id)) continue;
      if (status.state === "pending") requests.add(requestDrainByKind[kind]);
      if (status.state === "confirmed") requests.add(requestConfirmedFetch);
    }
    const countQueuedPhotos = (list: OutboxItem[]): number =>
      list.filter(({ kind, status }) => kind === "photo" && status.state === "pending").length;
    // Mutations may have been waiting for a photo that has now left the queue.
    if (countQueuedPhotos(items) < countQueuedPhotos(previousItems)) {
      requests.add(requestDrainByKind.mutation);
    }
    requests.forEach((request) => request());
  }

  function startSync(token: string): void {
    startPrefetch(context, studySync);
    addAbortListeners(
      signal,
      observeStore(store, (state) => state.outbox.items, handleOutboxChange),
      observeStore(
        store,
        (state) => state.ui.isOnline,
        (isOnline) => isOnline && synchronize(),
      ),
      context.foregroundMonitor.subscribe((isForeground) => isForeground && synchronize()),
      context.tabChannel.subscribe((topic) => {
        if (topic === "outbox") outbox.readItems().catch(reportError);
      }),
      checkpointStore.subscribe(requestReports),
      apiClient.subscribe((outcome) => {
        const isRefused = outcome.token === token && outcome.error?.code === "unauthenticated";
        if (isRefused) handleUnauthenticated();
      }),
      context.realtimeClient.connect(token, {
        onConnect: synchronize,
        onDisconnect(isRefused) {
          if (isRefused) invalidation.invalidateAccount();
          else if (store.getState().ui.isOnline) void connectionMonitor.checkHealth();
        },
        onStudyChanged: ({ studyId, sequence }) => invalidation.invalidateStudy(studyId, sequence),
        onWorkspaceChanged: ({ workspaceId }) => invalidation.invalidateWorkspace(workspaceId),
      }),
    );
    requestAllTasks();
  }

  return {
    ...createOutboxActions(context, outbox, studyViews),
    async load() {
      await Promise.all([
        outbox.readItems(),
        loadDrafts(context, context.userId),
        startQueryPersistence(context),
      ]);
    },
    startSync,
    synchronize,
    fetchStudy: studySync.fetchStudy,
    fetchStudies: (workspaceId) => fetchStudiesAndRetainVanished(context, workspaceId),
    async refreshStudy(studyId) {
      await studySync.refreshStudy(studyId);
      void invalidation.refetchStudyLists();
    },
  };
}
