import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { Check } from "typebox/value";
import { expect, it } from "vitest";
import { ADMIN, CHAIR, ENGINEER, MEMBER, TestStudy } from "../../test/testStudy";
import { MUTATION_SCHEMA_BY_TYPE, type Mutation, type MutationInput } from "../schemas/mutation";
import { applyMutation, type MutationOutcome } from "./applyMutation";
import { listPreloads } from "./preload";
import { createStudyLookup, type StudyLookup } from "./studyLookup";
import { createUpdateData } from "./updateData";

const study = new TestStudy();
const raiser = study.markAttendance(study.startSession("2027-03-10"), "Sam Lee", "observer");
const session = study.startSession();
study.markAttendance(session, CHAIR, "chair");
study.markAttendance(session, MEMBER, "scribe");
const question = study.parkQuestion();
const recommendation = study.addRecommendation();
const photo = study.addPhoto();
const { snapshot, members } = study;

const inputs: MutationInput[] = [
  { type: "session.start", data: { sessionId: randomUUID(), date: "2027-03-12" } },
  study.createMark(session, ENGINEER, "observer"),
  study.createMark(session, MEMBER, "observer"),
  study.createClose(session),
  { type: "session.cancel", data: { sessionId: session.id, reason: "Wrong study" } },
  {
    type: "question.park",
    data: {
      questionId: randomUUID(),
      text: "Is T-310 bunded?",
      raisedBy: raiser.id,
      raisedByName: "Sam",
      sessionId: session.id,
    },
  },
  { type: "question.answer", data: { questionId: question.id, answer: "Yes" } },
  { type: "question.update", data: createUpdateData(question, { raisedBy: raiser.id })! },
  {
    type: "recommendation.add",
    data: {
      recommendationId: randomUUID(),
      text: "Add an alarm",
      ownerId: MEMBER.userId,
      sourceQuestionId: question.id,
    },
  },
  {
    type: "recommendation.update",
    data: createUpdateData(recommendation, { ownerId: CHAIR.userId, photoIds: [photo.id] })!,
  },
  { type: "study.update", data: createUpdateData(snapshot.study, { chairId: ENGINEER.userId })! },
  { type: "photo.update", data: createUpdateData(photo, { withdrawReason: "Blurred" })! },
  ...[session, question, recommendation].map(({ id: targetId }): MutationInput => {
    return { type: "comment.add", data: { commentId: randomUUID(), targetId, text: "Noted" } };
  }),
];
const mutations = inputs.map((input) => ({
  ...input,
  id: randomUUID(),
  occurredAt: study.deviceTime,
}));

function applyBatch(lookup: StudyLookup, batch: Mutation[]): MutationOutcome[] {
  return batch.map((mutation) => {
    const outcome = applyMutation(lookup, ADMIN, mutation);
    if (outcome.status === "applied") lookup.addChanges(outcome.changes);
    return outcome;
  });
}

function createPreloadedLookup(batch: Mutation[]): StudyLookup {
  const preloads = listPreloads(batch);
  const selectRecords = <Item extends { id: string }>(records: Item[], ids: string[]): Item[] =>
    records.filter(({ id }) => ids.includes(id));
  const records = {
    study: snapshot.study,
    sessions: selectRecords(snapshot.sessions, preloads.sessionIds),
    attendances: [
      ...selectRecords(snapshot.attendances, preloads.attendanceIds),
      ...snapshot.attendances.filter((row) => preloads.registerSessionIds.includes(row.sessionId)),
    ],
    questions: selectRecords(snapshot.questions, preloads.questionIds),
    recommendations: selectRecords(snapshot.recommendations, preloads.recommendationIds),
    photos: selectRecords(snapshot.photos, preloads.photoIds),
    comments: [],
  };
  const preloadedMembers = members.filter(({ userId }) => preloads.userIds.includes(userId));
  return createStudyLookup(records, preloadedMembers);
}

it("samples a schema-valid mutation of every type", () => {
  const validMutations = mutations.filter((item) =>
    Check(MUTATION_SCHEMA_BY_TYPE[item.type], item),
  );
  const validTypes = new Set(validMutations.map(({ type }) => type));
  expect(validTypes).toEqual(new Set(Object.keys(MUTATION_SCHEMA_BY_TYPE)));
});

it("gives any batch the same outcomes from its preloads as from the whole study", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...mutations), { maxLength: 4 }), (batch) => {
      const expectedOutcomes = applyBatch(createStudyLookup(snapshot, members), batch);
      expect(applyBatch(createPreloadedLookup(batch), batch)).toEqual(expectedOutcomes);
    }),
    { seed: 1, numRuns: 300, examples: mutations.map((mutation) => [[mutation]]) },
  );
});
