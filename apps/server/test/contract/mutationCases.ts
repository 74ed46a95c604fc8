import { randomUUID } from "node:crypto";
import type { MutationType } from "@hazroom/domain/schemas/mutation";
import { completeMutation, createParkMutation } from "../fixtures";
import {
  createClosedSessionMutations,
  createMarkMutation,
  createStartMutation,
} from "../registerFixtures";
import {
  applyMutations,
  FACILITATORS,
  MEMBERS,
  type AccessFixture,
  type Role,
} from "./accessFixture";
import { createPhoto, type RouteCase } from "./routeCases";

type MutationCase = {
  allowed: readonly Role[];
  createData: (fixture: AccessFixture) => object | Promise<object>;
};

async function createQuestion({ founder, studyId }: AccessFixture): Promise<string> {
  const parking = createParkMutation();
  await applyMutations(founder, studyId, [parking]);
  return parking.data.questionId;
}

/** Returns the data that closes a new session. */
async function createOpenSession({ founder, studyId }: AccessFixture) {
  const mutations = createClosedSessionMutations();
  await applyMutations(founder, studyId, mutations.slice(0, -1));
  return mutations.at(-1)!.data as { sessionId: string };
}

function createUpdate(
  targetId: string,
  field: string,
  value: unknown,
  expectedValue: unknown = null,
) {
  return { targetId, changes: { [field]: value }, expectedValues: { [field]: expectedValue } };
}

const CASE_BY_TYPE: Record<MutationType, MutationCase> = {
  "session.start": { allowed: FACILITATORS, createData: () => createStartMutation().data },
  "attendance.mark": {
    allowed: FACILITATORS,
    createData: ({ sessionId }) =>
      createMarkMutation(sessionId, { guestName: randomUUID(), company: null }, "observer").data,
  },
  "session.close": { allowed: FACILITATORS, createData: createOpenSession },
  "session.cancel": {
    allowed: FACILITATORS,
    createData: async (fixture) => ({
      sessionId: (await createOpenSession(fixture)).sessionId,
      reason: "Started by mistake",
    }),
  },
  "question.park": { allowed: MEMBERS, createData: () => createParkMutation().data },
  "question.answer": {
    allowed: MEMBERS,
    createData: async (fixture) => ({ questionId: await createQuestion(fixture), answer: "Yes" }),
  },
  "question.update": {
    allowed: FACILITATORS,
    createData: async (fixture) => createUpdate(await createQuestion(fixture), "node", "Absorber"),
  },
  "recommendation.add": {
    allowed: FACILITATORS,
    createData: () => ({ recommendationId: randomUUID(), text: "Add a high-level trip" }),
  },
  "recommendation.update": {
    allowed: [...FACILITATORS, "owner"],
    async createData({ founder, studyId, callers }) {
      const data = { recommendationId: randomUUID(), text: "Test it", ownerId: callers.owner.id };
      await applyMutations(founder, studyId, [{ type: "recommendation.add", data }]);
      return createUpdate(data.recommendationId, "status", "in_progress", "open");
    },
  },
  "comment.add": {
    allowed: MEMBERS,
    createData: ({ questionId }) => ({
      commentId: randomUUID(),
      targetId: questionId,
      text: "Asked the vendor",
    }),
  },
  "study.update": {
    allowed: FACILITATORS,
    createData: ({ studyId }) => createUpdate(studyId, "facility", "Unit 100"),
  },
  "photo.update": {
    allowed: FACILITATORS,
    createData: async (fixture) =>
      createUpdate((await createPhoto(fixture)).id, "caption", "P-101B"),
  },
};

export const MUTATIONS_OPERATION = "POST /studies/{id}/mutations";

export function createMutationRequest(studyId: string, type: string, data: object) {
  return { id: studyId, body: { mutations: [completeMutation({ type, data })] } };
}

/** Who may apply each type of mutation to a record that someone else created. */
export const MUTATION_CASES = Object.entries(CASE_BY_TYPE).map(
  ([type, { allowed, createData }]): [MutationType, RouteCase] => [
    type as MutationType,
    {
      allowed,
      createRequest: async (fixture) =>
        createMutationRequest(fixture.studyId, type, await createData(fixture)),
    },
  ],
);
