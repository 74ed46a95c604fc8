import { sql } from "kysely";
import { createDatabase, type Database } from "../../src/database/connection";
import { dropDatabase, replaceDatabaseName } from "../../src/database/provisioning";

export async function withDatabase<Result>(
  databaseUrl: string,
  runQueries: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl, { size: 1 });
  return runQueries(database).finally(() => database.destroy());
}

/** Copies a database that nothing is connected to, and returns a function that restores the copy. */
export async function createBackup(databaseUrl: string): Promise<() => Promise<void>> {
  const { rows } = await withDatabase(databaseUrl, (database) =>
    sql<{ name: string }>`SELECT current_database() AS name`.execute(database),
  );
  const name = sql.id(rows[0]!.name);
  const backupName = sql.id(`${rows[0]!.name}_backup`);
  const runStatement = (statement: ReturnType<typeof sql>) =>
    withDatabase(replaceDatabaseName(databaseUrl, "postgres"), (database) =>
      statement.execute(database),
    );

  await runStatement(sql`CREATE DATABASE ${backupName} TEMPLATE ${name}`);
  return async () => {
    await dropDatabase(databaseUrl);
    await runStatement(sql`ALTER DATABASE ${backupName} RENAME TO ${name}`);
  };
}
