import { randomUUID } from "node:crypto";
import { DomainError } from "@hazroom/domain/errors";
import type { User } from "@hazroom/domain/schemas/account";
import { sql, type Updateable } from "kysely";
import type { AccountTables } from "../../database/accountTables";
import type { Database } from "../../database/connection";

type NewUser = { email: string; displayName?: string; passwordHash?: string };

/** Only for rows whose `email` is not null. */
const USER_COLUMNS = [
  "id",
  "displayName",
  sql<string>`email`.as("email"),
  sql<boolean>`"passwordHash" IS NOT NULL`.as("hasPassword"),
  "isAssignmentMailEnabled",
  "isWeeklyMailEnabled",
] as const;

export function insertUser(database: Database, user: NewUser): Promise<User> {
  return database
    .insertInto("users")
    .values({ id: randomUUID(), ...user })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("email", "=", email)
    .executeTakeFirst();
}

export function getUserById(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("id", "=", userId)
    .where("email", "is not", null)
    .executeTakeFirstOrThrow(() => createDeletedAccountError(userId));
}

export async function findPasswordHash(database: Database, email: string): Promise<string | null> {
  const user = await database
    .selectFrom("users")
    .select("passwordHash")
    .where("email", "=", email)
    .executeTakeFirst();
  return user?.passwordHash ?? null;
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<AccountTables["users"]>,
): Promise<User> {
  return database
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .where("email", "is not", null)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => createDeletedAccountError(userId));
}

function createDeletedAccountError(userId: string): DomainError {
  return new DomainError("unauthenticated", `the account of userId ${userId} has been deleted`);
}
