import { hex, utf8 } from "@scure/base";
import type { BundleEntry } from "./bundleFormat";
import { concatenateBytes } from "./bytes";
import type { AuditCrypto } from "./crypto";

/** The largest genuine event, a sign-off that lists 100,000 open items, is under 10 MB. */
const MAX_LINE_BYTES = 32_000_000;
const MAX_TEXT_ENTRY_BYTES = 100_000;
const NEWLINE = 0x0a;

/** Returns null for invalid UTF-8. A byte order mark is kept. */
function decodeUtf8(chunks: readonly Uint8Array[]): string | null {
  try {
    return utf8.encode(chunks.length === 1 && chunks[0] ? chunks[0] : concatenateBytes(chunks));
  } catch {
    return null;
  }
}

/** Returns whether `entry` was read to its end. */
function readEntry(entry: BundleEntry, onChunk: (chunk: Uint8Array) => void): Promise<boolean> {
  return entry.readChunks(onChunk).then(
    () => true,
    () => false,
  );
}

/** Returns null for an entry that is damaged, oversized or not UTF-8. */
export async function readTextEntry(entry: BundleEntry): Promise<string | null> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const isRead = await readEntry(entry, (chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_TEXT_ENTRY_BYTES) {
      throw new RangeError(`${entry.name} exceeds MAX_TEXT_ENTRY_BYTES ${MAX_TEXT_ENTRY_BYTES}`);
    }
    chunks.push(chunk);
  });
  return isRead ? decodeUtf8(chunks) : null;
}

/**
 * Calls `onLine` for each line, with null for one that is not UTF-8 or lacks its newline, until it
 * returns false. Returns whether every line was read.
 */
export async function readLines(
  entry: BundleEntry,
  onLine: (line: string | null) => boolean,
): Promise<boolean> {
  let lineChunks: Uint8Array[] = [];
  let lineByteCount = 0;
  const isRead = await readEntry(entry, (chunk) => {
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end !== -1; end = chunk.indexOf(NEWLINE, start)) {
      const line = decodeUtf8([...lineChunks, chunk.subarray(start, end)]);
      if (!onLine(line)) throw new Error(`reading ${entry.name} was canceled`);
      lineChunks = [];
      lineByteCount = 0;
      start = end + 1;
    }
    if (start === chunk.length) return;
    lineChunks.push(chunk.subarray(start));
    lineByteCount += chunk.length - start;
    if (lineByteCount > MAX_LINE_BYTES) {
      throw new RangeError(`a line of ${entry.name} exceeds MAX_LINE_BYTES ${MAX_LINE_BYTES}`);
    }
  });
  if (isRead && lineByteCount > 0) onLine(null);
  return isRead;
}

/** Returns the hex SHA-256 of `entry`, or null if it is damaged. */
export async function hashEntry(entry: BundleEntry, crypto: AuditCrypto): Promise<string | null> {
  const hasher = crypto.createSha256();
  const isRead = await readEntry(entry, (chunk) => void hasher.update(chunk));
  return isRead ? hex.encode(hasher.digest()) : null;
}
