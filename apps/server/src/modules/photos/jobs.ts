import type { ServerContext } from "../../context";
import type { AnyJob, Job } from "../../infrastructure/jobs/job";
import { getPhotoKeyPrefix } from "./storageKeys";

type PhotoTarget = { studyId: string; photoId: string };

export async function erasePhotoFiles(
  { fileStorage }: ServerContext,
  { studyId, photoId }: PhotoTarget,
): Promise<void> {
  for (const key of await fileStorage.listKeys(getPhotoKeyPrefix(studyId, photoId))) {
    await fileStorage.deleteFile(key);
  }
}

/** Enqueued with a redaction, so that a crash or a storage outage only delays the erasure. */
export const ERASE_PHOTO_JOB: Job<PhotoTarget> = { name: "erase_photo", run: erasePhotoFiles };

export const PHOTO_JOBS: readonly AnyJob[] = [ERASE_PHOTO_JOB];
