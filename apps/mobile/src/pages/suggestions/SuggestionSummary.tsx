import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { ConfidenceLabel } from "./ConfidenceLabel";
import { Scenario } from "./Scenario";
import { formatModel, formatSuggestionLabel } from "./suggestionText";

type SuggestionSummaryProps = {
  suggestion: Suggestion;
  /** What follows the drawing reference. */
  source?: "model" | "basis";
};

/** A suggestion as a dialog quotes it. */
export const SuggestionSummary = memo(function SuggestionSummary({
  suggestion,
  source = "model",
}: SuggestionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { kind, text, drawingRef, basis, confidence } = suggestion;
  const heading = [formatSuggestionLabel(suggestion), t(`suggestions.kinds.${kind}`)].filter(
    Boolean,
  );
  const sourceText =
    source === "model" ? formatModel(suggestion) : t("suggestions.card.quotation", { text: basis });

  return (
    <Card variant="inset" gap={6}>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{heading.join(" · ")}</Text>
        <ConfidenceLabel confidence={confidence} />
      </Row>
      <Scenario suggestion={suggestion} />
      <Text weight="bold">{text}</Text>
      <Text variant="label">{`${drawingRef} · ${sourceText}`}</Text>
    </Card>
  );
});
