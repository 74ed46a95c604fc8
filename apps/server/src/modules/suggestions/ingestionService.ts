import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { createValidationError, type DomainError } from "@hazroom/domain/errors";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type {
  IngestionResult,
  SuggestionBatch,
  SuggestionInput,
} from "@hazroom/domain/schemas/suggestionRequests";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { ApiKeyActor, MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { findRecords } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import { PENDING_FIELDS } from "./pendingFields";
import { listSuggestionsWithTexts } from "./repository";

type IngestionOptions = {
  /** Returns the new suggestions without numbers, and stores nothing. */
  isDryRun?: boolean;
  /** Words the error for the items at `indexes`, whose `drawingId` is not in the study. */
  createDrawingError?: (indexes: number[]) => DomainError;
};

/** Other requests run between chunks of this many items. */
const CHUNK_SIZE = 100;

export function ingestSuggestions(
  context: ServerContext,
  actor: MemberActor | ApiKeyActor,
  studyId: string,
  batch: SuggestionBatch,
  { isDryRun = false, createDrawingError = createDrawingIdError }: IngestionOptions = {},
): Promise<IngestionResult> {
  return writeStudy(context, { studyId, actor }, async (write) => {
    const { transaction, study, at } = write;
    if (actor.type === "user") {
      await assertStudyPermission(transaction, actor, study, "suggestion.import");
    }
    write.assertActive();
    const indexes = await findUnknownDrawingIndexes(transaction, studyId, batch.suggestions);
    if (indexes.length > 0) throw createDrawingError(indexes);

    const knownKeys = await loadContentKeys(transaction, studyId, batch);
    const suggestions: Suggestion[] = [];
    for (const [index, input] of batch.suggestions.entries()) {
      if ((index + 1) % CHUNK_SIZE === 0) await setImmediate();
      const contentKey = getContentKey(input);
      if (knownKeys.has(contentKey)) continue;
      knownKeys.add(contentKey);

      const record = createSuggestion(input, batch, studyId, at);
      const action = "suggestion.received";
      suggestions.push(
        isDryRun
          ? record
          : write.append({ recordType: "suggestion", action, record, previous: null }),
      );
    }
    return { suggestions, duplicateCount: batch.suggestions.length - suggestions.length };
  });
}

function createDrawingIdError(indexes: number[]): DomainError {
  return createValidationError(
    ...indexes.slice(0, CHUNK_SIZE).map((index) => ({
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

/** Returns the content keys of the model's stored suggestions that share a text with the batch. */
async function loadContentKeys(
  database: Database,
  studyId: string,
  batch: SuggestionBatch,
): Promise<Set<string>> {
  const texts = [...new Set(batch.suggestions.map(({ text }) => text))];
  const contentKeys = new Set<string>();
  for (let offset = 0; offset < texts.length; offset += CHUNK_SIZE) {
    const chunk = texts.slice(offset, offset + CHUNK_SIZE);
    for (const stored of await listSuggestionsWithTexts(database, studyId, batch, chunk)) {
      contentKeys.add(getContentKey(stored));
    }
  }
  return contentKeys;
}

/** JSON writes an omitted array element as null, so omitted and null fields give one key. */
function getContentKey(input: SuggestionInput): string {
  const { kind, text, node, deviation, drawingRef, drawingId, basis, confidence, region } = input;
  const bounds = [region?.x, region?.y, region?.width, region?.height];
  return JSON.stringify([
    kind,
    text,
    node,
    deviation,
    drawingRef,
    drawingId,
    basis,
    confidence,
    bounds,
  ]);
}

/** Names every field, so that no other property of a request, such as `state`, reaches a record. */
function createSuggestion(
  { region, ...input }: SuggestionInput,
  { modelName, modelVersion }: SuggestionBatch,
  studyId: string,
  receivedAt: string,
): Suggestion {
  return {
    id: randomUUID(),
    studyId,
    lastSequence: 0,
    number: null,
    kind: input.kind,
    text: input.text,
    node: input.node ?? null,
    deviation: input.deviation ?? null,
    drawingRef: input.drawingRef,
    drawingId: input.drawingId ?? null,
    region: region
      ? { x: region.x, y: region.y, width: region.width, height: region.height }
      : null,
    basis: input.basis,
    confidence: input.confidence,
    modelName,
    modelVersion,
    receivedAt,
    supersedesId: null,
    supersedeReason: null,
    ...PENDING_FIELDS,
  };
}
