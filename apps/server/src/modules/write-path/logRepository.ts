import { AuditLogError } from "@hazroom/audit-log/errors";
import { splitHashes } from "@hazroom/audit-log/merkle";
import {
  assembleProof,
  listProofSequences,
  planConsistencyProof,
  type ProofPlan,
} from "@hazroom/audit-log/proof";
import { DomainError } from "@hazroom/domain/errors";
import type { Study } from "@hazroom/domain/schemas/study";
import { sql } from "kysely";
import { createArrayParameter } from "../../database/arrayParameter";
import type { Database, Transaction } from "../../database/connection";
import type { AuditEventRow, LogHead } from "../../database/tables";
import { nodeCrypto } from "../../infrastructure/auditCrypto";

export type EventSummary = Pick<
  AuditEventRow,
  "id" | "logId" | "sequence" | "action" | "actorId" | "targetId"
>;

export function createMissingHeadError(logId: string): DomainError {
  return new DomainError("audit_log_corrupt", `log ${logId} has no head`);
}

export async function getLogHead(database: Database, logId: string): Promise<LogHead> {
  return database
    .selectFrom("audit_logs")
    .selectAll()
    .where("id", "=", logId)
    .executeTakeFirstOrThrow(() => createMissingHeadError(logId));
}

/** Inserts the head of a log without events. Returns undefined if a log with that id exists. */
export function insertEmptyLogHead(
  transaction: Transaction,
  owner: Pick<LogHead, "workspaceId" | "studyId">,
  createdAt: string,
): Promise<LogHead | undefined> {
  return transaction
    .insertInto("audit_logs")
    .values({
      ...owner,
      id: owner.studyId ?? owner.workspaceId,
      treeSize: 0,
      subtreeHashes: Buffer.alloc(0),
      checkpoint: "",
      lastEventAt: createdAt,
      lastNumbers: {},
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function lockWorkspaceHead(
  transaction: Transaction,
  workspaceId: string,
): Promise<LogHead | undefined> {
  return transaction
    .selectFrom("audit_logs")
    .selectAll()
    .where("id", "=", workspaceId)
    .where("studyId", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/**
 * Locks a study's log and returns the study as the previous writer left it. The study's row is
 * locked too, because a statement that has waited for a lock rereads only the rows that it locks.
 */
export async function lockStudyHead(
  transaction: Transaction,
  studyId: string,
  membershipId: string | null,
): Promise<{ head: LogHead; study: Study; isMembershipActive: boolean }> {
  const { rows } = await sql<Study & LogHead & { isMembershipActive: boolean }>`
    SELECT studies.*, "treeSize", "subtreeHashes", checkpoint, "lastEventAt", "lastNumbers",
      EXISTS (SELECT FROM memberships WHERE id = ${membershipId} AND active) AS "isMembershipActive"
    FROM audit_logs JOIN studies USING (id)
    WHERE id = ${studyId}
    FOR NO KEY UPDATE
  `.execute(transaction);
  if (!rows[0]) throw createMissingHeadError(studyId);

  const { treeSize, subtreeHashes, checkpoint, lastEventAt, lastNumbers, ...columns } = rows[0];
  const { isMembershipActive, ...study } = columns;
  const owner = { id: studyId, studyId, workspaceId: study.workspaceId };
  const head = { treeSize, subtreeHashes, checkpoint, lastEventAt, lastNumbers, ...owner };
  return { head, study, isMembershipActive };
}

/** Finds, in every log, the events that have one of `ids` and the `ids` that name a record. */
export async function findIdUses(
  transaction: Transaction,
  ids: readonly string[],
): Promise<{ events: EventSummary[]; recordIds: string[] }> {
  type Row = { isRecordId: boolean } & (EventSummary | { id: string; logId: null });
  const { rows } = await sql<Row>`
    SELECT * FROM unnest(${createArrayParameter(ids, "uuid")}) AS candidate (id)
    LEFT JOIN LATERAL (
      SELECT "logId", sequence, action, "actorId", "targetId"
      FROM audit_events WHERE id = candidate.id LIMIT 1
    ) AS event ON true
    LEFT JOIN LATERAL (
      SELECT true FROM audit_events WHERE "targetId" = candidate.id ORDER BY sequence LIMIT 1
    ) AS record ("isRecordId") ON true
    WHERE "logId" IS NOT NULL OR "isRecordId"
  `.execute(transaction);
  return {
    events: rows.filter((row) => row.logId !== null),
    recordIds: rows.filter((row) => row.isRecordId).map((row) => row.id),
  };
}

/** Returns null if the log has no such prefix or lacks an event that the proof needs. */
export async function getConsistencyProof(
  database: Database,
  logId: string,
  fromTreeSize: number | undefined,
  treeSize: number,
): Promise<string[] | null> {
  if (!fromTreeSize || fromTreeSize > treeSize) return null;
  if (fromTreeSize === treeSize) return [];
  return loadProof(database, logId, planConsistencyProof(fromTreeSize, treeSize));
}

/** Returns null if an event that `plan` needs is missing, so that reads of a damaged log go on. */
export async function loadProof(
  database: Database,
  logId: string,
  plan: ProofPlan,
): Promise<string[] | null> {
  const { rows } = await sql<Pick<AuditEventRow, "sequence" | "subtreeHashes">>`
    SELECT sequence, "subtreeHashes" FROM audit_events
    WHERE "logId" = ${logId} AND sequence = ANY(${listProofSequences(plan)})
  `.execute(database);
  const hashesBySequence = new Map(
    rows.map((row) => [row.sequence, splitHashes(row.subtreeHashes)]),
  );
  try {
    return assembleProof(plan, hashesBySequence, nodeCrypto);
  } catch (error) {
    if (error instanceof AuditLogError) return null;
    throw error;
  }
}
