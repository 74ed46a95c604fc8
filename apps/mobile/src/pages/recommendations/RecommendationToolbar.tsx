import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../components/FilterChip";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMembers } from "../../hooks/useMembers";
import { FilterToolbar } from "../records/FilterToolbar";
import { NodeFilterChip } from "../records/NodeFilterChip";
import { getOwnerKey, listOwnerOptions, NO_OWNER } from "./owners";
import { RECOMMENDATION_GROUPS } from "./recommendationLists";
import type { RecommendationFilter } from "./useRecommendationList";

type RecommendationToolbarProps = {
  recommendations: readonly Recommendation[];
  studyNodes: readonly string[];
  filter: RecommendationFilter;
  onChange: (changes: Partial<RecommendationFilter>) => void;
};

export function RecommendationToolbar({
  recommendations,
  studyNodes,
  filter,
  onChange,
}: RecommendationToolbarProps): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { activeMembers } = useMembers();
  const ownerOptions = useMemo(
    () => listOwnerOptions(activeMembers, recommendations),
    [activeMembers, recommendations],
  );
  const segmentOwnerKey = filter.ownerKey === userId ? userId : null;

  return (
    <>
      <SegmentedControl
        label={t("recommendations.scope")}
        options={[
          { value: null, label: t("common.all"), count: recommendations.length },
          {
            value: userId,
            label: t("recommendations.mine"),
            count: recommendations.filter(({ ownerId }) => ownerId === userId).length,
          },
        ]}
        value={segmentOwnerKey}
        onChange={(ownerKey) => onChange({ ownerKey })}
      />
      <FilterToolbar
        searchLabel={t("recommendations.search")}
        query={filter.query}
        onChangeQuery={(query) => onChange({ query })}
        onClearFilters={() => onChange({ ownerKey: segmentOwnerKey, node: null, group: null })}
      >
        <FilterChip
          label={t("recommendations.owner.filter")}
          allLabel={t("recommendations.owner.all")}
          options={[
            { value: getOwnerKey(NO_OWNER), label: t("recommendations.owner.none") },
            ...ownerOptions,
          ]}
          value={filter.ownerKey}
          onChange={(ownerKey) => onChange({ ownerKey })}
        />
        <FilterChip
          label={t("recommendations.group")}
          allLabel={t("recommendations.allGroups")}
          options={RECOMMENDATION_GROUPS.map((value) => ({
            value,
            label: t(`recommendations.groups.${value}`),
          }))}
          value={filter.group}
          onChange={(group) => onChange({ group })}
        />
        <NodeFilterChip
          studyNodes={studyNodes}
          records={recommendations}
          value={filter.node}
          onChange={(node) => onChange({ node })}
        />
      </FilterToolbar>
    </>
  );
}
