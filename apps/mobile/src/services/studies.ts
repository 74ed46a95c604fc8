import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import type { Study, StudySummary } from "@hazroom/domain/schemas/study";
import type { ApiClient } from "../api/apiClient";
import { ApiError } from "../api/ApiError";

type NewStudy = Pick<Study, "id" | "title"> & Partial<Pick<Study, "facility" | "nodes" | "scope">>;

export async function listStudies(
  apiClient: ApiClient,
  workspaceId: string,
): Promise<StudySummary[]> {
  const path = `/workspaces/${workspaceId}/studies`;
  const response = await apiClient.get<{ studies?: StudySummary[] } | undefined>(path);
  if (!response?.studies) throw new ApiError("unexpected_response", `${path} returned no studies`);
  return response.studies;
}

export function createStudy(
  apiClient: ApiClient,
  workspaceId: string,
  study: NewStudy,
): Promise<Study> {
  return apiClient.post(`/workspaces/${workspaceId}/studies`, study);
}

export function archiveStudy(apiClient: ApiClient, studyId: string): Promise<Study> {
  return apiClient.post(`/studies/${studyId}/archive`);
}

export function restoreStudy(apiClient: ApiClient, studyId: string): Promise<Study> {
  return apiClient.post(`/studies/${studyId}/restore`);
}

export async function fetchChanges(
  apiClient: ApiClient,
  studyId: string,
  params: { afterSequence: number; fromTreeSize: number | undefined },
): Promise<StudyChanges> {
  const path = `/studies/${studyId}/changes`;
  const page = await apiClient.get<StudyChanges | undefined>(path, { params });
  if (typeof page?.sequence !== "number") {
    throw new ApiError("unexpected_response", `${path} returned no sequence`);
  }
  return page;
}
