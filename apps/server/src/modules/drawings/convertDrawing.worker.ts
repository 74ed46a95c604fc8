import { readTemporaryFile } from "../../infrastructure/temporaryFile";
import { serveWorkerTask, WORKER_FILE } from "../../infrastructure/workerTask";
import { convertDrawing } from "./convertDrawing";

await serveWorkerTask(async ({ pageNumber }: { pageNumber: number | null }) =>
  convertDrawing(await readTemporaryFile(WORKER_FILE), pageNumber),
);
