import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import {
  addMember,
  createParkMutation,
  createStudy,
  createStudyFixture,
  listEvents,
  sendMutations,
  type TestUser,
} from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import { enqueueJob } from "../../infrastructure/jobs/job";
import { ENQUEUE_DUE_LISTS_JOB } from "./jobs";

const server = useTestServer();

const TEXT = "Verify PSV-204 sizing for blocked outlet";

type Fields = Record<string, unknown>;

function createUpdate(targetId: string, changes: Fields, expectedValues: Fields) {
  return { type: "recommendation.update", data: { targetId, changes, expectedValues } };
}

async function createOwnerFixture() {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const owner = await addMember(server, workspaceId, { displayName: "Hannah Weiss" });

  async function addRecommendation(fields: Fields = {}, studyId = study.id): Promise<string> {
    const data = { recommendationId: randomUUID(), text: TEXT, ownerId: owner.id, ...fields };
    const results = await sendMutations(admin, studyId, [{ type: "recommendation.add", data }]);
    expect(results).toMatchObject([{ status: "applied" }]);
    return data.recommendationId;
  }

  async function updateRecommendation(...update: Parameters<typeof createUpdate>): Promise<void> {
    const results = await sendMutations(admin, study.id, [createUpdate(...update)]);
    expect(results).toMatchObject([{ status: "applied" }]);
  }

  const closeRecommendation = (id: string) =>
    updateRecommendation(id, { status: "closed" }, { status: "open" });

  const actions = { addRecommendation, updateRecommendation, closeRecommendation };
  return { admin, owner, workspaceId, study, ...actions };
}

/** Ends the debounce period of every assignment mail, and returns the mail of `recipient`. */
async function sendAssignmentMails(recipient: TestUser) {
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_assignment_mail'),
      run_at => now())`.execute(server.context.database);
  await server.waitForJobs();
  return server.inbox.listMessages(recipient.email).filter((mail) => /assigned/.test(mail.subject));
}

async function sendDueLists(recipient: TestUser, time: string) {
  server.setTime(new Date(time));
  await enqueueJob(server.context.database, ENQUEUE_DUE_LISTS_JOB, null);
  await server.waitForJobs();
  server.setTime(null);
  return server.inbox.listMessages(recipient.email).filter((mail) => / due/.test(mail.subject));
}

describe("cross-study lists", () => {
  it("lists a workspace's recommendations that are not closed, optionally by owner", async () => {
    const { admin, owner, workspaceId, addRecommendation, closeRecommendation } =
      await createOwnerFixture();
    const otherStudy = await createStudy(admin, workspaceId);
    const ownedIds = [await addRecommendation(), await addRecommendation({}, otherStudy.id)];
    const unassignedId = await addRecommendation({ ownerId: null });
    await closeRecommendation(await addRecommendation());
    const otherWorkspace = await createOwnerFixture();
    await otherWorkspace.addRecommendation();

    const path = `/workspaces/${workspaceId}/recommendations`;
    const listIds = async (query: string) =>
      new Set((await getBody(owner.get(path + query))).recommendations.map(({ id }: Fields) => id));

    expect(await listIds("")).toEqual(new Set([...ownedIds, unassignedId]));
    expect(await listIds(`?ownerId=${owner.id}`)).toEqual(new Set(ownedIds));
    expect((await owner.get(`${path}?ownerId=me`)).status).toBe(400);
    expect((await otherWorkspace.admin.get(path)).status).toBe(404);
  });

  it("lists a workspace's open questions", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const other = await createStudyFixture(server);
    const [open, answered] = [createParkMutation(), createParkMutation()];
    const answer = { questionId: answered.data.questionId, answer: "12 barg" };
    await sendMutations(admin, study.id, [
      open,
      answered,
      { type: "question.answer", data: answer },
    ]);
    await sendMutations(other.admin, other.study.id, [createParkMutation()]);

    const path = `/workspaces/${workspaceId}/questions`;
    expect((await admin.get(path)).body.questions).toMatchObject([{ id: open.data.questionId }]);
    expect((await other.admin.get(path)).status).toBe(404);
  });
});

describe("concurrent edits", () => {
  it("applies one of several changes to a field, and a simultaneous change to another", async () => {
    const { admin, owner, study, addRecommendation } = await createOwnerFixture();
    const id = await addRecommendation();
    const dueDates = ["2027-04-01", "2027-04-02", "2027-04-03", "2027-04-04"];

    const batches = await Promise.all([
      sendMutations(owner, study.id, [
        createUpdate(id, { status: "in_progress" }, { status: "open" }),
      ]),
      ...dueDates.map((dueDate) =>
        sendMutations(admin, study.id, [createUpdate(id, { dueDate }, { dueDate: null })]),
      ),
    ]);

    const dateResults = batches.flat().slice(1);
    const dueDate = dueDates[dateResults.findIndex(({ status }) => status === "applied")];
    expect(dateResults.flatMap(({ error }) => error ?? [])).toMatchObject(
      Array(3).fill({ code: "update_conflict", details: { current: { dueDate } } }),
    );
    const lastEvent = (await listEvents(server, study.id)).at(-1);
    expect(lastEvent?.payload.record).toMatchObject({ status: "in_progress", dueDate });
  });
});

describe("assignment mail", () => {
  it("sends one mail for a run, with the title, numbers, dates and links but no text", async () => {
    const { owner, study, addRecommendation, updateRecommendation } = await createOwnerFixture();
    const firstId = await addRecommendation({ dueDate: "2099-03-19" });
    const secondId = await addRecommendation({ ownerId: null });
    await updateRecommendation(secondId, { ownerId: owner.id }, { ownerId: null });
    await server.waitForJobs();
    expect(server.inbox.listMessages(owner.email)).toEqual([]);

    const mails = await sendAssignmentMails(owner);

    expect(mails).toMatchObject([
      { subject: `2 recommendations assigned to you in ${study.title}` },
    ]);
    for (const body of [mails[0]!.text, mails[0]!.html]) {
      expect(body).toMatch(/R-1 .*Due 19 March 2099.*R-2 .*No due date yet/s);
      expect(body).toContain(`${server.url}/app/studies/${study.id}/recommendations/${firstId}`);
      expect(body).not.toContain("PSV-204");
    }

    await updateRecommendation(firstId, { status: "in_progress" }, { status: "open" });
    await addRecommendation();
    const [nextMail] = await sendAssignmentMails(owner);
    expect(nextMail?.text.match(/R-\d/g)).toEqual(["R-3"]);
  });

  it("leaves out what was closed or reassigned meanwhile, and self-assignments", async () => {
    const { admin, owner, addRecommendation, updateRecommendation, closeRecommendation } =
      await createOwnerFixture();
    await closeRecommendation(await addRecommendation());
    const reassignedId = await addRecommendation();
    await updateRecommendation(reassignedId, { ownerId: admin.id }, { ownerId: owner.id });

    expect(await sendAssignmentMails(owner)).toEqual([]);
    expect(server.inbox.listMessages(admin.email)).toEqual([]);
  });
});

describe("weekly list", () => {
  it("lists what is late or due within two weeks, across active studies", async () => {
    const { admin, owner, workspaceId, addRecommendation, closeRecommendation } =
      await createOwnerFixture();
    const tankStudy = await createStudy(admin, workspaceId, { title: "Tank <b>farm</b>" });
    const archivedStudy = await createStudy(admin, workspaceId);
    for (const dueDate of ["2027-03-05", "2027-03-29", "2027-03-30", null]) {
      await addRecommendation({ dueDate });
    }
    await addRecommendation({ dueDate: "2027-03-14" }, tankStudy.id);
    await closeRecommendation(await addRecommendation({ dueDate: "2027-03-01" }));
    await addRecommendation({ dueDate: "2027-03-02" }, archivedStudy.id);
    await getBody(admin.post(`/studies/${archivedStudy.id}/archive`));

    // It is still 14 March at UTC−11.
    const mails = await sendDueLists(owner, "2027-03-15T06:00:00Z");

    expect(mails).toMatchObject([{ subject: "3 recommendations due, 1 late" }]);
    expect(mails[0]?.text.match(/(Late: was due|Due) .*/g)).toEqual([
      "Late: was due 5 March 2027",
      "Due 14 March 2027",
      "Due 29 March 2027",
    ]);
    expect(mails[0]?.html).toContain("Tank &lt;b&gt;farm&lt;/b&gt;");
    expect(mails[0]?.html).not.toContain("PSV-204");
  });
});

describe("mail preferences", () => {
  it.each([
    ["isAssignmentMailEnabled", [0, 1]],
    ["isWeeklyMailEnabled", [1, 0]],
    ["active", [0, 0]],
  ])("with %s off, sends %j assignment and weekly mails", async (field, expectedCounts) => {
    const { owner, addRecommendation } = await createOwnerFixture();
    await addRecommendation({ dueDate: "2020-01-01" });
    const path = field === "active" ? `/memberships/${owner.membershipId}` : "/me";
    await getBody(owner.patch(path, { [field]: false }));

    const mails = [await sendAssignmentMails(owner), await sendDueLists(owner, "2020-01-06")];

    expect(mails.map(({ length }) => length)).toEqual(expectedCounts);
  });
});
