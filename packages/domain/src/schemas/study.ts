import Type, { type Static } from "typebox";
import { CalendarDate, Nullable, NullableString, Timestamp, Uuid } from "./primitives";

export const Study = Type.Object({
  id: Uuid,
  workspaceId: Uuid,
  lastSequence: Type.Integer(),
  title: Type.String(),
  facility: NullableString,
  nodes: Type.Array(Type.String()),
  scope: NullableString,
  status: Type.Enum(["active", "archived"]),
  chairId: Uuid,
  chairName: Type.String(),
  createdBy: Uuid,
  createdByName: Type.String(),
  createdAt: Timestamp,
});
export type Study = Static<typeof Study>;

/** A study as its workspace lists it. */
export const StudySummary = Type.Object({
  ...Study.properties,
  sequence: Type.Integer({ description: "Size of the study's log" }),
  changedAt: Timestamp,
  openQuestionCount: Type.Integer(),
  pendingSuggestionCount: Type.Integer(),
  recommendationCount: Type.Integer(),
  closedRecommendationCount: Type.Integer(),
  openDueDates: Type.Array(CalendarDate),
  openSession: Nullable(
    Type.Object({
      id: Uuid,
      number: Type.Integer(),
      startedAt: Timestamp,
      presentCount: Type.Integer(),
    }),
  ),
});
export type StudySummary = Static<typeof StudySummary>;
