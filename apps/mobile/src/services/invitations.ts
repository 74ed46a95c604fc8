import type {
  CreateInvitationBody,
  Invitation,
  Membership,
} from "@hazroom/domain/schemas/workspace";
import type { ApiClient } from "../api/apiClient";

export async function fetchInvitations(
  apiClient: ApiClient,
  workspaceId: string,
): Promise<Invitation[]> {
  const { invitations } = await apiClient.get<{ invitations: Invitation[] }>(
    `/workspaces/${workspaceId}/invitations`,
    { expectedField: "invitations" },
  );
  return invitations;
}

export function createInvitation(
  apiClient: ApiClient,
  workspaceId: string,
  body: Required<CreateInvitationBody>,
): Promise<Invitation> {
  return apiClient.post(`/workspaces/${workspaceId}/invitations`, body, {
    expectedField: "invitedBy",
  });
}

export function acceptInvitation(apiClient: ApiClient, invitationId: string): Promise<Membership> {
  return apiClient.post(`/invitations/${invitationId}/accept`, undefined, {
    expectedField: "workspaceId",
  });
}

export function revokeInvitation(apiClient: ApiClient, invitationId: string): Promise<void> {
  return apiClient.delete(`/invitations/${invitationId}`);
}
