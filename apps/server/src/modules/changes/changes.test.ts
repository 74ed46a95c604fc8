import { parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import { verifyConsistencyProof } from "@hazroom/audit-log/proof";
import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import { expect, it } from "vitest";
import { getBody, type ApiClient } from "../../../test/apiClient";
import { createEvidenceFixture } from "../../../test/audit/evidenceFixture";
import { createParkMutation, createStudyFixture, sendMutations } from "../../../test/fixtures";
import { addSuggestion } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { readSnapshot } from "../../database/connection";
import { nodeCrypto } from "../../infrastructure/auditCrypto";
import { loadStudySnapshot } from "../records/repository";

const server = useTestServer();

function fetchChanges(user: ApiClient, studyId: string, query = ""): Promise<StudyChanges> {
  return getBody(user.get(`/studies/${studyId}/changes?${query}`));
}

it("returns the current version of each record that changed after the cursor", async () => {
  const { admin, study } = await createStudyFixture(server);
  const [first, second] = [createParkMutation(), createParkMutation()];
  await sendMutations(admin, study.id, [first, second]);
  const { questionId } = first.data;
  await sendMutations(admin, study.id, [
    { type: "question.answer", data: { questionId, answer: "10 barg" } },
  ]);

  expect(await fetchChanges(admin, study.id, "afterSequence=3")).toMatchObject({
    sequence: 4,
    hasMore: false,
    study: null,
    sessions: [],
    questions: [{ id: questionId, state: "answered", lastSequence: 4, node: null }],
  });
});

it("serialises times, dates, arrays, objects and fractions as the server reads them", async () => {
  const { admin, studyId, drawing } = await createEvidenceFixture(server);
  const region = { x: 0.1, y: 1e-7, width: 1 / 3, height: 0.5 };
  server.setTime(new Date(Math.ceil(Date.now() / 1_000) * 1_000));
  await addSuggestion(admin, studyId, {
    text: '"圧"\n\\🔒',
    confidence: 0.1 + 0.2,
    drawingId: drawing.id,
    region,
  });

  expect(await fetchChanges(admin, studyId)).toEqual({
    ...(await readSnapshot(server.context.database, (transaction) =>
      loadStudySnapshot(transaction, studyId),
    )),
    hasMore: false,
    checkpoint: expect.any(String),
    consistencyProof: null,
  });
});

it("delivers every record in pages under 500 kB while the study changes between them", async () => {
  const { admin, study } = await createStudyFixture(server);
  const mutations = Array.from({ length: 400 }, () =>
    createParkMutation({ text: "圧".repeat(1_000) }),
  );
  await sendMutations(admin, study.id, mutations);
  const answers = [mutations[0]!, mutations[399]!].map(({ data: { questionId } }) => ({
    type: "question.answer",
    data: { questionId, answer: "Yes" },
  }));

  const pages = [await fetchChanges(admin, study.id)];
  await sendMutations(admin, study.id, answers);
  while (pages.at(-1)!.hasMore) {
    pages.push(await fetchChanges(admin, study.id, `afterSequence=${pages.at(-1)!.sequence}`));
  }

  const stateById = new Map(
    pages.flatMap((page) => page.questions).map(({ id, state }) => [id, state]),
  );
  expect(pages.length).toBeGreaterThan(2);
  expect(Math.max(...pages.map((page) => Buffer.byteLength(JSON.stringify(page))))).toBeLessThan(
    500_000,
  );
  expect(stateById.size).toBe(400);
  expect([...stateById.values()].filter((state) => state === "answered")).toHaveLength(2);
});

it("proves that the log extends each earlier checkpoint", async () => {
  const { admin, study } = await createStudyFixture(server);
  const checkpoints = [];
  for (let batchSize = 1; batchSize <= 8; batchSize += 1) {
    await sendMutations(
      admin,
      study.id,
      Array.from({ length: batchSize }, () => createParkMutation()),
    );
    checkpoints.push(parseCheckpoint((await fetchChanges(admin, study.id)).checkpoint));
  }

  for (const older of checkpoints) {
    const { checkpoint, consistencyProof } = await fetchChanges(
      admin,
      study.id,
      `fromTreeSize=${older.treeSize}`,
    );
    expect(
      verifyConsistencyProof(older, parseCheckpoint(checkpoint), consistencyProof!, nodeCrypto),
    ).toBe(true);
  }
});

it("returns the checkpoint and no proof for a cursor beyond the log", async () => {
  const { admin, study } = await createStudyFixture(server);

  const changes = await fetchChanges(
    admin,
    study.id,
    "afterSequence=99999999999&fromTreeSize=99999999999",
  );

  expect(changes).toMatchObject({
    sequence: 1,
    hasMore: false,
    study: null,
    consistencyProof: null,
  });
  expect(parseCheckpoint(changes.checkpoint).treeSize).toBe(1);
});
