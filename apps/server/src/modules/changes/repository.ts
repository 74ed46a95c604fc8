import { sql } from "kysely";
import type { Database } from "../../database/connection";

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
