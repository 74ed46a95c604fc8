import { sql } from "kysely";
import type { Database } from "../../database/connection";

/** A runner that has been silent this long is taken to be dead. */
const HEARTBEAT_TIMEOUT = sql`interval '15 seconds'`;

export async function recordHeartbeat(database: Database, runnerId: string): Promise<void> {
  await sql`
    INSERT INTO job_runner_heartbeats VALUES (${runnerId}, now())
    ON CONFLICT ("runnerId") DO UPDATE SET "seenAt" = now()
  `.execute(database);
}

/** graphile-worker by itself leaves the jobs of a killed process locked for four hours. */
export async function unlockJobsOfDeadRunners(database: Database): Promise<void> {
  await sql`
    DELETE FROM job_runner_heartbeats WHERE "seenAt" < now() - ${HEARTBEAT_TIMEOUT}
  `.execute(database);
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${HEARTBEAT_TIMEOUT}
      AND locked_by NOT IN (SELECT "runnerId" FROM job_runner_heartbeats)
    HAVING count(*) > 0
  `.execute(database);
}

export async function listLockedJobIds(database: Database, runnerId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id::text FROM graphile_worker.jobs WHERE locked_by = ${runnerId}
  `.execute(database);
  return rows.map((row) => row.id);
}
