import {
  getAuthorDirectory,
  getQueuedPhotoPath,
  PHOTO_EXTENSION,
} from "../../../domain/photoPaths";
import { addImportFailure, addPhotoDraft, IMPORT_LOCK, importImage } from "./capturePhotos";
import type { CaptureServices } from "./CaptureServices";
import { DRAFT_KEYS, listPhotoDrafts, type PendingCapture } from "./photoDrafts";
import { removePhotoDraft } from "./resolveDraft";

type StoredPhoto = { id: string; studyId: string; filePath: string };

function hasDraftOrItem(services: CaptureServices, photoId: string): boolean {
  return DRAFT_KEYS.photo(photoId) in services.getDrafts() || services.isQueued(photoId);
}

async function listStoredPhotos({ fileStore, userId }: CaptureServices): Promise<StoredPhoto[]> {
  const directory = getAuthorDirectory(userId);
  const photos: StoredPhoto[] = [];
  for (const studyId of await fileStore.listNames(directory)) {
    for (const fileName of await fileStore.listNames(`${directory}/${studyId}`)) {
      const id = fileName.replace(PHOTO_EXTENSION, "");
      photos.push({ id, studyId, filePath: getQueuedPhotoPath({ takenBy: userId, studyId, id }) });
    }
  }
  return photos;
}

async function resumeCapture(services: CaptureServices, capture: PendingCapture): Promise<void> {
  const { photoPicker, generateId } = services;
  // Removed first, so that an image whose decoding crashes the app is not tried at every start.
  await services.removeDraft(DRAFT_KEYS.pendingCapture);

  for (const image of await photoPicker.getPendingImages()) {
    await importImage(services, capture, { ...image, photoId: generateId() });
  }

  const storedIds = new Set((await listStoredPhotos(services)).map(({ id }) => id));
  for (const { photoId, ...reference } of capture.images) {
    const image = photoPicker.reopenImage(reference);
    if (hasDraftOrItem(services, photoId)) {
      image?.release();
    } else if (image !== null) {
      await importImage(services, capture, { ...image, photoId });
    } else if (!storedIds.has(photoId)) {
      const failure = { fileName: reference.fileName, reason: "interrupted" } as const;
      await addImportFailure(services, capture.studyId, failure);
    }
  }
}

/** Nothing says how or when an orphaned file was taken, so its draft claims neither. */
async function recoverOrphan(services: CaptureServices, photo: StoredPhoto): Promise<void> {
  const file = await services.fileStore.openUri(photo.filePath);
  // An upload has completed since the directory was listed.
  if (file === null) return;
  const size = await services.imageProcessor.measureImage(file.uri).finally(file.release);
  await addPhotoDraft(services, {
    ...photo,
    ...size,
    captureSource: "library",
    takenAt: new Date(services.getTime()).toISOString(),
    isCaptureTimeKnown: false,
  });
}

/**
 * Finishes what a restart interrupted. Afterwards each of the user's photo files has exactly one
 * of a draft and an outbox item.
 */
export function recoverPhotos(services: CaptureServices): Promise<void> {
  const capture = services.getDrafts()[DRAFT_KEYS.pendingCapture] as PendingCapture | undefined;

  return services.lockManager.runExclusive(IMPORT_LOCK, async () => {
    if (capture !== undefined) await resumeCapture(services, capture).catch(services.reportError);

    const storedPhotos = await listStoredPhotos(services);
    const storedIds = new Set(storedPhotos.map(({ id }) => id));
    for (const { id } of listPhotoDrafts(services.getDrafts())) {
      if (services.isQueued(id) || !storedIds.has(id)) await removePhotoDraft(services, id);
    }
    for (const photo of storedPhotos) {
      if (hasDraftOrItem(services, photo.id)) continue;
      await recoverOrphan(services, photo).catch(services.reportError);
    }
  });
}
