import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { usePhotoCapture } from "./usePhotoCapture";

export function PhotosEmptyState({ isArchived }: { isArchived: boolean }): ReactNode {
  const { t } = useTranslation();
  const { takePhoto, chooseFromLibrary } = usePhotoCapture();
  return (
    <EmptyState
      icon="Gallery"
      title={t("photos.emptyTitle")}
      message={isArchived ? t("photos.emptyArchivedMessage") : t("photos.emptyMessage")}
    >
      {!isArchived && (
        <>
          <Button
            label={t("photos.takePhoto")}
            icon="Camera"
            variant="primary"
            size="large"
            onPress={takePhoto}
          />
          <Button
            label={t("photos.chooseFromLibrary")}
            icon="GalleryAdd"
            variant="tonal"
            onPress={chooseFromLibrary}
          />
        </>
      )}
    </EmptyState>
  );
}
