import { createValidationError } from "../errors";
import { assertPermission, type Principal } from "../permissions";
import { createRecommendation, isClosedNoteRequired, isReasonRequired } from "../recommendations";
import type { RecordChange } from "../recordChange";
import type { MutationData } from "../schemas/mutation";
import type { Recommendation } from "../schemas/recommendation";
import {
  createRecordFields,
  requireActiveMember,
  requireRecord,
  type MutationContext,
} from "./mutationContext";
import type { StudyReader } from "./studyLookup";
import { assertExpectedValues } from "./updateData";

type RecommendationChanges = MutationData<"recommendation.update">["changes"];
type Owner = Pick<Recommendation, "ownerId" | "ownerName">;

const NO_OWNER: Owner = { ownerId: null, ownerName: null };

function assertFieldPermissions(
  principal: Principal,
  recommendation: Recommendation,
  changes: RecommendationChanges,
): void {
  assertPermission(principal, "recommendation.move", recommendation);
  if ("ownerId" in changes || "ownerName" in changes || "dueDate" in changes) {
    assertPermission(principal, "recommendation.assign", recommendation);
  }
  if ("text" in changes || "node" in changes) assertPermission(principal, "recommendation.reword");
}

/** A member's name comes from the membership. An `ownerName` alone names an outside party. */
function resolveOwner(
  lookup: StudyReader,
  previous: Owner,
  { ownerId, ownerName }: Partial<Owner>,
  ownerIdPath: string,
): Owner {
  if (ownerId && ownerId !== previous.ownerId) {
    return { ownerId, ownerName: requireActiveMember(lookup, ownerId, ownerIdPath).displayName };
  }
  if (!ownerId && ownerName !== undefined) return { ownerId: null, ownerName };
  if (ownerId === null && previous.ownerId !== null) return NO_OWNER;
  return { ownerId: previous.ownerId, ownerName: previous.ownerName };
}

function assertValidOutcome({ status, outcome, closedNote }: Recommendation): void {
  if (outcome !== null && status !== "closed") {
    throw createValidationError({
      path: "data.changes.outcome",
      message: `must be null while status is ${status}`,
    });
  }
  if (isClosedNoteRequired(outcome) && closedNote === null) {
    throw createValidationError({
      path: "data.changes.closedNote",
      message: `is required for outcome ${outcome}`,
    });
  }
}

function assertValidEvidence(lookup: StudyReader, photoIds: readonly string[]): void {
  for (const photoId of photoIds) {
    const photo = requireRecord(lookup, "photo", photoId);
    if (photo.withdrawReason !== null || photo.redactReason !== null) {
      throw createValidationError({
        path: "data.changes.photoIds",
        message: `photo ${photoId} is withdrawn or redacted`,
      });
    }
  }
}

export function addRecommendation(
  { lookup, actor, principal, occurredAt }: MutationContext,
  data: MutationData<"recommendation.add">,
): RecordChange<"recommendation"> {
  assertPermission(principal, "recommendation.add");
  if (data.sourceQuestionId) requireRecord(lookup, "question", data.sourceQuestionId);
  const record = createRecommendation({
    ...data,
    ...createRecordFields(lookup, data.recommendationId),
    ...resolveOwner(lookup, NO_OWNER, data, "data.ownerId"),
    createdBy: actor.userId,
    createdByName: actor.displayName,
    createdAt: occurredAt,
  });
  return { recordType: "recommendation", action: "recommendation.created", record, previous: null };
}

export function updateRecommendation(
  { lookup, principal, occurredAt }: MutationContext,
  { targetId, changes, expectedValues, reason }: MutationData<"recommendation.update">,
): RecordChange<"recommendation"> {
  const previous = requireRecord(lookup, "recommendation", targetId);
  assertFieldPermissions(principal, previous, changes);

  // A member is compared by id only: a device may have shown the name from before a rename.
  const { ownerName, ...changesWithoutOwnerName } = changes;
  const isOwnerComparedById = previous.ownerId !== null && "ownerId" in changes;
  assertExpectedValues(
    previous,
    isOwnerComparedById ? changesWithoutOwnerName : changes,
    expectedValues,
  );

  const isReopened = previous.status === "closed" && (changes.status ?? "closed") !== "closed";
  const record: Recommendation = {
    ...previous,
    ...(isReopened && { outcome: null, closedNote: null }),
    ...changes,
    ...resolveOwner(lookup, previous, changes, "data.changes.ownerId"),
    originalDueDate: previous.originalDueDate ?? changes.dueDate ?? null,
    photoIds: [...new Set(changes.photoIds ?? previous.photoIds)],
    updatedAt: occurredAt,
  };

  if (!reason && isReasonRequired(previous, record)) {
    throw createValidationError({
      path: "data.reason",
      message: "is required to change text, to reopen, or to clear dueDate or move it later",
    });
  }
  assertValidOutcome(record);
  assertValidEvidence(
    lookup,
    record.photoIds.filter((photoId) => !previous.photoIds.includes(photoId)),
  );
  return {
    recordType: "recommendation",
    action: "recommendation.updated",
    record,
    previous,
    reason,
  };
}
