import { Platform } from "react-native";
import type { MediaDependencies } from "../domain/MediaDependencies";
import { createImageCache } from "./media/imageCache";
import { computeNativeSha256, createNativeFileStore } from "./native/nativeFileStore";
import { createNativeImageProcessor } from "./native/nativeImageProcessor";
import { createNativePhotoPicker } from "./native/nativePhotoPicker";
import { createNativePhotoUploader } from "./native/nativePhotoUploader";
import { computeWebSha256, createWebFileStore } from "./web/webFileStore";
import { createWebImageProcessor } from "./web/webImageProcessor";
import { createWebPhotoPicker } from "./web/webPhotoPicker";
import { createWebPhotoUploader } from "./web/webPhotoUploader";

export function createMediaDependencies(): MediaDependencies {
  if (Platform.OS === "web") {
    const fileStore = createWebFileStore();
    return {
      fileStore,
      imageCache: createImageCache(fileStore, computeWebSha256),
      imageProcessor: createWebImageProcessor(),
      photoPicker: createWebPhotoPicker(),
      photoUploader: createWebPhotoUploader(fileStore),
    };
  }
  const fileStore = createNativeFileStore();
  return {
    fileStore,
    imageCache: createImageCache(fileStore, computeNativeSha256),
    imageProcessor: createNativeImageProcessor(),
    photoPicker: createNativePhotoPicker(),
    photoUploader: createNativePhotoUploader(),
  };
}
