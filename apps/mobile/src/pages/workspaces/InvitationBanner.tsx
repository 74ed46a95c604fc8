import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useAccount } from "../../hooks/useAccount";

/** Tells a user who is already in a workspace about invitations to others. */
export function InvitationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitations = useAccount().data?.invitations ?? [];
  const [firstInvitation] = invitations;
  if (!firstInvitation) return null;

  return (
    <Notice
      icon="Sms"
      message={t("settings.invitation", {
        count: invitations.length,
        name: firstInvitation.workspaceName,
      })}
      action={{
        label: t("settings.viewInvitation"),
        onPress: () => navigation.navigate("Workspaces"),
      }}
    />
  );
}
