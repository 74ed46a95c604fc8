import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { HeroCard } from "../../components/HeroCard";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { useAccount } from "../../hooks/useAccount";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useAppSelector } from "../../redux/hooks";
import { SignOutButton } from "../auth/SignOutButton";
import { CardColumns } from "../settings/CardColumns";
import { OfflineBanner } from "../sync/OfflineBanner";
import { NewWorkspaceCard } from "./NewWorkspaceCard";
import { ReceivedInvitationRow } from "./ReceivedInvitationRow";
import { WorkspaceRow } from "./WorkspaceRow";

export function WorkspacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, displayName } = useCurrentUser();
  const account = useAccount();
  const currentId = useAppSelector((state) => state.auth.workspaceId);

  return (
    <Screen
      title={t("workspaces.title")}
      subtitle={t("workspaces.signedInAs", { email })}
      isScrollable
    >
      <OfflineBanner />
      <QueryState query={account}>
        {({ workspaces, memberships, invitations }) => (
          <CardColumns>
            <>
              {currentId !== null && workspaces.every(({ id }) => id !== currentId) && (
                <Notice message={t("workspaces.accessLost")} />
              )}
              {workspaces.length === 0 && invitations.length === 0 && (
                <HeroCard>
                  <Text variant="headline" color="onNavigation">
                    {t("workspaces.welcome", { name: displayName })}
                  </Text>
                  <Text color="onNavigation">{t("workspaces.welcomeMessage", { email })}</Text>
                </HeroCard>
              )}
              {invitations.length > 0 && (
                <Column gap={8}>
                  <SectionLabel label={t("workspaces.invitations")} />
                  {invitations.map((invitation) => (
                    <ReceivedInvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </Column>
              )}
              {workspaces.length > 0 && (
                <Column gap={8}>
                  <SectionLabel label={t("workspaces.yours")} />
                  {workspaces.map((workspace) => (
                    <WorkspaceRow
                      key={workspace.id}
                      workspace={workspace}
                      membership={memberships.find(
                        ({ workspaceId }) => workspaceId === workspace.id,
                      )}
                      isCurrent={workspace.id === currentId}
                    />
                  ))}
                </Column>
              )}
            </>
            <>
              <NewWorkspaceCard />
              <SignOutButton variant="text" />
            </>
          </CardColumns>
        )}
      </QueryState>
    </Screen>
  );
}
