import type { Payload } from "./event";

const SHA256_HEX = /^[0-9a-f]{64}$/;

/** A file whose hash a record holds. `entryName` is null for a file that bundles omit. */
export type LoggedFile = { storageKey: string; sha256: string; entryName: string | null };

/** Returns the file that must exist for a record in this state, or null. */
export function getLoggedFile({
  recordType,
  record,
}: Pick<Payload, "recordType" | "record">): LoggedFile | null {
  const { sha256 } = record;
  const storageKey = recordType === "export" ? record.fileKey : record.storageKey;
  if (typeof storageKey !== "string" || typeof sha256 !== "string") return null;
  if (!SHA256_HEX.test(sha256) || typeof record.redactReason === "string") return null;
  if (recordType === "export") {
    return record.state === "ready" ? { storageKey, sha256, entryName: null } : null;
  }
  const extension = record.mediaType === "image/png" ? "png" : "jpg";
  return { storageKey, sha256, entryName: `files/${sha256}.${extension}` };
}
