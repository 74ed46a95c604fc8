import { verifyConsistencyProof } from "@hazroom/audit-log/proof";
import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import type { CachedStudy } from "../../domain/StudyView";
import { nobleCrypto } from "../../services/auditCrypto";
import { fetchChanges } from "../../services/studies";
import { readTreeHead } from "../integrity/checkpointVerification";
import { adoptContradictingHistory } from "../integrity/retainedCopies";
import type { UserContext } from "../syncContext";
import { mergeChanges } from "./mergeChanges";

type Download =
  { isConsistent: true; pages: StudyChanges[] } | { isConsistent: false; serverCheckpoint: string };

/** Each page must prove that its log extends the checkpoint named in its request. */
async function fetchPages(
  { apiClient }: UserContext,
  studyId: string,
  afterSequence: number,
  knownCheckpoint: string | undefined,
): Promise<Download> {
  const pages: StudyChanges[] = [];
  let knownHead = readTreeHead(knownCheckpoint, studyId);
  do {
    const page = await fetchChanges(apiClient, studyId, {
      afterSequence: pages.at(-1)?.sequence ?? afterSequence,
      fromTreeSize: knownHead?.treeSize,
    });
    // An unreadable checkpoint contradicts nothing. The signature check reports it.
    const serverHead = readTreeHead(page.checkpoint, studyId);
    if (
      knownHead &&
      serverHead &&
      !verifyConsistencyProof(knownHead, serverHead, page.consistencyProof ?? [], nobleCrypto)
    ) {
      return { isConsistent: false, serverCheckpoint: page.checkpoint };
    }
    knownHead = serverHead ?? knownHead;
    pages.push(page);
  } while (pages.at(-1)?.hasMore);
  return { isConsistent: true, pages };
}

/**
 * Brings `loadedStudy` up to date without publishing it. If the server's log contradicts the
 * device's checkpoint, it retains the copy and starts from sequence 0. Needs the study's lock.
 */
export async function downloadStudy(
  context: UserContext,
  studyId: string,
  loadedStudy: CachedStudy | undefined,
): Promise<CachedStudy> {
  const known = await context.checkpointStore.readCheckpoint(studyId);
  let epoch = known?.epoch ?? 0;
  let base = loadedStudy?.epoch === epoch ? loadedStudy : undefined;

  // Records that came with an invalid signature put the cache ahead of the stored checkpoint.
  const getTreeSize = (checkpoint?: string): number =>
    readTreeHead(checkpoint, studyId)?.treeSize ?? 0;
  const newest = getTreeSize(base?.checkpoint) > getTreeSize(known?.checkpoint) ? base : known;

  let download = await fetchPages(context, studyId, base?.sequence ?? 0, newest?.checkpoint);
  if (!download.isConsistent && known) {
    epoch = await adoptContradictingHistory(context, known, base, download.serverCheckpoint);
    base = undefined;
    download = await fetchPages(context, studyId, 0, download.serverCheckpoint);
  }
  if (!download.isConsistent) {
    throw new Error(`The log of study ${studyId} was rewritten during one download`);
  }

  const cachedStudy = mergeChanges(base, download.pages, epoch);
  const { workspaceId } = cachedStudy.study;
  for (const photo of download.pages.flatMap((page) => page.photos)) {
    if (photo.redactReason === null) continue;
    await context.imageCache.deleteImage({ workspaceId, imageId: photo.id });
  }
  return cachedStudy;
}
