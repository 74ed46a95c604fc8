import type { ValidationIssue } from "@hazroom/domain/errors";
import { type ApiError, isConnectionError } from "../../api/ApiError";
import type { SyncContext } from "../syncContext";

/**
 * - `unreachable`: nothing can be sent, and the item is not at fault.
 * - `throttled`: the server asks to wait.
 * - `transient`: this attempt failed on the way.
 * - `server_error`: the server failed on this request, perhaps because of its content.
 * - `refused`: the server will answer the same request in the same way.
 */
export type FailureKind = "unreachable" | "throttled" | "transient" | "server_error" | "refused";

const AUTHENTICATION_STATUSES = [401, 407, 511];

/** A body that was cut short cannot be parsed, which the server reports with an empty path. */
function wasDamagedInTransit({ code, details }: ApiError): boolean {
  const issues = (details?.issues ?? []) as ValidationIssue[];
  return code === "checksum_mismatch" || issues.some(({ path }) => path === "");
}

export async function classifyFailure(
  { connectionMonitor, store }: SyncContext,
  error: ApiError,
): Promise<FailureKind> {
  const { code, status } = error;
  // The user may pass a portal between its last answer and the health check.
  const wasOffline = isConnectionError(error) && !store.getState().ui.isOnline;
  const isHealthy = await connectionMonitor.checkHealth();
  if (wasOffline || !isHealthy) return "unreachable";
  if (status === null) return "transient";
  if (AUTHENTICATION_STATUSES.includes(status)) return "unreachable";
  if (status === 429 || status === 503) return "throttled";
  if (status === 500) return "server_error";
  if (status < 400 || status > 500 || wasDamagedInTransit(error)) return "transient";
  // A proxy's refusal may have ended before the health check, so one alone rejects nothing.
  return code === "unexpected_response" ? "server_error" : "refused";
}
