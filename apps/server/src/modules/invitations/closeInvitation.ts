import type { Invitation } from "@hazroom/domain/schemas/workspace";
import type { WorkspaceWrite } from "../write-path/writeWorkspace";
import { listPendingInvitations, type WorkspaceInvitationFilter } from "./repository";

/** Ends a pending invitation and erases its address, which nothing needs afterwards. */
export function closeInvitation(
  write: WorkspaceWrite,
  invitation: Invitation,
  state: "accepted" | "revoked",
): void {
  const { email, workspaceName, ...previous } = invitation;
  write.append(
    {
      recordType: "invitation",
      action: `invitation.${state}`,
      record: { ...previous, state },
      previous,
    },
    { unloggedColumns: { email: null } },
  );
}

export async function revokePendingInvitations(
  write: WorkspaceWrite,
  filter: WorkspaceInvitationFilter,
): Promise<void> {
  for (const invitation of await listPendingInvitations(write.transaction, filter)) {
    closeInvitation(write, invitation, "revoked");
  }
}
