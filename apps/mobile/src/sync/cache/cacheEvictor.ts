import type { QueryClient } from "@tanstack/react-query";
import { type KeyValueStorage, StorageError } from "../../domain/KeyValueStorage";
import { CACHE_PREFIX, listCachedStudyIds } from "../storageKeys";
import { isStudyObserved, listCachedSummaries } from "./studyQueries";

export type CacheEvictor = {
  /**
   * Repeats `write` after evicting one stored study at a time, other than `keptStudyId`. Throws
   * StorageError once none is left. Platforms do not report a full disk in a common way, so every
   * failure is treated as one.
   */
  writeWithEviction: (write: () => Promise<void>, keptStudyId?: string) => Promise<void>;
};

export function createCacheEvictor(
  storage: KeyValueStorage,
  queryClient: QueryClient,
): CacheEvictor {
  /** The study that changed least recently goes first, and an open one last. */
  async function evictStudy(keptStudyId: string | undefined): Promise<boolean> {
    const summaries = listCachedSummaries(queryClient);
    const getPriority = (studyId: string): number => {
      if (isStudyObserved(queryClient, studyId)) return Number.MAX_SAFE_INTEGER;
      const summary = summaries.find(({ id }) => id === studyId);
      return summary?.status === "active" ? Date.parse(summary.changedAt) : 0;
    };
    const keys = await storage.getKeys(CACHE_PREFIX);
    const [evictedStudyId] = listCachedStudyIds(keys)
      .filter((studyId) => studyId !== keptStudyId)
      .sort((first, second) => getPriority(first) - getPriority(second));
    if (evictedStudyId === undefined) return false;
    await storage.removeItems(keys.filter((key) => key.includes(`/study/${evictedStudyId}/`)));
    return true;
  }

  return {
    async writeWithEviction(write, keptStudyId) {
      for (;;) {
        try {
          return await write();
        } catch (error) {
          if (!(await evictStudy(keptStudyId).catch(() => false))) throw new StorageError(error);
        }
      }
    },
  };
}
