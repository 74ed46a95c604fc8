import { runMigrations as migrateJobQueue } from "graphile-worker";
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from "kysely";
import { ConfigurationError } from "../configurationError";
import { createPool } from "./connection";
import * as accounts from "./migrations/0001-accounts";
import * as auditLog from "./migrations/0002-audit-log";
import * as studies from "./migrations/0003-studies";
import * as suggestions from "./migrations/0004-suggestions";
import * as workshop from "./migrations/0005-workshop";
import * as photos from "./migrations/0006-photos";
import * as auditRecords from "./migrations/0007-audit-records";
import * as studyExports from "./migrations/0008-exports";
import * as processCoordination from "./migrations/0009-process-coordination";
import { checkDatabase } from "./provisioning";

/** A released migration is never edited, and no migration changes a logged value. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-accounts": accounts,
  "0002-audit-log": auditLog,
  "0003-studies": studies,
  "0004-suggestions": suggestions,
  "0005-workshop": workshop,
  "0006-photos": photos,
  "0007-audit-records": auditRecords,
  "0008-exports": studyExports,
  "0009-process-coordination": processCoordination,
};

/**
 * Applies the pending migrations in one transaction and returns their names. Processes that start
 * together take turns under an advisory lock, which ends with its connection.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await checkDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    return await database.connection().execute(async (connection) => {
      await sql`SELECT pg_advisory_lock(hashtext('hazroom migrations'))`.execute(connection);
      await migrateJobQueue({ pgPool: pool });
      const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
      const { error, results = [] } = await new Migrator({
        db: database,
        provider,
      }).migrateToLatest();
      if (error) {
        throw new ConfigurationError(`Cannot migrate the database: ${(error as Error).message}`);
      }
      return results.map((result) => result.migrationName);
    });
  } finally {
    await database.destroy();
  }
}
