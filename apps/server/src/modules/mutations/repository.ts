import type { Preloads } from "@hazroom/domain/mutations/preload";
import {
  createStudyLookup,
  type Member,
  type StudyLookup,
} from "@hazroom/domain/mutations/studyLookup";
import type { Attendance } from "@hazroom/domain/schemas/session";
import type { Study } from "@hazroom/domain/schemas/study";
import { sql } from "kysely";
import type { Transaction } from "../../database/connection";
import type { MemberActor } from "../access/actor";
import { listRoleAttendances } from "../access/studyPermissions";
import { findRecords } from "../records/repository";

async function findMembers(
  transaction: Transaction,
  workspaceId: string,
  userIds: readonly string[],
): Promise<Member[]> {
  if (userIds.length === 0) return [];
  return transaction
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["userId", "displayName", "role", "isEngineer", "active", "company", "discipline"])
    .where("workspaceId", "=", workspaceId)
    .where(sql<boolean>`"userId" = ANY(${userIds})`)
    .execute();
}

async function findAttendances(
  transaction: Transaction,
  member: MemberActor,
  study: Study,
  { attendanceIds, registerSessionIds }: Preloads,
): Promise<Attendance[]> {
  // Each register that the batch changes can remove one of the member's roles. An admin needs none.
  const roleCount = member.role === "admin" ? 0 : registerSessionIds.length + 1;
  return [
    ...(await findRecords(transaction, "attendance", study.id, attendanceIds)),
    ...(await findRecords(transaction, "attendance", study.id, registerSessionIds, "sessionId")),
    ...(roleCount > 0 ? await listRoleAttendances(transaction, member, study, roleCount) : []),
  ];
}

/** Loads only the records that a batch names, so its cost does not grow with the study. */
export async function loadStudyLookup(
  transaction: Transaction,
  member: MemberActor,
  study: Study,
  preloads: Preloads,
  usedRecordIds: readonly string[],
): Promise<StudyLookup> {
  const { sessionIds, questionIds, recommendationIds, photoIds, userIds } = preloads;
  const records = {
    study,
    sessions: await findRecords(transaction, "session", study.id, sessionIds),
    attendances: await findAttendances(transaction, member, study, preloads),
    questions: await findRecords(transaction, "question", study.id, questionIds),
    recommendations: await findRecords(transaction, "recommendation", study.id, recommendationIds),
    photos: await findRecords(transaction, "photo", study.id, photoIds),
    comments: [],
  };
  const members = await findMembers(transaction, study.workspaceId, userIds);
  return createStudyLookup(records, members, new Set(usedRecordIds));
}
