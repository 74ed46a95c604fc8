import { applyMutation } from "@hazroom/domain/mutations/applyMutation";
import { createStudyLookup, type Member } from "@hazroom/domain/mutations/studyLookup";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { OutboxItem, PhotoItem } from "../domain/OutboxItem";
import type { StudyView, SyncState } from "../domain/StudyView";
import { mergeRecords } from "./cache/mergeChanges";
import { isConfirmedUpTo } from "./outbox/confirmedItems";
import { getItemTargetId } from "./outbox/itemRelations";

export type MutationAuthor = { actor: Member; members: readonly Member[] };

function createQueuedPhoto({ photo, status }: PhotoItem, actor: Member): Photo {
  const { workspaceId, filePath, ...fields } = photo;
  return {
    ...fields,
    lastSequence: 0,
    number: null,
    storageKey: "",
    thumbnailSha256: null,
    uploadState: status.state === "rejected" ? "failed" : "queued",
    takenBy: actor.userId,
    takenByName: actor.displayName,
    withdrawReason: null,
    redactReason: null,
  };
}

/**
 * Shows `items` in `base` by running the server's own rules. A mutation that they reject changes
 * nothing: either `base` already holds its effect, or the server will reject it too.
 */
export function applyOutbox(
  base: StudySnapshot & Partial<StudyView>,
  items: readonly OutboxItem[],
  { actor, members }: MutationAuthor,
): StudyView {
  const syncStateById = new Map<string, SyncState>(base.syncStateById);
  const uploadedPhotoIds = new Set(
    items.some(({ kind }) => kind === "photo") ? base.photos.map(({ id }) => id) : [],
  );
  const unsyncedItems = items.filter(
    (item) => !isConfirmedUpTo(item, base.sequence) && !uploadedPhotoIds.has(item.id),
  );
  const photos = mergeRecords(
    base.photos,
    unsyncedItems.flatMap((item) => (item.kind === "photo" ? createQueuedPhoto(item, actor) : [])),
  );

  const lookup = createStudyLookup({ ...base, photos }, members);
  for (const item of unsyncedItems) {
    const isRejected = item.status.state === "rejected";
    syncStateById.set(getItemTargetId(item), isRejected ? "rejected" : "pending");
    if (item.kind === "photo" || isRejected) continue;
    const outcome = applyMutation(lookup, actor, item.mutation);
    if (outcome.status === "applied") lookup.addChanges(outcome.changes);
  }
  return { ...base, photos, ...lookup.getChangedCollections(), syncStateById };
}
