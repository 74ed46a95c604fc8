import { listDifferingFields } from "@hazroom/audit-log/event";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { getRecordName } from "../events/describeEvent";
import { type LabelLookup, listFieldValues, type RecordFields } from "../events/recordFields";
import { findTypedRecord, listTypedRecords, type TypedRecord } from "../events/recordLookup";

/** A record of a retained copy. `serverRecord` is null if the server lacks it. */
export type CopyDifference = TypedRecord & { serverRecord: RecordFields | null; fields: string[] };

/** Lists what the server lacks or has changed, latest work first. */
export function listCopyDifferences(
  copy: StudySnapshot,
  current: StudySnapshot | undefined,
): CopyDifference[] {
  return listTypedRecords(copy)
    .map(({ recordType, record }) => {
      const serverRecord = findTypedRecord(current, record.id)?.record ?? null;
      const fields = listDifferingFields(record, {
        ...serverRecord,
        lastSequence: record.lastSequence,
      });
      return { recordType, record, serverRecord, fields };
    })
    .filter(({ fields }) => fields.length > 0)
    .sort(
      (first, second) => Number(second.record.lastSequence) - Number(first.record.lastSequence),
    );
}

export function formatCopyDifference(
  { recordType, record }: CopyDifference,
  findLabel: LabelLookup,
): string {
  const lines = listFieldValues(record, findLabel).map(({ label, value }) => `${label}: ${value}`);
  return [getRecordName(recordType, record.number), ...lines].join("\n");
}
