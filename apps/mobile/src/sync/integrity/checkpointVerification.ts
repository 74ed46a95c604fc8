import { getLogOrigin, openCheckpoint, parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import { AuditLogError } from "@hazroom/audit-log/errors";
import { parseVerifierKey } from "@hazroom/audit-log/keys";
import type { TreeHead } from "@hazroom/audit-log/merkle";
import type { StudyCheckpoint } from "../../domain/integrity";
import type { CachedStudy } from "../../domain/StudyView";
import { nobleCrypto } from "../../services/auditCrypto";
import { fetchVerifierKeys } from "../../services/integrity";
import { runWithStudyLock } from "../studyLock";
import type { SyncContext } from "../syncContext";

type SignatureStatus = StudyCheckpoint["status"];

/** Returns undefined unless `checkpoint` is well formed and belongs to the study. Needs no key. */
export function readTreeHead(
  checkpoint: string | undefined,
  studyId: string,
): TreeHead | undefined {
  try {
    const head = parseCheckpoint(checkpoint ?? "");
    return head.origin === getLogOrigin("study", studyId) ? head : undefined;
  } catch (error) {
    if (error instanceof AuditLogError) return undefined;
    throw error;
  }
}

function checkSignature(checkpoint: string, studyId: string, keys: string[]): SignatureStatus {
  try {
    const verifierKeys = keys.map((key) => parseVerifierKey(key, nobleCrypto));
    openCheckpoint(checkpoint, getLogOrigin("study", studyId), verifierKeys, nobleCrypto);
    return "verified";
  } catch (error) {
    if (!(error instanceof AuditLogError)) throw error;
    return error.code === "key_unknown" ? "key_unknown" : "signature_invalid";
  }
}

/** Trust on first use: a device pins the keys that the server publishes at its first sign-in. */
export async function ensureKeysPinned({ apiClient, checkpointStore }: SyncContext): Promise<void> {
  if (checkpointStore.getState().signingKeys.pinnedKeys.length > 0) return;
  const pinnedKeys = await fetchVerifierKeys(apiClient);
  await checkpointStore.updateSigningKeys((keys) =>
    keys.pinnedKeys.length > 0 ? keys : { ...keys, pinnedKeys },
  );
}

/** Checks against the pinned keys. A published key that signed instead is queued for the user. */
export async function verifySignature(
  { apiClient, checkpointStore }: SyncContext,
  checkpoint: string,
  studyId: string,
): Promise<SignatureStatus> {
  const { pinnedKeys, newKeys, declinedKeys } = checkpointStore.getState().signingKeys;
  const status = checkSignature(checkpoint, studyId, pinnedKeys);
  const isSigner = (key: string): boolean =>
    checkSignature(checkpoint, studyId, [key]) === "verified";
  if (status !== "key_unknown" || [...newKeys, ...declinedKeys].some(isSigner)) return status;

  const publishedKeys = await fetchVerifierKeys(apiClient).catch(() => null);
  if (!publishedKeys) return "key_unknown";
  const signerKey = publishedKeys.find(isSigner);
  if (signerKey === undefined) return "signature_invalid";
  await checkpointStore.updateSigningKeys((keys) =>
    Object.values(keys).flat().includes(signerKey)
      ? keys
      : { ...keys, newKeys: [...keys.newKeys, signerKey] },
  );
  return "key_unknown";
}

/**
 * Replaces the study's checkpoint with the one of `cachedStudy`, whose consistency the download has
 * proved, unless its signature is invalid. Returns whether it was stored. Needs the study's lock.
 */
export async function recordCheckpoint(
  context: SyncContext,
  { study, checkpoint, epoch }: CachedStudy,
): Promise<boolean> {
  const known = await context.checkpointStore.readCheckpoint(study.id);
  const status =
    checkpoint === known?.verifiedCheckpoint
      ? "verified"
      : await verifySignature(context, checkpoint, study.id);
  return context.checkpointStore.saveCheckpoint({
    studyId: study.id,
    workspaceId: study.workspaceId,
    studyTitle: study.title,
    epoch,
    checkpoint: status === "signature_invalid" && known ? known.checkpoint : checkpoint,
    verifiedCheckpoint: status === "verified" ? checkpoint : (known?.verifiedCheckpoint ?? null),
    status,
    checkedAt: new Date(context.getTime()).toISOString(),
  });
}

/** Records the user's answer about a new key, and verifies what a newly pinned one has signed. */
export async function decideSigningKey(
  context: SyncContext,
  key: string,
  decision: "pinnedKeys" | "declinedKeys",
): Promise<void> {
  const { checkpointStore } = context;
  const omitKey = (keys: string[]): string[] => keys.filter((otherKey) => otherKey !== key);
  await checkpointStore.updateSigningKeys((keys) => ({
    pinnedKeys: keys.pinnedKeys,
    newKeys: omitKey(keys.newKeys),
    declinedKeys: omitKey(keys.declinedKeys),
    [decision]: [...omitKey(keys[decision]), key],
  }));
  if (decision === "declinedKeys") return;

  for (const { studyId, status } of Object.values(checkpointStore.getState().checkpointByStudyId)) {
    if (status !== "key_unknown") continue;
    await runWithStudyLock(context, studyId, async () => {
      const known = await checkpointStore.readCheckpoint(studyId);
      if (!known || checkSignature(known.checkpoint, studyId, [key]) !== "verified") return;
      const verifiedCheckpoint = known.checkpoint;
      await checkpointStore.saveCheckpoint({ ...known, verifiedCheckpoint, status: "verified" });
    });
  }
}
