export const BUNDLE_VERSION = 1;

export const BUNDLE_ENTRY_NAMES = {
  manifest: "manifest.json",
  checkpoint: "checkpoint.txt",
  events: "events.jsonl",
  readme: "README.txt",
} as const;

/** Not signed: its keys identify the signer, and are never a reason to trust it. */
export type BundleManifest = { version: number; studyId: string; verifierKeys: string[] };

/** A file of a bundle. `readChunks` rejects if the entry is damaged or `onChunk` throws. */
export type BundleEntry = {
  name: string;
  byteCount: number;
  readChunks: (onChunk: (chunk: Uint8Array) => void | Promise<void>) => Promise<void>;
};
