import type { AuditEvent } from "@hazroom/audit-log/event";
import { findRecordLabel } from "@hazroom/domain/auditEvents";
import { audit } from "../../../i18n/en/audit";
import { i18n } from "../../../i18n/i18n";
import { isKnownAction } from "./eventKinds";
import { formatFieldValue, hasKey, type LabelLookup, type RecordFields } from "./recordFields";

type Variant = Exclude<keyof typeof audit.events.variants, "unknown">;

const MAX_UNLABELED_DELAY_MS = 60_000;

/** The fields that identify a record in one line. Other types use their `text`. */
const SUMMARY_FIELDS = {
  study: ["title"],
  session: ["date"],
  attendance: ["sessionId", "role", "company", "discipline"],
  drawing: ["reference", "revision", "title"],
  photo: ["equipmentTag", "caption"],
  comment: ["targetId", "text"],
  sign_off: ["statement"],
  export: ["format"],
  workspace: ["plan", "subscriptionStatus"],
  membership: ["role", "company", "discipline"],
  invitation: ["role"],
  api_key: ["name"],
};

/** The changes that are worth stating before a row is expanded. */
const TRANSITION_FIELDS = ["status", "ownerName", "dueDate"];

function findRecommendationVariant(record: RecordFields, previous: RecordFields): Variant | null {
  if ("status" in previous) {
    if (record.status === "closed") return "closed";
    return previous.status === "closed" ? "reopened" : "moved";
  }
  if ("text" in previous) return "reworded";
  if ("ownerName" in previous) return "dueDate" in previous ? "assignedAndDated" : "assigned";
  if ("dueDate" in previous) return "dated";
  if (previous.isLopaReferral === false) return "referred";
  if ("isLopaReferral" in previous || "lopaReference" in previous) return "referralChanged";
  if ("outcome" in previous || "closedNote" in previous) return "outcomeChanged";
  return "photoIds" in previous ? "evidenceChanged" : null;
}

function findAttendanceVariant(
  record: RecordFields,
  previous: RecordFields | null,
): Variant | null {
  if (previous && !("present" in previous)) {
    if ("role" in previous) return "roleChanged";
    if (["company", "discipline", "note"].some((field) => field in previous)) return null;
  }
  return record.present ? "markedPresent" : "markedAbsent";
}

function findMembershipVariant({ actorId, payload }: AuditEvent): Variant | null {
  const { record, previousValues: previous } = payload;
  const isOwn = record.userId === actorId;
  if (previous === null) return isOwn ? "joined" : null;
  if (previous.active === false) return isOwn ? "joined" : "reactivated";
  if (previous.active === true) return isOwn ? "left" : "deactivated";
  if ("isEngineer" in previous) return record.isEngineer ? "engineerGranted" : "engineerRevoked";
  return "role" in previous ? "roleChanged" : null;
}

function findVariant(event: AuditEvent): Variant | null {
  const { recordType, record, previousValues: previous } = event.payload;
  switch (recordType) {
    case "attendance":
      return findAttendanceVariant(record, previous);
    case "recommendation":
      return previous && findRecommendationVariant(record, previous);
    case "membership":
      return findMembershipVariant(event);
    case "workspace":
      return previous && !("name" in previous) ? "subscriptionChanged" : null;
    default:
      return null;
  }
}

/** Returns the words that follow the actor's name. */
export function describeAction(event: AuditEvent, findLabel: LabelLookup): string {
  const { action, payload } = event;
  if (!isKnownAction(action)) return i18n.t("audit.events.variants.unknown", { action });
  const { displayName, userId } = payload.record;
  const name =
    typeof displayName === "string"
      ? displayName
      : ((typeof userId === "string" ? findLabel(userId) : null) ?? i18n.t("audit.events.member"));
  const variant = findVariant(event);
  return variant
    ? i18n.t(`audit.events.variants.${variant}`, { name })
    : i18n.t(`audit.events.actions.${action}`, { name });
}

/** Returns what changed and why, without naming the record. */
export function summarizeChange({ payload }: AuditEvent, findLabel: LabelLookup): string[] {
  const { recordType, record, previousValues, reason } = payload;
  const previous = (recordType === "recommendation" ? previousValues : null) ?? {};
  const parts = TRANSITION_FIELDS.filter((field) => field in previous).map((field) => {
    const before = formatFieldValue(field, previous[field], findLabel);
    const after = formatFieldValue(field, record[field], findLabel);
    return previous[field] === null ? after : i18n.t("audit.events.transition", { before, after });
  });
  return reason ? [...parts, i18n.t("audit.events.quotedReason", { reason })] : parts;
}

export function summarizeRecord(
  { targetId, payload }: AuditEvent,
  findLabel: LabelLookup,
): string[] {
  const { recordType, record } = payload;
  const label =
    recordType === "study_registration"
      ? findLabel(targetId)
      : findRecordLabel(recordType, record.number);
  const values = (hasKey(SUMMARY_FIELDS, recordType) ? SUMMARY_FIELDS[recordType] : ["text"])
    .filter((field) => record[field] != null)
    .map((field) => formatFieldValue(field, record[field], findLabel));
  return label === null ? values : [label, ...values];
}

/** Returns "R-7", or "A register entry" for a type that has no numbers. */
export function getRecordName(recordType: string, recordNumber: unknown): string {
  return (
    findRecordLabel(recordType, recordNumber) ??
    i18n.t(`audit.records.${hasKey(audit.records, recordType) ? recordType : "unknown"}`)
  );
}

/** Returns the device's time of queued work, if it differs from the server's by over a minute. */
export function findDeviceTime({ at, payload: { occurredAt } }: AuditEvent): string | null {
  const delayMs = Math.abs(Date.parse(at) - Date.parse(occurredAt ?? at));
  return delayMs > MAX_UNLABELED_DELAY_MS ? occurredAt : null;
}
