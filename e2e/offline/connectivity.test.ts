import { EventEmitter, once } from "node:events";
import { createStudy } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { expect, it } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { dropRequest, MUTATIONS_URL, PHOTOS_URL, respondWith, restrictTo } from "./faultProxy";
import { createParkInput } from "./mutationInputs";

const server = useTestServer();

function respondWithError(status: number, code: string, headers = {}) {
  return respondWith(status, { error: { code, message: code, details: null } }, headers);
}

it.each([
  ["a portal's 200 with HTML", respondWith(200, "<h1>Guest Wi-Fi</h1>")],
  ["a portal's 200 with JSON", respondWith(200, { status: "ok" })],
  ["a proxy's 401", respondWith(401, "<h1>Sign in to the proxy</h1>")],
  ["a 401 in the API's format", respondWithError(401, "unauthenticated")],
  ["a proxy's 403", respondWith(403, "<h1>Blocked</h1>")],
  [
    "a portal's 503 with Retry-After",
    respondWith(503, "<h1>Closed</h1>", { "retry-after": "3600" }),
  ],
  ["a proxy's 502", respondWith(502, "<h1>Bad gateway</h1>")],
])("Scenario 5: %s signs nobody out and uses no retry", async (_name, interceptor) => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  device.proxy.intercept(interceptor, { blocksWebSockets: true });

  await app.enqueue(study.id, createParkInput("Behind the portal"));
  await app.capturePhoto(study);
  await waitUntil(() => {
    device.emitForeground();
    return [MUTATIONS_URL, PHOTOS_URL].every((url) => device.proxy.listRequests(url).length > 5);
  });

  expect(app.listItems("pending")).toMatchObject([{ kind: "mutation" }, { retryCount: 0 }]);
  expect(app.getState()).toMatchObject({
    auth: { isTokenExpired: false },
    ui: { isOnline: false },
  });
  expect(app.getView(study.id).questions).toHaveLength(1);
  device.proxy.intercept();
  await app.drainOutbox();
  expect(app.listItems()).toEqual([]);
  expect(await listParkedTexts()).toEqual(["Behind the portal"]);
});

it("Scenario 5: a 401 that ends before the health check signs nobody out", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  device.proxy.intercept(restrictTo(MUTATIONS_URL, respondWithError(401, "unauthenticated"), 1));

  await app.enqueue(study.id, createParkInput("After the portal"));
  await app.drainOutbox();

  expect(app.getState().auth.isTokenExpired).toBe(false);
  expect(await listParkedTexts()).toEqual(["After the portal"]);
});

it("Scenario 6: sync runs when the platform reports no connection but the server answers", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  device.emitLinkChange(false);

  await app.enqueue(study.id, createParkInput("On the plant network"));
  await waitUntil(() => app.listItems().length === 0 && app.getState().ui.isOnline);

  expect(await listParkedTexts()).toEqual(["On the plant network"]);
});

it("Scenario 7: going offline twenty times during an upload uses no retry", async () => {
  const { app, device, study, listLoggedRecords } = await createDeviceFixture(server);
  const retryCounts = new Set<number>();
  app.engine.store.subscribe(() =>
    app.listItems().forEach((item) => item.kind === "photo" && retryCounts.add(item.retryCount)),
  );
  // The link is back before the upload fails, so each health check finds the server healthy.
  const interruptUpload = () => {
    device.emitLinkChange(false);
    device.emitLinkChange(true);
    return null;
  };
  device.proxy.intercept(restrictTo(PHOTOS_URL, interruptUpload, 20));

  await app.capturePhoto(study);
  await app.drainOutbox();

  expect(device.proxy.listRequests(PHOTOS_URL)).toHaveLength(21);
  expect([...retryCounts]).toEqual([0]);
  expect(await listLoggedRecords("photo.uploaded")).toHaveLength(1);
});

it.each([
  ["altered", (body: Buffer, index: number) => Buffer.from(body).fill(7, index, index + 8)],
  ["truncated", (body: Buffer, index: number) => body.subarray(0, index)],
])("Scenario 21: an upload %s on the way is refused, then retried", async (_name, damageBody) => {
  const { admin, app, device, study } = await createDeviceFixture(server);
  device.proxy.intercept(
    restrictTo(
      PHOTOS_URL,
      (request, forward) =>
        forward({ ...request, body: damageBody(request.body, request.body.indexOf(0xff) + 100) }),
      1,
    ),
  );

  const photo = await app.capturePhoto(study);
  const bytes = device.fileStore.readFile(photo.filePath);
  await app.drainOutbox();

  expect(app.listItems()).toEqual([]);
  expect(device.proxy.listRequests(PHOTOS_URL)).toHaveLength(2);
  expect((await admin.get(`/photos/${photo.id}/file`)).body).toEqual(Buffer.from(bytes));
});

it("retries on its own timer, with no event to prompt it", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  device.proxy.intercept(restrictTo(MUTATIONS_URL, dropRequest, 1));

  await app.enqueue(study.id, createParkInput("Second attempt"));
  await waitUntil(() => app.listItems().length === 0);

  expect(await listParkedTexts()).toEqual(["Second attempt"]);
});

it("fails a photo after 3 retries, lets later ones pass, and uploads it on Retry", async () => {
  const { app, device, study, workspaceId, listLoggedRecords } = await createDeviceFixture(server);
  device.proxy.intercept(restrictTo(PHOTOS_URL, respondWithError(500, "internal_error"), 4));

  const failingPhoto = await app.capturePhoto(study);
  const laterPhoto = await app.capturePhoto(study);
  await app.drainOutbox();

  expect(app.listItems("rejected")).toMatchObject([{ id: failingPhoto.id, retryCount: 3 }]);
  expect(app.getView(study.id).photos.map(({ uploadState }) => uploadState)).toEqual([
    "uploaded",
    "failed",
  ]);
  await app.getScope().retryItem(failingPhoto.id);
  await app.drainOutbox();
  expect(await listLoggedRecords("photo.uploaded")).toMatchObject([
    { id: laterPhoto.id },
    { id: failingPhoto.id },
  ]);
  const source = { kind: "photo", workspaceId, imageId: failingPhoto.id } as const;
  expect(await app.engine.imageCache.openImage(source)).not.toBeNull();
});

it("fails a refused photo at once, and keeps its file until it is discarded", async () => {
  const { app, device, study } = await createDeviceFixture(server);

  const photo = await app.capturePhoto(study, {}, Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]));
  await app.drainOutbox();

  expect(app.listItems()).toMatchObject([
    { retryCount: 0, status: { error: { code: "invalid_image" } } },
  ]);
  expect(device.fileStore.bytesByPath.has(photo.filePath)).toBe(true);
  await app.getScope().discardItem(photo.id);
  expect(device.fileStore.bytesByPath.size).toBe(0);
  expect(app.getView(study.id).photos).toEqual([]);
});

it.each([
  [429, "rate_limited"],
  [503, "unavailable"],
])("uses no retry for status %i", async (status, code) => {
  const { app, device, study } = await createDeviceFixture(server);
  device.proxy.intercept(restrictTo(PHOTOS_URL, respondWithError(status, code)));

  await app.capturePhoto(study);
  await waitUntil(() => app.getState().outbox.delayCauseByKind.photo === code);

  expect(app.listItems("pending")).toMatchObject([{ retryCount: 0 }]);
});

it("sends nothing more while the server's Retry-After lasts", async () => {
  const { app, device, study } = await createDeviceFixture(server);
  device.proxy.intercept(
    restrictTo(MUTATIONS_URL, respondWithError(429, "rate_limited", { "retry-after": "600" }), 1),
  );
  await app.enqueue(study.id, createParkInput("First"));
  await waitUntil(() => app.getState().outbox.delayCauseByKind.mutation);

  await app.enqueue(study.id, createParkInput("Second"));
  device.emitForeground();
  await app.storeStudy(study.id);

  expect(device.proxy.listRequests(MUTATIONS_URL)).toHaveLength(1);
  expect(app.listItems("pending")).toHaveLength(2);
});

it("halves a batch that keeps getting 500, and rejects only the item that causes it", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  const failRequest = respondWithError(500, "internal_error");
  device.proxy.intercept((request, forward) =>
    request.body.includes("Question 11") ? failRequest(request, forward) : forward(request),
  );
  const texts = Array.from({ length: 32 }, (_, index) => `Question ${index}`);

  await app.enqueue(study.id, ...texts.map((text) => createParkInput(text)));
  await app.drainOutbox();

  expect(await listParkedTexts()).toEqual(texts.filter((text) => text !== "Question 11"));
  expect(app.listItems()).toMatchObject([
    { mutation: { data: { text: "Question 11" } }, status: { error: { code: "internal_error" } } },
  ]);
  expect(device.proxy.listRequests(MUTATIONS_URL).length).toBeLessThanOrEqual(12);
});

it("holds back a delayed study's later mutations, but not another study's", async () => {
  const { admin, app, device, study, workspaceId } = await createDeviceFixture(server);
  const otherStudy = await createStudy(admin, workspaceId);
  await app.openStudy(otherStudy.id);
  device.proxy.intercept(
    restrictTo(new RegExp(`${study.id}/mutations`), respondWithError(503, "audit_log_corrupt")),
  );

  await app.enqueue(study.id, createParkInput("Delayed"));
  await app.enqueue(otherStudy.id, createParkInput("Elsewhere"));
  await app.enqueue(study.id, createParkInput("Later"));
  await waitUntil(() => app.getView(otherStudy.id).questions[0]?.number);

  expect(app.listItems("pending").map(({ studyId }) => studyId)).toContain(study.id);
  expect(app.getView(study.id).questions).toMatchObject([{ number: null }, { number: null }]);
});

it("sends mutations during an upload, except those that name the queued photo", async () => {
  const { app, device, study, listParkedTexts, listLoggedRecords } =
    await createDeviceFixture(server);
  const gate = new EventEmitter();
  const released = once(gate, "release");
  device.proxy.intercept(
    restrictTo(PHOTOS_URL, (request, forward) => released.then(() => forward(request))),
  );
  const photo = await app.capturePhoto(study);

  await app.enqueue(study.id, {
    type: "photo.update",
    data: {
      targetId: photo.id,
      changes: { caption: "Edited" },
      expectedValues: { caption: photo.caption },
    },
  });
  await app.enqueue(study.id, createParkInput("Not delayed"));
  await waitUntil(async () => (await listParkedTexts()).length);

  expect(app.getView(study.id).photos).toMatchObject([
    { caption: "Edited", uploadState: "queued" },
  ]);
  gate.emit("release");
  await waitUntil(() => app.listItems().length === 0);
  expect(await listLoggedRecords("photo.updated")).toMatchObject([{ caption: "Edited" }]);
});
