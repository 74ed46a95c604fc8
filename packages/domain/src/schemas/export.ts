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
  /** A page that shows a PDF export, signed like `downloadUrl`. */
  viewerUrl: NullableString,
});
export type Export = Static<typeof Export>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const ExportRequest = Type.Object({
  id: Type.Optional(Uuid),
  format: Type.Optional(ExportFormat),
  timeZone: Type.Optional(
    Type.Refine(
      Type.String({ maxLength: 64 }),
      isTimeZone,
      () => "must be an IANA time zone, such as Europe/London",
    ),
  ),
});
export type ExportRequest = Static<typeof ExportRequest>;
