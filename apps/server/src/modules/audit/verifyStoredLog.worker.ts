import { createReadContext } from "../../createReadContext";
import { serveWorkerTask } from "../../infrastructure/workerTask";
import type { Settings } from "../../settings";
import type { LogReference } from "./verificationRepository";
import { verifyStoredLog } from "./verifyStoredLog";

await serveWorkerTask(async ({ settings, log }: { settings: Settings; log: LogReference }) =>
  verifyStoredLog(await createReadContext(settings), log),
);
