import { hash, randomUUID } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createJpeg, createPhotoForm } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { createUploadFixture } from "../../../test/uploadFixture";

const server = useTestServer();
const jpeg = await createJpeg(1600, 1200);

async function encodeForm(form: FormData) {
  const response = new Response(form);
  const headers = { "content-type": response.headers.get("content-type")! };
  return { headers, body: Buffer.from(await response.arrayBuffer()) };
}

it.each([
  ["a PNG", 415, "unsupported_media_type", () => sharp(jpeg).resize(50).png().toBuffer()],
  ["an empty file", 415, "unsupported_media_type", () => Buffer.alloc(0)],
  ["a JPEG cut in its header", 422, "invalid_image", () => jpeg.subarray(0, 100)],
  ["a JPEG cut in half", 422, "invalid_image", () => jpeg.subarray(0, jpeg.length / 2)],
  ["a JPEG cut in its last row", 422, "invalid_image", () => jpeg.subarray(0, -50)],
  ["a JPEG of 2,049 px", 422, "invalid_image", () => createJpeg(16, 2049)],
  ["one byte too many", 413, "payload_too_large", () => Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)],
])("refuses %s with %i %s, leaving no row or file", async (_name, status, code, getBytes) => {
  const { uploadPhoto, expectPhotoCount } = await createUploadFixture(server);

  const response = await uploadPhoto(await getBytes());

  expect(response).toMatchObject({ status, body: { error: { code } } });
  await expectPhotoCount(0);
});

it.each([
  ["caption", "x".repeat(1_001)],
  ["caption", "x".repeat(50_000)],
  ["node", "a\0b"],
  ["takenAt", "yesterday"],
  ["sha256", ""],
  ["captureSource", "drone"],
  ["takenBy", randomUUID()],
  ["file", "not a file"],
])("names the invalid field %s (case %#)", async (field, value) => {
  const { uploadPhoto, expectPhotoCount } = await createUploadFixture(server);

  const { status, body } = await uploadPhoto(jpeg, { [field]: value });

  expect(status).toBe(400);
  expect(body.error.details.issues).toContainEqual(expect.objectContaining({ path: field }));
  await expectPhotoCount(0);
});

it("refuses a second file and a body that is not multipart", async () => {
  const { admin, uploadPath, expectPhotoCount } = await createUploadFixture(server);
  const form = createPhotoForm(jpeg);
  form.append("file", form.get("file")!);

  expect((await admin.post(uploadPath, form)).status).toBe(400);
  expect((await admin.post(uploadPath, { file: "/etc/hostname" })).status).toBe(415);
  await expectPhotoCount(0);
});

describe("Scenario 21: the upload is truncated or altered on the way", () => {
  it("refuses altered bytes and accepts the retry", async () => {
    const { admin, uploadPhoto, expectPhotoCount } = await createUploadFixture(server);
    const fields = { id: randomUUID(), sha256: hash("sha256", jpeg) };
    const alteredJpeg = Buffer.from(jpeg);
    alteredJpeg[5_000]! ^= 1;

    const response = await uploadPhoto(alteredJpeg, fields);

    expect(response).toMatchObject({ status: 422, body: { error: { code: "checksum_mismatch" } } });
    expect((await admin.get(`/photos/${fields.id}/file`)).status).toBe(404);
    await expectPhotoCount(0);
    expect((await uploadPhoto(jpeg, fields)).status).toBe(201);
  });

  it("refuses a multipart body that ends early, wherever it is cut", async () => {
    const { admin, uploadPath, expectPhotoCount } = await createUploadFixture(server);
    const caption = "Do not open the bypass while the pump is running";
    const { headers, body } = await encodeForm(createPhotoForm(await createJpeg(), { caption }));

    for (const length of [
      0,
      20,
      150,
      2_000,
      body.indexOf('name="caption"'),
      body.indexOf("while"),
    ]) {
      const { status } = await admin.post(uploadPath, body.subarray(0, length), headers);
      expect({ length, status }).toEqual({ length, status: 400 });
    }
    await expectPhotoCount(0);
  });
});
