import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countStatements } from "../../../test/countStatements";
import {
  addMember,
  completeMutation,
  createParkMutation,
  createStudy,
  createStudyFixture,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import {
  createClosedSessionMutations,
  createMarkMutation,
  createStartMutation,
} from "../../../test/registerFixtures";
import { useTestServer } from "../../../test/testServer";
import { verifyStoredLog } from "../audit/verifyStoredLog";

const server = useTestServer();

async function getOutcomes(...parameters: Parameters<typeof sendMutations>): Promise<string[]> {
  return (await sendMutations(...parameters)).map(({ status, error }) => error?.code ?? status);
}

async function expectLogToVerify(studyId: string): Promise<void> {
  expect((await verifyStoredLog(server.context, { kind: "study", id: studyId })).failures).toEqual(
    [],
  );
}

function createAnsweredQuestionMutations() {
  const parking = createParkMutation();
  const data = { questionId: parking.data.questionId, answer: "10 barg" };
  return [parking, completeMutation({ type: "question.answer", data })];
}

describe("replay", () => {
  it("changes nothing for a replayed batch", async () => {
    const { admin, study } = await createStudyFixture(server);
    const batch = [...createClosedSessionMutations(), ...createAnsweredQuestionMutations()];
    expect(await getOutcomes(admin, study.id, batch)).toEqual(Array(6).fill("applied"));
    const expectedChanges = (await admin.get(`/studies/${study.id}/changes`)).body;

    expect(await getOutcomes(admin, study.id, batch)).toEqual(Array(6).fill("duplicate"));

    expect((await admin.get(`/studies/${study.id}/changes`)).body).toEqual(expectedChanges);
  });

  it("applies a mutation once when it is repeated within a batch and across concurrent ones", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutation = createParkMutation();
    const batch = [mutation, { ...mutation, id: mutation.id.toUpperCase() }];

    const outcomes = await Promise.all([1, 2, 3].map(() => getOutcomes(admin, study.id, batch)));

    expect(outcomes.flat().sort()).toEqual(["applied", ...Array(5).fill("duplicate")]);
    expect((await listEvents(server, study.id)).map(({ id }) => id)).toEqual([
      study.id,
      mutation.id,
    ]);
  });

  it("rejects a mutation id that another actor, action or study has used", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const member = await addMember(server, workspaceId);
    const otherStudy = await createStudy(admin, workspaceId);
    const { id } = (await sendMutations(admin, study.id, [createParkMutation()]))[0]!;

    expect(await getOutcomes(member, study.id, [{ ...createParkMutation(), id }])).toEqual([
      "id_conflict",
    ]);
    expect(await getOutcomes(admin, study.id, [{ ...createStartMutation(), id }])).toEqual([
      "id_conflict",
    ]);
    expect(await getOutcomes(admin, otherStudy.id, [{ ...createParkMutation(), id }])).toEqual([
      "id_conflict",
    ]);
  });

  it("rejects only the mutation whose new record id exists in another study or table", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const otherStudy = await createStudy(admin, workspaceId);
    const [foreignQuestion, session] = [createParkMutation(), createStartMutation()];
    await sendMutations(admin, otherStudy.id, [foreignQuestion]);
    await sendMutations(admin, study.id, [session]);

    const outcomes = await getOutcomes(admin, study.id, [
      createParkMutation({ questionId: foreignQuestion.data.questionId }),
      createParkMutation({ questionId: session.data.sessionId }),
      createParkMutation(),
    ]);

    expect(outcomes).toEqual(["id_conflict", "id_conflict", "applied"]);
  });
});

describe("a batch", () => {
  it("continues after malformed and rejected items, and uses no number for them", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutations = [
      null,
      { ...createParkMutation(), type: "constructor" },
      { ...createParkMutation(), occurredAt: "2016-12-31T23:59:60Z" },
      createParkMutation({ text: "x".repeat(1_001) }),
      completeMutation({
        type: "question.answer",
        data: { questionId: randomUUID(), answer: "No" },
      }),
      createParkMutation(),
    ];

    const { body } = await admin.post(`/studies/${study.id}/mutations`, { mutations });

    const createIssueResult = (path: string) => ({
      status: "rejected",
      error: { code: "validation_failed", details: { issues: [{ path }] } },
    });
    expect(body.results).toMatchObject([
      ...["", "type", "occurredAt", "data.text"].map(createIssueResult),
      { status: "rejected", error: { code: "not_found" } },
      { status: "applied" },
    ]);
    expect(body.results).toMatchObject(mutations.map((mutation) => ({ id: mutation?.id ?? null })));
    expect(body.sequence).toBe(2);
    expect((await admin.get(`/studies/${study.id}/changes`)).body.questions).toMatchObject([
      { number: 1 },
    ]);
  });

  it("stores 500 mixed mutations in a few statements", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutations = Array.from({ length: 84 }, () => [
      ...createClosedSessionMutations(),
      ...createAnsweredQuestionMutations(),
    ])
      .flat()
      .slice(0, 500);

    const statementCount = await countStatements(async () => {
      expect(await getOutcomes(admin, study.id, mutations)).toEqual(Array(500).fill("applied"));
    });

    expect(statementCount).toBeLessThan(20);
    await expectLogToVerify(study.id);
  });

  it("takes at most six statements for one mutation", async () => {
    const { admin, study } = await createStudyFixture(server);

    const statementCount = await countStatements(() =>
      sendMutations(admin, study.id, [createParkMutation()]),
    );

    expect(statementCount).toBeGreaterThan(0);
    expect(statementCount).toBeLessThanOrEqual(6);
  });

  it("is refused whole with 501 mutations", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutations = Array.from({ length: 501 }, () => createParkMutation());

    const response = await admin.post(`/studies/${study.id}/mutations`, { mutations });

    expect([response.status, response.body.error.code]).toEqual([400, "validation_failed"]);
    expect(await listEvents(server, study.id)).toHaveLength(1);
  });

  it("takes a scribe's rights away once their last session is canceled", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const scribe = await addMember(server, workspaceId);
    const sessionIds = [randomUUID(), randomUUID()];
    await sendMutations(
      admin,
      study.id,
      sessionIds.flatMap((id) => [
        createStartMutation(id),
        createMarkMutation(id, { userId: scribe.id }, "scribe"),
      ]),
    );

    const outcomes = await getOutcomes(scribe, study.id, [
      ...sessionIds.map((sessionId) => ({
        type: "session.cancel",
        data: { sessionId, reason: "Started by mistake" },
      })),
      createStartMutation(),
    ]);

    expect(outcomes).toEqual(["applied", "applied", "forbidden"]);
  });
});

it("logs exactly what it stores, for any text, id case and time offset", async () => {
  const { admin, study } = await createStudyFixture(server);
  const times = fc
    .tuple(
      fc.date({ min: new Date("1901-01-01"), max: new Date("2998-01-01"), noInvalidDate: true }),
      fc.constantFrom("", ".5", ".123456789", ".9999"),
      fc.constantFrom("Z", "z", "+05:45", "-23:59", "-00:00"),
    )
    .map(([date, fraction, offset]) => date.toISOString().slice(0, 19) + fraction + offset);
  const texts = fc
    .string({
      unit: fc.oneof(
        fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
        fc.constantFrom(...`"'\\{},\n\r\t `),
      ),
    })
    .map((text) => ` x${text.replaceAll("\0", "")}`);
  const samples = fc.sample(fc.tuple(times, texts), { seed: 8, numRuns: 150 });
  const mutations = samples.flatMap(([occurredAt, text], index) => [
    { ...createParkMutation({ questionId: randomUUID().toUpperCase(), text }), occurredAt },
    {
      type: "recommendation.add",
      occurredAt,
      data: { recommendationId: randomUUID(), text, dueDate: occurredAt.slice(0, 10) },
    },
    {
      type: "study.update",
      data: {
        targetId: study.id,
        changes: { nodes: [text] },
        expectedValues: { nodes: index > 0 ? [samples[index - 1]![1].trim()] : [] },
      },
    },
  ]);

  expect(await getOutcomes(admin, study.id, mutations)).toEqual(mutations.map(() => "applied"));

  await expectLogToVerify(study.id);
  expect((await admin.get(`/studies/${study.id}/changes`)).body.questions).toMatchObject(
    samples.map(([time, text]) => ({ text: text.trim(), raisedAt: new Date(time).toISOString() })),
  );
});
