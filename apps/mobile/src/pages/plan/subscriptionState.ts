import { getSubscriptionState } from "@hazroom/domain/plans";
import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import { formatDate } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";

export type PlanMessage = { title: string; message: string };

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
        : i18n.t(
            state === "unconfirmed"
              ? "plan.banner.unconfirmedMessage"
              : "plan.banner.lapsedMessage",
          ),
  };
}
