import { sql } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";

type JobRun = {
  /** Starts at 1. A run that ends with its process counts too. */
  attemptCount: number;
  isLastAttempt: boolean;
  /** Aborts when the process shuts down. */
  signal: AbortSignal;
};

/** Work that runs at least once, in any server process, so `run` must be idempotent. */
export type Job<Payload> = {
  name: string;
  /** Defaults to 25. Attempt n is retried after e^min(n, 10) seconds. */
  maxAttempts?: number;
  /** For work that a user waits for: this many attempts are retried within 30 seconds instead. */
  shortDelayAttempts?: number;
  /** A crontab schedule in UTC. One process runs each occurrence. */
  cron?: string;
  run(context: ServerContext, payload: Payload, run: JobRun): Promise<void>;
};

export type AnyJob = Job<never>;

type EnqueueOptions = {
  runAt?: Date;
  /** A waiting job with the same key is replaced, as `jobKeyMode` directs. */
  jobKey?: string;
  jobKeyMode?: "replace" | "preserve_run_at";
  /** Jobs of one queue run one at a time. */
  queueName?: string;
};

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload ?? {})},
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      max_attempts => ${job.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null},
      job_key_mode => ${options.jobKeyMode ?? "replace"}
    )`.execute(database);
}

/** Applies `job.shortDelayAttempts`, since graphile-worker's own delays cannot be configured. */
export async function shortenRetryDelays(database: Database, job: AnyJob): Promise<void> {
  if (!job.shortDelayAttempts) return;
  const latestRunAt = sql`now() + interval '30 seconds'`;
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier = ${job.name} AND run_at > ${latestRunAt}
          AND attempts BETWEEN 1 AND ${job.shortDelayAttempts}
      ),
      run_at => ${latestRunAt}
    )`.execute(database);
}
