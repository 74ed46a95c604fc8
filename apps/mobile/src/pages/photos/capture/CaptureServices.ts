import type { AppDependencies } from "../../../domain/AppDependencies";
import type { QueuedPhoto } from "../../../domain/OutboxItem";

/** What the capture pipeline needs, for one signed-in user. */
export type CaptureServices = Pick<
  AppDependencies,
  | "fileStore"
  | "imageCache"
  | "imageProcessor"
  | "photoPicker"
  | "lockManager"
  | "generateId"
  | "getTime"
  | "reportError"
> & {
  userId: string;
  getDrafts: () => Record<string, unknown>;
  /** The draft is in memory at once, even if it then cannot be stored. */
  saveDraft: (key: string, value: unknown) => Promise<void>;
  removeDraft: (key: string) => Promise<void>;
  isQueued: (photoId: string) => boolean;
  enqueuePhoto: (photo: QueuedPhoto) => Promise<void>;
};
