import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useLayout } from "../../../theme/useLayout";
import { KindBadge } from "../KindBadge";
import { formatSuggestionLabel } from "../suggestionText";

type CardHeaderProps = {
  suggestion: Suggestion;
  items: readonly Suggestion[];
  index: number;
  onSelect: (suggestionId: string) => void;
};

export const CardHeader = memo(function CardHeader({
  suggestion,
  items,
  index,
  onSelect,
}: CardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const [previous, next] = [items[index - 1], items[index + 1]];
  const provenance =
    suggestion.state === "pending"
      ? t("suggestions.card.provenance")
      : t("suggestions.card.provenanceBrief");

  return (
    <Row gap={0} justify="space-between" isWrapping={isCompact || hasLargeText}>
      <KindBadge kind={suggestion.kind} />
      <Text variant="label" style={styles.provenance}>
        <Text weight="bold" color="onSurface">
          {formatSuggestionLabel(suggestion)}
        </Text>
        {!isCompact && ` · ${provenance}`}
      </Text>
      <Row gap={0} style={styles.pager}>
        <IconButton
          icon="ArrowLeft2"
          label={t("suggestions.card.previous")}
          variant="plain"
          isDisabled={!previous}
          onPress={() => previous && onSelect(previous.id)}
        />
        <Text variant="label" weight="semibold" style={styles.position}>
          {t("suggestions.card.position", { position: index + 1, total: items.length })}
        </Text>
        <IconButton
          icon="ArrowRight2"
          label={t("suggestions.card.next")}
          variant="plain"
          isDisabled={!next}
          onPress={() => next && onSelect(next.id)}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  provenance: { flexGrow: 1, marginLeft: 8 },
  // The 48 dp targets extend into the pane's padding, which keeps the row as low as its badge.
  pager: { marginLeft: "auto", marginVertical: -10, marginRight: -14 },
  position: { marginHorizontal: -6, pointerEvents: "none" },
});
