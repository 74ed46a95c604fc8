import { randomUUID } from "node:crypto";
import { getBody, type ApiClient } from "../apiClient";
import {
  addMember,
  createApiKey,
  createParkMutation,
  createStudy,
  createStudyFixture,
  sendMutations,
  type TestMutation,
} from "../fixtures";
import { createJpeg, createPhotoForm } from "../photoFixtures";
import { createMarkMutation, createStartMutation } from "../registerFixtures";
import type { TestServer } from "../startTestServer";
import { addSuggestion, postDrawing } from "../suggestions/reviewFixtures";

/** `owner` owns the recommendations. Only `engineer` is an engineer. */
export const MEMBERS = ["member", "owner", "scribe", "chair", "engineer", "admin"] as const;
export const FACILITATORS = ["scribe", "chair", "admin"] as const;
export const USERS = ["outsider", "inactiveMember", ...MEMBERS] as const;
export const ROLES = ["anonymous", "apiKey", "outsiderApiKey", ...USERS] as const;

export type Role = (typeof ROLES)[number];

export async function applyMutations(
  user: ApiClient,
  studyId: string,
  mutations: TestMutation[],
): Promise<void> {
  const rejection = (await sendMutations(user, studyId, mutations)).find(({ error }) => error);
  if (rejection) throw new Error(`fixture mutation was rejected: ${rejection.error?.message}`);
}

/** Creates a study with one record of each type that a request can name. */
export async function createPopulatedStudy(founder: ApiClient, workspaceId: string) {
  const { id: studyId } = await createStudy(founder, workspaceId);
  const [sessionId, recommendationId] = [randomUUID(), randomUUID()];
  const mark = createMarkMutation(
    sessionId,
    { guestName: "Priya Nair", company: null },
    "observer",
  );
  const parking = createParkMutation();
  await applyMutations(founder, studyId, [
    createStartMutation(sessionId),
    mark,
    parking,
    { type: "recommendation.add", data: { recommendationId, text: "Add a high-level trip" } },
  ]);
  const photo = await getBody(
    founder.post(`/studies/${studyId}/photos`, createPhotoForm(await createJpeg(16, 16))),
  );
  return {
    studyId,
    sessionId,
    recommendationId,
    attendanceId: mark.data.attendanceId,
    questionId: parking.data.questionId,
    photoId: photo.id as string,
    drawingId: (await getBody(postDrawing(founder, studyId))).id as string,
    suggestionId: (await addSuggestion(founder, studyId)).id,
  };
}

/** A study with one caller for each role. `founder` authored its records and is no such caller. */
export async function createAccessFixture(server: TestServer) {
  const { admin: founder, workspaceId } = await createStudyFixture(server);
  const otherWorkspace = await createStudyFixture(server);
  const callers = {
    anonymous: server.anonymous,
    outsider: otherWorkspace.admin,
    inactiveMember: await addMember(server, workspaceId, { role: "admin", isEngineer: true }),
    member: await addMember(server, workspaceId),
    owner: await addMember(server, workspaceId),
    scribe: await addMember(server, workspaceId),
    chair: await addMember(server, workspaceId),
    engineer: await addMember(server, workspaceId, { isEngineer: true }),
    admin: await addMember(server, workspaceId, { role: "admin" }),
    apiKey: await createApiKey(server, founder, workspaceId),
    outsiderApiKey: await createApiKey(server, otherWorkspace.admin, otherWorkspace.workspaceId),
  } satisfies Record<Role, ApiClient>;

  const records = await createPopulatedStudy(founder, workspaceId);
  await applyMutations(founder, records.studyId, [
    createMarkMutation(records.sessionId, { userId: callers.chair.id }, "chair"),
    createMarkMutation(records.sessionId, { userId: callers.scribe.id }, "scribe"),
  ]);
  await getBody(
    founder.patch(`/memberships/${callers.inactiveMember.membershipId}`, { active: false }),
  );
  return {
    server,
    founder,
    workspaceId,
    otherWorkspaceId: otherWorkspace.workspaceId,
    callers,
    ...records,
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
