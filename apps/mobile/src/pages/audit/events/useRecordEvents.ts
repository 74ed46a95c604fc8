import { useEventPages } from "./eventQueries";

const PAGE_SIZE = 10;

/** A record's events, newest first. A record that has not synced has `lastSequence` 0 and none. */
export function useRecordEvents(
  studyId: string,
  targetId: string,
  lastSequence: number,
): ReturnType<typeof useEventPages> {
  const query = { targetId, includeRegister: true, limit: PAGE_SIZE };
  return useEventPages({ kind: "study", id: studyId }, query, lastSequence > 0);
}
