import type { Export, ExportRequest } from "@hazroom/domain/schemas/export";
import type { ApiClient } from "../api/apiClient";

export function requestExport(
  apiClient: ApiClient,
  studyId: string,
  request: ExportRequest,
): Promise<Export> {
  return apiClient.post(`/studies/${studyId}/exports`, request);
}

export async function fetchExports(apiClient: ApiClient, studyId: string): Promise<Export[]> {
  return (await apiClient.get<{ exports: Export[] }>(`/studies/${studyId}/exports`)).exports;
}

/** The result's links are valid for five minutes, so it is fetched just before each use. */
export function fetchExport(apiClient: ApiClient, exportId: string): Promise<Export> {
  return apiClient.get(`/exports/${exportId}`);
}
