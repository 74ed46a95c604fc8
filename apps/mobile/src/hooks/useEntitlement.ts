import { computeEntitlement, restrictToBasic } from "@hazroom/domain/plans";
import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import { useQuery } from "@tanstack/react-query";
import { getEntitlementQueryOptions } from "../services/accountQueries";
import { useDependencies } from "./useDependencies";
import { useStudies } from "./useStudies";
import { useWorkspace } from "./useWorkspace";

/**
 * The last entitlement that the billing service stated, or Basic limits if it refused. Until its
 * first answer, the plan that `/me` gave applies.
 */
export function useEntitlement(): Entitlement {
  const { billingService, getTime } = useDependencies();
  const { workspace } = useWorkspace();
  const { data } = useQuery(getEntitlementQueryOptions(billingService, workspace.id));
  const { data: studies } = useStudies(workspace.id);

  // A study is never deleted, so the larger count is the newer one.
  const studyCount = Math.max(data?.studyCount ?? 0, studies?.length ?? 0);
  if (data) return { ...data, studyCount };

  const entitlement = computeEntitlement({
    subscription: workspace,
    studyCount,
    manageUrl: null,
    now: new Date(getTime()),
  });
  return data === null ? restrictToBasic(entitlement) : entitlement;
}
