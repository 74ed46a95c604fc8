import { describe, expect, it } from "vitest";
import { canCreateStudy, computeEntitlement, isSubscriptionLapsed, restrictToBasic } from "./plans";
import type { Plan, SubscriptionStatus } from "./schemas/workspace";

const STATUS_CHANGED_AT = "2027-03-01T09:00:00.000Z";

function buildEntitlement(
  plan: Plan,
  subscriptionStatus: SubscriptionStatus,
  { now = STATUS_CHANGED_AT, studyCount = 0 } = {},
) {
  return computeEntitlement({
    subscription: { plan, subscriptionStatus, statusChangedAt: STATUS_CHANGED_AT },
    studyCount,
    manageUrl: null,
    now: new Date(now),
  });
}

const BASIC_LIMITS = { effectivePlan: "basic", studyLimit: 1, canExport: false, canInvite: false };

describe("computeEntitlement", () => {
  it.each([
    ["basic", "none", 1, false],
    ["professional", "active", 25, true],
    ["team", "active", null, true],
  ] as const)("gives %s its limits", (plan, status, studyLimit, isPaid) => {
    expect(buildEntitlement(plan, status)).toMatchObject({
      effectivePlan: plan,
      studyLimit,
      canExport: isPaid,
      canInvite: isPaid,
      graceEndsAt: null,
    });
  });

  it("keeps a past_due plan until the last millisecond of 14 days", () => {
    const entitlement = buildEntitlement("team", "past_due", { now: "2027-03-15T08:59:59.999Z" });

    expect(entitlement).toMatchObject({ canExport: true, graceEndsAt: "2027-03-15T09:00:00.000Z" });
    expect(isSubscriptionLapsed(entitlement)).toBe(false);
  });

  it("drops a past_due plan to Basic limits after 14 days", () => {
    const entitlement = buildEntitlement("team", "past_due", { now: "2027-03-15T09:00:00.000Z" });

    expect(entitlement).toMatchObject({ plan: "team", ...BASIC_LIMITS });
    expect(isSubscriptionLapsed(entitlement)).toBe(true);
  });

  it("drops a canceled plan to Basic limits at once", () => {
    expect(buildEntitlement("professional", "canceled")).toMatchObject(BASIC_LIMITS);
  });
});

describe("canCreateStudy", () => {
  it.each([
    ["basic", 0, true],
    ["basic", 1, false],
    ["basic", 7, false],
    ["professional", 24, true],
    ["professional", 25, false],
    ["team", 10_000, true],
  ] as const)("on %s with %i studies is %s", (plan, studyCount, expected) => {
    expect(canCreateStudy(buildEntitlement(plan, "active", { studyCount }))).toBe(expected);
  });

  it.each([
    ["team", "canceled", "2027-03-02T09:00:00.000Z", false],
    ["team", "past_due", "2027-03-14T09:00:00.000Z", true],
    ["team", "past_due", "2027-03-15T09:00:00.000Z", false],
    ["basic", "canceled", "2027-03-15T09:00:00.000Z", true],
  ] as const)("with no study on %s, %s, at %s is %s", (plan, status, now, expected) => {
    expect(canCreateStudy(buildEntitlement(plan, status, { studyCount: 0, now }))).toBe(expected);
  });

  it("allows Basic's one study when the billing service refuses to confirm an active plan", () => {
    const entitlement = restrictToBasic(buildEntitlement("team", "active", { studyCount: 0 }));

    expect(canCreateStudy(entitlement)).toBe(true);
  });
});

it("keeps the study count when it restricts an entitlement to Basic", () => {
  const entitlement = restrictToBasic(buildEntitlement("team", "active", { studyCount: 6 }));

  expect(entitlement).toMatchObject({ ...BASIC_LIMITS, studyCount: 6 });
});
