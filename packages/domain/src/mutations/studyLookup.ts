import { groupBy } from "../groupBy";
import type { RecordChange, StudyRecordByType } from "../recordChange";
import type { StudySnapshot } from "../schemas/changes";
import type { Attendance } from "../schemas/session";
import type { Study } from "../schemas/study";
import type { Membership } from "../schemas/workspace";

const COLLECTION_BY_RECORD_TYPE = {
  session: "sessions",
  attendance: "attendances",
  question: "questions",
  recommendation: "recommendations",
  photo: "photos",
  comment: "comments",
} as const;

export type LookupRecordType = keyof typeof COLLECTION_BY_RECORD_TYPE;
export type MutationChange = RecordChange<LookupRecordType | "study">;
export type Member = Omit<Membership, "id" | "workspaceId" | "email">;

type LookupRecord = StudyRecordByType[LookupRecordType];
type LookupRecords = Pick<
  StudySnapshot,
  "study" | (typeof COLLECTION_BY_RECORD_TYPE)[LookupRecordType]
>;

/** What a mutation rule reads. */
export type StudyReader = {
  getStudy(): Study;
  getRecord<Type extends LookupRecordType>(
    recordType: Type,
    id: string,
  ): StudyRecordByType[Type] | undefined;
  listAttendances(field: "sessionId" | "userId", value: string): Attendance[];
  getMember(userId: string): Member | undefined;
  isIdUsed(id: string): boolean;
};

export type StudyLookup = StudyReader & {
  /** Makes `changes` visible to later reads. The base records are never modified. */
  addChanges(changes: readonly MutationChange[]): void;
  /** The base records merged with the added changes, for only the collections that changed. */
  getChangedCollections(): Partial<LookupRecords>;
};

type IndexState = { readCount: number; indexes: Map<PropertyKey, Map<unknown, LookupRecord[]>> };

/** One mutation reads a collection a few times, which costs less as scans than as a new index. */
const MAX_UNINDEXED_READ_COUNT = 16;

/** Keyed by array identity, so that an index outlives the lookup that built it. */
const indexStateByCollection = new WeakMap<readonly LookupRecord[], IndexState>();

function findRecords<Item extends LookupRecord>(
  collection: readonly Item[],
  field: keyof Item,
  value: string,
): Item[] {
  const state: IndexState = indexStateByCollection.get(collection) ?? {
    readCount: 0,
    indexes: new Map(),
  };
  indexStateByCollection.set(collection, state);
  state.readCount += 1;
  if (state.readCount <= MAX_UNINDEXED_READ_COUNT) {
    return collection.filter((record) => record[field] === value);
  }
  if (!state.indexes.has(field)) {
    state.indexes.set(
      field,
      groupBy(collection, (record) => record[field]),
    );
  }
  return (state.indexes.get(field)?.get(value) ?? []) as Item[];
}

/**
 * Reads `base` through an overlay of changes. A device passes its whole cached study; the server
 * passes the records that `listPreloads` names, and in `usedIds` those new ids that already exist.
 */
export function createStudyLookup(
  base: LookupRecords,
  members: readonly Member[],
  usedIds: ReadonlySet<string> = new Set(),
): StudyLookup {
  const recordTypes = Object.keys(COLLECTION_BY_RECORD_TYPE) as LookupRecordType[];
  const overlays = new Map<LookupRecordType, Map<string, LookupRecord>>();
  let study = base.study;

  const getCollection = (recordType: LookupRecordType): readonly LookupRecord[] =>
    base[COLLECTION_BY_RECORD_TYPE[recordType]];

  function getRecord<Type extends LookupRecordType>(
    recordType: Type,
    id: string,
  ): StudyRecordByType[Type] | undefined {
    const record =
      overlays.get(recordType)?.get(id) ?? findRecords(getCollection(recordType), "id", id)[0];
    return record as StudyRecordByType[Type] | undefined;
  }

  return {
    getStudy: () => study,
    getRecord,
    getMember: (userId) => members.find((member) => member.userId === userId),
    isIdUsed: (id) =>
      id === study.id ||
      usedIds.has(id) ||
      recordTypes.some((recordType) => getRecord(recordType, id) !== undefined),

    listAttendances(field, value) {
      const changedRecords = [...(overlays.get("attendance")?.values() ?? [])] as Attendance[];
      const versions = [
        ...findRecords(base.attendances, field, value),
        ...changedRecords.filter((attendance) => attendance[field] === value),
      ];
      return [...new Map(versions.map((attendance) => [attendance.id, attendance])).values()];
    },

    addChanges(changes) {
      for (const { recordType, record } of changes) {
        if (recordType === "study") {
          study = record;
        } else {
          const overlay = overlays.get(recordType) ?? new Map<string, LookupRecord>();
          overlays.set(recordType, overlay.set(record.id, record));
        }
      }
    },

    getChangedCollections() {
      const collections: Record<string, unknown> = study === base.study ? {} : { study };
      for (const [recordType, overlay] of overlays) {
        const collection = getCollection(recordType);
        const createdRecords = [...overlay.values()].filter(
          ({ id }) => findRecords(collection, "id", id).length === 0,
        );
        collections[COLLECTION_BY_RECORD_TYPE[recordType]] = collection
          .map((record) => overlay.get(record.id) ?? record)
          .concat(createdRecords);
      }
      return collections;
    },
  };
}
