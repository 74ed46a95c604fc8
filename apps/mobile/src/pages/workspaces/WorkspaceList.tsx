import type { Account } from "@hazroom/domain/schemas/account";
import type { ReactElement } from "react";
import { Column } from "../../components/Column";
import { ReceivedInvitationRow } from "./ReceivedInvitationRow";
import { WorkspaceRow } from "./WorkspaceRow";

type WorkspaceListProps = { account: Account; currentId: string | null };

/** The user's pending invitations, then their workspaces. */
export function WorkspaceList({ account, currentId }: WorkspaceListProps): ReactElement {
  return (
    <Column gap={8}>
      {account.invitations.map((invitation) => (
        <ReceivedInvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {account.workspaces.map((workspace) => (
        <WorkspaceRow
          key={workspace.id}
          workspace={workspace}
          membership={account.memberships.find(({ workspaceId }) => workspaceId === workspace.id)}
          isCurrent={workspace.id === currentId}
        />
      ))}
    </Column>
  );
}
