import { use } from "react";
import { IsScreenVisibleContext } from "../../../components/screenContexts";
import { useEventPages } from "./eventQueries";

const PAGE_SIZE = 10;

/** A record's events, newest first. A record that has not synced has `lastSequence` 0 and none. */
export function useRecordEvents(
  studyId: string,
  targetId: string,
  lastSequence: number,
): ReturnType<typeof useEventPages> {
  const query = { targetId, includeRegister: true, limit: PAGE_SIZE };
  // Every change to the study invalidates the query, so a hidden screen refetches only on return.
  const isEnabled = use(IsScreenVisibleContext) && lastSequence > 0;
  return useEventPages({ kind: "study", id: studyId }, query, isEnabled);
}
