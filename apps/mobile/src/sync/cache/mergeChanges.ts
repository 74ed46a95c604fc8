import type { StudyChanges, StudyCollections } from "@hazroom/domain/schemas/changes";
import type { CachedStudy } from "../../domain/StudyView";

export type StudyDelta = Omit<StudyChanges, "hasMore" | "consistencyProof">;

type CollectionName = keyof StudyCollections;
type StudyRecord = { id: string; lastSequence: number };

const EMPTY_COLLECTIONS: StudyCollections = {
  sessions: [],
  attendances: [],
  questions: [],
  suggestions: [],
  drawings: [],
  recommendations: [],
  photos: [],
  comments: [],
  signOffs: [],
  discrepancies: [],
};

function buildCollections(getRecords: (name: CollectionName) => StudyRecord[]): StudyCollections {
  const names = Object.keys(EMPTY_COLLECTIONS) as CollectionName[];
  return Object.fromEntries(names.map((name) => [name, getRecords(name)])) as StudyCollections;
}

/** Replaces records by id and appends the new ones. Without changes it returns `records` itself. */
export function mergeRecords<Item extends { id: string }>(
  records: Item[],
  changedRecords: readonly Item[],
): Item[] {
  if (changedRecords.length === 0) return records;
  const unmergedById = new Map(changedRecords.map((record) => [record.id, record]));
  const mergedRecords = records.map((record) => {
    const changedRecord = unmergedById.get(record.id);
    if (changedRecord) unmergedById.delete(record.id);
    return changedRecord ?? record;
  });
  return mergedRecords.concat([...unmergedById.values()]);
}

/** Applies consecutive `pages` to `base`, or to an empty study if they start at sequence 0. */
export function mergeChanges(
  base: CachedStudy | undefined,
  pages: readonly StudyDelta[],
  epoch: number,
): CachedStudy {
  const lastPage = pages.at(-1);
  const study = pages.reduce((record, page) => page.study ?? record, base?.study);
  if (!lastPage || !study) throw new Error("Neither base nor pages hold the study record");
  const { sequence, checkpoint } = lastPage;
  if (base?.sequence === sequence && base.checkpoint === checkpoint) return base;

  const collections = buildCollections((name) =>
    mergeRecords<StudyRecord>(
      (base ?? EMPTY_COLLECTIONS)[name],
      pages.flatMap<StudyRecord>((page) => page[name]),
    ),
  );
  return { ...collections, study, sequence, checkpoint, epoch };
}

/** The inverse of `mergeChanges`: what has changed in `cachedStudy` since `afterSequence`. */
export function extractChanges(cachedStudy: CachedStudy, afterSequence: number): StudyDelta {
  const { study, sequence, checkpoint } = cachedStudy;
  const collections = buildCollections((name) =>
    cachedStudy[name].filter((record) => record.lastSequence > afterSequence),
  );
  return { ...collections, study, sequence, checkpoint };
}
