import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ImageSource } from "../../domain/ImageCache";
import { getQueuedPhotoPath } from "../../domain/photoPaths";

export function isInGallery(photo: Photo): boolean {
  return photo.withdrawReason === null && photo.redactReason === null;
}

/** Orders by arrival, not by capture time, so a tile keeps its position when it is uploaded. */
export function sortNewestFirst(photos: readonly Photo[]): Photo[] {
  return [...photos].sort(compareRecordNumbers).reverse();
}

export function getPhotoSearchFields(photo: Photo): (string | null)[] {
  const { number, caption, node, equipmentTag, takenByName } = photo;
  return [formatRecordLabel("photo", number), caption, node, equipmentTag, takenByName];
}

/** The study's nodes in their order, then every other name that a photo is filed under. */
export function listPhotoNodes(studyNodes: readonly string[], photos: readonly Photo[]): string[] {
  return [...new Set([...studyNodes, ...photos.flatMap(({ node }) => node ?? [])])];
}

/** The numbers of the recommendations that cite the photo, such as "R-7, R-9". */
export function formatEvidenceLabels({ recommendations }: StudySnapshot, photoId: string): string {
  return recommendations
    .filter(({ photoIds }) => photoIds.includes(photoId))
    .sort(compareRecordNumbers)
    .flatMap(({ number }) => formatRecordLabel("recommendation", number) ?? [])
    .join(", ");
}

export function getPhotoSource(
  photo: Photo,
  workspaceId: string,
  kind: "photo" | "thumbnail",
): ImageSource {
  return {
    kind,
    workspaceId,
    imageId: photo.id,
    sha256: (kind === "photo" ? photo.sha256 : photo.thumbnailSha256) ?? undefined,
    queuedPath: getQueuedPhotoPath(photo),
  };
}
