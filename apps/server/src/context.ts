import type { FastifyBaseLogger } from "fastify";
import type { Database } from "./database/connection";
import type { AuditKeys } from "./infrastructure/auditCrypto";
import type { Mailer } from "./infrastructure/mail/Mailer";
import type { Realtime } from "./infrastructure/realtime/Realtime";
import type { FileStorage } from "./infrastructure/storage/FileStorage";
import type { Settings } from "./settings";

/** The dependencies of routes, services, jobs and operator commands. */
export type ServerContext = {
  settings: Settings;
  database: Database;
  logger: FastifyBaseLogger;
  now: () => Date;
  auditKeys: AuditKeys;
  fileStorage: FileStorage;
  mailer: Mailer;
  realtime: Realtime;
};
