import type { Drawing, Suggestion } from "@hazroom/domain/schemas/suggestion";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/icons";
import { Notice } from "../../../components/Notice";
import { useToday } from "../../../hooks/useToday";
import { DrawingViewer } from "../drawings/DrawingViewer";
import { formatDecision, formatSuggestionLabel } from "../suggestionText";
import type { SuggestionLinks } from "./useSuggestionLinks";

type SuggestionNoticesProps = {
  suggestion: Suggestion;
  links: SuggestionLinks;
  onSelect: (suggestionId: string) => void;
};

export function SuggestionNotices({
  suggestion,
  links,
  onSelect,
}: SuggestionNoticesProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [viewedDrawing, setViewedDrawing] = useState<Drawing | null>(null);
  const { predecessor, successor, nearDuplicate, newerRevision } = links;

  function renderLink(
    relation: "raisedFrom" | "raisedAs" | "nearDuplicate",
    icon: IconName,
    other: Suggestion,
    message = formatDecision(other, today),
  ): ReactNode {
    const label = formatSuggestionLabel(other);
    return (
      <Notice
        tone="neutral"
        icon={icon}
        title={t(`suggestions.card.${relation}`, { label })}
        message={message}
        action={{ label: t("suggestions.card.open", { label }), onPress: () => onSelect(other.id) }}
      />
    );
  }

  return (
    <>
      {predecessor &&
        renderLink(
          "raisedFrom",
          "RotateLeft",
          predecessor,
          t("suggestions.card.raiseReason", {
            reason: suggestion.supersedeReason ?? "",
            decision: formatDecision(predecessor, today),
          }),
        )}
      {successor && renderLink("raisedAs", "RotateLeft", successor)}
      {nearDuplicate && renderLink("nearDuplicate", "Copy", nearDuplicate)}
      {newerRevision && (
        <Notice
          icon="Layer"
          title={t("suggestions.card.newerRevision", { revision: newerRevision.revision })}
          message={t("suggestions.card.newerRevisionMessage")}
          action={{
            label: t("suggestions.card.viewRevision", { revision: newerRevision.revision }),
            onPress: () => setViewedDrawing(newerRevision),
          }}
        />
      )}
      {viewedDrawing && (
        <DrawingViewer drawing={viewedDrawing} onClose={() => setViewedDrawing(null)} />
      )}
    </>
  );
}
