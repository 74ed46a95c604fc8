import type { FileUri } from "./FileStore";

export type ImageIdentifier = { workspaceId: string; imageId: string };

/** `photo` and `thumbnail` are two sizes of the same `imageId`. */
export type ImageSource = ImageIdentifier & { kind: "drawing" | "photo" | "thumbnail" };

/** The server's images that this device has seen or sent, kept for offline use. */
export type ImageCache = {
  /** Returns null if the image is not on the device. A full photo also serves as its thumbnail. */
  openImage: (source: ImageSource) => Promise<FileUri | null>;
  storeImage: (source: ImageSource, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Moves an uploaded photo's file into the cache, so that it is never downloaded. Idempotent. */
  adoptFile: (image: ImageIdentifier, filePath: string) => Promise<void>;
  deleteImage: (image: ImageIdentifier) => Promise<void>;
  /** Deletes the images of every other workspace. Queued photos and drafts are not affected. */
  retainWorkspaces: (workspaceIds: readonly string[]) => Promise<void>;
};
