import type { MembershipRole } from "@hazroom/domain/schemas/workspace";
import { sql } from "kysely";
import { createArrayParameter } from "../../database/arrayParameter";
import { batchReads } from "../../database/batchedRead";
import type { Database, Transaction } from "../../database/connection";

function selectWorkspaceRecord(table: string): string {
  return `SELECT "workspaceId", NULL::uuid FROM ${table} WHERE id = request.record_id`;
}

function selectStudyRecord(table: string): string {
  return `
    SELECT "workspaceId", id FROM studies
    WHERE id = (SELECT "studyId" FROM ${table} WHERE id = request.record_id)`;
}

/** Each query returns the workspace id and the study id of the record `request.record_id`. */
const OWNER_QUERIES = {
  workspace: "SELECT request.record_id, NULL::uuid",
  membership: selectWorkspaceRecord("memberships"),
  invitation: selectWorkspaceRecord("invitations"),
  api_key: selectWorkspaceRecord("api_keys"),
  study: `SELECT "workspaceId", id FROM studies WHERE id = request.record_id`,
  suggestion: selectStudyRecord("suggestions"),
  drawing: selectStudyRecord("drawings"),
  photo: selectStudyRecord("photos"),
  export: selectStudyRecord("exports"),
  audit_verification: selectStudyRecord("audit_verifications"),
};

export type AccessScope = keyof typeof OWNER_QUERIES;

type RecordAccess = { workspaceId: string; studyId: string | null } & (
  { membershipId: string; role: MembershipRole; isEngineer: boolean } | { membershipId: null }
);

type AccessRequest = { recordId: string; userId: string | null };

async function readRecordAccess(
  database: Database,
  ownerQuery: string,
  requests: readonly AccessRequest[],
): Promise<(RecordAccess | null)[]> {
  const recordIds = requests.map(({ recordId }) => recordId);
  const userIds = requests.map(({ userId }) => userId);
  // LIMIT keeps each lateral query an index lookup, whatever batch size the planner assumes.
  const { rows } = await sql<RecordAccess | { workspaceId: null }>`
    SELECT owner.*, membership.*
    FROM unnest(${createArrayParameter(recordIds, "uuid")}, ${createArrayParameter(userIds, "uuid")})
      WITH ORDINALITY AS request (record_id, user_id)
    LEFT JOIN LATERAL (${sql.raw(ownerQuery)} LIMIT 1) AS owner ("workspaceId", "studyId") ON true
    LEFT JOIN LATERAL (
      SELECT id AS "membershipId", role, "isEngineer" FROM memberships
      WHERE "workspaceId" = owner."workspaceId" AND "userId" = request.user_id AND active
      LIMIT 1
    ) AS membership ON true
    ORDER BY request.ordinality
  `.execute(database);
  return rows.map((row) => (row.workspaceId === null ? null : row));
}

const readAccessByScope = Object.fromEntries(
  Object.entries(OWNER_QUERIES).map(([scope, ownerQuery]) => [
    scope,
    batchReads((database, requests: readonly AccessRequest[]) =>
      readRecordAccess(database, ownerQuery, requests),
    ),
  ]),
);

/** Finds the workspace and study that own a record, and `userId`'s active membership there. */
export async function findRecordAccess(
  database: Database,
  scope: AccessScope,
  recordId: string,
  userId: string | null,
): Promise<RecordAccess | null> {
  return (await readAccessByScope[scope]?.(database, { recordId, userId })) ?? null;
}

export async function listActiveWorkspaceIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom("memberships")
    .select("workspaceId")
    .where("userId", "=", userId)
    .where("active", "=", true)
    .execute();
  return rows.map((row) => row.workspaceId);
}

/** Deletes every sign-in code and token, and returns the deleted tokens' users. */
export async function deleteAllUserCredentials(
  transaction: Transaction,
  includePasswords: boolean,
): Promise<{ userId: string }[]> {
  if (includePasswords)
    await transaction.updateTable("users").set({ passwordHash: null }).execute();
  await transaction.deleteFrom("sign_in_codes").execute();
  return transaction.deleteFrom("auth_tokens").returning("userId").execute();
}

/** Lists the workspaces that have an active API key or a pending invitation. */
export function listWorkspacesWithGrants(database: Database): Promise<{ workspaceId: string }[]> {
  return database
    .selectFrom("api_keys")
    .select("workspaceId")
    .where("revokedAt", "is", null)
    .union(database.selectFrom("invitations").select("workspaceId").where("state", "=", "pending"))
    .execute();
}
