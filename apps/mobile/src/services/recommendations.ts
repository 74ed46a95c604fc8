import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { QueryObserverOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { PERSISTED_STUDY_LIST_QUERY } from "../api/queryClient";

/** The recommendations that are not closed, in every study of a workspace, archived ones too. */
export function getOpenRecommendationsQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
  ownerId?: string,
): QueryObserverOptions<Recommendation[]> {
  return {
    ...PERSISTED_STUDY_LIST_QUERY,
    queryKey: ["openRecommendations", workspaceId, ownerId ?? null],
    async queryFn() {
      const body = await apiClient.get<{ recommendations: Recommendation[] }>(
        `/workspaces/${workspaceId}/recommendations`,
        { params: { ownerId }, expectedField: "recommendations" },
      );
      return body.recommendations;
    },
  };
}
