import type { Membership, MembershipRecord } from "@hazroom/domain/schemas/workspace";
import type { SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";

type MembershipKey =
  Pick<MembershipRecord, "id"> | Pick<MembershipRecord, "workspaceId" | "userId">;

function selectMemberships(
  database: Database,
): SelectQueryBuilder<Tables, "memberships" | "users", Membership> {
  return database
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .selectAll("memberships")
    .select(["displayName", "email"]);
}

/** Includes inactive members. */
export function listMemberships(database: Database, workspaceId: string): Promise<Membership[]> {
  return selectMemberships(database)
    .where("workspaceId", "=", workspaceId)
    .orderBy("displayName")
    .orderBy("userId")
    .execute();
}

export function listActiveMembershipsOfUser(
  database: Database,
  userId: string,
): Promise<Membership[]> {
  return selectMemberships(database)
    .where("userId", "=", userId)
    .where("active", "=", true)
    .orderBy("workspaceId")
    .execute();
}

export function getMembership(database: Database, membershipId: string): Promise<Membership> {
  return selectMemberships(database)
    .where("memberships.id", "=", membershipId)
    .executeTakeFirstOrThrow();
}

export function findMembershipRecord(
  database: Database,
  key: MembershipKey,
): Promise<MembershipRecord | undefined> {
  return database
    .selectFrom("memberships")
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}
