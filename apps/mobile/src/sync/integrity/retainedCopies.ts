import type { StudySummary } from "@hazroom/domain/schemas/study";
import { ApiError, hasErrorCode } from "../../api/ApiError";
import type { RetainedCopy, StudyCheckpoint } from "../../domain/integrity";
import type { CachedStudy } from "../../domain/StudyView";
import { reportDiscrepancy } from "../../services/integrity";
import { listStudies } from "../../services/studies";
import { deleteStudy, loadStudy } from "../cache/studyStorage";
import type { TaskResult } from "../retryScheduler";
import { runWithStudyLock } from "../studyLock";
import type { UserContext } from "../syncContext";
import { readTreeHead, verifySignature } from "./checkpointVerification";

/** Derived from the checkpoint, so that a detection repeated after a crash retains one copy. */
function getCopyId(kind: RetainedCopy["kind"], known: StudyCheckpoint): string {
  const treeSize = readTreeHead(known.checkpoint, known.studyId)?.treeSize ?? 0;
  return [known.studyId, kind, known.epoch, treeSize].join("_");
}

function retainCopy(
  { checkpointStore, getTime }: UserContext,
  kind: RetainedCopy["kind"],
  known: StudyCheckpoint,
  snapshot: CachedStudy | undefined,
): Promise<void> {
  const { studyId, workspaceId, studyTitle, checkpoint } = known;
  const copy: RetainedCopy = {
    id: getCopyId(kind, known),
    kind,
    studyId,
    workspaceId,
    studyTitle,
    checkpoint,
    detectedAt: new Date(getTime()).toISOString(),
    reportState: kind === "discrepancy" ? "pending" : null,
    isAcknowledged: false,
  };
  return checkpointStore.saveRetainedCopy(copy, snapshot);
}

/**
 * Retains the contradicted checkpoint and `snapshot`, and only then adopts `serverCheckpoint`.
 * Returns the new epoch, which invalidates every cached copy of the old history, in other tabs too.
 */
export async function adoptContradictingHistory(
  context: UserContext,
  known: StudyCheckpoint,
  snapshot: CachedStudy | undefined,
  serverCheckpoint: string,
): Promise<number> {
  await retainCopy(context, "discrepancy", known, snapshot);
  const status = await verifySignature(context, serverCheckpoint, known.studyId);
  const epoch = known.epoch + 1;
  await context.checkpointStore.saveCheckpoint({
    ...known,
    epoch,
    checkpoint: serverCheckpoint,
    verifiedCheckpoint: status === "verified" ? serverCheckpoint : null,
    status,
  });
  return epoch;
}

/** A report that this user may not make stays pending for a member of the study's workspace. */
export async function reportPendingDiscrepancies(context: UserContext): Promise<TaskResult> {
  const { apiClient, checkpointStore } = context;
  let isComplete = true;
  for (const { id, studyId, checkpoint, reportState } of checkpointStore.getState()
    .retainedCopies) {
    if (reportState !== "pending") continue;
    try {
      await reportDiscrepancy(apiClient, studyId, checkpoint);
      await checkpointStore.updateRetainedCopy(id, { reportState: "reported" });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === "validation_failed") {
        await checkpointStore.updateRetainedCopy(id, { reportState: "refused" });
      } else if (!hasErrorCode(error, "not_found")) {
        isComplete = false;
      }
    }
  }
  return { isComplete };
}

async function retainVanishedStudy(context: UserContext, known: StudyCheckpoint): Promise<void> {
  const copyId = getCopyId("vanished", known);
  if (context.checkpointStore.getState().retainedCopies.some(({ id }) => id === copyId)) return;
  await retainCopy(context, "vanished", known, await loadStudy(context, known.studyId));
  await deleteStudy(context, known.studyId);
}

/**
 * Lists a workspace's studies and retains those that have left it. Only studies known before the
 * request count, so one created while the request ran raises no alarm.
 */
export async function fetchStudiesAndRetainVanished(
  context: UserContext,
  workspaceId: string,
): Promise<StudySummary[]> {
  const knownCheckpoints = Object.values(context.checkpointStore.getState().checkpointByStudyId);
  const summaries = await listStudies(context.apiClient, workspaceId);
  const listedIds = new Set(summaries.map(({ id }) => id));
  for (const known of knownCheckpoints) {
    if (known.workspaceId !== workspaceId || listedIds.has(known.studyId)) continue;
    if (context.signal.aborted) break;
    await runWithStudyLock(context, known.studyId, () => retainVanishedStudy(context, known)).catch(
      context.reportError,
    );
  }
  return summaries;
}
