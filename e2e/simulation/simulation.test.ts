import { randomUUID } from "node:crypto";
import { useTestServer } from "@hazroom/server/test/testServer";
import { expect, it } from "vitest";
import { type Interceptor, MUTATIONS_URL, restrictTo } from "../offline/faultProxy";
import type { TestDevice } from "../offline/testDevice";
import { createTally, type Tally } from "./invariants";
import { type Defects, runSimulation } from "./simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);
const MAX_SEEDS_PER_DEFECT = 30;

const server = useTestServer();

function listMutationIds(body: Buffer): string[] {
  return JSON.parse(String(body)).mutations.map(({ id }) => id);
}

/** Gives a replayed mutation a new id, so that the server treats it as if it checked no ids. */
function createReplayDefect(): Interceptor {
  const seenIds = new Set<string>();
  return restrictTo(MUTATIONS_URL, async (request, forward) => {
    const ids = listMutationIds(request.body);
    let text = String(request.body);
    for (const id of ids) {
      if (seenIds.has(id)) text = text.replace(id, randomUUID());
      seenIds.add(id);
    }
    const response = await forward({ ...request, body: Buffer.from(text) });
    const { results, sequence } = JSON.parse(String(response.body));
    const body = {
      sequence,
      results: results.map((result, index) => ({ ...result, id: ids[index] })),
    };
    return { ...response, body: Buffer.from(JSON.stringify(body)) };
  });
}

/** Deletes mutations from the device's storage as they are sent, before any confirmation. */
function createEarlyRemovalDefect({ storage }: TestDevice): Interceptor {
  return restrictTo(MUTATIONS_URL, async (request, forward) => {
    const ids = listMutationIds(request.body);
    const keys = await storage.getKeys("outbox/");
    const sentKeys = keys.filter((key) => ids.some((id) => key.endsWith(id)));
    await storage.removeItems([...sentKeys, "outbox-counter"]);
    return forward(request);
  });
}

async function countViolations(name: keyof Tally["violations"], defects: Defects) {
  const tally = createTally();
  for (let seed = 1; seed <= MAX_SEEDS_PER_DEFECT && tally.violations[name] === 0; seed += 1) {
    await runSimulation(server, seed, tally, defects);
  }
  return tally.violations[name];
}

it(
  `loses, duplicates and reorders nothing in ${SEED_COUNT} seeds`,
  { timeout: SEED_COUNT * 60_000 },
  async () => {
    const tally = createTally();
    const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index).values();
    async function runRemainingSeeds() {
      for (const seed of seeds) {
        const seedTally = await runSimulation(server, seed, {
          ...createTally(),
          activity: tally.activity,
        });
        expect.soft(seedTally, `seed ${seed}`).toEqual(tally);
      }
    }
    await Promise.all([runRemainingSeeds(), runRemainingSeeds()]);

    console.log(JSON.stringify(tally.activity));
    expect(tally.activity.items).toBeGreaterThan(SEED_COUNT * 10);
    expect(tally.activity.faults).toBeGreaterThan(SEED_COUNT);
  },
);

it("detects a server that does not recognise replays", async () => {
  expect(
    await countViolations("duplicated", { createServerDefect: createReplayDefect }),
  ).toBeGreaterThan(0);
});

it("detects a device that removes items before they are confirmed", async () => {
  expect(
    await countViolations("lost", { createClientDefect: createEarlyRemovalDefect }),
  ).toBeGreaterThan(0);
});
