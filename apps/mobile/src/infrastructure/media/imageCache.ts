import type { FileStore } from "../../domain/FileStore";
import { ImageMismatchError, type ImageCache, type ImageSource } from "../../domain/ImageCache";

const CACHE_DIRECTORY = "images";

function getImagePath({ workspaceId, imageId, kind }: ImageSource): string {
  // The extension only marks the file as an image: each platform's decoder reads the content.
  return `${CACHE_DIRECTORY}/${workspaceId}/${imageId}.${kind}.jpg`;
}

export function createImageCache(
  fileStore: FileStore,
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>,
): ImageCache {
  return {
    async openImage(source) {
      // `queuedPath` comes first: adoptFile moves from it, so the file is found on either side.
      const paths = source.queuedPath === undefined ? [] : [source.queuedPath];
      paths.push(getImagePath(source));
      if (source.kind === "thumbnail") paths.push(getImagePath({ ...source, kind: "photo" }));
      for (const path of paths) {
        const fileUri = await fileStore.openUri(path);
        if (fileUri !== null) return fileUri;
      }
      return null;
    },

    async storeImage(source, bytes) {
      if (source.sha256 !== undefined && source.sha256 !== (await computeSha256(bytes))) {
        throw new ImageMismatchError(source.imageId);
      }
      await fileStore.writeFile(getImagePath(source), bytes);
    },

    adoptFile: (image, filePath) =>
      fileStore.moveFile(filePath, getImagePath({ ...image, kind: "photo" })),

    async deleteImage(image) {
      await fileStore.deleteFile(getImagePath({ ...image, kind: "photo" }));
      await fileStore.deleteFile(getImagePath({ ...image, kind: "thumbnail" }));
    },

    async retainWorkspaces(workspaceIds) {
      for (const workspaceId of await fileStore.listNames(CACHE_DIRECTORY)) {
        if (workspaceIds.includes(workspaceId)) continue;
        await fileStore.deleteDirectory(`${CACHE_DIRECTORY}/${workspaceId}`);
      }
    },
  };
}
