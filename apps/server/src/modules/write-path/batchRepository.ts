import type { RecordType } from "@hazroom/domain/recordChange";
import { sql, type RawBuilder } from "kysely";
import type { Transaction } from "../../database/connection";
import type { AuditEventRow, LogHead } from "../../database/tables";
import { RECORD_TABLES } from "../records/recordTables";

type Row = Record<string, unknown>;

export type RowWrite = { recordType: RecordType; isInsert: boolean; row: Row };

export type EncodedEventRow = Pick<
  AuditEventRow,
  "id" | "action" | "targetId" | "envelope" | "payload"
> & { subtreeHashes: Uint8Array[] };

/** `events` are the last ones of the log that `head` describes, and have its `lastEventAt`. */
export type Batch = {
  rowWrites: RowWrite[];
  events: EncodedEventRow[];
  actorId: string | null;
  head: LogHead;
};

/** Rows of one table that have the same operation and columns. */
type RowGroup = { table: string; isInsert: boolean; columns: string[]; rows: Row[] };

/** Keeps the last version of each row, since one statement can write a row only once. */
function groupRowWrites(rowWrites: readonly RowWrite[]): RowGroup[] {
  const writeByRow = new Map<string, RowWrite>();
  for (const write of rowWrites) {
    const rowKey = `${write.recordType} ${String(write.row.id)}`;
    writeByRow.set(rowKey, { ...write, isInsert: (writeByRow.get(rowKey) ?? write).isInsert });
  }

  const groups = new Map<string, RowGroup>();
  for (const { recordType, isInsert, row } of writeByRow.values()) {
    // A registration is part of the study's row, which the study's own log writes.
    if (recordType === "study_registration") continue;
    const { table } = RECORD_TABLES[recordType];
    const columns = Object.keys(row);
    const groupKey = `${table} ${isInsert} ${columns.join()}`;
    const group = groups.get(groupKey) ?? { table, isInsert, columns, rows: [] };
    group.rows.push(row);
    groups.set(groupKey, group);
  }
  return [...groups.values()];
}

/** Sends any number of rows as one JSON parameter. Table and column names come from the code. */
function buildRowStatement({ table, isInsert, columns, rows }: RowGroup): RawBuilder<unknown> {
  const target = sql.table(table);
  const targetColumns = sql.raw(columns.map((column) => `"${column}"`).join());
  const sourceColumns = sql.raw(columns.map((column) => `source."${column}"`).join());
  const source = sql`json_populate_recordset(NULL::${target}, ${JSON.stringify(rows)}) AS source`;
  return isInsert
    ? sql`INSERT INTO ${target} (${targetColumns}) SELECT ${sourceColumns} FROM ${source}`
    : sql`UPDATE ${target} AS target SET (${targetColumns}) = (${sourceColumns}) FROM ${source}
          WHERE target.id = source.id AND target.id = ANY(${rows.map((row) => row.id)})`;
}

/**
 * Canonical JSON has no line break, so the texts travel as lines. Inside the JSON parameter they
 * would have to be escaped here and parsed twice by PostgreSQL.
 */
function buildEventStatement({ events, actorId, head }: Batch): RawBuilder<unknown> {
  const buildColumn = (getValue: (event: EncodedEventRow) => string): RawBuilder<unknown> =>
    sql`string_to_array(${events.map(getValue).join("\n")}, E'\\n')`;
  return sql`
    INSERT INTO audit_events (
      id, "logId", sequence, action, "actorId", "targetId", at, envelope, payload, "subtreeHashes"
    )
    SELECT id::uuid, ${head.id}, ${head.treeSize - events.length} + ordinality, action, ${actorId},
      target_id::uuid, ${head.lastEventAt}, envelope, payload, decode(hashes, 'hex')
    FROM unnest(
      ${buildColumn(({ id }) => id)},
      ${buildColumn(({ action }) => action)},
      ${buildColumn(({ targetId }) => targetId)},
      ${buildColumn(({ envelope }) => envelope)},
      ${buildColumn(({ payload }) => payload)},
      ${buildColumn(({ subtreeHashes }) => Buffer.concat(subtreeHashes).toString("hex"))}
    ) WITH ORDINALITY AS event (id, action, target_id, envelope, payload, hashes)`;
}

/** Stores records, their events and the log's new head in one statement. */
export async function storeBatch(transaction: Transaction, batch: Batch): Promise<void> {
  const { rowWrites, head } = batch;
  const statements = [
    ...groupRowWrites(rowWrites).map(buildRowStatement),
    buildEventStatement(batch),
  ];
  const steps = statements.map(
    (statement, index) => sql`${sql.id(`step${index}`)} AS (${statement})`,
  );
  await sql`
    WITH ${sql.join(steps)}
    UPDATE audit_logs
    SET "treeSize" = ${head.treeSize},
        "subtreeHashes" = ${head.subtreeHashes},
        checkpoint = ${head.checkpoint},
        "lastEventAt" = ${head.lastEventAt},
        "lastNumbers" = ${head.lastNumbers}
    WHERE id = ${head.id}
  `.execute(transaction);
}
