import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge";
import { MAX_PHOTO_RETRIES } from "../../domain/OutboxItem";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";
import { useSyncState } from "../../hooks/useSyncState";

type PhotoStateBadgeProps = {
  photo: Photo;
  /** Omits the icon, so that the label covers less of a small thumbnail. */
  isNarrow?: boolean;
};

export function PhotoStateBadge({ photo, isNarrow }: PhotoStateBadgeProps): ReactNode {
  const { t } = useTranslation();
  const upload = usePhotoUpload(photo.id);
  const syncState = useSyncState(photo.studyId, photo.id);

  function getBadge(): ComponentProps<typeof StatusBadge> {
    const progress = { tone: "info", isSolid: true } as const;
    const failure = { tone: "error", icon: "CloseCircle", isSolid: true } as const;
    if (upload?.state === "uploading") {
      const percent = Math.round(upload.progress * 100);
      return {
        ...progress,
        icon: "ArrowCircleUp2",
        label: t("photos.state.uploading", { percent }),
      };
    }
    if (upload?.state === "failed") {
      const label =
        upload.retryCount >= MAX_PHOTO_RETRIES
          ? t("photos.state.failedAfterRetries", { count: MAX_PHOTO_RETRIES })
          : t("photos.state.failed");
      return { ...failure, label };
    }
    if (upload !== null || syncState === "pending") {
      return { ...progress, icon: "Clock", label: t("common.pendingSync") };
    }
    if (syncState === "rejected") return { ...failure, label: t("photos.state.changeRejected") };
    if (photo.redactReason !== null) return { icon: "EyeSlash", label: t("photos.state.redacted") };
    if (photo.withdrawReason !== null) {
      return { icon: "Archive", label: t("photos.state.withdrawn") };
    }
    return { icon: "TickCircle", label: t("photos.state.uploaded") };
  }

  const { icon, ...badge } = getBadge();
  return <StatusBadge {...badge} icon={isNarrow ? undefined : icon} />;
}
