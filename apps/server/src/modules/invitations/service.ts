import { randomUUID } from "node:crypto";
import { normalizeEmail } from "@hazroom/domain/credentials";
import { createNotFoundError, createValidationError, DomainError } from "@hazroom/domain/errors";
import type {
  CreateInvitationBody,
  Invitation,
  InvitationRecord,
  Membership,
} from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../database/connection";
import { enqueueMail } from "../../infrastructure/mail/jobs";
import type { Actor, MemberActor } from "../access/actor";
import { lockUser } from "../accounts/lockUser";
import { isSignUpAllowed } from "../auth/codeService";
import { assertAdmin } from "../memberships/assertAdmin";
import { loadEntitlement } from "../entitlements/service";
import { listActiveMembershipsOfUser, listMemberships } from "../memberships/repository";
import { grantMembership } from "../memberships/service";
import { getWorkspace } from "../workspaces/repository";
import { runWrite } from "../write-path/runWrite";
import { openWorkspaceLog, writeWorkspace } from "../write-path/writeWorkspace";
import { closeInvitation, revokePendingInvitations } from "./closeInvitation";
import { buildInvitationMail } from "./mail";
import { getInvitation, isInvitationAcceptedBy, listPendingInvitations } from "./repository";

export function listInvitations(
  context: ServerContext,
  workspaceId: string,
): Promise<Invitation[]> {
  return listPendingInvitations(context.database, { workspaceId });
}

/** Inviting an address again replaces its pending invitation and sends another mail. */
export function createInvitation(
  context: ServerContext,
  actor: MemberActor,
  input: CreateInvitationBody,
): Promise<{ record: Invitation; isReplay: boolean }> {
  const { workspaceId } = actor;
  const email = normalizeEmail(input.email);

  return writeWorkspace(context, { workspaceId, actor }, async (write) => {
    const { transaction } = write;
    const replay = await write.findReplay(input.id, ["invitation.created"]);
    if (replay)
      return { isReplay: true, record: await getInvitation(transaction, replay.targetId) };

    assertAdmin(actor);
    await assertInvitationAllowed(context, transaction, workspaceId, email);
    await revokePendingInvitations(write, { workspaceId, email });

    const record: InvitationRecord = {
      id: input.id ?? randomUUID(),
      workspaceId,
      role: input.role,
      isEngineer: input.isEngineer,
      state: "pending",
      invitedBy: actor.id,
      invitedByName: actor.name,
      invitedAt: write.at,
    };
    write.append(
      { recordType: "invitation", action: "invitation.created", record, previous: null },
      { eventId: record.id, unloggedColumns: { email } },
    );
    const workspace = await getWorkspace(transaction, workspaceId);
    const invitation = { ...record, email, workspaceName: workspace.name };
    await enqueueMail(transaction, buildInvitationMail(context.settings.publicUrl, invitation));
    return { isReplay: false, record: invitation };
  });
}

async function assertInvitationAllowed(
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
  email: string,
): Promise<void> {
  const { canInvite, effectivePlan } = await loadEntitlement(context, transaction, workspaceId);
  if (!canInvite)
    throw new DomainError(
      "plan_required",
      `effectivePlan ${effectivePlan} does not include invitations`,
    );
  if (!isSignUpAllowed(context, email)) {
    throw createValidationError({
      path: "email",
      message: "must be in one of SIGN_UP_EMAIL_DOMAINS",
    });
  }
  const memberships = await listMemberships(transaction, workspaceId);
  if (memberships.some((membership) => membership.active && membership.email === email)) {
    throw createValidationError({ path: "email", message: "belongs to an active member" });
  }
}

/** Only the invited address may accept. Accepting again returns the same membership. */
export function acceptInvitation(
  context: ServerContext,
  actor: Actor & { id: string },
  invitationId: string,
): Promise<Membership> {
  return runWrite(context, async (scope) => {
    const { transaction } = scope;
    const user = await lockUser(transaction, actor.id);
    const { workspaceId } = await getInvitation(transaction, invitationId);
    const write = await openWorkspaceLog(scope, { workspaceId, actor });

    // Read again, now that the log's lock excludes a concurrent revocation.
    const invitation = await getInvitation(transaction, invitationId);
    if (invitation.state === "pending" && invitation.email === user.email) {
      closeInvitation(write, invitation, "accepted");
      return grantMembership(write, { ...invitation, userId: user.id });
    }

    const memberships = await listActiveMembershipsOfUser(transaction, user.id);
    const membership = memberships.find((candidate) => candidate.workspaceId === workspaceId);
    if (membership && (await isInvitationAcceptedBy(transaction, invitation, user.id)))
      return membership;
    throw createNotFoundError("invitation", invitationId);
  });
}

/** An accepted invitation is `not_found`: success would imply that the person has no access. */
export function revokeInvitation(
  context: ServerContext,
  actor: MemberActor,
  invitationId: string,
): Promise<void> {
  return writeWorkspace(context, { workspaceId: actor.workspaceId, actor }, async (write) => {
    const invitation = await getInvitation(write.transaction, invitationId);
    if (invitation.state === "accepted") throw createNotFoundError("invitation", invitationId);
    if (invitation.state === "pending") closeInvitation(write, invitation, "revoked");
  });
}
