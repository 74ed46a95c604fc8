import type { Session } from "@hazroom/domain/schemas/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../components/ActionMenu";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { TextColumn } from "../../components/TextColumn";
import { useToday } from "../../hooks/useToday";
import { formatLongDate, formatWeekdayDate } from "../../i18n/formatDate";
import { useLayout } from "../../theme/useLayout";
import { formatSessionName, formatSessionTimes } from "./sessionText";

type RegisterHeaderProps = {
  session: Session;
  isEditable: boolean;
  onAddGuest: () => void;
  /** Null when "Same as last session" has nobody to mark. */
  onCopy: (() => void) | null;
  onCancel: () => void;
};

export function RegisterHeader({
  session,
  isEditable,
  onAddGuest,
  onCopy,
  onCancel,
}: RegisterHeaderProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isCompact } = useLayout();
  const AddGuestButton = isCompact ? IconButton : Button;
  const date = isCompact ? formatWeekdayDate(session.date) : formatLongDate(session.date);

  return (
    <Row isWrapping>
      <TextColumn gap={2}>
        <Text variant={isCompact ? "titleMedium" : "titleLarge"} isHeading>
          {t("sessions.register.title", { session: formatSessionName(session) })}
        </Text>
        <Text variant="label">{formatSessionTimes(session, date, today)}</Text>
      </TextColumn>
      {isEditable && (
        <Row>
          <AddGuestButton
            label={t("sessions.attendee.addGuest")}
            icon="UserAdd"
            variant="tonal"
            onPress={onAddGuest}
          />
          <ActionMenu
            label={t("sessions.menu")}
            items={[
              onCopy && { label: t("sessions.register.copy"), icon: "Copy", onPress: onCopy },
              {
                label: t("sessions.cancel.action"),
                icon: "Forbidden2",
                isDestructive: true,
                onPress: onCancel,
              },
            ]}
          />
        </Row>
      )}
    </Row>
  );
}
