import { randomBytes } from "node:crypto";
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
