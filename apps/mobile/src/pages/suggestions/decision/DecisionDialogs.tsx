import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Hint } from "../../../components/Hint";
import { Notice } from "../../../components/Notice";
import { ReasonDialog } from "../../../components/ReasonDialog";
import { useToday } from "../../../hooks/useToday";
import type { SuggestionLinks } from "../card/useSuggestionLinks";
import type { ReviewQueue } from "../queue/useReviewQueue";
import { SuggestionSummary } from "../SuggestionSummary";
import { formatConflictTitle, formatDecision } from "../suggestionText";
import { AcceptDialog } from "./AcceptDialog";
import { DeciderCard } from "./DeciderCard";
import type { Decider } from "./useDecider";
import type { DecisionFlow } from "./useDecideSuggestion";

type DecisionDialogsProps = {
  suggestion: Suggestion;
  links: SuggestionLinks;
  decider: Decider;
  flow: DecisionFlow;
  onDismissDecided: ReviewQueue["dismissDecided"];
};

const COMMON_REASONS = ["misread", "notCredible", "covered", "duplicate", "outOfScope"] as const;

export function DecisionDialogs({
  suggestion,
  links,
  decider,
  flow,
  onDismissDecided,
}: DecisionDialogsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { userId, displayName: name } = decider.membership;
  const { conflict, confirmation } = flow;

  if (conflict !== null) {
    const leaveConflict = (destination: "next" | "history"): void => {
      flow.closeConflict();
      onDismissDecided(conflict, destination);
    };
    const result =
      conflict.decidedBy === userId
        ? t("suggestions.decision.firstStands")
        : t("suggestions.decision.notRecorded");
    return (
      <Dialog
        icon="UserTick"
        title={formatConflictTitle(conflict, userId)}
        subtitle={`${formatDecision({ ...conflict, rejectReason: null }, today)} ${result}`}
        onClose={flow.closeConflict}
        actions={
          <>
            <Button
              label={t("suggestions.decision.seeHistory")}
              variant="tonal"
              size="large"
              isFlexible
              onPress={() => leaveConflict("history")}
            />
            <Button
              label={t("common.next")}
              size="large"
              isFlexible
              onPress={() => leaveConflict("next")}
            />
          </>
        }
      />
    );
  }
  if (confirmation === null) return null;

  const summary = (
    <>
      {suggestion.state !== "pending" && suggestion.decidedBy !== userId && (
        <Notice
          icon="UserTick"
          title={formatConflictTitle(suggestion, userId)}
          message={formatDecision(suggestion, today)}
        />
      )}
      <SuggestionSummary suggestion={suggestion} />
      {links.drawing && confirmation.displayedDrawingId === null && (
        <Hint icon="GallerySlash" message={t("suggestions.drawing.notLoaded")} />
      )}
    </>
  );
  return confirmation.decision === "accept" ? (
    <AcceptDialog
      kind={suggestion.kind}
      recommendation={links.recommendation}
      decider={decider}
      onConfirm={() => flow.confirmDecision(null)}
      onClose={flow.closeConfirmation}
    >
      {summary}
    </AcceptDialog>
  ) : (
    <ReasonDialog
      title={t("suggestions.decision.rejectTitle", { name })}
      message={t("suggestions.decision.rejectMessage")}
      confirmLabel={t("suggestions.decision.rejectAs", { name })}
      draftKey={`suggestion.reject:${suggestion.id}`}
      label={t("suggestions.decision.reason")}
      placeholder={t("suggestions.decision.reasonPlaceholder")}
      requiredMessage={t("suggestions.decision.reasonRequired")}
      presets={COMMON_REASONS.map((reason) => t(`suggestions.decision.reasons.${reason}`))}
      onConfirm={flow.confirmDecision}
      onClose={flow.closeConfirmation}
    >
      {summary}
      <DeciderCard decider={decider} />
    </ReasonDialog>
  );
}
