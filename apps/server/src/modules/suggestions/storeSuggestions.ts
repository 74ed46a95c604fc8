import { randomUUID } from "node:crypto";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type {
  IngestionResult,
  SuggestionBatch,
  SuggestionInput,
} from "@hazroom/domain/schemas/suggestionRequests";
import type { ServerContext } from "../../context";
import type { ApiKeyActor, MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { writeStudy } from "../write-path/writeStudy";
import { PENDING_FIELDS } from "./pendingFields";
import { listSuggestionsWithTexts } from "./repository";

export type Ingestion = {
  actor: MemberActor | ApiKeyActor;
  studyId: string;
  batch: SuggestionBatch;
  /** Returns the new suggestions without numbers, and stores nothing. */
  isDryRun?: boolean;
};

/** Stores, in one transaction, the items of a batch that the study does not have yet. */
export function storeSuggestions(
  context: ServerContext,
  { actor, studyId, batch, isDryRun }: Ingestion,
): Promise<IngestionResult> {
  return writeStudy(context, { studyId, actor }, async (write) => {
    const { transaction, study, at } = write;
    if (actor.type === "user") {
      await assertStudyPermission(transaction, actor, study, "suggestion.import");
    }
    write.assertActive();

    const texts = [...new Set(batch.suggestions.map(({ text }) => text))];
    const storedSuggestions = await listSuggestionsWithTexts(transaction, studyId, batch, texts);
    const knownKeys = new Set(storedSuggestions.map(getContentKey));
    const suggestions: Suggestion[] = [];
    for (const input of batch.suggestions) {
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
