import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { filterBySearch } from "@hazroom/domain/search";
import { useEffect } from "react";
import { useSearch } from "../../../hooks/useSearch";
import { formatSuggestionLabel } from "../suggestionText";

const INDEX_CHUNK_SIZE = 200;
const INDEX_INTERVAL_MS = 40;

function getSearchFields(suggestion: Suggestion): (string | null)[] {
  const { text, node, deviation, basis, drawingRef, decidedByName, rejectReason } = suggestion;
  const label = formatSuggestionLabel(suggestion);
  return [label, text, node, deviation, basis, drawingRef, decidedByName, rejectReason];
}

/** Also fills the search cache in small steps, so that the first keystroke does not have to. */
export function useSuggestionSearch(
  suggestions: readonly Suggestion[],
  query: string,
): Suggestion[] {
  useEffect(() => {
    let offset = 0;
    const timer = setInterval(() => {
      filterBySearch(suggestions.slice(offset, offset + INDEX_CHUNK_SIZE), "s", getSearchFields);
      offset += INDEX_CHUNK_SIZE;
      if (offset >= suggestions.length) clearInterval(timer);
    }, INDEX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [suggestions]);

  return useSearch(suggestions, query, getSearchFields);
}
