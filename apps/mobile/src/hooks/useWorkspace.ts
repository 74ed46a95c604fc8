import { getPrincipal, hasPermission } from "@hazroom/domain/permissions";
import type { Membership, Workspace } from "@hazroom/domain/schemas/workspace";
import { useMemo } from "react";
import { useAppSelector } from "../redux/hooks";
import { useAccount } from "./useAccount";
import { useSessionValue } from "./useSessionValue";

type SelectedWorkspace = {
  workspace: Workspace;
  /** The signed-in user's membership. */
  membership: Membership;
  isAdmin: boolean;
  worksheetUrl: string | null;
};

export function useWorkspace(): SelectedWorkspace {
  const workspaceId = useAppSelector((state) => state.auth.workspaceId);
  const { data: account } = useAccount();

  const selectedWorkspace = useMemo(() => {
    const workspace = account?.workspaces.find(({ id }) => id === workspaceId);
    const membership = account?.memberships.find(
      (candidate) => candidate.workspaceId === workspaceId,
    );
    if (!account || !workspace || !membership) return null;
    const isAdmin = hasPermission(getPrincipal(membership), "workspace.manage");
    return { workspace, membership, isAdmin, worksheetUrl: account.worksheetUrl };
  }, [account, workspaceId]);
  return useSessionValue(selectedWorkspace, "workspace");
}
