import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PendingSyncBadge } from "../../components/PendingSyncBadge";
import { StatusBadge } from "../../components/StatusBadge";
import { MAX_PHOTO_RETRIES, type OutboxItem } from "../../domain/OutboxItem";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";

export function OutboxItemBadge({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const upload = usePhotoUpload(item.id);

  if (upload?.state === "uploading") {
    const label = t("sync.state.uploading", { percent: Math.round(upload.progress * 100) });
    return <StatusBadge label={label} tone="info" icon="CloudChange" />;
  }
  if (item.status.state !== "rejected") return <PendingSyncBadge />;
  const photoLabel =
    upload?.retryCount === MAX_PHOTO_RETRIES
      ? t("sync.state.failedAfterRetries", { count: MAX_PHOTO_RETRIES })
      : t("sync.state.failed");
  return (
    <StatusBadge
      label={upload ? photoLabel : t("sync.state.rejected")}
      tone="error"
      icon="CloseCircle"
    />
  );
}
