import { getMutationTargetId, listReferencedIds } from "@hazroom/domain/mutations/references";
import type { MutationChange } from "@hazroom/domain/mutations/studyLookup";
import type { OutboxError, OutboxItem } from "../../domain/OutboxItem";

/** Causes that lie in the study or the membership, and so end for all their items together. */
const SHARED_CAUSES: OutboxError["code"][] = ["study_archived", "not_found", "forbidden"];

export type ItemRecordType = MutationChange["recordType"];

export function getItemRecordType(item: OutboxItem): ItemRecordType {
  return item.kind === "photo" ? "photo" : (item.mutation.type.split(".")[0] as ItemRecordType);
}

/** The id of the record that `item` creates or changes. */
export function getItemTargetId(item: OutboxItem): string {
  return item.kind === "photo" ? item.id : getMutationTargetId(item.mutation);
}

export function getItemError({ status }: OutboxItem): OutboxError | null {
  return status.state === "rejected" ? status.error : null;
}

function dependsOnItem(item: OutboxItem, earlierItem: OutboxItem): boolean {
  if (item.kind === "photo") return false;
  const { mutation } = item;
  // A close confirms the whole register, so it depends on every mark of its session.
  if (mutation.type === "session.close" && earlierItem.kind === "mutation") {
    const { type, data } = earlierItem.mutation;
    if (type === "attendance.mark") return data.sessionId === mutation.data.sessionId;
  }
  return listReferencedIds(mutation).includes(getItemTargetId(earlierItem));
}

/** Returns `retriedItem` and the items that were rejected because of it or along with it. */
export function listItemsToRetry(
  items: readonly OutboxItem[],
  retriedItem: OutboxItem,
): OutboxItem[] {
  const retriedCode = getItemError(retriedItem)?.code;
  const selectedItems: OutboxItem[] = [];
  for (const item of items) {
    const code = getItemError(item)?.code;
    if (code === undefined || item.studyId !== retriedItem.studyId) continue;
    if (
      item.id === retriedItem.id ||
      (code === retriedCode && SHARED_CAUSES.includes(code)) ||
      selectedItems.some((earlierItem) => dependsOnItem(item, earlierItem))
    ) {
      selectedItems.push(item);
    }
  }
  return selectedItems;
}
