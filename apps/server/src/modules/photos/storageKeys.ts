/**
 * Each upload attempt has its own key, so an attempt that is refused or turns out to be a replay
 * can delete its files without touching those of a concurrent attempt.
 */
export function getPhotoKey(studyId: string, uploadId: string): string {
  return `studies/${studyId}/photos/${uploadId}.jpg`;
}

export function getThumbnailKey(storageKey: string): string {
  return storageKey.replace(/\.jpg$/, ".thumbnail.jpg");
}
