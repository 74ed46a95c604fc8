import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { SignInMethod } from "../../database/accountTables";
import { createArrayParameter } from "../../database/arrayParameter";
import { batchReads } from "../../database/batchedRead";
import type { Database } from "../../database/connection";
import { generateSecret, hashSecret, USER_TOKEN_PREFIX } from "./secrets";

const TOKEN_IDLE_TIMEOUT_MS = 60 * 24 * 60 * 60 * 1_000;

type NewToken = { userId: string; method: SignInMethod; now: Date };
type TokenHolder = { tokenId: string; lastUsedAt: string; userId: string; displayName: string };

/** Returns the bearer token, of which only the hash is stored. */
export async function insertToken(
  database: Database,
  { userId, method, now }: NewToken,
): Promise<string> {
  const token = generateSecret(USER_TOKEN_PREFIX);
  const createdAt = now.toISOString();
  await database
    .insertInto("auth_tokens")
    .values({
      id: randomUUID(),
      userId,
      tokenHash: hashSecret(token),
      method,
      createdAt,
      lastUsedAt: createdAt,
    })
    .execute();
  return token;
}

const readTokenHolder = batchReads(async (database, tokenHashes: readonly string[]) => {
  const { rows } = await sql<TokenHolder & { tokenHash: string }>`
    SELECT holder.* FROM unnest(${createArrayParameter(tokenHashes, "text")}) AS request (hash),
    LATERAL (
      SELECT auth_tokens.id AS "tokenId", "tokenHash", "lastUsedAt", "userId", "displayName"
      FROM auth_tokens JOIN users ON users.id = "userId"
      WHERE "tokenHash" = request.hash LIMIT 1
    ) AS holder
  `.execute(database);
  const holderByHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => holderByHash.get(tokenHash));
});

export async function findTokenHolder(
  database: Database,
  token: string,
  now: Date,
): Promise<TokenHolder | undefined> {
  const holder = await readTokenHolder(database, hashSecret(token));
  return holder && holder.lastUsedAt > getExpiryThreshold(now) ? holder : undefined;
}

export async function isCodeTokenIssuedAfter(
  database: Database,
  tokenId: string,
  time: string,
): Promise<boolean> {
  const token = await database
    .selectFrom("auth_tokens")
    .select("id")
    .where("id", "=", tokenId)
    .where("method", "=", "code")
    .where("createdAt", ">", time)
    .executeTakeFirst();
  return token !== undefined;
}

export async function markTokenUsed(database: Database, tokenId: string, now: Date): Promise<void> {
  await database
    .updateTable("auth_tokens")
    .set({ lastUsedAt: now.toISOString() })
    .where("id", "=", tokenId)
    .execute();
}

export async function deleteToken(database: Database, tokenId: string): Promise<void> {
  await database.deleteFrom("auth_tokens").where("id", "=", tokenId).execute();
}

export async function deleteUserTokens(
  database: Database,
  userId: string,
  retainedTokenId: string | null,
): Promise<void> {
  await database
    .deleteFrom("auth_tokens")
    .where("userId", "=", userId)
    .where("id", "is distinct from", retainedTokenId)
    .execute();
}

export async function deleteExpiredTokens(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom("auth_tokens")
    .where("lastUsedAt", "<=", getExpiryThreshold(now))
    .execute();
}

function getExpiryThreshold(now: Date): string {
  return new Date(now.getTime() - TOKEN_IDLE_TIMEOUT_MS).toISOString();
}
