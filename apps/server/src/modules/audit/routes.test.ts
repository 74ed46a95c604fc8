import { randomUUID } from "node:crypto";
import {
  getLogOrigin,
  openCheckpoint,
  parseCheckpoint,
  signCheckpoint,
} from "@hazroom/audit-log/checkpoint";
import type { AuditEvent } from "@hazroom/audit-log/event";
import { canonicalizeEvent } from "@hazroom/audit-log/eventText";
import { hashLeaf } from "@hazroom/audit-log/merkle";
import { verifyConsistencyProof, verifyInclusionProof } from "@hazroom/audit-log/proof";
import { beforeAll, describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createEvidenceFixture, type EvidenceFixture } from "../../../test/audit/evidenceFixture";
import {
  createApiKey,
  createParkMutation,
  createStudyFixture,
  createUser,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import {
  createAuditKeys,
  generateAuditKeyPair,
  nodeCrypto,
} from "../../infrastructure/auditCrypto";
import { VERIFY_STUDY_JOB } from "./jobs";

const server = useTestServer();
let fixture: EvidenceFixture;
beforeAll(async () => void (fixture = await createEvidenceFixture(server)));

const getSequences = (page: { events: AuditEvent[] }) =>
  page.events.map(({ sequence }) => sequence);

describe("listing events", () => {
  const listPage = (query: string) =>
    getBody(fixture.engineer.get(`/studies/${fixture.studyId}/audit-events?${query}`));

  it("returns the stored events unchanged", async () => {
    const events = await listEvents(server, fixture.studyId);

    expect(await listPage("afterSequence=0")).toEqual({ events, hasMore: false });
  });

  it.each([
    ["limit=2", [13, 12], true],
    ["beforeSequence=3&limit=2", [2, 1], false],
    ["afterSequence=4&beforeSequence=8", [5, 6, 7], false],
    ["action=question.parked,photo.uploaded", [13, 12, 6], false],
    ["search=p101b", [11, 10, 9, 8], false],
    ["search=Q-1", [6], false],
    ["search=jonas%20scribe", [4], false],
    ["search=%25%27%00zz", [], false],
    ["toTime=2000-01-01T00:00:00Z", [], false],
    ["fromTime=2000-01-01T00:00:00Z&limit=1", [13], true],
  ])("answers %s", async (query, expectedSequences, hasMore) => {
    const page = await listPage(query);

    expect([getSequences(page), page.hasMore]).toEqual([expectedSequences, hasMore]);
  });

  it("filters by person, by record, and by a session with its register", async () => {
    const { engineer, sessionId } = fixture;

    expect(getSequences(await listPage(`actorId=${engineer.id}`))).toEqual([12, 10, 9]);
    expect(getSequences(await listPage(`targetId=${sessionId}`))).toEqual([5, 2]);
    expect(getSequences(await listPage(`targetId=${sessionId}&includeRegister=true`))).toEqual([
      5, 4, 3, 2,
    ]);
  });

  it("searches beyond one batch, in both directions", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutations = Array.from({ length: 500 }, (_, index) =>
      createParkMutation(index % 249 === 0 ? { text: "Is XV-208 still fitted?" } : {}),
    );
    await sendMutations(admin, study.id, mutations);
    const path = `/studies/${study.id}/audit-events?search=xv208`;

    expect(getSequences(await getBody(admin.get(path)))).toEqual([500, 251, 2]);
    expect(getSequences(await getBody(admin.get(`${path}&afterSequence=0`)))).toEqual([
      2, 251, 500,
    ]);
  });

  it.each([
    "limit=0",
    "afterSequence=-1",
    "beforeSequence=99999999999",
    "actorId=1",
    "action=%00",
    "fromTime=today",
  ])("refuses %s", async (query) => {
    await expect(listPage(query)).rejects.toThrow("validation_failed");
  });

  it("counts events by action and names their actors", async () => {
    const { admin, engineer, studyId } = fixture;

    const summary = await getBody(engineer.get(`/studies/${studyId}/audit-summary`));

    expect(summary.actions).toContainEqual({ action: "attendance.marked", eventCount: 2 });
    expect(summary.actors).toEqual(
      [admin, engineer].map(({ id, displayName }) => ({ id, name: displayName })),
    );
  });

  it.each(["events", "summary", "checkpoint"])("restricts audit-%s", async (resource) => {
    const { admin, engineer, workspaceId, studyId } = fixture;
    const clients = [
      admin,
      engineer,
      await createApiKey(server, admin, workspaceId),
      await createUser(server),
    ];
    const getStatuses = (path: string) =>
      Promise.all(
        clients.map(async (client) => (await client.get(`${path}/audit-${resource}`)).status),
      );

    expect(await getStatuses(`/studies/${studyId}`)).toEqual([200, 200, 403, 404]);
    expect(await getStatuses(`/workspaces/${workspaceId}`)).toEqual([200, 403, 403, 404]);
  });
});

it("proves that a checkpoint extends an older one and includes an event", async () => {
  const { admin, study } = await createStudyFixture(server);
  const getCheckpoint = (query = "") =>
    getBody(admin.get(`/studies/${study.id}/audit-checkpoint?${query}`));
  const parkQuestions = () =>
    sendMutations(admin, study.id, [createParkMutation(), createParkMutation()]);
  await parkQuestions();
  const older = parseCheckpoint((await getCheckpoint()).checkpoint);
  await parkQuestions();
  const event = canonicalizeEvent((await listEvents(server, study.id))[1])!;

  const response = await getCheckpoint("fromTreeSize=3&sequence=2");

  const { verifierKeys } = server.context.auditKeys;
  const head = openCheckpoint(response.checkpoint, older.origin, verifierKeys, nodeCrypto);
  const leaf = { sequence: 2, leafHash: hashLeaf(event.envelopeText, nodeCrypto) };
  expect(verifyConsistencyProof(older, head, response.consistencyProof, nodeCrypto)).toBe(true);
  expect(verifyInclusionProof(leaf, head, response.inclusionProof, nodeCrypto)).toBe(true);
  expect(await getCheckpoint("fromTreeSize=6&sequence=6")).toMatchObject({
    consistencyProof: null,
    inclusionProof: null,
  });
});

describe("verifications", () => {
  it("replays a request's id for its requester only, and hides it from outsiders", async () => {
    const { admin, engineer, studyId } = fixture;
    const request = [`/studies/${studyId}/audit-verifications`, { id: randomUUID() }] as const;
    const outsider = await createUser(server);

    expect((await admin.post(...request)).status).toBe(201);
    expect((await admin.post(...request)).status).toBe(200);
    expect((await engineer.post(...request)).body.error.code).toBe("id_conflict");
    expect((await outsider.get(`/audit-verifications/${request[1].id}`)).status).toBe(404);
  });

  it("ends as failed, neither valid nor invalid, when the files cannot be read", async () => {
    const { admin, studyId } = fixture;
    const { id } = await getBody(admin.post(`/studies/${studyId}/audit-verifications`));
    await server.waitForJobs();
    const openFile = () => Promise.reject(new Error("storage is down"));
    const context = { ...server.context, fileStorage: { ...server.context.fileStorage, openFile } };
    const runAttempt = (attemptCount: number) =>
      VERIFY_STUDY_JOB.run(
        context,
        { verificationId: id, studyId },
        { attemptCount, isLastAttempt: false, signal: new AbortController().signal },
      );

    await expect(runAttempt(1)).rejects.toThrow("storage is down");
    await runAttempt(2);

    expect(await getBody(admin.get(`/audit-verifications/${id}`))).toMatchObject({
      state: "failed",
      isValid: null,
    });
  });
});

describe("discrepancies", () => {
  const signHead = (
    treeSize: number,
    { studyId } = fixture,
    { signer } = server.context.auditKeys,
  ) =>
    signCheckpoint(
      { origin: getLogOrigin("study", studyId), treeSize, rootHash: Buffer.alloc(32) },
      signer,
    );

  it("refuses a checkpoint that is consistent, foreign, forged or malformed", async () => {
    const { admin, studyId } = fixture;
    const { checkpoint } = await getBody(admin.get(`/studies/${studyId}/audit-checkpoint`));
    const foreign = signHead(99, { ...fixture, studyId: randomUUID() });
    const forged = signHead(99, fixture, createAuditKeys(generateAuditKeyPair().signerKey));

    for (const note of [
      checkpoint,
      foreign,
      forged,
      checkpoint.replace("\n13\n", "\n14\n"),
      "\0",
    ]) {
      const response = await admin.post(`/studies/${studyId}/audit-discrepancies`, {
        checkpoint: note,
      });
      expect(response.body.error.code).toBe("validation_failed");
    }
  });

  it.each([
    ["a longer history", 99],
    ["another history", 5],
  ])("records %s once, whoever reports it", async (_, treeSize) => {
    const other = await createEvidenceFixture(server);
    await getBody(other.admin.post(`/studies/${other.studyId}/archive`));
    const checkpoint = signHead(treeSize, other);
    const path = `/studies/${other.studyId}/audit-discrepancies`;

    const responses = await Promise.all([
      other.engineer.post(path, { checkpoint }),
      other.admin.post(path, { checkpoint: `${checkpoint}— added.example AAAAAAAA\n` }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await listEvents(server, other.studyId)).slice(14)).toMatchObject([
      { action: "discrepancy.reported", payload: { record: { checkpoint } } },
    ]);
  });
});
