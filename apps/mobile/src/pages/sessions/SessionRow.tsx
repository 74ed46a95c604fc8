import type { Session } from "@hazroom/domain/schemas/session";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { StatusBadge } from "../../components/StatusBadge";
import { useSyncState } from "../../hooks/useSyncState";
import { useToday } from "../../hooks/useToday";
import { formatWeekdayDate } from "../../i18n/formatDate";
import { SyncStateBadge } from "../records/SyncStateBadge";
import { formatSessionName, formatSessionTimes } from "./sessionText";

type SessionRowProps = {
  session: Session;
  isSelected: boolean;
  onSelect: (sessionId: string) => void;
};

const ICON_BY_STATE = { open: "Profile2User", closed: "Lock", canceled: "Forbidden2" } as const;

export const SessionRow = memo(function SessionRow({
  session,
  isSelected,
  onSelect,
}: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, studyId, state, date } = session;
  const syncState = useSyncState(studyId, id);
  const isOpen = state === "open";
  return (
    <ListItem
      title={formatSessionName(session)}
      subtitle={formatSessionTimes(
        session,
        date === today ? t("common.today") : formatWeekdayDate(date),
        today,
      )}
      leading={<IconContainer icon={ICON_BY_STATE[state]} tone={isOpen ? "strong" : "neutral"} />}
      trailing={
        <StatusBadge label={t(`sessions.states.${state}`)} tone={isOpen ? "info" : "neutral"} />
      }
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    >
      {syncState && <SyncStateBadge syncState={syncState} />}
    </ListItem>
  );
});
