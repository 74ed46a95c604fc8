import { randomUUID } from "node:crypto";
import { getExpectedRegister, validateRegister } from "@hazroom/domain/register";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import { createMarkInput, createParkInput, createSessionInput } from "../offline/mutationInputs";
import type { Random } from "./random";

/** The causes with which the server may reject what `pickMutation` returns. */
export const EXPECTED_CONFLICTS = [
  "already_answered",
  "register_changed",
  "register_invalid",
  "session_closed",
  "update_conflict",
];

type Generator = (view: StudySnapshot, random: Random) => MutationInput | undefined;

const parkQuestion = () => createParkInput(randomUUID());

const answerQuestion: Generator = ({ questions }, random) => {
  const question = random.pickItem(questions.filter(({ state }) => state === "open"));
  return (
    question && { type: "question.answer", data: { questionId: question.id, answer: randomUUID() } }
  );
};

const addComment: Generator = ({ questions }, random) => {
  const question = random.pickItem(questions);
  return (
    question && {
      type: "comment.add",
      data: { commentId: randomUUID(), targetId: question.id, text: "Noted" },
    }
  );
};

const changeFacility: Generator = ({ study: { id, facility } }) => ({
  type: "study.update",
  data: { targetId: id, changes: { facility: randomUUID() }, expectedValues: { facility } },
});

const advanceSession: Generator = ({ sessions, attendances }, random) => {
  const sessionId = random.pickItem(sessions.filter(({ state }) => state === "open"))?.id;
  if (!sessionId) return createSessionInput();
  const register = attendances.filter((attendance) => attendance.sessionId === sessionId);
  if (validateRegister(register).length === 0) {
    return {
      type: "session.close",
      data: { sessionId, expectedRegister: getExpectedRegister(register) },
    };
  }
  const guest = { guestName: random.pickItem(["Ines Duarte", "Li Wei"])!, company: null };
  const { type, data } = createMarkInput(
    sessionId,
    guest,
    random.pickItem(["chair", "scribe"] as const)!,
  );
  const row = register.find(({ id }) => id === data.attendanceId);
  return {
    type,
    data: { ...data, expectedValues: row ? { present: row.present, role: row.role } : null },
  };
};

const GENERATORS = [
  parkQuestion,
  answerQuestion,
  addComment,
  changeFacility,
  advanceSession,
  advanceSession,
];

/** Returns a mutation that is valid in `view`, and may conflict with another device's. */
export function pickMutation(view: StudySnapshot, random: Random): MutationInput {
  return random.pickItem(GENERATORS)!(view, random) ?? parkQuestion();
}
