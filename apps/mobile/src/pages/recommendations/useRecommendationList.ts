import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { useMemo, useState } from "react";
import { useSearch } from "../../hooks/useSearch";
import { useDetailRecord } from "../records/useDetailRecord";
import { getOwnerKey } from "./owners";
import {
  getRecommendationSearchFields,
  groupRecommendations,
  RECOMMENDATION_GROUPS,
  type RecommendationGroup,
} from "./recommendationLists";

/** "Mine" is the owner filter set to the signed-in user. */
export type RecommendationFilter = {
  query: string;
  ownerKey: string | null;
  node: string | null;
  group: RecommendationGroup | null;
};

export const NO_FILTER: RecommendationFilter = {
  query: "",
  ownerKey: null,
  node: null,
  group: null,
};

type RecommendationList = {
  filter: RecommendationFilter;
  changeFilter: (changes: Partial<RecommendationFilter>) => void;
  /** The groups that have a match. */
  groups: { key: RecommendationGroup; items: Recommendation[] }[];
  /** The recommendation of the detail pane. */
  recommendation: Recommendation | undefined;
};

export function useRecommendationList(
  recommendations: readonly Recommendation[],
  selectedId: string | undefined,
  today: string,
): RecommendationList {
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, ownerKey, node, group } = filter;
  const searchMatches = useSearch(recommendations, query, getRecommendationSearchFields);

  const groups = useMemo(() => {
    const matches = searchMatches.filter(
      (item) =>
        (ownerKey === null || getOwnerKey(item) === ownerKey) &&
        (node === null || item.node === node),
    );
    const itemsByGroup = groupRecommendations(matches, today);
    return (group === null ? RECOMMENDATION_GROUPS : [group])
      .map((key) => ({ key, items: itemsByGroup[key] }))
      .filter(({ items }) => items.length > 0);
  }, [searchMatches, ownerKey, node, group, today]);

  const recommendation = useDetailRecord({
    records: recommendations,
    selectedId,
    firstListed: groups[0]?.items[0],
    listKey: `${ownerKey}:${node}:${group}`,
  });

  return {
    filter,
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    groups,
    recommendation,
  };
}
