import type { CaptureSource } from "@hazroom/domain/schemas/photo";
import type { QueuedPhoto } from "../../../domain/OutboxItem";
import type { PickedImageReference } from "../../../domain/PhotoPicker";

export type PhotoDetails = Pick<QueuedPhoto, "caption" | "node" | "equipmentTag">;

/** A processed photo on the device that its author has not saved or discarded yet. */
export type PhotoDraft = Omit<QueuedPhoto, keyof PhotoDetails | "workspaceId"> & { order: number };

/** Stored from before the picker opens until each picked image has become a draft or a failure. */
export type PendingCapture = {
  studyId: string;
  captureSource: CaptureSource;
  /** When the picker opened, and then when it returned. */
  pickedAt: string;
  images: (PickedImageReference & { photoId: string })[];
};

export const FAILURE_REASONS = ["unreadable", "storage", "interrupted"] as const;

export type ImportFailure = { fileName: string; reason: (typeof FAILURE_REASONS)[number] };

const PHOTO_DRAFT_PREFIX = "photo.draft:";

/** Keys in the signed-in user's draft store. */
export const DRAFT_KEYS = {
  pendingCapture: "photo.capture",
  photo: (photoId: string): string => PHOTO_DRAFT_PREFIX + photoId,
  details: (photoId: string): string => `photo.details:${photoId}`,
  failures: (studyId: string): string => `photo.failures:${studyId}`,
  lastNode: (studyId: string): string => `photo.node:${studyId}`,
};

/** Returns the photo drafts of every study, oldest first. */
export function listPhotoDrafts(drafts: Record<string, unknown>): PhotoDraft[] {
  return Object.entries(drafts)
    .flatMap(([key, draft]) => (key.startsWith(PHOTO_DRAFT_PREFIX) ? [draft as PhotoDraft] : []))
    .sort((first, second) => first.order - second.order);
}
