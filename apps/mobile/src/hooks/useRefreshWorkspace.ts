import { useQueryClient } from "@tanstack/react-query";
import { useAppSelector } from "../redux/hooks";
import { ACCOUNT_QUERY_KEY } from "../services/accountQueries";

/** Returns a function that refetches the account and the selected workspace's lists after a write. */
export function useRefreshWorkspace(): () => Promise<void> {
  const queryClient = useQueryClient();
  const workspaceId = useAppSelector((state) => state.auth.workspaceId);
  return () =>
    queryClient.invalidateQueries({
      // A slow billing service must not delay a form that has nothing to do with the plan.
      predicate: ({ queryKey: [name, scopeId] }) =>
        name === ACCOUNT_QUERY_KEY[0] || (scopeId === workspaceId && name !== "entitlement"),
    });
}
