import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { DecisionRequest, DecisionResult } from "@hazroom/domain/schemas/suggestionRequests";
import { useState } from "react";
import { hasErrorCode } from "../../../api/ApiError";
import { FormError } from "../../../components/form/FormError";
import { playSuccessHaptic, playWarningHaptic } from "../../../components/haptics";
import { showErrorToast, showToast } from "../../../components/toast";
import { useDependencies } from "../../../hooks/useDependencies";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { formatDateTimeInSentence, getToday } from "../../../i18n/formatDate";
import { i18n } from "../../../i18n/i18n";
import { submitDecision } from "../../../services/suggestions";
import { formatRecommendationLabel, formatSuggestionLabel } from "../suggestionText";
import type { Decider } from "./useDecider";

type Decision = DecisionRequest["decision"];

type Confirmation = {
  /** Every attempt of one confirmation sends this id, so that the server recognises a repeat. */
  requestId: string;
  suggestionId: string;
  decision: Decision;
  displayedDrawingId: string | null;
};

type DecisionOptions = {
  suggestion: Suggestion;
  decider: Decider;
  /** The drawing whose image has loaded on the card. */
  displayedDrawingId: string | null;
  onRecorded: (suggestion: Suggestion) => void;
};

export type DecisionFlow = {
  confirmation: Confirmation | null;
  /** The suggestion as it had been decided, after a decision that came too late. */
  conflict: Suggestion | null;
  startDecision: (decision: Decision) => void;
  /** Rejects if the confirmation should stay open. Nothing is ever queued. */
  confirmDecision: (reason: string | null) => Promise<void>;
  closeConfirmation: () => void;
  closeConflict: () => void;
};

export function useDecideSuggestion({
  suggestion,
  decider,
  displayedDrawingId,
  onRecorded,
}: DecisionOptions): DecisionFlow {
  const { apiClient, generateId } = useDependencies();
  const refreshStudy = useRefreshStudy();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [conflict, setConflict] = useState<Suggestion | null>(null);

  // An open confirmation never passes to another card, or falls back to the first user's name.
  const [previousToken, setPreviousToken] = useState(decider.temporaryToken);
  if (decider.temporaryToken !== previousToken) {
    setPreviousToken(decider.temporaryToken);
    if (decider.temporaryToken === undefined) setConfirmation(null);
  }
  if (confirmation !== null && confirmation.suggestionId !== suggestion.id) setConfirmation(null);

  function showConflict(decidedSuggestion: Suggestion): void {
    playWarningHaptic();
    setConflict(decidedSuggestion);
  }

  function startDecision(decision: Decision): void {
    if (suggestion.state !== "pending") return showConflict(suggestion);
    setConfirmation({
      requestId: generateId(),
      suggestionId: suggestion.id,
      decision,
      displayedDrawingId,
    });
  }

  async function confirmDecision(reason: string | null): Promise<void> {
    if (confirmation === null) return;
    const {
      temporaryToken: token,
      membership: { userId: deciderId },
    } = decider;
    if (suggestion.state !== "pending" && suggestion.decidedBy !== deciderId)
      return showConflict(suggestion);
    if (!isOnline) throw new FormError(i18n.t("suggestions.decision.offline"));

    decider.recordActivity();
    const request = {
      id: confirmation.requestId,
      decision: confirmation.decision,
      reason,
      displayedDrawingId: confirmation.displayedDrawingId,
    };
    const outcome = await submitDecision(apiClient, {
      suggestion,
      request,
      deciderId,
      token,
    }).catch((error: unknown) => {
      if (
        token !== undefined &&
        hasErrorCode(error, "unauthenticated", "engineer_required", "not_found")
      ) {
        decider.endTemporarySession();
        showErrorToast(error);
      }
      throw error;
    });
    void refreshStudy(suggestion.studyId);

    if (outcome.status === "unknown") throw new FormError(i18n.t("suggestions.decision.unknown"));
    if (outcome.status === "conflict") return showConflict(outcome.suggestion);
    announceDecision(outcome);
    onRecorded(outcome.suggestion);
  }

  return {
    confirmation,
    conflict,
    startDecision,
    confirmDecision,
    closeConfirmation: () => setConfirmation(null),
    closeConflict: () => setConflict(null),
  };
}

function announceDecision({ suggestion, recommendation }: DecisionResult): void {
  const { state, decidedByName: name, decidedAt } = suggestion;
  if (state === "pending" || name === null || decidedAt === null) return;
  const time = formatDateTimeInSentence(decidedAt, getToday());
  const label = recommendation && formatRecommendationLabel(recommendation);
  playSuccessHaptic();
  showToast({
    tone: "neutral",
    icon: state === "accepted" ? "TickCircle" : "CloseCircle",
    title: i18n.t(`suggestions.decision.recorded_${state}`, {
      label: formatSuggestionLabel(suggestion),
    }),
    message: label
      ? i18n.t("suggestions.decision.recordedWithRecommendation", { name, time, label })
      : i18n.t("suggestions.decision.recordedBy", { name, time }),
  });
}
