import type { Account } from "@hazroom/domain/schemas/account";
import type {
  ApiKey,
  Entitlement,
  Invitation,
  Membership,
} from "@hazroom/domain/schemas/workspace";
import type { QueryKey } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { PERSISTED_QUERY } from "../api/queryClient";
import { BillingRefusedError, type BillingService } from "../domain/BillingService";
import { fetchAccount } from "./account";
import { fetchApiKeys } from "./apiKeys";
import { fetchInvitations } from "./invitations";
import { fetchMembers } from "./workspaces";

type QueryOptions<Data> = { queryKey: QueryKey; queryFn: () => Promise<Data> };

export const ACCOUNT_QUERY_KEY = ["account"];

export function getAccountQueryOptions(apiClient: ApiClient): QueryOptions<Account> {
  return {
    ...PERSISTED_QUERY,
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => fetchAccount(apiClient),
  };
}

export function getMembersQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
): QueryOptions<Membership[]> {
  return {
    ...PERSISTED_QUERY,
    queryKey: ["members", workspaceId],
    queryFn: () => fetchMembers(apiClient, workspaceId),
  };
}

/** A refusal is stored as null and so replaces the last known plan. A failure keeps that plan. */
export function getEntitlementQueryOptions(
  billingService: BillingService,
  workspaceId: string,
): QueryOptions<Entitlement | null> {
  return {
    ...PERSISTED_QUERY,
    queryKey: ["entitlement", workspaceId],
    queryFn: () =>
      billingService.getEntitlement(workspaceId).catch((error: unknown) => {
        if (error instanceof BillingRefusedError) return null;
        throw error;
      }),
  };
}

export function getInvitationsQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
): QueryOptions<Invitation[]> {
  return {
    queryKey: ["invitations", workspaceId],
    queryFn: () => fetchInvitations(apiClient, workspaceId),
  };
}

export function getApiKeysQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
): QueryOptions<ApiKey[]> {
  return {
    queryKey: ["apiKeys", workspaceId],
    queryFn: () => fetchApiKeys(apiClient, workspaceId),
  };
}
