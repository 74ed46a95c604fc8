import { getLogOrigin, parseCheckpoint, tryOpenCheckpoint } from "@hazroom/audit-log/checkpoint";
import { AuditLogError } from "@hazroom/audit-log/errors";
import { type AuditEvent, hashPayloadText } from "@hazroom/audit-log/event";
import { canonicalizeEvent } from "@hazroom/audit-log/eventText";
import { parseVerifierKey } from "@hazroom/audit-log/keys";
import { hashLeaf } from "@hazroom/audit-log/merkle";
import { verifyConsistencyProof, verifyInclusionProof } from "@hazroom/audit-log/proof";
import type { ApiClient } from "../../../api/apiClient";
import { fetchCheckpoint, type LogReference } from "../../../services/audit";
import { nobleCrypto } from "../../../services/auditCrypto";

type EventVerdict = "verified" | "failed" | "key_unknown";

/** What the device already trusts. It holds no checkpoint of a workspace's log. */
type DeviceTrust = { pinnedKeys: readonly string[]; checkpoint?: string };

export function openWithPinnedKeys(
  signedNote: string,
  log: LogReference,
  pinnedKeys: readonly string[],
): ReturnType<typeof tryOpenCheckpoint> {
  const verifierKeys = pinnedKeys.map((text) => parseVerifierKey(text, nobleCrypto));
  return tryOpenCheckpoint(signedNote, getLogOrigin(log.kind, log.id), verifierKeys, nobleCrypto);
}

/** Returns null if the event's payload is not the one that its envelope names. */
export function computeLeafHash(event: AuditEvent): Uint8Array | null {
  const parsed = canonicalizeEvent(event);
  return parsed && hashPayloadText(parsed.payloadText, nobleCrypto) === event.payloadHash
    ? hashLeaf(parsed.envelopeText, nobleCrypto)
    : null;
}

/** Proves that one displayed event is in a signed history that extends the device's own. */
export async function verifyEvent(
  apiClient: ApiClient,
  log: LogReference,
  event: AuditEvent,
  trust: DeviceTrust,
): Promise<EventVerdict> {
  const { sequence } = event;
  const leafHash = computeLeafHash(event);
  if (!leafHash) return "failed";
  const held = trust.checkpoint === undefined ? null : parseCheckpoint(trust.checkpoint);
  const response = await fetchCheckpoint(apiClient, log, {
    sequence,
    fromTreeSize: held?.treeSize,
  });
  const head = openWithPinnedKeys(response.checkpoint, log, trust.pinnedKeys);
  if (head instanceof AuditLogError) return head.code === "key_unknown" ? head.code : "failed";

  const isProven =
    verifyInclusionProof(
      { sequence, leafHash },
      head,
      response.inclusionProof ?? [],
      nobleCrypto,
    ) &&
    (!held || verifyConsistencyProof(held, head, response.consistencyProof ?? [], nobleCrypto));
  return isProven ? "verified" : "failed";
}
