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

function getGraceEnd({ plan, subscriptionStatus, statusChangedAt }: Subscription): Date | null {
  if (subscriptionStatus !== "past_due" || plan === "basic") return null;
  return new Date(Date.parse(statusChangedAt) + GRACE_PERIOD_MS);
}

/** A paid plan lapses to Basic when it is canceled, or `past_due` beyond the grace period. */
export function getEffectivePlan(subscription: Subscription, now: Date): Plan {
  const graceEnd = getGraceEnd(subscription);
  const isLapsed =
    subscription.subscriptionStatus === "canceled" || (graceEnd !== null && now >= graceEnd);
  return isLapsed ? "basic" : subscription.plan;
}

export function computeEntitlement(input: EntitlementInput): Entitlement {
  const { subscription, studyCount, manageUrl, now } = input;
  const effectivePlan = getEffectivePlan(subscription, now);
  return {
    plan: subscription.plan,
    effectivePlan,
    subscriptionStatus: subscription.subscriptionStatus,
    ...PLAN_LIMITS[effectivePlan],
    studyCount,
    graceEndsAt: getGraceEnd(subscription)?.toISOString() ?? null,
    manageUrl,
  };
}

/** The entitlement that applies after the billing service has refused to state one. */
export function restrictToBasic(entitlement: Entitlement): Entitlement {
  return { ...entitlement, effectivePlan: "basic", ...PLAN_LIMITS.basic };
}

/** A canceled or unpaid subscription blocks a new study even below Basic's limit. */
export function canCreateStudy(entitlement: Entitlement): boolean {
  const state = getSubscriptionState(entitlement);
  if (state === "canceled" || state === "unpaid") return false;
  const { studyLimit, studyCount } = entitlement;
  return studyLimit === null || studyCount < studyLimit;
}

export function isSubscriptionLapsed({ plan, effectivePlan }: Entitlement): boolean {
  return effectivePlan !== plan;
}

type SubscriptionState = "free" | "active" | "grace" | "unpaid" | "canceled" | "unconfirmed";

export function getSubscriptionState(entitlement: Entitlement): SubscriptionState {
  if (entitlement.plan === "basic") return "free";
  if (entitlement.subscriptionStatus === "canceled") return "canceled";
  const isLapsed = isSubscriptionLapsed(entitlement);
  if (entitlement.subscriptionStatus === "past_due") return isLapsed ? "unpaid" : "grace";
  return isLapsed ? "unconfirmed" : "active";
}
