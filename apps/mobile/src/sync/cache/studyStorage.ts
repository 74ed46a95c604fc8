import { matchQuery } from "@tanstack/react-query";
import { parseJsonObject } from "../../api/parseJsonObject";
import type { CachedStudy } from "../../domain/StudyView";
import { getStudyCachePrefix, removeEntries } from "../storageKeys";
import type { UserContext } from "../syncContext";
import { extractChanges, mergeChanges, type StudyDelta } from "./mergeChanges";
import { CACHE_FORMAT_VERSION, restoreQueries, saveQueries } from "./queryPersistence";
import { getCachedStudy, getStudyQueryKey, isStudyObserved } from "./studyQueries";

// A stored study is a snapshot, the records changed since, and a manifest that is written last.
// One change to a large study therefore writes kilobytes rather than the whole study.

/** The number of events after which the delta is folded into a new snapshot. */
const MAX_DELTA_EVENT_COUNT = 200;

type Manifest = { buster: string; epoch: number; snapshotSequence: number; sequence: number };
type StoredDelta = StudyDelta & Manifest;

function getKeys(
  { userId }: UserContext,
  studyId: string,
): Record<"snapshot" | "delta" | "manifest", string> {
  const prefix = getStudyCachePrefix(userId, studyId);
  return { snapshot: `${prefix}snapshot`, delta: `${prefix}delta`, manifest: `${prefix}manifest` };
}

/** Returns null unless storage holds a snapshot of the study in this release's format. */
export async function readStudyManifest(
  context: UserContext,
  studyId: string,
): Promise<Manifest | null> {
  const keys = getKeys(context, studyId);
  const manifest = parseJsonObject<Manifest>((await context.storage.getItems([keys.manifest]))[0]);
  // An eviction during a write can leave a manifest without its snapshot.
  const hasSnapshot = (await context.storage.getKeys(keys.snapshot)).includes(keys.snapshot);
  return hasSnapshot && manifest?.buster === CACHE_FORMAT_VERSION ? manifest : null;
}

/** Returns the study from memory, after loading it from storage if it is not there. */
export async function loadStudy(
  context: UserContext,
  studyId: string,
): Promise<CachedStudy | undefined> {
  const { queryClient, chunkedStorage, storage } = context;
  const loadedStudy = getCachedStudy(queryClient, studyId);
  if (loadedStudy) return loadedStudy;

  const keys = getKeys(context, studyId);
  const delta = parseJsonObject<StoredDelta>(await chunkedStorage.getItem(keys.delta));
  await restoreQueries(context, keys.snapshot);
  const snapshot = getCachedStudy(queryClient, studyId);
  if (!snapshot) {
    await storage.removeItems([keys.manifest]);
    return undefined;
  }
  const continuesSnapshot =
    delta?.buster === CACHE_FORMAT_VERSION &&
    delta.epoch === snapshot.epoch &&
    delta.snapshotSequence <= snapshot.sequence &&
    delta.sequence > snapshot.sequence;
  if (!continuesSnapshot) return snapshot;
  const study = mergeChanges(snapshot, [delta], snapshot.epoch);
  queryClient.setQueryData(getStudyQueryKey(studyId), study);
  return study;
}

async function writeStudy(context: UserContext, cachedStudy: CachedStudy): Promise<void> {
  const { study, epoch, sequence } = cachedStudy;
  const keys = getKeys(context, study.id);
  const stored = await readStudyManifest(context, study.id);
  const isSameHistory = stored?.epoch === epoch;
  if (context.signal.aborted || (isSameHistory && stored.sequence >= sequence)) return;

  const manifest: Manifest = {
    buster: CACHE_FORMAT_VERSION,
    epoch,
    snapshotSequence: sequence,
    sequence,
  };
  if (isSameHistory && sequence - stored.snapshotSequence <= MAX_DELTA_EVENT_COUNT) {
    manifest.snapshotSequence = stored.snapshotSequence;
    const changes = extractChanges(cachedStudy, stored.snapshotSequence);
    const delta: StoredDelta = { ...changes, ...manifest };
    await context.chunkedStorage.setItem(keys.delta, JSON.stringify(delta));
  } else {
    const filters = { queryKey: getStudyQueryKey(study.id), exact: true };
    await saveQueries(context, keys.snapshot, (query) => matchQuery(filters, query));
  }
  await context.storage.setItems([[keys.manifest, JSON.stringify(manifest)]]);
}

/**
 * Stores `cachedStudy`, which must be its query's current data. Only an open study evicts others:
 * prefetched ones would evict each other without end.
 */
export function storeStudy(context: UserContext, cachedStudy: CachedStudy): Promise<void> {
  const studyId = cachedStudy.study.id;
  return isStudyObserved(context.queryClient, studyId)
    ? context.cacheEvictor.writeWithEviction(() => writeStudy(context, cachedStudy), studyId)
    : writeStudy(context, cachedStudy);
}

export async function deleteStudy(context: UserContext, studyId: string): Promise<void> {
  await removeEntries(context.storage, getStudyCachePrefix(context.userId, studyId));
  // Unlike a removal, a reset also takes the data off a screen that is showing it.
  void context.queryClient.resetQueries({ queryKey: getStudyQueryKey(studyId) });
}
