import { Mutex } from "async-mutex";
import type { LockManager } from "../domain/LockManager";

/** Locks within one JavaScript context, which is all that a native app has. */
export function createProcessLockManager(): LockManager {
  const mutexByName = new Map<string, Mutex>();
  return {
    runExclusive(name, task) {
      const mutex = mutexByName.get(name) ?? new Mutex();
      mutexByName.set(name, mutex);
      return mutex.runExclusive(task);
    },
  };
}
