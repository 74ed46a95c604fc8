export type StorageEntry = [key: string, value: string];

/** Durable text storage on the device. A write resolves once it would survive a restart. */
export type KeyValueStorage = {
  getKeys: (prefix: string) => Promise<string[]>;
  /** Returns the values in the order of `keys`, with null for an absent key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItems: (entries: readonly StorageEntry[]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
};

/** A write that failed although every cached study had been evicted. */
export class StorageError extends Error {
  readonly code = "storage_full";

  constructor(cause: unknown) {
    super("Device storage refused a write", { cause });
    this.name = "StorageError";
  }
}
