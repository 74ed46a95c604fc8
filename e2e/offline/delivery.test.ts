import { EventEmitter, once } from "node:events";
import { getExpectedRegister } from "@hazroom/domain/register";
import { subscribeToSyncNotices } from "@hazroom/mobile/src/pages/sync/syncNotices";
import { createStudy, listEvents } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { expect, it } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { CHANGES_URL, loseResponse, MUTATIONS_URL, PHOTOS_URL, restrictTo } from "./faultProxy";
import { createMarkInput, createParkInput, createSessionInput } from "./mutationInputs";

const server = useTestServer();

function createTexts(count: number, prefix = "Question") {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}

it("Scenario 1: a commit whose response is lost gives one record and one event", async () => {
  const { app, device, study, listParkedTexts, listLoggedRecords } =
    await createDeviceFixture(server);
  const intercept = (pattern: RegExp) =>
    device.proxy.intercept(restrictTo(pattern, loseResponse, 1), { blocksWebSockets: true });

  intercept(MUTATIONS_URL);
  await app.enqueue(study.id, createParkInput("Is PSV-101 sized for fire?"));
  await app.drainOutbox();
  intercept(PHOTOS_URL);
  const photo = await app.capturePhoto(study);
  await app.drainOutbox();

  expect(device.proxy.listRequests(MUTATIONS_URL)).toHaveLength(2);
  expect(await listParkedTexts()).toEqual(["Is PSV-101 sized for fire?"]);
  expect(await listLoggedRecords("photo.uploaded")).toMatchObject([{ id: photo.id }]);
  expect(app.getView(study.id)).toMatchObject({
    questions: [{ number: 1 }],
    photos: [{ number: 1 }],
  });
  expect(app.listItems()).toEqual([]);
});

it("Scenario 2: whatever was shown as saved syncs after a kill at any step", async () => {
  const fixture = await createDeviceFixture(server);
  const { device, study, restartApp, listParkedTexts, listLoggedRecords } = fixture;
  const savedTexts: string[] = [];
  let { app } = fixture;
  let stepCount = 0;

  // Each round kills one step later, until a round gets through saving, sending and caching.
  for (let wasKilled = true; wasKilled; stepCount += 1) {
    device.scheduleKill(stepCount);
    const [text, caption] = [`Question ${stepCount}`, `Photo ${stepCount}`];
    if (await app.runUnlessKilled(app.enqueue(study.id, createParkInput(text))))
      savedTexts.push(text);
    if (await app.runUnlessKilled(app.capturePhoto(study, { caption }))) savedTexts.push(caption);
    await waitUntil(() => app.isKilled() || app.listItems().length === 0);
    wasKilled = app.isKilled();

    app = await restartApp();
    const { questions, photos } = app.getView(study.id);
    const shownTexts = [
      ...questions.map((record) => record.text),
      ...photos.map((record) => record.caption),
    ];
    expect(shownTexts).toEqual(expect.arrayContaining(savedTexts));
    await app.drainOutbox();
  }

  const captions = (await listLoggedRecords("photo.uploaded")).map(({ caption }) => caption);
  const loggedTexts = [...(await listParkedTexts()), ...captions];
  expect(stepCount).toBeGreaterThan(15);
  expect(loggedTexts).toEqual(expect.arrayContaining(savedTexts));
  expect(new Set(loggedTexts).size).toBe(loggedTexts.length);
  expect(app.listItems()).toEqual([]);
});

it("Scenario 3: an item enqueued while the queue loads or drains is kept, in order", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  const gate = new EventEmitter();
  const released = once(gate, "release");
  device.proxy.intercept(
    restrictTo(MUTATIONS_URL, (request, forward) => released.then(() => forward(request))),
  );

  await app.enqueue(study.id, createParkInput("First"));
  await waitUntil(() => device.proxy.listRequests(MUTATIONS_URL).length);
  await app.enqueue(study.id, createParkInput("While draining"));
  const [secondTab] = await Promise.all([
    device.startApp(),
    app.enqueue(study.id, createParkInput("While loading")),
  ]);
  await waitUntil(() => secondTab.listItems().length === 3);
  gate.emit("release");
  await app.drainOutbox();

  expect(await listParkedTexts()).toEqual(["First", "While draining", "While loading"]);
});

it("Scenario 4: every trigger at once, in two tabs, sends each item once", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  const tabs = [app, await device.startApp()];
  await tabs[1]!.openStudy(study.id);
  device.disconnect();
  const texts = createTexts(10);
  for (const [index, text] of texts.entries()) {
    await tabs[index % 2]!.enqueue(study.id, createParkInput(text));
  }

  device.proxy.clearRequests();
  device.reconnect();
  device.emitForeground();
  await Promise.all(tabs.map((tab) => tab.drainOutbox()));

  const sentTexts = device.proxy
    .listRequests(MUTATIONS_URL)
    .flatMap(({ body }) => JSON.parse(String(body)).mutations.map(({ data }) => data.text));
  expect(sentTexts).toEqual(texts);
  expect(await listParkedTexts()).toEqual(texts);
  expect(tabs.map((tab) => tab.getView(study.id).questions.length)).toEqual([10, 10]);
});

it("Scenario 12: a whole session held offline arrives linked", async () => {
  const { admin, app, device, study, listLoggedRecords } = await createDeviceFixture(server);
  device.disconnect();
  const start = createSessionInput();
  const { sessionId } = start.data;
  const guest = createMarkInput(
    sessionId,
    { guestName: "Ines Duarte", company: "Vendor" },
    "scribe",
  );
  const raisedBy = guest.data.attendanceId;
  const park = createParkInput("Seal plan?", { sessionId, raisedBy, raisedByName: "Ines Duarte" });
  const { questionId } = park.data;
  await app.enqueue(study.id, start);
  await app.enqueue(study.id, createMarkInput(sessionId, { userId: admin.id }, "chair"), guest);
  await app.enqueue(study.id, park);
  await app.enqueue(study.id, {
    type: "question.answer",
    data: { questionId, answer: "Plan 53B" },
  });
  await app.enqueue(study.id, {
    type: "recommendation.add",
    data: {
      recommendationId: crypto.randomUUID(),
      text: "Add an alarm",
      sourceQuestionId: questionId,
    },
  });
  const expectedRegister = getExpectedRegister(app.getView(study.id).attendances);
  await app.enqueue(study.id, { type: "session.close", data: { sessionId, expectedRegister } });
  expect(app.getView(study.id).sessions).toMatchObject([{ state: "closed", number: null }]);

  device.reconnect();
  await app.drainOutbox();

  expect(app.listItems()).toEqual([]);
  expect(await listLoggedRecords("question.answered")).toMatchObject([{ sessionId, raisedBy }]);
  expect(await listLoggedRecords("recommendation.created")).toMatchObject([
    { sourceQuestionId: questionId },
  ]);
  expect(app.getView(study.id).sessions).toMatchObject([{ state: "closed", number: 1 }]);
});

it("Scenario 14: a clock that is hours off and jumps back changes no order", async () => {
  const { app, device, study, restartApp, listParkedTexts } = await createDeviceFixture(server);
  device.disconnect();
  for (const offsetHours of [9, 0, -30, -3]) {
    device.clockOffsetMs = offsetHours * 3_600_000;
    await app.enqueue(study.id, createParkInput(`At ${offsetHours}`));
  }

  const restartedApp = await restartApp();
  device.reconnect();
  await restartedApp.drainOutbox();

  expect(await listParkedTexts()).toEqual(["At 9", "At 0", "At -30", "At -3"]);
  expect(restartedApp.getState().ui.clockOffsetMinutes).toBe(-180);
});

it("Scenario 17: a write stays on screen when an older refetch returns after it", async () => {
  const { app, device, study } = await createDeviceFixture(server);
  const gate = new EventEmitter();
  const [fetched, released] = [once(gate, "fetch"), once(gate, "release")];
  device.proxy.intercept(
    restrictTo(CHANGES_URL, async (request, forward) => {
      const staleResponse = await forward(request);
      gate.emit("fetch");
      return released.then(() => staleResponse);
    }),
  );
  void app.getScope().refreshStudy(study.id);
  await fetched;

  await app.enqueue(study.id, createParkInput("Still there?"));
  const shownCounts = new Set<number>();
  app.engine.studyViews.subscribe(() => shownCounts.add(app.getView(study.id).questions.length));
  await waitUntil(() => app.listItems("confirmed").length);
  gate.emit("release");
  await app.drainOutbox();

  expect([...shownCounts]).toEqual([1]);
  expect(app.getView(study.id).questions).toMatchObject([{ number: 1 }]);
  expect(device.proxy.listRequests(MUTATIONS_URL)).toHaveLength(1);
});

it("Scenario 19: Save tapped twice queues one mutation", async () => {
  const { app, study, listParkedTexts } = await createDeviceFixture(server);
  const input = createParkInput("Once");

  await Promise.all([app.enqueue(study.id, input), app.enqueue(study.id, input)]);

  expect(app.listItems()).toHaveLength(1);
  await app.drainOutbox();
  expect(await listParkedTexts()).toEqual(["Once"]);
});

it("announces offline saves and the end of a backlog, but no ordinary save", async () => {
  const { admin, app, device, study } = await createDeviceFixture(server);
  const titles: string[] = [];
  subscribeToSyncNotices(app.engine, ({ title }) => titles.push(title));

  await app.enqueue(study.id, createParkInput("Online"));
  await app.drainOutbox();
  await app.capturePhoto(study);
  await app.drainOutbox();
  device.disconnect();
  await app.enqueue(study.id, createParkInput("Offline"));
  await app.capturePhoto(study);
  device.reconnect();
  await app.drainOutbox();
  await app.syncUntil(() => app.getState().ui.isOnline);
  await admin.post(`/studies/${study.id}/archive`);
  await app.capturePhoto(study);
  await app.drainOutbox();

  expect(titles).toEqual([
    "1 photo uploaded",
    "Question saved",
    "Photo saved",
    "2 items synced",
    "1 item didn’t sync",
  ]);
});

it("drains 500 queued mutations in one request", async () => {
  const { app, device, study, restartApp, listParkedTexts } = await createDeviceFixture(server);
  device.disconnect();
  const texts = createTexts(500, "Is the relief valve on the feed drum sized for blocked outlet?");
  await app.enqueue(study.id, ...texts.map((text) => createParkInput(text)));
  const restartedApp = await restartApp();
  await waitUntil(() => restartedApp.getState().outbox.delayCauseByKind.mutation);

  device.proxy.clearRequests();
  device.reconnect();
  await restartedApp.drainOutbox();

  expect(device.proxy.listRequests(MUTATIONS_URL)).toHaveLength(1);
  expect(await listParkedTexts()).toEqual(texts);
});

it("sends batches of one study, each under 256 kB", async () => {
  const { admin, app, device, study, workspaceId, listParkedTexts } =
    await createDeviceFixture(server);
  const otherStudy = await createStudy(admin, workspaceId);
  await app.openStudy(otherStudy.id);
  const texts = createTexts(100, "安".repeat(990));

  await app.enqueue(study.id, ...texts.map((text) => createParkInput(text)));
  await app.enqueue(otherStudy.id, createParkInput("Elsewhere"));
  await app.drainOutbox();

  const byteCounts = device.proxy.listRequests(MUTATIONS_URL).map(({ body }) => body.length);
  expect(byteCounts).toHaveLength(3);
  expect(Math.max(...byteCounts)).toBeLessThan(256_000);
  expect(await listParkedTexts()).toEqual(texts);
  expect(await listEvents(server, otherStudy.id)).toHaveLength(2);
});

it("queues none of several mutations if the study's rules reject one", async () => {
  const { app, study } = await createDeviceFixture(server);
  const start = createSessionInput();

  const saving = app.enqueue(study.id, start, {
    type: "session.close",
    data: { sessionId: start.data.sessionId, expectedRegister: [] },
  });

  await expect(saving).rejects.toMatchObject({ code: "register_invalid" });
  expect(app.listItems()).toEqual([]);
  expect(app.getView(study.id).sessions).toEqual([]);
});
