import { readSampleAsset } from "@hazroom/dev-server/scriptClient";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TestUser } from "../support/api";
import { openStudy, openTab, signIn } from "../support/app";

type InputFile = { name: string; mimeType: string; buffer: Buffer };

export async function loadSamplePhoto(name = "pump.jpg"): Promise<InputFile> {
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(await readSampleAsset(name)) };
}

export async function openPhotos(page: Page, user: TestUser, studyTitle: string, baseUrl?: string) {
  await signIn(page, user, baseUrl);
  await openStudy(page, studyTitle);
  await openTab(page, "Photos");
}

export function getButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole("button", { name, exact: true });
}

/** Taps a button that opens the camera or the library, and answers with `files`. */
export async function pickFiles(page: Page, buttonName: string, files: InputFile[] | string[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

export async function takePhoto(page: Page, caption: string): Promise<void> {
  await pickFiles(page, "Take photo", [await loadSamplePhoto()]);
  await page.getByRole("textbox", { name: "Caption" }).fill(caption);
  await getButton(page, "Save photo").click();
}

export function getTile(page: Page, caption: string): Locator {
  return page.getByRole("region", { name: "Photos" }).getByRole("button", { name: caption });
}

export async function expectImageWidth(image: Locator, expectedWidth: number): Promise<void> {
  await expect(image).toHaveJSProperty("naturalWidth", expectedWidth);
}

export async function downloadPhoto(page: Page, user: TestUser, photoId: string): Promise<Buffer> {
  const headers = { authorization: `Bearer ${user.token}` };
  return (await page.request.get(`/photos/${photoId}/file`, { headers })).body();
}

/** Lists the paths in the browser's file store. */
export function listDeviceFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise<IDBDatabase & string[]>((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open("hazroom-files"));
    return getResult(database.transaction("files").objectStore("files").getAllKeys());
  });
}
