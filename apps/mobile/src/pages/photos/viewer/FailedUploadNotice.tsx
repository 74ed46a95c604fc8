import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { usePhotoUpload } from "../../../hooks/usePhotoUpload";
import { RetryUploadButton } from "../RetryUploadButton";

export function FailedUploadNotice({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (usePhotoUpload(photoId)?.state !== "failed") return null;
  return (
    <>
      <Notice
        tone="error"
        message={t("photos.viewer.failedMessage")}
        action={{ label: t("photos.viewer.seeCause"), onPress: () => navigation.navigate("Sync") }}
      />
      <RetryUploadButton photoId={photoId} />
    </>
  );
}
