import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { addMember, createStudyFixture, sendMutations } from "../../../test/fixtures";
import { startDeploymentServer, startTestServer } from "../../../test/startTestServer";
import { waitUntil } from "../../../test/waitUntil";

// The queue's scheduler reads `Date`, which these tests set. 6 January 2020 was a Monday.

afterEach(() => vi.useRealTimers());

/** Creates an owner with one late recommendation, on a deployment where no jobs run yet. */
async function createScheduleFixture(time: string) {
  vi.setSystemTime(time);
  const server = await startTestServer({ environment: { JOB_CONCURRENCY: "0" } });
  onTestFinished(server.close);
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const owner = await addMember(server, workspaceId);
  const data = { text: "Add a high-level trip", ownerId: owner.id, dueDate: "2020-01-01" };
  await sendMutations(admin, study.id, [
    { type: "recommendation.add", data: { recommendationId: randomUUID(), ...data } },
  ]);

  async function waitForSchedule(condition = sql`true`): Promise<void> {
    const query = sql`SELECT FROM graphile_worker._private_known_crontabs WHERE ${condition}`;
    await waitUntil(async () => (await query.execute(server.context.database)).rows.length > 0);
  }

  return {
    async startJobServer() {
      const jobServer = await startDeploymentServer(server.deployment);
      await waitForSchedule();
      return jobServer;
    },
    /** Waits until a scheduled job of any kind has run at `time` or later. */
    async listSubjectsAfter(time: string): Promise<string[]> {
      await waitForSchedule(sql`last_execution >= ${time}`);
      await server.waitForJobs();
      const subjects = server.inbox.listMessages(owner.email).map(({ subject }) => subject);
      return subjects.filter((subject) => subject.includes(" due"));
    },
  };
}

it("sends one list when Monday 06:00 UTC comes, with two processes running", async () => {
  const schedule = await createScheduleFixture("2020-01-06T05:59:59.900Z");
  onTestFinished((await schedule.startJobServer()).close);
  onTestFinished((await schedule.startJobServer()).close);

  vi.setSystemTime("2020-01-06T06:21:00Z");

  expect(await schedule.listSubjectsAfter("2020-01-06T06:20:00Z")).toEqual([
    "1 recommendation due, 1 late",
  ]);
});

it.each([
  ["sends no list on Sunday", "2020-01-05T06", 0],
  ["sends no list early on Monday", "2020-01-06T05", 0],
  ["makes up a list missed 11 hours ago", "2020-01-06T17", 1],
  ["skips a list missed 13 hours ago", "2020-01-06T19", 0],
])("after a restart, %s", async (_description, restartHour, mailCount) => {
  const schedule = await createScheduleFixture("2020-01-04T12:00:30Z");
  await (await schedule.startJobServer()).close();

  vi.setSystemTime(`${restartHour}:30:30Z`);
  onTestFinished((await schedule.startJobServer()).close);

  expect(await schedule.listSubjectsAfter(`${restartHour}:20:00Z`)).toHaveLength(mailCount);
});
