import { countLateDueDates } from "@hazroom/domain/lateness";
import type { StudySummary } from "@hazroom/domain/schemas/study";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { Divider } from "../../components/Divider";
import { Icon } from "../../components/Icon";
import { ProgressRing } from "../../components/ProgressRing";
import { Row } from "../../components/Row";
import { ScalePressable } from "../../components/ScalePressable";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useToday } from "../../hooks/useToday";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { StudyStatusBadge } from "../study/StudyStatusBadge";

export const StudyCard = memo(function StudyCard({ study }: { study: StudySummary }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const openRecord = useOpenRecord();
  const lateCount = countLateDueDates(study.openDueDates, useToday());

  const { closedRecommendationCount: closed, recommendationCount: total } = study;
  const parkedLabel = t("studies.card.parked", { count: study.openQuestionCount });
  const lateLabel = t("studies.card.late", { count: lateCount });
  const closedSummary = t("studies.card.closedSummary", { closed, total });

  return (
    <ScalePressable
      pressedScale={0.99}
      onPress={() => openRecord(study.id, "Sessions")}
      style={styles.card}
    >
      <Card style={[styles.card, styles.content]}>
        <Row align="flex-start" style={styles.main}>
          <Column gap={8} flex={1} style={styles.reversed}>
            <Column gap={isCompact ? 2 : 4}>
              <Text variant={isCompact ? "titleMedium" : "titleLarge"} numberOfLines={4}>
                {study.title}
              </Text>
              {study.facility !== null && (
                <Text variant="label" numberOfLines={2}>
                  {study.facility}
                </Text>
              )}
            </Column>
            {!isCompact && <StudyStatusBadge status={study.status} />}
          </Column>
          <Column gap={4} align="center">
            <ProgressRing
              progress={total === 0 ? 0 : closed / total}
              size={isCompact ? 52 : 96}
              label={`${closed}/${total}`}
              color={study.status === "active" ? "info" : "confidence"}
              accessibilityLabel={closedSummary}
            />
            {!isCompact && (
              <Text
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.caption}
              >
                {t("studies.card.closedCaption")}
              </Text>
            )}
          </Column>
        </Row>
        {!isCompact && <Divider />}
        <Row gap={isCompact ? 6 : 8} isWrapping>
          {isCompact && <StudyStatusBadge status={study.status} />}
          <StatusBadge icon="MessageQuestion" label={parkedLabel} />
          <StatusBadge icon="Clock" label={lateLabel} tone={lateCount > 0 ? "error" : "neutral"} />
          {!isCompact && (
            <Row justify="flex-end" style={styles.main}>
              <Text variant="label">{t("study.nodeCount", { count: study.nodes.length })}</Text>
              <Icon name="ArrowRight2" size={16} color="onSurfaceVariant" />
            </Row>
          )}
        </Row>
      </Card>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.card },
  content: { paddingBottom: 14 },
  main: { flexGrow: 1 },
  // The status is drawn above the title but read after it.
  reversed: { flexDirection: "column-reverse" },
  caption: { width: 106 },
});
