import { AuditLogError } from "@hazroom/audit-log/errors";
import { canonicalizeEvent } from "@hazroom/audit-log/eventText";
import { addFailure, type VerificationFailure } from "@hazroom/audit-log/failures";
import { LogVerifier } from "@hazroom/audit-log/logVerifier";
import type { ApiClient } from "../../../api/apiClient";
import { ApiError } from "../../../api/ApiError";
import type { CachedStudy } from "../../../domain/StudyView";
import { fetchEvents, fetchVerification, requestVerification } from "../../../services/audit";
import { nobleCrypto } from "../../../services/auditCrypto";
import { readTreeHead } from "../../../sync/integrity/checkpointVerification";
import { listTypedRecords } from "../events/recordLookup";
import { openWithPinnedKeys } from "../events/verifyEvent";
import { createTimeSlicer, waitForTimeout } from "./timeSlicer";

const PAGE_SIZE = 1_000;
const POLL_INTERVAL_MS = 400;

type StudyVerification = {
  apiClient: ApiClient;
  cachedStudy: CachedStudy;
  pinnedKeys: readonly string[];
  verificationId: string;
  signal: AbortSignal;
  onProgress: (checkedEventCount: number) => void;
};

async function visitInSlices<Item>(items: Item[], visitItem: (item: Item) => void): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const item of items) {
    visitItem(item);
    await yieldIfDue();
  }
}

/** Recomputes the root from every event up to the cursor, and compares the cached records. */
async function verifyOnDevice(verification: StudyVerification): Promise<VerificationFailure[]> {
  const { apiClient, cachedStudy, pinnedKeys, signal, onProgress } = verification;
  const log = { kind: "study", id: cachedStudy.study.id } as const;
  const verifier = new LogVerifier(log.id, nobleCrypto);

  // Pages are fixed ranges, because the sequences that events state are not trusted yet.
  const getLastSequence = (afterSequence: number): number =>
    Math.min(afterSequence + PAGE_SIZE, cachedStudy.sequence);
  async function fetchPage(afterSequence: number): Promise<unknown[]> {
    if (afterSequence >= cachedStudy.sequence) return [];
    const beforeSequence = getLastSequence(afterSequence) + 1;
    const query = { afterSequence, beforeSequence, limit: PAGE_SIZE };
    return (await fetchEvents(apiClient, log, query, signal)).events;
  }

  let events = await fetchPage(0);
  for (let afterSequence = 0; events.length > 0; afterSequence += PAGE_SIZE) {
    [events] = await Promise.all([
      fetchPage(afterSequence + PAGE_SIZE),
      visitInSlices(events, (event) => verifier.addEvent(canonicalizeEvent(event))),
    ]);
    onProgress(getLastSequence(afterSequence));
  }

  const checkpoint = openWithPinnedKeys(cachedStudy.checkpoint, log, pinnedKeys);
  if (checkpoint instanceof AuditLogError) {
    const code = checkpoint.code === "key_unknown" ? "signer_untrusted" : "checkpoint_invalid";
    addFailure(verifier.failures, { code });
  }
  const treeHead = readTreeHead(cachedStudy.checkpoint, log.id);
  if (treeHead) verifier.checkTreeHead(treeHead);
  await visitInSlices(listTypedRecords(cachedStudy), ({ recordType, record }) =>
    verifier.checkRecord(recordType, record),
  );
  // A device does not cache exports.
  verifier.checkMissingRecords(["export"]);
  return verifier.failures;
}

async function verifyOnServer(verification: StudyVerification): Promise<VerificationFailure[]> {
  const { apiClient, cachedStudy, verificationId, signal } = verification;
  let job = await requestVerification(apiClient, cachedStudy.study.id, verificationId);
  while (job.state === "requested") {
    await waitForTimeout(POLL_INTERVAL_MS);
    job = await fetchVerification(apiClient, verificationId, signal);
  }
  if (job.state === "ready") return job.failures;
  throw new ApiError("unavailable", `verification ${verificationId} ended in state ${job.state}`);
}

/**
 * Checks a study on the device and on the server. An empty result means that both checks passed.
 * Rejects if one could not finish, unless the other found a failure.
 */
export async function verifyStudy(verification: StudyVerification): Promise<VerificationFailure[]> {
  const results = await Promise.allSettled([
    verifyOnDevice(verification),
    verifyOnServer(verification),
  ]);
  const failures = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  const rejection = results.find((result) => result.status === "rejected");
  if (rejection && failures.length === 0) throw rejection.reason;

  const failureByKey = new Map(
    failures.map((failure) => [[failure.code, failure.sequence, failure.targetId].join(), failure]),
  );
  // A fault in the events explains the differences between records that follow from it.
  const getRank = ({ sequence, targetId }: VerificationFailure): number =>
    targetId ? 2 : Number(sequence === undefined);
  return [...failureByKey.values()].sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.sequence ?? 0) - (second.sequence ?? 0),
  );
}
