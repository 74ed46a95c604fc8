import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Drawing, Suggestion } from "@hazroom/domain/schemas/suggestion";
import { findChainRecommendation, findPredecessor } from "@hazroom/domain/suggestions/chains";
import {
  findNewerRevision,
  findSuggestionDrawing,
} from "@hazroom/domain/suggestions/drawingLookup";
import { findNearDuplicate } from "@hazroom/domain/suggestions/nearDuplicates";
import { useMemo } from "react";

/** The other records that a suggestion's card refers to. */
export type SuggestionLinks = {
  drawing: Drawing | null;
  newerRevision: Drawing | null;
  predecessor: Suggestion | null;
  successor: Suggestion | null;
  nearDuplicate: Suggestion | null;
  recommendation: Recommendation | null;
};

/** In the history, `drawing` is the one that the deciding engineer saw, and no other. */
export function useSuggestionLinks(
  { suggestions, drawings, recommendations }: StudySnapshot,
  suggestion: Suggestion,
  isInHistory: boolean,
): SuggestionLinks {
  return useMemo(
    () => ({
      drawing: isInHistory
        ? (drawings.find(({ id }) => id === suggestion.displayedDrawingId) ?? null)
        : findSuggestionDrawing(suggestion, drawings),
      newerRevision: findNewerRevision(suggestion, drawings),
      predecessor: findPredecessor(suggestion, suggestions),
      successor: suggestions.find(({ supersedesId }) => supersedesId === suggestion.id) ?? null,
      nearDuplicate: findNearDuplicate(suggestion, suggestions),
      recommendation: findChainRecommendation(suggestion, suggestions, recommendations),
    }),
    [suggestion, isInHistory, suggestions, drawings, recommendations],
  );
}
