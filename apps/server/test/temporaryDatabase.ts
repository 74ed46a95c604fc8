import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";
import type { Database } from "../src/database/connection";
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from "../src/database/provisioning";
import { waitUntil } from "./waitUntil";

export type TemporaryDatabase = { url: string; drop: () => Promise<void> };

/** Creates an empty database on the server of DATABASE_URL, or else on the local server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hazroom_test_${randomBytes(8).toString("hex")}`;
  const serverUrl = process.env.DATABASE_URL;
  const url = serverUrl ? replaceDatabaseName(serverUrl, name) : getLocalDatabaseUrl(name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

/**
 * Ends every connection to one database and refuses new ones until `whileUnavailable` resolves, as
 * a restart of PostgreSQL would.
 */
export async function terminateConnections(
  databaseUrl: string,
  whileUnavailable?: () => Promise<unknown>,
): Promise<void> {
  const { database = "" } = new pg.Client(databaseUrl);
  const alterDatabase = `ALTER DATABASE ${pg.escapeIdentifier(database)} ALLOW_CONNECTIONS`;
  const client = new pg.Client(replaceDatabaseName(databaseUrl, "postgres"));
  await client.connect();
  try {
    await client.query(`${alterDatabase} false`);
    const termination = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = $1 AND usename = current_user`;
    await waitUntil(async () => (await client.query(termination, [database])).rowCount === 0);
    await whileUnavailable?.();
  } finally {
    await client.query(`${alterDatabase} true`).finally(() => client.end());
  }
}

/** Waits until a write is blocked by the lock of a log. */
export async function waitForLockWaiter(database: Database, waiterCount = 1): Promise<void> {
  const waiters = sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%audit_logs%'`;
  await waitUntil(async () => (await waiters.execute(database)).rows.length >= waiterCount);
}
