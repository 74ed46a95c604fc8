import type { Command } from "commander";
import { migrateDatabase } from "../database/migrate";
import { loadDatabaseUrl, readEnvironment } from "../settings";

export function registerMigrateCommand(program: Command): void {
  program
    .command("migrate")
    .description("apply pending migrations to DATABASE_URL, as the server does when it starts")
    .action(async () => {
      const migrations = await migrateDatabase(loadDatabaseUrl(readEnvironment()));
      for (const migration of migrations) console.log(`Applied ${migration}`);
      console.log("The database is up to date.");
    });
}
