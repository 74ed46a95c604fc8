import type { RecordType } from "@hazroom/domain/recordChange";
import type { AuditVerification } from "@hazroom/domain/schemas/auditEvent";
import { sql } from "kysely";
import type { Database, Transaction } from "../../database/connection";
import type { LogHead } from "../../database/tables";
import { RECORD_TABLES } from "../records/recordTables";
import { streamRows } from "./streamRows";

export type LogReference = { kind: "study" | "workspace"; id: string };

/** Lists every log that a head, an event or a row implies, so that deleting some hides nothing. */
export async function listLogs(database: Database): Promise<LogReference[]> {
  const { rows } = await sql<LogReference>`
    SELECT 'workspace' AS kind, id FROM workspaces
    UNION SELECT 'workspace', "workspaceId" FROM audit_logs
    UNION SELECT 'study', id FROM studies
    UNION SELECT 'study', "studyId" FROM audit_logs WHERE "studyId" IS NOT NULL
    UNION SELECT split_part(action, '.', 1), "logId" FROM audit_events
      WHERE action IN ('study.created', 'workspace.created')
    ORDER BY kind DESC, id
  `.execute(database);
  return rows;
}

export function findLogHead(database: Database, logId: string): Promise<LogHead | undefined> {
  return database.selectFrom("audit_logs").selectAll().where("id", "=", logId).executeTakeFirst();
}

/** Yields the logged fields of a log's records of one type. */
export function streamLoggedRecords(
  transaction: Transaction,
  log: LogReference,
  recordType: RecordType,
): AsyncGenerator<{ id: string }[]> {
  const { table, fields } = RECORD_TABLES[recordType];
  const ownerColumn = recordType === log.kind ? "id" : `${log.kind}Id`;
  return streamRows(
    transaction,
    sql<{ id: string }>`
      SELECT ${sql.join(fields.map((field) => sql.ref(field)))} FROM ${sql.table(table)}
      WHERE ${sql.ref(ownerColumn)} = ${log.id}`,
  );
}

/** Returns undefined if the id is in use. */
export function insertVerification(
  transaction: Transaction,
  request: { id: string; studyId: string; requestedBy: string; requestedAt: string },
): Promise<AuditVerification | undefined> {
  return transaction
    .insertInto("audit_verifications")
    .values({ ...request, state: "requested" })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findVerification(
  database: Database,
  id: string,
): Promise<(AuditVerification & { requestedBy: string }) | undefined> {
  return database
    .selectFrom("audit_verifications")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

export async function completeVerification(
  database: Database,
  id: string,
  result: Pick<AuditVerification, "state" | "isValid" | "eventCount" | "failures">,
): Promise<void> {
  await database
    .updateTable("audit_verifications")
    .set({ ...result, failures: JSON.stringify(result.failures) })
    .where("id", "=", id)
    .execute();
}
