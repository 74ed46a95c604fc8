import { createHash } from "node:crypto";
import { type FileStore, MissingFileError } from "../../src/domain/FileStore";

export type MemoryFileStore = FileStore & {
  bytesByPath: Map<string, Uint8Array<ArrayBuffer>>;
  readFile: (path: string) => Uint8Array<ArrayBuffer>;
};

export function createMemoryFileStore(): MemoryFileStore {
  const bytesByPath = new Map<string, Uint8Array<ArrayBuffer>>();
  const listPaths = (directory: string) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readFile(path: string) {
    const bytes = bytesByPath.get(path);
    if (!bytes) throw new MissingFileError(path);
    return bytes;
  }

  async function moveFile(sourcePath: string, targetPath: string) {
    if (!bytesByPath.has(sourcePath)) return;
    bytesByPath.set(targetPath, readFile(sourcePath));
    bytesByPath.delete(sourcePath);
  }

  return {
    bytesByPath,
    readFile,
    moveFile,
    importFile: moveFile,
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    computeDigest: async (path) => ({
      sha256: createHash("sha256").update(readFile(path)).digest("hex"),
      byteCount: readFile(path).length,
    }),
    openUri: async (path) => (bytesByPath.has(path) ? { uri: path, release: () => {} } : null),
    listNames: async (directory) => [
      ...new Set(
        listPaths(directory).map((path) => path.slice(directory.length + 1).split("/")[0]!),
      ),
    ],
    deleteFile: async (path) => void bytesByPath.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => bytesByPath.delete(path)),
  };
}
