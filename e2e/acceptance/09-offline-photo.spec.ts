import { expectImageWidth, getTile, openPhotos, takePhoto } from "../photos/photoActions";
import { expect, test } from "../support/fixtures";

test("Acceptance check 9: Offline photo", async ({ page, openDevice, api, workshop }) => {
  const { chair, workspace, study } = workshop;
  const caption = "No check valve on discharge";
  const colleague = await api.addMember(chair, workspace, { displayName: "Diego Ferraz" });
  const otherDevice = await openDevice();
  await openPhotos(otherDevice, colleague, study.title);
  await openPhotos(page, chair, study.title);
  const downloadUrls: string[] = [];
  page.on("request", (request) => {
    if (/\/photos\/.+\/(file|thumbnail)/.test(request.url())) downloadUrls.push(request.url());
  });

  await page.context().setOffline(true);
  await takePhoto(page, caption);

  await expect(getTile(page, caption)).toContainText("Pending sync");
  expect((await api.getStudy(chair, study.id)).photos).toEqual([]);

  await page.context().setOffline(false);

  await expect(getTile(page, caption)).toContainText("Uploaded");
  await expect(getTile(otherDevice, caption)).toContainText("Amara Okonkwo");
  await expectImageWidth(getTile(otherDevice, caption).locator("img"), 640);
  expect((await api.getStudy(chair, study.id)).photos).toMatchObject([
    { number: 1, caption, captureSource: "camera", isCaptureTimeKnown: true, takenBy: chair.id },
  ]);

  await page.reload();
  await expect(getTile(page, caption).locator("img")).toBeVisible();
  expect(downloadUrls).toEqual([]);
});
