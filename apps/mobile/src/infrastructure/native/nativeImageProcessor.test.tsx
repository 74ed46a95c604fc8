import { randomBytes } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import sharp, { type Sharp } from "sharp";
import { liveObjects, resizeRatios } from "../../../test/photos/fakeImageManipulator";
import {
  clearCacheDirectory,
  createCacheFile,
  listCacheUris,
} from "../../../test/photos/nativeFiles";
import { UnreadableImageError } from "../../domain/ImageProcessor";
import { createNativeImageProcessor } from "./nativeImageProcessor";

jest.mock("expo-image-manipulator", () => require("../../../test/photos/fakeImageManipulator"));
jest.mock("expo-crypto", () => require("../../../test/photos/fakeCrypto"));

const imageProcessor = createNativeImageProcessor();

function createFlatImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "teal" } }).jpeg();
}

/** Also checks that the result is the only file left beside the source. */
async function processImage(fileName: string, image: Sharp) {
  const source = createCacheFile(fileName, await image.toBuffer());
  const result = await imageProcessor.processImage(source.uri);
  expect(listCacheUris().sort()).toEqual([source.uri, result.uri].sort());
  return { ...result, bytes: Buffer.from(await new File(result.uri).bytes()) };
}

afterEach(() => {
  clearCacheDirectory();
  resizeRatios.length = 0;
  expect(liveObjects.size).toBe(0);
});

it.each([
  { source: [400, 300], orientation: 1, expected: [400, 300] },
  { source: [5907, 948], orientation: 1, expected: [2048, 329] },
  { source: [3000, 600], orientation: 6, expected: [410, 2048] },
])("scales $source with orientation $orientation to $expected", async (testCase) => {
  const [width, height] = testCase.source as [number, number];
  const image = createFlatImage(width, height).withMetadata({ orientation: testCase.orientation });

  const { uri, bytes, ...size } = await processImage("photo.jpeg", image);

  expect([size.width, size.height]).toEqual(testCase.expected);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", ...size });
  expect(await imageProcessor.measureImage(uri)).toEqual(size);
});

it("encodes a small JPEG again, which removes its location", async () => {
  const image = createFlatImage(40, 30).withExif({ IFD3: { GPSLatitude: "51/1 30/1 0/1" } });

  const { bytes } = await processImage("photo.jpeg", image);

  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
});

it("scales by at most a half per step on Android, and in one step on iOS", async () => {
  await processImage("photo.jpeg", createFlatImage(10_240, 100));

  expect(resizeRatios).toEqual(Platform.OS === "android" ? [1.25, 2, 2] : [5]);
});

it("puts transparency on white", async () => {
  const alphaValues = [0, 128, 255].flatMap((alpha) => Array<number>(64).fill(alpha));
  const blackPixels = Buffer.from(alphaValues.flatMap((alpha) => [0, 0, 0, alpha]));
  const image = sharp(blackPixels, { raw: { width: 8, height: 24, channels: 4 } }).png();

  const { bytes } = await processImage("sketch.png", image);

  const redValues = await sharp(bytes).extractChannel("red").raw().toBuffer();
  expect([redValues[0], redValues[64], redValues[128]]).toEqual([255, 127, 0]);
});

it("lowers the quality until the file fits the size limit", async () => {
  const raw = { width: 2048, height: 2048, channels: 3 } as const;
  const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
  const image = noise.jpeg({ quality: 90, chromaSubsampling: "4:4:4" });
  expect((await image.toBuffer()).length).toBeGreaterThan(MAX_PHOTO_BYTES);

  const { bytes, width } = await processImage("noise.jpeg", image);

  expect(bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(width).toBe(2048);
});

it("reports a file that cannot be decoded", async () => {
  const { uri } = createCacheFile("photo.jpeg", "not an image");

  await expect(imageProcessor.processImage(uri)).rejects.toThrow(UnreadableImageError);
});
