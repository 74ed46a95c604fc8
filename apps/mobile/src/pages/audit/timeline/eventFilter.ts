import type { AuditEvent } from "@hazroom/audit-log/event";
import { getEventSearchFields } from "@hazroom/domain/auditEvents";
import type { AuditEventQuery } from "@hazroom/domain/schemas/auditEvent";
import { filterBySearch } from "@hazroom/domain/search";
import moment from "moment";
import type { EventKind } from "../events/eventKinds";

/** Calendar dates in the device's zone, both inclusive. */
export type DateRange = { fromDate: string | null; toDate: string | null };

export type EventFilter = DateRange & {
  kind: EventKind | null;
  actorId: string | null;
  search: string;
};

export const EMPTY_FILTER: EventFilter = {
  kind: null,
  actorId: null,
  fromDate: null,
  toDate: null,
  search: "",
};

const MAX_SEARCH_LENGTH = 200;

export function buildEventQuery(filter: EventFilter): AuditEventQuery {
  const { kind, actorId, fromDate, toDate, search } = filter;
  return {
    action: kind?.actions.join(","),
    actorId: actorId ?? undefined,
    fromTime: fromDate ? moment(fromDate).startOf("day").toISOString() : undefined,
    toTime: toDate ? moment(toDate).endOf("day").toISOString() : undefined,
    search: search.trim().slice(0, MAX_SEARCH_LENGTH) || undefined,
  };
}

/** Applies `filter` to events that the device holds, as the server would. */
export function filterEvents(events: readonly AuditEvent[], filter: EventFilter): AuditEvent[] {
  const { actorId, fromTime, toTime, search = "" } = buildEventQuery(filter);
  const actions: readonly string[] | undefined = filter.kind?.actions;
  const matches = events.filter(
    (event) =>
      (!actions || actions.includes(event.action)) &&
      (!actorId || event.actorId === actorId) &&
      (!fromTime || event.at >= fromTime) &&
      (!toTime || event.at <= toTime),
  );
  return filterBySearch(matches, search, getEventSearchFields);
}
