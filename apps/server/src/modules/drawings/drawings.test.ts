import { hash, randomUUID } from "node:crypto";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { addMember, createApiKey, createStudyFixture, listEvents } from "../../../test/fixtures";
import { createImage, createPdf, postDrawing } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

async function uploadAndDownload(content: Buffer, fields = {}) {
  const { admin, study } = await createStudyFixture(server);
  const drawing = await getBody(postDrawing(admin, study.id, fields, content));
  const bytes: Buffer = await getBody(admin.get(`/drawings/${drawing.id}/file`));
  expect(hash("sha256", bytes)).toBe(drawing.sha256);
  /** Returns the darkest grey level in a square of the served image. */
  async function getDarkestLevel(left: number, top: number, size: number): Promise<number> {
    const square = sharp(bytes).extract({ left, top, width: size, height: size });
    return Math.min(...(await square.greyscale().raw().toBuffer()));
  }
  return { drawing, getDarkestLevel };
}

it("stores an API key's PNG unchanged, once per id, and serves it to members only", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);
  const png = await createImage().png().toBuffer();
  const fields = { id: randomUUID(), title: "Feed pumps" };

  const { status, body } = await postDrawing(apiKey, study.id, fields, png);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    ...fields,
    revision: "C",
    width: 60,
    height: 40,
    sha256: hash("sha256", png),
  });
  const [replay, conflict] = await Promise.all([
    postDrawing(apiKey, study.id, fields, png),
    postDrawing(apiKey, study.id, fields, await createImage().jpeg().toBuffer()),
  ]);
  expect(replay).toMatchObject({ status: 200, body });
  expect(conflict.body.error.code).toBe("id_conflict");
  expect((await listEvents(server, study.id)).slice(1)).toMatchObject([
    { action: "drawing.added", payload: { record: body } },
  ]);

  const filePath = `/drawings/${body.id}/file`;
  const outsider = (await createStudyFixture(server)).admin;
  expect((await (await addMember(server, workspaceId)).get(filePath)).body).toEqual(png);
  expect((await apiKey.get(filePath)).status).toBe(403);
  expect((await outsider.get(filePath)).status).toBe(404);
});

it("turns a JPEG upright, so that regions mean the same on every device", async () => {
  const jpeg = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { drawing } = await uploadAndDownload(jpeg);
  expect(drawing).toMatchObject({ mediaType: "image/jpeg", width: 40, height: 60 });
});

it("puts a transparent sheet on white and scales it to what a tablet can display", async () => {
  const create = { width: 16_384, height: 64, channels: 4, background: "#00000000" } as const;
  const { drawing, getDarkestLevel } = await uploadAndDownload(
    await sharp({ create }).png().toBuffer(),
  );
  expect(drawing).toMatchObject({ width: 8_192, height: 32 });
  expect(await getDarkestLevel(0, 0, 32)).toBe(255);
});

it("renders a wide PDF page at 7,000 pixels, with its text", async () => {
  const pdf = createPdf("0 0 3500 100", "BT /F 8 Tf 10 80 Td (P-101B) Tj ET");
  const { drawing, getDarkestLevel } = await uploadAndDownload(pdf);
  expect(drawing).toMatchObject({ mediaType: "image/png", width: 7_000, height: 200 });
  expect(await getDarkestLevel(20, 20, 30)).toBeLessThan(64);
  expect(await getDarkestLevel(200, 20, 30)).toBe(255);
});

it("asks which page of a longer PDF to use", async () => {
  const { admin, study } = await createStudyFixture(server);
  const pdf = createPdf("0 0 12 12", "", "0 0 12 12 re f");

  const { body } = await postDrawing(admin, study.id, {}, pdf);
  expect(body.error).toMatchObject({ code: "invalid_image", details: { pageCount: 2 } });

  const { getDarkestLevel } = await uploadAndDownload(pdf, { page: "2" });
  expect(await getDarkestLevel(40, 40, 10)).toBe(0);
});

it("refuses other formats, damaged files and too many pixels, and stores nothing", async () => {
  const { admin, study } = await createStudyFixture(server);
  const png = await createImage(600, 400).png({ compressionLevel: 0 }).toBuffer();
  const oversizedPng = Buffer.from(png);
  oversizedPng.writeUInt32BE(13_000, 16);
  oversizedPng.writeUInt32BE(13_000, 20);
  oversizedPng.writeUInt32BE(crc32(oversizedPng.subarray(12, 29)), 29);
  const contents = [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    png.subarray(0, png.length * 0.9),
    Buffer.from("%PDF-1.4\nnothing else"),
    oversizedPng,
  ];

  const responses = await Promise.all(
    contents.map((content) => postDrawing(admin, study.id, {}, content)),
  );

  expect(responses.map(({ body }) => body.error?.code)).toEqual([
    "unsupported_media_type",
    "invalid_image",
    "invalid_image",
    "payload_too_large",
  ]);
  expect(await listEvents(server, study.id)).toHaveLength(1);
});

it("refuses a member who is no facilitator, and a missing revision", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  expect((await postDrawing(await addMember(server, workspaceId), study.id)).status).toBe(403);
  expect((await postDrawing(admin, study.id, { revision: " " })).status).toBe(400);
});
