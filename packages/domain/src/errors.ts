/** The HTTP status of each error code. A rejected mutation reports its code inside a 200. */
export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_code: 401,
  unauthenticated: 401,
  forbidden: 403,
  engineer_required: 403,
  study_limit_reached: 403,
  plan_required: 403,
  not_found: 404,
  already_answered: 409,
  already_decided: 409,
  already_superseded: 409,
  id_conflict: 409,
  last_admin: 409,
  register_changed: 409,
  register_invalid: 409,
  session_closed: 409,
  study_archived: 409,
  study_changed: 409,
  update_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  checksum_mismatch: 422,
  invalid_image: 422,
  invalid_import: 422,
  rate_limited: 429,
  internal_error: 500,
  audit_log_corrupt: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export type ErrorDetails = Record<string, unknown>;

/** The `error` member of a failed response or of a rejected mutation. */
export type ErrorBody = { code: ErrorCode; message: string; details: ErrorDetails | null };

export type ValidationIssue = { path: string; message: string };

/** An expected failure with an API error code. `message` is for developers, not for users. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | null;

  constructor(code: ErrorCode, message: string, details: ErrorDetails | null = null) {
    super(message);
    this.name = "DomainError";
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createValidationError(...issues: ValidationIssue[]): DomainError {
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join("; ");
  return new DomainError("validation_failed", message, { issues });
}

export function createIdConflictError(id: string): DomainError {
  return new DomainError("id_conflict", `id ${id} belongs to another request or record`);
}

export function createNotFoundError(recordType: string, id: string): DomainError {
  return new DomainError("not_found", `${recordType} ${id} was not found`);
}
