import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from "idb";
import { MissingFileError, type FileStore } from "../../domain/FileStore";

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

type WritableStore = IDBPObjectStore<FileSchema, ["files"], "files", "readwrite">;

export type WebFileStore = FileStore & {
  /** Throws MissingFileError if `path` does not exist. */
  readBlob: (path: string) => Promise<Blob>;
};

/** Web Crypto is unavailable on a plain HTTP origin, such as a server on a plant network. */
export function computeWebSha256(bytes: Uint8Array): Promise<string> {
  return Promise.resolve(bytesToHex(sha256(bytes)));
}

export async function readBlobUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function getDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

export function createWebFileStore(): WebFileStore {
  let connection: Promise<IDBPDatabase<FileSchema>> | null = null;

  function getDatabase(): Promise<IDBPDatabase<FileSchema>> {
    connection ??= openDB<FileSchema>("hazroom-files", 1, {
      upgrade: (database) => void database.createObjectStore("files"),
      terminated: () => (connection = null),
    });
    return connection;
  }

  /** Resolves once the transaction has been flushed to the disk. */
  async function updateFiles(update: (store: WritableStore) => Promise<unknown>): Promise<void> {
    const database = await getDatabase();
    const transaction = database.transaction("files", "readwrite", { durability: "strict" });
    await Promise.all([update(transaction.store), transaction.done]);
  }

  async function readBlob(path: string): Promise<Blob> {
    const blob = await (await getDatabase()).get("files", path);
    if (blob === undefined) throw new MissingFileError(path);
    return blob;
  }

  return {
    readBlob,

    async importFile(temporaryUri, path) {
      const blob = await readBlobUri(temporaryUri);
      URL.revokeObjectURL(temporaryUri);
      await updateFiles((store) => store.put(blob, path));
    },

    writeFile: (path, bytes) => updateFiles((store) => store.put(new Blob([bytes]), path)),

    moveFile: (sourcePath, targetPath) =>
      updateFiles(async (store) => {
        const blob = await store.get(sourcePath);
        if (blob === undefined) return;
        await store.put(blob, targetPath);
        await store.delete(sourcePath);
      }),

    async computeDigest(path) {
      const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
      return { sha256: await computeWebSha256(bytes), byteCount: bytes.length };
    },

    async openUri(path) {
      const blob = await (await getDatabase()).get("files", path);
      if (blob === undefined) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async listNames(directory) {
      const paths = await (await getDatabase()).getAllKeys("files", getDirectoryRange(directory));
      return [...new Set(paths.flatMap((path) => path.slice(directory.length + 1).split("/", 1)))];
    },

    deleteFile: (path) => updateFiles((store) => store.delete(path)),

    deleteDirectory: (directory) =>
      updateFiles((store) => store.delete(getDirectoryRange(directory))),
  };
}
