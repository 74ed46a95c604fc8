import type { CaptureServices } from "./CaptureServices";
import { DRAFT_KEYS, type PhotoDetails, type PhotoDraft } from "./photoDrafts";

export async function removePhotoDraft(services: CaptureServices, photoId: string): Promise<void> {
  await services.removeDraft(DRAFT_KEYS.photo(photoId));
  await services.removeDraft(DRAFT_KEYS.details(photoId));
}

/** The draft's id becomes the photo's, so saving the same draft twice queues it once. */
export async function savePhotoDraft(
  services: CaptureServices,
  { order, ...photo }: PhotoDraft,
  details: PhotoDetails & { workspaceId: string },
): Promise<void> {
  await services.enqueuePhoto({ ...photo, ...details });
  await Promise.all([
    services
      .saveDraft(DRAFT_KEYS.lastNode(photo.studyId), details.node)
      .catch(services.reportError),
    removePhotoDraft(services, photo.id),
  ]);
}

export async function discardPhotoDraft(
  services: CaptureServices,
  { id, filePath }: PhotoDraft,
): Promise<void> {
  // Another tab may have saved the same draft, and the file then belongs to the outbox.
  if (!services.isQueued(id)) await services.fileStore.deleteFile(filePath);
  await removePhotoDraft(services, id);
}

/** Discards `oldDraft` after a retake, keeping the details that were typed for it. */
export async function replacePhotoDraft(
  services: CaptureServices,
  oldDraft: PhotoDraft,
  newDraft: PhotoDraft,
): Promise<void> {
  const details = services.getDrafts()[DRAFT_KEYS.details(oldDraft.id)];
  if (details !== undefined) {
    await services.saveDraft(DRAFT_KEYS.details(newDraft.id), details).catch(services.reportError);
  }
  await discardPhotoDraft(services, oldDraft);
}
