import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { showErrorToast } from "../../../components/toast";

type CameraPermissionDialogProps = { onUseLibrary: () => void; onClose: () => void };

export function CameraPermissionDialog({
  onUseLibrary,
  onClose,
}: CameraPermissionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="CameraSlash"
      title={t("photos.permission.title")}
      subtitle={t("photos.permission.message")}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t("photos.permission.useLibrary")}
            variant="tonal"
            size="large"
            isFlexible
            onPress={() => {
              onClose();
              onUseLibrary();
            }}
          />
          <Button
            label={t("photos.permission.openSettings")}
            size="large"
            isFlexible
            onPress={() => {
              onClose();
              openSettings().catch(showErrorToast);
            }}
          />
        </>
      }
    />
  );
}
