import { createContext, useContext } from "react";
import type { SyncEngine } from "../sync/syncEngine";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error("useSyncEngine must be called inside DataProvider");
  return engine;
}
