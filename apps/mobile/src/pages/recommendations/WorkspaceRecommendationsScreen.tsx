import { isRecommendationLate } from "@hazroom/domain/lateness";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import type { ScreenProps } from "../../domain/navigation";
import { useApiClient } from "../../hooks/useApiClient";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getOpenRecommendationsQueryOptions } from "../../services/recommendations";
import { useWorkspaceRecords } from "../records/useWorkspaceRecords";
import { WorkspaceListScreen } from "../records/WorkspaceListScreen";
import { compareDueDates, getRecommendationSearchFields } from "./recommendationLists";
import { RecommendationRow } from "./RecommendationRow";

function selectRecommendations({ recommendations }: StudySnapshot): Recommendation[] {
  return recommendations.filter(({ status }) => status !== "closed");
}

export function WorkspaceRecommendationsScreen({
  route,
}: ScreenProps<"WorkspaceRecommendations">): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openRecord = useOpenRecord();
  const { workspaceId, userId } = useWorkspace().membership;
  // The parameter can come from a typed address, so any other value means "mine".
  const isLate = route.params.filter === "late";
  const queryOptions = getOpenRecommendationsQueryOptions(
    useApiClient(),
    workspaceId,
    isLate ? undefined : userId,
  );
  const records = useWorkspaceRecords(queryOptions, selectRecommendations);

  return (
    <WorkspaceListScreen
      title={t(`recommendations.workspace.titles.${isLate ? "late" : "mine"}`)}
      searchLabel={t("recommendations.search")}
      records={records}
      listItems={(recommendations) =>
        recommendations
          .filter((item) => (isLate ? isRecommendationLate(item, today) : item.ownerId === userId))
          .sort(compareDueDates)
      }
      getSearchFields={getRecommendationSearchFields}
      renderItem={(recommendation) => (
        <RecommendationRow
          recommendation={recommendation}
          today={today}
          syncState={recommendation.number === null ? "pending" : undefined}
          onSelect={(id) => openRecord(recommendation.studyId, "Recommendations", id)}
        />
      )}
      empty={
        <EmptyState
          icon="TaskSquare"
          title={t(
            isLate ? "recommendations.workspace.noneLateTitle" : "recommendations.noneMineTitle",
          )}
          message={t(
            isLate
              ? "recommendations.workspace.noneLateMessage"
              : "recommendations.noneMineMessage",
          )}
        />
      }
    />
  );
}
