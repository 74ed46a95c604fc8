import type { CaptureSource } from "@hazroom/domain/schemas/photo";
import { UnreadableImageError, type ImageSize } from "../../../domain/ImageProcessor";
import type { PickedImage } from "../../../domain/PhotoPicker";
import { getQueuedPhotoPath } from "../../../domain/photoPaths";
import type { CaptureServices } from "./CaptureServices";
import {
  DRAFT_KEYS,
  listPhotoDrafts,
  type ImportFailure,
  type PendingCapture,
  type PhotoDraft,
} from "./photoDrafts";

export type ImportProgress = { completedCount: number; totalCount: number };

export type IdentifiedImage = PickedImage & { photoId: string };

type Provenance = Pick<PhotoDraft, "captureSource" | "takenAt" | "isCaptureTimeKnown">;

/** Held while files are added, so that one image is decoded at a time and none looks orphaned. */
export const IMPORT_LOCK = "photo-import";

async function getProvenance(capture: PendingCapture, image: PickedImage): Promise<Provenance> {
  const captureSource = image.isExistingFile ? "library" : capture.captureSource;
  const capturedAt = await image.readCaptureTime().catch(() => null);
  return {
    captureSource,
    takenAt: capturedAt ?? capture.pickedAt,
    isCaptureTimeKnown: capturedAt !== null || captureSource === "camera",
  };
}

async function storeImage(
  { imageProcessor, fileStore, imageCache }: CaptureServices,
  sourceUri: string,
  filePath: string,
): Promise<ImageSize> {
  async function processAndStore(): Promise<ImageSize> {
    const { uri, ...size } = await imageProcessor.processImage(sourceUri);
    await fileStore.importFile(uri, filePath);
    return size;
  }

  try {
    return await processAndStore();
  } catch (error) {
    if (error instanceof UnreadableImageError) throw error;
    // Storage is full. Cached images can be downloaded again; a new photo cannot.
    await imageCache.retainWorkspaces([]);
    return processAndStore();
  }
}

/** Hashes the stored file and adds it to the end of the drafts. */
export async function addPhotoDraft(
  services: CaptureServices,
  fields: Omit<PhotoDraft, "sha256" | "byteCount" | "order">,
): Promise<void> {
  const digest = await services.fileStore.computeDigest(fields.filePath);
  const order = (listPhotoDrafts(services.getDrafts()).at(-1)?.order ?? 0) + 1;
  const draft: PhotoDraft = { ...fields, ...digest, order };
  // If only the draft cannot be stored, its file is still recovered as an orphan.
  await services.saveDraft(DRAFT_KEYS.photo(draft.id), draft).catch(services.reportError);
}

/** A file keeps the first reason reported for it. */
export async function addImportFailure(
  { getDrafts, saveDraft, reportError }: CaptureServices,
  studyId: string,
  failure: ImportFailure,
): Promise<void> {
  const key = DRAFT_KEYS.failures(studyId);
  const failures = (getDrafts()[key] as ImportFailure[] | undefined) ?? [];
  if (failures.some(({ fileName }) => fileName === failure.fileName)) return;
  await saveDraft(key, [...failures, failure]).catch(reportError);
}

/** Turns a picked image into a draft or a failure. The caller holds IMPORT_LOCK. */
export async function importImage(
  services: CaptureServices,
  capture: PendingCapture,
  image: IdentifiedImage,
): Promise<void> {
  const { studyId } = capture;
  const id = image.photoId;
  const filePath = getQueuedPhotoPath({ takenBy: services.userId, studyId, id });
  try {
    const provenance = await getProvenance(capture, image);
    const size = await storeImage(services, image.uri, filePath);
    await addPhotoDraft(services, { id, studyId, filePath, ...size, ...provenance });
  } catch (error) {
    const reason = error instanceof UnreadableImageError ? "unreadable" : "storage";
    await addImportFailure(services, studyId, { fileName: image.fileName, reason });
  }
  image.release();
}

/** Opens the camera or the library, and returns the drafts made from what the user picked. */
export async function capturePhotos(
  services: CaptureServices,
  request: { studyId: string; captureSource: CaptureSource },
  onProgress: (progress: ImportProgress) => void,
): Promise<PhotoDraft[]> {
  const { photoPicker, lockManager, generateId, getTime, reportError } = services;

  async function storeCapture(images: IdentifiedImage[]): Promise<PendingCapture> {
    const capture = {
      ...request,
      pickedAt: new Date(getTime()).toISOString(),
      images: images.map(({ photoId, uri, fileName }) => ({ photoId, uri, fileName })),
    };
    await services.saveDraft(DRAFT_KEYS.pendingCapture, capture).catch(reportError);
    return capture;
  }

  try {
    // Android may terminate the app while the camera is open.
    await storeCapture([]);
    const pickedImages = await (request.captureSource === "camera"
      ? photoPicker.takePhoto()
      : photoPicker.chooseFromLibrary());
    const images = pickedImages.map((image) => ({ ...image, photoId: generateId() }));

    await lockManager.runExclusive(IMPORT_LOCK, async () => {
      const capture = await storeCapture(images);
      for (const [index, image] of images.entries()) {
        onProgress({ completedCount: index, totalCount: images.length });
        await importImage(services, capture, image);
      }
    });
    const photoIds = new Set(images.map(({ photoId }) => photoId));
    return listPhotoDrafts(services.getDrafts()).filter(({ id }) => photoIds.has(id));
  } finally {
    await services.removeDraft(DRAFT_KEYS.pendingCapture);
  }
}
