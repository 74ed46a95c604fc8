import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionPicker } from "../../components/OptionPicker";
import { showToast } from "../../components/toast";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useStudies } from "../../hooks/useStudies";
import { useWorkspace } from "../../hooks/useWorkspace";
import { PlanNotice } from "./PlanNotice";

/** Asks which study to export and opens its reports, or explains the plan's limit. */
export function useStudyExport(): { startExport: () => void; exportDialog: ReactElement } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const { canExport } = useEntitlement();
  const { data: studies = [] } = useStudies(workspace.id);
  const [dialog, setDialog] = useState<"plan" | "study" | null>(null);
  const closeDialog = (): void => setDialog(null);

  function startExport(): void {
    if (!canExport) setDialog("plan");
    else if (studies.length > 0) setDialog("study");
    else
      showToast({
        title: t("settings.records.noStudies"),
        message: t("settings.records.noStudiesHint"),
      });
  }

  const exportDialog = (
    <>
      {dialog === "plan" && <PlanNotice reason="export" onClose={closeDialog} />}
      {dialog === "study" && (
        <OptionPicker
          title={t("settings.records.exportStudy")}
          options={studies.map(({ id, title, facility }) => ({
            value: id,
            label: title,
            description: facility ?? undefined,
          }))}
          value={null}
          onChange={(studyId) => studyId && navigation.navigate("Reports", { studyId })}
          onClose={closeDialog}
        />
      )}
    </>
  );
  return { startExport, exportDialog };
}
