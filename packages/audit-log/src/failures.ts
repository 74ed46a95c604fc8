export type FailureCode =
  | "log_missing"
  | "checkpoint_invalid"
  | "head_mismatch"
  | "root_mismatch"
  | "event_malformed"
  | "event_missing"
  | "event_out_of_order"
  | "event_altered"
  | "event_unsigned"
  | "range_altered"
  | "record_altered"
  | "record_missing"
  | "record_unlogged"
  | "record_discontinuity"
  | "file_missing"
  | "file_altered"
  | "bundle_malformed"
  | "version_unsupported"
  | "entry_missing"
  | "entry_unreadable"
  | "entry_unexpected"
  | "signer_untrusted"
  | "older_checkpoint_invalid"
  | "older_checkpoint_ahead"
  | "older_checkpoint_contradicted";

export type VerificationFailure = {
  code: FailureCode;
  /** The event at fault, or the last event of the record at fault. */
  sequence?: number;
  /** With `range_altered`, the fault lies in `sequence..toSequence`. */
  toSequence?: number;
  recordType?: string;
  targetId?: string;
  recordNumber?: number;
  /** The record's fields that differ from the log. */
  fields?: string[];
  /** A bundle entry. */
  entryName?: string;
};

/** One alteration can fail thousands of checks; the first ones locate it. */
const MAX_FAILURE_COUNT = 100;

export function addFailure(failures: VerificationFailure[], failure: VerificationFailure): void {
  if (failures.length < MAX_FAILURE_COUNT) failures.push(failure);
}

export function isFailureListFull(failures: readonly VerificationFailure[]): boolean {
  return failures.length >= MAX_FAILURE_COUNT;
}
