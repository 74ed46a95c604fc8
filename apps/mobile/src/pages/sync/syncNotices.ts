import type { ToastContent } from "../../components/toast";
import type { OutboxItem } from "../../domain/OutboxItem";
import { i18n } from "../../i18n/i18n";
import { observeStore } from "../../redux/store";
import { getCachedStudy } from "../../sync/cache/studyQueries";
import { getItemRecordType } from "../../sync/outbox/itemRelations";
import type { SyncEngine } from "../../sync/syncEngine";

function filterByState(items: OutboxItem[], state: OutboxItem["status"]["state"]): OutboxItem[] {
  return items.filter(({ status }) => status.state === state);
}

/** Marking a register is a run of taps, and each row shows its own state. */
function createSavedNotice(item: OutboxItem): ToastContent | null {
  const recordType = getItemRecordType(item);
  if (recordType === "attendance") return null;
  const title = i18n.t(`sync.toast.saved.${recordType}`);
  return { title, message: i18n.t("sync.toast.savedMessage"), tone: "info", icon: "Clock" };
}

function createSyncedNotice(items: OutboxItem[]): ToastContent {
  const key = items.every(({ kind }) => kind === "photo") ? "uploaded" : "synced";
  const title = i18n.t(`sync.toast.${key}`, { count: items.length });
  return { title, message: i18n.t("sync.toast.syncedMessage"), tone: "success" };
}

function createFailedNotice(count: number): ToastContent {
  const title = i18n.t("sync.toast.failed", { count });
  return { title, message: i18n.t("sync.toast.failedMessage"), tone: "error" };
}

/**
 * Reports work saved offline, failures, and the end of a backlog or of uploads. An ordinary online
 * save is silent. Returns a function that unsubscribes.
 */
export function subscribeToSyncNotices(
  { store, queryClient }: Pick<SyncEngine, "store" | "queryClient">,
  showNotice: (notice: ToastContent) => void,
): () => void {
  let syncedItems: OutboxItem[] = [];
  let hasBacklog = filterByState(store.getState().outbox.items, "pending").length > 0;

  /** A photo can reach the cache, and leave the outbox, before its response arrives. */
  const isUploaded = ({ id, studyId }: OutboxItem): boolean =>
    getCachedStudy(queryClient, studyId)?.photos.some((photo) => photo.id === id) ?? false;

  function getNotice(items: OutboxItem[], previousItems: OutboxItem[]): ToastContent | null {
    const { auth, ui } = store.getState();
    const pendingItems = filterByState(items, "pending");
    if (!auth.user) {
      // The outbox is being replaced for another user.
      syncedItems = [];
      hasBacklog = pendingItems.length > 0;
      return null;
    }

    const stateById = new Map(items.map(({ id, status }) => [id, status.state]));
    syncedItems.push(
      ...filterByState(previousItems, "pending").filter((item) =>
        stateById.has(item.id) ? stateById.get(item.id) === "confirmed" : isUploaded(item),
      ),
    );
    hasBacklog ||= pendingItems.some(({ kind }) => kind === "photo" || !ui.isOnline);
    const finishedItems = hasBacklog && pendingItems.length === 0 ? syncedItems : [];
    if (pendingItems.length === 0) {
      syncedItems = [];
      hasBacklog = false;
    }

    const failedCount = filterByState(items, "rejected").length;
    if (failedCount > filterByState(previousItems, "rejected").length) {
      return createFailedNotice(failedCount);
    }
    if (finishedItems.length > 0 && failedCount === 0) return createSyncedNotice(finishedItems);
    const newestItem = pendingItems.at(-1);
    const isNew = newestItem && !previousItems.some(({ id }) => id === newestItem.id);
    return isNew && !ui.isOnline ? createSavedNotice(newestItem) : null;
  }

  return observeStore(
    store,
    (state) => state.outbox.items,
    (items, previousItems) => {
      const notice = getNotice(items, previousItems);
      if (notice) showNotice(notice);
    },
  );
}
