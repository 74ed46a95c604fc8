import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card";
import { ProgressRing } from "../../../components/ProgressRing";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { TextColumn } from "../../../components/TextColumn";
import { useLayout } from "../../../theme/useLayout";
import { formatModel, formatPercentage } from "../suggestionText";

/** The basis, then the confidence: evidence comes before the number. */
export const ModelEvidence = memo(function ModelEvidence({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const percentage = formatPercentage(suggestion.confidence);
  const confidenceText = t("suggestions.card.confidence", { percentage });

  return (
    <Row gap={12} align="stretch" isWrapping>
      <Card
        variant="inset"
        gap={4}
        padding={isCompact ? 0 : undefined}
        style={[styles.basis, isCompact && styles.plain]}
      >
        <Text variant="label" weight="semibold">
          {t("suggestions.card.basis")}
        </Text>
        <Text>{t("suggestions.card.quotation", { text: suggestion.basis })}</Text>
      </Card>
      <Card variant="inset" padding={isCompact ? 8 : 12} style={styles.confidence}>
        <Row gap={12} isWrapping>
          <ProgressRing
            progress={suggestion.confidence}
            size={isCompact ? 72 : 88}
            color="confidence"
            label={percentage}
            accessibilityLabel={confidenceText}
          />
          <TextColumn gap={2}>
            <Text variant="titleMedium" color="confidence">
              {confidenceText}
            </Text>
            <Text variant="label">{t("suggestions.card.confidenceNote")}</Text>
            <Text variant="label" weight="semibold" color="onSurface">
              {formatModel(suggestion)}
            </Text>
          </TextColumn>
        </Row>
      </Card>
    </Row>
  );
});

const styles = StyleSheet.create({
  basis: { flexGrow: 20, flexShrink: 1, flexBasis: 300 },
  plain: { borderWidth: 0, backgroundColor: "transparent" },
  confidence: { flexGrow: 1, flexShrink: 1, flexBasis: 316, justifyContent: "center" },
});
