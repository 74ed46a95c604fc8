import { getConfidencePercentage } from "@hazroom/domain/suggestions/confidence";
import moment from "moment";
import { auditEvents } from "../../../i18n/en/auditEvents";
import { formatDate } from "../../../i18n/formatDate";
import { i18n } from "../../../i18n/i18n";

export type RecordFields = Readonly<Record<string, unknown>>;

/** Returns what people call the record, member or study with this id. */
export type LabelLookup = (id: string) => string | null;

type FieldName = keyof typeof auditEvents.fields;

export type FieldValue = { label: string; value: string; isWide?: boolean };
export type FieldChange = { label: string; before: string; after: string };

const FIELD_NAMES = Object.keys(auditEvents.fields) as FieldName[];
const ENUM_FIELD =
  /^(state|status|kind|role|outcome|captureSource|format|plan|subscriptionStatus)$/;
const WIDE_FIELD =
  /^(text|statement|answer|basis|scope|caption|closedNote|nodes|sha256|checkpoint)$|Reason$/;

export function hasKey<Target extends object>(
  target: Target,
  key: PropertyKey,
): key is keyof Target {
  return Object.hasOwn(target, key);
}

/** "11 Mar 2027, 10:42:18", in the device's zone. */
export function formatExactTime(timestamp: string): string {
  return moment(timestamp).format("D MMM YYYY, HH:mm:ss");
}

export function formatFieldValue(field: string, value: unknown, findLabel: LabelLookup): string {
  if (Array.isArray(value)) {
    if (field === "openItems") return String(value.length);
    const items = value.map((item) => formatFieldValue(field, item, findLabel));
    return items.join(field === "nodes" ? "\n" : ", ") || i18n.t("common.none");
  }
  if (typeof value === "boolean") return i18n.t(value ? "audit.events.yes" : "audit.events.no");
  if (typeof value === "number") {
    return field === "confidence" ? `${getConfidencePercentage(value)}%` : String(value);
  }
  if (typeof value !== "string") return i18n.t("audit.events.notSet");
  if (/Ids?$/.test(field)) return findLabel(value) ?? i18n.t("audit.events.unknownRecord");
  if (/[dD]ate$/.test(field)) return formatDate(value);
  if (field.endsWith("At")) return formatExactTime(value);
  const isEnumValue = ENUM_FIELD.test(field) && hasKey(auditEvents.values, value);
  return isEnumValue ? i18n.t(`audit.events.values.${value}`) : value;
}

/** Omits ids and bookkeeping fields, which have no label. */
export function listFieldLabels(fields: readonly string[]): string[] {
  return FIELD_NAMES.filter((field) => fields.includes(field)).map(getFieldLabel);
}

function getFieldLabel(field: FieldName): string {
  return i18n.t(`audit.events.fields.${field}`);
}

/** Lists the fields of `record` that hold a value. */
export function listFieldValues(
  record: RecordFields,
  findLabel: LabelLookup,
  omittedFields: readonly string[] = [],
): FieldValue[] {
  // A record that holds a name is shown with that name, never with the person's current one.
  const isShown = (field: FieldName): boolean =>
    record[field] != null &&
    !omittedFields.includes(field) &&
    !(field === "userId" && "displayName" in record);
  return FIELD_NAMES.filter(isShown)
    .map((field) => ({
      label: getFieldLabel(field),
      value: formatFieldValue(field, record[field], findLabel),
      isWide: WIDE_FIELD.test(field),
    }))
    .sort((first, second) => Number(second.isWide) - Number(first.isWide));
}

export function listFieldChanges(
  fields: readonly string[],
  before: RecordFields,
  after: RecordFields,
  findLabel: LabelLookup,
): FieldChange[] {
  return FIELD_NAMES.filter((field) => fields.includes(field)).map((field) => ({
    label: getFieldLabel(field),
    before: formatFieldValue(field, before[field], findLabel),
    after: formatFieldValue(field, after[field], findLabel),
  }));
}
