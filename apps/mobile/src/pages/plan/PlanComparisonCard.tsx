import { PLAN_LIMITS } from "@hazroom/domain/plans";
import type { Plan } from "@hazroom/domain/schemas/workspace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { Decoration } from "../../components/Decoration";
import { Divider } from "../../components/Divider";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";

export function PlanComparisonCard({
  plan,
  isCurrent,
}: {
  plan: Plan;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { studyLimit, canExport, canInvite } = PLAN_LIMITS[plan];
  const features = [
    { label: t("plan.features.workshop"), isIncluded: true },
    { label: t("plan.features.review"), isIncluded: true },
    { label: t("plan.features.trail"), isIncluded: true },
    {
      label: t(canExport ? "plan.features.export" : "plan.features.noExport"),
      isIncluded: canExport,
    },
    {
      label: t(canInvite ? "plan.features.invite" : "plan.features.noInvite"),
      isIncluded: canInvite,
    },
  ];

  return (
    <Card
      title={t(`plan.names.${plan}`)}
      subtitle={t(`plan.audiences.${plan}`)}
      action={isCurrent && <StatusBadge label={t("plan.current")} tone="info" />}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <Text variant="headline">
        {studyLimit === null
          ? t("plan.features.unlimitedStudies")
          : t("plan.features.studies", { count: studyLimit })}
      </Text>
      <Divider />
      {features.map(({ label, isIncluded }) => (
        <Row key={label} gap={12} align="flex-start">
          <Decoration>
            <Icon
              name={isIncluded ? "TickCircle" : "Minus"}
              color={isIncluded ? "secondary" : "onSurfaceVariant"}
              isBold={isIncluded}
            />
          </Decoration>
          <Column flex={1}>
            <Text color={isIncluded ? "onSurface" : "onSurfaceVariant"}>{label}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, borderWidth: 2, borderColor: colors.surface },
  currentCard: { borderColor: colors.secondary },
}));
