import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { MissingFileError, type FileStore } from "../../domain/FileStore";

export async function computeNativeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

/** Resolves a FileStore path against the current container. Throws MissingFileError. */
export function getStoredFile(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) throw new MissingFileError(path);
  return file;
}

export function createTemporaryFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file;
}

/** `delete` throws on both platforms when nothing exists at the path. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The cache and documents directories share a volume, so the move is one atomic rename. */
async function moveToStore(source: File, path: string): Promise<void> {
  const target = new File(Paths.document, path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

/** Reports the outcome of one of the library's synchronous calls as a promise. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createNativeFileStore(): FileStore {
  return {
    importFile: async (temporaryUri, path) => moveToStore(new File(temporaryUri), path),

    writeFile: async (path, bytes) => moveToStore(createTemporaryFile(bytes), path),

    async moveFile(sourcePath, targetPath) {
      const source = new File(Paths.document, sourcePath);
      if (source.exists) await moveToStore(source, targetPath);
    },

    async computeDigest(path) {
      const bytes = await getStoredFile(path).bytes();
      return { sha256: await computeNativeSha256(bytes), byteCount: bytes.length };
    },

    openUri: (path) =>
      runAsync(() => {
        const file = new File(Paths.document, path);
        return file.exists ? { uri: file.uri, release: () => undefined } : null;
      }),

    listNames: (path) =>
      runAsync(() => {
        const directory = new Directory(Paths.document, path);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
      }),

    deleteFile: (path) => runAsync(() => deleteIfPresent(new File(Paths.document, path))),

    deleteDirectory: (path) => runAsync(() => deleteIfPresent(new Directory(Paths.document, path))),
  };
}
