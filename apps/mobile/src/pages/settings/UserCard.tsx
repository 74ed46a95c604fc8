import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { ListItem } from "../../components/ListItem";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useWorkspace } from "../../hooks/useWorkspace";
import { SignOutButton } from "../auth/SignOutButton";
import { DividedList } from "../../components/DividedList";
import { SettingsRow } from "./SettingsRow";

export function UserCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const { workspace } = useWorkspace();

  return (
    <Card>
      <DividedList>
        <ListItem
          variant="plain"
          leading={<Avatar name={displayName} tone="strong" />}
          title={displayName}
          subtitle={t("settings.signedIn")}
          trailing={<SignOutButton variant="tonal" />}
        />
        <SettingsRow
          icon="UserEdit"
          title={t("settings.account.title")}
          subtitle={t("settings.account.hint")}
          onPress={() => navigation.navigate("Account")}
        />
        <SettingsRow
          icon="Buildings"
          title={t("settings.account.switchWorkspace")}
          subtitle={workspace.name}
          onPress={() => navigation.navigate("Workspaces")}
        />
      </DividedList>
    </Card>
  );
}
