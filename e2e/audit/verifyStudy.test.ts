import { randomUUID } from "node:crypto";
import type { AuditEvent } from "@hazroom/audit-log/event";
import { readSnapshot } from "@hazroom/server/database/connection";
import { loadStudySnapshot } from "@hazroom/server/modules/records/repository";
import { getBody } from "@hazroom/server/test/apiClient";
import {
  createEvidenceFixture,
  type EvidenceFixture,
  SEQUENCES,
} from "@hazroom/server/test/audit/evidenceFixture";
import { replaceInEvents } from "@hazroom/server/test/audit/tampering";
import { postSuggestions } from "@hazroom/server/test/suggestions/reviewFixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { beforeAll, expect, it } from "vitest";
import { createApiClient } from "../../apps/mobile/src/api/apiClient";
import type { CachedStudy } from "../../apps/mobile/src/domain/StudyView";
import { verifyStudy } from "../../apps/mobile/src/pages/audit/verification/verifyStudy";

const server = useTestServer();
const DECISION = SEQUENCES.suggestionAccepted;

let intactFixture: EvidenceFixture;
beforeAll(async () => void (intactFixture = await createEvidenceFixture(server)));

/** Alters what the device receives, while the server's own check still passes. */
type Deception = {
  editEvents?: (events: AuditEvent[]) => AuditEvent[];
  editStudy?: (study: CachedStudy) => Partial<CachedStudy>;
};

async function runVerify(
  { admin, studyId }: EvidenceFixture,
  { editEvents, editStudy }: Deception = {},
) {
  const { database, auditKeys } = server.context;
  const client = createApiClient(server.url);
  client.setToken(admin.token);
  const get = async (...request: Parameters<typeof client.get>) => {
    const body = await client.get<{ events?: AuditEvent[] }>(...request);
    return body.events && editEvents ? { ...body, events: editEvents(body.events) } : body;
  };
  const snapshot = await readSnapshot(database, (transaction) =>
    loadStudySnapshot(transaction, studyId),
  );
  const { checkpoint } = await getBody(admin.get(`/studies/${studyId}/audit-checkpoint`));
  const study = { ...snapshot, checkpoint, epoch: 0 };
  const progress: number[] = [];
  const failures = await verifyStudy({
    apiClient: { ...client, get: get as typeof client.get },
    cachedStudy: { ...study, ...editStudy?.(study) },
    pinnedKeys: [auditKeys.signer.verifierKey.text],
    verificationId: randomUUID(),
    signal: new AbortController().signal,
    onProgress: (eventCount) => progress.push(eventCount),
  });
  return { failures, progress };
}

it("verifies a log of several pages, with progress", async () => {
  const fixture = await createEvidenceFixture(server);
  const items = Array.from({ length: 1_000 }, (_, index) => ({ text: `Inspect V-${index}.` }));
  await getBody(postSuggestions(fixture.admin, fixture.studyId, items));

  expect(await runVerify(fixture)).toEqual({
    failures: [],
    progress: [1_000, 1_000 + SEQUENCES.last],
  });
});

it.each<[string, Deception, object]>([
  [
    "an altered event",
    { editEvents: replaceInEvents("Priya Raman", "Ruth") },
    { code: "event_altered", sequence: DECISION },
  ],
  [
    "an altered envelope",
    { editEvents: replaceInEvents(".accepted", ".rejected") },
    { code: "root_mismatch" },
  ],
  [
    "a withheld event",
    { editEvents: (events) => events.toSpliced(DECISION - 1, 1) },
    { code: "event_missing", sequence: DECISION },
  ],
  [
    "an altered record",
    {
      editStudy: ({ suggestions }) => ({ suggestions: [{ ...suggestions[0], confidence: 0.99 }] }),
    },
    { code: "record_altered", sequence: DECISION, fields: ["confidence"] },
  ],
  [
    "a withheld record",
    { editStudy: () => ({ questions: [] }) },
    { code: "record_missing", sequence: SEQUENCES.questionParked },
  ],
  [
    "an edited checkpoint",
    { editStudy: ({ checkpoint }) => ({ checkpoint: checkpoint.replace("\n\n", "\nextra\n\n") }) },
    { code: "checkpoint_invalid" },
  ],
])("finds %s although the server reports none", async (_, deception, expectedFailure) => {
  expect((await runVerify(intactFixture, deception)).failures[0]).toMatchObject(expectedFailure);
});

it("fails for a lost file, which only the server can see", async () => {
  const fixture = await createEvidenceFixture(server);
  await server.context.fileStorage.deleteFile(fixture.photo.storageKey);

  expect((await runVerify(fixture)).failures).toMatchObject([{ code: "file_missing" }]);
});

it("does not pass on the server's check alone", async () => {
  const editEvents = () => {
    throw new Error("connection lost");
  };

  await expect(runVerify(intactFixture, { editEvents })).rejects.toThrow("connection lost");
});
