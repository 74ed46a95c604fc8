import type { Entitlement, Plan, Workspace } from "./schemas/workspace";

type PlanLimits = Pick<Entitlement, "studyLimit" | "canExport" | "canInvite">;
type Subscription = Pick<Workspace, "plan" | "subscriptionStatus" | "statusChangedAt">;

export const PLAN_LIMITS: Readonly<Record<Plan, PlanLimits>> = {
  basic: { studyLimit: 1, canExport: false, canInvite: false },
  professional: { studyLimit: 25, canExport: true, canInvite: true },
  team: { studyLimit: null, canExport: true, canInvite: true },
};

const GRACE_PERIOD_MS = 14 * 24 * 60 * 60 * 1_000;

type EntitlementInput = {
  subscription: Subscription;
  /** Active and archived studies. */
  studyCount: number;
  manageUrl: string | null;
  now: Date;
};

/** A paid plan lapses to Basic limits when it is canceled, or `past_due` beyond the grace period. */
export function computeEntitlement(input: EntitlementInput): Entitlement {
  const { plan, subscriptionStatus, statusChangedAt } = input.subscription;
  const graceEnd =
    subscriptionStatus === "past_due" && plan !== "basic"
      ? new Date(Date.parse(statusChangedAt) + GRACE_PERIOD_MS)
      : null;
  const isLapsed =
    subscriptionStatus === "canceled" || (graceEnd !== null && input.now >= graceEnd);
  const effectivePlan = isLapsed ? "basic" : plan;

  return {
    plan,
    effectivePlan,
    subscriptionStatus,
    ...PLAN_LIMITS[effectivePlan],
    studyCount: input.studyCount,
    graceEndsAt: graceEnd?.toISOString() ?? null,
    manageUrl: input.manageUrl,
  };
}

/** The entitlement that applies after the billing service has refused to state one. */
export function restrictToBasic(entitlement: Entitlement): Entitlement {
  return { ...entitlement, effectivePlan: "basic", ...PLAN_LIMITS.basic };
}

export function canCreateStudy({ studyLimit, studyCount }: Entitlement): boolean {
  return studyLimit === null || studyCount < studyLimit;
}

export function isSubscriptionLapsed({ plan, effectivePlan }: Entitlement): boolean {
  return effectivePlan !== plan;
}
