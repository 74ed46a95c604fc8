import type { Attendance, Session } from "@hazroom/domain/schemas/session";
import { filterBySearch } from "@hazroom/domain/search";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { SearchField } from "../../components/SearchField";
import type { StudyView } from "../../domain/StudyView";
import { formatLongDate } from "../../i18n/formatDate";
import { getAttendeeSearchFields } from "./registerRows";
import { SessionRow } from "./SessionRow";
import { formatSessionName } from "./sessionText";

type SessionListProps = {
  snapshot: StudyView;
  sessions: readonly Session[];
  highlightedId: string | undefined;
  summary: ReactNode;
  action: ReactNode;
  onSelect: (sessionId: string) => void;
};

function getSessionSearchFields(session: Session): (string | null)[] {
  return [
    formatSessionName(session),
    formatLongDate(session.date),
    session.cancelReason,
    ...session.nodes,
  ];
}

/** A session matches by its own fields, or by someone who was present in it. */
function searchSessions(
  sessions: readonly Session[],
  attendances: readonly Attendance[],
  query: string,
): readonly Session[] {
  if (query === "") return sessions;
  const matchingIds = new Set([
    ...filterBySearch(sessions, query, getSessionSearchFields).map(({ id }) => id),
    ...filterBySearch(attendances, query, getAttendeeSearchFields)
      .filter(({ present }) => present)
      .map(({ sessionId }) => sessionId),
  ]);
  return sessions.filter(({ id }) => matchingIds.has(id));
}

export function SessionList({
  snapshot: { attendances },
  sessions,
  highlightedId,
  summary,
  action,
  onSelect,
}: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchSessions(sessions, attendances, deferredQuery),
    [sessions, attendances, deferredQuery],
  );

  return (
    <RecordList
      label={t("sessions.title")}
      items={matches}
      revealKey={highlightedId}
      header={
        <>
          {summary}
          <SearchField
            label={t("sessions.search")}
            placeholder={t("sessions.searchPlaceholder")}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
      empty={<NoResults />}
      action={action}
      renderItem={(session) => (
        <SessionRow
          session={session}
          isSelected={session.id === highlightedId}
          onSelect={onSelect}
        />
      )}
    />
  );
}
