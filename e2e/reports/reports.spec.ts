import { readFile } from "node:fs/promises";
import { openStudy, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";

async function openReports(page, { chair, study }) {
  await signIn(page, chair);
  await openStudy(page, study.title);
  await page.getByRole("button", { name: "Study menu" }).click();
  await page.getByRole("menuitem", { name: /report/i }).click();
}

test("a requested report is drawn in the viewer and downloads @phone", async ({
  page,
  workshop,
}) => {
  await openReports(page, workshop);
  await expect(page.getByText("No exports yet")).toBeVisible();

  await page.getByRole("button", { name: "Request PDF" }).click();
  await page.getByRole("button", { name: /^View the report/ }).click({ timeout: 90_000 });

  const viewer = page.frameLocator("iframe");
  await expect(viewer.getByRole("status")).toHaveText(/^Page 1 of \d+$/);
  const firstPage = viewer.locator('[data-page-number="1"]');
  await expect(firstPage).toContainText("HAZOP study report");
  // The cover's title panel is the theme's brown.
  const readPanelPixel = () =>
    firstPage
      .locator("canvas")
      .first()
      .evaluate((canvas) => [
        ...canvas.getContext("2d").getImageData(canvas.width * 0.06, canvas.height * 0.25, 1, 1)
          .data,
      ]);
  await expect.poll(readPanelPixel).toEqual([82, 70, 70, 255]);

  const pendingDownload = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download", exact: true }).click();
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/^Condensate stabiliser revamp [\d-]{10}\.pdf$/);
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("a lapsed workspace gets the plan notice and no export", async ({ page, api, workshop }) => {
  await api.setSubscription(workshop.workspace.id, {
    plan: "professional",
    subscriptionStatus: "canceled",
  });
  await openReports(page, workshop);

  await page.getByRole("button", { name: "Request PDF" }).click();

  await expect(page.getByRole("dialog").getByRole("button", { name: "See plan" })).toBeVisible();
  expect(await workshop.chair.request("GET", `/studies/${workshop.study.id}/exports`)).toEqual({
    exports: [],
  });
});

test("an export ends ready after the server is killed", async ({
  server,
  workshop: { chair, study },
}) => {
  const { id } = await chair.request("POST", `/studies/${study.id}/exports`, {});

  await server.restart();

  await expect
    .poll(async () => (await chair.request("GET", `/exports/${id}`)).state, { timeout: 100_000 })
    .toBe("ready");
});
