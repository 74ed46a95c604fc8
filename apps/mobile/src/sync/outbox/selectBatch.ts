import { MAX_MUTATIONS_PER_REQUEST } from "@hazroom/domain/limits";
import { getMutationTargetId, listIdsOfKind } from "@hazroom/domain/mutations/references";
import type { MutationItem, OutboxItem } from "../../domain/OutboxItem";

/** Leaves room for the request's own brackets under 256 kB. */
const MAX_BATCH_BYTES = 255_000;

/**
 * Returns the oldest pending mutations of one study. A mutation that names a photo still in the
 * queue waits for it, with the later changes to the same record, so that an upload never delays
 * the register.
 */
export function selectBatch(pendingItems: readonly OutboxItem[]): MutationItem[] {
  const queuedPhotoIds = new Set(
    pendingItems.filter(({ kind }) => kind === "photo").map(({ id }) => id),
  );
  const deferredTargetIds = new Set<string>();
  const encoder = new TextEncoder();
  const batch: MutationItem[] = [];
  let byteCount = 0;

  for (const item of pendingItems) {
    if (item.kind !== "mutation" || item.studyId !== (batch[0] ?? item).studyId) continue;
    const targetId = getMutationTargetId(item.mutation);
    if (listIdsOfKind([item.mutation], "photo").some((id) => queuedPhotoIds.has(id))) {
      deferredTargetIds.add(targetId);
    }
    if (deferredTargetIds.has(targetId)) continue;

    byteCount += encoder.encode(JSON.stringify(item.mutation)).length + 1;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    if (batch.push(item) === MAX_MUTATIONS_PER_REQUEST) break;
  }
  return batch;
}
