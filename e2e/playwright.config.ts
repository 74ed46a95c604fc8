import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import type { TourOptions } from "./screens/tour";
import { getChromiumLaunchOptions } from "./support/chromium";
import { VIEWPORTS } from "./support/viewports";

const REFERENCE_SPECS = "**/*.reference.spec.ts";

export default defineConfig<TourOptions>({
  testMatch: "**/*.spec.ts",
  globalSetup: "./support/globalSetup.ts",
  // Playwright empties this directory at start, so concurrent runs each need their own.
  outputDir: `test-results/${(process.env.HAZROOM_TEST_RUN_ID ??= String(Date.now()))}`,
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    locale: "en-GB",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    // Only the tests of an offline start need the service worker's precache.
    serviceWorkers: "block",
  },
  projects: [
    { name: "tablet", testIgnore: REFERENCE_SPECS, use: { viewport: VIEWPORTS.tablet } },
    {
      name: "phone",
      testIgnore: REFERENCE_SPECS,
      grep: /Acceptance check|@phone/,
      use: { viewport: VIEWPORTS.phone, hasTouch: true },
    },
    {
      name: "large-text",
      testMatch: "screens/*.spec.ts",
      use: { viewport: VIEWPORTS.smallPhone, colorScheme: "dark", fontScale: 2 },
    },
    { name: "reference", testMatch: REFERENCE_SPECS, use: { viewport: VIEWPORTS.tablet } },
  ],
});
