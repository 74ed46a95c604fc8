import type { Readable } from "node:stream";

/** The caller must consume or destroy `stream`. */
export type OpenedFile = { stream: Readable; byteCount: number };

/** Holds photos, drawings and exports. A key is a relative path that the server generates. */
export type FileStorage = {
  /** Replaces the file atomically, and resolves once it is durable. */
  writeFile: (key: string, content: Uint8Array | AsyncIterable<Uint8Array>) => Promise<void>;
  /** Returns null if no file has `key`. */
  openFile: (key: string) => Promise<OpenedFile | null>;
  /** Succeeds if no file has `key`. */
  deleteFile: (key: string) => Promise<void>;
  /** Deletes what interrupted writes have left, unless it was modified since `time`. */
  deletePartialFiles: (time: Date) => Promise<void>;
  /** Lists the keys that start with `keyPrefix` and have no further slash. */
  listKeys: (keyPrefix: string) => Promise<string[]>;
};
