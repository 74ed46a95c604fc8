import { useEffect } from "react";
import { showToast } from "../../components/toast";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { subscribeToSyncNotices } from "./syncNotices";

export function SyncNotifier(): null {
  const engine = useSyncEngine();
  useEffect(() => subscribeToSyncNotices(engine, showToast), [engine]);
  return null;
}
