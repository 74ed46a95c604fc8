import { setTimeout as delay } from "node:timers/promises";
import { DomainError } from "@hazroom/domain/errors";
import type { Study } from "@hazroom/domain/schemas/study";
import type { OutboxItem } from "@hazroom/mobile/src/domain/OutboxItem";
import {
  addMember,
  createStudy,
  createStudyFixture,
  type TestUser,
} from "@hazroom/server/test/fixtures";
import type { TestServer } from "@hazroom/server/test/startTestServer";
import {
  dropRequest,
  forwardRequest,
  type Interceptor,
  loseResponse,
  MUTATIONS_URL,
  respondWith,
} from "../offline/faultProxy";
import { createTestDevice, type TestDevice } from "../offline/testDevice";
import { checkClient, checkLog, checkVisibility, createTally, type Tally } from "./invariants";
import { createRandom, type Random } from "./random";
import { pickMutation } from "./randomWork";

const CLIENT_COUNT = 3;
const STEP_COUNT = 60;
const DAY_MS = 86_400_000;

/** A bug planted outside the product: on the device's side of the faults, or on the server's. */
export type Defects = {
  createClientDefect?: (device: TestDevice) => Interceptor;
  createServerDefect?: () => Interceptor;
};

export type Client = Awaited<ReturnType<typeof createClient>>;

async function createClient(server: TestServer, user: TestUser, studies: Study[]) {
  const device = await createTestDevice(server.url);
  /** Every item that the app has shown as saved. */
  const savedItemById = new Map<string, OutboxItem>();
  /** Items that were rejected at least once, and from then on held nothing back. */
  const onceRejectedIds = new Set<string>();

  async function startApp() {
    const app = await device.startApp();
    const recordItems = () => {
      for (const item of app.listItems()) savedItemById.set(item.id, item);
      for (const item of app.listItems("rejected")) onceRejectedIds.add(item.id);
    };
    recordItems();
    app.engine.store.subscribe(recordItems);
    if (!app.getState().auth.user) await app.signIn(user, studies[0]!.workspaceId);
    for (const { id } of studies) app.observeStudy(id);
    return app;
  }

  return {
    device,
    savedItemById,
    onceRejectedIds,
    startApp,
    app: await startApp(),
    isOffline: false,
  };
}

function createFaults(
  client: Client,
  random: Random,
  tally: Tally,
  deliveries: Promise<unknown>[],
  defects: Defects,
): Interceptor {
  const clientDefect = defects.createClientDefect?.(client.device) ?? forwardRequest;
  const serverDefect = defects.createServerDefect?.() ?? forwardRequest;
  const delayRandomly = () => delay(random.pickInteger(0, 100));
  const deliverLate: Interceptor = (request, forward) => {
    deliveries.push(Promise.allSettled([delayRandomly().then(() => forward(request))]));
    return null;
  };
  const faults: Interceptor[] = [
    dropRequest,
    loseResponse,
    loseResponse,
    deliverLate,
    (request, forward) => deliverLate(request, forward) ?? forward(request),
    (request, forward) => forward(request).finally(delayRandomly),
    respondWith(200, "<h1>Guest Wi-Fi</h1>"),
    respondWith(502, "<h1>Bad gateway</h1>"),
  ];

  return (clientRequest, forward) => {
    async function deliver(request: typeof clientRequest) {
      const delivery = Promise.resolve(serverDefect(request, forward));
      deliveries.push(Promise.allSettled([delivery]));
      const response = (await delivery)!;
      const results = MUTATIONS_URL.test(request.url)
        ? JSON.parse(String(response.body)).results
        : [];
      for (const { id, status } of results)
        if (status === "rejected") client.onceRejectedIds.add(id);
      return response;
    }
    const faultPercent = clientRequest.method === "POST" ? 40 : 10;
    const fault =
      random.pickInteger(1, 100) <= faultPercent ? random.pickItem(faults)! : forwardRequest;
    if (fault !== forwardRequest) tally.activity.faults += 1;
    return clientDefect(clientRequest, async (request) => (await fault(request, deliver))!);
  };
}

/** A live update can arrive between the choice of a mutation and its save, which is then refused. */
function ignoreDomainError(error: unknown) {
  if (!(error instanceof DomainError)) throw error;
}

async function takeStep(
  client: Client,
  study: Study,
  faults: Interceptor,
  random: Random,
  tally: Tally,
) {
  const { device } = client;
  if (client.app.isKilled()) {
    client.app = await client.startApp();
    tally.activity.restarts += 1;
  }
  const { app } = client;
  const view = app.getView(study.id);
  if (view) checkVisibility(client, view, tally);

  const percent = random.pickInteger(1, 100);
  if (percent <= (client.isOffline ? 25 : 8)) {
    client.isOffline = !client.isOffline;
    if (client.isOffline) return device.disconnect();
    device.proxy.intercept(faults);
    device.emitLinkChange(true);
  } else if (percent <= 72) {
    if (view)
      await app.runUnlessKilled(
        app.enqueue(study.id, pickMutation(view, random)).catch(ignoreDomainError),
      );
  } else if (percent <= 80) {
    await app.runUnlessKilled(app.capturePhoto(study));
  } else if (percent <= 88) {
    device.scheduleKill(random.pickInteger(0, 12));
  } else if (percent <= 94) {
    device.clockOffsetMs = random.pickInteger(-DAY_MS, DAY_MS);
  } else {
    device.emitForeground();
  }
}

/**
 * Runs devices against `server` under faults, ends the faults, and adds the outcome to `tally`.
 * `seed` fixes the sequence of choices. The timing of real sockets still varies between runs.
 */
export async function runSimulation(
  server: TestServer,
  seed: number,
  tally = createTally(),
  defects: Defects = {},
) {
  const random = createRandom(seed);
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const studies = [study, await createStudy(admin, workspaceId)];
  const deliveries: Promise<unknown>[] = [];
  const faultsByClient = new Map<Client, Interceptor>();

  try {
    while (faultsByClient.size < CLIENT_COUNT) {
      const client = await createClient(
        server,
        await addMember(server, workspaceId, { role: "admin" }),
        studies,
      );
      await Promise.all(studies.map(({ id }) => client.app.storeStudy(id)));
      const faultRandom = createRandom(random.pickInteger(0, 2 ** 30));
      faultsByClient.set(client, createFaults(client, faultRandom, tally, deliveries, defects));
    }
    for (const [client, faults] of faultsByClient) client.device.proxy.intercept(faults);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const [client, faults] = random.pickItem([...faultsByClient])!;
      await takeStep(client, random.pickItem([study, study, ...studies])!, faults, random, tally);
      await delay(random.pickInteger(0, 30));
    }

    const clients = [...faultsByClient.keys()];
    for (const client of clients) {
      client.device.scheduleKill(Infinity);
      if (client.app.isKilled()) client.app = await client.startApp();
      client.device.reconnect();
      client.device.emitForeground();
    }
    for (const { app } of clients) {
      await app.drainOutbox();
      for (const { id, kind } of app.listItems("rejected")) {
        if (kind === "photo") await app.getScope().retryItem(id);
      }
      await app.drainOutbox();
    }
    await Promise.all(deliveries);

    for (const checkedStudy of studies) {
      const serverState = await checkLog(server, checkedStudy, clients, tally);
      for (const client of clients) await checkClient(client, serverState, tally);
    }
    return tally;
  } finally {
    for (const client of faultsByClient.keys()) client.device.close();
  }
}
