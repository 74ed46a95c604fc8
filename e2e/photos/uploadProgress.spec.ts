import type { Route } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { getTile, openPhotos, takePhoto } from "./photoActions";

test("a tile shows its upload in progress, while a later photo waits", async ({
  page,
  workshop: { chair, study },
}) => {
  const pausedRoutes: Route[] = [];
  await openPhotos(page, chair, study.title);
  await page.route("/studies/*/photos", (route) => pausedRoutes.push(route));

  await takePhoto(page, "Flange");
  await expect(getTile(page, "Flange")).toContainText(/Uploading \d+%/);
  await takePhoto(page, "Gauge");
  await expect(getTile(page, "Gauge")).toContainText("Pending sync");

  await page.route("/studies/*/photos", (route) => route.continue());
  await Promise.allSettled(pausedRoutes.map((route) => route.continue()));
  await expect(getTile(page, "Uploaded")).toHaveCount(2);
});
