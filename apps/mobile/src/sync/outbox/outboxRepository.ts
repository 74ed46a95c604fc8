import type { StorageEntry } from "../../domain/KeyValueStorage";
import type { OutboxItem, PhotoItem, QuarantinedItem } from "../../domain/OutboxItem";
import { type OutboxContent, setOutboxContent } from "../../redux/outboxSlice";
import { mergeRecords } from "../cache/mergeChanges";
import { getOutboxPrefix, OUTBOX_COUNTER_KEY, readEntries } from "../storageKeys";
import type { UserContext } from "../syncContext";
import { parseOutboxItem } from "./parseOutboxItem";

export type DeliveryUpdate = Partial<Pick<PhotoItem, "status" | "retryCount">>;

/** One user's stored items. An item is stored before the Redux store shows it. */
export type OutboxRepository = {
  /** The items as last read or written, oldest first. */
  getItems: () => readonly OutboxItem[];
  /** The same, including what other tabs have changed. */
  readItems: () => Promise<readonly OutboxItem[]>;
  /**
   * Stores, in one write, the new or changed items that `computeChanges` returns. New items are
   * ordered from `nextOrder`. Throws StorageError if there is no space.
   */
  saveItems: (
    computeChanges: (items: readonly OutboxItem[], nextOrder: number) => OutboxItem[],
  ) => Promise<void>;
  /** Records the outcome of a request, for the items that are still queued, even with no space. */
  recordDelivery: (getUpdate: (id: string) => DeliveryUpdate | undefined) => Promise<void>;
  removeItems: (ids: readonly string[]) => Promise<void>;
};

export function createOutboxRepository(context: UserContext): OutboxRepository {
  const { storage, store, lockManager, tabChannel, cacheEvictor, userId } = context;
  const prefix = getOutboxPrefix(userId);
  let content: OutboxContent = { items: [], quarantinedItems: [] };
  /** Advances with every write, so it also tells whether another tab has changed the outbox. */
  let counter = -1;

  function publishContent(items: OutboxItem[], quarantinedItems: QuarantinedItem[]): void {
    items.sort((first, second) => first.order - second.order);
    content = { items, quarantinedItems };
    if (!context.signal.aborted) store.dispatch(setOutboxContent(content));
  }

  async function reloadIfChanged(): Promise<void> {
    const storedCounter = Number((await storage.getItems([OUTBOX_COUNTER_KEY]))[0]) || 0;
    if (storedCounter === counter) return;

    const items: OutboxItem[] = [];
    const quarantinedItems: QuarantinedItem[] = [];
    for (const { id, text } of await readEntries(storage, prefix)) {
      const item = parseOutboxItem(text, id, userId);
      if (item) items.push(item);
      else quarantinedItems.push({ id, text });
    }
    if (quarantinedItems.length > content.quarantinedItems.length) {
      context.reportError(new Error(`${quarantinedItems.length} outbox items are unreadable`));
    }
    // Another tab removes an item when its own cache has it. This tab's cache may still lack it.
    const storedIds = new Set(items.map(({ id }) => id));
    const uncachedItems = content.items.filter(
      ({ id, status }) => status.state === "confirmed" && !storedIds.has(id),
    );
    counter = storedCounter;
    publishContent([...items, ...uncachedItems], quarantinedItems);
  }

  function runTransaction(task: () => Promise<void> | void): Promise<void> {
    return lockManager.runExclusive("outbox", async () => {
      await reloadIfChanged();
      await task();
    });
  }

  function publishChanges(changedItems: OutboxItem[]): void {
    publishContent(mergeRecords(content.items, changedItems), content.quarantinedItems);
  }

  function getLastOrder(): number {
    return Math.max(counter, content.items.at(-1)?.order ?? 0);
  }

  async function writeItems(items: OutboxItem[]): Promise<void> {
    const nextCounter = getLastOrder() + Math.max(1, items.length);
    const entries: StorageEntry[] = [
      [OUTBOX_COUNTER_KEY, String(nextCounter)],
      ...items.map((item): StorageEntry => [prefix + item.id, JSON.stringify(item)]),
    ];
    await cacheEvictor.writeWithEviction(() => storage.setItems(entries));
    counter = nextCounter;
    tabChannel.publish("outbox");
  }

  /** A full device must still be able to empty its outbox. What it does not store, it replays. */
  function writeItemsIfPossible(items: OutboxItem[]): Promise<void> {
    return writeItems(items).catch(() => undefined);
  }

  return {
    getItems: () => content.items,

    async readItems() {
      await runTransaction(() => undefined);
      return content.items;
    },

    saveItems: (computeChanges) =>
      runTransaction(async () => {
        const lastOrder = getLastOrder();
        const items = computeChanges(content.items, lastOrder + 1);
        if (items.length === 0) return;
        try {
          await writeItems(items);
        } catch (error) {
          // iOS keeps the values of a failed write in memory, and stores them with a later one.
          const newItems = items.filter(({ order }) => order > lastOrder);
          await storage.removeItems(newItems.map(({ id }) => prefix + id)).catch(() => undefined);
          throw error;
        }
        publishChanges(items);
      }),

    recordDelivery: (getUpdate) =>
      runTransaction(async () => {
        const items = content.items.flatMap((item) => {
          const update = getUpdate(item.id);
          return update ? [{ ...item, ...update }] : [];
        });
        if (items.length === 0) return;
        await writeItemsIfPossible(items);
        publishChanges(items);
      }),

    removeItems: (ids) =>
      runTransaction(async () => {
        const removedIds = new Set(ids);
        const isKept = ({ id }: { id: string }): boolean => !removedIds.has(id);
        await storage.removeItems(ids.map((id) => prefix + id));
        publishContent(content.items.filter(isKept), content.quarantinedItems.filter(isKept));
        await writeItemsIfPossible([]);
      }),
  };
}
