import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Column";
import { Decoration } from "../../../components/Decoration";
import { Hint } from "../../../components/Hint";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { useToday } from "../../../hooks/useToday";
import { formatDateTime } from "../../../i18n/formatDate";
import { RaiseAgainButton } from "../decision/RaiseAgainButton";
import type { Decider } from "../decision/useDecider";
import { formatDecider, formatRecommendationLabel } from "../suggestionText";
import type { SuggestionLinks } from "./useSuggestionLinks";

export function DecisionRecord({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const today = useToday();
  const { decidedByName, decidedAt } = suggestion;
  if (decidedByName === null || decidedAt === null) return null;
  return (
    <Row gap={12}>
      <Decoration>
        <Avatar name={decidedByName} tone="strong" />
      </Decoration>
      <Column gap={0} flex={1}>
        <Text variant="titleMedium">{formatDecider(suggestion)}</Text>
        <Text variant="label">{formatDateTime(decidedAt, today)}</Text>
      </Column>
    </Row>
  );
}

type DecisionRecordActionsProps = {
  suggestion: Suggestion;
  links: SuggestionLinks;
  decider: Decider;
  isArchived: boolean;
  onRaised: (copyId: string) => void;
};

export function DecisionRecordActions({
  suggestion,
  links: { recommendation, successor },
  decider,
  isArchived,
  onRaised,
}: DecisionRecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const canBeRaised = successor === null && !isArchived;
  // A temporary sign-in covers decisions only, and raising must not borrow the first user's name.
  const isTemporary = decider.temporaryToken !== undefined;

  return (
    <>
      {canBeRaised &&
        (decider.canDecide && !isTemporary ? (
          <RaiseAgainButton suggestion={suggestion} onRaised={onRaised} />
        ) : (
          <Hint
            icon="Lock"
            message={
              isTemporary
                ? t("suggestions.decision.temporary")
                : t("suggestions.raise.engineersOnly")
            }
          />
        ))}
      {recommendation && (
        <Button
          label={t("suggestions.card.open", { label: formatRecommendationLabel(recommendation) })}
          variant="tonal"
          size="large"
          onPress={() => openRecord(suggestion.studyId, "Recommendations", recommendation.id)}
        />
      )}
    </>
  );
}
