import type { ApiKey, CreateApiKeyBody, CreatedApiKey } from "@hazroom/domain/schemas/workspace";
import type { ApiClient } from "../api/apiClient";

export async function fetchApiKeys(apiClient: ApiClient, workspaceId: string): Promise<ApiKey[]> {
  const { apiKeys } = await apiClient.get<{ apiKeys: ApiKey[] }>(
    `/workspaces/${workspaceId}/api-keys`,
    { expectedField: "apiKeys" },
  );
  return apiKeys;
}

export function createApiKey(
  apiClient: ApiClient,
  workspaceId: string,
  body: Required<CreateApiKeyBody>,
): Promise<CreatedApiKey> {
  return apiClient.post(`/workspaces/${workspaceId}/api-keys`, body, {
    expectedField: "createdBy",
  });
}

export function revokeApiKey(apiClient: ApiClient, apiKeyId: string): Promise<void> {
  return apiClient.delete(`/api-keys/${apiKeyId}`);
}
