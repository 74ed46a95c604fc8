import Type, { type Static } from "typebox";
import {
  Nullable,
  NullableString,
  RecordNumber,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const ParkedQuestion = Type.Object({
  ...STUDY_RECORD_FIELDS,
  number: RecordNumber,
  sessionId: Nullable(Uuid),
  text: Type.String(),
  node: NullableString,
  /** The raiser's attendance id; null for a raiser in no register. */
  raisedBy: Nullable(Uuid),
  raisedByName: Type.String(),
  raisedAt: Timestamp,
  createdBy: Uuid,
  createdByName: Type.String(),
  state: Type.Enum(["open", "answered"]),
  answer: NullableString,
  answeredBy: Nullable(Uuid),
  answeredByName: NullableString,
  answeredAt: Nullable(Timestamp),
});
export type ParkedQuestion = Static<typeof ParkedQuestion>;
