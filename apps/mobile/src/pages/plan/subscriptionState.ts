import { isSubscriptionLapsed } from "@hazroom/domain/plans";
import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import { formatDate } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";

type SubscriptionState = "free" | "active" | "grace" | "unpaid" | "canceled" | "unconfirmed";

export type PlanMessage = { title: string; message: string };

export function getSubscriptionState(entitlement: Entitlement): SubscriptionState {
  if (entitlement.plan === "basic") return "free";
  if (entitlement.subscriptionStatus === "canceled") return "canceled";
  const isLapsed = isSubscriptionLapsed(entitlement);
  if (entitlement.subscriptionStatus === "past_due") return isLapsed ? "unpaid" : "grace";
  return isLapsed ? "unconfirmed" : "active";
}

/** Returns null for a subscription that needs no attention. */
export function describeSubscriptionProblem(entitlement: Entitlement): PlanMessage | null {
  const state = getSubscriptionState(entitlement);
  if (state === "free" || state === "active") return null;

  const plan = i18n.t(`plan.names.${entitlement.plan}`);
  return {
    title: i18n.t(`plan.banner.${state}Title`, { plan }),
    message:
      state === "grace" && entitlement.graceEndsAt
        ? i18n.t("plan.banner.graceMessage", { plan, date: formatDate(entitlement.graceEndsAt) })
        : i18n.t("plan.banner.lapsedMessage"),
  };
}
