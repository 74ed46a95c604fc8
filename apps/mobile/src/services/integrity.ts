import type { ApiClient } from "../api/apiClient";
import { ApiError } from "../api/ApiError";

export async function fetchVerifierKeys(apiClient: ApiClient): Promise<string[]> {
  const response = await apiClient.get<{ verifierKeys?: string[] } | undefined>("/audit-keys");
  if (!response?.verifierKeys) {
    throw new ApiError("unexpected_response", "/audit-keys returned no verifierKeys");
  }
  return response.verifierKeys;
}

export async function reportDiscrepancy(
  apiClient: ApiClient,
  studyId: string,
  checkpoint: string,
): Promise<void> {
  await apiClient.post(`/studies/${studyId}/audit-discrepancies`, { checkpoint });
}
