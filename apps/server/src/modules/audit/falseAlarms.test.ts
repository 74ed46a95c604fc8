import { expect, it, onTestFinished } from "vitest";
import { getBody } from "../../../test/apiClient";
import {
  createEvidenceFixture,
  runCliEntry,
  runVerification,
  SEQUENCES,
  uploadPhoto,
} from "../../../test/audit/evidenceFixture";
import { createExport } from "../../../test/exports/exportClient";
import { createParkMutation, listEvents, sendMutations } from "../../../test/fixtures";
import { startDeploymentServer } from "../../../test/startTestServer";
import { postSuggestions } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { generateAuditKeyPair } from "../../infrastructure/auditCrypto";
import { verifyStoredLog } from "./verifyStoredLog";

const server = useTestServer();

const VALID = { state: "ready", isValid: true, failures: [] };

it("verifies an untouched study, archived too, and appends nothing", async () => {
  const { admin, studyId } = await createEvidenceFixture(server);
  await getBody(admin.post(`/studies/${studyId}/archive`));
  const eventCount = SEQUENCES.last + 1;

  expect(await runVerification(admin, studyId)).toMatchObject({ ...VALID, eventCount });
  expect(await listEvents(server, studyId)).toHaveLength(eventCount);
});

it("verifies values that JSON and PostgreSQL could each represent differently", async () => {
  const { admin, studyId } = await createEvidenceFixture(server);
  const text = 'e\u0301 é 𝒫-101 "$&" \\u0000 \u2028 ,"payloadHash": ضغط';
  const region = { y: 1e-9, x: 0.1 + 0.2, width: 1 / 3, height: 0.5 };
  const confidences = [0, 1, 1e-7, 0.1 + 0.2, Number.MIN_VALUE];
  await getBody(
    postSuggestions(
      admin,
      studyId,
      confidences.map((confidence) => ({ text, confidence, region })),
    ),
  );
  const results = await sendMutations(admin, studyId, [
    { ...createParkMutation({ text }), occurredAt: "2027-03-11T10:41:00.123456+05:30" },
    { ...createParkMutation(), occurredAt: "1970-01-01T00:00:00Z" },
  ]);

  expect(results).toMatchObject([{ status: "applied" }, { status: "applied" }]);
  expect(await runVerification(admin, studyId)).toMatchObject(VALID);
});

it("verifies a study while it is being written to", async () => {
  const { admin, engineer, studyId } = await createEvidenceFixture(server);
  await sendMutations(
    admin,
    studyId,
    Array.from({ length: 450 }, () => createParkMutation()),
  );
  let isWriting = true;
  const writers = [
    () => sendMutations(admin, studyId, [createParkMutation()]),
    () => uploadPhoto(engineer, studyId),
  ].map(async (write) => {
    while (isWriting) await write();
  });

  const eventCounts = new Set<number>();
  try {
    while (eventCounts.size < 5) {
      const verification = await runVerification(engineer, studyId);
      expect(verification).toMatchObject(VALID);
      eventCounts.add(verification.eventCount);
    }
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
});

it("verifies after renames and a deleted account", async () => {
  const { admin, engineer, workspaceId, studyId } = await createEvidenceFixture(server);
  const data = {
    targetId: studyId,
    changes: { title: "Feed system revalidation" },
    expectedValues: { title: "Feed system HAZOP" },
  };
  await getBody(admin.patch("/me", { displayName: "Amara Lindqvist" }));
  await sendMutations(admin, studyId, [{ type: "study.update", data }]);
  await getBody(engineer.delete("/me"));

  expect(await runVerification(admin, studyId)).toMatchObject({
    ...VALID,
    eventCount: SEQUENCES.last + 1,
  });
  const workspaceLog = await verifyStoredLog(server.context, {
    kind: "workspace",
    id: workspaceId,
  });
  expect(workspaceLog.failures).toEqual([]);
});

it("verifies after a redaction that also erased an export", async () => {
  const { admin, studyId, photo } = await createEvidenceFixture(server);
  await createExport(admin, studyId, { format: "bundle" });
  expect(await runVerification(admin, studyId)).toMatchObject(VALID);

  await getBody(admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a badge" }));

  expect(await runVerification(admin, studyId)).toMatchObject(VALID);
});

it("verifies when a photo is redacted between the snapshot and the file check", async () => {
  const { admin, studyId, photo } = await createEvidenceFixture(server);
  const { context } = server;
  const openFile = async (key: string) => {
    await getBody(admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a badge" }));
    return context.fileStorage.openFile(key);
  };
  const racingContext = { ...context, fileStorage: { ...context.fileStorage, openFile } };

  const result = await verifyStoredLog(racingContext, { kind: "study", id: studyId });

  expect(result).toEqual({ eventCount: SEQUENCES.last + 1, failures: [] });
});

it("verifies the whole installation after a key rotation", async () => {
  const { admin, studyId } = await createEvidenceFixture(server);
  const retiredKey = server.context.auditKeys.signer.verifierKey.text;
  const { signerKey, verifierKey } = generateAuditKeyPair();
  const environment = { AUDIT_SIGNING_KEY: signerKey, AUDIT_RETIRED_VERIFIER_KEYS: retiredKey };
  const rotated = await startDeploymentServer(server.deployment, { environment });
  onTestFinished(rotated.close);
  await sendMutations(rotated.createClient(admin.token), studyId, [createParkMutation()]);

  const { exitCode, output } = await runCliEntry("admin.ts", ["verify-logs"], rotated.environment);

  expect(output).toContain(`ok     study ${studyId} (${SEQUENCES.last + 1} events)`);
  expect(exitCode).toBe(0);
  expect(await getBody(rotated.anonymous.get("/audit-keys"))).toEqual({
    verifierKeys: [verifierKey, retiredKey],
  });
});
