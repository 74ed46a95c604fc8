import { hasPermission } from "@hazroom/domain/permissions";
import {
  canStartSession,
  findCurrentSession,
  sortSessionsNewestFirst,
} from "@hazroom/domain/sessions";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { ScrollArea } from "../../components/ScrollArea";
import type { StudyTabProps } from "../../domain/navigation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useToday } from "../../hooks/useToday";
import { useLayout } from "../../theme/useLayout";
import { RecordPanes } from "../records/RecordPanes";
import { useDetailRecord } from "../records/useDetailRecord";
import { RegisterSummary } from "./RegisterSummary";
import { SessionDetail } from "./SessionDetail";
import { SessionList } from "./SessionList";
import { StartSessionButton } from "./StartSessionButton";

export function SessionsScreen({
  studyId,
  snapshot,
  selectedId,
  onSelect,
}: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const today = useToday();
  const canManage = hasPermission(usePrincipal(snapshot), "session.manage");
  const sessions = useMemo(() => sortSessionsNewestFirst(snapshot.sessions), [snapshot.sessions]);
  // A mark shows in its row before the summary counts it.
  const summarySnapshot = useDeferredValue(snapshot);
  const currentSession = findCurrentSession(sessions);
  const session = useDetailRecord({
    records: sessions,
    selectedId,
    firstListed: currentSession ?? sessions[0],
    listKey: currentSession?.date,
  });

  const startAction =
    snapshot.study.status === "active" &&
    canStartSession(sessions, today) &&
    (canManage ? (
      <StartSessionButton studyId={studyId} date={today} onStarted={onSelect} />
    ) : (
      <Hint message={t("sessions.startRestricted")} />
    ));

  if (!session) {
    return (
      <ScrollArea>
        <EmptyState
          icon="Profile2User"
          title={t("sessions.emptyTitle")}
          message={t("sessions.emptyMessage")}
        >
          {startAction}
        </EmptyState>
      </ScrollArea>
    );
  }

  return (
    <RecordPanes
      detailId={session.id}
      selectedId={selectedId}
      onSelect={onSelect}
      list={
        <SessionList
          snapshot={summarySnapshot}
          sessions={sessions}
          highlightedId={isExpanded ? session.id : undefined}
          summary={
            currentSession && (
              <RegisterSummary snapshot={summarySnapshot} session={currentSession} today={today} />
            )
          }
          action={startAction}
          onSelect={onSelect}
        />
      }
      detail={
        <SessionDetail
          key={session.id}
          snapshot={snapshot}
          session={session}
          today={today}
          canManage={canManage}
        />
      }
    />
  );
}
