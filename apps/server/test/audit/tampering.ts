import { getLogOrigin, signCheckpoint } from "@hazroom/audit-log/checkpoint";
import { type AuditEvent, encodeEvent } from "@hazroom/audit-log/event";
import type { Signer } from "@hazroom/audit-log/keys";
import { appendLeaf, computeRootHash, EMPTY_FRONTIER, joinHashes } from "@hazroom/audit-log/merkle";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../../src/database/connection";
import { nodeCrypto } from "../../src/infrastructure/auditCrypto";
import { findEventRows, parseEventRows } from "../../src/modules/audit/eventRepository";
import { RECORD_TABLES } from "../../src/modules/records/recordTables";

type Statement = RawBuilder<unknown>;

/** Runs `statements` with the protective triggers disabled, as the database's owner can. */
export async function runAsOwner(database: Database, ...statements: Statement[]): Promise<void> {
  const { rows: triggers } = await sql<{ table: string; name: string }>`
    SELECT relname AS table, tgname AS name FROM pg_trigger JOIN pg_class ON pg_class.oid = tgrelid
    WHERE tgenabled = 'A'`.execute(database);
  const alterTriggers = (operation: Statement) =>
    triggers.map(
      ({ table, name }) => sql`ALTER TABLE ${sql.id(table)} ${operation} TRIGGER ${sql.id(name)}`,
    );
  const script = [
    // Waiting for one table while holding another could deadlock with a running request.
    sql`LOCK TABLE ${sql.join(triggers.map(({ table }) => sql.id(table)))} IN EXCLUSIVE MODE NOWAIT`,
    ...alterTriggers(sql`DISABLE`),
    ...statements,
    sql`SET CONSTRAINTS ALL IMMEDIATE`,
    ...alterTriggers(sql`ENABLE ALWAYS`),
  ];
  try {
    await database.transaction().execute(async (transaction) => {
      for (const statement of script) await statement.execute(transaction);
    });
  } catch (error) {
    const isLockUnavailable = (error as { code?: string }).code === "55P03";
    if (!isLockUnavailable) throw error;
    await runAsOwner(database, ...statements);
  }
}

/** Removes every trace of a study from its own tables. */
export function deleteStudy(database: Database, studyId: string): Promise<void> {
  const deletions = Object.values(RECORD_TABLES)
    .filter(({ fields }) => fields.includes("studyId"))
    .map(
      ({ table }) =>
        sql`${sql.id(`deleted_${table}`)} AS (DELETE FROM ${sql.id(table)} WHERE "studyId" = ${studyId})`,
    );
  return runAsOwner(
    database,
    sql`DELETE FROM audit_verifications WHERE "studyId" = ${studyId}`,
    sql`DELETE FROM audit_events WHERE "logId" = ${studyId}`,
    sql`WITH ${sql.join(deletions)} DELETE FROM studies WHERE id = ${studyId}`,
    sql`DELETE FROM audit_logs WHERE id = ${studyId}`,
  );
}

type Rewrite = {
  editEvents: (events: AuditEvent[]) => AuditEvent[];
  /** Signs the new head. Without it the old checkpoint stays. */
  signer?: Signer;
  /** Stores only this event's row, and leaves the other rows and the head as they are. */
  onlySequence?: number;
};

/** Returns the statements that replace a study's log, renumbered and rehashed. */
export async function planRewrite(
  database: Database,
  studyId: string,
  { editEvents, signer, onlySequence }: Rewrite,
): Promise<Statement[]> {
  const events = parseEventRows(
    await findEventRows(database, studyId, { afterSequence: 0 }, 1_000),
  );
  let frontier = EMPTY_FRONTIER;
  const insertions = editEvents(events).map(({ payload, ...fields }, index) => {
    const event = encodeEvent({ ...fields, sequence: index + 1 }, payload, nodeCrypto);
    const appended = appendLeaf(frontier, event.leafHash, nodeCrypto);
    frontier = appended.frontier;
    return sql`
      INSERT INTO audit_events (id, "logId", sequence, action, "actorId", "targetId", at, envelope,
        payload, "subtreeHashes")
      VALUES (${fields.id}, ${studyId}, ${index + 1}, ${fields.action}, ${fields.actorId},
        ${fields.targetId}, ${fields.at}, ${event.envelopeText}, ${event.payloadText},
        ${joinHashes(appended.subtreeHashes)})`;
  });
  const deletion = sql`DELETE FROM audit_events WHERE "logId" = ${studyId}`;
  if (onlySequence)
    return [sql`${deletion} AND sequence = ${onlySequence}`, insertions[onlySequence - 1]!];

  const head = { treeSize: frontier.size, rootHash: computeRootHash(frontier, nodeCrypto) };
  const checkpoint =
    signer && signCheckpoint({ origin: getLogOrigin("study", studyId), ...head }, signer);
  const headUpdate = sql`
    UPDATE audit_logs
    SET "treeSize" = ${frontier.size}, "subtreeHashes" = ${joinHashes(frontier.hashes)},
      checkpoint = coalesce(${checkpoint ?? null}, checkpoint)
    WHERE id = ${studyId}`;
  return [deletion, ...insertions, headUpdate];
}

/** Replaces `search` in every string of the events. */
export function replaceInEvents(search: string, replacement: string): Rewrite["editEvents"] {
  return (events) => JSON.parse(JSON.stringify(events).replaceAll(search, replacement));
}
