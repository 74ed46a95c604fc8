import type { AuditEvent } from "@hazroom/audit-log/event";
import { parseStoredEvent } from "@hazroom/audit-log/eventText";
import { NON_CONTENT_ACTIONS } from "@hazroom/domain/readiness";
import type { AuditEventQuery, AuditSummary } from "@hazroom/domain/schemas/auditEvent";
import { sql } from "kysely";
import type { Database, Transaction } from "../../database/connection";
import type { AuditEventRow } from "../../database/tables";
import { streamRows } from "./streamRows";

type EventTexts = Pick<AuditEventRow, "sequence" | "envelope" | "payload">;

type EventFilter = Omit<AuditEventQuery, "targetId" | "includeRegister" | "search" | "limit"> & {
  targetIds?: string[];
};

/** Omits an event whose stored text is damaged, so that reads go on. Verification reports it. */
export function parseEventRows(rows: readonly EventTexts[]): AuditEvent[] {
  return rows.flatMap((row) => parseStoredEvent(row.envelope, row.payload)?.event ?? []);
}

/** Ascending when `filter.afterSequence` is set, otherwise newest first. */
export function findEventRows(
  database: Database,
  logId: string,
  filter: EventFilter,
  limit: number,
): Promise<EventTexts[]> {
  const { afterSequence, beforeSequence, action, actorId, targetIds, fromTime, toTime } = filter;
  let query = database
    .selectFrom("audit_events")
    .select(["sequence", "envelope", "payload"])
    .where("logId", "=", logId);
  if (afterSequence !== undefined) query = query.where("sequence", ">", afterSequence);
  if (beforeSequence !== undefined) query = query.where("sequence", "<", beforeSequence);
  if (action) query = query.where("action", "in", action.split(","));
  if (actorId) query = query.where("actorId", "=", actorId);
  if (targetIds) query = query.where("targetId", "in", targetIds);
  if (fromTime) query = query.where("at", ">=", fromTime);
  if (toTime) query = query.where("at", "<=", toTime);
  const direction = afterSequence === undefined ? "desc" : "asc";
  return query.orderBy("sequence", direction).limit(limit).execute();
}

export function streamEventRows(
  transaction: Transaction,
  logId: string,
): AsyncGenerator<AuditEventRow[]> {
  return streamRows(
    transaction,
    sql<AuditEventRow>`SELECT * FROM audit_events WHERE "logId" = ${logId} ORDER BY sequence`,
  );
}

/** Counts the events after `sequence` that changed the study's content. */
export async function countChangesAfter(
  database: Database,
  studyId: string,
  sequence: number,
): Promise<number> {
  const { changeCount } = await database
    .selectFrom("audit_events")
    .select(({ fn }) => fn.countAll<number>().as("changeCount"))
    .where("logId", "=", studyId)
    .where("sequence", ">", sequence)
    .where("action", "not in", NON_CONTENT_ACTIONS)
    .executeTakeFirstOrThrow();
  return changeCount;
}

export function countEventsByAction(
  database: Database,
  logId: string,
): Promise<AuditSummary["actions"]> {
  return database
    .selectFrom("audit_events")
    .select(({ fn }) => ["action", fn.countAll<number>().as("eventCount")])
    .where("logId", "=", logId)
    .groupBy("action")
    .orderBy("action")
    .execute();
}

/** Lists everyone who has an event in the log, under the name in their latest one. */
export async function listActors(
  database: Database,
  logId: string,
): Promise<AuditSummary["actors"]> {
  const { rows } = await sql<EventTexts>`
    SELECT sequence, envelope, payload FROM audit_events
    WHERE "logId" = ${logId} AND sequence = ANY(ARRAY(
      SELECT max(sequence) FROM audit_events WHERE "logId" = ${logId} GROUP BY "actorId"
    ))
  `.execute(database);
  return parseEventRows(rows)
    .flatMap(({ actorId, payload }) => (actorId ? { id: actorId, name: payload.actorName } : []))
    .sort((first, second) => first.name.localeCompare(second.name));
}
