import type { ServerContext } from "../../context";
import { revokeWorkspaceApiKeys } from "../api-keys/service";
import { revokePendingInvitations } from "../invitations/closeInvitation";
import { writeWorkspace } from "../write-path/writeWorkspace";
import { OPERATOR_ACTOR } from "./actor";
import { deleteAllUserCredentials, listWorkspacesWithGrants } from "./repository";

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

  let apiKeyCount = 0;
  for (const { workspaceId } of await listWorkspacesWithGrants(context.database)) {
    await writeWorkspace(context, { workspaceId, actor: OPERATOR_ACTOR }, async (write) => {
      apiKeyCount += await revokeWorkspaceApiKeys(write, workspaceId);
      await revokePendingInvitations(write, { workspaceId });
    });
  }
  return { tokenCount: tokens.length, apiKeyCount };
}
