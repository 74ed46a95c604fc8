import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { useWorkspace } from "../../hooks/useWorkspace";

export function WorksheetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { worksheetUrl } = useWorkspace();
  const dialogProps = { icon: "Monitor", title: t("study.worksheet.title"), onClose } as const;

  return worksheetUrl === null ? (
    <Dialog
      {...dialogProps}
      subtitle={t("study.worksheet.message")}
      actions={<Button label={t("common.close")} size="large" isFlexible onPress={onClose} />}
    >
      <Notice tone="neutral" message={t("study.worksheet.unconfigured")} />
    </Dialog>
  ) : (
    <ConfirmDialog
      {...dialogProps}
      message={t("study.worksheet.message")}
      cancelLabel={t("common.notNow")}
      confirmLabel={t("study.worksheet.open")}
      confirmIcon="ExportSquare"
      onConfirm={() => openURL(worksheetUrl)}
    />
  );
}
