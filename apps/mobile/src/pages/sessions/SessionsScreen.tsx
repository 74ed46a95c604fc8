import { hasPermission } from "@hazroom/domain/permissions";
import type { Session } from "@hazroom/domain/schemas/session";
import {
  canStartSession,
  findCurrentSession,
  sortSessionsNewestFirst,
} from "@hazroom/domain/sessions";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { ListDetailLayout } from "../../components/ListDetailLayout";
import { ScrollArea } from "../../components/ScrollArea";
import type { StudyTabProps } from "../../domain/navigation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useToday } from "../../hooks/useToday";
import { useLayout } from "../../theme/useLayout";
import { useDetailRecord } from "../records/useDetailRecord";
import { RegisterSummary } from "./RegisterSummary";
import { SessionDetail } from "./SessionDetail";
import { SessionList } from "./SessionList";
import { StartSessionButton } from "./StartSessionButton";
import { useRegister } from "./useRegister";

export function SessionsScreen(tabProps: StudyTabProps): ReactNode {
  const { studyId, snapshot, selectedId, onSelect } = tabProps;
  const { t } = useTranslation();
  const today = useToday();
  const canManage = hasPermission(usePrincipal(snapshot), "session.manage");
  const sessions = useMemo(() => sortSessionsNewestFirst(snapshot.sessions), [snapshot.sessions]);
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
  return <SessionPanes {...tabProps} {...{ sessions, session, today, canManage, startAction }} />;
}

type SessionPanesProps = StudyTabProps & {
  sessions: readonly Session[];
  session: Session;
  today: string;
  canManage: boolean;
  startAction: ReactNode;
};

function SessionPanes({
  snapshot,
  selectedId,
  onSelect,
  sessions,
  session,
  today,
  canManage,
  startAction,
}: SessionPanesProps): ReactNode {
  const { isExpanded } = useLayout();
  const register = useRegister(snapshot, session);

  return (
    <ListDetailLayout
      isDetailOpen={session.id === selectedId}
      onCloseDetail={() => onSelect(undefined)}
      list={
        <SessionList
          snapshot={snapshot}
          sessions={sessions}
          today={today}
          highlightedId={isExpanded ? session.id : undefined}
          summary={
            session.state === "open" && (
              <RegisterSummary session={session} register={register} today={today} />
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
          register={register}
          today={today}
          canManage={canManage}
        />
      }
    />
  );
}
