import type { DraftStore } from "../sync/draftStore";
import { useSyncEngine } from "./useSyncEngine";

export function useDraftStore(): DraftStore {
  return useSyncEngine().drafts;
}
