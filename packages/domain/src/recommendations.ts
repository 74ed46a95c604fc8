import type { Recommendation, RecommendationOutcome } from "./schemas/recommendation";

type RecommendationFields = Pick<
  Recommendation,
  "id" | "studyId" | "text" | "createdBy" | "createdByName" | "createdAt"
> &
  Partial<
    Pick<
      Recommendation,
      "node" | "ownerId" | "ownerName" | "dueDate" | "sourceSuggestionId" | "sourceQuestionId"
    >
  >;

type ReasonedFields = Pick<Recommendation, "text" | "status" | "dueDate">;

export function createRecommendation(fields: RecommendationFields): Recommendation {
  return {
    id: fields.id,
    studyId: fields.studyId,
    lastSequence: 0,
    number: null,
    text: fields.text,
    node: fields.node ?? null,
    ownerId: fields.ownerId ?? null,
    ownerName: fields.ownerName ?? null,
    dueDate: fields.dueDate ?? null,
    originalDueDate: fields.dueDate ?? null,
    status: "open",
    outcome: null,
    closedNote: null,
    sourceSuggestionId: fields.sourceSuggestionId ?? null,
    sourceQuestionId: fields.sourceQuestionId ?? null,
    isLopaReferral: false,
    lopaReference: null,
    photoIds: [],
    createdBy: fields.createdBy,
    createdByName: fields.createdByName,
    createdAt: fields.createdAt,
    updatedAt: fields.createdAt,
  };
}

/** True when an existing due date moves later or is cleared. */
function isDueDateExtended(previousDate: string | null, nextDate: string | null): boolean {
  return previousDate !== null && (nextDate === null || nextDate > previousDate);
}

export function isReasonRequired(previous: ReasonedFields, next: ReasonedFields): boolean {
  return (
    next.text !== previous.text ||
    (previous.status === "closed" && next.status !== "closed") ||
    isDueDateExtended(previous.dueDate, next.dueDate)
  );
}

export function isClosedNoteRequired(outcome: RecommendationOutcome | null): boolean {
  return outcome === "alternative" || outcome === "declined";
}
