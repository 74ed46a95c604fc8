import { DomainError } from "@hazroom/domain/errors";
import { createDirectoryStorage } from "./directoryStorage";
import type { FileStorage } from "./FileStorage";
import type { S3Settings } from "./s3Storage";

export type StorageSettings =
  { kind: "directory"; directory: string } | ({ kind: "s3" } & S3Settings);

/** A 503 makes a device wait and send again without using up a photo's retries. */
function throwUnavailableError(cause: unknown): never {
  throw Object.assign(new DomainError("unavailable", "The file storage request failed"), { cause });
}

export async function createFileStorage(settings: StorageSettings): Promise<FileStorage> {
  // The AWS SDK is large, so a server that stores files in a directory never loads it.
  const storage =
    settings.kind === "s3"
      ? (await import("./s3Storage")).createS3Storage(settings)
      : createDirectoryStorage(settings.directory);

  return {
    writeFile: (key, source) => storage.writeFile(key, source).catch(throwUnavailableError),
    openFile: (key) => storage.openFile(key).catch(throwUnavailableError),
    listKeys: (keyPrefix) => storage.listKeys(keyPrefix).catch(throwUnavailableError),
    deletePartialFiles: (time) => storage.deletePartialFiles(time).catch(throwUnavailableError),
    deleteFile: (key) => storage.deleteFile(key).catch(throwUnavailableError),
  };
}
