import type { StudyRecordType } from "@hazroom/domain/recordChange";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { RECORD_TABLES } from "../records/recordTables";

const MAX_PAGE_BYTES = 500_000;
const MAX_PAGE_EVENTS = 1_000;

/** `lastSequence` is null when no event follows the cursor. */
type EventPage = { lastSequence: number | null; actions: string[] };

/**
 * Measures the next page of a log. An event's payload contains its record, so the payloads bound
 * the size of the page's records. The first event is always included.
 */
export async function measureEventPage(
  database: Database,
  logId: string,
  afterSequence: number,
): Promise<EventPage> {
  const { rows } = await sql<EventPage>`
    SELECT max(sequence) AS "lastSequence", coalesce(array_agg(DISTINCT action), '{}') AS actions
    FROM (
      SELECT sequence, action,
        row_number() OVER page AS "eventCount",
        sum(octet_length(payload)) OVER page AS "byteCount"
      FROM audit_events
      WHERE "logId" = ${logId}
        AND sequence > ${afterSequence} AND sequence <= ${afterSequence + MAX_PAGE_EVENTS}
      WINDOW page AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
    ) AS events
    WHERE "byteCount" <= ${MAX_PAGE_BYTES} OR "eventCount" = 1
  `.execute(database);
  return rows[0] ?? { lastSequence: null, actions: [] };
}

/**
 * Returns the records last changed in `(afterSequence, sequence]` as comma-separated JSON, or null
 * if there is none. Parsing and serialising them here would occupy the event loop for milliseconds.
 */
export async function readRecordsAsJson(
  database: Database,
  recordType: StudyRecordType,
  range: { studyId: string; afterSequence: number; sequence: number },
): Promise<string | null> {
  const { table, fields, timeFields } = RECORD_TABLES[recordType];
  const columns = fields.map((field) =>
    timeFields.includes(field)
      ? `to_char("${field}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
      : `"${field}"`,
  );
  const { rows } = await sql<{ json: string | null }>`
    SELECT string_agg(row_to_json(record)::text, ',') AS json
    FROM (
      SELECT ${sql.raw(columns.join())} FROM ${sql.table(table)}
      WHERE ${sql.ref(recordType === "study" ? "id" : "studyId")} = ${range.studyId}
        AND "lastSequence" > ${range.afterSequence} AND "lastSequence" <= ${range.sequence}
      ORDER BY "lastSequence"
    ) AS record
  `.execute(database);
  return rows[0]?.json ?? null;
}
