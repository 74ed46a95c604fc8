import DataLoader from "dataloader";
import type { Database } from "./connection";

type Read<Key, Value> = (database: Database, key: Key) => Promise<Value>;

/**
 * Combines the reads of one event-loop turn into one call of `readAll`, which returns a value for
 * each distinct key. A read never joins a batch that has started, so no result is older than its
 * request. Every device in a room makes the same reads after each change.
 */
export function batchReads<Key, Value>(
  readAll: (database: Database, keys: readonly Key[]) => Promise<(Value | Promise<Value>)[]>,
): Read<Key, Value> {
  const loaders = new WeakMap<Database, DataLoader<Key, Value | Promise<Value>, string>>();

  function createLoader(database: Database): DataLoader<Key, Value | Promise<Value>, string> {
    const loader = new DataLoader<Key, Value | Promise<Value>, string>(
      (keys) => {
        loaders.delete(database);
        return readAll(database, keys);
      },
      {
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
        cacheKeyFn: (key) => JSON.stringify(key),
      },
    );
    loaders.set(database, loader);
    return loader;
  }

  return async (database, key) => (loaders.get(database) ?? createLoader(database)).load(key);
}

/** Runs `read` once for the equal keys of one event-loop turn. Callers must not modify the value. */
export function shareReads<Key, Value>(read: Read<Key, Value>): Read<Key, Value> {
  return batchReads((database, keys) => Promise.resolve(keys.map((key) => read(database, key))));
}
