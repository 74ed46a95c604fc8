import { once } from "node:events";
import { rmSync } from "node:fs";
import { constants, setPriority } from "node:os";
import path from "node:path";
import { createDatabase } from "../../database/connection";
import { createAuditKeys } from "../../infrastructure/auditCrypto";
import { createFileStorage } from "../../infrastructure/storage/createFileStorage";
import { renderExport } from "./renderExport";
import type { RenderTask } from "./renderProcess";

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const [{ settings, request, outputPath }] = (await once(process, "message")) as [RenderTask];

// The channel closes early only if the server was killed, which leaves the cleanup to this process.
process.once("disconnect", () => {
  rmSync(path.dirname(outputPath), { recursive: true, force: true });
  process.exit(1);
});

const context = {
  database: createDatabase(settings.databaseUrl, { size: 1 }),
  fileStorage: await createFileStorage(settings.storage),
  auditKeys: createAuditKeys(settings.auditSigningKey, settings.auditRetiredVerifierKeys),
};
process.send?.(await renderExport(context, request, outputPath), () => process.exit());
