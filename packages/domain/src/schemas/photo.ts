import Type, { type Static } from "typebox";
import {
  CLOSED_OBJECT,
  MediumText,
  Nullable,
  NullableString,
  RecordNumber,
  Sha256,
  ShortText,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const CaptureSource = Type.Enum(["camera", "library"]);
export type CaptureSource = Static<typeof CaptureSource>;

export const Photo = Type.Object({
  ...STUDY_RECORD_FIELDS,
  number: RecordNumber,
  storageKey: Type.String(),
  /** Always `uploaded` on the server; the other states exist in a device's outbox. */
  uploadState: Type.Enum(["queued", "uploaded", "failed"]),
  sha256: Sha256,
  /** The gallery and the report show the thumbnail. Null only on a device, before the upload. */
  thumbnailSha256: Nullable(Sha256),
  width: Type.Integer(),
  height: Type.Integer(),
  byteCount: Type.Integer(),
  caption: NullableString,
  node: NullableString,
  equipmentTag: NullableString,
  captureSource: CaptureSource,
  isCaptureTimeKnown: Type.Boolean(),
  takenBy: Uuid,
  takenByName: Type.String(),
  takenAt: Timestamp,
  withdrawReason: NullableString,
  redactReason: NullableString,
});
export type Photo = Static<typeof Photo>;

/** The file part of a multipart body. */
export const FilePart = Type.String({ contentMediaType: "application/octet-stream" });

/** The parts of a multipart request, in which every field is a string. */
export const UploadPhotoBody = Type.Object(
  {
    id: Type.Optional(Uuid),
    takenAt: Timestamp,
    sha256: Sha256,
    captureSource: Type.Optional(CaptureSource),
    isCaptureTimeKnown: Type.Optional(Type.Enum(["true", "false"])),
    caption: Type.Optional(MediumText),
    node: Type.Optional(ShortText),
    equipmentTag: Type.Optional(ShortText),
    file: FilePart,
  },
  CLOSED_OBJECT,
);
export type UploadPhotoBody = Static<typeof UploadPhotoBody>;

export const RedactPhotoBody = Type.Object(
  { id: Type.Optional(Uuid), reason: MediumText },
  CLOSED_OBJECT,
);
export type RedactPhotoBody = Static<typeof RedactPhotoBody>;
