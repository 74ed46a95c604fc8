import { formatRecordLabel } from "./recordLabels";

type SearchableEvent = {
  sequence: number;
  payload: {
    actorName: string;
    recordType: string;
    record: Record<string, unknown>;
    previousValues: Record<string, unknown> | null;
    reason: string | null;
  };
};

/** Identifiers, hashes and times, whose digits would match almost any number. */
const TECHNICAL_FIELD = /^(id|sha256|checkpoint|mediaType|uploadState)$|(Ids?|By|At|Key|[dD]ate)$/;

const NUMBERED_TYPES = ["session", "question", "suggestion", "recommendation", "photo"] as const;

/** Returns "R-7" and the like for an event's record, or null if it has no number. */
export function findRecordLabel(recordType: string | undefined, number: unknown): string | null {
  const numberedType = NUMBERED_TYPES.find((type) => type === recordType);
  return numberedType && typeof number === "number"
    ? formatRecordLabel(numberedType, number)
    : null;
}

function listTexts(fields: Record<string, unknown>): string[] {
  return Object.entries(fields)
    .flatMap(([field, value]) => (TECHNICAL_FIELD.test(field) ? [] : value))
    .filter((value) => typeof value === "string");
}

/** The texts by which an audit event is found, on the server and on a device alike. */
export function getEventSearchFields({ sequence, payload }: SearchableEvent): (string | null)[] {
  return [
    `#${sequence}`,
    findRecordLabel(payload.recordType, payload.record.number),
    payload.actorName,
    payload.reason,
    ...listTexts(payload.record),
    ...listTexts(payload.previousValues ?? {}),
  ];
}
