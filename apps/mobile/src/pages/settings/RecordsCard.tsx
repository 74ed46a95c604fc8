import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Hint } from "../../components/Hint";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useWorkspace } from "../../hooks/useWorkspace";
import { DividedList } from "../../components/DividedList";
import { RetainedCopyRows } from "../audit/RetainedCopyRows";
import { ReportExportRow } from "./ReportExportRow";
import { SettingsRow } from "./SettingsRow";

export function RecordsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useWorkspace();
  const { unsyncedCount } = useOutboxCounts();

  return (
    <Card title={t("settings.records.title")}>
      <DividedList>
        <ReportExportRow />
        <SettingsRow
          icon="CloudChange"
          title={t("settings.records.sync")}
          subtitle={t("settings.records.syncHint", { count: unsyncedCount })}
          onPress={() => navigation.navigate("Sync")}
        />
        {isAdmin && (
          <SettingsRow
            icon="Key"
            title={t("settings.apiKeys.title")}
            subtitle={t("settings.records.apiKeysHint")}
            onPress={() => navigation.navigate("ApiKeys")}
          />
        )}
        {isAdmin && (
          <SettingsRow
            icon="ShieldTick"
            title={t("settings.records.trail")}
            subtitle={t("settings.records.trailHint")}
            onPress={() => navigation.navigate("WorkspaceTrail")}
          />
        )}
        <SettingsRow
          icon="ShieldSearch"
          title={t("auth.verifyBundle")}
          subtitle={t("settings.records.verifierHint")}
          onPress={() => navigation.navigate("Verifier")}
        />
      </DividedList>
      <RetainedCopyRows />
      {!isAdmin && <Hint message={t("settings.records.adminOnly")} />}
    </Card>
  );
}
