import { createHash } from "node:crypto";
import { getLogOrigin, tryOpenCheckpoint } from "@hazroom/audit-log/checkpoint";
import { AuditLogError } from "@hazroom/audit-log/errors";
import { parseStoredEvent } from "@hazroom/audit-log/eventText";
import { addFailure, type VerificationFailure } from "@hazroom/audit-log/failures";
import { compareFileHash, type FileFault, type LoggedFile } from "@hazroom/audit-log/loggedFiles";
import { LogVerifier } from "@hazroom/audit-log/logVerifier";
import { isFrontierOf, splitHashes } from "@hazroom/audit-log/merkle";
import type { RecordType } from "@hazroom/domain/recordChange";
import type { ReadContext } from "../../createReadContext";
import { readSnapshot, type Transaction } from "../../database/connection";
import type { LogHead } from "../../database/tables";
import { nodeCrypto } from "../../infrastructure/auditCrypto";
import type { FileStorage } from "../../infrastructure/storage/FileStorage";
import { getThumbnailKey } from "../photos/storageKeys";
import { RECORD_TABLES } from "../records/recordTables";
import { findEventRows, streamEventRows } from "./eventRepository";
import { findLogHead, type LogReference, streamLoggedRecords } from "./verificationRepository";

/** Filters read these columns, so altering one would hide an event from the timeline. */
const ENVELOPE_COLUMNS = ["id", "sequence", "action", "actorId", "targetId", "at"] as const;
const ERASING_ACTIONS = "photo.redacted,export.erased";
const FILE_CONCURRENCY = 8;

export type VerificationResult = { eventCount: number; failures: VerificationFailure[] };

/** Exactly the records of a study's log have a `lastSequence`. */
function listRecordTypes({ kind }: LogReference): RecordType[] {
  return (Object.keys(RECORD_TABLES) as RecordType[]).filter(
    (recordType) =>
      RECORD_TABLES[recordType].fields.includes("lastSequence") === (kind === "study"),
  );
}

async function checkEvents(
  verifier: LogVerifier,
  transaction: Transaction,
  logId: string,
): Promise<void> {
  for await (const rows of streamEventRows(transaction, logId)) {
    for (const row of rows) {
      const failureCount = verifier.failures.length;
      const parsed = parseStoredEvent(row.envelope, row.payload);
      verifier.addEvent(parsed, splitHashes(row.subtreeHashes));
      if (verifier.failures.length > failureCount) continue;
      if (ENVELOPE_COLUMNS.every((column) => row[column] === parsed?.event[column])) continue;
      addFailure(verifier.failures, { code: "event_altered", sequence: row.sequence });
    }
  }
}

function checkHead(
  verifier: LogVerifier,
  { auditKeys: { verifierKeys } }: ReadContext,
  log: LogReference,
  head: LogHead | undefined,
): void {
  if (!head) return addFailure(verifier.failures, { code: "log_missing" });
  const origin = getLogOrigin(log.kind, log.id);
  const checkpoint = tryOpenCheckpoint(head.checkpoint, origin, verifierKeys, nodeCrypto);
  if (checkpoint instanceof AuditLogError) {
    return addFailure(verifier.failures, { code: "checkpoint_invalid" });
  }
  verifier.checkTreeHead(checkpoint);
  const frontier = { size: head.treeSize, hashes: splitHashes(head.subtreeHashes) };
  if (!isFrontierOf(frontier, checkpoint, nodeCrypto)) {
    addFailure(verifier.failures, { code: "head_mismatch" });
  }
}

/** Checks the events, their tree and its signature. */
export async function checkLog(
  verifier: LogVerifier,
  context: ReadContext,
  transaction: Transaction,
  log: LogReference,
): Promise<void> {
  await checkEvents(verifier, transaction, log.id);
  checkHead(verifier, context, log, await findLogHead(transaction, log.id));
}

async function checkRecords(
  verifier: LogVerifier,
  transaction: Transaction,
  log: LogReference,
): Promise<void> {
  for (const recordType of listRecordTypes(log)) {
    for await (const records of streamLoggedRecords(transaction, log, recordType)) {
      for (const record of records) verifier.checkRecord(recordType, record);
    }
  }
  verifier.checkMissingRecords();
}

async function hashStoredFile(fileStorage: FileStorage, key: string): Promise<string | null> {
  const file = await fileStorage.openFile(key);
  if (!file) return null;
  const hasher = createHash("sha256");
  for await (const chunk of file.stream) hasher.update(chunk as Buffer);
  return hasher.digest("hex");
}

async function inspectStoredFile(
  fileStorage: FileStorage,
  { storageKey, sha256, thumbnailSha256 }: LoggedFile,
): Promise<FileFault | null> {
  const fault = compareFileHash(sha256, await hashStoredFile(fileStorage, storageKey));
  if (fault || !thumbnailSha256) return fault;
  const thumbnail = { storageKey: getThumbnailKey(storageKey), sha256: thumbnailSha256 };
  return inspectStoredFile(fileStorage, thumbnail);
}

/**
 * Checks a log's events, head and records in one snapshot, then its files. It takes no lock and
 * writes nothing.
 */
export async function verifyStoredLog(
  context: ReadContext,
  log: LogReference,
  signal?: AbortSignal,
): Promise<VerificationResult> {
  const { database, fileStorage } = context;
  const verifier = new LogVerifier(log.id, nodeCrypto);
  await readSnapshot(database, async (transaction) => {
    await checkLog(verifier, context, transaction, log);
    await checkRecords(verifier, transaction, log);
  });

  const { eventCount, failures } = verifier;
  const isSnapshotValid = failures.length === 0;
  function inspectFile(file: LoggedFile): Promise<FileFault | null> {
    signal?.throwIfAborted();
    return inspectStoredFile(fileStorage, file);
  }
  await verifier.checkFiles(inspectFile, [], FILE_CONCURRENCY);
  // Files are outside the snapshot, so a redaction made since then may have erased one rightfully.
  if (isSnapshotValid && failures.some(({ code }) => code === "file_missing")) {
    const filter = { afterSequence: eventCount, action: ERASING_ACTIONS };
    const erasures = await findEventRows(database, log.id, filter, 1);
    if (erasures.length > 0) return verifyStoredLog(context, log, signal);
  }
  return { eventCount, failures };
}
