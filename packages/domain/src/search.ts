export type SearchFieldSelector<Item> = (item: Item) => readonly (string | null | undefined)[];

const searchTextCaches = new WeakMap<object, WeakMap<object, string>>();

/** Removes case, accents and punctuation, so that `p101b` equals `P-101B`. */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, "");
}

/**
 * Returns the items whose fields contain every term of `query`, in their original order.
 *
 * Normalised text is cached by the identity of `getSearchFields` and of each item, so items must
 * be immutable, and a repeated search normalises only the items that were replaced.
 */
export function filterBySearch<Item extends object>(
  items: readonly Item[],
  query: string,
  getSearchFields: SearchFieldSelector<Item>,
): Item[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return items.slice();

  const cache = searchTextCaches.get(getSearchFields) ?? new WeakMap<object, string>();
  searchTextCaches.set(getSearchFields, cache);

  return items.filter((item) => {
    let searchText = cache.get(item);
    if (searchText === undefined) {
      searchText = normalizeSearchText(getSearchFields(item).join("\n"));
      cache.set(item, searchText);
    }
    return terms.every((term) => searchText.includes(term));
  });
}
