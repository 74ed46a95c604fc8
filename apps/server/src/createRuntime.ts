import type { DestinationStream } from "pino";
import type { ServerContext } from "./context";
import { createDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { startJobRunner } from "./infrastructure/jobs/jobRunner";
import { MAIL_JOBS } from "./infrastructure/mail/jobs";
import { createSmtpMailer } from "./infrastructure/mail/Mailer";
import { createRealtime } from "./infrastructure/realtime/createRealtime";
import { createFileStorage } from "./infrastructure/storage/createFileStorage";
import { STORAGE_JOBS } from "./infrastructure/storage/jobs";
import { createLogger } from "./logger";
import { AUDIT_JOBS } from "./modules/audit/jobs";
import { AUTH_JOBS } from "./modules/auth/jobs";
import { EXPORT_JOBS } from "./modules/exports/jobs";
import { PHOTO_JOBS } from "./modules/photos/jobs";
import { RECOMMENDATION_JOBS } from "./modules/recommendations/jobs";
import { assertKeysMatchDatabase, loadAuditKeys } from "./modules/write-path/signingKeys";
import type { Settings } from "./settings";

const JOBS = [
  AUDIT_JOBS,
  AUTH_JOBS,
  EXPORT_JOBS,
  MAIL_JOBS,
  PHOTO_JOBS,
  RECOMMENDATION_JOBS,
  STORAGE_JOBS,
].flat();

export type RuntimeOptions = { now?: () => Date; logDestination?: DestinationStream };

type Runtime = { context: ServerContext; startJobs: () => void; close: () => Promise<void> };

/** Migrates the database and connects every dependency that `settings` describes. */
export async function createRuntime(
  settings: Settings,
  { now = () => new Date(), logDestination }: RuntimeOptions = {},
): Promise<Runtime> {
  const logger = createLogger(settings.logLevel, logDestination);
  const auditKeys = loadAuditKeys(settings);
  const fileStorage = await createFileStorage(settings.storage);

  const migrations = await migrateDatabase(settings.databaseUrl);
  if (migrations.length > 0) logger.info({ migrations }, "database migrated");
  const database = createDatabase(settings.databaseUrl, {
    size: settings.databasePoolSize,
    onConnectionError: (error) => logger.warn({ err: error }, "database connection lost"),
  });
  await assertKeysMatchDatabase(database, auditKeys).catch(async (error: unknown) => {
    await database.destroy();
    throw error;
  });

  const mailer = createSmtpMailer(settings);
  const realtime = await createRealtime(settings.databaseUrl, logger);
  const context = { settings, database, logger, now, auditKeys, fileStorage, mailer, realtime };
  let stopJobs: (() => Promise<void>) | undefined;

  return {
    context,
    startJobs() {
      if (settings.jobConcurrency > 0) stopJobs ??= startJobRunner(context, JOBS);
    },
    async close() {
      await stopJobs?.();
      mailer.close();
      await realtime.close();
      await database.destroy();
    },
  };
}
