import { createServer, type AddressInfo } from "node:net";
import { once } from "node:events";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../test/temporaryDatabase";
import { createDatabase } from "./connection";
import { migrateDatabase } from "./migrate";
import { checkDatabase, replaceDatabaseName } from "./provisioning";

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = createDatabase(url, { size: 1 });
  onTestFinished(() => database.destroy().then(drop));
  return { url, database };
}

it("applies each migration once when several processes start together", async () => {
  const { url } = await createEmptyDatabase();

  const results = await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));

  expect(results.filter((migrations) => migrations.length > 0)).toHaveLength(1);
});

it("refuses a database that a later release has migrated", async () => {
  const { url, database } = await createEmptyDatabase();
  await migrateDatabase(url);
  await sql`INSERT INTO kysely_migration VALUES ('9999-later', '2999-01-01T00:00:00Z')`.execute(
    database,
  );

  await expect(migrateDatabase(url)).rejects.toThrow("9999-later");
});

it("replaces a connection whose prepared statement a migration has made stale", async () => {
  const { database } = await createEmptyDatabase();
  await sql`CREATE TABLE samples AS SELECT 1 AS id`.execute(database);
  const query = sql`SELECT * FROM samples WHERE id = ${1}`;
  for (let index = 0; index < 30; index += 1) await query.execute(database);

  await sql`ALTER TABLE samples ADD COLUMN label text`.execute(database);

  await expect(query.execute(database)).rejects.toThrow("cached plan must not change result type");
  expect((await query.execute(database)).rows).toEqual([{ id: 1, label: null }]);
});

it("names the address, the cause and the fix, but not the password, when it cannot connect", async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  const check = checkDatabase(`postgresql://hazroom:hunter2@127.0.0.1:${port}/hazroom`);

  await expect(check).rejects.toThrow(
    new RegExp(`127.0.0.1:${port}.*\nCause: .+\nFix: start PostgreSQL`),
  );
  await expect(check).rejects.not.toThrow("hunter2");
});

it("gives the command that creates a missing database", async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await expect(checkDatabase(url)).rejects.toThrow("Fix: create it: createdb");
});

it.each([
  [
    "postgresql://user:secret@host:5432/old?sslmode=require",
    "postgresql://user:secret@host:5432/new?sslmode=require",
  ],
  [
    "postgresql://user@/old?host=/var/run/postgresql",
    "postgresql://user@/new?host=/var/run/postgresql",
  ],
  ["postgres://host", "postgres://host/new"],
])("replaces the database name in %s", (url, expectedUrl) => {
  expect(replaceDatabaseName(url, "new")).toBe(expectedUrl);
});
