import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { terminateConnections } from "../../../test/temporaryDatabase";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";
import { enqueueJob, type AnyJob, type Job } from "./job";
import { startJobRunner } from "./jobRunner";

const server = useTestServer({ environment: { JOB_CONCURRENCY: "0" } });

function startRunner(job: AnyJob): void {
  const settings = { ...server.context.settings, jobConcurrency: 2 };
  onTestFinished(startJobRunner({ ...server.context, settings }, [job]));
}

function createRecordingJob(name: string, onRun?: () => Promise<unknown>) {
  const runs: { label: string; attemptCount: number }[] = [];
  const job: Job<{ label: string }> = {
    name,
    async run(_context, { label }, { attemptCount }) {
      runs.push({ label, attemptCount });
      await onRun?.();
    },
  };
  return { job, runs };
}

it("runs a job only if its transaction commits", async () => {
  const { context } = server;
  const { job, runs } = createRecordingJob("transactional");
  startRunner(job);

  const transaction = await context.database.startTransaction().execute();
  await enqueueJob(transaction, job, { label: "rolled back" });
  await transaction.rollback().execute();
  await enqueueJob(context.database, job, { label: "committed" });

  await server.waitForJobs();
  expect(runs).toEqual([{ label: "committed", attemptCount: 1 }]);
});

it("takes over a job that a dead runner has locked", async () => {
  const { context } = server;
  const { job, runs } = createRecordingJob("orphaned");
  await enqueueJob(context.database, job, { label: "first" });
  await sql`
    UPDATE graphile_worker._private_jobs
    SET locked_by = 'dead runner', locked_at = now() - interval '1 minute', attempts = 1
  `.execute(context.database);

  startRunner(job);

  await server.waitForJobs();
  expect(runs).toEqual([{ label: "first", attemptCount: 2 }]);
});

it("retries a job within 30 seconds for its `shortDelayAttempts`, and no longer", async () => {
  const { database } = server.context;
  const job = { ...createRecordingJob("awaited").job, shortDelayAttempts: 9 };
  for (const attemptCount of [9, 10]) {
    await sql`
      SELECT graphile_worker.reschedule_jobs(ARRAY[id], attempts => ${attemptCount})
      FROM graphile_worker.add_job(${job.name}, run_at => now() + interval '2 hours')
    `.execute(database);
  }
  const dueSoon = sql<{ attempts: number }>`
    SELECT attempts FROM graphile_worker.jobs
    WHERE task_identifier = ${job.name} AND run_at <= now() + interval '30 seconds'`;

  startRunner(job);

  await waitUntil(async () => (await dueSoon.execute(database)).rows.length > 0);
  expect((await dueSoon.execute(database)).rows).toEqual([{ attempts: 9 }]);
});

it("runs jobs after losing its connection while it registers its tasks", async () => {
  const { database } = server.context;
  const { job, runs } = createRecordingJob("registered");
  const terminateWaiter = sql`
    SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
      AND query LIKE 'insert into %_private_tasks%'`;
  await database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE graphile_worker._private_tasks IN SHARE MODE`.execute(transaction);
    startRunner(job);
    await waitUntil(async () => (await terminateWaiter.execute(database)).rows.length > 0);
  });

  await enqueueJob(database, job, { label: "after" });

  expect(await waitUntil(() => runs[0])).toEqual({ label: "after", attemptCount: 1 });
});

it("survives a database outage during which a job ends, and runs later jobs", async () => {
  const { context } = server;
  let hasOutageStarted = false;
  const { job, runs } = createRecordingJob("interrupted", () => waitUntil(() => hasOutageStarted));
  startRunner(job);
  await enqueueJob(context.database, job, { label: "before" });
  await waitUntil(() => runs.length);

  await terminateConnections(server.databaseUrl, () => {
    hasOutageStarted = true;
    return waitUntil(() =>
      server.logLines.some((line) => line.includes("Failed to complete jobs")),
    );
  });
  await enqueueJob(context.database, job, { label: "after" });

  expect(await waitUntil(() => runs.find(({ label }) => label === "after"))).toMatchObject({
    attemptCount: 1,
  });
});
