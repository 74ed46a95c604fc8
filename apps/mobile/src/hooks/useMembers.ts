import type { Membership } from "@hazroom/domain/schemas/workspace";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { getMembersQueryOptions } from "../services/accountQueries";
import { useApiClient } from "./useApiClient";
import { useWorkspace } from "./useWorkspace";

type Members = Pick<UseQueryResult<Membership[]>, "isPending" | "error" | "refetch"> & {
  /** Active and inactive members, by name. Holds only the signed-in user until the list has loaded. */
  members: Membership[];
  activeMembers: Membership[];
};

export function useMembers(): Members {
  const apiClient = useApiClient();
  const { workspace, membership } = useWorkspace();
  const { data, isPending, error, refetch } = useQuery(
    getMembersQueryOptions(apiClient, workspace.id),
  );

  const lists = useMemo(() => {
    const members = [...(data ?? [membership])].sort((left, right) =>
      left.displayName.localeCompare(right.displayName),
    );
    return { members, activeMembers: members.filter((member) => member.active) };
  }, [data, membership]);
  return { ...lists, isPending, error, refetch };
}
