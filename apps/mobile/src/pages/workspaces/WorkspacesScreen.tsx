import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../domain/navigation";
import { useApiClient } from "../../hooks/useApiClient";
import { useSessionValue } from "../../hooks/useSessionValue";
import { useAppSelector } from "../../redux/hooks";
import { getAccountQueryOptions } from "../../services/accountQueries";
import { AuthFrame } from "../auth/AuthFrame";
import { SignOutButton } from "../auth/SignOutButton";
import { OfflineBanner } from "../sync/OfflineBanner";
import { NewWorkspaceCard } from "./NewWorkspaceCard";
import { WorkspaceList } from "./WorkspaceList";

/** No socket event reaches a person who is not a member yet, so the picker polls for invitations. */
const INVITATION_POLL_INTERVAL_MS = 5_000;

export function WorkspacesScreen({
  route,
}: ScreenProps<"Workspaces" | "WorkspaceSetup">): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const currentId = useAppSelector((state) => state.auth.workspaceId);
  const { data } = useQuery({
    ...getAccountQueryOptions(apiClient),
    staleTime: 0,
    refetchInterval: INVITATION_POLL_INTERVAL_MS,
  });
  const account = useSessionValue(data ?? null, "account");
  const { email } = account.user;
  const hasChoices = account.workspaces.length + account.invitations.length > 0;

  const content = (
    <>
      <OfflineBanner />
      {currentId !== null && account.workspaces.every(({ id }) => id !== currentId) && (
        <Notice message={t("workspaces.accessLost")} />
      )}
      {hasChoices && <WorkspaceList account={account} currentId={currentId} />}
      <NewWorkspaceCard isCollapsible={hasChoices} />
    </>
  );

  if (route.name === "Workspaces") {
    return (
      <Screen
        title={t("workspaces.title")}
        subtitle={t("workspaces.signedInAs", { email })}
        isScrollable
        maxWidth={720}
      >
        {content}
      </Screen>
    );
  }
  return (
    <AuthFrame
      title={t(hasChoices ? "workspaces.chooseTitle" : "workspaces.firstTitle")}
      subtitle={t(hasChoices ? "workspaces.signedInAs" : "workspaces.firstMessage", { email })}
    >
      {content}
      <SignOutButton variant="text" />
    </AuthFrame>
  );
}
