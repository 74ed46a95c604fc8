import Type, {
  type Static,
  type TLiteral,
  type TObject,
  type TPartial,
  type TProperties,
  type TString,
} from "typebox";
import {
  MAX_ATTENDEES_PER_SESSION,
  MAX_EVIDENCE_PHOTOS,
  MAX_NODES_PER_STUDY,
  TEXT_LIMITS,
} from "../limits";
import {
  CalendarDate,
  CLOSED_OBJECT,
  LongText,
  MediumText,
  Nullable,
  ShortText,
  Text,
  Timestamp,
  Uuid,
} from "./primitives";
import { RecommendationOutcome, RecommendationStatus } from "./recommendation";
import { AttendanceRole } from "./session";

const OptionalShortText = Type.Optional(Nullable(ShortText));
const OptionalUuid = Type.Optional(Nullable(Uuid));
const OptionalReason = Type.Optional(Nullable(MediumText));
const NodeList = Type.Array(ShortText, { maxItems: MAX_NODES_PER_STUDY });

const ATTENDANCE_FIELDS = {
  present: Type.Boolean(),
  role: Nullable(AttendanceRole),
  company: OptionalShortText,
  discipline: OptionalShortText,
  note: OptionalShortText,
};

function MutationOf<Name extends string, Data extends TProperties>(
  type: Name,
  data: Data,
): TObject<{ id: TString; type: TLiteral<Name>; occurredAt: TString; data: TObject<Data> }> {
  return Type.Object(
    {
      id: Uuid,
      type: Type.Literal(type),
      occurredAt: Timestamp,
      data: Type.Object(data, CLOSED_OBJECT),
    },
    CLOSED_OBJECT,
  );
}

function createUpdateFields<Fields extends TProperties>(
  fields: Fields,
): {
  targetId: TString;
  changes: TPartial<TObject<Fields>>;
  expectedValues: TPartial<TObject<Fields>>;
  reason: typeof OptionalReason;
} {
  return {
    targetId: Uuid,
    changes: Type.Partial(Type.Object(fields), { ...CLOSED_OBJECT, minProperties: 1 }),
    expectedValues: Type.Partial(Type.Object(fields), CLOSED_OBJECT),
    reason: OptionalReason,
  };
}

export const MUTATION_SCHEMA_BY_TYPE = {
  "session.start": MutationOf("session.start", { sessionId: Uuid, date: CalendarDate }),
  "attendance.mark": MutationOf("attendance.mark", {
    attendanceId: Uuid,
    sessionId: Uuid,
    userId: OptionalUuid,
    guestName: OptionalShortText,
    ...ATTENDANCE_FIELDS,
    expectedValues: Nullable(Type.Object(ATTENDANCE_FIELDS, CLOSED_OBJECT)),
  }),
  "session.close": MutationOf("session.close", {
    sessionId: Uuid,
    expectedRegister: Type.Array(
      Type.Object({ attendanceId: Uuid, role: Nullable(AttendanceRole) }, CLOSED_OBJECT),
      { maxItems: MAX_ATTENDEES_PER_SESSION },
    ),
    nodes: Type.Optional(Nullable(NodeList)),
    endedAt: Type.Optional(Nullable(Timestamp)),
  }),
  "session.cancel": MutationOf("session.cancel", { sessionId: Uuid, reason: MediumText }),
  "question.park": MutationOf("question.park", {
    questionId: Uuid,
    text: MediumText,
    raisedBy: OptionalUuid,
    raisedByName: ShortText,
    sessionId: OptionalUuid,
    node: OptionalShortText,
  }),
  "question.answer": MutationOf("question.answer", { questionId: Uuid, answer: LongText }),
  "recommendation.add": MutationOf("recommendation.add", {
    recommendationId: Uuid,
    text: LongText,
    node: OptionalShortText,
    ownerId: OptionalUuid,
    ownerName: OptionalShortText,
    dueDate: Type.Optional(Nullable(CalendarDate)),
    sourceQuestionId: OptionalUuid,
  }),
  "comment.add": MutationOf("comment.add", { commentId: Uuid, targetId: Uuid, text: LongText }),
  "study.update": MutationOf(
    "study.update",
    createUpdateFields({
      title: Text(TEXT_LIMITS.studyTitle),
      facility: Nullable(ShortText),
      nodes: NodeList,
      scope: Nullable(LongText),
      chairId: Uuid,
    }),
  ),
  "question.update": MutationOf(
    "question.update",
    createUpdateFields({
      text: MediumText,
      node: Nullable(ShortText),
      raisedBy: Nullable(Uuid),
      raisedByName: ShortText,
    }),
  ),
  "recommendation.update": MutationOf(
    "recommendation.update",
    createUpdateFields({
      text: LongText,
      node: Nullable(ShortText),
      ownerId: Nullable(Uuid),
      ownerName: Nullable(ShortText),
      dueDate: Nullable(CalendarDate),
      status: RecommendationStatus,
      outcome: Nullable(RecommendationOutcome),
      closedNote: Nullable(LongText),
      photoIds: Type.Array(Uuid, { maxItems: MAX_EVIDENCE_PHOTOS }),
      isLopaReferral: Type.Boolean(),
      lopaReference: Nullable(ShortText),
    }),
  ),
  "photo.update": MutationOf(
    "photo.update",
    createUpdateFields({
      caption: Nullable(MediumText),
      node: Nullable(ShortText),
      equipmentTag: Nullable(ShortText),
      withdrawReason: Nullable(MediumText),
    }),
  ),
};

export type MutationType = keyof typeof MUTATION_SCHEMA_BY_TYPE;

export type MutationData<Name extends MutationType> = Static<
  (typeof MUTATION_SCHEMA_BY_TYPE)[Name]
>["data"];

/** A mutation before the outbox gives it an id and the device's time. */
export type MutationInput<Name extends MutationType = MutationType> = {
  [Key in Name]: { type: Key; data: MutationData<Key> };
}[Name];

export const Mutation = Type.Union(Object.values(MUTATION_SCHEMA_BY_TYPE));
export type Mutation<Name extends MutationType = MutationType> = {
  [Key in Name]: { id: string; type: Key; occurredAt: string; data: MutationData<Key> };
}[Name];
