import type { MutationInput } from "../schemas/mutation";
import { COMMENT_TARGET_TYPES } from "./addComment";
import type { LookupRecordType } from "./studyLookup";

/** `register` is every attendance of a session; `newRecord` is an id that must not be in use. */
export type ReferenceKind =
  Exclude<LookupRecordType, "comment"> | "register" | "user" | "newRecord";

type References = Partial<Record<ReferenceKind, readonly (string | null | undefined)[]>>;

/** The id of the record that `mutation` creates or changes. */
export function getMutationTargetId({ type, data }: MutationInput): string {
  switch (type) {
    case "session.start":
    case "session.close":
    case "session.cancel":
      return data.sessionId;
    case "attendance.mark":
      return data.attendanceId;
    case "question.park":
    case "question.answer":
      return data.questionId;
    case "recommendation.add":
      return data.recommendationId;
    case "comment.add":
      return data.commentId;
    default:
      return data.targetId;
  }
}

function getReferences({ type, data }: MutationInput): References {
  switch (type) {
    case "session.start":
      return { newRecord: [data.sessionId] };
    case "attendance.mark":
      return {
        newRecord: [data.attendanceId],
        session: [data.sessionId],
        register: [data.sessionId],
        user: [data.userId],
      };
    case "session.close":
    case "session.cancel":
      return { session: [data.sessionId], register: [data.sessionId] };
    case "question.park":
      return {
        newRecord: [data.questionId],
        session: [data.sessionId],
        attendance: [data.raisedBy],
      };
    case "question.answer":
      return { question: [data.questionId] };
    case "question.update":
      return { question: [data.targetId], attendance: [data.changes.raisedBy] };
    case "recommendation.add":
      return {
        newRecord: [data.recommendationId],
        question: [data.sourceQuestionId],
        user: [data.ownerId],
      };
    case "recommendation.update":
      return {
        recommendation: [data.targetId],
        photo: data.changes.photoIds,
        user: [data.changes.ownerId],
      };
    case "comment.add":
      return {
        newRecord: [data.commentId],
        ...Object.fromEntries(COMMENT_TARGET_TYPES.map((kind) => [kind, [data.targetId]])),
      };
    case "study.update":
      return { user: [data.changes.chairId] };
    case "photo.update":
      return { photo: [data.targetId] };
  }
}

/** The distinct ids of one kind that `mutations` name. */
export function listIdsOfKind(mutations: readonly MutationInput[], kind: ReferenceKind): string[] {
  const ids = mutations.flatMap((mutation) => getReferences(mutation)[kind] ?? []);
  return [...new Set(ids)].filter((id) => typeof id === "string");
}

/** The ids of the study records that `mutation` depends on, its target included. */
export function listReferencedIds(mutation: MutationInput): string[] {
  const kinds = ["session", "attendance", "question", "recommendation", "photo"] as const;
  const ids = kinds.flatMap((kind) => listIdsOfKind([mutation], kind));
  return [...new Set([getMutationTargetId(mutation), ...ids])];
}
