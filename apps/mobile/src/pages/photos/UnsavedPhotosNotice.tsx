import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useCaptureServices } from "./capture/useCaptureServices";
import { usePhotoDrafts } from "./capture/usePhotoDrafts";

type UnsavedPhotosNoticeProps = {
  studyIds: readonly string[];
  /** Receives the study of the oldest draft. Opening a study shows its drafts. */
  onReview: (studyId: string) => void;
};

export function UnsavedPhotosNotice({ studyIds, onReview }: UnsavedPhotosNoticeProps): ReactNode {
  const { t } = useTranslation();
  // Starts the recovery when the app opens on the list of studies.
  useCaptureServices();
  const drafts = usePhotoDrafts(studyIds);
  const [oldestDraft] = drafts;
  return (
    oldestDraft && (
      <Notice
        icon="Camera"
        title={t("photos.capture.unsaved", { count: drafts.length })}
        message={t("photos.capture.unsavedMessage")}
        action={{ label: t("photos.capture.review"), onPress: () => onReview(oldestDraft.studyId) }}
      />
    )
  );
}
