import { BUNDLE_ENTRY_NAMES, type BundleEntry } from "./bundleFormat";
import { type BundleHeader, readBundleHeader } from "./bundleHeader";
import { hashEntry, readLines } from "./bundleReader";
import {
  type Checkpoint,
  parseCheckpoint,
  type SignedCheckpoint,
  tryOpenCheckpoint,
} from "./checkpoint";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import type { AuditEvent } from "./event";
import { parseEventLine } from "./eventText";
import { addFailure, isFailureListFull, type VerificationFailure } from "./failures";
import type { VerifierKey } from "./keys";
import { compareFileHash } from "./loggedFiles";
import { LogVerifier } from "./logVerifier";
import { type ByteSource, listZipEntries } from "./zipEntries";

export type BundleOptions = {
  /** Keys obtained apart from the bundle. With none, the best result is `signer_unconfirmed`. */
  trustedKeys: readonly VerifierKey[];
  /** A signed checkpoint held from before, which the bundle must extend. */
  olderCheckpoint?: string;
  onEvent?: (event: AuditEvent) => void;
  /** Awaited after each chunk, so that a caller can yield to rendering. */
  onProgress?: (fraction: number) => void | Promise<void>;
};

export type BundleContents = {
  studyId: string;
  studyTitle: string | null;
  checkpoint: SignedCheckpoint;
  eventCount: number;
  lastEventAt: string | null;
  fileCount: number;
  redactionCount: number;
  discrepancyEvents: AuditEvent[];
};

export type BundleReport = {
  status: "valid" | "signer_unconfirmed" | "invalid";
  failures: VerificationFailure[];
  /** Null if the archive, its manifest or its checkpoint could not be read. */
  contents: BundleContents | null;
};

function summarizeEvent(contents: BundleContents, event: AuditEvent): void {
  const { recordType, record } = event.payload;
  contents.lastEventAt = event.at;
  if (recordType === "study" && typeof record.title === "string") {
    contents.studyTitle = record.title;
  }
  if (event.action === "photo.redacted") contents.redactionCount += 1;
  if (event.action === "discrepancy.reported") contents.discrepancyEvents.push(event);
}

/** Its holder vouches for an older checkpoint, so its key may be one that is no longer listed. */
function openOlderCheckpoint(
  signedNote: string,
  { checkpoint, knownKeys }: BundleHeader,
  crypto: AuditCrypto,
): Checkpoint | null {
  const result = tryOpenCheckpoint(signedNote, checkpoint.origin, knownKeys, crypto);
  if (!(result instanceof AuditLogError)) return result;
  return result.code === "key_unknown" ? parseCheckpoint(signedNote) : null;
}

async function checkEvents(
  verifier: LogVerifier,
  { eventsEntry, checkpoint }: BundleHeader,
  older: Checkpoint | null,
  onEvent: (event: AuditEvent) => void,
): Promise<void> {
  let isOlderExtended = false;
  const isRead = await readLines(eventsEntry, (line) => {
    const parsed = line === null ? null : parseEventLine(line);
    verifier.addEvent(parsed);
    if (parsed) onEvent(parsed.event);
    if (older && verifier.matchesTreeHead(older)) isOlderExtended = true;
    return !isFailureListFull(verifier.failures);
  });
  if (!isRead) {
    addFailure(verifier.failures, { code: "entry_unreadable", entryName: eventsEntry.name });
  }
  verifier.checkTreeHead(checkpoint);
  if (older && !isOlderExtended) {
    const isAhead = older.treeSize > checkpoint.treeSize;
    const code = isAhead ? "older_checkpoint_ahead" : "older_checkpoint_contradicted";
    addFailure(verifier.failures, { code, toSequence: older.treeSize });
  }
}

/** Checks each logged file and refuses every other entry. Returns the number of files. */
async function checkEntries(
  verifier: LogVerifier,
  entryByName: ReadonlyMap<string, BundleEntry>,
  crypto: AuditCrypto,
): Promise<number> {
  // Identical images share one entry.
  const sha256ByEntryName = new Map<string, Promise<string | null>>();
  await verifier.checkFiles(
    async ({ entryName, sha256 }) => {
      const entry = entryByName.get(entryName ?? "");
      if (!entry) return "file_missing";
      const actualSha256 = sha256ByEntryName.get(entry.name) ?? hashEntry(entry, crypto);
      sha256ByEntryName.set(entry.name, actualSha256);
      return compareFileHash(sha256, await actualSha256);
    },
    ["export"],
  );
  const fixedEntryNames: string[] = Object.values(BUNDLE_ENTRY_NAMES);
  for (const entryName of entryByName.keys()) {
    if (sha256ByEntryName.has(entryName) || fixedEntryNames.includes(entryName)) continue;
    addFailure(verifier.failures, { code: "entry_unexpected", entryName });
  }
  return sha256ByEntryName.size;
}

function trackProgress(
  entries: readonly BundleEntry[],
  onProgress: BundleOptions["onProgress"],
): BundleEntry[] {
  const totalByteCount = entries.reduce((byteCount, entry) => byteCount + entry.byteCount, 0);
  let readByteCount = 0;
  return entries.map((entry) => ({
    ...entry,
    readChunks: (onChunk) =>
      entry.readChunks(async (chunk) => {
        await onChunk(chunk);
        readByteCount += chunk.length;
        await onProgress?.(readByteCount / totalByteCount);
      }),
  }));
}

/** Verifies the files of a bundle, whose names must be distinct. Never rejects on bad content. */
export async function verifyBundleEntries(
  entries: readonly BundleEntry[],
  { trustedKeys, olderCheckpoint, onEvent, onProgress }: BundleOptions,
  crypto: AuditCrypto,
): Promise<BundleReport> {
  const entryByName = new Map(
    trackProgress(entries, onProgress).map((entry) => [entry.name, entry]),
  );
  const header = await readBundleHeader(entryByName, trustedKeys, crypto);
  if ("code" in header) return { status: "invalid", failures: [header], contents: null };

  const { studyId, checkpoint } = header;
  const verifier = new LogVerifier(studyId, crypto);
  const { failures } = verifier;
  const isSignerTrusted = trustedKeys.includes(checkpoint.verifierKey);
  if (trustedKeys.length > 0 && !isSignerTrusted)
    addFailure(failures, { code: "signer_untrusted" });
  const older =
    olderCheckpoint === undefined ? null : openOlderCheckpoint(olderCheckpoint, header, crypto);
  if (olderCheckpoint !== undefined && !older) {
    addFailure(failures, { code: "older_checkpoint_invalid" });
  }

  const contents: BundleContents = {
    studyId,
    studyTitle: null,
    checkpoint,
    eventCount: 0,
    lastEventAt: null,
    fileCount: 0,
    redactionCount: 0,
    discrepancyEvents: [],
  };
  await checkEvents(verifier, header, older, (event) => {
    summarizeEvent(contents, event);
    onEvent?.(event);
  });
  contents.eventCount = verifier.eventCount;
  contents.fileCount = await checkEntries(verifier, entryByName, crypto);

  if (failures.length > 0) return { status: "invalid", failures, contents };
  return { status: isSignerTrusted ? "valid" : "signer_unconfirmed", failures, contents };
}

/** Verifies an evidence bundle's ZIP file. Never rejects on bad content. */
export async function verifyBundle(
  source: ByteSource,
  options: BundleOptions,
  crypto: AuditCrypto,
): Promise<BundleReport> {
  const entries = await listZipEntries(source).catch(() => null);
  if (entries) return verifyBundleEntries(entries, options, crypto);
  return { status: "invalid", failures: [{ code: "bundle_malformed" }], contents: null };
}
