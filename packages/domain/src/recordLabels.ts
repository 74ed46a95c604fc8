/** Labels are identifiers that people cite in minutes and reports, so they are not translated. */
const PREFIX_BY_RECORD_TYPE = {
  session: "Session ",
  question: "Q-",
  suggestion: "S-",
  recommendation: "R-",
  photo: "Photo ",
} as const;

type NumberedRecordType = keyof typeof PREFIX_BY_RECORD_TYPE;
type NumberedRecord = { number: number | null };

/** Returns null for a record that has not synced, because the server assigns the numbers. */
export function formatRecordLabel(recordType: NumberedRecordType, number: number): string;
export function formatRecordLabel(
  recordType: NumberedRecordType,
  number: number | null,
): string | null;
export function formatRecordLabel(
  recordType: NumberedRecordType,
  number: number | null,
): string | null {
  return number === null ? null : `${PREFIX_BY_RECORD_TYPE[recordType]}${number}`;
}

/** Ascending by number. Unsynced records come last and compare equal to each other. */
export function compareRecordNumbers(first: NumberedRecord, second: NumberedRecord): number {
  return (first.number ?? Number.MAX_SAFE_INTEGER) - (second.number ?? Number.MAX_SAFE_INTEGER);
}
