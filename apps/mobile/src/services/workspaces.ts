import type {
  CreateWorkspaceBody,
  Membership,
  UpdateMembershipBody,
  Workspace,
} from "@hazroom/domain/schemas/workspace";
import type { ApiClient } from "../api/apiClient";

export function createWorkspace(
  apiClient: ApiClient,
  body: Required<CreateWorkspaceBody>,
): Promise<Workspace> {
  return apiClient.post("/workspaces", body, { expectedField: "plan" });
}

export async function fetchMembers(
  apiClient: ApiClient,
  workspaceId: string,
): Promise<Membership[]> {
  const { members } = await apiClient.get<{ members: Membership[] }>(
    `/workspaces/${workspaceId}/members`,
    { expectedField: "members" },
  );
  return members;
}

export function updateMembership(
  apiClient: ApiClient,
  membershipId: string,
  changes: UpdateMembershipBody,
): Promise<Membership> {
  return apiClient.patch(`/memberships/${membershipId}`, changes, { expectedField: "isEngineer" });
}
