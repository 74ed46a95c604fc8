import path from "node:path";
import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config";
import { VIEWPORTS } from "../support/viewports";
import type { TourOptions } from "./tour";

/** Runs the screen tours at every window and text size, and saves their screenshots. */
export default defineConfig<TourOptions>({
  ...testConfig,
  globalSetup: "../support/globalSetup.ts",
  outputDir: path.join("..", testConfig.outputDir),
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    [1, 2].map((fontScale) => {
      const name = `${sizeName}-${fontScale * 100}`;
      const screenshotDirectory = path.join(import.meta.dirname, "../test-results/screens", name);
      return { name, use: { viewport, fontScale, screenshotDirectory } };
    }),
  ),
});
