import { setImmediate as waitForNextTurn } from "node:timers/promises";
import { expect, it, vi } from "vitest";
import { batchReads, shareReads } from "./batchedRead";
import type { Database } from "./connection";

const database = {} as Database;

it("reads the distinct keys of one turn together, and each database apart", async () => {
  const readAll = vi.fn(async (_database: Database, keys: readonly number[]) =>
    keys.map((key) => key * 10),
  );
  const read = batchReads(readAll);

  const values = await Promise.all([
    read(database, 1),
    read(database, 2),
    read(database, 1),
    read({} as Database, 3),
  ]);

  expect(values).toEqual([10, 20, 10, 30]);
  expect(readAll.mock.calls.map(([, keys]) => keys)).toEqual([[1, 2], [3]]);
});

it("never answers with a read that started before the request", async () => {
  let version = 1;
  const read = shareReads(async () => {
    const readVersion = version;
    while (version === 1) await waitForNextTurn();
    return readVersion;
  });

  const earlierRead = read(database, "key");
  await waitForNextTurn();
  version = 2;

  expect(await Promise.all([earlierRead, read(database, "key")])).toEqual([1, 2]);
});

it("fails only the callers of a failing key", async () => {
  const read = shareReads(async (_database, key: string) => JSON.parse(key));

  const results = await Promise.allSettled([read(database, "{"), read(database, "1")]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: 1 }]);
});
