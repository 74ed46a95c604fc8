import Type, { type Static } from "typebox";
import { MAX_NODES_PER_STUDY, TEXT_LIMITS } from "../limits";
import {
  CalendarDate,
  CLOSED_OBJECT,
  LongText,
  Nullable,
  NullableString,
  ShortText,
  Text,
  Timestamp,
  Uuid,
} from "./primitives";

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

export const CreateStudyRequest = Type.Object(
  {
    id: Type.Optional(Uuid),
    title: Text(TEXT_LIMITS.studyTitle),
    facility: Type.Optional(Nullable(ShortText)),
    nodes: Type.Optional(Type.Array(ShortText, { maxItems: MAX_NODES_PER_STUDY })),
    scope: Type.Optional(Nullable(LongText)),
  },
  CLOSED_OBJECT,
);
export type CreateStudyRequest = Static<typeof CreateStudyRequest>;
