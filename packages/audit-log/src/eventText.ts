import { type AuditEvent, encodeCanonicalJson, EVENT_VERSION } from "./event";

/** An event with the two canonical texts that its hashes cover. */
export type ParsedEvent = { event: AuditEvent; envelopeText: string; payloadText: string };

/** In canonical order `payload` directly precedes this member. A JSON string cannot contain it. */
const PAYLOAD_HASH_MEMBER = ',"payloadHash":';

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function isString(value: unknown): value is string {
  return typeof value === "string";
}

function isAuditEvent(value: unknown): value is AuditEvent {
  if (!isJsonObject(value) || !isJsonObject(value.payload)) return false;
  const { id, workspaceId, studyId, actorId, action, targetId, at, payloadHash, payload } = value;
  return (
    value.version === EVENT_VERSION &&
    Number.isSafeInteger(value.sequence) &&
    [id, workspaceId, action, targetId, at, payloadHash].every(isString) &&
    [payload.salt, payload.actorName, payload.actorType, payload.recordType].every(isString) &&
    [studyId, actorId, payload.reason, payload.occurredAt].every(
      (field) => field === null || isString(field),
    ) &&
    isJsonObject(payload.record) &&
    (payload.previousValues === null || isJsonObject(payload.previousValues))
  );
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads an event as the database stores it. Returns null if it is malformed. */
export function parseStoredEvent(envelopeText: string, payloadText: string): ParsedEvent | null {
  const event = parseJson(envelopeText);
  if (!isJsonObject(event)) return null;
  event.payload = parseJson(payloadText);
  return isAuditEvent(event) ? { event, envelopeText, payloadText } : null;
}

/** Recomputes the texts of an event as the API gives it. Returns null if it is malformed. */
export function canonicalizeEvent(event: unknown): ParsedEvent | null {
  if (!isAuditEvent(event)) return null;
  const { payload, ...envelope } = event;
  try {
    const envelopeText = encodeCanonicalJson(envelope);
    return { event, envelopeText, payloadText: encodeCanonicalJson(payload) };
  } catch {
    // JSON admits lone surrogates and overflowing numbers, which RFC 8785 cannot encode.
    return null;
  }
}

/** Returns the canonical JSON of the envelope's fields plus `payload`. */
export function formatEventLine(envelopeText: string, payloadText: string): string {
  return envelopeText.replace(
    PAYLOAD_HASH_MEMBER,
    () => `,"payload":${payloadText}${PAYLOAD_HASH_MEMBER}`,
  );
}

/** Returns null unless `line` is an event in canonical form, so a line has only one reading. */
export function parseEventLine(line: string): ParsedEvent | null {
  const parsed = canonicalizeEvent(parseJson(line));
  return parsed && formatEventLine(parsed.envelopeText, parsed.payloadText) === line
    ? parsed
    : null;
}
