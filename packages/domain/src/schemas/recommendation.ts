import Type, { type Static } from "typebox";
import {
  CalendarDate,
  Nullable,
  NullableString,
  RecordNumber,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const RecommendationStatus = Type.Enum(["open", "in_progress", "closed"]);
export type RecommendationStatus = Static<typeof RecommendationStatus>;

export const RecommendationOutcome = Type.Enum(["implemented", "alternative", "declined"]);
export type RecommendationOutcome = Static<typeof RecommendationOutcome>;

export const Recommendation = Type.Object({
  ...STUDY_RECORD_FIELDS,
  number: RecordNumber,
  text: Type.String(),
  node: NullableString,
  /** Null with an `ownerName` means that the owner is an outside party. */
  ownerId: Nullable(Uuid),
  ownerName: NullableString,
  dueDate: Nullable(CalendarDate),
  originalDueDate: Nullable(CalendarDate),
  status: RecommendationStatus,
  outcome: Nullable(RecommendationOutcome),
  closedNote: NullableString,
  sourceSuggestionId: Nullable(Uuid),
  sourceQuestionId: Nullable(Uuid),
  isLopaReferral: Type.Boolean(),
  lopaReference: NullableString,
  photoIds: Type.Array(Uuid),
  /** For a recommendation from a suggestion, the engineer who accepted it. */
  createdBy: Uuid,
  createdByName: Type.String(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});
export type Recommendation = Static<typeof Recommendation>;
