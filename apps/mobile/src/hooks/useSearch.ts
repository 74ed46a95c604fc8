import { filterBySearch, type SearchFieldSelector } from "@hazroom/domain/search";
import { useDeferredValue, useMemo } from "react";

/** Filters `items` without delaying the keystroke. `getSearchFields` must keep its identity. */
export function useSearch<Item extends object>(
  items: readonly Item[],
  query: string,
  getSearchFields: SearchFieldSelector<Item>,
): Item[] {
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => filterBySearch(items, deferredQuery, getSearchFields),
    [items, deferredQuery, getSearchFields],
  );
}
