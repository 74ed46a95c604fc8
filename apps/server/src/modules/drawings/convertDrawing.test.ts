import { hash } from "node:crypto";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, it } from "vitest";
import { createImage, createPdf } from "../../../test/suggestions/reviewFixtures";
import { convertDrawing } from "./convertDrawing";
import type { DrawingImage } from "./drawingImage";

const PNG = await createImage(600, 400).png({ compressionLevel: 0 }).toBuffer();
const JPEG = await createImage(600, 400).jpeg().toBuffer();

const convertBytes = (bytes: Buffer, pageNumber: number | null = null) =>
  convertDrawing(bytes, pageNumber);

/** Returns the darkest grey level in a 30 px square. */
async function getDarkestLevel({ bytes }: DrawingImage, left: number, top: number) {
  const square = sharp(bytes).extract({ left, top, width: 30, height: 30 });
  return Math.min(...(await square.greyscale().raw().toBuffer()));
}

/** Rewrites the size in a PNG's header, and that chunk's checksum. */
function declareSize(png: Buffer, edgePixels: number): Buffer {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(edgePixels, 16);
  bytes.writeUInt32BE(edgePixels, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

it("turns a JPEG upright, so that regions mean the same on every device", async () => {
  const image = await convertBytes(
    await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(image).toMatchObject({
    mediaType: "image/jpeg",
    width: 40,
    height: 60,
    sha256: hash("sha256", image.bytes),
  });
});

it("puts a transparent sheet on white and scales it to what a tablet can display", async () => {
  const create = { width: 16_384, height: 64, channels: 4, background: "#00000000" } as const;
  const image = await convertBytes(await sharp({ create }).png().toBuffer());
  expect(image).toMatchObject({ width: 8_192, height: 32 });
  expect(await getDarkestLevel(image, 0, 0)).toBe(255);
});

it("renders a wide PDF page at 7,000 pixels, with its text", async () => {
  const image = await convertBytes(createPdf("0 0 3500 100", "BT /F 8 Tf 10 80 Td (P-101B) Tj ET"));
  expect(image).toMatchObject({ mediaType: "image/png", width: 7_000, height: 200 });
  expect(await getDarkestLevel(image, 20, 20)).toBeLessThan(64);
  expect(await getDarkestLevel(image, 200, 20)).toBe(255);
});

it("renders the chosen page of a longer PDF", async () => {
  const image = await convertBytes(createPdf("0 0 12 12", "", "0 0 12 12 re f"), 2);
  expect(await getDarkestLevel(image, 40, 40)).toBe(0);
});

it.each([
  ["an SVG", "unsupported_media_type", Buffer.from('<svg width="9" height="9"/>')],
  ["a truncated PNG", "invalid_image", PNG.subarray(0, PNG.length * 0.9)],
  ["a truncated JPEG", "invalid_image", JPEG.subarray(0, JPEG.length * 0.9)],
  ["169 megapixels", "payload_too_large", declareSize(PNG, 13_000)],
  ["a PDF without pages", "invalid_image", Buffer.from("%PDF-1.4\nnothing else")],
  ["a PDF that lacks a symbol", "invalid_image", createPdf("0 0 12 12", "/Valve Do")],
  ["a PDF that breaks off", "invalid_image", createPdf("0 0 12 12", "0 0 6 6 re f ) 6 6 6 6 re f")],
])("refuses %s with %s", async (_, code, bytes) => {
  await expect(convertBytes(bytes)).rejects.toMatchObject({ code });
});
