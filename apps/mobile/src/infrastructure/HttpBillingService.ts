import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import { openURL } from "expo-linking";
import type { ApiClient } from "../api/apiClient";
import { hasErrorCode } from "../api/ApiError";
import { BillingRefusedError, type BillingService } from "../domain/BillingService";

export function createHttpBillingService(apiClient: ApiClient): BillingService {
  let manageUrl: string | null = null;

  return {
    async getEntitlement(workspaceId) {
      try {
        const entitlement = await apiClient.get<Entitlement>(
          `/workspaces/${workspaceId}/entitlement`,
          { expectedField: "effectivePlan" },
        );
        manageUrl = entitlement.manageUrl;
        return entitlement;
      } catch (error) {
        if (!hasErrorCode(error, "forbidden", "plan_required", "not_found")) throw error;
        throw new BillingRefusedError(
          `entitlement of workspace ${workspaceId} refused with ${error.code}`,
        );
      }
    },

    async openManage() {
      if (manageUrl === null) throw new Error("the last entitlement has no manageUrl");
      await openURL(manageUrl);
    },
  };
}
