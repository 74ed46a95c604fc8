import type { AuditEvent } from "@hazroom/audit-log/event";
import { groupBy } from "@hazroom/domain/groupBy";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import type { EventContext } from "../events/EventContext";
import { STUDY_EVENT_KINDS } from "../events/eventKinds";
import { findReferenceLabel } from "../events/recordLookup";
import { EMPTY_FILTER, filterEvents } from "../timeline/eventFilter";
import { Trail } from "../timeline/Trail";
import type { FilterControlProps } from "../timeline/TrailToolbar";

type BundleTrailProps = { events: readonly AuditEvent[]; overview: ReactNode };

function summarizeEvents(events: readonly AuditEvent[]): FilterControlProps["summary"] {
  const actions = [...groupBy(events, (event) => event.action)];
  const actors = [...groupBy(events, (event) => event.actorId)];
  return {
    actions: actions.map(([action, group]) => ({ action, eventCount: group.length })),
    actors: actors
      .flatMap(([id, [latest]]) => (id && latest ? { id, name: latest.payload.actorName } : []))
      .sort((first, second) => first.name.localeCompare(second.name)),
  };
}

function createBundleContext(events: readonly AuditEvent[]): EventContext {
  const payloadById = new Map(events.map(({ targetId, payload }) => [targetId, payload]));
  return {
    findLabel: (id) => {
      const payload = payloadById.get(id);
      return payload ? findReferenceLabel(payload.recordType, payload.record) : null;
    },
  };
}

/** The timeline of a verified bundle, for a reader who has no account. */
export function BundleTrail({ events, overview }: BundleTrailProps): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(() => filterEvents(events, deferredFilter), [events, deferredFilter]);
  const summary = useMemo(() => summarizeEvents(events), [events]);
  const context = useMemo(() => createBundleContext(events), [events]);

  return (
    <Trail
      events={matches}
      context={context}
      kinds={STUDY_EVENT_KINDS}
      summary={summary}
      filter={filter}
      onFilterChange={setFilter}
      overview={overview}
    />
  );
}
