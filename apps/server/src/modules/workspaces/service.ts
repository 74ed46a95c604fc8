import { randomUUID } from "node:crypto";
import { createNotFoundError } from "@hazroom/domain/errors";
import { PLAN_LIMITS } from "@hazroom/domain/plans";
import type { CreateWorkspaceBody, Workspace } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { Actor } from "../access/actor";
import { lockUser } from "../accounts/lockUser";
import { findMembershipRecord } from "../memberships/repository";
import { grantMembership } from "../memberships/service";
import { runWrite } from "../write-path/runWrite";
import { openWorkspaceLog } from "../write-path/writeWorkspace";
import { getWorkspace } from "./repository";

/** Creates a Basic workspace with `actor` as its admin. */
export function createWorkspace(
  context: ServerContext,
  actor: Actor & { id: string },
  input: CreateWorkspaceBody,
): Promise<{ record: Workspace; isReplay: boolean }> {
  const workspaceId = input.id ?? randomUUID();
  const membershipKey = { workspaceId, userId: actor.id };

  return runWrite(context, async (scope) => {
    await lockUser(scope.transaction, actor.id);
    const write = await openWorkspaceLog(scope, { workspaceId, actor, isNew: true });
    if (await write.findReplay(workspaceId, ["workspace.created"])) {
      const membership = await findMembershipRecord(write.transaction, membershipKey);
      if (!membership?.active) throw createNotFoundError("workspace", workspaceId);
      return { isReplay: true, record: await getWorkspace(write.transaction, workspaceId) };
    }

    const record: Workspace = {
      id: workspaceId,
      name: input.name,
      plan: "basic",
      studyLimit: PLAN_LIMITS.basic.studyLimit,
      subscriptionStatus: "none",
      statusChangedAt: write.at,
      billingCustomerId: null,
    };
    write.append(
      { recordType: "workspace", action: "workspace.created", record, previous: null },
      { eventId: workspaceId },
    );
    await grantMembership(write, { ...membershipKey, role: "admin", isEngineer: input.isEngineer });
    return { isReplay: false, record };
  });
}
