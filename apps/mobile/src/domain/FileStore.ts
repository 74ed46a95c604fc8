export type FileDigest = { sha256: string; byteCount: number };

/** An address that an image view can load until `release` is called. */
export type FileUri = { uri: string; release: () => void };

/**
 * Durable files on the device. Every path is relative, because iOS moves the app's container on
 * each update. A write either completes or leaves nothing at its path.
 */
export type FileStore = {
  /** Takes ownership of the temporary file at `temporaryUri`. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  writeFile: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Does nothing if `sourcePath` does not exist. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Throws MissingFileError if `path` does not exist. */
  computeDigest: (path: string) => Promise<FileDigest>;
  /** Returns null if `path` does not exist. */
  openUri: (path: string) => Promise<FileUri | null>;
  /** Returns the names of the files and directories directly inside `directory`. */
  listNames: (directory: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
};

export class MissingFileError extends Error {
  constructor(path: string) {
    super(`No stored file has path ${path}`);
    this.name = "MissingFileError";
  }
}
