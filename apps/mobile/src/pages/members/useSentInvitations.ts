import type { Invitation } from "@hazroom/domain/schemas/workspace";
import { useQuery } from "@tanstack/react-query";
import { useApiClient } from "../../hooks/useApiClient";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getInvitationsQueryOptions } from "../../services/accountQueries";

const NO_INVITATIONS: Invitation[] = [];

/** The workspace's pending invitations, which only an admin may read. */
export function useSentInvitations(): Invitation[] {
  const apiClient = useApiClient();
  const { workspace, isAdmin } = useWorkspace();
  const { data } = useQuery({
    ...getInvitationsQueryOptions(apiClient, workspace.id),
    enabled: isAdmin,
  });
  return isAdmin && data ? data : NO_INVITATIONS;
}
