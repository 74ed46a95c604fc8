import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import {
  addMember,
  createParkMutation,
  createStudyFixture,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

async function createSignOffFixture() {
  const fixture = await createStudyFixture(server);
  const { admin, study } = fixture;
  const path = `/studies/${study.id}`;
  return {
    ...fixture,
    path,
    signOff: (signedSequence: number, fields = {}, user = admin) =>
      user.post(`${path}/sign-offs`, { statement: " A true record. ", signedSequence, ...fields }),
    getChangeCount: async () =>
      (await getBody(admin.get(`${path}/audit-summary`))).changeCountSinceSignOff,
  };
}

it("records the signer, the server's time, the statement and the open items", async () => {
  const { admin, study, signOff } = await createSignOffFixture();
  const question = createParkMutation();
  await sendMutations(admin, study.id, [question]);

  const { status, body } = await signOff(2);

  const event = (await listEvents(server, study.id)).at(-1);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    statement: "A true record.",
    signedSequence: 2,
    signedBy: admin.id,
    signedByName: admin.displayName,
    signedAt: event?.at,
    openItems: [
      { code: "scope_missing", targetId: study.id, label: null },
      { code: "question_open", targetId: question.data.questionId, label: "Q-1" },
    ],
  });
  expect(event).toMatchObject({ action: "sign_off.recorded", payload: { record: body } });
});

it.each([1, 3])("refuses signedSequence %d of a log with 2 events", async (signedSequence) => {
  const { admin, study, signOff } = await createSignOffFixture();
  await sendMutations(admin, study.id, [createParkMutation()]);

  const response = await signOff(signedSequence);

  expect(response).toMatchObject({ status: 409, body: { error: { code: "study_changed" } } });
});

it("counts later changes, but neither exports nor other sign-offs", async () => {
  const { admin, study, path, signOff, getChangeCount } = await createSignOffFixture();
  expect(await getChangeCount()).toBeNull();
  await getBody(signOff(1));
  await getBody(admin.post(`${path}/exports`, { format: "bundle" }));

  expect((await signOff(1)).status).toBe(201);
  expect(await getChangeCount()).toBe(0);

  await sendMutations(admin, study.id, [createParkMutation(), createParkMutation()]);
  expect(await getChangeCount()).toBe(2);
});

it("replays a sign-off after the study was archived, and refuses a new one", async () => {
  const { admin, path, signOff } = await createSignOffFixture();
  const id = randomUUID();
  const body = await getBody(signOff(1, { id }));
  await getBody(admin.post(`${path}/archive`));

  expect(await signOff(1, { id })).toMatchObject({ status: 200, body });
  expect((await signOff(3)).body.error.code).toBe("study_archived");
});

it("refuses an ordinary member, and an empty statement", async () => {
  const { workspaceId, signOff } = await createSignOffFixture();

  expect((await signOff(1, {}, await addMember(server, workspaceId))).status).toBe(403);
  expect((await signOff(1, { statement: " " })).status).toBe(400);
});

it("judges lateness by the signer's calendar date", async () => {
  const { admin, study, signOff } = await createSignOffFixture();
  const dueDate = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  const data = { recommendationId: randomUUID(), text: "Lock the bypass.", dueDate };
  await sendMutations(admin, study.id, [{ type: "recommendation.add", data }]);
  server.setTime(new Date(`${dueDate}T20:00:00Z`));
  const lateItem = expect.objectContaining({ code: "recommendation_late" });

  expect((await getBody(signOff(2))).openItems).not.toContainEqual(lateItem);
  expect((await getBody(signOff(2, { utcOffsetMinutes: 480 }))).openItems).toContainEqual(lateItem);
});
