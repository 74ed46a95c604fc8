import { createValidationError } from "../errors";
import { assertPermission } from "../permissions";
import type { RecordChange } from "../recordChange";
import type { MutationData } from "../schemas/mutation";
import { requireRecord, type MutationContext } from "./mutationContext";
import { assertExpectedValues } from "./updateData";

export function updatePhoto(
  { lookup, principal }: MutationContext,
  { targetId, changes, expectedValues, reason }: MutationData<"photo.update">,
): RecordChange<"photo"> {
  const previous = requireRecord(lookup, "photo", targetId);
  assertPermission(principal, "photo.correct", previous);
  if (changes.withdrawReason === null) {
    throw createValidationError({
      path: "data.changes.withdrawReason",
      message: "must not be null: a withdrawal is final",
    });
  }
  assertExpectedValues(previous, changes, expectedValues);

  const isWithdrawal = previous.withdrawReason === null && changes.withdrawReason !== undefined;
  return {
    recordType: "photo",
    action: isWithdrawal ? "photo.withdrawn" : "photo.updated",
    record: { ...previous, ...changes },
    previous,
    reason: reason ?? changes.withdrawReason,
  };
}
