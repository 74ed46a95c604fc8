import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Photo } from "@hazroom/domain/schemas/photo";
import {
  formatDateTimeInSentence,
  formatShortDate,
  formatTime,
  getRelativeDay,
} from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";

/** "Photo 15", or "Photo" until the server has numbered it. */
export function formatPhotoLabel({ number }: Photo): string {
  return formatRecordLabel("photo", number) ?? i18n.t("photos.photo");
}

export function describePhoto(photo: Photo): string {
  return [formatPhotoLabel(photo), photo.caption].filter(Boolean).join(", ");
}

/** "P-101B · You · 10:41". A time that is not the capture time is labelled as such. */
export function formatPhotoSummary(photo: Photo, currentUserId: string, today: string): string {
  const isToday = getRelativeDay(photo.takenAt, today) === "today";
  const time = (isToday ? formatTime : formatShortDate)(photo.takenAt);
  return [
    photo.equipmentTag,
    photo.takenBy === currentUserId ? i18n.t("common.you") : photo.takenByName,
    photo.isCaptureTimeKnown ? time : i18n.t("photos.addedAt", { time }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "Taken today at 10:41 · Camera", or "Added ..." where the capture time is unknown. */
export function formatProvenance(photo: Photo, today: string): string {
  return i18n.t(photo.isCaptureTimeKnown ? "photos.viewer.taken" : "photos.viewer.added", {
    time: formatDateTimeInSentence(photo.takenAt, today),
    source: i18n.t(`photos.viewer.sources.${photo.captureSource}`),
  });
}
