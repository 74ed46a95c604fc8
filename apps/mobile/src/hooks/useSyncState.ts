import { useSyncExternalStore } from "react";
import type { SyncState } from "../domain/StudyView";
import { useSyncEngine } from "./useSyncEngine";

/** Undefined for a synced record. Renders only when this record's state changes. */
export function useSyncState(studyId: string, recordId: string): SyncState | undefined {
  const { studyViews } = useSyncEngine();
  return useSyncExternalStore(studyViews.subscribe, () =>
    studyViews.getView(studyId)?.syncStateById.get(recordId),
  );
}
