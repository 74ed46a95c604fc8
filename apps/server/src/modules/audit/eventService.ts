import type { AuditEvent } from "@hazroom/audit-log/event";
import { planInclusionProof } from "@hazroom/audit-log/proof";
import { getEventSearchFields } from "@hazroom/domain/auditEvents";
import type {
  AuditCheckpoint,
  AuditCheckpointQuery,
  AuditEventQuery,
  AuditSummary,
} from "@hazroom/domain/schemas/auditEvent";
import { filterBySearch } from "@hazroom/domain/search";
import type { ServerContext } from "../../context";
import { findRecords } from "../records/repository";
import { findLastSignedSequence } from "../sign-offs/repository";
import { getConsistencyProof, getLogHead, loadProof } from "../write-path/logRepository";
import {
  countChangesAfter,
  countEventsByAction,
  findEventRows,
  listActors,
  parseEventRows,
} from "./eventRepository";

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1_000;
const SEARCH_BATCH_SIZE = 250;

export async function listEvents(
  { database }: ServerContext,
  logId: string,
  { limit = DEFAULT_PAGE_SIZE, targetId, includeRegister, search, ...query }: AuditEventQuery,
): Promise<{ events: AuditEvent[]; hasMore: boolean }> {
  const attendances =
    targetId && includeRegister
      ? await findRecords(database, "attendance", logId, [targetId], "sessionId")
      : [];
  const targetIds = targetId ? [targetId, ...attendances.map(({ id }) => id)] : undefined;
  const filter = { ...query, targetIds };
  const cursorName = query.afterSequence === undefined ? "beforeSequence" : "afterSequence";
  const pageSize = Math.min(limit, MAX_PAGE_SIZE);
  const batchSize = search ? SEARCH_BATCH_SIZE : pageSize + 1;

  // Search runs here rather than in SQL, so that it matches exactly what a device matches offline.
  const events: AuditEvent[] = [];
  while (events.length <= pageSize) {
    const rows = await findEventRows(database, logId, filter, batchSize);
    events.push(...filterBySearch(parseEventRows(rows), search ?? "", getEventSearchFields));
    if (rows.length < batchSize) break;
    filter[cursorName] = rows.at(-1)?.sequence;
  }
  return { events: events.slice(0, pageSize), hasMore: events.length > pageSize };
}

export async function summarizeLog(
  { database }: ServerContext,
  logId: string,
): Promise<AuditSummary> {
  const signedSequence = await findLastSignedSequence(database, logId);
  return {
    actions: await countEventsByAction(database, logId),
    actors: await listActors(database, logId),
    changeCountSinceSignOff:
      signedSequence === null ? null : await countChangesAfter(database, logId, signedSequence),
  };
}

/** Events never change, so proofs for a head need not come from the head's snapshot. */
export async function getCheckpoint(
  { database }: ServerContext,
  logId: string,
  { fromTreeSize, sequence }: AuditCheckpointQuery,
): Promise<AuditCheckpoint> {
  const { checkpoint, treeSize } = await getLogHead(database, logId);
  return {
    checkpoint,
    consistencyProof: await getConsistencyProof(database, logId, fromTreeSize, treeSize),
    inclusionProof:
      sequence && sequence <= treeSize
        ? await loadProof(database, logId, planInclusionProof(sequence, treeSize))
        : null,
  };
}
