import type { Payload } from "./event";

const SHA256_HEX = /^[0-9a-f]{64}$/;

/** A file whose hash a record holds. */
export type LoggedFile = {
  storageKey: string;
  sha256: string;
  /** Absent for an export, which bundles omit. */
  entryName?: string;
  /** The hash of a photo's thumbnail, which bundles omit too. */
  thumbnailSha256?: string;
};

export type FileFault = "file_missing" | "file_altered";

/** `actualSha256` is null for a file that is absent or unreadable. */
export function compareFileHash(
  expectedSha256: string,
  actualSha256: string | null,
): FileFault | null {
  if (actualSha256 === null) return "file_missing";
  return actualSha256 === expectedSha256 ? null : "file_altered";
}

/** Returns the file that must exist for a record in this state, or null. */
export function getLoggedFile({
  recordType,
  record,
}: Pick<Payload, "recordType" | "record">): LoggedFile | null {
  const { sha256, thumbnailSha256 } = record;
  const storageKey = recordType === "export" ? record.fileKey : record.storageKey;
  if (typeof storageKey !== "string" || typeof sha256 !== "string") return null;
  if (!SHA256_HEX.test(sha256) || typeof record.redactReason === "string") return null;
  if (recordType === "export") {
    return record.state === "ready" ? { storageKey, sha256 } : null;
  }
  const extension = record.mediaType === "image/png" ? "png" : "jpg";
  const file = { storageKey, sha256, entryName: `files/${sha256}.${extension}` };
  return typeof thumbnailSha256 === "string" ? { ...file, thumbnailSha256 } : file;
}
