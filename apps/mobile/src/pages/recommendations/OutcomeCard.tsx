import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { LabeledValue } from "../../components/LabeledValue";
import { Text } from "../../components/Text";

export function OutcomeCard({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { t } = useTranslation();
  const { status, outcome, closedNote } = recommendation;
  if (status !== "closed" && closedNote === null) return null;

  return (
    <Card
      variant="outlined"
      title={t(
        outcome ? `recommendations.close.outcomes.${outcome}` : "recommendations.close.noOutcome",
      )}
      subtitle={outcome ? t(`recommendations.close.outcomeHints.${outcome}`) : undefined}
    >
      {closedNote !== null && (
        <LabeledValue label={t("recommendations.close.note")}>
          <Text selectable>{closedNote}</Text>
        </LabeledValue>
      )}
    </Card>
  );
}
