import { randomUUID } from "node:crypto";
import { copyFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "../support/fixtures";
import { expectImageWidth, getButton, getTile, listDeviceFiles, openPhotos } from "./photoActions";

test("photos are searched, filtered, edited and withdrawn", async ({ page, api, workshop }) => {
  const { chair, study } = workshop;
  const node = study.nodes[1];
  await api.uploadPhoto(chair, study.id, { caption: "Discharge", equipmentTag: "P-101B" });
  await api.uploadPhoto(chair, study.id, { caption: "Gauge", node });
  await openPhotos(page, chair, study.title);
  const tiles = getTile(page, "Uploaded");

  await page.getByRole("searchbox", { name: "Search photos" }).fill("p101b disch");
  await expect(tiles).toHaveText([/Discharge/]);
  await page.getByRole("searchbox", { name: "Search photos" }).clear();
  await page.getByRole("button", { name: /^Node:/ }).click();
  await page.getByRole("radio", { name: node }).click();
  await expect(tiles).toHaveText([/Gauge/]);

  await tiles.click();
  await getButton(page, "Edit details").click();
  await page.getByRole("textbox", { name: "Caption" }).fill("Gauge reads 18 barg");
  await getButton(page, "Save").click();
  await getButton(page, "Photo actions").click();
  await page.getByRole("menuitem", { name: "Withdraw" }).click();
  await getButton(page, "Withdraw").click();
  await expect(page.getByText("Enter a reason to withdraw this photo.")).toBeVisible();
  await page.getByRole("radio", { name: "Duplicate" }).click();
  await getButton(page, "Withdraw").click();

  await expect(getButton(page, "Withdrawn · 1")).toBeVisible();
  await expect(getTile(page, "Gauge")).toHaveCount(0);
  await getButton(page, "Withdrawn · 1").click();
  await expect(getTile(page, "Gauge reads 18 barg")).toContainText("Withdrawn");
  expect((await api.listEvents(chair, study.id)).slice(-2)).toMatchObject([
    { action: "photo.updated", payload: { previousValues: { caption: "Gauge" } } },
    { action: "photo.withdrawn", payload: { reason: "Duplicate" } },
  ]);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("the viewer zooms, swipes and reopens a photo offline @phone", async ({
    page,
    api,
    workshop,
  }) => {
    const { chair, study } = workshop;
    await api.uploadPhoto(chair, study.id, { caption: "Older" });
    const photo = await api.uploadPhoto(chair, study.id, {
      caption: "Newer",
      captureSource: "camera",
      takenAt: "2024-05-06T07:08:00.000Z",
    });
    await openPhotos(page, chair, study.title);
    await getTile(page, "Newer").click();
    const viewer = page.getByRole("dialog", { name: "Photo viewer" });
    const image = viewer.getByRole("img", { name: "Photo 2, Newer" });
    await expectImageWidth(image, photo.width);
    await expect(viewer).toContainText(/Amara Okonkwo.*Taken on 6 May 2024 at 07:08 · Camera/);

    const box = await image.boundingBox();
    const getScale = async () => (await image.boundingBox()).width / box.width;
    const getPoint = (offset: number) => ({
      x: box.x + box.width / 2 + offset,
      y: box.y + box.height / 2,
    });
    const session = await page.context().newCDPSession(page);
    /** Moves one finger for each `[start, end]` pair of horizontal offsets from the centre. */
    async function dragFingers(...fingers: [number, number][]) {
      for (let step = 0; step <= 10; step += 1) {
        await session.send("Input.dispatchTouchEvent", {
          type: step === 0 ? "touchStart" : "touchMove",
          touchPoints: fingers.map(([start, end]) => getPoint(start + ((end - start) * step) / 10)),
        });
      }
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    }

    await dragFingers([-30, -150], [30, 150]);
    await expect.poll(getScale).toBeGreaterThan(2);
    await dragFingers([100, -100]);
    await page.mouse.dblclick(getPoint(0).x, getPoint(0).y);
    await expect.poll(getScale).toBeCloseTo(1);
    await getButton(page, "Zoom in").click();
    await expect.poll(getScale).toBeCloseTo(2);
    await getButton(page, "Zoom out").click();
    await expect.poll(getScale).toBeCloseTo(1);

    await page.context().setOffline(true);
    await dragFingers([100, -100]);
    await expect(viewer.getByRole("heading", { name: "Photo 1" })).toBeVisible();
    await expect(viewer).toContainText("The full-size photo isn’t on this device yet");
    await getButton(page, "Previous photo").click();
    await expectImageWidth(image, photo.width);
    await page.keyboard.press("ArrowRight");
    await expect(viewer).toContainText("The full-size photo isn’t on this device yet");
    await page.context().setOffline(false);
    await expectImageWidth(viewer.getByRole("img", { name: "Photo 1, Older" }), photo.width);
  });
});

test("a redaction erases the image from other devices", async ({
  page,
  openDevice,
  api,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const member = await api.addMember(chair, workspace, { displayName: "Diego Ferraz" });
  await api.uploadPhoto(chair, study.id, { caption: "Control room" });
  const memberDevice = await openDevice();
  await openPhotos(memberDevice, member, study.title);
  await expectImageWidth(getTile(memberDevice, "Control room").locator("img"), 640);
  await getTile(memberDevice, "Control room").click();
  await expect.poll(() => listDeviceFiles(memberDevice)).toHaveLength(2);
  await expect(memberDevice.getByText("Only an admin can redact a photo.")).toBeVisible();
  await expect(getButton(memberDevice, "Edit details")).toHaveCount(0);

  await openPhotos(page, chair, study.title);
  await getTile(page, "Control room").click();
  await getButton(page, "Photo actions").click();
  await page.getByRole("menuitem", { name: "Redact" }).click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Shows a door code");
  await getButton(page, "Redact").click();

  await expect(memberDevice.getByRole("heading", { name: "Photo redacted" })).toBeVisible();
  await expect(getButton(page, "Withdrawn · 1")).toBeVisible();
  for (const device of [page, memberDevice]) {
    await expect(device.locator("img[src^='blob:']")).toHaveCount(0);
    await expect.poll(() => listDeviceFiles(device)).toEqual([]);
  }
});

test("a file that was swapped on the server is not shown", async ({
  page,
  server,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const { storageKey } = await api.uploadPhoto(chair, study.id, { caption: "Flange" });
  const filePath = path.join(server.dataDirectory, "files", storageKey);
  await copyFile(filePath.replace(".jpg", ".thumbnail.jpg"), filePath);
  await openPhotos(page, chair, study.title);

  await getTile(page, "Flange").click();

  await expect(page.getByRole("alert")).toContainText("isn’t the one that was uploaded");
  await expect(page.getByRole("img", { name: "Photo 1, Flange" })).toHaveCount(0);
});

test("a gallery of 2,000 photos renders and downloads only what is in view", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const photo = await api.uploadPhoto(chair, study.id);
  // Uploading that many would take a minute, so the one record is multiplied on its way to the app.
  const photos = Array.from({ length: 2_000 }, (_, index) => ({
    ...photo,
    id: randomUUID(),
    number: index + 1,
    caption: `Flange ${index + 1} of 2000`,
  }));
  await page.route(/\/changes\?afterSequence=0/, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), photos } }),
  );
  let downloadCount = 0;
  await page.route("/photos/*/thumbnail", (route) => {
    downloadCount += 1;
    return route.continue({ url: new URL(`/photos/${photo.id}/thumbnail`, page.url()).href });
  });
  await openPhotos(page, chair, study.title);
  await getTile(page, "Flange 2000 of").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getTile(page, "Flange 1 of")).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  await expectImageWidth(getTile(page, "Flange 1 of").locator("img"), 640);
  expect(await getTile(page, "Uploaded").count()).toBeLessThan(100);
  expect(downloadCount).toBeLessThan(200);
});
