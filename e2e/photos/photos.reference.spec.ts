import { readFile } from "node:fs/promises";
import path from "node:path";
import decodeHeic from "heic-decode";
import sharp, { type Sharp } from "sharp";
import { expect, test } from "../support/fixtures";
import { downloadPhoto, getButton, openPhotos, pickFiles } from "./photoActions";

const directory = path.join(process.env.REFERENCE_DATA_DIRECTORY ?? "", "photos");

/** From each file's DateTimeOriginal and OffsetTimeOriginal. The other files have neither. */
const CAPTURE_TIMES = {
  "android_gps.jpg": "2022-08-14T11:12:31.000Z",
  "iphone_portrait_p3.heic": "2022-02-16T11:55:41.000Z",
};

/** Linear Display P3 to linear sRGB, derived from the primaries of the two colour spaces. */
const P3_TO_SRGB = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0983],
];

/** The largest mean difference per channel, on a scale of 255, that counts as the same image. */
const MAX_MEAN_DIFFERENCE = 2;

async function listExpectations() {
  const table = await readFile(path.join(directory, "SOURCES.md"), "utf8");
  const rows = table.matchAll(/^\| `(.+?)` \|.+\| \d+ x \d+ \| \w+ \| (\d+) x (\d+) \|/gm);
  return Array.from(rows, ([, name, width, height]) => ({ name, width: +width, height: +height }));
}

async function samplePixels(image: Sharp): Promise<number[]> {
  const grid = image
    .flatten({ background: "white" })
    .resize(128, 128, { fit: "fill", fastShrinkOnLoad: false });
  return [...(await grid.raw().toBuffer())];
}

function getMeanDifference(first: number[], second: number[]): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

function convertP3ToSrgb(values: number[]): number[] {
  const linear = values.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return linear.map((_, index) => {
    const pixelIndex = index - (index % 3);
    const sum = P3_TO_SRGB[index % 3].reduce(
      (total, weight, channel) => total + weight * linear[pixelIndex + channel],
      0,
    );
    const value = Math.min(1, Math.max(0, sum));
    return 255 * (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055);
  });
}

/** sharp has no HEVC decoder, so the expected pixels come from libheif in Node. */
async function expectHeicPixels(filePath: string, actualPixels: number[]) {
  const { data, width, height } = await decodeHeic({ buffer: await readFile(filePath) });
  const p3Pixels = await samplePixels(sharp(data, { raw: { width, height, channels: 4 } }));
  const difference = getMeanDifference(actualPixels, convertP3ToSrgb(p3Pixels));
  expect(difference).toBeLessThan(MAX_MEAN_DIFFERENCE);
  expect(difference).toBeLessThan(getMeanDifference(actualPixels, p3Pixels) / 2);
}

test("each reference photo is stored upright, in sRGB and without metadata", async ({
  page,
  api,
  workshop,
}) => {
  test.slow();
  const { chair, study } = workshop;
  const expectations = await listExpectations();
  expect(expectations).toHaveLength(12);
  const listPhotos = async () => (await api.getStudy(chair, study.id)).photos;
  const decoderUrls: string[] = [];
  page.on("request", (request) => {
    if (request.url().includes("decodeHeic")) decoderUrls.push(request.url());
  });
  await openPhotos(page, chair, study.title);

  for (const [index, { name, width, height }] of expectations.entries()) {
    await test.step(name, async () => {
      const filePath = path.join(directory, name);
      const isHeic = name.endsWith(".heic");
      await pickFiles(page, "Choose from library", [filePath]);
      await getButton(page, "Save photo").click({ timeout: 60_000 });
      await expect.poll(listPhotos).toHaveLength(index + 1);

      const photo = (await listPhotos())[index];
      const bytes = await downloadPhoto(page, chair, photo.id);
      const { exif, xmp, iptc, ...metadata } = await sharp(bytes).metadata();
      expect(metadata).toMatchObject({ format: "jpeg", space: "srgb", width, height });
      expect({ exif, xmp, iptc }).toEqual({});
      expect.soft(photo.isCaptureTimeKnown ? photo.takenAt : undefined).toBe(CAPTURE_TIMES[name]);
      expect(decoderUrls.splice(0).map((url) => new URL(url).origin)).toEqual(
        isHeic ? [new URL(page.url()).origin] : [],
      );

      const actualPixels = await samplePixels(sharp(bytes, { ignoreIcc: true }));
      if (isHeic) return expectHeicPixels(filePath, actualPixels);
      const expectedPixels = await samplePixels(sharp(filePath, { autoOrient: true }));
      expect
        .soft(getMeanDifference(actualPixels, expectedPixels))
        .toBeLessThan(MAX_MEAN_DIFFERENCE);
    });
  }
});
