import type {
  Account,
  SetPasswordBody,
  UpdateUserBody,
  User,
} from "@hazroom/domain/schemas/account";
import type { ApiClient } from "../api/apiClient";

export function fetchAccount(apiClient: ApiClient, token?: string): Promise<Account> {
  return apiClient.get("/me", { token, expectedField: "memberships" });
}

export function patchUser(apiClient: ApiClient, changes: UpdateUserBody): Promise<User> {
  return apiClient.patch("/me", changes, { expectedField: "displayName" });
}

export function setPassword(
  apiClient: ApiClient,
  body: SetPasswordBody,
  token?: string,
): Promise<void> {
  return apiClient.put("/me/password", body, { token });
}

export function deleteUser(apiClient: ApiClient): Promise<void> {
  return apiClient.delete("/me");
}
