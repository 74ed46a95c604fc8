import type { StudySnapshot } from "@hazroom/domain/schemas/changes";

/** The server's records at `sequence`, with the signed checkpoint that came with them. */
export type CachedStudy = StudySnapshot & {
  checkpoint: string;
  /** The `StudyCheckpoint.epoch` of the history that the records belong to. */
  epoch: number;
};

export type SyncState = "pending" | "rejected";

/** A cached study with the user's outbox applied. A synced record has no sync state. */
export type StudyView = StudySnapshot & { syncStateById: ReadonlyMap<string, SyncState> };
