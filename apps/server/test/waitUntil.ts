import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Promise<Value> | Value,
  timeoutMs = 90_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within timeoutMs ${timeoutMs}: ${getValue}`);
}
