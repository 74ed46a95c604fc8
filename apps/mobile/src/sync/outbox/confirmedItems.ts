import type { Photo } from "@hazroom/domain/schemas/photo";
import type { OutboxItem, PhotoItem } from "../../domain/OutboxItem";
import type { CachedStudy } from "../../domain/StudyView";
import type { UserContext } from "../syncContext";
import type { OutboxRepository } from "./outboxRepository";

export function isConfirmedUpTo({ status }: OutboxItem, sequence: number): boolean {
  return status.state === "confirmed" && status.sequence <= sequence;
}

function findUploadedPhoto(study: CachedStudy, { photo }: PhotoItem): Photo | undefined {
  return study.photos.find(({ id, sha256 }) => id === photo.id && sha256 === photo.sha256);
}

/** Removes the items that `study` holds, including a photo whose every response was lost. */
export async function removeCachedItems(
  { fileStore, imageCache }: UserContext,
  outbox: OutboxRepository,
  study: CachedStudy,
): Promise<void> {
  const cachedIds: string[] = [];
  for (const item of outbox.getItems()) {
    if (item.studyId !== study.study.id) continue;
    const uploadedPhoto = item.kind === "photo" ? findUploadedPhoto(study, item) : undefined;
    if (!uploadedPhoto && !isConfirmedUpTo(item, study.sequence)) continue;

    if (item.kind === "photo") {
      const { id: imageId, workspaceId, filePath } = item.photo;
      if (uploadedPhoto?.redactReason) await fileStore.deleteFile(filePath);
      else await imageCache.adoptFile({ workspaceId, imageId }, filePath);
    }
    cachedIds.push(item.id);
  }
  if (cachedIds.length > 0) await outbox.removeItems(cachedIds);
}

/** Removes the confirmed items of a study that the user can no longer read, and so cannot cache. */
export async function removeUncacheableItems(
  { fileStore }: UserContext,
  outbox: OutboxRepository,
  studyId: string,
): Promise<void> {
  const items = outbox
    .getItems()
    .filter((item) => item.studyId === studyId && item.status.state === "confirmed");
  for (const item of items) {
    if (item.kind === "photo") await fileStore.deleteFile(item.photo.filePath);
  }
  await outbox.removeItems(items.map(({ id }) => id));
}

/**
 * Queues again what the server had confirmed before a fetch, if that fetch found a shorter or a
 * different log. Whatever the server still has, it recognises as a replay.
 */
export async function requeueLostItems(
  outbox: OutboxRepository,
  itemsBeforeFetch: readonly OutboxItem[],
  previousStudy: CachedStudy | undefined,
  study: CachedStudy,
): Promise<void> {
  const isSameHistory = (previousStudy ?? study).epoch === study.epoch;
  const lostIds = new Set(
    itemsBeforeFetch
      .filter((item) => item.studyId === study.study.id && item.status.state === "confirmed")
      .filter((item) => !isSameHistory || !isConfirmedUpTo(item, study.sequence))
      .map(({ id }) => id),
  );
  if (lostIds.size === 0) return;
  await outbox.recordDelivery((id) =>
    lostIds.has(id) ? { status: { state: "pending" } } : undefined,
  );
}
