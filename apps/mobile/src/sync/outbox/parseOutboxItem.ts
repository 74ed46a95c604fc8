import { getMutationTargetId } from "@hazroom/domain/mutations/references";
import { isObject, parseJsonObject } from "../../api/parseJsonObject";
import { OUTBOX_FORMAT_VERSION, type OutboxItem } from "../../domain/OutboxItem";

function hasStrings(value: unknown, ...fields: string[]): boolean {
  return isObject(value) && fields.every((field) => typeof value[field] === "string");
}

function isStatusReadable(status: unknown): boolean {
  if (!isObject(status)) return false;
  if (status.state === "confirmed") return typeof status.sequence === "number";
  return status.state === "rejected"
    ? hasStrings(status.error, "code")
    : status.state === "pending";
}

function isContentReadable(item: OutboxItem): boolean {
  if (item.kind === "photo") {
    return (
      hasStrings(item.photo, "id", "studyId", "workspaceId", "filePath", "sha256", "takenAt") &&
      typeof item.retryCount === "number"
    );
  }
  const { kind, mutation } = item;
  return (
    kind === "mutation" &&
    hasStrings(mutation, "type", "occurredAt") &&
    mutation.id === item.id &&
    isObject(mutation.data) &&
    typeof getMutationTargetId(mutation) === "string" &&
    (!mutation.type.endsWith(".update") ||
      ("changes" in mutation.data && isObject(mutation.data.changes)))
  );
}

/**
 * Returns null for text that this release cannot queue safely. The server validates a mutation's
 * data, and a rejection keeps the item.
 */
export function parseOutboxItem(text: string, id: string, authorId: string): OutboxItem | null {
  const item = parseJsonObject<OutboxItem>(text);
  const isReadable =
    item?.version === OUTBOX_FORMAT_VERSION &&
    item.id === id &&
    item.authorId === authorId &&
    Number.isSafeInteger(item.order) &&
    hasStrings(item, "studyId", "studyTitle") &&
    isStatusReadable(item.status) &&
    isContentReadable(item);
  return isReadable ? item : null;
}
