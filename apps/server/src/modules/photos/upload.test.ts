import { hash, randomUUID } from "node:crypto";
import { mkdir, readdir } from "node:fs/promises";
import { request as createRequest, type ClientRequest, type IncomingMessage } from "node:http";
import { once } from "node:events";
import path from "node:path";
import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import sharp from "sharp";
import { afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import {
  addMember,
  createStudy,
  createStudyFixture,
  createUser,
  listEvents,
} from "../../../test/fixtures";
import { createJpeg, createPhotoForm, listPhotoKeys, TAKEN_AT } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";

const server = useTestServer();
const jpeg = await createJpeg(1600, 1200);
let uploadDirectory: string;

beforeAll(async () => {
  uploadDirectory = path.join(server.dataDirectory, "uploads");
  await mkdir(uploadDirectory);
  vi.stubEnv("TMPDIR", uploadDirectory);
  return () => vi.unstubAllEnvs();
});

afterEach(async () => {
  vi.restoreAllMocks();
  expect(await readdir(uploadDirectory)).toEqual([]);
});

async function createUploadFixture() {
  const fixture = await createStudyFixture(server);
  const studyId = fixture.study.id;
  const uploadPath = `/studies/${studyId}/photos`;
  return {
    ...fixture,
    uploadPath,
    uploadPhoto: (bytes: Buffer, fields?: Record<string, string>) =>
      fixture.admin.post(uploadPath, createPhotoForm(bytes, fields)),
    async expectPhotoCount(photoCount: number) {
      const events = await listEvents(server, studyId);
      const { body } = await fixture.admin.get(`/studies/${studyId}/changes`);
      expect(events.filter(({ action }) => action === "photo.uploaded")).toHaveLength(photoCount);
      expect(body.photos).toHaveLength(photoCount);
      expect(await listPhotoKeys(server, studyId)).toHaveLength(photoCount * 2);
    },
  };
}

async function encodeForm(form: FormData) {
  const response = new Response(form);
  const headers = { "content-type": response.headers.get("content-type")! };
  return { headers, body: Buffer.from(await response.arrayBuffer()) };
}

function openRequest(url: string, token: string, headers: object): ClientRequest {
  const options = { method: "POST", headers: { ...headers, authorization: `Bearer ${token}` } };
  return createRequest(server.url + url, options).on("error", () => undefined);
}

describe("POST /studies/:id/photos", () => {
  it("stores the bytes unchanged, with a thumbnail and an event that holds both hashes", async () => {
    const { admin, study, uploadPhoto } = await createUploadFixture();

    const { status, body: photo } = await uploadPhoto(jpeg, {
      captureSource: "camera",
      caption: "  Válvula <b>sin</b> candado 🔒 ",
      node: "",
      equipmentTag: "P-101B",
    });

    const file = await admin.get(`/photos/${photo.id}/file`);
    const thumbnail = await admin.get(`/photos/${photo.id}/thumbnail`);
    expect(status).toBe(201);
    expect(photo).toMatchObject({
      number: 1,
      uploadState: "uploaded",
      sha256: hash("sha256", jpeg),
      thumbnailSha256: hash("sha256", thumbnail.body),
      width: 1600,
      height: 1200,
      byteCount: jpeg.length,
      caption: "Válvula <b>sin</b> candado 🔒",
      node: null,
      equipmentTag: "P-101B",
      captureSource: "camera",
      isCaptureTimeKnown: true,
      takenAt: TAKEN_AT,
      takenByName: admin.displayName,
    });
    expect(file.body.equals(jpeg)).toBe(true);
    expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 640, height: 480 });
    expect((await listEvents(server, study.id)).at(-1)).toMatchObject({
      id: photo.id,
      action: "photo.uploaded",
      payload: { record: photo, occurredAt: TAKEN_AT },
    });
  });

  it("records the upright size of a file that has an Exif orientation", async () => {
    const { uploadPhoto } = await createUploadFixture();
    const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

    const { body } = await uploadPhoto(rotatedJpeg, { isCaptureTimeKnown: "false" });

    expect(body).toMatchObject({ width: 1200, height: 1600, isCaptureTimeKnown: false });
  });

  it("accepts a file of exactly the size limit", async () => {
    const { uploadPhoto } = await createUploadFixture();

    const { body } = await uploadPhoto(Buffer.concat([jpeg], MAX_PHOTO_BYTES));

    expect(body.byteCount).toBe(MAX_PHOTO_BYTES);
  });

  it("keeps one photo when the same upload arrives several times at once", async () => {
    const { admin, uploadPhoto, expectPhotoCount } = await createUploadFixture();
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(jpeg, { id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    await expectPhotoCount(1);
    expect((await admin.get(`/photos/${id}/file`)).body.equals(jpeg)).toBe(true);
  });

  it("confirms a replay in an archived study, and refuses a new photo there", async () => {
    const { admin, study, uploadPhoto, expectPhotoCount } = await createUploadFixture();
    const { body: photo } = await uploadPhoto(jpeg);
    await admin.post(`/studies/${study.id}/archive`);

    expect(await uploadPhoto(jpeg, { id: photo.id })).toMatchObject({ status: 200, body: photo });
    expect((await uploadPhoto(jpeg)).body.error.code).toBe("study_archived");
    await expectPhotoCount(1);
  });

  it("returns id_conflict for the same id with another file, actor or study", async () => {
    const { admin, workspaceId, uploadPath, uploadPhoto, expectPhotoCount } =
      await createUploadFixture();
    const { id } = (await uploadPhoto(jpeg)).body;
    const member = await addMember(server, workspaceId);
    const otherStudy = await createStudy(admin, workspaceId);

    const responses = [
      await uploadPhoto(await createJpeg(), { id }),
      await member.post(uploadPath, createPhotoForm(jpeg, { id })),
      await admin.post(`/studies/${otherStudy.id}/photos`, createPhotoForm(jpeg, { id })),
    ];

    expect(responses.map(({ body }) => body.error.code)).toEqual(Array(3).fill("id_conflict"));
    await expectPhotoCount(1);
    expect(await listPhotoKeys(server, otherStudy.id)).toEqual([]);
  });

  it.each([
    ["a PNG", 415, "unsupported_media_type", () => sharp(jpeg).resize(50).png().toBuffer()],
    ["an empty file", 415, "unsupported_media_type", () => Buffer.alloc(0)],
    ["a JPEG cut in its header", 422, "invalid_image", () => jpeg.subarray(0, 100)],
    ["a JPEG cut in half", 422, "invalid_image", () => jpeg.subarray(0, jpeg.length / 2)],
    ["a JPEG cut in its last row", 422, "invalid_image", () => jpeg.subarray(0, -50)],
    ["a JPEG of 2,049 px", 422, "invalid_image", () => createJpeg(16, 2049)],
    [
      "one byte too many",
      413,
      "payload_too_large",
      () => Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1),
    ],
  ])("refuses %s with %i %s, leaving no row or file", async (_name, status, code, getBytes) => {
    const { uploadPhoto, expectPhotoCount } = await createUploadFixture();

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
    const { uploadPhoto, expectPhotoCount } = await createUploadFixture();

    const { status, body } = await uploadPhoto(jpeg, { [field]: value });

    expect(status).toBe(400);
    expect(body.error.details.issues).toContainEqual(expect.objectContaining({ path: field }));
    await expectPhotoCount(0);
  });

  it("refuses a second file and a body that is not multipart", async () => {
    const { admin, uploadPath, expectPhotoCount } = await createUploadFixture();
    const form = createPhotoForm(jpeg);
    form.append("file", form.get("file")!);

    expect((await admin.post(uploadPath, form)).status).toBe(400);
    expect((await admin.post(uploadPath, { file: "/etc/hostname" })).status).toBe(415);
    await expectPhotoCount(0);
  });

  it.each([
    ["declared", { "content-length": 500_000_000 }, 1_000],
    ["chunked", {}, MAX_PHOTO_BYTES + 500_000],
  ])("refuses an oversized %s body before it ends", async (_name, lengthHeaders, sentBytes) => {
    const { admin, uploadPath } = await createUploadFixture();
    const { headers, body } = await encodeForm(createPhotoForm(Buffer.alloc(2 * MAX_PHOTO_BYTES)));
    const request = openRequest(uploadPath, admin.token, { ...headers, ...lengthHeaders });

    request.write(body.subarray(0, sentBytes));

    const [response] = (await once(request, "response")) as [IncomingMessage];
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  it("answers 503 and commits nothing while the file store fails", async () => {
    const { uploadPhoto, expectPhotoCount } = await createUploadFixture();
    const { fileStorage } = server.context;
    const { writeFile } = fileStorage;
    const id = randomUUID();
    vi.spyOn(fileStorage, "writeFile").mockImplementationOnce((key) =>
      writeFile(key, { path: path.join(uploadDirectory, "missing") }),
    );

    expect((await uploadPhoto(jpeg, { id })).status).toBe(503);
    await expectPhotoCount(0);
    expect((await uploadPhoto(jpeg, { id })).status).toBe(201);
  });
});

describe("Scenario 21: the upload is truncated or altered on the way", () => {
  it("refuses altered bytes and accepts the retry", async () => {
    const { admin, uploadPhoto, expectPhotoCount } = await createUploadFixture();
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
    const { admin, uploadPath, expectPhotoCount } = await createUploadFixture();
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

  it("deletes the partial file when the connection drops", async () => {
    const { admin, uploadPath, expectPhotoCount } = await createUploadFixture();
    const { headers, body } = await encodeForm(createPhotoForm(jpeg));
    const request = openRequest(uploadPath, admin.token, headers);
    request.write(body.subarray(0, body.length / 2));
    await waitUntil(async () => (await readdir(uploadDirectory)).length === 1);

    request.destroy();

    await waitUntil(async () => (await readdir(uploadDirectory)).length === 0);
    await expectPhotoCount(0);
  });
});

describe.each(["file", "thumbnail"])("GET /photos/:id/%s", (variant) => {
  it("is private to active members, also on revalidation", async () => {
    const { admin, workspaceId, uploadPhoto } = await createUploadFixture();
    const member = await addMember(server, workspaceId);
    const outsider = await createUser(server);
    const url = `/photos/${(await uploadPhoto(jpeg)).body.id}/${variant}`;

    const { headers } = await member.get(url);
    const revalidation = { "if-none-match": headers.get("etag")! };

    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(headers.get("cache-control")).toBe("private, no-cache");
    expect((await member.get(url, revalidation)).status).toBe(304);
    expect((await server.anonymous.get(url)).status).toBe(401);
    expect((await outsider.get(url)).status).toBe(404);
    await admin.patch(`/memberships/${member.membershipId}`, { active: false });
    expect((await member.get(url, revalidation)).status).toBe(404);
  });
});
