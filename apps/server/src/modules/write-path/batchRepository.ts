import type { RecordType } from "@hazroom/domain/recordChange";
import { sql, type RawBuilder } from "kysely";
import type { Transaction } from "../../database/connection";
import type { AuditEventRow, LogHead } from "../../database/tables";
import { RECORD_TABLES } from "../records/recordTables";

type Row = Record<string, unknown>;

export type RowWrite = { recordType: RecordType; isInsert: boolean; row: Row };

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

function buildEventStatement(events: readonly AuditEventRow[]): RawBuilder<unknown> {
  const rows = events.map((event) => ({
    ...event,
    subtreeHashes: `\\x${Buffer.from(event.subtreeHashes).toString("hex")}`,
  }));
  return sql`
    INSERT INTO audit_events
    SELECT * FROM json_populate_recordset(NULL::audit_events, ${JSON.stringify(rows)})`;
}

/** Stores records, their events and the log's new head in one statement. */
export async function storeBatch(
  transaction: Transaction,
  batch: { rowWrites: readonly RowWrite[]; events: readonly AuditEventRow[]; head: LogHead },
): Promise<void> {
  const { rowWrites, events, head } = batch;
  const statements = [
    ...groupRowWrites(rowWrites).map(buildRowStatement),
    buildEventStatement(events),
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
