import { hash } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { DomainError } from "@hazroom/domain/errors";
import type { Photo } from "@hazroom/domain/schemas/photo";
import pLimit from "p-limit";
import type { FileStorage } from "../../infrastructure/storage/FileStorage";
import { readTemporaryFile } from "../../infrastructure/temporaryFile";
import { decodePhoto } from "./decodePhoto";
import { getThumbnailKey } from "./storageKeys";

type PhotoImage = Pick<Photo, "width" | "height" | "byteCount" | "thumbnailSha256">;

/** Further uploads wait in their temporary files, so a burst of them takes no more memory. */
const MAX_PHOTOS_IN_MEMORY = 8;

const limitConcurrency = pLimit(MAX_PHOTOS_IN_MEMORY);

/** Never rejects: a file that no record names does no harm, and a redaction erases it too. */
export async function deletePhotoFiles(
  fileStorage: FileStorage,
  storageKey: string,
): Promise<void> {
  await Promise.allSettled([storageKey, getThumbnailKey(storageKey)].map(fileStorage.deleteFile));
}

/** Checks an uploaded photo, and stores it with its thumbnail. If either write fails, neither stays. */
export function storePhotoFiles(
  fileStorage: FileStorage,
  storageKey: string,
  upload: FileHandle,
  expectedSha256: string,
): Promise<PhotoImage> {
  return limitConcurrency(async () => {
    const bytes = await readTemporaryFile(upload);
    const sha256 = hash("sha256", bytes);
    if (sha256 !== expectedSha256) {
      throw new DomainError(
        "checksum_mismatch",
        `file has SHA-256 ${sha256}, not ${expectedSha256}`,
      );
    }
    const { width, height, thumbnail } = await decodePhoto(bytes);

    const fileWrites = [
      fileStorage.writeFile(storageKey, bytes),
      fileStorage.writeFile(getThumbnailKey(storageKey), thumbnail),
    ];
    await Promise.all(fileWrites).catch(async (error: unknown) => {
      await Promise.allSettled(fileWrites);
      await deletePhotoFiles(fileStorage, storageKey);
      throw error;
    });
    return { width, height, byteCount: bytes.length, thumbnailSha256: hash("sha256", thumbnail) };
  });
}
