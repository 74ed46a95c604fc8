import { createQueryClient } from "../api/queryClient";
import type { SyncDependencies } from "../domain/SyncDependencies";
import { createStore, observeStore } from "../redux/store";
import { setAppearance } from "../redux/uiSlice";
import { createCacheEvictor } from "./cache/cacheEvictor";
import { createChunkedStorage } from "./cache/chunkedStorage";
import { createConnectionMonitor } from "./connectionMonitor";
import { createDraftStore, type DraftStore } from "./draftStore";
import { createCheckpointStore } from "./integrity/checkpointStore";
import { createSessionManager, type SessionManager } from "./sessionManager";
import { APPEARANCE_KEY } from "./storageKeys";
import { createStudyViewCache, type StudyViewCache } from "./studyViewCache";
import { addAbortListeners, type SyncContext } from "./syncContext";

export type SyncEngine = SyncContext & {
  drafts: DraftStore;
  session: SessionManager;
  studyViews: StudyViewCache;
  /** Ends all background work. Whatever is stored stays. */
  stop: () => void;
};

async function restoreAppearance({ storage, store, reportError }: SyncContext): Promise<void> {
  const [stored] = await storage.getItems([APPEARANCE_KEY]);
  if (stored === "light" || stored === "dark") store.dispatch(setAppearance(stored));
  observeStore(
    store,
    (state) => state.ui.appearance,
    (appearance) => void storage.setItems([[APPEARANCE_KEY, appearance]]).catch(reportError),
  );
}

/** Restores the device's state without waiting for the network, and keeps it in sync from then. */
export async function startSyncEngine(dependencies: SyncDependencies): Promise<SyncEngine> {
  const controller = new AbortController();
  const queryClient = createQueryClient();
  const store = createStore({
    apiClient: dependencies.apiClient,
    userSession: {
      start: (result) => session.start(result),
      end: (options) => session.end(options),
    },
  });
  const chunkedStorage = createChunkedStorage(dependencies);
  const cacheEvictor = createCacheEvictor(dependencies.storage, queryClient);
  const checkpointStore = createCheckpointStore(dependencies, chunkedStorage, cacheEvictor);
  const context: SyncContext = {
    ...dependencies,
    store,
    queryClient,
    chunkedStorage,
    cacheEvictor,
    checkpointStore,
    connectionMonitor: createConnectionMonitor(dependencies, store, controller.signal),
  };
  const studyViews = createStudyViewCache(context);
  const session: SessionManager = createSessionManager(context, studyViews);

  const unsubscribe = dependencies.tabChannel.subscribe((topic) => {
    if (topic === "auth") session.restore().catch(dependencies.reportError);
    if (topic === "integrity") checkpointStore.load().catch(dependencies.reportError);
  });
  addAbortListeners(controller.signal, unsubscribe, session.stop, () => queryClient.clear());
  const stop = (): void => controller.abort();

  try {
    await Promise.all([restoreAppearance(context), checkpointStore.load()]);
    await session.restore();
  } catch (error) {
    stop();
    throw error;
  }
  return { ...context, drafts: createDraftStore(context), session, studyViews, stop };
}
