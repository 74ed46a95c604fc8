// Later releases of zip.js contain an `import()` of a variable, which Hermes cannot compile.
import { Reader, ZipReader } from "@zip.js/zip.js/lib/zip-core-native.js";
import type { BundleEntry } from "./bundleFormat";

/** Gives an entry a second name, which only some tools use. A bundle's names are all ASCII. */
const UNICODE_PATH_FIELD = 0x7075;

/** Random access to a file, so that a bundle of any size is read in constant memory. */
export type ByteSource = {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
};

class ByteSourceReader extends Reader<ByteSource> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.byteCount;
  }

  /** `offset` and `length` come from the archive's headers, so they are bounded here. */
  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    if (offset < 0 || offset > this.size) {
      throw new RangeError(`offset ${offset} is outside a file of ${this.size} bytes`);
    }
    return this.source.readBytes(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/**
 * Lists the files of a ZIP archive. Rejects an archive that another tool could read differently:
 * duplicate names, data before or after it, or local headers that contradict its directory.
 */
export async function listZipEntries(source: ByteSource): Promise<BundleEntry[]> {
  const reader = new ZipReader(new ByteSourceReader(source), {
    strictness: "strict",
    useWebWorkers: false,
  });
  const entries = await reader.getEntries();
  if (entries.some((entry) => entry.extraField?.has(UNICODE_PATH_FIELD))) {
    throw new Error("an entry has a Unicode Path extra field");
  }
  return entries
    .filter((entry) => !entry.filename.endsWith("/") || entry.uncompressedSize > 0)
    .map((entry) => ({
      name: entry.filename,
      byteCount: entry.uncompressedSize,
      readChunks: async (onChunk) => {
        if (entry.directory) throw new Error(`entry ${entry.filename} is marked as a directory`);
        await entry.getData(new WritableStream<Uint8Array>({ write: (chunk) => onChunk(chunk) }));
      },
    }));
}
