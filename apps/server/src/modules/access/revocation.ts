import type { ServerContext } from "../../context";
import { revokeAllApiKeys } from "../api-keys/service";
import { deleteAllUserCredentials } from "./repository";

/** A restored backup holds credentials that had been withdrawn since it was taken. */
export async function revokeAllAccess(
  context: ServerContext,
  { includePasswords }: { includePasswords: boolean },
): Promise<{ tokenCount: number; apiKeyCount: number }> {
  const tokens = await context.database
    .transaction()
    .execute((transaction) => deleteAllUserCredentials(transaction, includePasswords));
  for (const userId of new Set(tokens.map((token) => token.userId))) {
    await context.realtime.revalidateUser(userId);
  }
  return { tokenCount: tokens.length, apiKeyCount: await revokeAllApiKeys(context) };
}
