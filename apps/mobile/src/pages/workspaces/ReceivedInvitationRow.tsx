import type { Invitation } from "@hazroom/domain/schemas/workspace";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { showErrorToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { acceptInvitation } from "../../services/invitations";
import { formatRights } from "../members/formatRights";
import { useOpenWorkspace } from "./useOpenWorkspace";

export function ReceivedInvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const refreshWorkspace = useRefreshWorkspace();
  const openWorkspace = useOpenWorkspace();
  const name = invitation.workspaceName;
  const { mutate, isPending } = useMutation({
    mutationFn: () => acceptInvitation(apiClient, invitation.id),
    onSettled: async (membership, error) => {
      await refreshWorkspace();
      if (membership) openWorkspace(membership.workspaceId);
      else showErrorToast(error, t("workspaces.acceptFailed", { name }));
    },
  });

  return (
    <ListItem
      leading={<IconContainer icon="Sms" tone="info" />}
      title={name}
      subtitle={t("workspaces.invitedBy", {
        name: invitation.invitedByName,
        rights: formatRights(invitation),
      })}
      trailing={
        <Button
          label={t("workspaces.accept")}
          accessibilityLabel={t("workspaces.acceptLabel", { name })}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    />
  );
}
