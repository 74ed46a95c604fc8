import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { QueryObserverOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { PERSISTED_STUDY_LIST_QUERY } from "../api/queryClient";

export function getOpenQuestionsQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
): QueryObserverOptions<ParkedQuestion[]> {
  return {
    ...PERSISTED_STUDY_LIST_QUERY,
    queryKey: ["openQuestions", workspaceId],
    async queryFn() {
      const path = `/workspaces/${workspaceId}/questions`;
      const body = await apiClient.get<{ questions: ParkedQuestion[] }>(path, {
        expectedField: "questions",
      });
      return body.questions;
    },
  };
}
