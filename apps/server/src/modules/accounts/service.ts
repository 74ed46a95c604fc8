import type { Account, UpdateUserBody, User } from "@hazroom/domain/schemas/account";
import type { ServerContext } from "../../context";
import { readSnapshot } from "../../database/connection";
import type { UserPrincipal } from "../access/actor";
import { deleteAttempts } from "../auth/attemptRepository";
import { deleteUserTokens } from "../auth/tokenRepository";
import { revokePendingInvitations } from "../invitations/closeInvitation";
import { listPendingInvitations } from "../invitations/repository";
import { findMembershipRecord, listActiveMembershipsOfUser } from "../memberships/repository";
import { changeMembership } from "../memberships/service";
import { listWorkspacesOfUser } from "../workspaces/repository";
import { runWrite } from "../write-path/runWrite";
import { openWorkspaceLog } from "../write-path/writeWorkspace";
import { lockUser } from "./lockUser";
import { getUserById, updateUser } from "./repository";

export function getAccount(context: ServerContext, userId: string): Promise<Account> {
  return readSnapshot(context.database, async (transaction) => {
    const user = await getUserById(transaction, userId);
    return {
      user,
      workspaces: await listWorkspacesOfUser(transaction, userId),
      memberships: await listActiveMembershipsOfUser(transaction, userId),
      invitations: await listPendingInvitations(transaction, { email: user.email }),
      worksheetUrl: context.settings.worksheetUrl,
    };
  });
}

export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: UpdateUserBody,
): Promise<User> {
  return updateUser(context.database, userId, changes);
}

/**
 * Removes the address, password and tokens, and leaves every workspace, all or nothing. The user's
 * id and name remain, because records refer to them.
 */
export async function deleteAccount(context: ServerContext, actor: UserPrincipal): Promise<void> {
  await runWrite(context, async (scope) => {
    const { transaction } = scope;
    const { email } = await lockUser(transaction, actor.id);
    const memberships = await listActiveMembershipsOfUser(transaction, actor.id);
    const invitations = await listPendingInvitations(transaction, { email });
    const workspaceIds = new Set(
      [...memberships, ...invitations].map((record) => record.workspaceId),
    );

    // Locking in id order prevents a deadlock between two deletions.
    for (const workspaceId of [...workspaceIds].sort()) {
      const write = await openWorkspaceLog(scope, { workspaceId, actor });
      const membership = await findMembershipRecord(transaction, { workspaceId, userId: actor.id });
      if (membership) await changeMembership(write, membership, { active: false });
      await revokePendingInvitations(write, { workspaceId, email });
    }

    await deleteUserTokens(transaction, actor.id, null);
    await deleteAttempts(transaction, email);
    await updateUser(transaction, actor.id, { email: null, passwordHash: null });
  });
  await context.realtime.revalidateUser(actor.id);
}
