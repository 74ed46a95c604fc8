import type { Session } from "@hazroom/domain/schemas/session";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { ProgressRing } from "../../components/ProgressRing";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { TextColumn } from "../../components/TextColumn";
import type { StudyView } from "../../domain/StudyView";
import { formatShortDate } from "../../i18n/formatDate";
import { useLayout } from "../../theme/useLayout";
import { RegisterRuleBadges } from "./RegisterRuleBadges";
import { useRegister } from "./useRegister";

type RegisterSummaryProps = { snapshot: StudyView; session: Session; today: string };

export const RegisterSummary = memo(function RegisterSummary({
  snapshot,
  session,
  today,
}: RegisterSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const register = useRegister(snapshot, session);
  const rowCount = register.rows.length;
  const presentCount = register.rows.filter(({ present }) => present).length;

  return (
    <Card>
      <Row gap={isCompact ? 12 : 16} isWrapping>
        <ProgressRing
          size={isCompact ? 80 : 104}
          progress={presentCount / Math.max(rowCount, 1)}
          label={`${presentCount}/${rowCount}`}
          accessibilityLabel={t("sessions.summary.count", { presentCount, rowCount })}
        />
        <TextColumn gap={8}>
          <Text variant="titleMedium" isHeading>
            {session.date === today
              ? t("sessions.summary.today")
              : t("sessions.summary.onDate", { date: formatShortDate(session.date) })}
          </Text>
          <RegisterRuleBadges attendances={register.attendances} />
        </TextColumn>
      </Row>
    </Card>
  );
});
