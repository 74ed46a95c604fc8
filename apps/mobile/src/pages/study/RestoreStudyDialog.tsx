import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { showToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import { useRefreshStudy } from "../../hooks/useRefreshStudy";
import { restoreStudy } from "../../services/studies";

type RestoreStudyDialogProps = { studyId: string; onClose: () => void };

export function RestoreStudyDialog({ studyId, onClose }: RestoreStudyDialogProps): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const refreshStudy = useRefreshStudy();

  async function confirmRestore(): Promise<void> {
    await restoreStudy(apiClient, studyId);
    await refreshStudy(studyId);
    showToast({ title: t("study.restore.done") });
  }

  return (
    <ConfirmDialog
      icon="RotateLeft"
      title={t("study.restore.title")}
      message={t("study.restore.message")}
      confirmLabel={t("study.restore.action")}
      onConfirm={confirmRestore}
      onClose={onClose}
    />
  );
}
