import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import { getConfidencePercentage } from "@hazroom/domain/suggestions/confidence";
import { formatDateTimeInSentence } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";

export function formatSuggestionLabel({ number }: Suggestion): string {
  return formatRecordLabel("suggestion", number) ?? "";
}

export function formatRecommendationLabel({ number }: Recommendation): string {
  return formatRecordLabel("recommendation", number) ?? "";
}

export function formatPercentage(confidence: number): string {
  return i18n.t("suggestions.card.percentage", { percentage: getConfidencePercentage(confidence) });
}

export function formatModel({ modelName, modelVersion }: SuggestionSource): string {
  return `${modelName} ${/^\d+(\.\d+)*$/.test(modelVersion) ? "v" : ""}${modelVersion}`;
}

/** Returns "Accepted by Priya Raman". */
export function formatDecider({ state, decidedByName }: Suggestion): string {
  return state === "pending"
    ? i18n.t("suggestions.card.undecided")
    : i18n.t(`suggestions.decision.by_${state}`, { name: decidedByName ?? "" });
}

/** Returns a sentence with the decider, the time and any reason. */
export function formatDecision(suggestion: Suggestion, today: string): string {
  const { decidedAt, rejectReason: reason } = suggestion;
  const decision = formatDecider(suggestion);
  if (decidedAt === null) return decision;
  const time = formatDateTimeInSentence(decidedAt, today);
  return reason === null
    ? i18n.t("suggestions.decision.sentence", { decision, time })
    : i18n.t("suggestions.decision.sentenceWithReason", { decision, time, reason });
}

export function formatConflictTitle(
  { decidedBy, decidedByName }: Suggestion,
  userId: string,
): string {
  return decidedBy === userId
    ? i18n.t("suggestions.decision.alreadyDecidedByYou")
    : i18n.t("suggestions.decision.alreadyDecided", { name: decidedByName ?? "" });
}
