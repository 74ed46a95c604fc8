import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FloatingActionButton } from "../../components/FloatingActionButton";
import { useStudy } from "../../hooks/useStudy";
import { usePhotoCapture } from "./usePhotoCapture";

export const StudyCameraButton = memo(function StudyCameraButton({
  studyId,
}: {
  studyId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { takePhoto } = usePhotoCapture();
  const isActive = useStudy(studyId).data?.study.status === "active";
  return (
    isActive && (
      <FloatingActionButton icon="Camera" label={t("photos.openCamera")} onPress={takePhoto} />
    )
  );
});
