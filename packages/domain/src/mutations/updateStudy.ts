import { DomainError } from "../errors";
import { assertPermission } from "../permissions";
import type { RecordChange } from "../recordChange";
import type { MutationData } from "../schemas/mutation";
import { requireActiveMember, type MutationContext } from "./mutationContext";
import { assertExpectedValues } from "./updateData";

export function updateStudy(
  { lookup, principal }: MutationContext,
  { targetId, changes, expectedValues, reason }: MutationData<"study.update">,
): RecordChange<"study"> {
  const previous = lookup.getStudy();
  if (targetId !== previous.id) {
    throw new DomainError("not_found", `targetId ${targetId} is not study ${previous.id}`);
  }
  assertPermission(principal, "chairId" in changes ? "study.change_chair" : "study.edit");
  assertExpectedValues(previous, changes, expectedValues);

  const record = { ...previous, ...changes };
  if (changes.nodes) record.nodes = [...new Set(changes.nodes)];
  if (record.chairId !== previous.chairId) {
    const chair = requireActiveMember(lookup, record.chairId, "data.changes.chairId");
    record.chairName = chair.displayName;
  }
  return { recordType: "study", action: "study.updated", record, previous, reason };
}
