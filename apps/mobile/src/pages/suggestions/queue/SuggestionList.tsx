import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { SUGGESTION_KINDS } from "@hazroom/domain/suggestions/kinds";
import { memo, useCallback, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/Column";
import { FilterChip } from "../../../components/FilterChip";
import { RecordList } from "../../../components/RecordList";
import { Row } from "../../../components/Row";
import { SearchField } from "../../../components/SearchField";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useLayout } from "../../../theme/useLayout";
import { ICON_BY_KIND } from "../KindBadge";
import { QueueEmptyState } from "./QueueEmptyState";
import { groupByNode } from "./queueOrder";
import { SuggestionRow } from "./SuggestionRow";
import type { ReviewQueue } from "./useReviewQueue";

type SuggestionListProps = {
  queue: ReviewQueue;
  openId: string | undefined;
  onSelect: (suggestionId: string) => void;
  menu: ReactNode;
};

export const SuggestionList = memo(function SuggestionList({
  queue,
  openId,
  onSelect,
  menu,
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { filters, updateFilters, items } = queue;
  const isInHistory = filters.view === "history";

  const sections = useMemo(
    () =>
      groupByNode(items).map(({ node, suggestions }, index) => ({
        key: String(index),
        title: node ?? t("suggestions.list.noNode"),
        items: suggestions,
      })),
    [items, t],
  );
  const renderItem = useCallback(
    (suggestion: Suggestion) => (
      <SuggestionRow
        suggestion={suggestion}
        isInHistory={isInHistory}
        isSelected={suggestion.id === openId}
        onSelect={onSelect}
      />
    ),
    [isInHistory, openId, onSelect],
  );

  return (
    <RecordList
      label={t("suggestions.title")}
      sections={sections}
      renderItem={renderItem}
      revealKey={openId}
      empty={!isExpanded && <QueueEmptyState queue={queue} />}
      toolbar={
        <>
          <SegmentedControl
            label={t("suggestions.list.view")}
            options={[
              { value: "pending", label: t("suggestions.list.pending"), count: queue.pendingCount },
              { value: "history", label: t("suggestions.list.history"), count: queue.decidedCount },
            ]}
            value={filters.view}
            onChange={(view) => updateFilters({ view })}
          />
          <Row>
            <Column flex={1}>
              <SearchField
                label={t("suggestions.list.search")}
                value={filters.query}
                onChangeText={(query) => updateFilters({ query })}
              />
            </Column>
            {menu}
          </Row>
        </>
      }
      header={
        <Row>
          <FilterChip
            label={t("common.node")}
            allLabel={t("common.allNodes")}
            options={queue.nodes.map((node) => ({
              value: node,
              label: node || t("suggestions.card.notStated"),
            }))}
            value={filters.node}
            onChange={(node) => updateFilters({ node })}
          />
          <FilterChip
            label={t("suggestions.list.kind")}
            allLabel={t("suggestions.list.allKinds")}
            options={SUGGESTION_KINDS.map((kind) => ({
              value: kind,
              label: t(`suggestions.kinds.${kind}`),
              icon: ICON_BY_KIND[kind],
            }))}
            value={filters.kind}
            onChange={(kind) => updateFilters({ kind })}
          />
        </Row>
      }
    />
  );
});
