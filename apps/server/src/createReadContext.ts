import type { ServerContext } from "./context";
import { createDatabase } from "./database/connection";
import { createAuditKeys } from "./infrastructure/auditCrypto";
import { createFileStorage } from "./infrastructure/storage/createFileStorage";
import type { Settings } from "./settings";

/** The dependencies of work that only reads a study. */
export type ReadContext = Pick<ServerContext, "database" | "fileStorage" | "auditKeys">;

/** For a child process, whose exit closes the connection. */
export async function createReadContext(settings: Settings): Promise<ReadContext> {
  return {
    database: createDatabase(settings.databaseUrl, { size: 1 }),
    fileStorage: await createFileStorage(settings.storage),
    auditKeys: createAuditKeys(settings.auditSigningKey, settings.auditRetiredVerifierKeys),
  };
}
