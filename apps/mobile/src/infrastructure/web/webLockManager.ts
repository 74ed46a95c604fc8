import type { LockManager } from "../../domain/LockManager";
import { createProcessLockManager } from "../processLockManager";

export function createWebLockManager(): LockManager {
  // Web Locks need HTTPS or loopback. Without them two tabs may send the same item, which the
  // server recognises as a replay.
  if (!window.isSecureContext) return createProcessLockManager();
  return { runExclusive: async (name, task) => await navigator.locks.request(name, task) };
}
