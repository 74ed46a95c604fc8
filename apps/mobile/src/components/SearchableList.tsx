import type { SearchFieldSelector } from "@hazroom/domain/search";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSearch } from "../hooks/useSearch";
import { Column } from "./Column";
import { Hint } from "./Hint";
import { SearchField } from "./SearchField";

type SearchableListProps<Item> = {
  searchLabel: string;
  items: readonly Item[];
  /** Must keep its identity. */
  getSearchFields: SearchFieldSelector<Item>;
  renderItem: (item: Item) => ReactNode;
};

/** A short list inside a scrolling screen. It has a search field once it has several items. */
export function SearchableList<Item extends { id: string }>({
  searchLabel,
  items,
  getSearchFields,
  renderItem,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = useSearch(items, query, getSearchFields);

  return (
    <Column gap={8}>
      {(items.length > 1 || query !== "") && (
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      )}
      {matches.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {matches.length === 0 && query !== "" && <Hint message={t("common.noResults")} />}
    </Column>
  );
}
