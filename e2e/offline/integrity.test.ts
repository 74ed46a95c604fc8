import { decideSigningKey } from "@hazroom/mobile/src/sync/integrity/checkpointVerification";
import { createAuditKeys, generateAuditKeyPair } from "@hazroom/server/infrastructure/auditCrypto";
import {
  deleteStudy,
  planRewrite,
  replaceInEvents,
  runAsOwner,
} from "@hazroom/server/test/audit/tampering";
import { sendMutations } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { CHANGES_URL, dropRequest, restrictTo } from "./faultProxy";
import { createParkInput } from "./mutationInputs";
import type { TestApp } from "./testApp";

const server = useTestServer();

function getIntegrity(app: TestApp) {
  return app.engine.checkpointStore.getState();
}

/** Leaves the study as a backup taken at `sequence` would. Only questions may have followed. */
async function rollBackStudy(studyId: string, sequence: number) {
  const { database, auditKeys } = server.context;
  const rewrite = await planRewrite(database, studyId, {
    editEvents: (events) => events.slice(0, sequence),
    signer: auditKeys.signer,
  });
  const deletion = sql`DELETE FROM questions WHERE "studyId" = ${studyId} AND "lastSequence" > ${sequence}`;
  await runAsOwner(database, ...rewrite, deletion);
}

it("retains its copy of a restored study, reports it once, and goes on working", async () => {
  const { app, device, study, listLoggedRecords } = await createDeviceFixture(server);
  const otherTab = await device.startApp();
  await otherTab.openStudy(study.id);
  await app.enqueue(
    study.id,
    createParkInput("In the backup"),
    createParkInput("After the backup"),
  );
  await app.drainOutbox();
  await otherTab.storeStudy(study.id);
  const { checkpoint } = getIntegrity(app).checkpointByStudyId[study.id]!;

  await rollBackStudy(study.id, 2);
  const copy = await app.syncUntil(() =>
    getIntegrity(app).retainedCopies.find(({ reportState }) => reportState === "reported"),
  );
  await app.enqueue(study.id, createParkInput("After the restore"));
  await app.drainOutbox();
  await otherTab.storeStudy(study.id);

  expect(await listLoggedRecords("discrepancy.reported")).toMatchObject([{ checkpoint }]);
  for (const tab of [app, otherTab]) {
    expect(tab.getView(study.id).questions).toMatchObject([
      { text: "In the backup" },
      { text: "After the restore" },
    ]);
  }
  await app.engine.session.end();
  device.killApp();
  const signedOutApp = await device.startApp();
  expect(getIntegrity(signedOutApp).retainedCopies).toMatchObject([
    { kind: "discrepancy", checkpoint },
  ]);
  const snapshot = await signedOutApp.engine.checkpointStore.readRetainedSnapshot(copy.id);
  expect(snapshot?.questions.map(({ text }) => text).sort()).toEqual([
    "After the backup",
    "In the backup",
  ]);
});

it("detects a longer history that was rewritten with the key, from its stored copy", async () => {
  const { admin, app, device, study, restartApp } = await createDeviceFixture(server);
  await app.enqueue(study.id, createParkInput("Set at 18 barg"));
  await app.drainOutbox();
  device.killApp();
  const { database, auditKeys } = server.context;
  const editEvents = replaceInEvents("18 barg", "21 barg");
  await runAsOwner(
    database,
    ...(await planRewrite(database, study.id, { editEvents, signer: auditKeys.signer })),
  );
  await sendMutations(admin, study.id, [createParkInput("Later")]);

  const restartedApp = await restartApp();
  const copy = await waitUntil(() => getIntegrity(restartedApp).retainedCopies[0]);

  const snapshot = await restartedApp.engine.checkpointStore.readRetainedSnapshot(copy.id);
  expect(snapshot?.questions).toMatchObject([{ text: "Set at 18 barg" }]);
});

it("sends a confirmed item again if a restore removes it before the device has fetched it", async () => {
  const { app, device, study, listParkedTexts } = await createDeviceFixture(server);
  device.proxy.intercept(restrictTo(CHANGES_URL, dropRequest));
  await app.storeStudy(study.id);
  await app.enqueue(study.id, createParkInput("Confirmed, then rolled back"));
  await waitUntil(() => app.listItems("confirmed").length);

  await rollBackStudy(study.id, 1);
  device.proxy.intercept();
  await app.drainOutbox();

  expect(await listParkedTexts()).toEqual(["Confirmed, then rolled back"]);
});

it("retains a study that disappears from its workspace", async () => {
  const { app, study } = await createDeviceFixture(server);
  await app.enqueue(study.id, createParkInput("Only on this device now"));
  await app.drainOutbox();

  await deleteStudy(server.context.database, study.id);
  await app.syncUntil(() => app.getView(study.id) === undefined);

  const { retainedCopies } = getIntegrity(app);
  expect(retainedCopies).toMatchObject([
    { kind: "vanished", studyTitle: study.title, reportState: null },
  ]);
  const snapshot = await app.engine.checkpointStore.readRetainedSnapshot(retainedCopies[0]!.id);
  expect(snapshot?.questions).toMatchObject([{ text: "Only on this device now" }]);
});

it("asks once about a new key, and checks consistency meanwhile", async () => {
  const { app, study } = await createDeviceFixture(server);
  const { auditKeys } = server.context;
  const originalKeys = { ...auditKeys };
  onTestFinished(() => void Object.assign(auditKeys, originalKeys));
  const retiredKey = auditKeys.signer.verifierKey.text;
  const { signerKey, verifierKey } = generateAuditKeyPair();
  const getCheckpoint = () => getIntegrity(app).checkpointByStudyId[study.id]!;
  const { verifiedCheckpoint } = getCheckpoint();
  Object.assign(auditKeys, createAuditKeys(signerKey, [retiredKey]));

  await app.enqueue(study.id, createParkInput("First"));
  await app.drainOutbox();
  expect(getIntegrity(app).signingKeys).toMatchObject({
    pinnedKeys: [retiredKey],
    newKeys: [verifierKey],
  });
  expect(getCheckpoint()).toMatchObject({ status: "key_unknown", verifiedCheckpoint });

  await decideSigningKey(app.engine, verifierKey, "declinedKeys");
  await app.enqueue(study.id, createParkInput("Second"));
  await app.drainOutbox();
  expect(getIntegrity(app)).toMatchObject({ signingKeys: { newKeys: [] }, retainedCopies: [] });
  await rollBackStudy(study.id, 2);
  await app.storeStudy(study.id);
  expect(getIntegrity(app).retainedCopies).toHaveLength(1);

  await decideSigningKey(app.engine, verifierKey, "pinnedKeys");
  expect(getCheckpoint().status).toBe("verified");
  expect(getIntegrity(app).signingKeys).toEqual({
    pinnedKeys: [retiredKey, verifierKey],
    newKeys: [],
    declinedKeys: [],
  });
});

it.each([
  ["an invalid signature", (note: string) => `${note.slice(0, -22)}AAAAAAAA${note.slice(-14)}`],
  [
    "another study's origin",
    (note: string) => note.replace(/study\/.*/, `study/${crypto.randomUUID()}`),
  ],
])("keeps its checkpoint when the server's has %s", async (_name, damageCheckpoint) => {
  const { app, device, study } = await createDeviceFixture(server);
  const { checkpoint } = getIntegrity(app).checkpointByStudyId[study.id]!;
  device.proxy.intercept(
    restrictTo(CHANGES_URL, async (request, forward) => {
      const response = await forward(request);
      const page = JSON.parse(String(response.body));
      const body = JSON.stringify({ ...page, checkpoint: damageCheckpoint(page.checkpoint) });
      return { ...response, body: Buffer.from(body) };
    }),
  );
  await app.storeStudy(study.id);

  await app.enqueue(study.id, createParkInput("Still shown"));
  await app.drainOutbox();

  expect(getIntegrity(app).checkpointByStudyId[study.id]).toMatchObject({
    status: "signature_invalid",
    checkpoint,
  });
  expect(app.getView(study.id).questions).toMatchObject([{ number: 1 }]);
});

it("erases a redacted photo's image from the device", async () => {
  const { admin, app, device, study } = await createDeviceFixture(server);
  const photo = await app.capturePhoto(study);
  await app.drainOutbox();
  expect(device.fileStore.bytesByPath.size).toBe(1);

  await admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a badge" });
  await app.syncUntil(() => app.getView(study.id).photos[0]?.redactReason);

  expect(device.fileStore.bytesByPath.size).toBe(0);
  expect(getIntegrity(app).retainedCopies).toEqual([]);
});
