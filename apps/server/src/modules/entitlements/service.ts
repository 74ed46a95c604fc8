import { isDeepStrictEqual } from "node:util";
import { computeEntitlement, PLAN_LIMITS } from "@hazroom/domain/plans";
import type { Entitlement, SubscriptionUpdate, Workspace } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { type MemberActor, OPERATOR_ACTOR } from "../access/actor";
import { countStudies, getWorkspace } from "../workspaces/repository";
import { writeWorkspace } from "../write-path/writeWorkspace";

/** Checks no access. To enforce a limit, pass the transaction that holds the log's lock. */
export async function loadEntitlement(
  context: ServerContext,
  database: Database,
  workspaceId: string,
): Promise<Entitlement> {
  return computeEntitlement({
    subscription: await getWorkspace(database, workspaceId),
    studyCount: await countStudies(database, workspaceId),
    manageUrl: null,
    now: context.now(),
  });
}

/** Only an admin is given the billing page's address. */
export async function getMemberEntitlement(
  context: ServerContext,
  member: MemberActor,
): Promise<Entitlement> {
  const entitlement = await loadEntitlement(context, context.database, member.workspaceId);
  const { billingPortalUrl } = context.settings;
  if (member.role !== "admin" || billingPortalUrl === null) return entitlement;

  const manageUrl = new URL(billingPortalUrl);
  manageUrl.searchParams.set("workspaceId", member.workspaceId);
  return { ...entitlement, manageUrl: manageUrl.href };
}

/** Repeating an update changes nothing; in particular it does not restart a grace period. */
export async function setSubscription(
  context: ServerContext,
  workspaceId: string,
  update: SubscriptionUpdate,
): Promise<Workspace> {
  // Without this check a mistyped id would be reported as a missing log.
  await getWorkspace(context.database, workspaceId);
  return writeWorkspace(context, { workspaceId, actor: OPERATOR_ACTOR }, async (write) => {
    const previous = await getWorkspace(write.transaction, workspaceId);
    const isStatusUnchanged = previous.subscriptionStatus === update.subscriptionStatus;
    const statusChangedAt =
      update.statusChangedAt ?? (isStatusUnchanged ? previous.statusChangedAt : write.at);
    const record: Workspace = {
      ...previous,
      plan: update.plan,
      studyLimit: PLAN_LIMITS[update.plan].studyLimit,
      subscriptionStatus: update.subscriptionStatus,
      statusChangedAt: new Date(statusChangedAt).toISOString(),
      billingCustomerId: update.billingCustomerId ?? previous.billingCustomerId,
    };
    if (!isDeepStrictEqual(record, previous)) {
      write.append({ recordType: "workspace", action: "workspace.updated", record, previous });
    }
    return record;
  });
}
