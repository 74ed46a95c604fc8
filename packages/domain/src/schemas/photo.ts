import Type, { type Static } from "typebox";
import {
  NullableString,
  RecordNumber,
  Sha256,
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
