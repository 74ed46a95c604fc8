import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import type { Study, StudySummary } from "@hazroom/domain/schemas/study";
import type { ApiClient } from "../api/apiClient";

type NewStudy = Pick<Study, "id" | "title"> & Partial<Pick<Study, "facility" | "nodes" | "scope">>;

export async function listStudies(
  apiClient: ApiClient,
  workspaceId: string,
): Promise<StudySummary[]> {
  const { studies } = await apiClient.get<{ studies: StudySummary[] }>(
    `/workspaces/${workspaceId}/studies`,
    { expectedField: "studies" },
  );
  return studies;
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

export function fetchChanges(
  apiClient: ApiClient,
  studyId: string,
  params: { afterSequence: number; fromTreeSize: number | undefined },
): Promise<StudyChanges> {
  return apiClient.get(`/studies/${studyId}/changes`, { params, expectedField: "checkpoint" });
}
