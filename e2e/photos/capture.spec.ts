import { hash } from "node:crypto";
import { link, mkdir, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { PHOTOS_URL, restrictTo, startFaultProxy } from "../offline/faultProxy";
import { listStorageKeys } from "../offline/proxyFixture";
import { expect, test } from "../support/fixtures";
import {
  downloadPhoto,
  getButton,
  getTile,
  listDeviceFiles,
  loadSamplePhoto,
  openPhotos,
  pickFiles,
  takePhoto,
} from "./photoActions";

function createFlatImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } }).jpeg();
}

test("a further photo takes two taps and inherits only the node @phone", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const node = study.nodes[1];
  await openPhotos(page, chair, study.title);
  await pickFiles(page, "Take photo", [await loadSamplePhoto("tank.jpg")]);
  await page.getByRole("textbox", { name: "Caption" }).fill("Discharge line");
  await page.getByRole("textbox", { name: "Equipment tag" }).fill("P-101B");
  await page.getByRole("button", { name: /^Node:/ }).click();
  await page.getByRole("radio", { name: node }).click();
  const retakenFile = {
    ...(await loadSamplePhoto()),
    buffer: await createFlatImage(300, 200).toBuffer(),
  };
  await pickFiles(page, "Retake", [retakenFile]);
  await expect(page.getByRole("img", { name: "Preview" })).toHaveJSProperty("naturalWidth", 300);

  await pickFiles(page, "Save and take another", [await loadSamplePhoto("gauge.jpg")]);
  await getButton(page, "Save photo").click();

  await expect(getTile(page, "Uploaded")).toHaveCount(2);
  expect((await api.getStudy(chair, study.id)).photos).toMatchObject([
    { number: 1, node, caption: "Discharge line", equipmentTag: "P-101B", width: 300 },
    { number: 2, node, caption: null, equipmentTag: null },
  ]);
  expect(await listDeviceFiles(page)).toHaveLength(2);
});

test("Scenario 19: tapping Save twice saves one photo", async ({ page, api, workshop }) => {
  const { chair, study } = workshop;
  await openPhotos(page, chair, study.title);
  await pickFiles(page, "Choose from library", [await loadSamplePhoto(), await loadSamplePhoto()]);

  await getButton(page, "Save and next").dblclick();
  await expect(page.getByRole("dialog", { name: "New photo", exact: true })).toBeVisible();
  await getButton(page, "Save photo").dblclick();

  await expect(getTile(page, "Uploaded")).toHaveCount(2);
  await expect(getTile(page, "Pending sync")).toHaveCount(0);
  expect((await api.getStudy(chair, study.id)).photos).toHaveLength(2);
});

test("Scenario 20: of 50 photos of 48 megapixels, 49 are queued and one is named", async ({
  page,
  api,
  workshop,
}, testInfo) => {
  test.slow();
  const { chair, study } = workshop;
  await mkdir(testInfo.outputDir, { recursive: true });
  const filePaths = Array.from({ length: 50 }, (_, index) =>
    testInfo.outputPath(`IMG_${index}.jpg`),
  );
  await createFlatImage(8_000, 6_000).toFile(filePaths[0]);
  for (const filePath of filePaths.slice(1)) {
    await (filePath === filePaths[17]
      ? writeFile(filePath, "not an image")
      : link(filePaths[0], filePath));
  }
  await openPhotos(page, chair, study.title);

  await pickFiles(page, "Choose from library", filePaths);

  await expect(page.getByRole("dialog", { name: "Preparing photos" })).toContainText(/\d+ of 50/);
  const sheet = page.getByRole("dialog", { name: "49 new photos" });
  await expect(sheet.getByRole("alert")).toContainText("IMG_17.jpg: damaged", { timeout: 240_000 });
  await getButton(page, "Save all 49").click();
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).photos, { timeout: 100_000 })
    .toMatchObject(Array(49).fill({ width: 2_048, height: 1_536, captureSource: "library" }));
});

test("Scenario 21: an altered upload is refused and retried, then waits for Retry", async ({
  page,
  server,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const proxy = await startFaultProxy(server.url);
  page.once("close", proxy.close);
  proxy.intercept(
    restrictTo(/^\/studies\/.+\/photos$/, (request, forward) => {
      const body = Buffer.concat([request.body.subarray(0, -2_000), request.body.subarray(-1_000)]);
      return forward({ ...request, body });
    }),
  );
  await openPhotos(page, chair, study.title, proxy.url);

  await takePhoto(page, "Corroded bolts");

  const tile = getTile(page, "Corroded bolts");
  await expect(tile).toContainText("Failed after 3 retries", { timeout: 60_000 });
  expect(proxy.listRequests(PHOTOS_URL)).toHaveLength(4);
  expect((await api.getStudy(chair, study.id)).photos).toEqual([]);

  proxy.intercept();
  await getButton(page, "Retry").click();

  await expect(tile).toContainText("Uploaded");
  const [photo] = (await api.getStudy(chair, study.id)).photos;
  expect(hash("sha256", await downloadPhoto(page, chair, photo.id))).toBe(photo.sha256);
});

test("an unsaved photo is offered again after a restart, with its caption", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  await openPhotos(page, chair, study.title);
  await pickFiles(page, "Open camera", [await loadSamplePhoto()]);
  await page.getByRole("textbox", { name: "Caption" }).fill("Half a capt");
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Review")).toBeVisible();
  await expect
    .poll(() => listStorageKeys(page))
    .toContainEqual(expect.stringContaining("photo.details"));

  await page.goto("/app/");
  await getButton(page, "Review").click();

  await expect(page.getByRole("textbox", { name: "Caption" })).toHaveValue("Half a capt");
  await getButton(page, "Save photo").click();
  await expect(getTile(page, "Half a capt")).toContainText("Uploaded");
  expect((await api.getStudy(chair, study.id)).photos).toMatchObject([{ captureSource: "camera" }]);

  await pickFiles(page, "Take photo", [await loadSamplePhoto()]);
  await getButton(page, "Cancel").click();
  await getButton(page, "Discard").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await listDeviceFiles(page)).toHaveLength(1);
});

test("a library photo keeps its own capture time and loses its metadata", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const exif = {
    IFD2: { DateTimeOriginal: "2024:05:06 07:08:09", OffsetTimeOriginal: "+02:00" },
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
  };
  const transparent = { width: 40, height: 30, channels: 4, background: "#00000000" } as const;
  const jpeg = await createFlatImage(400, 300).withExif(exif).toBuffer();
  const png = await sharp({ create: transparent }).png().toBuffer();
  await openPhotos(page, chair, study.title);

  await pickFiles(page, "Choose from library", [
    { name: "dated.jpg", mimeType: "image/jpeg", buffer: jpeg },
    { name: "sketch.png", mimeType: "image/png", buffer: png },
  ]);
  await page.getByRole("textbox", { name: "Caption" }).fill("Dated");
  await getButton(page, "Save all 2").click();

  await expect(getTile(page, "Uploaded")).toHaveCount(2);
  await expect(getTile(page, "Dated")).toContainText("You · 6 May 2024");
  await expect(getTile(page, "No caption")).toContainText("You · added");
  const [dated, sketch] = (await api.getStudy(chair, study.id)).photos;
  expect(dated).toMatchObject({ takenAt: "2024-05-06T05:08:09.000Z", isCaptureTimeKnown: true });
  expect(sketch).toMatchObject({ captureSource: "library", isCaptureTimeKnown: false });
  expect((await sharp(await downloadPhoto(page, chair, dated.id)).metadata()).exif).toBeUndefined();
  const { channels } = await sharp(await downloadPhoto(page, chair, sketch.id)).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
