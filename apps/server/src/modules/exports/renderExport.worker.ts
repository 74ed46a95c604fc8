import { createWriteStream } from "node:fs";
import { createReadContext } from "../../createReadContext";
import { rethrowDatabaseError } from "../../database/errors";
import { serveWorkerTask, WORKER_FILE } from "../../infrastructure/workerTask";
import type { Settings } from "../../settings";
import { renderExport, type RenderRequest } from "./renderExport";

type RenderTask = { settings: Settings; request: RenderRequest };

await serveWorkerTask(async ({ settings, request }: RenderTask) => {
  const context = await createReadContext(settings);
  const output = createWriteStream("", WORKER_FILE);
  return renderExport(context, request, output).catch(rethrowDatabaseError);
});
