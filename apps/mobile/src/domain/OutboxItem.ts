import type { ErrorDetails } from "@hazroom/domain/errors";
import type { Mutation } from "@hazroom/domain/schemas/mutation";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ApiErrorCode } from "../api/ApiError";

/** Stored format. A release that changes it must still read every earlier version. */
export const OUTBOX_FORMAT_VERSION = 1;

export const MAX_PHOTO_RETRIES = 3;

export type QueuedPhoto = Pick<
  Photo,
  | "id"
  | "studyId"
  | "sha256"
  | "width"
  | "height"
  | "byteCount"
  | "takenAt"
  | "captureSource"
  | "isCaptureTimeKnown"
  | "caption"
  | "node"
  | "equipmentTag"
> & {
  workspaceId: string;
  /** Relative to the FileStore. */
  filePath: string;
};

export type OutboxError = { code: ApiErrorCode | "file_missing"; details: ErrorDetails | null };

export type DeliveryStatus =
  | { state: "pending" }
  /** The server has the item. It is removed once the stored cache reaches `sequence`. */
  | { state: "confirmed"; sequence: number }
  /** A rejected mutation or a failed photo, which waits for its author. */
  | { state: "rejected"; error: OutboxError };

export type OutboxItemHeader = {
  version: typeof OUTBOX_FORMAT_VERSION;
  /** The id of the mutation or the photo, by which the server recognises a replay. */
  id: string;
  authorId: string;
  /** From a stored counter, because the device's clock can move backwards. */
  order: number;
  studyId: string;
  /** Identifies the study to the author even after it has left the cache. */
  studyTitle: string;
  status: DeliveryStatus;
};

export type MutationItem = OutboxItemHeader & {
  kind: "mutation";
  mutation: Mutation;
  /** The attendee's name or the record's number, as the author saw it. */
  targetLabel: string | null;
};

export type PhotoItem = OutboxItemHeader & {
  kind: "photo";
  photo: QueuedPhoto;
  retryCount: number;
};

export type OutboxItem = MutationItem | PhotoItem;

/** A stored item that this release cannot read. It is never sent and never deleted unasked. */
export type QuarantinedItem = { id: string; text: string };
