import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Column } from "../../components/Column";
import { Decoration } from "../../components/Decoration";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useSyncState } from "../../hooks/useSyncState";
import { useLayout } from "../../theme/useLayout";
import type { RegisterRow } from "./registerRows";

export type AttendeeLabelProps = {
  studyId: string;
  row: RegisterRow;
  /** Left out for a locked register, which shows only what was recorded at the time. */
  isEngineer?: boolean;
  isCurrentUser?: boolean;
};

export function AttendeeLabel({
  studyId,
  row,
  isEngineer,
  isCurrentUser,
  isEditable,
}: AttendeeLabelProps & { isEditable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const syncState = useSyncState(studyId, row.id);
  const { company, discipline } = row;
  const memberKind = t(isEngineer ? "sessions.register.engineer" : "sessions.register.member");
  // Beside the controls there is room for one detail only.
  const details =
    row.userId === null
      ? [t("sessions.register.guest"), company, !(isEditable && company) && discipline]
      : [discipline ?? memberKind, !isEditable && company, isCurrentUser && t("common.you")];

  return (
    <Row gap={12} flex={1}>
      {!(isEditable && isCompact) && (
        <Decoration>
          <Avatar name={row.displayName} tone={row.present ? "brand" : "neutral"} />
        </Decoration>
      )}
      <Column gap={1} flex={1}>
        <Row gap={6}>
          <Text weight="bold">{row.displayName}</Text>
          {isEditable && <Icon name="Edit2" size={14} color="onSurfaceVariant" />}
        </Row>
        {/* One line while editable, so that a change of sync state never moves the next row. */}
        <Text variant="label" numberOfLines={isEditable ? 1 : undefined}>
          {syncState && (
            <Text weight="semibold" color={syncState === "pending" ? "info" : "error"}>
              {`${t(syncState === "pending" ? "common.pendingSync" : "records.notSynced")} · `}
            </Text>
          )}
          {details.filter(Boolean).join(" · ")}
        </Text>
        {row.note !== null && (
          <Text variant="label" color="onSurface">
            {row.note}
          </Text>
        )}
      </Column>
    </Row>
  );
}
