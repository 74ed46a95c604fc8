import type { ApiKey } from "@hazroom/domain/schemas/workspace";
import type { SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";

function selectApiKeys(database: Database): SelectQueryBuilder<Tables, "api_keys", ApiKey> {
  return database
    .selectFrom("api_keys")
    .select(["id", "workspaceId", "name", "createdBy", "createdByName", "createdAt", "revokedAt"]);
}

export function getApiKey(database: Database, apiKeyId: string): Promise<ApiKey> {
  return selectApiKeys(database).where("id", "=", apiKeyId).executeTakeFirstOrThrow();
}

/** Finds no revoked key. */
export function findApiKeyBySecretHash(
  database: Database,
  secretHash: string,
): Promise<ApiKey | undefined> {
  return selectApiKeys(database)
    .where("secretHash", "=", secretHash)
    .where("revokedAt", "is", null)
    .executeTakeFirst();
}

export function listActiveApiKeys(database: Database, workspaceId: string): Promise<ApiKey[]> {
  return selectApiKeys(database)
    .where("workspaceId", "=", workspaceId)
    .where("revokedAt", "is", null)
    .orderBy("createdAt")
    .execute();
}
