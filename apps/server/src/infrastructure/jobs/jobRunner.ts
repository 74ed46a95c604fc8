import { EventEmitter } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { Logger, parseCronItems, run, type Task, type WorkerEvents } from "graphile-worker";
import type pg from "pg";
import type { ServerContext } from "../../context";
import { createPool } from "../../database/connection";
import { listLockedJobIds, recordHeartbeat, unlockJobsOfDeadRunners } from "./heartbeatRepository";
import { shortenRetryDelays, type AnyJob } from "./job";

const HEARTBEAT_INTERVAL_MS = 3_000;
const RESTART_DELAY_MS = 1_000;
/** A scheduled run that no process was up for is made up within this many milliseconds. */
const CRON_OPTIONS = { backfillPeriod: 12 * 60 * 60 * 1_000 };

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return delay(durationMs, undefined, { signal }).catch(() => undefined);
}

function createTask(context: ServerContext, job: AnyJob, runningJobIds: Set<string>): Task {
  return async (payload, { job: { id, attempts, max_attempts }, abortSignal }) => {
    runningJobIds.add(id);
    try {
      await job.run(context, payload as never, {
        attemptCount: attempts,
        isLastAttempt: attempts >= max_attempts,
        signal: abortSignal,
      });
    } catch (error) {
      context.logger.warn({ err: error, job: job.name, jobId: id, attempts }, "job failed");
      throw error;
    } finally {
      runningJobIds.delete(id);
    }
  };
}

/** Leaves out the library's metadata, which holds job payloads, and its own report of a failed job. */
function createQueueLogger({ logger }: ServerContext): Logger {
  return new Logger(() => (level, message, metadata) => {
    const isProblem = ["error", "warning"].includes(level) && !metadata?.failure;
    if (isProblem) logger.warn(message);
  });
}

/** Runs one graphile-worker runner until `stopSignal` aborts, or until it has to be replaced. */
async function superviseRunner(
  context: ServerContext,
  jobs: readonly AnyJob[],
  pool: pg.Pool,
  stopSignal: AbortSignal,
): Promise<void> {
  const runningJobIds = new Set<string>();
  const events = new EventEmitter() as WorkerEvents;
  let runnerId = "";
  let isHealthy = true;
  events.on("pool:create", ({ workerPool }) => (runnerId = workerPool.id));
  events.on("worker:fatalError", () => (isHealthy = false));
  events.on("stop", () => (isHealthy = false));
  // A runner's first fetch also registers its tasks, and the library caches a failure of that for
  // good. Such a runner would stay alive and never fetch a job.
  let hasFetched = false;
  events.on("job:start", () => (hasFetched = true));
  events.on("worker:getJob:empty", () => (hasFetched = true));
  events.on("worker:getJob:error", () => (isHealthy &&= hasFetched));

  const runner = await run({
    pgPool: pool,
    concurrency: context.settings.jobConcurrency,
    noHandleSignals: true,
    // Unless results are batched, a failure to store one is an unhandled rejection in the library,
    // which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    events,
    logger: createQueueLogger(context),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, createTask(context, job, runningJobIds)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: CRON_OPTIONS }] : [],
      ),
    ),
  });
  const completion = runner.promise.catch(() => undefined);

  let idleLockedJobIds: string[] = [];
  while (isHealthy && !stopSignal.aborted) {
    try {
      await recordHeartbeat(context.database, runnerId);
      await unlockJobsOfDeadRunners(context.database);
      for (const job of jobs) await shortenRetryDelays(context.database, job);

      // A connection lost while a job is fetched or completed leaves it locked and not running.
      // Locks are released per runner, so the runner is replaced.
      const previousIds = idleLockedJobIds;
      const lockedJobIds = await listLockedJobIds(context.database, runnerId);
      idleLockedJobIds = lockedJobIds.filter((id) => !runningJobIds.has(id));
      if (idleLockedJobIds.some((id) => previousIds.includes(id))) isHealthy = false;
    } catch (error) {
      context.logger.warn({ err: error }, "job runner heartbeat failed");
    }
    await waitUnlessAborted(HEARTBEAT_INTERVAL_MS, stopSignal);
  }
  // `stop` rejects for a runner that has stopped by itself.
  await runner.stop().catch(() => undefined);
  await completion;
}

/** Starts running `jobs`. The returned function stops, and waits for the jobs in progress. */
export function startJobRunner(
  context: ServerContext,
  jobs: readonly AnyJob[],
): () => Promise<void> {
  const { databaseUrl, jobConcurrency } = context.settings;
  // One connection listens, and the others fetch and complete jobs. A job uses `context.database`.
  const pool = createPool(databaseUrl, { size: jobConcurrency + 1 });
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await superviseRunner(context, jobs, pool, signal).catch((error: unknown) => {
        context.logger.error({ err: error }, "job runner failed to start");
      });
      await waitUnlessAborted(RESTART_DELAY_MS, signal);
    }
    await pool.end();
  }

  const completion = runUntilStopped();
  return () => {
    controller.abort();
    return completion;
  };
}
