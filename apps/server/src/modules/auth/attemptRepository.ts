import { randomUUID } from "node:crypto";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@hazroom/domain/credentials";
import { sql } from "kysely";
import type { Database, Transaction } from "../../database/connection";

const MAX_ATTEMPTS_PER_CODE = 5;
const ATTEMPT_TABLES = ["sign_in_codes", "password_failures"] as const;

export type AttemptTable = (typeof ATTEMPT_TABLES)[number];

/** A code is valid, and an attempt counts against its limit, if it was made after this time. */
export function getWindowStart(now: Date): string {
  return new Date(now.getTime() - SIGN_IN_CODE_LIFETIME_MINUTES * 60_000).toISOString();
}

/**
 * Runs `callback` in a transaction that excludes every other change to the credentials of `email`,
 * across server processes and whether or not the address has an account.
 */
export function withEmailLock<Result>(
  database: Database,
  email: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    return callback(transaction);
  });
}

export async function lockEmail(transaction: Transaction, email: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}

/** The times of the attempts for `email` in the current window, oldest first. */
export async function listAttemptTimes(
  database: Database,
  table: AttemptTable,
  email: string,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom(table)
    .select("createdAt")
    .where("email", "=", email)
    .where("createdAt", ">", getWindowStart(now))
    .orderBy("createdAt")
    .execute();
  return rows.map((row) => row.createdAt);
}

export async function insertPasswordFailure(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto("password_failures")
    .values({ email, createdAt: now.toISOString() })
    .execute();
}

export async function insertCodeRequest(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await transaction
    .insertInto("sign_in_codes")
    .values({ id, email, createdAt: now.toISOString() })
    .execute();
  return id;
}

export function findLiveCodeRequest(
  database: Database,
  codeId: string,
  now: Date,
): Promise<{ email: string } | undefined> {
  return database
    .selectFrom("sign_in_codes")
    .select("email")
    .where("id", "=", codeId)
    .where("isUsed", "=", false)
    .where("createdAt", ">", getWindowStart(now))
    .executeTakeFirst();
}

export async function setCodeHash(
  database: Database,
  codeId: string,
  codeHash: string,
): Promise<void> {
  await database.updateTable("sign_in_codes").set({ codeHash }).where("id", "=", codeId).execute();
}

/** Counts one attempt against every live code of `email`, and uses up the one that matches. */
export async function consumeCode(
  transaction: Transaction,
  email: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const codes = await transaction
    .updateTable("sign_in_codes")
    .set((builder) => ({
      attemptCount: builder("attemptCount", "+", 1),
      isUsed: builder("codeHash", "=", codeHash).$castTo<boolean>(),
    }))
    .where("email", "=", email)
    .where("codeHash", "is not", null)
    .where("isUsed", "=", false)
    .where("attemptCount", "<", MAX_ATTEMPTS_PER_CODE)
    .where("createdAt", ">", getWindowStart(now))
    .returning("isUsed")
    .execute();
  return codes.some((code) => code.isUsed);
}

export async function deleteAttempts(transaction: Transaction, email: string): Promise<void> {
  for (const table of ATTEMPT_TABLES) {
    await transaction.deleteFrom(table).where("email", "=", email).execute();
  }
}

export async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  for (const table of ATTEMPT_TABLES) {
    await database.deleteFrom(table).where("createdAt", "<=", getWindowStart(now)).execute();
  }
}
