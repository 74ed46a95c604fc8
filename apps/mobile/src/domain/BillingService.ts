import type { Entitlement } from "@hazroom/domain/schemas/workspace";

export type BillingService = {
  /** Rejects with `BillingRefusedError` on a refusal, and with any other error on a failure. */
  getEntitlement(workspaceId: string): Promise<Entitlement>;
  /** Opens the hosted billing page of the entitlement that `getEntitlement` returned last. */
  openManage(): Promise<void>;
};

/** The service answered, and declined to state a plan. The app then applies Basic limits. */
export class BillingRefusedError extends Error {
  override readonly name = "BillingRefusedError";
}
