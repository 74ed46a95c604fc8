import { filterBySearch, type SearchFieldSelector } from "@hazroom/domain/search";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "../../components/NoResults";
import { QueryState } from "../../components/QueryState";
import { RecordList, type RecordSection } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { MAX_SINGLE_PANE_WIDTH } from "../../theme/metrics";
import { OfflineBanner } from "../sync/OfflineBanner";
import type { WorkspaceRecords } from "./useWorkspaceRecords";

type WorkspaceListScreenProps<Item> = {
  title: string;
  searchLabel: string;
  records: WorkspaceRecords<Item>;
  /** Filters and orders the records of one study. */
  listItems: (records: readonly Item[]) => Item[];
  getSearchFields: SearchFieldSelector<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
};

/** A searchable list of records from every active study, grouped by study. */
export function WorkspaceListScreen<Item extends object>({
  title,
  searchLabel,
  records,
  listItems,
  getSearchFields,
  renderItem,
  empty,
}: WorkspaceListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  function filterSection(section: RecordSection<Item>): RecordSection<Item>[] {
    const items = filterBySearch(listItems(section.items), deferredQuery, getSearchFields);
    return items.length > 0
      ? [{ ...section, title: `${section.title} · ${items.length}`, items }]
      : [];
  }

  return (
    <Screen title={title} subtitle={workspace.name} maxWidth={MAX_SINGLE_PANE_WIDTH}>
      <QueryState query={records}>
        {(sections) => (
          <RecordList
            label={title}
            sections={sections.flatMap(filterSection)}
            renderItem={renderItem}
            toolbar={
              <>
                <OfflineBanner />
                <SearchField
                  label={searchLabel}
                  placeholder={t("records.searchPlaceholder")}
                  value={query}
                  onChangeText={setQuery}
                />
              </>
            }
            empty={deferredQuery === "" ? empty : <NoResults />}
            onRefresh={records.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
