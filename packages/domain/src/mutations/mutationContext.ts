import { createValidationError, DomainError } from "../errors";
import type { Principal } from "../permissions";
import type { StudyRecordByType } from "../recordChange";
import type { LookupRecordType, Member, StudyReader } from "./studyLookup";

export type MutationContext = {
  lookup: StudyReader;
  actor: Member;
  principal: Principal;
  /** The device's time of the action. Times have the form of `toISOString` and compare as text. */
  occurredAt: string;
};

export function requireRecord<Type extends LookupRecordType>(
  lookup: StudyReader,
  recordType: Type,
  id: string,
): StudyRecordByType[Type] {
  const record = lookup.getRecord(recordType, id);
  if (!record) throw new DomainError("not_found", `${recordType} ${id} is not in this study`);
  return record;
}

export function requireActiveMember(lookup: StudyReader, userId: string, path: string): Member {
  const member = lookup.getMember(userId);
  if (!member?.active) {
    throw createValidationError({ path, message: `user ${userId} is not an active member` });
  }
  return member;
}

/**
 * The common fields of a new record. The write path assigns `lastSequence`. Spread them after some
 * other field: Node 20 is many times slower to add fields to a literal that starts with a spread.
 */
export function createRecordFields(
  lookup: StudyReader,
  id: string,
): { id: string; studyId: string; lastSequence: number } {
  if (lookup.isIdUsed(id)) throw new DomainError("id_conflict", `id ${id} is already in use`);
  return { id, studyId: lookup.getStudy().id, lastSequence: 0 };
}
