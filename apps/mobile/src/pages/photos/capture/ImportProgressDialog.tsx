import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import type { ImportProgress } from "./capturePhotos";

export function ImportProgressDialog({ completedCount, totalCount }: ImportProgress): ReactNode {
  const { t } = useTranslation();
  const title = t("photos.capture.preparing", { count: totalCount });
  const isBatch = totalCount > 1;
  return (
    <Dialog
      icon="GalleryAdd"
      title={title}
      subtitle={t("photos.capture.preparingHint")}
      onClose={() => undefined}
    >
      <ProgressBar
        progress={isBatch ? completedCount / totalCount : undefined}
        accessibilityLabel={title}
      />
      {isBatch && (
        <Text variant="label" align="center">
          {t("photos.viewer.position", { position: completedCount + 1, count: totalCount })}
        </Text>
      )}
    </Dialog>
  );
}
