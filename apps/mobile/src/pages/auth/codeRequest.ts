import { normalizeEmail, SIGN_IN_CODE_LIFETIME_MINUTES } from "@hazroom/domain/credentials";
import type { CodeCredentials, SignInResult } from "@hazroom/domain/schemas/account";
import type { ApiClient } from "../../api/apiClient";
import { ApiError, hasErrorCode } from "../../api/ApiError";
import { FormError } from "../../components/form/FormError";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { i18n } from "../../i18n/i18n";
import { requestSignInCode, verifySignInCode } from "../../services/auth";

/** `retryAfterMinutes` is null if a code was sent. */
export type CodeRequest = { email: string; retryAfterMinutes: number | null };

/** Resolves at the address's limit too: the codes already sent still work, and must be typeable. */
export async function sendCodeRequest(
  apiClient: ApiClient,
  typedEmail: string,
): Promise<CodeRequest> {
  const email = normalizeEmail(typedEmail);
  try {
    await requestSignInCode(apiClient, email);
    return { email, retryAfterMinutes: null };
  } catch (error) {
    const retryAfterMinutes = getAttemptLimitMinutes(error);
    if (retryAfterMinutes === null) throw error;
    return { email, retryAfterMinutes };
  }
}

/** Reports a wrong code beside the form's `code` field. */
export async function verifyTypedCode(
  apiClient: ApiClient,
  credentials: CodeCredentials,
): Promise<SignInResult> {
  try {
    return await verifySignInCode(apiClient, credentials);
  } catch (error) {
    throw hasErrorCode(error, "invalid_code")
      ? new FormError(getErrorMessage(error), "code")
      : error;
  }
}

export function describeCodeRequest({ email, retryAfterMinutes }: CodeRequest): string {
  return retryAfterMinutes === null
    ? i18n.t("auth.code.sent", { email, count: SIGN_IN_CODE_LIFETIME_MINUTES })
    : i18n.t("auth.code.limitReached", { email, count: retryAfterMinutes });
}

/** The wait that an address's attempt limit imposes, or null for any other `error`. */
export function getAttemptLimitMinutes(error: unknown): number | null {
  if (!(error instanceof ApiError) || error.details?.scope !== "email") return null;
  return error.retryAfterMs === null ? null : Math.ceil(error.retryAfterMs / 60_000);
}
