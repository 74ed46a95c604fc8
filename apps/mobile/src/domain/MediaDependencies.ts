import type { FileStore } from "./FileStore";
import type { ImageCache } from "./ImageCache";
import type { ImageProcessor } from "./ImageProcessor";
import type { PhotoPicker } from "./PhotoPicker";
import type { PhotoUploader } from "./PhotoUploader";

export type MediaDependencies = {
  fileStore: FileStore;
  imageCache: ImageCache;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  photoUploader: PhotoUploader;
};
