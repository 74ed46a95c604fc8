import { readFile } from "node:fs/promises";
import { serveWorkerTask } from "../../infrastructure/workerTask";
import { parseImportFile } from "./parser/parseImportFile";

await serveWorkerTask(async ({ path }: { path: string }) => parseImportFile(await readFile(path)));
