import type { Account, UpdateUserBody } from "@hazroom/domain/schemas/account";
import { useQueryClient } from "@tanstack/react-query";
import { updateUser } from "../redux/authSlice";
import { useAppDispatch } from "../redux/hooks";
import { patchUser } from "../services/account";
import { ACCOUNT_QUERY_KEY } from "../services/accountQueries";
import { useApiClient } from "./useApiClient";
import { useRefreshWorkspace } from "./useRefreshWorkspace";

export function useUpdateProfile(): (changes: UpdateUserBody) => Promise<void> {
  const apiClient = useApiClient();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const refreshWorkspace = useRefreshWorkspace();

  return async (changes) => {
    const user = await patchUser(apiClient, changes);
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      (account) => account && { ...account, user },
    );
    dispatch(updateUser(user));
    // Memberships repeat the user's name.
    await refreshWorkspace();
  };
}
