import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useStudyExport } from "../plan/useStudyExport";
import { SettingsRow } from "./SettingsRow";

export function ReportExportRow(): ReactElement {
  const { t } = useTranslation();
  const { canExport } = useEntitlement();
  const { startExport, exportDialog } = useStudyExport();

  return (
    <>
      <SettingsRow
        icon="DocumentText"
        title={t("settings.records.export")}
        subtitle={t(canExport ? "settings.records.exportHint" : "settings.records.exportPaidHint")}
        onPress={startExport}
      />
      {exportDialog}
    </>
  );
}
