import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/Text";
import { formatPercentage } from "./suggestionText";

export function ConfidenceLabel({ confidence }: { confidence: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="confidence">
      {t("suggestions.card.confidenceLabel")}{" "}
      <Text weight="bold">{formatPercentage(confidence)}</Text>
    </Text>
  );
}
