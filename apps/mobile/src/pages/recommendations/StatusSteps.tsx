import type { Recommendation, RecommendationStatus } from "@hazroom/domain/schemas/recommendation";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { formatShortDate } from "../../i18n/formatDate";
import { createStyles } from "../../theme/createStyles";
import { useLayout } from "../../theme/useLayout";

const STATUSES: readonly RecommendationStatus[] = ["open", "in_progress", "closed"];
const ICON_SIZE = 30;

export function StatusSteps({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { status, createdAt } = recommendation;
  const currentIndex = STATUSES.indexOf(status);
  const align = isCompact ? "center" : undefined;

  function getCaption(index: number): string | undefined {
    if (index === 0) return formatShortDate(createdAt);
    return index > currentIndex ? t("recommendations.steps.notYet") : undefined;
  }

  return (
    <Card
      variant="inset"
      role="img"
      aria-label={t("recommendations.steps.label", {
        status: t(`recommendations.statuses.${status}`),
      })}
    >
      <Row gap={isCompact ? 4 : 16} align={isCompact ? "flex-start" : "center"}>
        {STATUSES.map((step, index) => {
          const isReached = index <= currentIndex;
          const reachedIcon =
            index < currentIndex || status === "closed" ? "TickCircle" : "RecordCircle";
          const caption = getCaption(index);
          return (
            <Fragment key={step}>
              {index > 0 && (
                <View
                  style={[
                    styles.line,
                    isReached && styles.reachedLine,
                    isCompact && styles.raisedLine,
                  ]}
                />
              )}
              <View style={[styles.step, !isCompact && styles.wideStep]}>
                <Icon
                  name={isReached ? reachedIcon : "Record"}
                  size={ICON_SIZE}
                  color={isReached ? "info" : "outline"}
                  isBold={isReached}
                />
                <View style={styles.texts}>
                  <Text weight="bold" align={align}>
                    {t(`recommendations.statuses.${step}`)}
                  </Text>
                  {caption !== undefined && (
                    <Text variant="label" align={align}>
                      {caption}
                    </Text>
                  )}
                </View>
              </View>
            </Fragment>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { alignItems: "center", flexShrink: 1, gap: 4 },
  wideStep: { flexDirection: "row", gap: 10 },
  texts: { flexShrink: 1, maxWidth: "100%" },
  line: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.outline, opacity: 0.3 },
  reachedLine: { backgroundColor: colors.info, opacity: 1 },
  raisedLine: { marginTop: ICON_SIZE / 2 - 1 },
}));
