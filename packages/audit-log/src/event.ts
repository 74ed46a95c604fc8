import { hex } from "@scure/base";
import { configure } from "safe-stable-stringify";
import type { AuditCrypto } from "./crypto";
import { hashLeaf } from "./merkle";

export const EVENT_VERSION = 1;

export type ActorType = "user" | "api_key" | "operator";

/** The part of an event that is a leaf of the tree. */
export type Envelope = {
  version: typeof EVENT_VERSION;
  id: string;
  workspaceId: string;
  /** Null in a workspace's log. */
  studyId: string | null;
  sequence: number;
  /** Null for the operator. */
  actorId: string | null;
  action: string;
  targetId: string;
  at: string;
  payloadHash: string;
};

export type Payload = {
  salt: string;
  actorName: string;
  actorType: ActorType;
  recordType: string;
  /** The record's logged fields after the change. */
  record: Record<string, unknown>;
  /** The earlier values of the changed fields; null for a creation. */
  previousValues: Record<string, unknown> | null;
  reason: string | null;
  /** The device's time, for work that was queued. */
  occurredAt: string | null;
};

export type AuditEvent = Envelope & { payload: Payload };

export type EncodedEvent = {
  envelope: Envelope;
  envelopeText: string;
  payloadText: string;
  leafHash: Uint8Array;
};

/** Sorts keys by UTF-16 code units, and throws for a number that JSON cannot hold. */
const stringifySorted = configure({ strict: true });

/** Only a lone surrogate is written as an escape. An escaped backslash starts none. */
const SURROGATE_ESCAPE = /[^\\](?:\\\\)*\\ud[89a-f]/;

/** Returns RFC 8785 JSON, or throws for a value that it excludes. `undefined` becomes `null`. */
export function encodeCanonicalJson(value: unknown): string {
  const text = stringifySorted(value) ?? "null";
  if (text.includes("\\ud") && SURROGATE_ESCAPE.test(text)) {
    throw new TypeError("value contains a lone surrogate");
  }
  return text;
}

export function hashPayloadText(payloadText: string, crypto: AuditCrypto): string {
  return hex.encode(crypto.hashSha256(payloadText));
}

export function encodeEvent(
  fields: Omit<Envelope, "version" | "payloadHash">,
  payload: Payload,
  crypto: AuditCrypto,
): EncodedEvent {
  const payloadText = encodeCanonicalJson(payload);
  const envelope: Envelope = {
    version: EVENT_VERSION,
    ...fields,
    payloadHash: hashPayloadText(payloadText, crypto),
  };
  const envelopeText = encodeCanonicalJson(envelope);
  return { envelope, envelopeText, payloadText, leafHash: hashLeaf(envelopeText, crypto) };
}

function areValuesEqual(left: unknown = null, right: unknown = null): boolean {
  if (left === right) return true;
  const areObjects = typeof left === "object" && typeof right === "object";
  return areObjects && encodeCanonicalJson(left) === encodeCanonicalJson(right);
}

/** Lists the fields whose JSON values differ. A field that one side lacks counts as null. */
export function listDifferingFields(
  left: Readonly<Record<string, unknown>>,
  right: Readonly<Record<string, unknown>>,
): string[] {
  const isDifferent = (field: string): boolean => !areValuesEqual(left[field], right[field]);
  return [
    ...Object.keys(left).filter(isDifferent),
    ...Object.keys(right).filter((field) => !(field in left) && isDifferent(field)),
  ];
}

export function getPreviousValues(
  previous: Readonly<Record<string, unknown>> | null,
  record: Readonly<Record<string, unknown>>,
): Payload["previousValues"] {
  if (previous === null) return null;
  return Object.fromEntries(
    listDifferingFields(previous, record)
      .filter((field) => field !== "lastSequence")
      .map((field) => [field, previous[field] ?? null]),
  );
}
