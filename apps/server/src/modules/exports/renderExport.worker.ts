import { createReadContext } from "../../createReadContext";
import { rethrowDatabaseError } from "../../database/errors";
import { serveWorkerTask } from "../../infrastructure/workerTask";
import type { Settings } from "../../settings";
import { renderExport, type RenderRequest } from "./renderExport";

type RenderTask = { settings: Settings; request: RenderRequest; fileKey: string };

await serveWorkerTask(async ({ settings, request, fileKey }: RenderTask) => {
  const context = await createReadContext(settings);
  return renderExport(context, request, (content) =>
    context.fileStorage.writeFile(fileKey, content),
  ).catch(rethrowDatabaseError);
});
