import type { Photo } from "@hazroom/domain/schemas/photo";

export const PHOTO_EXTENSION = ".jpg";

/** The path names the author and the study, so that a file whose draft is lost can be recovered. */
export function getQueuedPhotoDirectory(photo: Pick<Photo, "takenBy" | "studyId">): string {
  return `photos/${photo.takenBy}/${photo.studyId}`;
}

export function getQueuedPhotoPath(photo: Pick<Photo, "takenBy" | "studyId" | "id">): string {
  return `${getQueuedPhotoDirectory(photo)}/${photo.id}${PHOTO_EXTENSION}`;
}
