import Type, { type Static } from "typebox";
import {
  Nullable,
  NullableString,
  Sha256,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const ExportFormat = Type.Enum(["pdf", "xlsx", "bundle"]);
export type ExportFormat = Static<typeof ExportFormat>;

/** An export as it is stored and logged. */
export const ExportRecord = Type.Object({
  ...STUDY_RECORD_FIELDS,
  format: ExportFormat,
  timeZone: Type.String(),
  state: Type.Enum(["requested", "ready", "failed"]),
  fileKey: NullableString,
  sha256: Nullable(Sha256),
  byteCount: Nullable(Type.Integer()),
  /** Size of the study's log in the snapshot that was exported. */
  snapshotSequence: Nullable(Type.Integer()),
  errorCode: Nullable(Type.Enum(["render_failed", "photo_redacted"])),
  requestedBy: Uuid,
  requestedByName: Type.String(),
  requestedAt: Timestamp,
});
export type ExportRecord = Static<typeof ExportRecord>;

export const Export = Type.Object({
  ...ExportRecord.properties,
  /** Signed, and valid for five minutes. */
  downloadUrl: NullableString,
});
export type Export = Static<typeof Export>;
