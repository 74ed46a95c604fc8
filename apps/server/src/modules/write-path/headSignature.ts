import { getLogOrigin, signCheckpoint, verifyLogHead } from "@hazroom/audit-log/checkpoint";
import { AuditLogError } from "@hazroom/audit-log/errors";
import { computeRootHash, splitHashes, type Frontier } from "@hazroom/audit-log/merkle";
import { DomainError } from "@hazroom/domain/errors";
import type { LogHead } from "../../database/tables";
import { nodeCrypto, type AuditKeys } from "../../infrastructure/auditCrypto";

const MAX_CACHED_HEADS = 10_000;

/** The head that this process last signed for each log. An identical one needs no verification. */
const signedHeadByLogId = new Map<string, LogHead & { keys: AuditKeys }>();

function getOrigin(head: LogHead): string {
  return getLogOrigin(head.studyId === null ? "workspace" : "study", head.id);
}

export function getFrontier(head: LogHead): Frontier {
  return { size: head.treeSize, hashes: splitHashes(head.subtreeHashes) };
}

function isLastSignedHead(head: LogHead, keys: AuditKeys): boolean {
  const signedHead = signedHeadByLogId.get(head.id);
  return (
    signedHead?.keys === keys &&
    signedHead.studyId === head.studyId &&
    signedHead.checkpoint === head.checkpoint &&
    signedHead.treeSize === head.treeSize &&
    Buffer.compare(signedHead.subtreeHashes, head.subtreeHashes) === 0
  );
}

/** Throws `audit_log_corrupt`, so that the server never signs a history that it did not write. */
export function verifyHead(head: LogHead, keys: AuditKeys): void {
  if (isLastSignedHead(head, keys)) return;
  const origin = getOrigin(head);
  try {
    const signedTree = { checkpoint: head.checkpoint, frontier: getFrontier(head) };
    verifyLogHead(signedTree, origin, keys.verifierKeys, nodeCrypto);
  } catch (error) {
    if (!(error instanceof AuditLogError)) throw error;
    const message = `the head of ${origin} does not verify: ${error.code}`;
    throw new DomainError("audit_log_corrupt", message);
  }
}

/** Returns `head` with the checkpoint of its tree. */
export function signHead(head: LogHead, keys: AuditKeys): LogHead {
  const rootHash = computeRootHash(getFrontier(head), nodeCrypto);
  const checkpoint = signCheckpoint(
    { origin: getOrigin(head), treeSize: head.treeSize, rootHash },
    keys.signer,
  );
  if (signedHeadByLogId.size >= MAX_CACHED_HEADS) signedHeadByLogId.clear();
  signedHeadByLogId.set(head.id, { keys, ...head, checkpoint });
  return { ...head, checkpoint };
}
