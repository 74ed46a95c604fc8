import { createValidationError, DomainError } from "../errors";
import { isReasonRequired } from "../recommendations";
import type { MutationInput } from "../schemas/mutation";
import type { Recommendation } from "../schemas/recommendation";

type FieldValues = Record<string, unknown>;

type UpdateData<Values> = {
  targetId: string;
  changes: Partial<Values>;
  expectedValues: Partial<Values>;
};

/** Field values are JSON scalars or arrays of strings. */
function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function pickFields(values: FieldValues, fields: readonly string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

export function createUpdateConflict(current: FieldValues, fields: readonly string[]): DomainError {
  return new DomainError(
    "update_conflict",
    `the current value of ${fields.join(", ")} is neither the expected nor the new value`,
    { current, fields },
  );
}

/** Passes if each field of `changes` currently holds its expected value or its new value. */
export function assertExpectedValues(
  current: FieldValues,
  changes: FieldValues,
  expectedValues: FieldValues,
): void {
  const fields = Object.keys(changes);
  const issues = fields
    .filter((field) => expectedValues[field] === undefined)
    .map((field) => ({
      path: `data.expectedValues.${field}`,
      message: "is required for a changed field",
    }));
  if (issues.length > 0) throw createValidationError(...issues);

  const conflictingFields = fields.filter(
    (field) =>
      !areValuesEqual(current[field], expectedValues[field]) &&
      !areValuesEqual(current[field], changes[field]),
  );
  if (conflictingFields.length > 0) throw createUpdateConflict(current, conflictingFields);
}

/**
 * The data of an update from the record that the user was shown to `newValues`, or null if no value
 * differs. Unchanged fields are left out, so that other people may change them meanwhile, except
 * for `guardFields`: the update conflicts if someone else has changed one of those.
 */
export function createUpdateData<Values extends FieldValues>(
  shownRecord: { id: string } & { [Field in keyof NoInfer<Values>]: unknown },
  newValues: Values,
  guardFields: readonly (keyof NoInfer<Values> & string)[] = [],
): UpdateData<Values> | null {
  const changedFields = Object.keys(newValues).filter(
    (field) => !areValuesEqual(shownRecord[field], newValues[field]),
  );
  if (changedFields.length === 0) return null;
  const fields = [...changedFields, ...guardFields];
  return {
    targetId: shownRecord.id,
    changes: pickFields(newValues, fields) as Partial<Values>,
    expectedValues: pickFields(shownRecord, fields) as Partial<Values>,
  };
}

/**
 * Restates a mutation that ended in `update_conflict` so that it replaces the values of `current`.
 * `fallbackReason` is used where only the other person's change makes a reason necessary.
 */
export function rebaseMutation(
  mutation: MutationInput,
  current: FieldValues,
  fallbackReason: string,
): MutationInput {
  const { type, data } = mutation;
  if (type === "attendance.mark") {
    const expectedValues = pickFields(current, ["present", "role"]);
    return { type, data: { ...data, attendanceId: current.id, expectedValues } } as MutationInput;
  }
  if (!("changes" in data)) return mutation;

  const expectedValues = pickFields(current, Object.keys(data.changes));
  const needsReason =
    type === "recommendation.update" &&
    isReasonRequired(current as Recommendation, {
      ...(current as Recommendation),
      ...data.changes,
    });
  const reason = data.reason ?? (needsReason ? fallbackReason : null);
  return { type, data: { ...data, expectedValues, reason } } as MutationInput;
}
