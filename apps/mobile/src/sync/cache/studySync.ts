import { CancelledError } from "@tanstack/react-query";
import { hasErrorCode } from "../../api/ApiError";
import { invalidateAfterChange } from "../../api/queryClient";
import type { CachedStudy } from "../../domain/StudyView";
import { ensureKeysPinned, recordCheckpoint } from "../integrity/checkpointVerification";
import {
  removeCachedItems,
  removeUncacheableItems,
  requeueLostItems,
} from "../outbox/confirmedItems";
import type { OutboxRepository } from "../outbox/outboxRepository";
import type { TaskResult } from "../retryScheduler";
import { runWithStudyLock } from "../studyLock";
import type { UserContext } from "../syncContext";
import { downloadStudy } from "./downloadStudy";
import { getCachedStudy, getStudyQueryKey, getStudyQueryOptions } from "./studyQueries";
import { loadStudy, storeStudy } from "./studyStorage";

/** Lets the screen draw new records before they are verified and stored. */
const RENDER_DELAY_MS = 20;

export type StudySync = {
  /** The query function of a study. */
  fetchStudy: (studyId: string) => Promise<CachedStudy>;
  /**
   * Resolves after a fetch that started after the call, or a running one that advanced the cache
   * to `sequence`. The result is that fetch's error, or null.
   */
  refreshStudy: (studyId: string, sequence?: number) => Promise<Error | null>;
  /** Fetches each study that has confirmed items, which takes them out of the outbox. */
  fetchConfirmedItems: () => Promise<TaskResult>;
};

export function createStudySync(context: UserContext, outbox: OutboxRepository): StudySync {
  const { queryClient, lockManager, reportError, signal } = context;

  async function downloadAndPublish(studyId: string): Promise<CachedStudy> {
    const previousStudy = getCachedStudy(queryClient, studyId);
    const itemsBeforeFetch = outbox.getItems();
    await ensureKeysPinned(context);
    const study = await downloadStudy(context, studyId, previousStudy);
    await requeueLostItems(outbox, itemsBeforeFetch, previousStudy, study);
    if (signal.aborted) throw new CancelledError();

    queryClient.setQueryData(getStudyQueryKey(studyId), study);
    if (previousStudy && study !== previousStudy) {
      void invalidateAfterChange(queryClient, {
        predicate: ({ queryKey }) => queryKey[0] !== "study" && queryKey[1] === studyId,
      });
    }
    return study;
  }

  /** The checkpoint is stored first, so that the stored cache is never ahead of it. */
  async function verifyAndStore(study: CachedStudy): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    const isCheckpointStored = await recordCheckpoint(context, study);
    // A study that does not fit stays in memory, and its confirmed items are removed all the same.
    if (isCheckpointStored) await storeStudy(context, study).catch(() => undefined);
    if (!signal.aborted) await removeCachedItems(context, outbox, study);
  }

  async function fetchStudy(studyId: string): Promise<CachedStudy> {
    // The stored copy is shown without waiting for the study's lock, which a request may hold.
    await lockManager.runExclusive(`load/${studyId}`, () => loadStudy(context, studyId));
    return new Promise((resolve, reject) => {
      runWithStudyLock(context, studyId, async () => {
        const study = await downloadAndPublish(studyId);
        resolve(study);
        await verifyAndStore(study).catch(reportError);
      }).catch(reject);
    });
  }

  async function refreshStudy(studyId: string, sequence = Infinity): Promise<Error | null> {
    const options = { ...getStudyQueryOptions(studyId, fetchStudy), staleTime: 0 };
    const joinOrStartFetch = (): Promise<Error | null> =>
      queryClient.query(options).then(
        () => null,
        (error: Error) => error,
      );
    const hasSequence = (): boolean =>
      (getCachedStudy(queryClient, studyId)?.sequence ?? 0) >= sequence;

    // A sequence that the cache already has may come from a restored backup, so it is fetched too.
    const hadSequence = hasSequence();
    if (queryClient.getQueryState(options.queryKey)?.fetchStatus === "fetching") {
      await joinOrStartFetch();
      if (hasSequence() && !hadSequence) return null;
    }
    return signal.aborted ? null : joinOrStartFetch();
  }

  async function fetchConfirmedItems(): Promise<TaskResult> {
    const sequenceByStudyId = new Map<string, number>();
    for (const { studyId, status } of outbox.getItems()) {
      if (status.state !== "confirmed") continue;
      sequenceByStudyId.set(
        studyId,
        Math.max(status.sequence, sequenceByStudyId.get(studyId) ?? 0),
      );
    }
    for (const [studyId, sequence] of sequenceByStudyId) {
      const error = await refreshStudy(studyId, sequence);
      // The fetch holds the lock until it has stored the study and removed the items.
      await runWithStudyLock(context, studyId, () => Promise.resolve());
      if (hasErrorCode(error, "not_found")) {
        await removeUncacheableItems(context, outbox, studyId);
      }
    }
    return { isComplete: outbox.getItems().every(({ status }) => status.state !== "confirmed") };
  }

  return { fetchStudy, refreshStudy, fetchConfirmedItems };
}
