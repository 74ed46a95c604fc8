/** The common prefix of a photo's files, including any that an interrupted attempt left behind. */
export function getPhotoKeyPrefix(studyId: string, photoId: string): string {
  return `studies/${studyId}/photos/${photoId}.`;
}

/**
 * Each upload attempt has its own key, so an attempt that is refused or turns out to be a replay
 * can delete its files without touching those of a concurrent attempt.
 */
export function getPhotoKey(studyId: string, photoId: string, attemptId: string): string {
  return `${getPhotoKeyPrefix(studyId, photoId)}${attemptId}.jpg`;
}

export function getThumbnailKey(storageKey: string): string {
  return storageKey.replace(/\.jpg$/, ".thumbnail.jpg");
}
