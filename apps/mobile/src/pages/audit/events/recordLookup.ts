import { findRecordLabel } from "@hazroom/domain/auditEvents";
import { RECORD_TYPE_BY_COLLECTION, type StudyRecordType } from "@hazroom/domain/recordChange";
import type { StudyCollections, StudySnapshot } from "@hazroom/domain/schemas/changes";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import type { StudyTabName } from "../../../domain/navigation";
import type { LabelLookup, RecordFields } from "./recordFields";

type IdentifiedRecord = RecordFields & { id: string };
export type TypedRecord = { recordType: StudyRecordType; record: IdentifiedRecord };

export const TAB_BY_RECORD_TYPE: Partial<Record<StudyRecordType, StudyTabName>> = {
  session: "Sessions",
  question: "Parked",
  suggestion: "Suggestions",
  recommendation: "Recommendations",
  photo: "Photos",
};

const COLLECTIONS = Object.entries(RECORD_TYPE_BY_COLLECTION) as [
  keyof StudyCollections,
  StudyRecordType,
][];

/** An unchanged collection keeps its identity, so its index outlives the snapshot. */
const indexByCollection = new WeakMap<object, Map<string, IdentifiedRecord>>();

function getIndex(records: readonly IdentifiedRecord[]): Map<string, IdentifiedRecord> {
  const index =
    indexByCollection.get(records) ?? new Map(records.map((record) => [record.id, record]));
  indexByCollection.set(records, index);
  return index;
}

export function listTypedRecords(snapshot: StudySnapshot): TypedRecord[] {
  return [
    { recordType: "study", record: snapshot.study },
    ...COLLECTIONS.flatMap(([collection, recordType]) =>
      snapshot[collection].map((record) => ({ recordType, record })),
    ),
  ];
}

export function findTypedRecord(
  snapshot: StudySnapshot | undefined,
  id: unknown,
): TypedRecord | null {
  if (!snapshot || typeof id !== "string") return null;
  if (id === snapshot.study.id) return { recordType: "study", record: snapshot.study };
  for (const [collection, recordType] of COLLECTIONS) {
    const record = getIndex(snapshot[collection]).get(id);
    if (record) return { recordType, record };
  }
  return null;
}

/** Returns the label by which other records refer to this one. */
export function findReferenceLabel(recordType: string, record: RecordFields): string | null {
  const { reference, revision } = record;
  return typeof reference === "string" && typeof revision === "string"
    ? formatDrawingRef({ reference, revision })
    : findRecordLabel(recordType, record.number);
}

export function createLabelLookup(snapshot: StudySnapshot | undefined): LabelLookup {
  return (id) => {
    const found = findTypedRecord(snapshot, id);
    return found && findReferenceLabel(found.recordType, found.record);
  };
}
