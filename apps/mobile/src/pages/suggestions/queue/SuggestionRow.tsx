import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Hint } from "../../../components/Hint";
import { ListItem } from "../../../components/ListItem";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useToday } from "../../../hooks/useToday";
import { formatDateTime } from "../../../i18n/formatDate";
import { ConfidenceLabel } from "../ConfidenceLabel";
import { KindBadge } from "../KindBadge";
import { formatDecider, formatSuggestionLabel } from "../suggestionText";

type SuggestionRowProps = {
  suggestion: Suggestion;
  isInHistory: boolean;
  isSelected: boolean;
  onSelect: (suggestionId: string) => void;
};

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  isInHistory,
  isSelected,
  onSelect,
}: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, kind, text, confidence, deviation, state, decidedAt, rejectReason, supersedesId } =
    suggestion;
  const label = formatSuggestionLabel(suggestion);
  // In the queue a decision replaces one line and adds none, so that the rows below do not move.
  const isDecidedInQueue = !isInHistory && state !== "pending";
  const details = isDecidedInQueue
    ? [formatDecider(suggestion)]
    : [supersedesId && t("suggestions.list.raisedAgain"), deviation];

  return (
    <ListItem isSelected={isSelected} onPress={() => onSelect(id)}>
      <Row gap={4} justify="space-between" isWrapping>
        <KindBadge kind={kind} />
        <ConfidenceLabel confidence={confidence} />
      </Row>
      <Text weight="semibold" color={isDecidedInQueue ? "onSurfaceVariant" : "onSurface"}>
        {text}
      </Text>
      <Text variant="label" numberOfLines={1} weight={isDecidedInQueue ? "bold" : undefined}>
        {[label, ...details].filter(Boolean).join(" · ")}
      </Text>
      {isInHistory && decidedAt !== null && (
        <Hint
          icon={state === "accepted" ? "TickCircle" : "CloseCircle"}
          message={`${formatDecider(suggestion)}\n${[formatDateTime(decidedAt, today), rejectReason].filter(Boolean).join(" · ")}`}
        />
      )}
    </ListItem>
  );
});
