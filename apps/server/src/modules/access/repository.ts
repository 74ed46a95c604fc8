import type { MembershipRole } from "@hazroom/domain/schemas/workspace";
import { sql, type RawBuilder } from "kysely";
import type { Database, Transaction } from "../../database/connection";

function selectWorkspaceRecord(table: string): (id: string) => RawBuilder<unknown> {
  return (id) => sql`SELECT "workspaceId", NULL::uuid FROM ${sql.table(table)} WHERE id = ${id}`;
}

function selectStudyRecord(table: string): (id: string) => RawBuilder<unknown> {
  return (id) => sql`
    SELECT "workspaceId", id FROM studies
    WHERE id = (SELECT "studyId" FROM ${sql.table(table)} WHERE id = ${id})`;
}

/** Each query returns the workspace id and the study id of the record with a given id. */
const OWNER_QUERIES = {
  workspace: (id: string) => sql`SELECT ${id}::uuid, NULL::uuid`,
  membership: selectWorkspaceRecord("memberships"),
  invitation: selectWorkspaceRecord("invitations"),
  api_key: selectWorkspaceRecord("api_keys"),
  study: (id: string) => sql`SELECT "workspaceId", id FROM studies WHERE id = ${id}`,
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

/** Finds the workspace and study that own a record, and `userId`'s active membership there. */
export async function findRecordAccess(
  database: Database,
  scope: AccessScope,
  recordId: string,
  userId: string | null,
): Promise<RecordAccess | null> {
  const { rows } = await sql<RecordAccess>`
    SELECT owner.*, memberships.id AS "membershipId", role, "isEngineer"
    FROM (${OWNER_QUERIES[scope](recordId)}) AS owner ("workspaceId", "studyId")
    LEFT JOIN memberships
      ON memberships."workspaceId" = owner."workspaceId" AND "userId" = ${userId} AND active
  `.execute(database);
  return rows[0] ?? null;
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
