import { getSubscriptionState } from "@hazroom/domain/plans";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { ProgressRing } from "../../components/ProgressRing";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useLayout } from "../../theme/useLayout";
import { ManageSubscriptionButton } from "./ManageSubscriptionButton";
import { NoBillingPageDialog } from "./NoBillingPageDialog";

const BADGE_BY_STATE = {
  free: { tone: "neutral" },
  active: { tone: "info", icon: "RecordCircle" },
  grace: { tone: "error", icon: "Clock" },
  unpaid: { tone: "error", icon: "Warning2" },
  canceled: { tone: "neutral" },
  unconfirmed: { tone: "neutral" },
} as const;

/** The plan, its status and the study count against its limit. */
export function PlanCard({ onCompare }: { onCompare?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const isStacked = isCompact && hasLargeText;
  const entitlement = useEntitlement();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { plan, studyCount, studyLimit } = entitlement;
  const state = getSubscriptionState(entitlement);
  const usage =
    studyLimit === null
      ? {
          progress: 0,
          label: `${studyCount}/∞`,
          accessibilityLabel: t("plan.unlimitedUsage", { count: studyCount }),
        }
      : {
          progress: Math.min(1, studyCount / studyLimit),
          label: `${studyCount}/${studyLimit}`,
          accessibilityLabel: t("plan.usage", { used: studyCount, count: studyLimit }),
        };

  const actions = (
    <Row isWrapping>
      <View style={styles.action}>
        <ManageSubscriptionButton onNoBillingPage={() => setIsDialogOpen(true)} />
      </View>
      {onCompare && (
        <Button
          label={t("plan.allPlans")}
          variant="tonal"
          style={styles.action}
          onPress={onCompare}
        />
      )}
    </Row>
  );

  return (
    <Card style={styles.card}>
      <Row gap={isCompact ? 16 : 24} isWrapping={isStacked}>
        <Column gap={4} align="center">
          <ProgressRing size={isCompact ? 92 : 124} {...usage} />
          <Text variant="label">{t("plan.studies")}</Text>
        </Column>
        <Column flex={1} style={isStacked && styles.stackedText}>
          <Row justify="space-between" isWrapping>
            <Text variant={isCompact ? "titleLarge" : "headline"} isHeading>
              {t(`plan.names.${plan}`)}
            </Text>
            <StatusBadge label={t(`plan.status.${state}`)} {...BADGE_BY_STATE[state]} />
          </Row>
          <Text variant={isCompact ? "label" : "body"} color="onSurfaceVariant">
            {t(studyLimit === null ? "plan.unlimitedOwnership" : "plan.ownership")}
          </Text>
          {!isCompact && actions}
        </Column>
      </Row>
      {isCompact && actions}
      {isDialogOpen && <NoBillingPageDialog onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  stackedText: { minWidth: "100%" },
  action: { flexGrow: 1, flexShrink: 1 },
});
