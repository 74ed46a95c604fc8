import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { ENGINEER, MEMBER, TestStudy } from "../../test/testStudy";
import type { MutationData, MutationInput } from "../schemas/mutation";
import type { ParkedQuestion } from "../schemas/question";
import { createUpdateData } from "./updateData";

let study: TestStudy;

beforeEach(() => {
  study = new TestStudy();
});

function createAnswer(questionId: string, answer = "14.2 barg"): MutationInput {
  return { type: "question.answer", data: { questionId, answer } };
}

function createUpdate(
  question: ParkedQuestion,
  changes: MutationData<"question.update">["changes"],
): MutationInput {
  return { type: "question.update", data: createUpdateData(question, changes)! };
}

describe("question.park", () => {
  it("lets any member park a question under the register's name for the raiser", () => {
    const session = study.startSession();
    const raiser = study.markAttendance(session, ENGINEER, "observer");
    const fields = { raisedBy: raiser.id, sessionId: session.id, node: "Storage" };
    expect(study.parkQuestion(fields, MEMBER)).toMatchObject({
      ...fields,
      state: "open",
      raisedByName: ENGINEER.displayName,
      raisedAt: study.deviceTime,
      createdBy: MEMBER.userId,
    });
  });

  it("parks under raisedByName when the raiser and the session never arrived", () => {
    const question = study.parkQuestion({ raisedBy: randomUUID(), sessionId: randomUUID() });
    expect(question).toMatchObject({
      raisedBy: null,
      sessionId: null,
      raisedByName: "Ruth Adeyemi",
    });
  });
});

describe("question.answer", () => {
  it("records the answer, the answerer and the time", () => {
    expect(study.applyMutation(createAnswer(study.parkQuestion().id), MEMBER)).toMatchObject({
      action: "question.answered",
      record: {
        state: "answered",
        answer: "14.2 barg",
        answeredBy: MEMBER.userId,
        answeredByName: MEMBER.displayName,
        answeredAt: study.deviceTime,
      },
    });
  });

  it("keeps the first answer and names its author to the second", () => {
    const { id } = study.parkQuestion();
    study.applyMutation(createAnswer(id), MEMBER);
    expect(study.getRejection(createAnswer(id, "15 barg"))).toMatchObject({
      code: "already_answered",
      details: { answeredByName: MEMBER.displayName, current: { answer: "14.2 barg" } },
    });
  });

  it("rejects an unknown question", () => {
    expect(study.getRejection(createAnswer(randomUUID()))?.code).toBe("not_found");
  });
});

describe("question.update", () => {
  it("lets the author and a facilitator correct different fields at once, and nobody else", () => {
    const question = study.parkQuestion({}, MEMBER);
    const textUpdate = createUpdate(question, { text: "And P-101A?" });
    expect(study.getRejection(textUpdate, ENGINEER)?.code).toBe("forbidden");

    study.applyMutation(textUpdate, MEMBER);
    const { record } = study.applyMutation(createUpdate(question, { node: "Storage" }));
    expect(record).toMatchObject({ text: "And P-101A?", node: "Storage" });
  });

  it("rejects the second of two corrections to the text", () => {
    const question = study.parkQuestion();
    study.applyMutation(createUpdate(question, { text: "First" }));
    const rejection = study.getRejection(createUpdate(question, { text: "Second" }));
    expect(rejection?.code).toBe("update_conflict");
  });

  it("keeps raisedBy and raisedByName consistent when only one changes", () => {
    const raiser = study.markAttendance(study.startSession(), ENGINEER, "observer");
    const linked = study.applyMutation(createUpdate(study.parkQuestion(), { raisedBy: raiser.id }));
    expect(linked.record).toMatchObject({ raisedByName: ENGINEER.displayName });

    const rename = createUpdate(linked.record as ParkedQuestion, { raisedByName: "Night shift" });
    expect(study.applyMutation(rename).record).toMatchObject({
      raisedBy: null,
      raisedByName: "Night shift",
    });
  });

  it("does not change an answered question", () => {
    const question = study.parkQuestion();
    study.applyMutation(createAnswer(question.id));
    const rejection = study.getRejection(createUpdate(question, { text: "Another question" }));
    expect(rejection?.code).toBe("already_answered");
  });
});
