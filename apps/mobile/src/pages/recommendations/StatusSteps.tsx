import type { AuditEvent } from "@hazroom/audit-log/event";
import type { Recommendation, RecommendationStatus } from "@hazroom/domain/schemas/recommendation";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { formatShortDate } from "../../i18n/formatDate";
import { createStyles } from "../../theme/createStyles";
import { useLayout } from "../../theme/useLayout";
import { useRecordEvents } from "../audit/events/useRecordEvents";

const STATUSES: readonly RecommendationStatus[] = ["open", "in_progress", "closed"];
const COMPACT_ALIGNMENTS = ["left", "center", "right"] as const;

export function StatusSteps({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayout();
  const { id, studyId, lastSequence, status, createdAt } = recommendation;
  const { data: events } = useRecordEvents(studyId, id, lastSequence);
  const currentIndex = STATUSES.indexOf(status);
  const isClosed = status === "closed";
  const reachedColor = isClosed ? "onSurfaceVariant" : "info";
  const areLabelsBelow = isCompact && !hasLargeText;

  const findMove = (step: RecommendationStatus): AuditEvent | undefined =>
    events?.find(
      ({ payload }) =>
        payload.record.status === step && payload.previousValues?.status !== undefined,
    );
  const isSkipped = (step: RecommendationStatus): boolean =>
    step === "in_progress" &&
    isClosed &&
    findMove("closed")?.payload.previousValues?.status === "open";

  /** The date of a move comes from the history, and is left out until that has loaded. */
  function getCaption(step: RecommendationStatus, index: number): string | undefined {
    if (step === "open") return formatShortDate(createdAt);
    if (index > currentIndex) return t("recommendations.steps.notYet");
    if (isSkipped(step)) return t("recommendations.steps.skipped");
    const move = findMove(step);
    if (!move) return undefined;
    const date = formatShortDate(move.payload.occurredAt ?? move.at);
    return status === "in_progress" ? t("recommendations.steps.since", { date }) : date;
  }

  function renderLabel(step: RecommendationStatus, index: number): ReactNode {
    const align = areLabelsBelow ? COMPACT_ALIGNMENTS[index] : undefined;
    const caption = getCaption(step, index);
    return (
      <Column key={step} gap={0} style={areLabelsBelow ? styles.equalLabel : styles.label}>
        <Text
          variant={areLabelsBelow ? "label" : "titleMedium"}
          weight="bold"
          color="onSurface"
          align={align}
        >
          {t(`recommendations.statuses.${step}`)}
        </Text>
        {caption !== undefined && (
          <Text variant={areLabelsBelow ? "caption" : "label"} align={align}>
            {caption}
          </Text>
        )}
      </Column>
    );
  }

  function renderStep(step: RecommendationStatus, index: number): ReactNode {
    const isReached = index <= currentIndex;
    const isVisited = isReached && !isSkipped(step);
    const reachedIcon = index < currentIndex || isClosed ? "TickCircle" : "RecordCircle";
    return (
      <Fragment key={step}>
        {index > 0 && !hasLargeText && (
          <View
            style={[styles.line, isReached && styles.reachedLine, isClosed && styles.closedLine]}
          />
        )}
        <Row gap={10}>
          <Icon
            name={isVisited ? reachedIcon : "Record"}
            size={30}
            color={isVisited ? reachedColor : "outline"}
            isBold={isVisited}
          />
          {!areLabelsBelow && renderLabel(step, index)}
        </Row>
      </Fragment>
    );
  }

  return (
    <Card
      variant="inset"
      gap={4}
      role="img"
      aria-label={t("recommendations.steps.label", {
        status: t(`recommendations.statuses.${status}`),
      })}
    >
      <Row gap={areLabelsBelow ? 4 : 16} isWrapping={hasLargeText}>
        {STATUSES.map(renderStep)}
      </Row>
      {areLabelsBelow && (
        <Row gap={0} align="flex-start">
          {STATUSES.map(renderLabel)}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { flexShrink: 1 },
  equalLabel: { flex: 1 },
  line: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.outline, opacity: 0.3 },
  reachedLine: { backgroundColor: colors.info, opacity: 1 },
  closedLine: { backgroundColor: colors.onSurfaceVariant },
}));
