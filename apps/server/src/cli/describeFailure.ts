import type { FailureCode, VerificationFailure } from "@hazroom/audit-log/failures";
import { findRecordLabel } from "@hazroom/domain/auditEvents";

const DESCRIPTION_BY_CODE: Record<FailureCode, string> = {
  log_missing: "the log has no head",
  checkpoint_invalid: "the checkpoint is malformed, of another log, or not signed by a known key",
  head_mismatch: "the stored head contradicts its checkpoint, so writes are refused",
  root_mismatch: "the events are not the ones that were signed",
  event_malformed: "the event is not in canonical form",
  event_missing: "the event is missing from its position",
  event_out_of_order: "the event is repeated or out of order",
  event_altered: "the event does not match its hash",
  event_unsigned: "the event lies beyond the signed checkpoint",
  range_altered: "one of these events does not match the stored tree",
  record_altered: "the record differs from its last event",
  record_missing: "the record is in the log but not in its table",
  record_unlogged: "the record has no event",
  record_discontinuity: "the record was changed outside the log before this event",
  file_missing: "the record's file is missing or unreadable",
  file_altered: "the record's file does not match its hash",
  bundle_malformed: "the file is not a complete, unambiguous ZIP archive",
  version_unsupported: "the bundle needs a newer verifier",
  entry_missing: "the bundle lacks this entry",
  entry_unreadable: "the entry is damaged",
  entry_unexpected: "no event accounts for this entry",
  signer_untrusted: "the bundle is signed by a key other than those given",
  older_checkpoint_invalid: "the given checkpoint is of another study or has a bad signature",
  older_checkpoint_ahead: "the bundle has fewer events than the given checkpoint",
  older_checkpoint_contradicted: "the bundle's history differs from the given checkpoint's",
};

/** Replaces control and bidirectional characters, so that untrusted text cannot forge output. */
export function sanitizeTerminalText(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, "\uFFFD");
}

export function describeFailure(failure: VerificationFailure): string {
  const { code, sequence, toSequence, recordType, recordNumber, targetId, fields } = failure;
  const location = [
    sequence !== undefined &&
      (toSequence ? `events ${sequence}-${toSequence}` : `event ${sequence}`),
    targetId && `${findRecordLabel(recordType, recordNumber) ?? recordType} ${targetId}`,
    fields && `fields ${fields.join(" ")}`,
    failure.entryName,
  ]
    .filter(Boolean)
    .join(", ");
  const suffix = location === "" ? "" : ` (${location})`;
  return sanitizeTerminalText(`${code}: ${DESCRIPTION_BY_CODE[code]}${suffix}`);
}
