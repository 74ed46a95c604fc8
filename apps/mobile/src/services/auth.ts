import type {
  CodeCredentials,
  PasswordCredentials,
  SignInResult,
} from "@hazroom/domain/schemas/account";
import type { ApiClient } from "../api/apiClient";

const ANONYMOUS = { token: null };

/** Signing out must not wait long for a server that cannot be reached. */
const REVOKE_TIMEOUT_MS = 4_000;

export function verifyPassword(
  apiClient: ApiClient,
  credentials: PasswordCredentials,
): Promise<SignInResult> {
  return apiClient.post("/auth/login", credentials, ANONYMOUS);
}

export async function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  await apiClient.post("/auth/magic", { email }, ANONYMOUS);
}

export function verifySignInCode(
  apiClient: ApiClient,
  credentials: CodeCredentials,
): Promise<SignInResult> {
  return apiClient.post("/auth/magic/verify", credentials, ANONYMOUS);
}

/** Revokes `token`, or the signed-in user's token if it is omitted. */
export function revokeToken(apiClient: ApiClient, token?: string): Promise<void> {
  return apiClient.post("/auth/logout", undefined, { token, timeoutMs: REVOKE_TIMEOUT_MS });
}
