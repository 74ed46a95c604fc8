import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type {
  DecisionRequest,
  DecisionResult,
  SupersedeRequest,
} from "@hazroom/domain/schemas/suggestionRequests";
import type { ApiClient } from "../api/apiClient";
import { hasErrorCode, isConnectionError } from "../api/ApiError";

type DecisionSubmission = {
  suggestion: Suggestion;
  request: Required<DecisionRequest>;
  deciderId: string;
  /** The decider's token, if they are not the signed-in user. */
  token?: string;
};

export type DecisionOutcome =
  | ({ status: "recorded" } & DecisionResult)
  | { status: "conflict"; suggestion: Suggestion }
  | { status: "unknown" };

type ConflictDetails = Pick<Suggestion, "state" | "decidedBy" | "decidedByName" | "decidedAt">;

const MAX_ATTEMPT_COUNT = 2;

/**
 * Sends a decision. When no answer arrives it may still have been committed, so the same `id` is
 * sent once more, to which the server replies with what happened. Throws a definite refusal.
 */
export async function submitDecision(
  apiClient: ApiClient,
  { suggestion, request, deciderId, token }: DecisionSubmission,
): Promise<DecisionOutcome> {
  const path = `/suggestions/${suggestion.id}/decide`;
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return {
        status: "recorded",
        ...(await apiClient.post<DecisionResult>(path, request, { token })),
      };
    } catch (error) {
      if (hasErrorCode(error, "already_decided")) {
        const decided = { ...suggestion, ...(error.details as ConflictDetails) };
        const isOwnDecision =
          decided.decidedBy === deciderId && decided.state === `${request.decision}ed`;
        return isOwnDecision
          ? { status: "recorded", suggestion: decided, recommendation: null }
          : { status: "conflict", suggestion: decided };
      }
      if (!isConnectionError(error) && !hasErrorCode(error, "unavailable", "internal_error"))
        throw error;
    }
  }
  return { status: "unknown" };
}

export function supersedeSuggestion(
  apiClient: ApiClient,
  suggestionId: string,
  request: Required<SupersedeRequest>,
): Promise<Suggestion> {
  return apiClient.post(`/suggestions/${suggestionId}/supersede`, request);
}
