import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { sql } from "kysely";
import { expect, it } from "vitest";
import {
  createEvidenceFixture,
  type EvidenceFixture,
  runCliEntry,
  runVerification,
  SEQUENCES,
} from "../../../test/audit/evidenceFixture";
import {
  deleteStudy,
  planRewrite,
  replaceInEvents,
  runAsOwner,
} from "../../../test/audit/tampering";
import { createParkMutation, sendMutations } from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import { createAuditKeys, generateAuditKeyPair } from "../../infrastructure/auditCrypto";
import { getThumbnailKey } from "../photos/storageKeys";

const server = useTestServer();

const DECISION = SEQUENCES.suggestionAccepted;
const renameDecider = replaceInEvents("Priya Raman", "Hannah Weiss");
const foreignSigner = createAuditKeys(generateAuditKeyPair().signerKey).signer;

type Tamper = (fixture: EvidenceFixture) => Promise<unknown>;

/** `$study` stands for the study's id, and `$decision` selects the row of its decision event. */
const runSql =
  (...statements: string[]): Tamper =>
  ({ studyId }) =>
    runAsOwner(
      server.context.database,
      ...statements
        .map((text) => text.replaceAll("$decision", `"logId" = $study AND sequence = ${DECISION}`))
        .map((text) => sql.raw(text.replaceAll("$study", `'${studyId}'`))),
    );

const rewriteLog =
  (rewrite: Parameters<typeof planRewrite>[2]): Tamper =>
  async ({ studyId }) => {
    const { database } = server.context;
    await runAsOwner(database, ...(await planRewrite(database, studyId, rewrite)));
  };

async function copyFile(sourceKey: string, targetKey: string) {
  const { fileStorage } = server.context;
  await fileStorage.writeFile(
    targetKey,
    await buffer((await fileStorage.openFile(sourceKey))!.stream),
  );
}

const TAMPER_CASES: [string, Tamper, object][] = [
  [
    "an edited payload",
    runSql(`UPDATE audit_events SET payload = replace(payload, 'Priya', 'Ruth') WHERE $decision`),
    { code: "event_altered", sequence: DECISION },
  ],
  [
    "an edited envelope",
    runSql(`UPDATE audit_events SET action = 'suggestion.rejected',
      envelope = replace(envelope, 'accepted', 'rejected') WHERE $decision`),
    { code: "event_altered", sequence: DECISION },
  ],
  [
    "an event hidden from the filters",
    runSql(`UPDATE audit_events SET "actorId" = NULL WHERE $decision`),
    { code: "event_altered", sequence: DECISION },
  ],
  [
    "an event that is no longer JSON",
    runSql(`UPDATE audit_events SET payload = left(payload, 40) WHERE $decision`),
    { code: "event_malformed", sequence: DECISION },
  ],
  [
    "an edited event whose own hashes were recomputed",
    rewriteLog({ editEvents: renameDecider, onlySequence: DECISION }),
    { code: "range_altered", sequence: DECISION, toSequence: DECISION + 1 },
  ],
  [
    "a deleted event",
    runSql(`DELETE FROM audit_events WHERE $decision`),
    { code: "event_missing", sequence: DECISION },
  ],
  [
    "an event inserted at the end",
    rewriteLog({
      editEvents: (events) => {
        const id = randomUUID();
        return [...events, { ...events.at(-1)!, id, targetId: id }];
      },
      onlySequence: SEQUENCES.last + 1,
    }),
    { code: "event_unsigned", sequence: SEQUENCES.last + 1 },
  ],
  [
    "an event inserted in the middle",
    runSql(
      `UPDATE audit_events SET sequence = -sequence WHERE "logId" = $study AND sequence > ${DECISION}`,
      `UPDATE audit_events SET sequence = 1 - sequence WHERE "logId" = $study AND sequence < 0`,
      `INSERT INTO audit_events
       SELECT gen_random_uuid(), "logId", sequence + 1, action, "actorId", "targetId", at,
         replace(envelope, '"sequence":${DECISION}', '"sequence":${DECISION + 1}'), payload,
         "subtreeHashes"
       FROM audit_events WHERE $decision`,
    ),
    { code: "event_altered", sequence: DECISION + 1 },
  ],
  [
    "two reordered events",
    runSql(
      `UPDATE audit_events SET sequence = -sequence WHERE "logId" = $study AND sequence IN (6, 7)`,
      `UPDATE audit_events SET sequence = 13 + sequence WHERE "logId" = $study AND sequence < 0`,
    ),
    { code: "event_missing", sequence: 6 },
  ],
  [
    "a removed tail",
    runSql(`DELETE FROM audit_events WHERE "logId" = $study AND sequence > 11`),
    { code: "event_missing", sequence: 12 },
  ],
  [
    "a removed tail with a shortened head",
    rewriteLog({ editEvents: (events) => events.slice(0, 11) }),
    { code: "event_missing", sequence: 12 },
  ],
  [
    "a log rehashed without the key",
    rewriteLog({ editEvents: renameDecider }),
    { code: "root_mismatch" },
  ],
  [
    "a log rehashed and signed with another key",
    rewriteLog({ editEvents: renameDecider, signer: foreignSigner }),
    { code: "checkpoint_invalid" },
  ],
  ["a deleted head", runSql(`DELETE FROM audit_logs WHERE id = $study`), { code: "log_missing" }],
  [
    "a changed decider",
    runSql(`UPDATE suggestions SET "decidedByName" = 'Hannah Weiss' WHERE "studyId" = $study`),
    { code: "record_altered", sequence: DECISION, recordNumber: 1, fields: ["decidedByName"] },
  ],
  [
    "a changed register row",
    runSql(`UPDATE attendances SET role = 'observer' WHERE "studyId" = $study AND role = 'scribe'`),
    { code: "record_altered", sequence: SEQUENCES.scribeMarked, fields: ["role"] },
  ],
  [
    "a changed due date",
    runSql(`UPDATE recommendations SET "dueDate" = '2028-04-01' WHERE "studyId" = $study`),
    { code: "record_altered", sequence: SEQUENCES.recommendationDated, fields: ["dueDate"] },
  ],
  [
    "a changed row that a genuine update then signed",
    async (fixture) => {
      const { admin, studyId, photo } = fixture;
      await runSql(`UPDATE photos SET "takenByName" = 'Ruth' WHERE id = '${photo.id}'`)(fixture);
      const data = {
        targetId: photo.id,
        changes: { node: "Feed" },
        expectedValues: { node: null },
      };
      await sendMutations(admin, studyId, [{ type: "photo.update", data }]);
    },
    { code: "record_discontinuity", sequence: SEQUENCES.last + 1, fields: ["takenByName"] },
  ],
  [
    "a deleted record",
    runSql(`DELETE FROM questions WHERE "studyId" = $study`),
    { code: "record_missing", sequence: SEQUENCES.questionParked, recordType: "question" },
  ],
  [
    "an added record",
    runSql(`INSERT INTO sign_offs
      SELECT gen_random_uuid(), id, -1, 'Approved', 1, '[]', "chairId", "chairName", now()
      FROM studies WHERE id = $study`),
    { code: "record_unlogged", recordType: "sign_off", targetId: expect.any(String) },
  ],
  [
    "a swapped photo file",
    ({ photo, otherPhoto }) => copyFile(otherPhoto.storageKey, photo.storageKey),
    { code: "file_altered", sequence: SEQUENCES.photoUploaded, recordType: "photo" },
  ],
  [
    "a swapped thumbnail",
    ({ photo, otherPhoto }) => copyFile(otherPhoto.storageKey, getThumbnailKey(photo.storageKey)),
    { code: "file_altered", sequence: SEQUENCES.photoUploaded, recordType: "photo" },
  ],
  [
    "a missing photo file",
    ({ photo }) => server.context.fileStorage.deleteFile(photo.storageKey),
    { code: "file_missing", sequence: SEQUENCES.photoUploaded, recordType: "photo" },
  ],
  [
    "a swapped drawing file",
    ({ photo, drawing }) => copyFile(photo.storageKey, drawing.storageKey),
    { code: "file_altered", sequence: SEQUENCES.drawingAdded, recordType: "drawing" },
  ],
];

it.each(TAMPER_CASES)("detects %s", async (_, tamper, expectedFirstFailure) => {
  const fixture = await createEvidenceFixture(server);
  await tamper(fixture);

  const verification = await runVerification(fixture.admin, fixture.studyId);

  expect(verification).toMatchObject({ state: "ready", isValid: false });
  expect(verification.failures[0]).toMatchObject(expectedFirstFailure);
  expect((await fixture.admin.get(`/studies/${fixture.studyId}/audit-events`)).status).toBe(200);
});

it("never signs a log that was rehashed without the key", async () => {
  const fixture = await createEvidenceFixture(server);
  await rewriteLog({ editEvents: renameDecider })(fixture);

  const response = await fixture.admin.post(`/studies/${fixture.studyId}/mutations`, {
    mutations: [createParkMutation()],
  });

  expect(response).toMatchObject({ status: 503, body: { error: { code: "audit_log_corrupt" } } });
});

it("names a deleted study in verify-logs, and exits with 1", async () => {
  const intact = await createEvidenceFixture(server);
  const { workspaceId, studyId } = await createEvidenceFixture(server);
  await deleteStudy(server.context.database, studyId);

  const { exitCode, output } = await runCliEntry("admin.ts", ["verify-logs"], server.environment);

  expect(output).toContain(`ok     study ${intact.studyId} (${SEQUENCES.last} events)`);
  expect(output).toMatch(
    new RegExp(`FAILED workspace ${workspaceId}.*\n +record_missing.*${studyId}`),
  );
  expect(exitCode).toBe(1);
});
