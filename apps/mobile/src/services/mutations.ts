import type { ErrorBody } from "@hazroom/domain/errors";
import type { Mutation } from "@hazroom/domain/schemas/mutation";
import type { ApiClient } from "../api/apiClient";
import { ApiError } from "../api/ApiError";

export type MutationResult =
  | { id: string; status: "applied" | "duplicate" }
  | { id: string; status: "rejected"; error: ErrorBody };

type MutationsResponse = { results: MutationResult[]; sequence: number };

/** Throws unless the response has one result for each of `mutations`, in their order. */
export async function sendMutations(
  apiClient: ApiClient,
  studyId: string,
  mutations: readonly Mutation[],
  token: string | null,
): Promise<MutationsResponse> {
  const path = `/studies/${studyId}/mutations`;
  const response = await apiClient.post<Partial<MutationsResponse> | undefined>(
    path,
    { mutations },
    { token },
  );
  const { results, sequence } = response ?? {};
  if (
    typeof sequence !== "number" ||
    results?.length !== mutations.length ||
    mutations.some(({ id }, index) => results[index]?.id !== id)
  ) {
    throw new ApiError("unexpected_response", `${path} did not return a result for each mutation`);
  }
  return { results, sequence };
}
