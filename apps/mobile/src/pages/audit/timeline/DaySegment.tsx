import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "../../../components/Row";
import { StatusBadge } from "../../../components/StatusBadge";
import { useSurfaceStyles } from "../../../components/surfaceStyles";
import { Text } from "../../../components/Text";
import { useToday } from "../../../hooks/useToday";
import { formatDayHeading } from "../../../i18n/formatDate";
import { RADIUS } from "../../../theme/metrics";
import { useLayout } from "../../../theme/useLayout";

type DaySegmentProps = {
  at: string;
  isFirst: boolean;
  isLast: boolean;
  isNewest: boolean;
  children: ReactNode;
};

/** One row's slice of its day. In a narrow window the slices of a day join into one card. */
export function DaySegment({
  at,
  isFirst,
  isLast,
  isNewest,
  children,
}: DaySegmentProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isExpanded } = useLayout();
  const { surface } = useSurfaceStyles();

  return (
    <View
      style={
        !isExpanded && [
          surface,
          styles.segment,
          isFirst ? styles.first : styles.notFirst,
          isLast ? styles.last : styles.notLast,
        ]
      }
    >
      {isFirst && (
        <Row justify="space-between" isWrapping style={styles.heading}>
          <Text variant="titleLarge" isHeading>
            {formatDayHeading(at, today)}
          </Text>
          {isNewest && <StatusBadge label={t("audit.timeline.immutable")} icon="Lock" />}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 15 },
  first: { paddingTop: 12, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  notFirst: { borderTopWidth: 0 },
  last: {
    marginBottom: 12,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  notLast: { borderBottomWidth: 0 },
  heading: { paddingTop: 4, paddingBottom: 16 },
});
