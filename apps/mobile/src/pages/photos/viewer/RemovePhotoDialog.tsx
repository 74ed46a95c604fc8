import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Hint } from "../../../components/Hint";
import { Notice } from "../../../components/Notice";
import { ReasonDialog } from "../../../components/ReasonDialog";
import { showToast } from "../../../components/toast";
import { useApiClient } from "../../../hooks/useApiClient";
import { useEnqueueMutation } from "../../../hooks/useEnqueueMutation";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { redactPhoto } from "../../../services/photoRedaction";
import { formatEvidenceLabels } from "../photoLists";

type RemovePhotoDialogProps = {
  action: "withdraw" | "redact";
  snapshot: StudySnapshot;
  photo: Photo;
  onRemove: () => void;
  onClose: () => void;
};

const WITHDRAW_PRESETS = ["wrongEquipment", "duplicate", "blurred"] as const;

export function RemovePhotoDialog({
  action,
  snapshot,
  photo,
  onRemove,
  onClose,
}: RemovePhotoDialogProps): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const enqueueMutation = useEnqueueMutation(photo.studyId);
  const refreshStudy = useRefreshStudy();
  const isRedaction = action === "redact";
  const name = formatRecordLabel("photo", photo.number) ?? t("photos.thisPhoto");
  const labels = formatEvidenceLabels(snapshot, photo.id);

  async function removePhoto(reason: string): Promise<void> {
    if (isRedaction) {
      await redactPhoto(apiClient, photo.id, reason);
      await refreshStudy(photo.studyId);
    } else {
      await enqueueMutation({
        type: "photo.update",
        data: {
          targetId: photo.id,
          changes: { withdrawReason: reason },
          expectedValues: { withdrawReason: null },
        },
      });
    }
    // Offline, the outbox announces the queued change itself.
    if (isOnline) showToast({ title: t(`photos.${action}.done`), tone: "neutral" });
    onRemove();
  }

  return (
    <ReasonDialog
      title={t(`photos.${action}.title`, { name })}
      message={t(`photos.${action}.message`)}
      confirmLabel={t(`photos.${action}.action`)}
      requiredMessage={t(`photos.${action}.reasonRequired`)}
      presets={
        isRedaction ? undefined : WITHDRAW_PRESETS.map((key) => t(`photos.withdraw.presets.${key}`))
      }
      draftKey={`photo.${action}:${photo.id}`}
      isDestructive={isRedaction}
      onConfirm={removePhoto}
      onClose={onClose}
    >
      {labels !== "" && <Notice icon="Link" message={t("photos.linkedAsEvidence", { labels })} />}
      {isRedaction && !isOnline && (
        <Notice icon="CloudCross" message={t("photos.redact.offline")} />
      )}
      {isRedaction && <Hint message={t("photos.redact.downloadedCopies")} />}
    </ReasonDialog>
  );
}
