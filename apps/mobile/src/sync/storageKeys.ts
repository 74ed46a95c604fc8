import type { KeyValueStorage } from "../domain/KeyValueStorage";

// Stored format: the outbox, drafts and integrity keys outlive app updates.
export const AUTH_KEY = "auth";
export const APPEARANCE_KEY = "appearance";
export const OUTBOX_COUNTER_KEY = "outbox-counter";
export const CACHE_PREFIX = "cache/";
export const SIGNING_KEYS_KEY = "integrity/keys";
export const CHECKPOINT_PREFIX = "integrity/checkpoint/";
export const RETAINED_COPY_PREFIX = "integrity/copy/";
export const RETAINED_SNAPSHOT_PREFIX = "integrity/snapshot/";

const STUDY_CACHE_KEY = /^cache\/[^/]+\/study\/([^/]+)\//;

export function getOutboxPrefix(userId: string): string {
  return `outbox/${userId}/`;
}

export function getDraftPrefix(userId: string): string {
  return `draft/${userId}/`;
}

export function getUserCachePrefix(userId: string): string {
  return `${CACHE_PREFIX}${userId}/`;
}

export function getStudyCachePrefix(userId: string, studyId: string): string {
  return `${getUserCachePrefix(userId)}study/${studyId}/`;
}

/** The distinct studies that `keys` hold cached data of. */
export function listCachedStudyIds(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => STUDY_CACHE_KEY.exec(key)?.[1] ?? []))];
}

/** Reads every value under `prefix`. An `id` is the rest of its key. */
export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<{ id: string; text: string }[]> {
  const keys = await storage.getKeys(prefix);
  const texts = await storage.getItems(keys);
  return keys.flatMap((key, index) => {
    const text = texts[index];
    return typeof text === "string" ? [{ id: key.slice(prefix.length), text }] : [];
  });
}

export async function removeEntries(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.removeItems(await storage.getKeys(prefix));
}
