import { randomBytes } from "node:crypto";
import pg from "pg";
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from "../src/database/provisioning";

export type TemporaryDatabase = { url: string; drop: () => Promise<void> };

/** Creates an empty database on the server of DATABASE_URL, or else on the local server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hazroom_test_${randomBytes(8).toString("hex")}`;
  const serverUrl = process.env.DATABASE_URL;
  const url = serverUrl ? replaceDatabaseName(serverUrl, name) : getLocalDatabaseUrl(name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

/** Ends every connection to one database, as a restart of PostgreSQL would. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client
    .query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    )
    .finally(() => client.end());
}
