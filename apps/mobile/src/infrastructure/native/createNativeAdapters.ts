import { createImageCache } from "../media/imageCache";
import type { PlatformAdapters } from "../PlatformAdapters";
import { createProcessLockManager } from "../processLockManager";
import { NativeDateInput } from "./NativeDateInput";
import { createNativeDocumentPicker } from "./nativeDocumentPicker";
import { NativeDocumentView } from "./NativeDocumentView";
import { computeNativeSha256, createNativeFileStore } from "./nativeFileStore";
import { createNativeImageProcessor } from "./nativeImageProcessor";
import { createNativeKeyValueStorage } from "./nativeKeyValueStorage";
import { createNativePhotoPicker } from "./nativePhotoPicker";
import { createNativePhotoUploader } from "./nativePhotoUploader";
import { createNativeTabChannel } from "./nativeTabChannel";
import { createNativeTokenStore } from "./nativeTokenStore";

export function createNativeAdapters(): PlatformAdapters {
  const fileStore = createNativeFileStore();
  return {
    storage: createNativeKeyValueStorage(),
    tokenStore: createNativeTokenStore(),
    lockManager: createProcessLockManager(),
    tabChannel: createNativeTabChannel(),
    DateInput: NativeDateInput,
    DocumentView: NativeDocumentView,
    documentPicker: createNativeDocumentPicker(),
    fileStore,
    imageCache: createImageCache(fileStore, computeNativeSha256),
    imageProcessor: createNativeImageProcessor(),
    photoPicker: createNativePhotoPicker(),
    photoUploader: createNativePhotoUploader(),
  };
}
