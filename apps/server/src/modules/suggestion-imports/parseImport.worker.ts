import { readTemporaryFile } from "../../infrastructure/temporaryFile";
import { serveWorkerTask, WORKER_FILE } from "../../infrastructure/workerTask";
import { parseImportFile } from "./parser/parseImportFile";

await serveWorkerTask(async () => parseImportFile(await readTemporaryFile(WORKER_FILE)));
