import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config";
import { VIEWPORTS } from "../support/viewports";

const LOCAL_HOUR = 10;

// The sample's times are relative to now, so both sides use a zone in which it is mid-morning.
// An Etc zone names its hours behind UTC. The variable fixes the choice for the worker processes.
const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
process.env.HAZROOM_GUIDE_TIME_ZONE ??= `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
process.env.TZ = process.env.HAZROOM_GUIDE_TIME_ZONE;

export default defineConfig({
  testMatch: "captureScreenshots.ts",
  globalSetup: "../support/globalSetup.ts",
  outputDir: "../test-results/guide",
  timeout: 300_000,
  expect: testConfig.expect,
  reporter: "list",
  use: {
    ...testConfig.use,
    timezoneId: process.env.TZ,
    viewport: VIEWPORTS.tablet,
    deviceScaleFactor: 1.25,
  },
});
