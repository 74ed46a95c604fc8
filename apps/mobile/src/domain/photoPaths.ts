import type { Photo } from "@hazroom/domain/schemas/photo";

export const PHOTO_EXTENSION = ".jpg";

/** Holds one directory per study, with the user's drafts and queued photos. */
export function getAuthorDirectory(userId: string): string {
  return `photos/${userId}`;
}

/** The path names the author and the study, so that a file whose draft is lost can be recovered. */
export function getQueuedPhotoPath(photo: Pick<Photo, "takenBy" | "studyId" | "id">): string {
  return `${getAuthorDirectory(photo.takenBy)}/${photo.studyId}/${photo.id}${PHOTO_EXTENSION}`;
}
