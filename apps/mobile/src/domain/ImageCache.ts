import type { FileUri } from "./FileStore";

export type ImageIdentifier = { workspaceId: string; imageId: string };

export type ImageSource = ImageIdentifier & {
  /** `photo` and `thumbnail` are two sizes of the same `imageId`. */
  kind: "drawing" | "photo" | "thumbnail";
  /** The hash in the image's record, which a download must match. */
  sha256?: string;
  /** The FileStore path of a photo that may not have been uploaded yet. */
  queuedPath?: string;
};

/** The server's images that this device has seen or sent, kept for offline use. */
export type ImageCache = {
  /** Returns null if the image is not on the device. A full photo also serves as its thumbnail. */
  openImage: (source: ImageSource) => Promise<FileUri | null>;
  /** Throws ImageMismatchError if `bytes` do not have `source.sha256`. */
  storeImage: (source: ImageSource, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Moves an uploaded photo's file into the cache, so that it is never downloaded. Idempotent. */
  adoptFile: (image: ImageIdentifier, filePath: string) => Promise<void>;
  deleteImage: (image: ImageIdentifier) => Promise<void>;
  /** Deletes the images of every other workspace. Queued photos and drafts are not affected. */
  retainWorkspaces: (workspaceIds: readonly string[]) => Promise<void>;
};

export class ImageMismatchError extends Error {
  constructor(imageId: string) {
    super(`The bytes of imageId ${imageId} do not match the recorded sha256`);
    this.name = "ImageMismatchError";
  }
}
