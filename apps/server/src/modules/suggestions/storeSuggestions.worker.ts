import type { IngestionResult } from "@hazroom/domain/schemas/suggestionRequests";
import { createRuntime } from "../../createRuntime";
import { rethrowDatabaseError } from "../../database/errors";
import { serveWorkerTask } from "../../infrastructure/workerTask";
import type { Settings } from "../../settings";
import { type Ingestion, storeSuggestions } from "./storeSuggestions";

type IngestionTask = { settings: Settings; time: Date; ingestion: Ingestion };

/** To the database and to connected devices, this is one more server process. */
async function runIngestion({
  settings,
  time,
  ingestion,
}: IngestionTask): Promise<IngestionResult> {
  const { context, close } = await createRuntime(settings, { now: () => time });
  return storeSuggestions(context, ingestion).finally(close);
}

await serveWorkerTask((task: IngestionTask) => runIngestion(task).catch(rethrowDatabaseError));
