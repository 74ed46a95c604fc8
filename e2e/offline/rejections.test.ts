import { getExpectedRegister } from "@hazroom/domain/register";
import { listResolutions } from "@hazroom/mobile/src/pages/sync/listResolutions";
import { insertToken } from "@hazroom/server/modules/auth/tokenRepository";
import { addMember, sendMutations, type TestUser } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { expect, it } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { CHANGES_URL, dropRequest, restrictTo } from "./faultProxy";
import { createMarkInput, createParkInput, createSessionInput } from "./mutationInputs";
import type { TestApp } from "./testApp";

const server = useTestServer();

function listCauses(app: TestApp) {
  return app.listItems().map(({ status }) => status.state === "rejected" && status.error.code);
}

/** Taps the button `action` on the oldest rejected item, and waits for the result. */
async function resolveOldestItem(app: TestApp, action: string) {
  const item = app.listItems("rejected")[0]!;
  const resolution = listResolutions(item).find((candidate) => candidate.action === action);
  expect(resolution).toBeDefined();
  await app.getScope().retryItem(item.id, resolution?.replacement);
  await app.drainOutbox();
}

async function issueNewToken(user: TestUser): Promise<TestUser> {
  const { database, now } = server.context;
  const token = await insertToken(database, { userId: user.id, method: "code", now: now() });
  return { ...user, ...server.createClient(token), token };
}

it("Scenario 8: a refused item is kept with its cause, and the rest sync", async () => {
  const { admin, app, device, study, restartApp, listParkedTexts } =
    await createDeviceFixture(server);
  const park = createParkInput("Design pressure?");
  const { questionId } = park.data;
  await app.enqueue(study.id, park);
  await app.drainOutbox();
  device.disconnect();
  await app.enqueue(study.id, { type: "question.answer", data: { questionId, answer: "19 barg" } });
  await app.enqueue(study.id, createParkInput("Later"));
  await sendMutations(admin, study.id, [
    { type: "question.answer", data: { questionId, answer: "18 barg" } },
  ]);

  device.reconnect();
  await app.drainOutbox();
  const restartedApp = await restartApp();

  expect(await listParkedTexts()).toEqual(["Design pressure?", "Later"]);
  expect(listCauses(restartedApp)).toEqual(["already_answered"]);
  expect(restartedApp.getView(study.id).syncStateById.get(questionId)).toBe("rejected");
  await resolveOldestItem(restartedApp, "addFollowUp");
  expect(restartedApp.listItems()).toEqual([]);
  expect(restartedApp.getView(study.id).comments).toMatchObject([
    { targetId: questionId, text: "19 barg" },
  ]);
});

it("Scenario 9: a full outbox syncs after the expired token is replaced", async () => {
  const { admin, app, device, study, workspaceId, listParkedTexts, listLoggedRecords } =
    await createDeviceFixture(server);
  device.disconnect();
  await app.enqueue(study.id, createParkInput("First"), createParkInput("Second"));
  await app.capturePhoto(study);
  await admin.post("/auth/logout");

  device.reconnect();
  await app.syncUntil(() => app.getState().auth.isTokenExpired);
  await waitUntil(() => !device.storage.valueByKey.has("token"));
  device.killApp();
  const restartedApp = await device.startApp();

  expect(restartedApp.getState().auth).toMatchObject({
    user: { id: admin.id },
    isTokenExpired: true,
  });
  expect(restartedApp.listItems("pending")).toMatchObject([{}, {}, { retryCount: 0 }]);
  await restartedApp.signIn(await issueNewToken(admin), workspaceId);
  await restartedApp.drainOutbox();
  expect(await listParkedTexts()).toEqual(["First", "Second"]);
  expect(await listLoggedRecords("photo.uploaded")).toHaveLength(1);
});

it("Scenario 10: another user neither sees nor sends the first user's items", async () => {
  const { admin, app, device, study, workspaceId, listLoggedRecords } =
    await createDeviceFixture(server);
  const member = await addMember(server, workspaceId);
  const otherTab = await device.startApp();
  device.disconnect();
  await app.enqueue(study.id, createParkInput("By the admin"));
  await app.engine.drafts.saveDraft("question", { text: "Half typed" });
  await app.engine.session.end();
  await waitUntil(() => otherTab.getState().auth.user === null);
  await app.engine.lockManager.runExclusive(`drain/${admin.id}/mutation`, async () => {});
  expect(await device.storage.getKeys("cache/")).toEqual([]);

  device.reconnect();
  await app.signIn(member, workspaceId);
  await app.openStudy(study.id);
  await waitUntil(() => otherTab.getState().auth.user?.id === member.id);
  expect([...app.listItems(), ...otherTab.listItems()]).toEqual([]);
  expect(app.getState().drafts).toEqual({});
  await app.enqueue(study.id, createParkInput("By the member"));
  await app.drainOutbox();
  expect(app.getView(study.id).questions).toMatchObject([{ text: "By the member" }]);

  await app.engine.session.end();
  await app.signIn(admin, workspaceId);
  await app.drainOutbox();
  expect(app.engine.drafts.getDraft("question")).toEqual({ text: "Half typed" });
  expect(await listLoggedRecords("question.parked")).toMatchObject([
    { text: "By the member", createdBy: member.id },
    { text: "By the admin", createdBy: admin.id },
  ]);
});

it("Scenario 11: a mark in a register closed meanwhile can become an addendum", async () => {
  const { admin, app, device, study } = await createDeviceFixture(server);
  const start = createSessionInput();
  const { sessionId } = start.data;
  await app.enqueue(
    study.id,
    start,
    createMarkInput(sessionId, { userId: admin.id }, "chair"),
    createMarkInput(sessionId, { guestName: "Ines Duarte", company: null }, "scribe"),
  );
  await app.drainOutbox();
  const expectedRegister = getExpectedRegister(app.getView(study.id).attendances);
  device.disconnect();
  await app.enqueue(
    study.id,
    createMarkInput(sessionId, { guestName: "Li Wei", company: "Acme" }, "observer"),
  );
  await sendMutations(admin, study.id, [
    { type: "session.close", data: { sessionId, expectedRegister } },
  ]);

  device.reconnect();
  await app.drainOutbox();

  expect(listCauses(app)).toEqual(["session_closed"]);
  await resolveOldestItem(app, "addAddendum");
  expect(app.listItems()).toEqual([]);
  expect(app.getView(study.id).comments).toMatchObject([
    { targetId: sessionId, text: "Attendance: Li Wei\nPresent as observer\nCompany: Acme" },
  ]);
});

it("Scenario 11: items for a study archived meanwhile sync on Retry after its restore", async () => {
  const { admin, app, device, study, listLoggedRecords } = await createDeviceFixture(server);
  device.disconnect();
  const start = createSessionInput();
  const { sessionId } = start.data;
  await app.enqueue(study.id, start, createParkInput("In the session", { sessionId }));
  const photo = await app.capturePhoto(study);
  await admin.post(`/studies/${study.id}/archive`);

  device.reconnect();
  await app.drainOutbox();

  expect(listCauses(app)).toEqual(["study_archived", "study_archived", "study_archived"]);
  await admin.post(`/studies/${study.id}/restore`);
  await app.getScope().retryItem(photo.id);
  await app.drainOutbox();
  expect(app.listItems()).toEqual([]);
  expect(await listLoggedRecords("question.parked")).toMatchObject([{ sessionId }]);
});

it("Scenario 11: a deactivated member keeps their items, and loses the cached study", async () => {
  const { admin, study, workspaceId, addDevice, listParkedTexts } =
    await createDeviceFixture(server);
  const member = await addMember(server, workspaceId);
  const { app, device } = await addDevice(member);
  await app.capturePhoto(study);
  await app.drainOutbox();
  device.disconnect();
  await app.enqueue(study.id, createParkInput("Before leaving"));
  await admin.patch(`/memberships/${member.membershipId}`, { active: false });

  device.reconnect();
  await app.drainOutbox();
  await app.syncUntil(() => device.fileStore.bytesByPath.size === 0);

  expect(app.listItems()).toMatchObject([
    { studyTitle: study.title, status: { error: { code: "not_found" } } },
  ]);
  expect(app.getView(study.id)).toBeUndefined();
  await waitUntil(() =>
    [...device.storage.valueByKey].every(
      ([key, value]) => !key.startsWith("cache/") || !value.includes(study.id),
    ),
  );
  await admin.patch(`/memberships/${member.membershipId}`, { active: true });
  await resolveOldestItem(app, "retry");
  expect(await listParkedTexts()).toEqual(["Before leaving"]);
  expect(app.engine.checkpointStore.getState().retainedCopies).toEqual([]);
});

it("removes a confirmed item whose study its author can no longer read", async () => {
  const { admin, study, workspaceId, addDevice, listParkedTexts } =
    await createDeviceFixture(server);
  const member = await addMember(server, workspaceId);
  const { app, device } = await addDevice(member);
  device.proxy.intercept(restrictTo(CHANGES_URL, dropRequest));
  await app.storeStudy(study.id);
  await app.enqueue(study.id, createParkInput("Just in time"));
  await waitUntil(() => app.listItems("confirmed").length);

  await admin.patch(`/memberships/${member.membershipId}`, { active: false });
  device.proxy.intercept();
  await app.drainOutbox();

  expect(app.listItems()).toEqual([]);
  expect(await listParkedTexts()).toEqual(["Just in time"]);
});

it("Scenario 13: two marks of one person give one row, and the second device chooses", async () => {
  const { admin, app, study, addDevice } = await createDeviceFixture(server);
  const start = createSessionInput();
  const { sessionId } = start.data;
  await app.enqueue(study.id, start);
  await app.drainOutbox();
  const second = await addDevice(admin);
  second.device.disconnect();
  await second.app.enqueue(study.id, createMarkInput(sessionId, { userId: admin.id }, "scribe"));
  await app.enqueue(study.id, createMarkInput(sessionId, { userId: admin.id }, "chair"));
  await app.drainOutbox();

  second.device.reconnect();
  await second.app.drainOutbox();
  await second.app.storeStudy(study.id);

  expect(listCauses(second.app)).toEqual(["update_conflict"]);
  expect(second.app.getView(study.id).attendances).toMatchObject([{ role: "chair" }]);
  await resolveOldestItem(second.app, "useMine");
  await waitUntil(() => app.getView(study.id).attendances[0]?.role === "scribe");
  expect(app.getView(study.id).attendances).toHaveLength(1);
});

it("resends a close that was rejected because of a conflicting mark", async () => {
  const { admin, app, device, study } = await createDeviceFixture(server);
  const start = createSessionInput();
  const { sessionId } = start.data;
  const guest = { guestName: "Ines Duarte", company: null };
  await app.enqueue(study.id, start, createMarkInput(sessionId, { userId: admin.id }, "chair"));
  await app.drainOutbox();
  device.disconnect();
  await app.enqueue(study.id, createMarkInput(sessionId, guest, "scribe"));
  const expectedRegister = getExpectedRegister(app.getView(study.id).attendances);
  await app.enqueue(study.id, { type: "session.close", data: { sessionId, expectedRegister } });
  await sendMutations(admin, study.id, [createMarkInput(sessionId, guest, "observer")]);
  device.reconnect();
  await app.drainOutbox();
  expect(listCauses(app)).toEqual(["update_conflict", expect.stringMatching(/^register_/)]);

  await resolveOldestItem(app, "useMine");

  expect(app.listItems()).toEqual([]);
  expect(app.getView(study.id).sessions).toMatchObject([{ state: "closed" }]);
});
