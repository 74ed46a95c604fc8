import { base64 } from "@scure/base";
import { decodeBase64, formatFingerprint } from "./bytes";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import type { Signer, VerifierKey } from "./keys";
import { type Frontier, HASH_BYTE_COUNT, isFrontierOf, type TreeHead } from "./merkle";
import { parseNote, signNote, verifyNote } from "./note";

/** Origin, tree size and root hash, then optional extension lines. */
const CHECKPOINT_TEXT = /^([^\n]+)\n(0|[1-9]\d*)\n([^\n]+)\n(?:[^\n]+\n)*$/;
const FINGERPRINT_BYTE_COUNT = 8;

/** The body of a C2SP tlog-checkpoint. */
export type Checkpoint = TreeHead & { origin: string };

/** A checkpoint with the key whose signature on it was verified. */
export type SignedCheckpoint = Checkpoint & { verifierKey: VerifierKey };

export function getLogOrigin(logKind: "study" | "workspace", id: string): string {
  return `hazroom/${logKind}/${id}`;
}

export function signCheckpoint({ origin, treeSize, rootHash }: Checkpoint, signer: Signer): string {
  return signNote(`${origin}\n${treeSize}\n${base64.encode(rootHash)}\n`, signer);
}

function parseCheckpointText(text: string): Checkpoint {
  const [, origin, treeSizeText, rootHashText] = CHECKPOINT_TEXT.exec(text) ?? [];
  const treeSize = Number(treeSizeText);
  const rootHash = decodeBase64(rootHashText ?? "");
  if (!origin || !Number.isSafeInteger(treeSize) || rootHash?.length !== HASH_BYTE_COUNT) {
    const message = "checkpoint must have an origin, a decimal tree size and a base64 root hash";
    throw new AuditLogError("checkpoint_malformed", message);
  }
  return { origin, treeSize, rootHash };
}

/** Reads a checkpoint without verifying its signature. */
export function parseCheckpoint(signedNote: string): Checkpoint {
  return parseCheckpointText(parseNote(signedNote).text);
}

/** Reads a checkpoint of `expectedOrigin` that one of `verifierKeys` signed. */
export function openCheckpoint(
  signedNote: string,
  expectedOrigin: string,
  verifierKeys: readonly VerifierKey[],
  crypto: AuditCrypto,
): SignedCheckpoint {
  const note = parseNote(signedNote);
  const checkpoint = parseCheckpointText(note.text);
  if (checkpoint.origin !== expectedOrigin) {
    const message = `origin ${checkpoint.origin} is not expectedOrigin ${expectedOrigin}`;
    throw new AuditLogError("origin_mismatch", message);
  }
  return { ...checkpoint, verifierKey: verifyNote(note, verifierKeys, crypto) };
}

/** As `openCheckpoint`, but returns the error. */
export function tryOpenCheckpoint(
  ...parameters: Parameters<typeof openCheckpoint>
): SignedCheckpoint | AuditLogError {
  try {
    return openCheckpoint(...parameters);
  } catch (error) {
    if (error instanceof AuditLogError) return error;
    throw error;
  }
}

/** Throws unless `head.frontier` is the tree that `head.checkpoint` signs. */
export function verifyLogHead(
  { checkpoint, frontier }: { checkpoint: string; frontier: Frontier },
  origin: string,
  verifierKeys: readonly VerifierKey[],
  crypto: AuditCrypto,
): void {
  if (!isFrontierOf(frontier, openCheckpoint(checkpoint, origin, verifierKeys, crypto), crypto)) {
    const message = `frontier of size ${frontier.size} does not match the checkpoint of ${origin}`;
    throw new AuditLogError("root_mismatch", message);
  }
}

export function getCheckpointFingerprint({ rootHash }: TreeHead): string {
  return formatFingerprint(rootHash.subarray(0, FINGERPRINT_BYTE_COUNT));
}
