import { createValidationError, DomainError } from "@hazroom/domain/errors";
import type { IngestionResult, SuggestionInput } from "@hazroom/domain/schemas/suggestionRequests";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import { runWorkerTask } from "../../infrastructure/workerTask";
import { findRecords } from "../records/repository";
import { type Ingestion, storeSuggestions } from "./storeSuggestions";

/** Hashing the events of a larger batch would delay this process's other requests for seconds. */
const MAX_INLINE_ITEMS = 1_000;
const MAX_REPORTED_ISSUES = 20;

/** `createDrawingError` words the error for the items whose `drawingId` is not in the study. */
export async function ingestSuggestions(
  context: ServerContext,
  ingestion: Ingestion,
  createDrawingError: (indexes: number[]) => DomainError = createDrawingIdError,
): Promise<IngestionResult> {
  const { studyId, batch } = ingestion;
  // Drawings are never deleted, so this check needs no lock.
  const indexes = await findUnknownDrawingIndexes(context.database, studyId, batch.suggestions);
  if (indexes.length > 0) throw createDrawingError(indexes);

  if (batch.suggestions.length <= MAX_INLINE_ITEMS) return storeSuggestions(context, ingestion);
  return runWorkerTask({
    entry: resolveWorkerEntry(import.meta.url, "storeSuggestions.worker"),
    profile: "request",
    input: { settings: context.settings, time: context.now(), ingestion },
    limitError: new DomainError("unavailable", "batch was not confirmed in time; retrying is safe"),
  });
}

function createDrawingIdError(indexes: number[]): DomainError {
  return createValidationError(
    ...indexes.slice(0, MAX_REPORTED_ISSUES).map((index) => ({
      path: `suggestions.${index}.drawingId`,
      message: "is not a drawing of this study",
    })),
  );
}

async function findUnknownDrawingIndexes(
  database: Database,
  studyId: string,
  inputs: readonly SuggestionInput[],
): Promise<number[]> {
  const drawingIds = [...new Set(inputs.flatMap(({ drawingId }) => drawingId ?? []))];
  if (drawingIds.length === 0) return [];
  const drawings = await findRecords(database, "drawing", studyId, drawingIds);
  const knownIds = new Set(drawings.map(({ id }) => id));
  return inputs.flatMap(({ drawingId }, index) =>
    drawingId && !knownIds.has(drawingId) ? index : [],
  );
}
