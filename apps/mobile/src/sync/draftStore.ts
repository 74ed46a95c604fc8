import { parseJsonObject } from "../api/parseJsonObject";
import { deleteDraft, replaceDrafts, setDraft } from "../redux/draftsSlice";
import { getDraftPrefix, readEntries } from "./storageKeys";
import type { SyncContext } from "./syncContext";

/** The signed-in user's unsubmitted input. Before sign-in, drafts are kept in memory only. */
export type DraftStore = {
  getDraft: <Value>(key: string) => Value | undefined;
  /** Takes effect at once. Resolves when `value` is stored, or rejects with StorageError. */
  saveDraft: (key: string, value: unknown) => Promise<void>;
  removeDraft: (key: string) => Promise<void>;
};

export async function loadDrafts({ storage, store }: SyncContext, userId: string): Promise<void> {
  const entries = await readEntries(storage, getDraftPrefix(userId));
  const drafts = entries.map(({ id, text }) => [id, parseJsonObject(text)?.value] as const);
  store.dispatch(replaceDrafts(Object.fromEntries(drafts)));
}

export function createDraftStore(context: SyncContext): DraftStore {
  const { storage, store, lockManager, cacheEvictor } = context;

  async function writeDraft(key: string, value: unknown): Promise<void> {
    const userId = store.getState().auth.user?.id;
    if (userId === undefined) return;
    const storageKey = getDraftPrefix(userId) + key;
    await lockManager.runExclusive("drafts", () =>
      value === undefined
        ? storage.removeItems([storageKey])
        : cacheEvictor.writeWithEviction(() =>
            storage.setItems([[storageKey, JSON.stringify({ value })]]),
          ),
    );
  }

  return {
    getDraft: <Value>(key: string) => store.getState().drafts[key] as Value | undefined,
    saveDraft(key, value) {
      store.dispatch(setDraft({ key, value }));
      return writeDraft(key, value);
    },
    async removeDraft(key) {
      if (!(key in store.getState().drafts)) return;
      store.dispatch(deleteDraft(key));
      await writeDraft(key, undefined);
    },
  };
}
