import type { Page } from "@playwright/test";
import { VIEWPORTS } from "./viewports";

/** Writes `<pathPrefix>-<size>-<scheme>.png` for each size and colour scheme. */
export async function captureVariants(page: Page, pathPrefix: string, viewports = VIEWPORTS) {
  const initialViewport = page.viewportSize();
  for (const [sizeName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      // Lists measure themselves over several frames, and no event marks the end.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `${pathPrefix}-${sizeName}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(initialViewport);
}
