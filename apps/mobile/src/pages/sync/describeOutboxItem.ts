import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Attendance } from "@hazroom/domain/schemas/session";
import type { OutboxError, OutboxItem } from "../../domain/OutboxItem";
import { sync } from "../../i18n/en/sync";
import { formatDate, formatDateTime, formatLongDate } from "../../i18n/formatDate";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { i18n } from "../../i18n/i18n";

type Values = Record<string, unknown>;

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

function formatValue(field: string, value: unknown): string {
  if (typeof value === "boolean") return i18n.t(value ? "sync.value.yes" : "sync.value.no");
  if (Array.isArray(value) && value.length > 0) {
    return field === "photoIds"
      ? i18n.t("sync.value.photoCount", { count: value.length })
      : value.join(", ");
  }
  if (typeof value !== "string") return i18n.t("common.none");
  if (field === "dueDate") return formatDate(value);
  if (field === "chairId") return i18n.t("sync.value.member");
  const isChoice = field === "status" || field === "outcome";
  return isChoice && isKeyOf(sync.value.choice, value)
    ? i18n.t(`sync.value.choice.${value}`)
    : value;
}

/** One line for each field that users know by name, which leaves out the ids. */
function formatFields(values: Values): string[] {
  return Object.entries(values).flatMap(([field, value]) =>
    isKeyOf(sync.field, field)
      ? i18n.t("sync.item.withLabel", {
          title: i18n.t(`sync.field.${field}`),
          label: formatValue(field, value),
        })
      : [],
  );
}

function formatGivenFields({ text, ...values }: Values): string[] {
  const isGiven = (value: unknown): boolean => Boolean(Array.isArray(value) ? value.length : value);
  return formatFields(
    Object.fromEntries(Object.entries(values).filter(([, value]) => isGiven(value))),
  );
}

function formatMark({ present, role }: Pick<Attendance, "present" | "role">): string {
  if (!present) return i18n.t("sync.value.absent");
  if (role === null) return i18n.t("sync.value.present");
  return i18n.t("sync.value.presentAs", { role: i18n.t(`sync.value.role.${role}`) });
}

function formatMainLines({ type, data }: MutationInput): string[] {
  switch (type) {
    case "session.start":
      return [formatLongDate(data.date)];
    case "session.close":
      return [i18n.t("sync.value.presentCount", { count: data.expectedRegister.length })];
    case "session.cancel":
      return [];
    case "attendance.mark":
      return [formatMark(data)];
    case "question.answer":
      return [data.answer];
    case "question.park":
    case "recommendation.add":
    case "comment.add":
      return [data.text];
    default:
      return formatFields(data.changes);
  }
}

export function formatItemTitle(item: OutboxItem): string {
  if (item.kind === "photo") return i18n.t("sync.item.photo");
  const { type } = item.mutation;
  const title = i18n.t(type === "photo.update" ? "sync.item.photoUpdate" : `sync.item.${type}`);
  return item.targetLabel
    ? i18n.t("sync.item.withLabel", { title, label: item.targetLabel })
    : title;
}

export function formatItemOrigin(item: OutboxItem, today: string): string {
  const time = item.kind === "photo" ? item.photo.takenAt : item.mutation.occurredAt;
  return [item.studyTitle, formatDateTime(time, today)].filter(Boolean).join(" · ");
}

/** Everything that the author entered, one value to a line. */
export function formatItemText(item: OutboxItem): string {
  if (item.kind === "photo") {
    const { caption, ...fields } = item.photo;
    return [caption ?? i18n.t("sync.item.noCaption"), ...formatGivenFields(fields)].join("\n");
  }
  return [...formatMainLines(item.mutation), ...formatGivenFields(item.mutation.data)].join("\n");
}

/** The server's values for the fields that `mutation` sets, in the form of `formatItemText`. */
export function formatConflictingText({ data }: MutationInput, current: Values): string {
  const lines =
    "changes" in data
      ? formatFields(
          Object.fromEntries(Object.keys(data.changes).map((key) => [key, current[key]])),
        )
      : [formatMark(current as Attendance), ...formatGivenFields(current)];
  return lines.join("\n");
}

export function formatCause(error: OutboxError): string {
  return isKeyOf(sync.cause, error.code)
    ? i18n.t(`sync.cause.${error.code}`)
    : getErrorMessage(error);
}
