export type AuditLogErrorCode =
  | "checkpoint_malformed"
  | "key_malformed"
  | "key_unknown"
  | "node_missing"
  | "origin_mismatch"
  | "root_mismatch"
  | "signature_invalid";

/** A key, checkpoint or stored hash that is malformed or does not verify. */
export class AuditLogError extends Error {
  readonly code: AuditLogErrorCode;

  constructor(code: AuditLogErrorCode, message: string) {
    super(message);
    this.name = "AuditLogError";
    this.code = code;
  }
}
