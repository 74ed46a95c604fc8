import type { AuditEvent } from "@hazroom/audit-log/event";
import { memo, useDeferredValue, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isConnectionError } from "../../api/ApiError";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { EventRow } from "./events/EventRow";
import { useRecordEvents } from "./events/useRecordEvents";
import { useStudyEventContext } from "./events/useStudyEventContext";
import { useToggledIds } from "./events/useToggledIds";

type RecordHistoryProps = {
  studyId: string;
  targetId: string;
  /** 0 for a record that has not synced, which has no events yet. */
  lastSequence: number;
};

/** The events of one record, newest first. A session's include those of its register. */
export const RecordHistory = memo(function RecordHistory({
  studyId,
  targetId,
  lastSequence,
}: RecordHistoryProps): ReactNode {
  const { t } = useTranslation();
  const query = useRecordEvents(studyId, targetId, lastSequence);
  const { data: events, error } = query;

  function renderStatus(): ReactNode {
    if (lastSequence === 0)
      return <Hint icon="CloudChange" message={t("audit.history.unsynced")} />;
    if (isConnectionError(error)) {
      const message = t(events ? "audit.history.outdated" : "audit.history.offline");
      return <Hint icon="CloudCross" message={message} />;
    }
    if (error) {
      const action = { label: t("common.retry"), onPress: () => void query.refetch() };
      return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
    }
    if (!events) return <Hint icon="Clock" message={t("common.loading")} />;
    return (
      query.hasNextPage && (
        <Button
          label={t("audit.history.showEarlier")}
          variant="tonal"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )
    );
  }

  return (
    <Column role="group" aria-label={t("audit.history.title")}>
      <SectionLabel label={t("audit.history.title")} />
      <View>
        {events && <HistoryRows studyId={studyId} events={events} />}
        {renderStatus()}
      </View>
    </Column>
  );
});

function HistoryRows({ studyId, events }: { studyId: string; events: AuditEvent[] }): ReactNode {
  const { log, findLabel } = useStudyEventContext(studyId);
  // Every change to the study replaces `findLabel`, and should be shown before these rows render.
  const context = useDeferredValue(useMemo(() => ({ log, findLabel }), [log, findLabel]));
  const [expandedIds, toggleEvent] = useToggledIds();

  return events.map((event, index) => (
    <EventRow
      key={event.id}
      event={event}
      context={context}
      variant="history"
      isLast={index === events.length - 1}
      isExpanded={expandedIds.has(event.id)}
      onToggle={toggleEvent}
    />
  ));
}
