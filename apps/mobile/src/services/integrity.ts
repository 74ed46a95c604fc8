import type { ApiClient } from "../api/apiClient";

export async function fetchVerifierKeys(apiClient: ApiClient): Promise<string[]> {
  const { verifierKeys } = await apiClient.get<{ verifierKeys: string[] }>("/audit-keys", {
    expectedField: "verifierKeys",
  });
  return verifierKeys;
}

export async function reportDiscrepancy(
  apiClient: ApiClient,
  studyId: string,
  checkpoint: string,
): Promise<void> {
  await apiClient.post(
    `/studies/${studyId}/audit-discrepancies`,
    { checkpoint },
    { expectedField: "reportedAt" },
  );
}
