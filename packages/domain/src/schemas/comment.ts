import Type, { type Static } from "typebox";
import { STUDY_RECORD_FIELDS, Timestamp, Uuid } from "./primitives";

export const Comment = Type.Object({
  ...STUDY_RECORD_FIELDS,
  /** A session, question or recommendation of the same study. */
  targetId: Uuid,
  text: Type.String(),
  createdBy: Uuid,
  createdByName: Type.String(),
  createdAt: Timestamp,
});
export type Comment = Static<typeof Comment>;
