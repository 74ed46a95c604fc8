import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Membership } from "@hazroom/domain/schemas/workspace";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { Hint } from "../../components/Hint";
import { ListItem } from "../../components/ListItem";
import { QueryState } from "../../components/QueryState";
import { SectionLabel } from "../../components/SectionLabel";
import { useApiClient } from "../../hooks/useApiClient";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useStudies } from "../../hooks/useStudies";
import { getOpenRecommendationsQueryOptions } from "../../services/recommendations";

type OwnedRecommendationsProps = { member: Membership; onNavigate: () => void };

/** The open recommendations that `member` owns across the workspace. Each opens its record. */
export function OwnedRecommendations({
  member,
  onNavigate,
}: OwnedRecommendationsProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const openRecord = useOpenRecord();
  const { workspaceId, userId } = member;
  const { data: studies } = useStudies(workspaceId);
  const query = useQuery(getOpenRecommendationsQueryOptions(apiClient, workspaceId, userId));

  function openRecommendation({ studyId, id }: Recommendation): void {
    onNavigate();
    openRecord(studyId, "Recommendations", id);
  }

  return (
    <QueryState query={query}>
      {(recommendations) =>
        recommendations.length === 0 ? (
          <Hint icon="TaskSquare" message={t("members.deactivate.noneOwned")} />
        ) : (
          <Column gap={8}>
            <SectionLabel
              label={t("members.deactivate.owned", { count: recommendations.length })}
            />
            {recommendations.map((recommendation) => (
              <ListItem
                key={recommendation.id}
                variant="inset"
                title={recommendation.text}
                titleLines={2}
                subtitle={[
                  formatRecordLabel("recommendation", recommendation.number),
                  studies?.find(({ id }) => id === recommendation.studyId)?.title,
                ]
                  .filter(Boolean)
                  .join(" · ")}
                hasChevron
                onPress={() => openRecommendation(recommendation)}
              />
            ))}
          </Column>
        )
      }
    </QueryState>
  );
}
