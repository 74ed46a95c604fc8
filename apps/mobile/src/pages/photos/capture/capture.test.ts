import { hash, randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { createMemoryFileStore } from "../../../../test/sync/memoryFileStore";
import { UnreadableImageError } from "../../../domain/ImageProcessor";
import type { QueuedPhoto } from "../../../domain/OutboxItem";
import { CameraPermissionError, type PickedImage } from "../../../domain/PhotoPicker";
import { getQueuedPhotoPath } from "../../../domain/photoPaths";
import { capturePhotos } from "./capturePhotos";
import type { CaptureServices } from "./CaptureServices";
import { DRAFT_KEYS, listPhotoDrafts } from "./photoDrafts";
import { recoverPhotos } from "./recoverPhotos";
import { discardPhotoDraft, savePhotoDraft } from "./resolveDraft";

const NOW = "2027-03-11T10:41:00.000Z";
const SIZE = { width: 2048, height: 1536 };
const CAMERA = { studyId: "study", captureSource: "camera" } as const;
const LIBRARY = { studyId: "study", captureSource: "library" } as const;
const DETAILS = { workspaceId: "workspace", caption: "Flange", node: "V-201", equipmentTag: null };

/** A device whose files, drafts and outbox outlive the calls made on it. */
function createDevice(fileNames = ["IMG_1.jpg"]) {
  const fileStore = createMemoryFileStore();
  const files = fileStore.bytesByPath;
  const drafts: Record<string, unknown> = {};
  const outbox = new Map<string, QueuedPhoto>();

  function openImage(fileName: string): PickedImage {
    const uri = `picker/${fileName}`;
    return { uri, fileName, readCaptureTime: async () => null, release: () => files.delete(uri) };
  }

  async function pickImages(): Promise<PickedImage[]> {
    for (const name of fileNames) files.set(`picker/${name}`, new TextEncoder().encode(name));
    return fileNames.map(openImage);
  }

  const services = {
    userId: "amara",
    fileStore,
    imageCache: { retainWorkspaces: vi.fn() },
    imageProcessor: {
      async processImage(uri: string) {
        if (uri.endsWith(".raw")) throw new UnreadableImageError(null);
        files.set("cache/output", fileStore.readFile(uri));
        return { uri: "cache/output", ...SIZE };
      },
      measureImage: async () => SIZE,
    },
    photoPicker: {
      takePhoto: pickImages,
      chooseFromLibrary: pickImages,
      getPendingImages: async () => [],
      reopenImage: ({ uri, fileName }: PickedImage) =>
        files.has(uri) ? openImage(fileName) : null,
    },
    lockManager: { runExclusive: (_name: string, task: () => unknown) => task() },
    generateId: randomUUID,
    getTime: () => Date.parse(NOW),
    reportError: vi.fn(),
    getDrafts: () => drafts,
    saveDraft: async (key: string, value: unknown) => void (drafts[key] = value),
    removeDraft: async (key: string) => void delete drafts[key],
    isQueued: (photoId: string) => outbox.has(photoId),
    enqueuePhoto: async (photo: QueuedPhoto) => void outbox.set(photo.id, photo),
  } as unknown as CaptureServices;

  return { services, files, drafts, outbox, pickImages, listDrafts: () => listPhotoDrafts(drafts) };
}

/** Runs `task` until the write after `writeCount` others. Returns whether it was stopped there. */
function runUntilWrite(
  services: CaptureServices,
  writeCount: number,
  task: (services: CaptureServices) => Promise<unknown>,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let remainingCount = writeCount;
    const limitWrite = <Write extends (...parameters: never[]) => Promise<unknown>>(write: Write) =>
      ((...parameters) =>
        remainingCount-- > 0 ? write(...parameters) : new Promise(() => resolve(true))) as Write;
    task({
      ...services,
      fileStore: { ...services.fileStore, importFile: limitWrite(services.fileStore.importFile) },
      saveDraft: limitWrite(services.saveDraft),
      removeDraft: limitWrite(services.removeDraft),
      enqueuePhoto: limitWrite(services.enqueuePhoto),
    }).then(() => resolve(false), reject);
  });
}

describe("capturePhotos", () => {
  it("keeps the order of a selection, reports progress and names an unreadable file", async () => {
    const { services, files, drafts } = createDevice(["a.jpg", "b.raw", "c.jpg"]);
    const onProgress = vi.fn();

    const photoDrafts = await capturePhotos(services, LIBRARY, onProgress);

    expect(photoDrafts).toMatchObject([
      { sha256: hash("sha256", "a.jpg"), takenAt: NOW, isCaptureTimeKnown: false },
      { sha256: hash("sha256", "c.jpg") },
    ]);
    expect(onProgress.mock.calls.map(([{ completedCount }]) => completedCount)).toEqual([0, 1, 2]);
    expect(drafts[DRAFT_KEYS.failures("study")]).toEqual([
      { fileName: "b.raw", reason: "unreadable" },
    ]);
    expect([...files.keys()]).toEqual(photoDrafts.map(({ filePath }) => filePath));
  });

  it("does not record an existing file as taken by the camera", async () => {
    const { services, pickImages } = createDevice();
    services.photoPicker.takePhoto = async () =>
      (await pickImages()).map((image) => ({ ...image, isExistingFile: true }));

    expect(await capturePhotos(services, CAMERA, vi.fn())).toMatchObject([
      { captureSource: "library", isCaptureTimeKnown: false },
    ]);
  });

  it("clears cached images when storage is full, and reports it if that is not enough", async () => {
    const { services, drafts } = createDevice();
    const importFile = vi.spyOn(services.fileStore, "importFile");

    importFile.mockRejectedValueOnce(new Error("ENOSPC"));
    expect(await capturePhotos(services, CAMERA, vi.fn())).toHaveLength(1);
    expect(services.imageCache.retainWorkspaces).toHaveBeenCalledWith([]);

    importFile.mockRejectedValue(new Error("ENOSPC"));
    expect(await capturePhotos(services, CAMERA, vi.fn())).toEqual([]);
    expect(drafts[DRAFT_KEYS.failures("study")]).toMatchObject([{ reason: "storage" }]);
  });

  it("leaves nothing behind when the camera permission is denied", async () => {
    const { services, drafts } = createDevice();
    services.photoPicker.takePhoto = () => Promise.reject(new CameraPermissionError());

    await expect(capturePhotos(services, CAMERA, vi.fn())).rejects.toThrow(CameraPermissionError);

    expect(drafts).toEqual({});
  });
});

describe("saving and discarding a draft", () => {
  it("keeps the draft when the outbox cannot store it", async () => {
    const { services, listDrafts } = createDevice();
    const [draft] = await capturePhotos(services, CAMERA, vi.fn());
    services.enqueuePhoto = () => Promise.reject(new Error("ENOSPC"));

    await expect(savePhotoDraft(services, draft!, DETAILS)).rejects.toThrow("ENOSPC");

    expect(listDrafts()).toEqual([draft]);
  });

  it("keeps the file of a draft that another tab has saved", async () => {
    const { services, files } = createDevice();
    const [draft] = await capturePhotos(services, CAMERA, vi.fn());
    await services.enqueuePhoto({ ...draft!, ...DETAILS });

    await discardPhotoDraft(services, draft!);

    expect([...files.keys()]).toEqual([draft!.filePath]);
  });
});

describe("recoverPhotos", () => {
  it("finds a taken photo exactly once, at whichever write the app was killed", async () => {
    // The first write precedes the camera.
    let writeCount = 0;
    for (let wasKilled = true; wasKilled;) {
      const { services, files, outbox, listDrafts } = createDevice();
      wasKilled = await runUntilWrite(services, (writeCount += 1), async (limitedServices) => {
        const [draft] = await capturePhotos(limitedServices, CAMERA, vi.fn());
        await savePhotoDraft(limitedServices, draft!, DETAILS);
      });
      // Until the picker's result has been stored, only the picker can return it.
      if (writeCount === 1) services.photoPicker.getPendingImages = services.photoPicker.takePhoto;

      await recoverPhotos(services);

      const photos = [...listDrafts(), ...outbox.values()];
      expect(photos, `after ${writeCount} writes`).toMatchObject([
        { ...CAMERA, ...SIZE, isCaptureTimeKnown: true, sha256: hash("sha256", "IMG_1.jpg") },
      ]);
      expect([...files.keys()]).toEqual([photos[0]!.filePath]);
    }
    expect(writeCount).toBeGreaterThan(6);
  });

  it("names each file of an interrupted selection that did not survive, once", async () => {
    const { services, drafts, listDrafts } = createDevice(["a.jpg", "b.raw", "c.jpg"]);
    await runUntilWrite(services, 5, (limited) => capturePhotos(limited, LIBRARY, vi.fn()));
    services.photoPicker.reopenImage = () => null;

    await recoverPhotos(services);

    expect(listDrafts()).toHaveLength(1);
    expect(drafts[DRAFT_KEYS.failures("study")]).toEqual([
      { fileName: "b.raw", reason: "unreadable" },
      { fileName: "c.jpg", reason: "interrupted" },
    ]);
  });

  it("offers an orphaned file to its author only, without claiming when it was taken", async () => {
    const { services, files, listDrafts } = createDevice();
    for (const takenBy of ["amara", "diego"]) {
      files.set(getQueuedPhotoPath({ takenBy, studyId: "study", id: takenBy }), new Uint8Array(3));
    }

    await recoverPhotos(services);

    expect(listDrafts()).toMatchObject([
      { id: "amara", studyId: "study", ...SIZE, byteCount: 3, isCaptureTimeKnown: false },
    ]);
  });
});
