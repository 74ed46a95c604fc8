import { randomUUID } from "node:crypto";
import { getAttendanceId } from "@hazroom/domain/register";
import { describe, expect, it } from "vitest";
import {
  addMember,
  createParkMutation,
  createStudy,
  createStudyFixture,
  createUser,
  createWorkspace,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

async function createBasicWorkspace() {
  const admin = await createUser(server);
  const workspaceId = await createWorkspace(server, admin, { plan: "basic" });
  return { admin, workspaceId, studiesPath: `/workspaces/${workspaceId}/studies` };
}

describe("creating a study", () => {
  it("stores trimmed fields and logs the study in its own log and the workspace's", async () => {
    const { admin, workspaceId, studiesPath } = await createBasicWorkspace();
    const id = randomUUID();

    const response = await admin.post(studiesPath, {
      id: id.toUpperCase(),
      title: "  Amine unit  ",
      nodes: [" Absorber", "Absorber ", 'Drum "A", {B}', "NULL"],
    });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      id,
      title: "Amine unit",
      facility: null,
      nodes: ["Absorber", 'Drum "A", {B}', "NULL"],
      status: "active",
      chairId: admin.id,
      lastSequence: 1,
    });
    expect((await admin.get(`/studies/${id}/changes`)).body.study).toEqual(response.body);
    expect(await listEvents(server, id)).toMatchObject([
      { id, sequence: 1, action: "study.created", payload: { record: response.body } },
    ]);
    expect((await listEvents(server, workspaceId)).at(-1)).toMatchObject({
      action: "study.registered",
      targetId: id,
      studyId: null,
    });
  });

  it("gives one study for 20 concurrent creates on Basic", async () => {
    const { admin, studiesPath } = await createBasicWorkspace();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        admin.post(studiesPath, { title: `Study ${index}` }),
      ),
    );

    const outcomes = responses.map(({ status, body }) => body.error?.code ?? status).sort();
    expect(outcomes).toEqual([201, ...Array(19).fill("study_limit_reached")]);
    expect((await admin.get(studiesPath)).body.studies).toHaveLength(1);
  });

  it("counts an archived study against the limit", async () => {
    const { admin, workspaceId, studiesPath } = await createBasicWorkspace();
    const study = await createStudy(admin, workspaceId);
    await admin.post(`/studies/${study.id}/archive`);

    const response = await admin.post(studiesPath, { title: "Second study" });

    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe("study_limit_reached");
  });

  it("answers concurrent replays with 200 although the limit is reached", async () => {
    const { admin, studiesPath } = await createBasicWorkspace();
    const body = { id: randomUUID(), title: "Amine unit" };

    const responses = await Promise.all([1, 2, 3].map(() => admin.post(studiesPath, body)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listEvents(server, body.id)).toHaveLength(1);
  });

  it("refuses an id that another member, workspace or record type has used", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const member = await addMember(server, workspaceId);
    const otherWorkspaceId = await createWorkspace(server, admin);
    const title = "Amine unit";

    const responses = [
      await member.post(`/workspaces/${workspaceId}/studies`, { id: study.id, title }),
      await admin.post(`/workspaces/${otherWorkspaceId}/studies`, { id: study.id, title }),
      await admin.post(`/workspaces/${workspaceId}/studies`, { id: workspaceId, title }),
      await admin.post(`/workspaces/${workspaceId}/studies`, { id: member.membershipId, title }),
    ];

    expect(responses.map(({ body }) => body.error?.code)).toEqual(Array(4).fill("id_conflict"));
  });

  it.each([
    [{ title: " ab " }, "title"],
    [{}, "title"],
    [{ title: "Amine\0unit" }, "title"],
    [{ title: "Amine unit", facility: "x".repeat(201) }, "facility"],
    [{ title: "Amine unit", nodes: ["Absorber", " "] }, "nodes.1"],
    [{ title: "Amine unit", status: "archived" }, "status"],
  ])("names the invalid field of body %#", async (body, expectedPath) => {
    const { admin, studiesPath } = await createBasicWorkspace();

    const response = await admin.post(studiesPath, body);

    expect(response.status).toBe(400);
    expect(response.body.error.details.issues).toEqual([
      { path: expectedPath, message: expect.any(String) },
    ]);
  });
});

it("lists each study with its counts, open due dates and open session", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const [sessionId, closedId] = [randomUUID(), randomUUID()];
  const answeredQuestion = createParkMutation();
  const addRecommendation = (recommendationId: string, dueDate: string | null) => ({
    type: "recommendation.add",
    data: { recommendationId, text: "Add a high-level trip", dueDate },
  });
  const attendanceId = getAttendanceId(sessionId, { userId: admin.id });
  await sendMutations(admin, study.id, [
    {
      type: "session.start",
      occurredAt: "2026-03-02T09:00:00Z",
      data: { sessionId, date: "2026-03-02" },
    },
    {
      type: "attendance.mark",
      data: {
        attendanceId,
        sessionId,
        userId: admin.id,
        present: true,
        role: "chair",
        expectedValues: null,
      },
    },
    createParkMutation(),
    answeredQuestion,
    {
      type: "question.answer",
      data: { questionId: answeredQuestion.data.questionId, answer: "10 barg" },
    },
    addRecommendation(randomUUID(), "2026-04-01"),
    addRecommendation(randomUUID(), null),
    addRecommendation(closedId, "2026-05-01"),
    {
      type: "recommendation.update",
      data: {
        targetId: closedId,
        changes: { status: "closed" },
        expectedValues: { status: "open" },
      },
    },
  ]);

  const response = await admin.get(`/workspaces/${workspaceId}/studies`);

  expect(response.body.studies).toEqual([
    {
      ...study,
      sequence: 10,
      changedAt: (await listEvents(server, study.id)).at(-1)?.at,
      openQuestionCount: 1,
      pendingSuggestionCount: 0,
      recommendationCount: 3,
      closedRecommendationCount: 1,
      openDueDates: ["2026-04-01"],
      openSession: {
        id: sessionId,
        number: 1,
        startedAt: "2026-03-02T09:00:00.000Z",
        presentCount: 1,
      },
    },
  ]);
});

it("makes an archived study read-only until it is restored, and logs each step once", async () => {
  const { admin, study } = await createStudyFixture(server);
  const [earlierMutation, laterMutation] = [createParkMutation(), createParkMutation()];
  await sendMutations(admin, study.id, [earlierMutation]);

  await admin.post(`/studies/${study.id}/archive`);
  const repeatedArchive = await admin.post(`/studies/${study.id}/archive`);
  const archivedResults = await sendMutations(admin, study.id, [earlierMutation, laterMutation]);
  await admin.post(`/studies/${study.id}/restore`);
  const restoredResults = await sendMutations(admin, study.id, [laterMutation]);

  expect(repeatedArchive.body.status).toBe("archived");
  expect(archivedResults).toMatchObject([
    { status: "duplicate" },
    { error: { code: "study_archived" } },
  ]);
  expect(restoredResults).toMatchObject([{ status: "applied" }]);
  expect((await listEvents(server, study.id)).map(({ action }) => action)).toEqual([
    "study.created",
    "question.parked",
    "study.archived",
    "study.restored",
    "question.parked",
  ]);
});
