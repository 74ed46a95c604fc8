import type { Account } from "@hazroom/domain/schemas/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { SearchableList } from "../../components/SearchableList";
import { ReceivedInvitationRow } from "./ReceivedInvitationRow";
import { WorkspaceRow } from "./WorkspaceRow";

type WorkspaceListProps = { account: Account; currentId: string | null };

/** The user's pending invitations, then their workspaces. */
export function WorkspaceList({ account, currentId }: WorkspaceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      {account.invitations.map((invitation) => (
        <ReceivedInvitationRow key={invitation.id} invitation={invitation} />
      ))}
      <SearchableList
        searchLabel={t("workspaces.search")}
        items={account.workspaces}
        getSearchFields={getWorkspaceSearchFields}
        renderItem={(workspace) => (
          <WorkspaceRow
            workspace={workspace}
            membership={account.memberships.find(({ workspaceId }) => workspaceId === workspace.id)}
            isCurrent={workspace.id === currentId}
          />
        )}
      />
    </Column>
  );
}

function getWorkspaceSearchFields({ name }: Account["workspaces"][number]): string[] {
  return [name];
}
