import sharp from "sharp";
import { expect, it } from "vitest";
import { readImageMetadata } from "./imageMetadata";

const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } }).jpeg();

async function readMetadata(bytes: Promise<Buffer> | Buffer) {
  return readImageMetadata(new Uint8Array(await bytes).buffer);
}

it.each([
  [
    { DateTimeOriginal: "2024:05:06 07:08:09", OffsetTimeOriginal: "+05:30" },
    "2024-05-06T01:38:09.000Z",
  ],
  [{ DateTimeOriginal: "2024:05:06 07:08:09" }, new Date(2024, 4, 6, 7, 8, 9).toISOString()],
  [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
  [{ DateTimeOriginal: "1970:01:01 00:00:12" }, null],
  [{ DateTimeDigitized: "2024:05:06 07:08:09" }, null],
])("reads the capture time of %j as %s", async (tags, capturedAt) => {
  const bytes = image
    .clone()
    .withExif({ IFD2: tags as Record<string, string> })
    .toBuffer();

  expect(await readMetadata(bytes)).toEqual({ capturedAt, isDisplayP3: false });
});

it("treats a file that is not an image as having no metadata", async () => {
  expect(await readMetadata(Buffer.from("text"))).toEqual({ capturedAt: null, isDisplayP3: false });
});
