import path from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { verifyRecord } from "../audit/auditActions";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { PROJECT_DIRECTORY } from "../support/webBuild";
import { getButton, getListRow } from "../workshop/workshopActions";

/** Writes `docs/images/<name>.webp` once `loadedText` is shown and the screen has stopped changing. */
async function captureImage(page: Page, name: string, loadedText: string) {
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  let screenshot: Buffer = Buffer.alloc(0);
  async function isScreenStable() {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    return screenshot.equals(previousScreenshot);
  }
  await expect.poll(isScreenStable, { intervals: [1500] }).toBe(true);
  await sharp(screenshot)
    .webp({ quality: 78 })
    .toFile(path.join(PROJECT_DIRECTORY, "docs/images", `${name}.webp`));
}

test("captures the images of the guide from the sample workspace", async ({ page, sample }) => {
  await signIn(page, sample.chair);
  await captureImage(page, "studies", "Session 6 is open");
  await openTab(page, "Settings");
  await captureImage(page, "settings", "Tomas Lindqvist");

  await openTab(page, "Studies");
  await openStudy(page, sample.study.title);
  await captureImage(page, "register", "Session 6 register");
  await openTab(page, "Parked");
  await captureImage(page, "questions", "Photos of this node");
  await openTab(page, "Suggestions");
  await captureImage(page, "suggestions", "model confidence");
  await openTab(page, "Recommendations");
  await getListRow(page, "Recommendations", "PSV-204").click();
  await captureImage(page, "recommendations", "Since");
  await openTab(page, "Photos");
  await captureImage(page, "photos", "No check valve");

  await getButton(page, "Audit trail").click();
  await verifyRecord(page, "Record verified");
  await captureImage(page, "audit-trail", "Record verified");
});
