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
import type { Database, Transaction } from "../../database/connection";
import type { AuditEventRow, LogHead } from "../../database/tables";
import { nodeCrypto } from "../../infrastructure/auditCrypto";
import {
  findIdUses,
  groupIdUses,
  selectIdUses,
  type IdUseRow,
  type IdUses,
} from "./idUseRepository";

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
 * Locks a study's log, and returns the study and the uses of `ids` as the previous writer left
 * them. A statement that has waited for a lock rereads only the rows that it locks. So the study's
 * row is locked too, and `ids` are looked up again if the log has grown since the statement began.
 */
export async function lockStudyHead(
  transaction: Transaction,
  studyId: string,
  membershipId: string | null,
  ids: readonly string[],
): Promise<{ head: LogHead; study: Study; isMembershipActive: boolean; idUses: IdUses }> {
  type Lookups = {
    isMembershipActive: boolean;
    snapshotTreeSize: number;
    idUseRows: IdUseRow[] | null;
  };
  const { rows } = await sql<Study & LogHead & Lookups>`
    SELECT studies.*, "treeSize", "subtreeHashes", checkpoint, "lastEventAt", "lastNumbers",
      EXISTS (SELECT FROM memberships WHERE id = ${membershipId} AND active) AS "isMembershipActive",
      (SELECT "treeSize" FROM audit_logs WHERE id = ${studyId}) AS "snapshotTreeSize",
      (SELECT json_agg(id_use) FROM (${selectIdUses(ids)}) AS id_use) AS "idUseRows"
    FROM audit_logs JOIN studies USING (id)
    WHERE id = ${studyId}
    FOR NO KEY UPDATE
  `.execute(transaction);
  if (!rows[0]) throw createMissingHeadError(studyId);

  const { treeSize, subtreeHashes, checkpoint, lastEventAt, lastNumbers, ...columns } = rows[0];
  const { isMembershipActive, snapshotTreeSize, idUseRows, ...study } = columns;
  const owner = { id: studyId, studyId, workspaceId: study.workspaceId };
  const head = { treeSize, subtreeHashes, checkpoint, lastEventAt, lastNumbers, ...owner };
  const idUses =
    snapshotTreeSize === treeSize
      ? groupIdUses(idUseRows ?? [])
      : await findIdUses(transaction, ids);
  return { head, study, isMembershipActive, idUses };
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
