import type { ApiError } from "../../api/ApiError";
import type { OutboxItem } from "../../domain/OutboxItem";
import { setDelayCause } from "../../redux/outboxSlice";
import type { TaskResult } from "../retryScheduler";
import type { UserContext } from "../syncContext";
import type { OutboxRepository } from "./outboxRepository";

export type SendOutcome =
  /** Nothing among the given items can be sent. */
  | { status: "empty" }
  | { status: "progressed" }
  /** The items stay pending. With `studyId`, other studies' items may be sent meanwhile. */
  | { status: "delayed"; error: ApiError; studyId?: string };

export type Queue = {
  kind: OutboxItem["kind"];
  /** Sends one request, for the oldest of `pendingItems` that belong to this queue. */
  sendNext: (pendingItems: readonly OutboxItem[]) => Promise<SendOutcome>;
};

/** Sends until every item is settled or delayed. One drain of a queue runs at a time, in any tab. */
export function drainQueue(
  { lockManager, signal, store, userId }: UserContext,
  outbox: OutboxRepository,
  { kind, sendNext }: Queue,
): Promise<TaskResult> {
  return lockManager.runExclusive(`drain/${userId}/${kind}`, async () => {
    const delayedStudyIds = new Set<string>();
    let hasProgressed = false;
    let retryAfterMs: number | null = null;
    let error: ApiError | undefined;
    const publishDelayCause = (): void =>
      void store.dispatch(setDelayCause({ kind, code: error?.code ?? null }));
    for (;;) {
      const pendingItems = (await outbox.readItems()).filter(
        ({ status, studyId }) => status.state === "pending" && !delayedStudyIds.has(studyId),
      );
      if (signal.aborted) return { isComplete: false };
      const outcome = await sendNext(pendingItems);
      if (outcome.status === "empty") break;
      if (outcome.status === "progressed") {
        hasProgressed = true;
        publishDelayCause();
        continue;
      }
      error = outcome.error;
      // A portal's `Retry-After` says nothing about the next network.
      if (outcome.studyId === undefined) break;
      retryAfterMs = error.retryAfterMs;
      if (retryAfterMs !== null) break;
      delayedStudyIds.add(outcome.studyId);
    }
    publishDelayCause();
    return { isComplete: !error, hasProgressed, retryAfterMs };
  });
}
