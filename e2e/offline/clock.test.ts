import { listEvents } from "@hazroom/server/test/fixtures";
import { useTestServer } from "@hazroom/server/test/testServer";
import { expect, it } from "vitest";
import { createDeviceFixture } from "./deviceFixture";
import { createParkInput } from "./mutationInputs";

const MINUTE_MS = 60_000;

const server = useTestServer();

it("warns only while the device's clock is over five minutes off", async () => {
  const { app, device, study } = await createDeviceFixture(server);
  const warningSigns = [];

  for (const offsetMinutes of [4, 6, -4, -6, 0]) {
    device.clockOffsetMs = offsetMinutes * MINUTE_MS;
    await app.enqueue(study.id, createParkInput(`At ${offsetMinutes}`));
    await app.drainOutbox();
    warningSigns.push(Math.sign(app.getState().ui.clockOffsetMinutes));
  }

  expect(warningSigns).toEqual([0, 1, 0, -1, 0]);
});

it("stamps queued work with the device's time, and its event with the time of receipt", async () => {
  const { app, device, study } = await createDeviceFixture(server);
  const receivedAt = new Date(Date.now() + 180 * MINUTE_MS);
  device.disconnect();
  await app.enqueue(study.id, createParkInput("Is PSV-101 sized for fire?"));
  const [{ raisedAt, number }] = app.getView(study.id).questions;

  server.setTime(receivedAt);
  device.reconnect();
  await app.drainOutbox();

  expect(number).toBeNull();
  expect((await listEvents(server, study.id)).at(-1)).toMatchObject({
    at: receivedAt.toISOString(),
    payload: { occurredAt: raisedAt, record: { raisedAt, number: 1 } },
  });
});
