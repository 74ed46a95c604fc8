import type { AuditEvent } from "@hazroom/audit-log/event";
import { type ReactNode, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { RecordList } from "../../../components/RecordList";
import { useBottomInset } from "../../../components/useBottomInset";
import { useLayout } from "../../../theme/useLayout";
import type { EventContext } from "../events/EventContext";
import { EventRow } from "../events/EventRow";
import { useToggledIds } from "../events/useToggledIds";
import { SidebarLayout } from "../SidebarLayout";
import { DaySegment } from "./DaySegment";
import { EMPTY_FILTER } from "./eventFilter";
import { KindList } from "./KindList";
import { type FilterControlProps, TrailToolbar } from "./TrailToolbar";

type TrailProps = FilterControlProps & {
  /** Already filtered, newest first. */
  events: readonly AuditEvent[];
  context: EventContext;
  /** Cards beside the timeline, or above it in a narrow window. */
  overview?: ReactNode;
  /** A loading or error state, under the events. */
  status?: ReactNode;
  onEndReached?: () => void;
};

function isSameDay(event: AuditEvent, other: AuditEvent | undefined): boolean {
  return (
    other !== undefined && new Date(event.at).toDateString() === new Date(other.at).toDateString()
  );
}

/** The timeline with its filters, for a study, a workspace or a verified bundle. */
export function Trail({
  events,
  context,
  overview,
  status,
  onEndReached,
  ...filterProps
}: TrailProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const bottomInset = useBottomInset();
  const [expandedIds, toggleEvent] = useToggledIds();
  const rows = useMemo(
    () => events.map((event, index) => ({ id: event.id, event, index })),
    [events],
  );

  const renderRow = useCallback(
    ({ event, index }: (typeof rows)[number]) => {
      const isLast = !isSameDay(event, events[index + 1]);
      return (
        <DaySegment
          at={event.at}
          isFirst={!isSameDay(event, events[index - 1])}
          isLast={isLast}
          isNewest={index === 0}
        >
          <EventRow
            event={event}
            context={context}
            variant="timeline"
            isLast={isLast}
            isExpanded={expandedIds.has(event.id)}
            onToggle={toggleEvent}
          />
        </DaySegment>
      );
    },
    [events, context, expandedIds, toggleEvent],
  );

  const toolbar = <TrailToolbar {...filterProps} />;
  const list = (
    <RecordList
      // Beside its filters, a list that is scrolled down must restart at the first match.
      key={isExpanded ? JSON.stringify(filterProps.filter) : undefined}
      label={t("audit.timeline.label")}
      items={rows}
      renderItem={renderRow}
      gap={0}
      isNested={isExpanded}
      header={
        !isExpanded && (
          <>
            {overview}
            {toolbar}
          </>
        )
      }
      footer={status}
      empty={
        !status && (
          <EmptyState
            icon="SearchNormal1"
            title={t("audit.timeline.noMatches")}
            message={t("audit.timeline.noMatchesHint")}
            isPlain={isExpanded}
          >
            <Button
              label={t("records.clearFilters")}
              variant="tonal"
              onPress={() => filterProps.onFilterChange(EMPTY_FILTER)}
            />
          </EmptyState>
        )
      }
      onEndReached={onEndReached}
    />
  );
  if (!isExpanded) return list;

  return (
    <SidebarLayout
      sidebar={
        <>
          {overview}
          <KindList {...filterProps} />
        </>
      }
    >
      <Card gap={4} style={[styles.timeline, { marginBottom: bottomInset, paddingBottom: 0 }]}>
        {toolbar}
        {list}
      </Card>
    </SidebarLayout>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, overflow: "hidden" },
});
