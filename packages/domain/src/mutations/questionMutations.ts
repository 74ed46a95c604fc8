import { DomainError } from "../errors";
import { assertPermission } from "../permissions";
import type { RecordChange } from "../recordChange";
import type { MutationData } from "../schemas/mutation";
import type { ParkedQuestion } from "../schemas/question";
import { createRecordFields, requireRecord, type MutationContext } from "./mutationContext";
import type { StudyReader } from "./studyLookup";
import { assertExpectedValues } from "./updateData";

type Raiser = Pick<ParkedQuestion, "raisedBy" | "raisedByName">;

/** An attendance that never reached the server leaves the question under `raisedByName`. */
function resolveRaiser(
  lookup: StudyReader,
  raisedBy: string | null | undefined,
  raisedByName: string,
): Raiser {
  const attendance = raisedBy ? lookup.getRecord("attendance", raisedBy) : undefined;
  return attendance
    ? { raisedBy: attendance.id, raisedByName: attendance.displayName }
    : { raisedBy: null, raisedByName };
}

function resolveChangedRaiser(lookup: StudyReader, changes: Partial<Raiser>): Partial<Raiser> {
  const { raisedBy, raisedByName } = changes;
  if (raisedByName !== undefined) return resolveRaiser(lookup, raisedBy, raisedByName);
  if (!raisedBy) return {};
  return { raisedByName: requireRecord(lookup, "attendance", raisedBy).displayName };
}

function assertQuestionOpen(question: ParkedQuestion): void {
  if (question.state === "open") return;
  throw new DomainError("already_answered", `question ${question.id} is already answered`, {
    answeredByName: question.answeredByName,
    answeredAt: question.answeredAt,
    current: question,
  });
}

export function parkQuestion(
  { lookup, actor, occurredAt }: MutationContext,
  data: MutationData<"question.park">,
): RecordChange<"question"> {
  const session = data.sessionId ? lookup.getRecord("session", data.sessionId) : undefined;
  const record: ParkedQuestion = {
    number: null,
    ...createRecordFields(lookup, data.questionId),
    sessionId: session?.id ?? null,
    text: data.text,
    node: data.node ?? null,
    ...resolveRaiser(lookup, data.raisedBy, data.raisedByName),
    raisedAt: occurredAt,
    createdBy: actor.userId,
    createdByName: actor.displayName,
    state: "open",
    answer: null,
    answeredBy: null,
    answeredByName: null,
    answeredAt: null,
  };
  return { recordType: "question", action: "question.parked", record, previous: null };
}

export function answerQuestion(
  { lookup, actor, occurredAt }: MutationContext,
  data: MutationData<"question.answer">,
): RecordChange<"question"> {
  const previous = requireRecord(lookup, "question", data.questionId);
  assertQuestionOpen(previous);
  const record: ParkedQuestion = {
    ...previous,
    state: "answered",
    answer: data.answer,
    answeredBy: actor.userId,
    answeredByName: actor.displayName,
    answeredAt: occurredAt,
  };
  return { recordType: "question", action: "question.answered", record, previous };
}

export function updateQuestion(
  { lookup, principal }: MutationContext,
  { targetId, changes, expectedValues, reason }: MutationData<"question.update">,
): RecordChange<"question"> {
  const previous = requireRecord(lookup, "question", targetId);
  assertPermission(principal, "question.correct", previous);
  assertQuestionOpen(previous);
  assertExpectedValues(previous, changes, expectedValues);
  const record = { ...previous, ...changes, ...resolveChangedRaiser(lookup, changes) };
  return { recordType: "question", action: "question.updated", record, previous, reason };
}
