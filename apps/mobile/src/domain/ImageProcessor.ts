export type ImageSize = { width: number; height: number };

/** `uri` is a temporary file for FileStore.importFile. */
export type ProcessedImage = ImageSize & { uri: string };

export type ImageProcessor = {
  /**
   * Encodes the image as an upright JPEG within the photo limits, on white and without metadata.
   * Throws UnreadableImageError if the platform cannot decode it.
   */
  processImage: (uri: string) => Promise<ProcessedImage>;
  measureImage: (uri: string) => Promise<ImageSize>;
};

export class UnreadableImageError extends Error {
  constructor(cause: unknown) {
    super("The image could not be decoded", { cause });
    this.name = "UnreadableImageError";
  }
}
