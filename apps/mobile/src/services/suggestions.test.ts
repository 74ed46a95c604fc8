import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { expect, it, vi } from "vitest";
import type { ApiClient } from "../api/apiClient";
import { ApiError } from "../api/ApiError";
import { submitDecision } from "./suggestions";

const TIMEOUT = new ApiError("timeout", "no response");

function createConflict(decidedBy: string, state: string): ApiError {
  return new ApiError("already_decided", "decided", { details: { decidedBy, state } });
}

function submitAcceptance(...errors: ApiError[]) {
  const post = vi.fn();
  for (const error of errors) post.mockRejectedValueOnce(error);
  return submitDecision({ post } as unknown as ApiClient, {
    suggestion: { id: "suggestion" } as Suggestion,
    request: { id: "request", decision: "accept", reason: null, displayedDrawingId: null },
    deciderId: "amara",
  });
}

it.each([
  [
    "conflict",
    "another engineer decided meanwhile",
    [TIMEOUT, createConflict("priya", "accepted")],
  ],
  ["recorded", "an earlier confirmation got through", [createConflict("amara", "accepted")]],
  ["conflict", "the engineer had decided otherwise", [createConflict("amara", "rejected")]],
  ["unknown", "no attempt is answered", [new ApiError("unavailable", "commit lost"), TIMEOUT]],
])("reports %s when %s", async (status, _, errors) => {
  expect(await submitAcceptance(...errors)).toMatchObject({ status });
});

it("throws a definite refusal without another attempt", async () => {
  const refusal = new ApiError("engineer_required", "not an engineer");
  await expect(submitAcceptance(refusal)).rejects.toBe(refusal);
});
