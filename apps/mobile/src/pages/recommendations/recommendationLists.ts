import { groupBy } from "@hazroom/domain/groupBy";
import { compareDates, isRecommendationLate } from "@hazroom/domain/lateness";
import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";

export const RECOMMENDATION_GROUPS = ["open", "late", "closed"] as const;
export type RecommendationGroup = (typeof RECOMMENDATION_GROUPS)[number];

export function getRecommendationSearchFields(recommendation: Recommendation): (string | null)[] {
  const { number, text, node, ownerName, closedNote, lopaReference } = recommendation;
  return [
    formatRecordLabel("recommendation", number),
    text,
    node,
    ownerName,
    closedNote,
    lopaReference,
  ];
}

/** The earliest due date first, and those without one last. */
export function compareDueDates(first: Recommendation, second: Recommendation): number {
  return compareDates(first.dueDate, second.dueDate) || compareRecordNumbers(first, second);
}

/**
 * Open ones are in number order, so that none moves while owners and dates are being assigned. The
 * longest overdue and the most recently closed come first in their groups.
 */
export function groupRecommendations(
  recommendations: readonly Recommendation[],
  today: string,
): Record<RecommendationGroup, Recommendation[]> {
  const groups = groupBy(recommendations, (recommendation): RecommendationGroup => {
    if (isRecommendationLate(recommendation, today)) return "late";
    return recommendation.status === "closed" ? "closed" : "open";
  });
  return {
    open: (groups.get("open") ?? []).sort(compareRecordNumbers),
    late: (groups.get("late") ?? []).sort(compareDueDates),
    closed: (groups.get("closed") ?? []).sort((first, second) =>
      compareDates(second.updatedAt, first.updatedAt),
    ),
  };
}
