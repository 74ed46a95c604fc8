import type { ServerContext } from "../../context";
import type { Principal } from "../access/actor";
import { findApiKeyBySecretHash } from "../api-keys/repository";
import { API_KEY_PREFIX, hashSecret } from "./secrets";
import { findTokenHolder, markTokenUsed } from "./tokenRepository";

/** `lastUsedAt` is stored this coarsely so that a read does not become a write. */
const LAST_USE_PRECISION_MS = 60 * 60 * 1_000;

/** Returns null for an unknown, expired or revoked `token`. Nothing is cached between calls. */
export async function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Principal | null> {
  if (token.startsWith(API_KEY_PREFIX)) {
    const apiKey = await findApiKeyBySecretHash(context.database, hashSecret(token));
    if (!apiKey) return null;
    return { type: "api_key", id: apiKey.id, name: apiKey.name, workspaceId: apiKey.workspaceId };
  }

  const now = context.now();
  const holder = await findTokenHolder(context.database, token, now);
  if (!holder) return null;
  if (now.getTime() - Date.parse(holder.lastUsedAt) > LAST_USE_PRECISION_MS) {
    await markTokenUsed(context.database, holder.tokenId, now);
  }
  return { type: "user", id: holder.userId, name: holder.displayName, tokenId: holder.tokenId };
}
