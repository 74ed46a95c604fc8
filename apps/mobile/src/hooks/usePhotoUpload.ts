import { shallowEqual } from "react-redux";
import type { OutboxError } from "../domain/OutboxItem";
import { useAppSelector } from "../redux/hooks";

export type PhotoUpload = {
  state: "pending" | "uploading" | "failed";
  /** From 0 to 1. */
  progress: number;
  retryCount: number;
  error: OutboxError | null;
};

/** Null unless the photo is in the outbox. */
export function usePhotoUpload(photoId: string): PhotoUpload | null {
  return useAppSelector(({ outbox, ui }): PhotoUpload | null => {
    const item = outbox.items.find(({ id }) => id === photoId);
    if (item?.kind !== "photo") return null;
    const { status, retryCount } = item;
    if (status.state === "rejected") {
      return { state: "failed", progress: 0, retryCount, error: status.error };
    }
    const runningProgress = outbox.upload?.photoId === photoId ? outbox.upload.progress : null;
    const progress = status.state === "confirmed" ? 1 : runningProgress;
    return progress !== null && ui.isOnline
      ? { state: "uploading", progress, retryCount, error: null }
      : { state: "pending", progress: 0, retryCount, error: null };
  }, shallowEqual);
}
