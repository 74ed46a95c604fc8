import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import { Row } from "../../components/Row";
import { ScalePressable } from "../../components/ScalePressable";
import { Text } from "../../components/Text";
import type { Tone } from "../../components/tones";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";

type MetricCardProps = {
  name: "questions" | "late" | "mine";
  /** Undefined until it has loaded. */
  count: number | undefined;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
};

export function MetricCard({ name, count, icon, tone, onPress }: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <ScalePressable onPress={onPress} style={styles.pressable}>
      <Card
        padding={isCompact ? 11 : 15}
        gap={2}
        style={[styles.card, isCompact && styles.compactCard]}
      >
        <Row align="flex-start" justify="space-between">
          <Text variant={isCompact ? "titleLarge" : "display"} weight="extrabold">
            {count?.toString() ?? "–"}
          </Text>
          <IconContainer icon={icon} tone={tone} size={isCompact ? 28 : 40} />
        </Row>
        <Text variant="label" weight="semibold">
          {t(isCompact ? `studies.metrics.${name}Short` : `studies.metrics.${name}`)}
        </Text>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1, maxWidth: "100%", borderRadius: RADIUS.card },
  card: { flexGrow: 1, justifyContent: "space-between" },
  compactCard: { minWidth: 84, borderRadius: RADIUS.control },
});
