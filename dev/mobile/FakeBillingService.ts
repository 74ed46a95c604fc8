import { computeEntitlement } from "@hazroom/domain/plans";
import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import {
  BillingRefusedError,
  type BillingService,
} from "@hazroom/mobile/src/domain/BillingService";

const SUBSCRIPTIONS = {
  basic: { plan: "basic", subscriptionStatus: "none" },
  professional: { plan: "professional", subscriptionStatus: "active" },
  team: { plan: "team", subscriptionStatus: "active" },
  past_due: { plan: "professional", subscriptionStatus: "past_due" },
  canceled: { plan: "professional", subscriptionStatus: "canceled" },
} as const;

/** A subscription to report, or a fault: `slow` never answers. */
type BillingScenario = keyof typeof SUBSCRIPTIONS | "slow" | "failing" | "refusing";

export class FakeBillingService implements BillingService {
  scenario: BillingScenario;
  studyCount = 0;
  requestCount = 0;
  openManageCount = 0;

  constructor(scenario: BillingScenario) {
    this.scenario = scenario;
  }

  getEntitlement(): Promise<Entitlement> {
    const { scenario, studyCount } = this;
    this.requestCount += 1;
    if (scenario === "slow") return new Promise(() => undefined);
    if (scenario === "failing") return Promise.reject(new Error("The billing service failed"));
    if (scenario === "refusing")
      return Promise.reject(new BillingRefusedError("The billing service refused"));

    const now = new Date();
    const subscription = { ...SUBSCRIPTIONS[scenario], statusChangedAt: now.toISOString() };
    return Promise.resolve(
      computeEntitlement({ subscription, studyCount, manageUrl: "http://127.0.0.1/billing", now }),
    );
  }

  openManage(): Promise<void> {
    this.openManageCount += 1;
    return Promise.resolve();
  }
}
