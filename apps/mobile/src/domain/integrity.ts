/** What a device knows of one study's log. It survives sign-out and cache eviction. */
export type StudyCheckpoint = {
  studyId: string;
  workspaceId: string;
  studyTitle: string;
  /** The number of times the device has adopted a history that contradicted the one before. */
  epoch: number;
  /** The signed note that the server must prove consistency with on the next sync. */
  checkpoint: string;
  /** The newest note signed by a pinned key. It lags while a new key awaits confirmation. */
  verifiedCheckpoint: string | null;
  status: "verified" | "key_unknown" | "signature_invalid";
  checkedAt: string;
};

/** Verifier keys in signed-note form. */
export type SigningKeys = {
  pinnedKeys: string[];
  /** Keys that signed a checkpoint and that the user has not yet been asked about. */
  newKeys: string[];
  declinedKeys: string[];
};

/** Evidence of a history that the server no longer has. */
export type RetainedCopy = {
  id: string;
  kind: "discrepancy" | "vanished";
  studyId: string;
  workspaceId: string;
  studyTitle: string;
  checkpoint: string;
  detectedAt: string;
  /** Null for a vanished study, which has no log to report to. */
  reportState: "pending" | "reported" | "refused" | null;
  isAcknowledged: boolean;
};
