import type { StorageEntry } from "../../domain/KeyValueStorage";
import type { OutboxItem, QuarantinedItem } from "../../domain/OutboxItem";
import { type OutboxContent, setOutboxContent } from "../../redux/outboxSlice";
import { getOutboxPrefix, OUTBOX_COUNTER_KEY, readEntries } from "../storageKeys";
import type { UserContext } from "../syncContext";
import { parseOutboxItem } from "./parseOutboxItem";

/** One user's stored items. Every change is stored before the Redux store shows it. */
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

  async function writeItems(changedItems: OutboxItem[], nextCounter: number): Promise<void> {
    const itemById = new Map(content.items.map((item) => [item.id, item]));
    const entries: StorageEntry[] = [
      [OUTBOX_COUNTER_KEY, String(nextCounter)],
      ...changedItems.map((item): StorageEntry => [prefix + item.id, JSON.stringify(item)]),
    ];
    try {
      await cacheEvictor.writeWithEviction(() => storage.setItems(entries));
    } catch (error) {
      // iOS keeps the values of a failed write in memory, and would store them with a later one.
      const newItems = changedItems.filter(({ id }) => !itemById.has(id));
      await storage.removeItems(newItems.map(({ id }) => prefix + id)).catch(() => undefined);
      throw error;
    }
    counter = nextCounter;
    for (const item of changedItems) itemById.set(item.id, item);
    publishContent([...itemById.values()], content.quarantinedItems);
    tabChannel.publish("outbox");
  }

  return {
    getItems: () => content.items,

    async readItems() {
      await runTransaction(() => undefined);
      return content.items;
    },

    saveItems: (computeChanges) =>
      runTransaction(async () => {
        const lastOrder = Math.max(counter, content.items.at(-1)?.order ?? 0);
        const items = computeChanges(content.items, lastOrder + 1);
        if (items.length > 0) await writeItems(items, lastOrder + items.length);
      }),

    removeItems: (ids) =>
      runTransaction(async () => {
        const removedIds = new Set(ids);
        const isKept = ({ id }: { id: string }): boolean => !removedIds.has(id);
        await storage.removeItems(ids.map((id) => prefix + id));
        publishContent(content.items.filter(isKept), content.quarantinedItems.filter(isKept));
        await storage.setItems([[OUTBOX_COUNTER_KEY, String(counter + 1)]]);
        counter += 1;
        tabChannel.publish("outbox");
      }),
  };
}

/** Replaces the status of each item that is still in the outbox and for which one is returned. */
export function updateStatuses(
  outbox: OutboxRepository,
  getStatus: (item: OutboxItem) => OutboxItem["status"] | undefined,
): Promise<void> {
  return outbox.saveItems((items) =>
    items.flatMap((item) => {
      const status = getStatus(item);
      return status ? [{ ...item, status }] : [];
    }),
  );
}
