import type { Recommendation } from "../schemas/recommendation";
import type { Suggestion } from "../schemas/suggestion";

// A chain is a suggestion and the copies that "Raise again" made of it, linked by `supersedesId`.
// Each suggestion has at most one successor, and only the last of a chain can be pending.

/** Maps a suggestion's id to the suggestion that supersedes it. */
function indexSuccessors(suggestions: readonly Suggestion[]): Map<string, Suggestion> {
  const successorById = new Map<string, Suggestion>();
  for (const suggestion of suggestions) {
    if (suggestion.supersedesId !== null) successorById.set(suggestion.supersedesId, suggestion);
  }
  return successorById;
}

/** Returns the decided suggestions that have no decided successor, by number. */
export function listStandingDecisions(suggestions: readonly Suggestion[]): Suggestion[] {
  const successorById = indexSuccessors(suggestions);
  return suggestions
    .filter((suggestion) => isDecided(suggestion) && !isDecided(successorById.get(suggestion.id)))
    .sort((first, second) => (first.number ?? 0) - (second.number ?? 0));
}

/** Returns the only suggestions that count as study content, by number. */
export function listAcceptedItems(suggestions: readonly Suggestion[]): Suggestion[] {
  return listStandingDecisions(suggestions).filter(({ state }) => state === "accepted");
}

/**
 * Maps the id of each recommendation that is flagged for review to the rejection that flags it.
 * The flag ends with a later acceptance in the chain, or when the recommendation is closed after
 * the rejection.
 */
export function findFlaggedRecommendations(
  recommendations: readonly Recommendation[],
  suggestions: readonly Suggestion[],
): Map<string, Suggestion> {
  const successorById = indexSuccessors(suggestions);
  const rejectionByRecommendationId = new Map<string, Suggestion>();
  for (const { id, sourceSuggestionId, status, lastSequence } of recommendations) {
    if (sourceSuggestionId === null) continue;
    const lastDecision = findLastDecidedSuccessor(sourceSuggestionId, successorById);
    if (lastDecision?.state !== "rejected") continue;
    const isReviewed = status === "closed" && lastSequence > lastDecision.lastSequence;
    if (!isReviewed) rejectionByRecommendationId.set(id, lastDecision);
  }
  return rejectionByRecommendationId;
}

export function findPredecessor(
  { supersedesId }: Suggestion,
  suggestions: readonly Suggestion[],
): Suggestion | null {
  if (supersedesId === null) return null;
  return suggestions.find(({ id }) => id === supersedesId) ?? null;
}

/** Returns the recommendation that `suggestion` or one of its predecessors created. */
export function findChainRecommendation(
  suggestion: Suggestion,
  suggestions: readonly Suggestion[],
  recommendations: readonly Recommendation[],
): Recommendation | null {
  const recommendation = recommendations.find(
    ({ sourceSuggestionId }) => sourceSuggestionId === suggestion.id,
  );
  if (recommendation) return recommendation;
  const predecessor = findPredecessor(suggestion, suggestions);
  return predecessor && findChainRecommendation(predecessor, suggestions, recommendations);
}

function findLastDecidedSuccessor(
  suggestionId: string,
  successorById: ReadonlyMap<string, Suggestion>,
): Suggestion | null {
  let lastDecided: Suggestion | null = null;
  let successor = successorById.get(suggestionId);
  while (successor !== undefined && isDecided(successor)) {
    lastDecided = successor;
    successor = successorById.get(successor.id);
  }
  return lastDecided;
}

function isDecided(suggestion: Suggestion | undefined): boolean {
  return suggestion !== undefined && suggestion.state !== "pending";
}
