import type { Locator, Page } from "@playwright/test";
import { test as baseTest } from "../support/fixtures";
import { type FaultProxy, startFaultProxy } from "./faultProxy";

/** Serves the app and its API through a fault proxy. */
export const test = baseTest.extend<{ faultProxy: FaultProxy }>({
  faultProxy: async ({ server }, use) => {
    const proxy = await startFaultProxy(server.url);
    await use(proxy);
    proxy.close();
  },
  baseURL: ({ faultProxy }, use) => use(faultProxy.url),
});

export function getBanner(page: Page): Locator {
  return page.getByRole("button", {
    name: /^(You’re offline|Not everything synced|Which should stand|Syncing)/,
  });
}

/** Makes the app retry now, as returning to it does, so that a test does not sit out a backoff. */
export function emitForeground(page: Page): Promise<boolean> {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export function listStorageKeys(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("hazroom-storage");
        opening.onsuccess = () => {
          const reading = opening.result.transaction("entries").objectStore("entries").getAllKeys();
          reading.onsuccess = () => resolve(reading.result);
        };
      }),
  );
}
