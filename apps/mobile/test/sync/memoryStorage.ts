import type { KeyValueStorage } from "../../src/domain/KeyValueStorage";

export type MemoryStorage = KeyValueStorage & {
  valueByKey: Map<string, string>;
  /** A write that would take the total length of the values past it fails as a whole. */
  capacity: number;
  getUsedLength: () => number;
};

function sumLengths(values: Iterable<string>): number {
  return [...values].reduce((total, value) => total + value.length, 0);
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const valueByKey = new Map(entries);
  const storage: MemoryStorage = {
    valueByKey,
    capacity: Infinity,
    getUsedLength: () => sumLengths(valueByKey.values()),
    getKeys: async (prefix) =>
      [...valueByKey.keys()].filter((key) => key.startsWith(prefix)).sort(),
    getItems: async (keys) => keys.map((key) => valueByKey.get(key) ?? null),
    async setItems(newEntries) {
      if (
        storage.capacity !== Infinity &&
        sumLengths(new Map([...valueByKey, ...newEntries]).values()) > storage.capacity
      ) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      for (const [key, value] of newEntries) valueByKey.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) valueByKey.delete(key);
    },
  };
  return storage;
}
