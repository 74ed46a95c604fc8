import type { UpdateMembershipBody } from "@hazroom/domain/schemas/workspace";
import { useApiClient } from "../../hooks/useApiClient";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { updateMembership } from "../../services/workspaces";

export function useUpdateMembership(
  membershipId: string,
): (changes: UpdateMembershipBody) => Promise<void> {
  const apiClient = useApiClient();
  const refreshWorkspace = useRefreshWorkspace();
  return (changes) => updateMembership(apiClient, membershipId, changes).then(refreshWorkspace);
}
