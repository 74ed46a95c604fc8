import { createNotFoundError } from "@hazroom/domain/errors";
import type { Invitation } from "@hazroom/domain/schemas/workspace";
import type { SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";

export type WorkspaceInvitationFilter = { workspaceId: string; email?: string; invitedBy?: string };

function selectInvitations(
  database: Database,
): SelectQueryBuilder<Tables, "invitations" | "workspaces", Invitation> {
  return database
    .selectFrom("invitations")
    .innerJoin("workspaces", "workspaces.id", "invitations.workspaceId")
    .selectAll("invitations")
    .select("workspaces.name as workspaceName");
}

export function getInvitation(database: Database, invitationId: string): Promise<Invitation> {
  return selectInvitations(database)
    .where("invitations.id", "=", invitationId)
    .executeTakeFirstOrThrow(() => createNotFoundError("invitation", invitationId));
}

export function listPendingInvitations(
  database: Database,
  filter: WorkspaceInvitationFilter | { email: string },
): Promise<Invitation[]> {
  return selectInvitations(database)
    .where((builder) => builder.and({ ...filter, state: "pending" }))
    .orderBy("invitedAt")
    .execute();
}

export async function isInvitationAcceptedBy(
  database: Database,
  invitation: Invitation,
  userId: string,
): Promise<boolean> {
  const event = await database
    .selectFrom("audit_events")
    .select("id")
    .where("logId", "=", invitation.workspaceId)
    .where("targetId", "=", invitation.id)
    .where("action", "=", "invitation.accepted")
    .where("actorId", "=", userId)
    .executeTakeFirst();
  return event !== undefined;
}
