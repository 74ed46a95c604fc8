import { ApiError } from "../../api/ApiError";
import { MissingFileError } from "../../domain/FileStore";
import { MAX_PHOTO_RETRIES, type OutboxError, type PhotoItem } from "../../domain/OutboxItem";
import { setUpload } from "../../redux/outboxSlice";
import type { UserContext } from "../syncContext";
import { classifyFailure } from "./classifyFailure";
import type { Queue, SendOutcome } from "./drainQueue";
import type { DeliveryUpdate, OutboxRepository } from "./outboxRepository";
import { uploadPhoto } from "./uploadPhoto";

export function createPhotoQueue(
  context: UserContext,
  outbox: OutboxRepository,
  onUnauthenticated: () => void,
): Queue {
  const { connectionMonitor, signal, store } = context;

  function updateItem(id: string, update: DeliveryUpdate): Promise<void> {
    return outbox.recordDelivery((itemId) => (itemId === id ? update : undefined));
  }

  async function failItem(id: string, { code, details }: OutboxError): Promise<SendOutcome> {
    await updateItem(id, { status: { state: "rejected", error: { code, details } } });
    return { status: "progressed" };
  }

  /** Whole percentages keep a fast upload from rendering on every packet. */
  function publishProgress(photoId: string, fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== store.getState().outbox.upload?.progress) {
      store.dispatch(setUpload({ photoId, progress }));
    }
  }

  async function handleFailure(
    error: ApiError,
    { id, studyId, retryCount }: PhotoItem,
    interruptionCountAtStart: number,
  ): Promise<SendOutcome> {
    if (error.code === "unauthenticated") onUnauthenticated();
    const failureKind = await classifyFailure(context, error);
    if (failureKind === "refused") return failItem(id, error);
    if (failureKind === "throttled") return { status: "delayed", error, studyId };

    // The link may be back by the time of the health check, so an interruption is checked as well.
    const wasInterrupted =
      signal.aborted || connectionMonitor.getInterruptionCount() !== interruptionCountAtStart;
    if (failureKind !== "unreachable" && !wasInterrupted) {
      if (retryCount >= MAX_PHOTO_RETRIES) return failItem(id, error);
      await updateItem(id, { retryCount: retryCount + 1 });
    }
    return { status: "delayed", error };
  }

  return {
    kind: "photo",
    async sendNext(pendingItems) {
      const item = pendingItems.find((pendingItem) => pendingItem.kind === "photo");
      if (!item) return { status: "empty" };
      const interruptionCount = connectionMonitor.getInterruptionCount();
      try {
        const { lastSequence } = await uploadPhoto(context, item.photo, (fraction) =>
          publishProgress(item.id, fraction),
        );
        await updateItem(item.id, { status: { state: "confirmed", sequence: lastSequence } });
        return { status: "progressed" };
      } catch (error) {
        if (error instanceof ApiError) return handleFailure(error, item, interruptionCount);
        if (!(error instanceof MissingFileError)) throw error;
        return failItem(item.id, { code: "file_missing", details: null });
      } finally {
        store.dispatch(setUpload(null));
      }
    },
  };
}
