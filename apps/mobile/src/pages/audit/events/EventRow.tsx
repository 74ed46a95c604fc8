import type { AuditEvent } from "@hazroom/audit-log/event";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AuthenticatedImage } from "../../../components/AuthenticatedImage";
import { Column } from "../../../components/Column";
import { Icon } from "../../../components/Icon";
import { IconContainer } from "../../../components/IconContainer";
import { Row } from "../../../components/Row";
import { ScalePressable } from "../../../components/ScalePressable";
import { Text } from "../../../components/Text";
import { useToday } from "../../../hooks/useToday";
import { formatDateTime, formatTime } from "../../../i18n/formatDate";
import { createStyles } from "../../../theme/createStyles";
import { LARGE_TOUCH_TARGET } from "../../../theme/metrics";
import { useLayout } from "../../../theme/useLayout";
import { describeAction, findDeviceTime, summarizeChange, summarizeRecord } from "./describeEvent";
import type { EventContext } from "./EventContext";
import { EventDetails } from "./EventDetails";
import { getActionIcon } from "./eventKinds";

type EventRowProps = {
  event: AuditEvent;
  context: EventContext;
  /** A record's history has no day headings, and does not repeat the record's text. */
  variant: "timeline" | "history";
  isLast: boolean;
  isExpanded: boolean;
  onToggle: (eventId: string) => void;
};

const ICON_SIZE = 40;
const GAP = 12;
const TIME_WIDTH = 42;
const SEPARATOR = " · ";

export const EventRow = memo(function EventRow({
  event,
  context,
  variant,
  isLast,
  isExpanded,
  onToggle,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const styles = useStyles();
  const { isCompact, isNarrow, hasLargeText } = useLayout();
  const { action, at, targetId, workspaceId } = event;
  const { findLabel, isPhotoVisible } = context;
  const isTimeline = variant === "timeline";
  const hasTimeColumn = isTimeline && !isCompact && !hasLargeText;
  const iconOffset = hasTimeColumn ? TIME_WIDTH + GAP : 0;
  const sequenceLabel = `#${event.sequence}`;
  const idleTone = action === "discrepancy.reported" ? "error" : "neutral";

  const summary = [
    ...(isTimeline ? summarizeRecord(event, findLabel) : []),
    ...summarizeChange(event, findLabel),
  ].join(SEPARATOR);
  const deviceTime = findDeviceTime(event);
  const bothTimes =
    deviceTime &&
    t("audit.events.bothTimes", {
      occurredAt: formatDateTime(deviceTime, today),
      at: formatDateTime(at, today),
    });
  const time = bothTimes ?? (isTimeline ? formatTime(at) : formatDateTime(at, today));
  const lines = [summary, hasTimeColumn ? bothTimes : time + SEPARATOR + sequenceLabel];

  return (
    <View>
      {!isLast && !isNarrow && (
        <View style={[styles.connector, { left: iconOffset + ICON_SIZE / 2 - 1 }]} />
      )}
      <ScalePressable
        aria-expanded={isExpanded}
        pressedScale={0.99}
        onPress={() => onToggle(event.id)}
        style={styles.summary}
      >
        {hasTimeColumn && (
          <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.1} style={styles.time}>
            {formatTime(at)}
          </Text>
        )}
        {!isNarrow && (
          <IconContainer icon={getActionIcon(action)} tone={isExpanded ? "strong" : idleTone} />
        )}
        <Column flex={1} gap={1} justify="center" style={styles.iconHeight}>
          <Text>
            <Text weight="bold">{event.payload.actorName}</Text> {describeAction(event, findLabel)}
          </Text>
          {lines.map(
            (line, index) =>
              Boolean(line) && (
                <Text key={index} variant="label">
                  {line}
                </Text>
              ),
          )}
        </Column>
        <Row gap={GAP} style={styles.iconHeight}>
          {hasTimeColumn && action === "photo.uploaded" && isPhotoVisible?.(targetId) && (
            <AuthenticatedImage
              key={targetId}
              source={{ kind: "thumbnail", workspaceId, imageId: targetId }}
              accessibilityLabel={summary}
              contentFit="cover"
              isSmall
              style={styles.thumbnail}
            />
          )}
          {hasTimeColumn && <Text variant="label">{sequenceLabel}</Text>}
          <Icon name={isExpanded ? "ArrowUp2" : "ArrowDown2"} size={16} color="onSurfaceVariant" />
        </Row>
      </ScalePressable>
      {isExpanded && (
        <View
          style={[styles.details, hasTimeColumn && { marginLeft: iconOffset + ICON_SIZE + GAP }]}
        >
          <EventDetails event={event} context={context} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  summary: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: GAP,
    minHeight: LARGE_TOUCH_TARGET,
    paddingBottom: 20,
  },
  connector: {
    position: "absolute",
    top: ICON_SIZE,
    bottom: 0,
    width: 2,
    backgroundColor: colors.outlineVariant,
  },
  time: { width: TIME_WIDTH, flexShrink: 0, lineHeight: ICON_SIZE },
  iconHeight: { minHeight: ICON_SIZE },
  thumbnail: { width: 62, height: ICON_SIZE, borderRadius: 8, overflow: "hidden" },
  details: { marginTop: -8, marginBottom: 20 },
}));
