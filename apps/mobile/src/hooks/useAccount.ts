import type { Account } from "@hazroom/domain/schemas/account";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAppSelector } from "../redux/hooks";
import { getAccountQueryOptions } from "../services/accountQueries";
import { useApiClient } from "./useApiClient";

export function useAccount(): UseQueryResult<Account> {
  const apiClient = useApiClient();
  const isSignedIn = useAppSelector(({ auth }) => auth.user !== null && !auth.isTokenExpired);
  // Most components read the account, so a mount must not refetch it; live updates invalidate it.
  return useQuery({
    ...getAccountQueryOptions(apiClient),
    enabled: isSignedIn,
    refetchOnMount: false,
  });
}
