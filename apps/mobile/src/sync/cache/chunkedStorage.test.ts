import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createMemoryStorage, type MemoryStorage } from "../../../test/sync/memoryStorage";
import { createProcessLockManager } from "../../infrastructure/processLockManager";
import { createChunkedStorage } from "./chunkedStorage";

const ANDROID_ROW_BYTES = 2_000_000;
const OLD_VALUE = "a".repeat(1_200_000);
const NEW_VALUE = "b".repeat(1_200_000);

function openStorage(storage: MemoryStorage) {
  return createChunkedStorage({
    storage,
    lockManager: createProcessLockManager(),
    generateId: randomUUID,
  });
}

it.each([
  ["three-byte characters", "安".repeat(1_500_000)],
  ["surrogate pairs across each boundary", `x${"🔥".repeat(600_000)}`],
])("stores %s in rows that Android can read", async (_name, value) => {
  const storage = createMemoryStorage();
  await openStorage(storage).setItem("study", value);

  for (const [key, row] of storage.valueByKey) {
    expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_BYTES);
    storage.valueByKey.set(key, Buffer.from(row).toString());
  }
  expect((await openStorage(storage).getItem("study")) === value).toBe(true);
});

it.each([0, 1, 2, 3])(
  "keeps the old value if the app is killed after %i writes",
  async (writeCount) => {
    const storage = createMemoryStorage();
    await openStorage(storage).setItem("study", OLD_VALUE);
    let remainingCount = writeCount;
    await new Promise<void>((resolve) => {
      const setItems: MemoryStorage["setItems"] = (entries) =>
        (remainingCount -= 1) < 0 ? new Promise(() => resolve()) : storage.setItems(entries);
      void openStorage({ ...storage, setItems }).setItem("study", NEW_VALUE);
    });

    expect((await openStorage(storage).getItem("study")) === OLD_VALUE).toBe(true);
    await openStorage(storage).setItem("study", "small");
    expect([...storage.valueByKey.keys()]).toEqual(["study"]);
  },
);

it("keeps the old value and frees the new chunks when storage fills up", async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = openStorage(storage);
  await chunkedStorage.setItem("study", OLD_VALUE);
  const usedLength = storage.getUsedLength();
  storage.capacity = usedLength + 700_000;

  await expect(chunkedStorage.setItem("study", NEW_VALUE)).rejects.toThrow("SQLITE_FULL");

  expect((await chunkedStorage.getItem("study")) === OLD_VALUE).toBe(true);
  expect(storage.getUsedLength()).toBe(usedLength);
});

it("returns null for a value that has lost a chunk, and removes what is left", async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = openStorage(storage);
  await chunkedStorage.setItem("study", OLD_VALUE);
  await storage.removeItems((await storage.getKeys("study#")).slice(0, 1));

  expect(await chunkedStorage.getItem("study")).toBeNull();
  await chunkedStorage.removeItem("study");
  expect(storage.valueByKey.size).toBe(0);
});
