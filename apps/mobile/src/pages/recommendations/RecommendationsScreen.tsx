import { hasPermission } from "@hazroom/domain/permissions";
import { findFlaggedRecommendations } from "@hazroom/domain/suggestions/chains";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { ScrollArea } from "../../components/ScrollArea";
import type { StudyTabProps } from "../../domain/navigation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useToday } from "../../hooks/useToday";
import { useLayout } from "../../theme/useLayout";
import { RecordPanes } from "../records/RecordPanes";
import { AddRecommendationSheet } from "./AddRecommendationSheet";
import { RecommendationDetail } from "./RecommendationDetail";
import { RecommendationRow } from "./RecommendationRow";
import { RecommendationToolbar } from "./RecommendationToolbar";
import { NO_FILTER, useRecommendationList } from "./useRecommendationList";

const COLLAPSED_CLOSED_COUNT = 3;

export function RecommendationsScreen({
  snapshot,
  selectedId,
  onSelect,
}: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const today = useToday();
  const principal = usePrincipal(snapshot);
  const { study, recommendations, suggestions, syncStateById } = snapshot;
  const { filter, changeFilter, groups, recommendation } = useRecommendationList(
    recommendations,
    selectedId,
    today,
  );
  const rejectionById = useMemo(
    () => findFlaggedRecommendations(recommendations, suggestions),
    [recommendations, suggestions],
  );
  const [isAdding, setIsAdding] = useState(false);
  const [isClosedExpanded, setIsClosedExpanded] = useState(false);

  const isClosedCollapsed = !isClosedExpanded && filter.query === "" && filter.group === null;
  const sections = useMemo(
    () =>
      groups.map(({ key, items }) => {
        const visibleItems =
          key === "closed" && isClosedCollapsed ? items.slice(0, COLLAPSED_CLOSED_COUNT) : items;
        const hiddenCount = items.length - visibleItems.length;
        const footer = hiddenCount > 0 && (
          <Button
            label={t("recommendations.showMoreClosed", { count: hiddenCount })}
            trailingIcon="ArrowDown2"
            variant="surface"
            onPress={() => setIsClosedExpanded(true)}
          />
        );
        return {
          key,
          title: `${t(`recommendations.groups.${key}`)} · ${items.length}`,
          items: visibleItems,
          footer,
        };
      }),
    [groups, isClosedCollapsed, t],
  );

  const addAction =
    study.status === "active" &&
    (hasPermission(principal, "recommendation.add") ? (
      <Button
        label={t("recommendations.add.action")}
        icon="Add"
        variant="primary"
        size="large"
        onPress={() => setIsAdding(true)}
      />
    ) : (
      <Hint message={t("recommendations.add.restricted")} />
    ));
  const emptyList =
    filter.ownerKey === principal.userId &&
    !recommendations.some(({ ownerId }) => ownerId === principal.userId) ? (
      <EmptyState
        icon="TaskSquare"
        title={t("recommendations.noneMineTitle")}
        message={t("recommendations.noneMineMessage")}
      />
    ) : (
      <NoResults />
    );

  function showAddedRecommendation(recommendationId: string): void {
    changeFilter(NO_FILTER);
    onSelect(recommendationId);
  }

  return (
    <>
      {recommendations.length === 0 ? (
        <ScrollArea>
          <EmptyState
            icon="TaskSquare"
            title={t("recommendations.emptyTitle")}
            message={t("recommendations.emptyMessage")}
          >
            {addAction}
          </EmptyState>
        </ScrollArea>
      ) : (
        <RecordPanes
          detailId={recommendation?.id}
          selectedId={selectedId}
          onSelect={onSelect}
          list={
            <RecordList
              label={t("recommendations.title")}
              sections={sections}
              revealKey={selectedId}
              toolbar={
                <RecommendationToolbar
                  recommendations={recommendations}
                  studyNodes={study.nodes}
                  filter={filter}
                  onChange={changeFilter}
                />
              }
              empty={(!isExpanded || recommendation) && emptyList}
              action={addAction}
              renderItem={(item) => (
                <RecommendationRow
                  recommendation={item}
                  today={today}
                  isSelected={isExpanded && item === recommendation}
                  isFlagged={rejectionById.has(item.id)}
                  syncState={syncStateById.get(item.id)}
                  onSelect={onSelect}
                />
              )}
            />
          }
          detail={
            recommendation && (
              <RecommendationDetail
                key={recommendation.id}
                snapshot={snapshot}
                recommendation={recommendation}
                rejection={rejectionById.get(recommendation.id)}
                today={today}
              />
            )
          }
          placeholder={emptyList}
        />
      )}
      {isAdding && (
        <AddRecommendationSheet
          snapshot={snapshot}
          onAdded={showAddedRecommendation}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
