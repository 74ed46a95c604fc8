import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createValidationError, DomainError } from "@hazroom/domain/errors";
import { leavesNoAdmin } from "@hazroom/domain/memberships";
import type {
  Membership,
  MembershipRecord,
  UpdateMembershipBody,
} from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { MemberActor } from "../access/actor";
import { getUserById } from "../accounts/repository";
import { revokeWorkspaceApiKeys } from "../api-keys/service";
import { revokePendingInvitations } from "../invitations/closeInvitation";
import { type WorkspaceWrite, writeWorkspace } from "../write-path/writeWorkspace";
import { assertAdmin } from "./assertAdmin";
import { findMembershipRecord, getMembership, listMemberships } from "./repository";

type MembershipGrant = Pick<MembershipRecord, "workspaceId" | "userId" | "role" | "isEngineer">;

export function listMembers(context: ServerContext, workspaceId: string): Promise<Membership[]> {
  return listMemberships(context.database, workspaceId);
}

/** A member may set their own company and discipline, and leave. The rest needs an admin. */
export function updateMembership(
  context: ServerContext,
  actor: MemberActor,
  membershipId: string,
  changes: UpdateMembershipBody,
): Promise<Membership> {
  return writeWorkspace(context, { workspaceId: actor.workspaceId, actor }, async (write) => {
    const isSelfService =
      membershipId === actor.membershipId &&
      changes.role === undefined &&
      changes.isEngineer === undefined;
    if (!isSelfService) assertAdmin(actor);

    const { displayName, email, ...previous } = await getMembership(
      write.transaction,
      membershipId,
    );
    if (changes.active && email === null) {
      throw createValidationError({
        path: "active",
        message: "the member's account has been deleted",
      });
    }
    const record = await changeMembership(write, previous, changes);
    if (changes.active && email !== null) {
      await revokePendingInvitations(write, { workspaceId: record.workspaceId, email });
    }
    return { ...record, displayName, email };
  });
}

/** Adds a member. A former member gets their earlier membership back, with the new rights. */
export async function grantMembership(
  write: WorkspaceWrite,
  grant: MembershipGrant,
): Promise<Membership> {
  const { workspaceId, userId, role, isEngineer } = grant;
  const { displayName, email } = await getUserById(write.transaction, userId);
  if (displayName === "") {
    throw createValidationError({
      path: "displayName",
      message: "must be set with PATCH /me before joining a workspace",
    });
  }

  const previous = await findMembershipRecord(write.transaction, { workspaceId, userId });
  if (previous) {
    const record = await changeMembership(write, previous, { role, isEngineer, active: true });
    return { ...record, displayName, email };
  }
  const record = {
    id: randomUUID(),
    workspaceId,
    userId,
    role,
    isEngineer,
    active: true,
    company: null,
    discipline: null,
  };
  write.append({ recordType: "membership", action: "membership.created", record, previous: null });
  return { ...record, displayName, email };
}

/** Throws `last_admin` if `changes` would leave active members without an admin. */
export async function changeMembership(
  write: WorkspaceWrite,
  previous: MembershipRecord,
  changes: UpdateMembershipBody,
): Promise<MembershipRecord> {
  const record = { ...previous, ...changes };
  if (isDeepStrictEqual(record, previous)) return previous;

  const { workspaceId } = record;
  const memberships = await listMemberships(write.transaction, workspaceId);
  if (leavesNoAdmin(memberships, record)) {
    throw new DomainError("last_admin", `membership ${record.id} is the last active admin`, {
      workspaceId,
    });
  }
  write.append({ recordType: "membership", action: "membership.updated", record, previous });

  // Otherwise a former admin could return through an invitation to a second address of theirs.
  if (!record.active || record.role !== "admin") {
    await revokePendingInvitations(write, { workspaceId, invitedBy: record.userId });
  }
  // Once the last member has left, nobody could revoke an API key.
  if (!record.active && memberships.every(({ id, active }) => id === record.id || !active)) {
    await revokeWorkspaceApiKeys(write, workspaceId);
  }
  return record;
}
