import type { Invitation } from "@hazroom/domain/schemas/workspace";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../components/ActionMenu";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { showErrorToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { formatShortDate } from "../../i18n/formatDate";
import { revokeInvitation } from "../../services/invitations";
import { formatRights } from "./formatRights";
import { useSendInvitation } from "./useSendInvitation";

type SentInvitationRowProps = { invitation: Invitation; variant: "card" | "plain" };

export function SentInvitationRow({ invitation, variant }: SentInvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const refreshWorkspace = useRefreshWorkspace();
  const sendInvitation = useSendInvitation();
  const [isRevoking, setIsRevoking] = useState(false);
  const email = invitation.email ?? "";

  return (
    <>
      <ListItem
        variant={variant}
        leading={<IconContainer icon="Sms" tone="info" />}
        title={email}
        subtitle={t("members.invite.summary", {
          rights: formatRights(invitation),
          name: invitation.invitedByName,
          date: formatShortDate(invitation.invitedAt),
        })}
        trailing={
          <ActionMenu
            label={t("members.invite.menu", { email })}
            variant="tonal"
            items={[
              {
                label: t("members.invite.resend"),
                icon: "Send2",
                onPress: () => void sendInvitation({ ...invitation, email }).catch(showErrorToast),
              },
              {
                label: t("members.invite.revoke"),
                icon: "CloseCircle",
                isDestructive: true,
                onPress: () => setIsRevoking(true),
              },
            ]}
          />
        }
      />
      {isRevoking && (
        <ConfirmDialog
          title={t("members.invite.revokeTitle")}
          message={t("members.invite.revokeMessage", { email })}
          confirmLabel={t("members.invite.revoke")}
          isDestructive
          onConfirm={() => revokeInvitation(apiClient, invitation.id).then(refreshWorkspace)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
