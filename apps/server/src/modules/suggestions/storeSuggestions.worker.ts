import { DomainError } from "@hazroom/domain/errors";
import { createRuntime } from "../../createRuntime";
import { isDatabaseUnavailable } from "../../database/errors";
import { serveWorkerTask } from "../../infrastructure/workerTask";
import type { Settings } from "../../settings";
import { type Ingestion, storeSuggestions } from "./storeSuggestions";

type IngestionTask = { settings: Settings; time: Date; ingestion: Ingestion };

// To the database and to connected devices, this is one more server process.
await serveWorkerTask(async ({ settings, time, ingestion }: IngestionTask) => {
  try {
    const { context, close } = await createRuntime(settings, { now: () => time });
    try {
      return await storeSuggestions(context, ingestion);
    } finally {
      await close();
    }
  } catch (error) {
    if (!isDatabaseUnavailable(error as Error)) throw error;
    throw new DomainError("unavailable", "the database is unavailable");
  }
});
