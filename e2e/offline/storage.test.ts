import { randomUUID } from "node:crypto";
import { getCachedStudy } from "@hazroom/mobile/src/sync/cache/studyQueries";
import { listCachedStudyIds } from "@hazroom/mobile/src/sync/storageKeys";
import { createStudy, listEvents, sendMutations } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { expect, it, onTestFinished, vi } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { CHANGES_URL } from "./faultProxy";
import { createParkInput } from "./mutationInputs";
import { smallJpeg } from "./testApp";
import type { TestDevice } from "./testDevice";

const server = useTestServer();
const WEEK_MS = 7 * 24 * 3_600_000;

function createLongQuestions(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createParkInput(`${index} ${"x".repeat(900)}`),
  );
}

function markCacheAsOutdated(device: TestDevice) {
  for (const [key, value] of device.storage.valueByKey) {
    device.storage.valueByKey.set(key, value.replace(/"buster":"\w+"/, '"buster":"older"'));
  }
}

async function listStoredStudyIds({ storage }: TestDevice) {
  const keys = await storage.getKeys("cache/");
  return listCachedStudyIds(keys.filter((key) => key.endsWith("/manifest")));
}

it("Scenario 16: full storage evicts studies, then refuses clearly and keeps older items", async () => {
  const { admin, app, device, study, workspaceId, listParkedTexts } =
    await createDeviceFixture(server);
  const closedStudy = await createStudy(admin, workspaceId);
  await sendMutations(admin, closedStudy.id, createLongQuestions(10));
  await app.storeStudy(closedStudy.id);
  device.disconnect();
  await Promise.all([app.storeStudy(study.id), app.storeStudy(closedStudy.id)]);
  await app.enqueue(study.id, createParkInput("Before"));

  device.storage.capacity = device.storage.getUsedLength();
  await app.enqueue(study.id, createParkInput("After an eviction"));
  expect(await listStoredStudyIds(device)).toEqual([study.id]);
  device.storage.capacity = 0;
  const saving = app.enqueue(study.id, createParkInput("Refused"));

  await expect(saving).rejects.toMatchObject({ code: "storage_full" });
  expect(app.getView(study.id).questions).toHaveLength(2);
  device.killApp();
  device.storage.capacity = Infinity;
  device.reconnect();
  await (await device.startApp()).drainOutbox();
  expect(await listParkedTexts()).toEqual(["Before", "After an eviction"]);
});

it("empties the outbox of a device whose storage accepts no write", async () => {
  const { app, device, study, listParkedTexts, listLoggedRecords } =
    await createDeviceFixture(server);
  device.disconnect();
  await app.enqueue(study.id, createParkInput("Queued"));
  await app.capturePhoto(study);
  device.storage.capacity = 0;

  device.reconnect();
  await app.drainOutbox();

  expect(await listParkedTexts()).toEqual(["Queued"]);
  expect(await listLoggedRecords("photo.uploaded")).toHaveLength(1);
  expect(await device.storage.getKeys("outbox/")).toEqual([]);
  expect(app.getView(study.id).questions).toMatchObject([{ number: 1 }]);
});

it("Scenario 18: after a week, the app starts offline, opens a study and captures", async () => {
  const { admin, app, device, workspaceId } = await createDeviceFixture(server);
  const study = await createStudy(admin, workspaceId, { title: "Never opened" });
  await app.syncUntil(async () => (await listStoredStudyIds(device)).includes(study.id));
  device.disconnect();
  await app.engine.queryClient.refetchQueries();
  device.killApp();
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + WEEK_MS, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());

  const restartedApp = await device.startApp();
  expect(restartedApp.engine.queryClient.getQueryData(["studies", workspaceId])).toHaveLength(2);
  await restartedApp.openStudy(study.id);
  await restartedApp.capturePhoto(study);
  await restartedApp.enqueue(study.id, createParkInput("On the walkdown"));

  expect(restartedApp.getView(study.id)).toMatchObject({
    study: { title: "Never opened" },
    photos: [{ uploadState: "queued", takenByName: admin.displayName }],
    questions: [{ text: "On the walkdown" }],
  });
});

it("Scenario 22: items of format version 1 sync, and unreadable ones are quarantined", async () => {
  const { admin, device, study, restartApp } = await createDeviceFixture(server);
  device.killApp();
  const [id, questionId] = [randomUUID(), randomUUID()];
  // The text that release 1.0 stores. It must stay readable, so do not derive it from the code.
  const versionOneText = `{"version":1,"id":"${id}","authorId":"${admin.id}","order":7,
    "studyId":"${study.id}","studyTitle":"Feed system HAZOP","status":{"state":"pending"},
    "kind":"mutation","targetLabel":null,"mutation":{"id":"${id}","type":"question.park",
    "occurredAt":"2027-01-04T09:30:00.000Z","data":{"questionId":"${questionId}",
    "text":"Queued before the update","raisedBy":null,"raisedByName":"Priya Raman"}}}`;
  const photoId = randomUUID();
  const filePath = `photos/${admin.id}/${study.id}/${photoId}.jpg`;
  await device.fileStore.writeFile(filePath, new Uint8Array(await smallJpeg));
  const { sha256, byteCount } = await device.fileStore.computeDigest(filePath);
  device.storage.valueByKey.set(
    `outbox/${admin.id}/${photoId}`,
    `{"version":1,"id":"${photoId}","authorId":"${admin.id}","order":8,"studyId":"${study.id}",
    "studyTitle":"Feed system HAZOP","status":{"state":"pending"},"kind":"photo","retryCount":1,
    "photo":{"id":"${photoId}","studyId":"${study.id}","workspaceId":"${study.workspaceId}",
    "filePath":"${filePath}","sha256":"${sha256}","width":32,"height":24,"byteCount":${byteCount},
    "takenAt":"2027-01-04T09:31:00.000Z","captureSource":"camera","isCaptureTimeKnown":true,
    "caption":"Taken before the update","node":null,"equipmentTag":null}}`,
  );
  const unreadableItems = [
    { id: "newer", text: '{"version":2,"id":"newer"}' },
    { id: "truncated", text: versionOneText.slice(0, 80) },
  ];
  for (const item of [...unreadableItems, { id, text: versionOneText }]) {
    device.storage.valueByKey.set(`outbox/${admin.id}/${item.id}`, item.text);
  }
  markCacheAsOutdated(device);

  const app = await restartApp();
  await app.drainOutbox();

  expect((await listEvents(server, study.id)).find((event) => event.id === id)).toMatchObject({
    id,
    payload: {
      occurredAt: "2027-01-04T09:30:00.000Z",
      record: { text: "Queued before the update" },
    },
  });
  expect(app.getView(study.id).photos).toMatchObject([
    { number: 1, sha256, caption: "Taken before the update" },
  ]);
  expect(app.getState().outbox.quarantinedItems).toEqual(unreadableItems);
  expect(device.reportedErrors.splice(0)).toMatchObject([
    { message: "2 outbox items are unreadable" },
  ]);
  await app.getScope().discardItem("truncated");
  expect(await device.storage.getKeys("outbox/")).toEqual([`outbox/${admin.id}/newer`]);
});

it("prefetches the 25 active studies that changed last, and only once", async () => {
  const {
    admin,
    workspaceId,
    device: firstDevice,
    study: openStudy,
    addDevice,
  } = await createDeviceFixture(server);
  firstDevice.close();
  const studyIds: string[] = [];
  while (studyIds.length < 27) studyIds.push((await createStudy(admin, workspaceId)).id);
  await admin.post(`/studies/${studyIds[26]}/archive`);

  const { device } = await addDevice(admin);
  await waitUntil(async () => (await listStoredStudyIds(device)).includes(studyIds[1]!));

  const expectedIds = [openStudy.id, ...studyIds.slice(1, 26)];
  expect((await listStoredStudyIds(device)).sort()).toEqual(expectedIds.sort());
  device.killApp();
  await sendMutations(admin, studyIds[3]!, [createParkInput("New")]);
  device.proxy.clearRequests();
  const restartedApp = await device.startApp();
  await waitUntil(() => restartedApp.getView(studyIds[3]!)?.questions.length);
  const urls = device.proxy.listRequests(CHANGES_URL).map(({ url }) => url);
  expect(urls[0]).toBe(`/studies/${studyIds[3]}/changes?afterSequence=1&fromTreeSize=1`);
  expect(urls.filter((url) => !url.includes(studyIds[3]!))).toEqual([]);
});

it("prefetches an unchanged study again after an update changes the cache's format", async () => {
  const { device, study } = await createDeviceFixture(server);
  device.killApp();
  markCacheAsOutdated(device);

  const app = await device.startApp();

  expect(await waitUntil(() => app.getView(study.id))).toMatchObject({ sequence: 1 });
});

it("publishes a study of several pages once, and stores a later change in kilobytes", async () => {
  const { admin, app, device, study, restartApp } = await createDeviceFixture(server);
  device.disconnect();
  await app.storeStudy(study.id);
  await sendMutations(admin, study.id, createLongQuestions(500));
  await sendMutations(admin, study.id, createLongQuestions(500));
  const shownCounts = new Set<number>([0]);
  const unsubscribe = app.engine.studyViews.subscribe(() =>
    shownCounts.add(app.getView(study.id).questions.length),
  );
  device.reconnect();
  await app.storeStudy(study.id);
  unsubscribe();
  expect([...shownCounts]).toEqual([0, 1000]);
  expect(
    new Set(device.proxy.listRequests(CHANGES_URL).map(({ url }) => url)).size,
  ).toBeGreaterThan(3);

  const setItems = vi.spyOn(device.storage, "setItems");
  await app.enqueue(study.id, createParkInput("One more"));
  await app.drainOutbox();

  const writtenLengths = setItems.mock.calls.flatMap(([entries]) =>
    entries.map(([, value]) => value.length),
  );
  expect(Math.max(...writtenLengths)).toBeLessThan(10_000);
  const cachedStudy = getCachedStudy(app.engine.queryClient, study.id);
  device.disconnect();
  const restartedApp = await restartApp();
  expect(cachedStudy?.questions).toHaveLength(1001);
  expect(getCachedStudy(restartedApp.engine.queryClient, study.id)).toEqual(cachedStudy);
});

it("shares one view, in which untouched collections and records keep their identity", async () => {
  const { app, device, study } = await createDeviceFixture(server);
  await app.enqueue(study.id, createParkInput("Synced"));
  await app.drainOutbox();
  device.disconnect();
  await app.capturePhoto(study);
  await app.enqueue(study.id, createParkInput("Pending"));
  const before = app.getView(study.id);
  expect(app.getView(study.id)).toBe(before);

  await app.enqueue(study.id, createParkInput("Newest"));

  const after = app.getView(study.id);
  expect(after.questions.map(({ id }) => after.syncStateById.get(id))).toEqual([
    undefined,
    "pending",
    "pending",
  ]);
  expect(after.photos).toBe(before.photos);
  expect(after.suggestions).toBe(before.suggestions);
  expect(after.questions[0]).toBe(before.questions[0]);
  expect(after.questions[1]).toBe(before.questions[1]);
});
