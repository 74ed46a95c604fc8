import Type, { type Static } from "typebox";
import { Nullable, STUDY_RECORD_FIELDS, Timestamp, Uuid } from "./primitives";

/** One thing that an auditor would query. `label` is the record's number or the node's name. */
export const ReadinessItem = Type.Object({
  code: Type.Enum([
    "scope_missing",
    "session_open",
    "node_not_covered",
    "question_open",
    "suggestion_pending",
    "recommendation_late",
    "recommendation_flagged",
    "recommendation_owner_missing",
    "recommendation_due_date_missing",
    "recommendation_outcome_missing",
    "lopa_reference_missing",
  ]),
  targetId: Uuid,
  label: Nullable(Type.String()),
});
export type ReadinessItem = Static<typeof ReadinessItem>;

export const SignOff = Type.Object({
  ...STUDY_RECORD_FIELDS,
  statement: Type.String(),
  signedSequence: Type.Integer(),
  openItems: Type.Array(ReadinessItem),
  signedBy: Uuid,
  signedByName: Type.String(),
  signedAt: Timestamp,
});
export type SignOff = Static<typeof SignOff>;

export const Discrepancy = Type.Object({
  ...STUDY_RECORD_FIELDS,
  checkpoint: Type.String(),
  reportedBy: Uuid,
  reportedByName: Type.String(),
  reportedAt: Timestamp,
});
export type Discrepancy = Static<typeof Discrepancy>;
