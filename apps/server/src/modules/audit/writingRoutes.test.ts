import { randomUUID } from "node:crypto";
import { getLogOrigin, signCheckpoint } from "@hazroom/audit-log/checkpoint";
import { MUTATION_SCHEMA_BY_TYPE } from "@hazroom/domain/schemas/mutation";
import { expect, it } from "vitest";
import { type ApiClient, getBody } from "../../../test/apiClient";
import { runVerification, uploadPhoto } from "../../../test/audit/evidenceFixture";
import { createExport } from "../../../test/exports/exportClient";
import {
  createParkMutation,
  createStudy,
  createUser,
  createWorkspace,
  sendMutations,
} from "../../../test/fixtures";
import { createClosedSessionMutations, createStartMutation } from "../../../test/registerFixtures";
import {
  acceptSuggestion,
  addSuggestion,
  MODEL,
  postDrawing,
  postFile,
  raiseAgain,
  rejectSuggestion,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { verifyAllLogs } from "../../../test/verifyAllLogs";
import { waitUntil } from "../../../test/waitUntil";

const server = useTestServer();

const WRITING_METHODS = ["post", "put", "patch", "delete"] as const;
const completedRequests: string[] = [];

/** Returns a client whose every write must succeed and leave every table equal to its log. */
function createCheckedClient(client: ApiClient): ApiClient {
  const checkedClient = { ...client };
  for (const method of WRITING_METHODS) {
    checkedClient[method] = async (path, body) => {
      const request = `${method} ${path}`;
      const response = await client[method](path, body);
      expect(response.status, `${request}: ${JSON.stringify(response.body)}`).toBeLessThan(300);
      expect(await verifyAllLogs(server.context), request).toEqual([]);
      completedRequests.push(request);
      return response;
    };
  }
  return checkedClient;
}

async function signUp(email: string): Promise<ApiClient> {
  const anonymous = createCheckedClient(server.anonymous);
  const password = "correct horse battery";
  await anonymous.post("/auth/magic", { email });
  const mail = await waitUntil(() => server.inbox.listMessages(email)[0]);
  const code = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec(mail.text)?.[0];
  const { token } = await getBody(anonymous.post("/auth/magic/verify", { email, code }));
  const firstDevice = createCheckedClient(server.createClient(token));
  await firstDevice.patch("/me", { displayName: "Priya Raman" });
  await firstDevice.put("/me/password", { password });
  await firstDevice.post("/auth/logout");
  const login = await getBody(anonymous.post("/auth/login", { email, password }));
  return createCheckedClient(server.createClient(login.token));
}

async function sendEveryMutation(user: ApiClient, studyId: string, photoId: string) {
  const canceledSession = createStartMutation();
  const question = createParkMutation();
  const { questionId } = question.data;
  const recommendationId = randomUUID();
  const setField = (targetId: string, field: string) => ({
    targetId,
    changes: { [field]: "Feed drum" },
    expectedValues: { [field]: null },
  });
  const mutations = [
    ...createClosedSessionMutations(),
    canceledSession,
    {
      type: "session.cancel",
      data: { sessionId: canceledSession.data.sessionId, reason: "Mistake" },
    },
    question,
    { type: "question.update", data: setField(questionId, "node") },
    { type: "question.answer", data: { questionId, answer: "12 barg" } },
    { type: "recommendation.add", data: { recommendationId, text: "Lock the bypass closed." } },
    { type: "recommendation.update", data: setField(recommendationId, "node") },
    {
      type: "comment.add",
      data: { commentId: randomUUID(), targetId: questionId, text: "Checked" },
    },
    { type: "photo.update", data: setField(photoId, "withdrawReason") },
    { type: "study.update", data: setField(studyId, "scope") },
  ];
  for (const mutation of mutations) {
    expect(await sendMutations(user, studyId, [mutation])).toMatchObject([{ status: "applied" }]);
  }
  expect(new Set(mutations.map(({ type }) => type))).toEqual(
    new Set(Object.keys(MUTATION_SCHEMA_BY_TYPE)),
  );
}

async function callStudyRoutes(admin: ApiClient, engineer: ApiClient, studyId: string) {
  const path = `/studies/${studyId}`;
  const photo = await uploadPhoto(engineer, studyId);
  await sendEveryMutation(admin, studyId, photo.id);

  await postDrawing(admin, studyId);
  const csv =
    "kind,text,drawingRef,basis,confidence\ncause,FV-112 fails closed,PID-1,Marked FC,0.6";
  await postFile(admin, `${path}/suggestion-imports`, csv, MODEL);
  const suggestion = await addSuggestion(admin, studyId);
  await acceptSuggestion(engineer, suggestion);
  await rejectSuggestion(engineer, await getBody(raiseAgain(engineer, suggestion)));

  const { sequence: signedSequence } = await getBody(admin.get(`${path}/changes`));
  await admin.post(`${path}/sign-offs`, { statement: "A true record.", signedSequence });
  const lostHead = {
    origin: getLogOrigin("study", studyId),
    treeSize: 999,
    rootHash: Buffer.alloc(32),
  };
  const checkpoint = signCheckpoint(lostHead, server.context.auditKeys.signer);
  await engineer.post(`${path}/audit-discrepancies`, { checkpoint });
  await createExport(engineer, studyId, { format: "bundle" });
  await admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a badge" });
  await runVerification(engineer, studyId);
  await admin.post(`${path}/archive`);
  await admin.post(`${path}/restore`);
}

async function listUncalledRoutes(): Promise<string[]> {
  const { paths } = await getBody(server.anonymous.get("/openapi.json"));
  const routes = Object.keys(paths).flatMap((path) =>
    WRITING_METHODS.filter((method) => method in paths[path]).map((method) => `${method} ${path}`),
  );
  expect(routes).toContain("post /studies/{id}/mutations");
  return routes.filter((route) => {
    const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`);
    return !completedRequests.some((request) => pattern.test(request));
  });
}

it("changes no study or workspace record without its event, on any writing route", async () => {
  const admin = createCheckedClient(await createUser(server));
  const workspaceId = await createWorkspace(server, admin);
  const path = `/workspaces/${workspaceId}`;
  const invite = (email: string) =>
    getBody(admin.post(`${path}/invitations`, { email, role: "member", isEngineer: false }));

  const engineer = await signUp("priya@example.com");
  const invitation = await invite("priya@example.com");
  const membership = await getBody(engineer.post(`/invitations/${invitation.id}/accept`));
  await admin.patch(`/memberships/${membership.id}`, { isEngineer: true, discipline: "Process" });
  await admin.delete(`/invitations/${(await invite("ruth@example.com")).id}`);
  const apiKey = await getBody(admin.post(`${path}/api-keys`, { name: "Site model" }));
  const study = await createStudy(admin, workspaceId);
  await addSuggestion(createCheckedClient(server.createClient(apiKey.secret)), study.id, {
    text: "By key",
  });
  await admin.delete(`/api-keys/${apiKey.id}`);
  await callStudyRoutes(admin, engineer, study.id);
  await engineer.patch("/me", { displayName: "Priya Lindqvist" });
  await engineer.delete("/me");

  expect(await listUncalledRoutes(), "a new writing route needs a call in this test").toEqual([]);
});
