import { BUNDLE_ENTRY_NAMES, BUNDLE_VERSION, type BundleEntry } from "./bundleFormat";
import { readTextEntry } from "./bundleReader";
import { getLogOrigin, type SignedCheckpoint, tryOpenCheckpoint } from "./checkpoint";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import { isJsonObject, parseJson } from "./eventText";
import type { VerificationFailure } from "./failures";
import { parseVerifierKey, type VerifierKey } from "./keys";

/** What a bundle's manifest and checkpoint state, once the checkpoint's signature is verified. */
export type BundleHeader = {
  studyId: string;
  checkpoint: SignedCheckpoint;
  /** The trusted keys, then the manifest's. */
  knownKeys: VerifierKey[];
  eventsEntry: BundleEntry;
};

function parseManifestKeys(texts: unknown, crypto: AuditCrypto): VerifierKey[] | null {
  if (!Array.isArray(texts) || !texts.every((text) => typeof text === "string")) return null;
  try {
    return texts.map((text) => parseVerifierKey(text, crypto));
  } catch {
    return null;
  }
}

/** Returns a failure if the bundle cannot be examined any further. */
export async function readBundleHeader(
  entryByName: ReadonlyMap<string, BundleEntry>,
  trustedKeys: readonly VerifierKey[],
  crypto: AuditCrypto,
): Promise<BundleHeader | VerificationFailure> {
  const names = BUNDLE_ENTRY_NAMES;
  const manifestEntry = entryByName.get(names.manifest);
  if (!manifestEntry) return { code: "entry_missing", entryName: names.manifest };
  const manifest = parseJson((await readTextEntry(manifestEntry)) ?? "");
  const { version, studyId, verifierKeys } = isJsonObject(manifest) ? manifest : {};
  if (typeof version === "number" && version > BUNDLE_VERSION) {
    return { code: "version_unsupported" };
  }
  const manifestKeys = parseManifestKeys(verifierKeys, crypto);
  if (version !== BUNDLE_VERSION || typeof studyId !== "string" || !manifestKeys) {
    return { code: "entry_unreadable", entryName: names.manifest };
  }

  const eventsEntry = entryByName.get(names.events);
  if (!eventsEntry) return { code: "entry_missing", entryName: names.events };
  const checkpointEntry = entryByName.get(names.checkpoint);
  if (!checkpointEntry) return { code: "entry_missing", entryName: names.checkpoint };

  const signedNote = (await readTextEntry(checkpointEntry)) ?? "";
  const knownKeys = [...trustedKeys, ...manifestKeys];
  const origin = getLogOrigin("study", studyId);
  const checkpoint = tryOpenCheckpoint(signedNote, origin, knownKeys, crypto);
  if (checkpoint instanceof AuditLogError) return { code: "checkpoint_invalid" };
  return { studyId, checkpoint, knownKeys, eventsEntry };
}
