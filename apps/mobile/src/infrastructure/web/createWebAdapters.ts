import { createImageCache } from "../media/imageCache";
import type { PlatformAdapters } from "../PlatformAdapters";
import { WebDateInput } from "./WebDateInput";
import { createWebDocumentPicker } from "./webDocumentPicker";
import { WebDocumentView } from "./WebDocumentView";
import { computeWebSha256, createWebFileStore } from "./webFileStore";
import { createWebImageProcessor } from "./webImageProcessor";
import { createWebKeyValueStorage } from "./webKeyValueStorage";
import { createWebLockManager } from "./webLockManager";
import { createWebPhotoPicker } from "./webPhotoPicker";
import { createWebPhotoUploader } from "./webPhotoUploader";
import { createWebTabChannel } from "./webTabChannel";
import { createWebTokenStore } from "./webTokenStore";

export function createWebAdapters(): PlatformAdapters {
  const storage = createWebKeyValueStorage();
  const fileStore = createWebFileStore();
  return {
    storage,
    tokenStore: createWebTokenStore(storage),
    lockManager: createWebLockManager(),
    tabChannel: createWebTabChannel(),
    DateInput: WebDateInput,
    DocumentView: WebDocumentView,
    documentPicker: createWebDocumentPicker(),
    fileStore,
    imageCache: createImageCache(fileStore, computeWebSha256),
    imageProcessor: createWebImageProcessor(),
    photoPicker: createWebPhotoPicker(),
    photoUploader: createWebPhotoUploader(fileStore),
  };
}
