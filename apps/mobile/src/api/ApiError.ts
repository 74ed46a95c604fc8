import { DomainError, type ErrorCode, type ErrorDetails } from "@hazroom/domain/errors";

/** `unexpected_response` means that something other than the server answered: a portal or a proxy. */
export type ApiErrorCode = ErrorCode | "network_error" | "timeout" | "unexpected_response";

type ApiErrorFields = {
  status?: number;
  details?: ErrorDetails | null;
  retryAfterMs?: number | null;
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null if no response arrived. */
  readonly status: number | null;
  readonly details: ErrorDetails | null;
  readonly retryAfterMs: number | null;

  constructor(code: ApiErrorCode, message: string, fields: ApiErrorFields = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = fields.status ?? null;
    this.details = fields.details ?? null;
    this.retryAfterMs = fields.retryAfterMs ?? null;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError | DomainError {
  return (error instanceof ApiError || error instanceof DomainError) && codes.includes(error.code);
}

/** Whether the request failed without an answer from the server itself. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "network_error", "timeout", "unexpected_response");
}
