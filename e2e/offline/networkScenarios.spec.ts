import { expect } from "@playwright/test";
import { getTile, takePhoto } from "../photos/photoActions";
import { openStudy, openTab, signIn } from "../support/app";
import { getButton, openStudyTab, parkQuestion } from "../workshop/workshopActions";
import {
  dropRequest,
  loseResponse,
  MUTATIONS_URL,
  PHOTOS_URL,
  respondWith,
  restrictTo,
} from "./faultProxy";
import { emitForeground, getBanner, listStorageKeys, test } from "./proxyFixture";
import { CHAIR_NAME, getQuestionRow, listLoggedTexts } from "./scenarioActions";

const WRITE_URL = /\/(mutations|photos)$/;

test("Scenario 1: the server commits and the response is lost", async ({
  page,
  api,
  faultProxy,
  workshop,
}) => {
  await openStudyTab(page, workshop.chair, workshop.study, "Parked");
  faultProxy.intercept(restrictTo(MUTATIONS_URL, loseResponse), { blocksWebSockets: true });

  await parkQuestion(page, "Is PSV-101 sized for fire?", CHAIR_NAME);
  await expect.poll(() => faultProxy.listRequests(MUTATIONS_URL).length).toBeGreaterThan(1);
  await expect(getQuestionRow(page, "sized for fire")).toContainText("Pending sync");
  faultProxy.intercept();
  await emitForeground(page);

  await expect(getQuestionRow(page, "sized for fire")).not.toContainText("Pending sync");
  expect(await listLoggedTexts(api, workshop)).toEqual(["Is PSV-101 sized for fire?"]);
});

test("Scenario 2: the app is killed while it sends", async ({
  page,
  context,
  api,
  faultProxy,
  workshop,
}) => {
  await openStudyTab(page, workshop.chair, workshop.study, "Parked");
  faultProxy.intercept(
    restrictTo(WRITE_URL, async (request, forward) => {
      if (MUTATIONS_URL.test(request.url)) await forward(request);
      return new Promise(() => {});
    }),
  );
  await parkQuestion(page, "Committed, not confirmed", CHAIR_NAME);
  await parkQuestion(page, "Saved, not sent", CHAIR_NAME);
  await openTab(page, "Photos");
  await takePhoto(page, "Sent, not committed");
  await expect.poll(() => faultProxy.listRequests(PHOTOS_URL).length).toBeGreaterThan(0);

  await page.close();
  faultProxy.intercept();
  await (await context.newPage()).goto("/app/");

  await expect
    .poll(async () => (await listLoggedTexts(api, workshop)).sort())
    .toEqual(["Committed, not confirmed", "Saved, not sent", "Sent, not committed"]);
});

test("Scenario 4: two tabs reconnect together", async ({
  page,
  context,
  api,
  faultProxy,
  workshop,
}) => {
  await openStudyTab(page, workshop.chair, workshop.study, "Parked");
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(getButton(secondTab, "Park a question")).toBeVisible();
  await context.setOffline(true);
  await parkQuestion(page, "From the first tab", CHAIR_NAME);
  await parkQuestion(secondTab, "From the second tab", CHAIR_NAME);
  const tabs = [page, secondTab];
  for (const tab of tabs) await expect(getBanner(tab)).toContainText("2 waiting");

  await Promise.all([context.setOffline(false), ...tabs.map(emitForeground)]);

  for (const tab of tabs) await expect(getQuestionRow(tab, "second tab")).toContainText("Q-2");
  expect(await listLoggedTexts(api, workshop)).toEqual([
    "From the first tab",
    "From the second tab",
  ]);
  expect(faultProxy.listRequests(MUTATIONS_URL)).toHaveLength(1);
});

test("Scenario 5: a portal or a proxy answers", async ({ page, api, faultProxy, workshop }) => {
  await openStudyTab(page, workshop.chair, workshop.study, "Parked");
  faultProxy.intercept(restrictTo(/^(?!\/app\/)/, respondWith(200, "<h1>Guest Wi-Fi</h1>")), {
    blocksWebSockets: true,
  });
  await parkQuestion(page, "Behind the portal", CHAIR_NAME);
  await openTab(page, "Photos");
  await takePhoto(page, "Corroded bolts");

  for (const status of [200, 401, 403, 502]) {
    faultProxy.intercept(respondWith(status, "<h1>Guest Wi-Fi</h1>"), { blocksWebSockets: true });
    faultProxy.clearRequests();
    await expect
      .poll(() => emitForeground(page).then(() => faultProxy.listRequests(PHOTOS_URL).length))
      .toBeGreaterThan(1);
    await expect(getBanner(page)).toContainText(/You’re offline.*2 waiting/);
    await expect(getTile(page, "Corroded bolts")).toContainText("Pending sync");
  }
  faultProxy.intercept();
  await emitForeground(page);

  await expect(getTile(page, "Corroded bolts")).toContainText("Uploaded");
  await expect(getBanner(page)).toHaveCount(0);
  await expect.poll(() => listLoggedTexts(api, workshop)).toHaveLength(2);
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("Scenario 18: the app starts offline after a week", async ({
    page,
    context,
    api,
    faultProxy,
    workshop,
  }) => {
    const { chair, study } = workshop;
    await signIn(page, chair);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect
      .poll(() => listStorageKeys(page))
      .toContainEqual(expect.stringMatching(`${study.id}/manifest`));
    await page.close();
    faultProxy.intercept(dropRequest, { blocksWebSockets: true });
    await context.clock.setSystemTime(Date.now() + 7 * 24 * 3_600_000);

    const offlinePage = await context.newPage();
    await offlinePage.goto("/app/");
    await openStudy(offlinePage, study.title);
    await openTab(offlinePage, "Photos");
    await takePhoto(offlinePage, "A week later");
    await expect(getBanner(offlinePage)).toContainText("1 waiting");
    await offlinePage.reload();
    await expect(getTile(offlinePage, "A week later")).toContainText("Pending sync");
    faultProxy.intercept();
    await emitForeground(offlinePage);

    await expect.poll(() => listLoggedTexts(api, workshop)).toEqual(["A week later"]);
    await expect(
      offlinePage.getByRole("alert").filter({ hasText: "clock is 7 days fast" }),
    ).toBeVisible();
  });
});
