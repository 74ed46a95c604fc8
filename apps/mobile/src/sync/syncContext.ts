import type { QueryClient } from "@tanstack/react-query";
import type { SyncDependencies } from "../domain/SyncDependencies";
import type { AppStore } from "../redux/store";
import type { CacheEvictor } from "./cache/cacheEvictor";
import type { ChunkedStorage } from "./cache/chunkedStorage";
import type { ConnectionMonitor } from "./connectionMonitor";
import type { CheckpointStore } from "./integrity/checkpointStore";

/** The parts that live as long as the app does. */
export type SyncContext = SyncDependencies & {
  store: AppStore;
  queryClient: QueryClient;
  cacheEvictor: CacheEvictor;
  checkpointStore: CheckpointStore;
  chunkedStorage: ChunkedStorage;
  connectionMonitor: ConnectionMonitor;
};

/** One user with one token. Work that finishes after `signal` aborts must publish nothing. */
export type UserContext = SyncContext & {
  userId: string;
  /** Null if the token had already expired when the app started. */
  token: string | null;
  signal: AbortSignal;
};

/** Runs each of `cleanups` when `signal` aborts. */
export function addAbortListeners(signal: AbortSignal, ...cleanups: (() => void)[]): void {
  signal.addEventListener("abort", () => cleanups.forEach((cleanup) => cleanup()));
}
