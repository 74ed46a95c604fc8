import { DomainError, type ErrorBody } from "../errors";
import { getPrincipal, type Principal } from "../permissions";
import type { Mutation, MutationData, MutationType } from "../schemas/mutation";
import { addComment } from "./addComment";
import { markAttendance } from "./markAttendance";
import type { MutationContext } from "./mutationContext";
import { answerQuestion, parkQuestion, updateQuestion } from "./questionMutations";
import { addRecommendation, updateRecommendation } from "./recommendationMutations";
import { cancelSession, closeSession, startSession } from "./sessionMutations";
import type { Member, MutationChange, StudyReader } from "./studyLookup";
import { updatePhoto } from "./updatePhoto";
import { updateStudy } from "./updateStudy";

export type MutationOutcome =
  { status: "applied"; changes: MutationChange[] } | { status: "rejected"; error: ErrorBody };

/** A rule returns its change or throws a `DomainError`. */
const RULE_BY_TYPE: {
  [Type in MutationType]: (context: MutationContext, data: MutationData<Type>) => MutationChange;
} = {
  "session.start": startSession,
  "attendance.mark": markAttendance,
  "session.close": closeSession,
  "session.cancel": cancelSession,
  "question.park": parkQuestion,
  "question.answer": answerQuestion,
  "recommendation.add": addRecommendation,
  "comment.add": addComment,
  "study.update": updateStudy,
  "question.update": updateQuestion,
  "recommendation.update": updateRecommendation,
  "photo.update": updatePhoto,
};

/** Read for each mutation, because an earlier one in its batch can grant or remove a role. */
function readPrincipal(lookup: StudyReader, actor: Member): Principal {
  const attendances = lookup.listAttendances("userId", actor.userId);
  const sessions = attendances.flatMap(
    ({ sessionId }) => lookup.getRecord("session", sessionId) ?? [],
  );
  return getPrincipal(actor, { study: lookup.getStudy(), sessions, attendances });
}

/**
 * Evaluates a schema-valid `mutation` without side effects. An applied mutation has a change even
 * when no value differs, because a replay is recognised by the event that carries its id.
 */
export function applyMutation<Type extends MutationType>(
  lookup: StudyReader,
  actor: Member,
  mutation: Mutation<Type>,
): MutationOutcome {
  try {
    const study = lookup.getStudy();
    if (study.status === "archived") {
      throw new DomainError("study_archived", `study ${study.id} is archived`);
    }
    const context: MutationContext = {
      lookup,
      actor,
      principal: readPrincipal(lookup, actor),
      occurredAt: mutation.occurredAt,
    };
    return { status: "applied", changes: [RULE_BY_TYPE[mutation.type](context, mutation.data)] };
  } catch (error) {
    if (error instanceof DomainError) return { status: "rejected", error: error.toBody() };
    throw error;
  }
}
