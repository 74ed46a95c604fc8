import { sql, type RawBuilder } from "kysely";
import { createArrayParameter } from "../../database/arrayParameter";
import type { Transaction } from "../../database/connection";
import type { AuditEventRow } from "../../database/tables";

export type EventSummary = Pick<
  AuditEventRow,
  "id" | "logId" | "sequence" | "action" | "actorId" | "targetId"
>;

export type IdUseRow = { isRecordId: true | null } & (EventSummary | { id: string; logId: null });

/** For some ids: the events, in any log, that have one of them, and those that name a record. */
export type IdUses = { events: EventSummary[]; recordIds: string[] };

export function selectIdUses(ids: readonly string[]): RawBuilder<IdUseRow> {
  return sql`
    SELECT * FROM unnest(${createArrayParameter(ids, "uuid")}) AS candidate (id)
    LEFT JOIN LATERAL (
      SELECT "logId", sequence, action, "actorId", "targetId"
      FROM audit_events WHERE id = candidate.id LIMIT 1
    ) AS event ON true
    LEFT JOIN LATERAL (
      SELECT true FROM audit_events WHERE "targetId" = candidate.id ORDER BY sequence LIMIT 1
    ) AS record ("isRecordId") ON true
    WHERE "logId" IS NOT NULL OR "isRecordId"`;
}

export function groupIdUses(rows: readonly IdUseRow[]): IdUses {
  return {
    events: rows.filter((row) => row.logId !== null),
    recordIds: rows.filter((row) => row.isRecordId).map((row) => row.id),
  };
}

export async function findIdUses(
  transaction: Transaction,
  ids: readonly string[],
): Promise<IdUses> {
  return groupIdUses(ids.length > 0 ? (await selectIdUses(ids).execute(transaction)).rows : []);
}
