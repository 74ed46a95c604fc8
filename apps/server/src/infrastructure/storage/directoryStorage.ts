import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { FileStorage } from "./FileStorage";

/** Each read is a round trip to the thread pool, and the default of 64 kB makes many of a photo. */
const MAX_READ_BYTES = 512 * 1_024;
const PARTIAL_FILE_SUFFIX = ".tmp";

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== "ENOENT") throw error;
  return null;
}

/** Flushes a file's contents, or a directory's entries, to the disk. */
async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function createDurableDirectory(directory: string): Promise<void> {
  const firstCreatedDirectory = await mkdir(directory, { recursive: true, mode: 0o700 });
  if (firstCreatedDirectory === undefined) return;
  for (
    let entry = directory;
    entry.startsWith(firstCreatedDirectory);
    entry = path.dirname(entry)
  ) {
    await syncPath(path.dirname(entry));
  }
}

async function deletePartialFiles(directory: string, time: Date): Promise<void> {
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) await deletePartialFiles(entryPath, time);
    if (!entry.name.endsWith(PARTIAL_FILE_SUFFIX)) continue;
    const stats = await stat(entryPath).catch(ignoreMissingFile);
    if (stats && stats.mtime < time) await rm(entryPath, { force: true });
  }
}

export function createDirectoryStorage(directory: string): FileStorage {
  const rootDirectory = path.resolve(directory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`key ${JSON.stringify(key)} is outside the storage directory`);
    }
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}${PARTIAL_FILE_SUFFIX}`;
      await createDurableDirectory(path.dirname(filePath));
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncPath(path.dirname(filePath));
    },

    async openFile(key) {
      const handle = await open(resolveKey(key), "r").catch(ignoreMissingFile);
      if (handle === null) return null;
      try {
        const { size } = await handle.stat();
        // Given the end, the stream neither copies its last chunk nor reads again to find no more.
        const options = { end: Math.max(size - 1, 0), highWaterMark: MAX_READ_BYTES };
        return { stream: handle.createReadStream(options), byteCount: size };
      } catch (error) {
        await handle.close();
        throw error;
      }
    },

    async listKeys(keyPrefix) {
      const directoryKey = keyPrefix.slice(0, keyPrefix.lastIndexOf("/") + 1);
      const entries = await readdir(resolveKey(directoryKey), { withFileTypes: true }).catch(
        ignoreMissingFile,
      );
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map((entry) => directoryKey + entry.name)
        .filter((key) => key.startsWith(keyPrefix));
    },

    deletePartialFiles: (time) => deletePartialFiles(rootDirectory, time),

    async deleteFile(key) {
      const filePath = resolveKey(key);
      await rm(filePath, { force: true });
      await syncPath(path.dirname(filePath)).catch(ignoreMissingFile);
    },
  };
}
