import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useWorkspace } from "../../hooks/useWorkspace";
import { LeaveWorkspaceDialog } from "../members/LeaveWorkspaceDialog";
import { MemberSheet } from "../members/MemberSheet";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { DividedList } from "../../components/DividedList";
import { MailPreferencesCard } from "./MailPreferencesCard";
import { NameSheet } from "./NameSheet";
import { PasswordSheet } from "./PasswordSheet";
import { SettingsRow } from "./SettingsRow";

type AccountDialog = "name" | "affiliation" | "password" | "leave" | "delete";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { workspace, membership } = useWorkspace();
  const [dialog, setDialog] = useState<AccountDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const affiliation = [membership.company, membership.discipline].filter(Boolean).join(" · ");

  return (
    <Screen title={t("settings.account.title")} subtitle={user.email} isScrollable maxWidth={720}>
      <Card title={t("settings.account.profile")}>
        <DividedList>
          <SettingsRow
            icon="User"
            title={t("settings.account.name")}
            subtitle={user.displayName}
            onPress={() => setDialog("name")}
          />
          <SettingsRow
            icon="Briefcase"
            title={t("settings.account.affiliation")}
            subtitle={affiliation || t("settings.account.affiliationEmpty")}
            onPress={() => setDialog("affiliation")}
          />
          <SettingsRow
            icon="Lock"
            title={t("auth.password")}
            subtitle={t(
              user.hasPassword ? "settings.account.passwordSet" : "settings.account.passwordUnset",
            )}
            onPress={() => setDialog("password")}
          />
        </DividedList>
      </Card>
      <MailPreferencesCard />
      <Card>
        <DividedList>
          <SettingsRow
            icon="Logout"
            tone="neutral"
            title={t("members.leave.action")}
            subtitle={t("members.leave.hint", { workspace: workspace.name })}
            onPress={() => setDialog("leave")}
          />
          <SettingsRow
            icon="Trash"
            tone="error"
            title={t("settings.deletion.action")}
            subtitle={t("settings.deletion.hint")}
            onPress={() => setDialog("delete")}
          />
        </DividedList>
      </Card>
      {dialog === "name" && <NameSheet onClose={closeDialog} />}
      {dialog === "affiliation" && <MemberSheet member={membership} onClose={closeDialog} />}
      {dialog === "password" && <PasswordSheet onClose={closeDialog} />}
      {dialog === "leave" && <LeaveWorkspaceDialog onClose={closeDialog} />}
      {dialog === "delete" && <DeleteAccountDialog onClose={closeDialog} />}
    </Screen>
  );
}
