import type {
  CodeCredentials,
  PasswordCredentials,
  SignInResult,
} from "@hazroom/domain/schemas/account";
import type { ApiClient } from "../api/apiClient";

const SIGN_IN_OPTIONS = { token: null, expectedField: "token" };

/** Signing out must not wait long for a server that cannot be reached. */
const REVOKE_TIMEOUT_MS = 4_000;

export function verifyPassword(
  apiClient: ApiClient,
  credentials: PasswordCredentials,
): Promise<SignInResult> {
  return apiClient.post("/auth/login", credentials, SIGN_IN_OPTIONS);
}

export async function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  await apiClient.post("/auth/magic", { email }, { token: null });
}

export function verifySignInCode(
  apiClient: ApiClient,
  credentials: CodeCredentials,
): Promise<SignInResult> {
  return apiClient.post("/auth/magic/verify", credentials, SIGN_IN_OPTIONS);
}

/** Revokes `token`, or the signed-in user's token if it is omitted. */
export function revokeToken(apiClient: ApiClient, token?: string): Promise<void> {
  return apiClient.post("/auth/logout", undefined, { token, timeoutMs: REVOKE_TIMEOUT_MS });
}
