import { hash, randomUUID } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { addMember, createStudy, listEvents } from "../../../test/fixtures";
import { createJpeg, createPhotoForm, listPhotoKeys, TAKEN_AT } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { createUploadFixture } from "../../../test/uploadFixture";

const server = useTestServer();
const jpeg = await createJpeg(1600, 1200);

describe("POST /studies/:id/photos", () => {
  it("stores the bytes unchanged, with a thumbnail and an event that holds both hashes", async () => {
    const { admin, study, uploadPhoto } = await createUploadFixture(server);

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
    const { uploadPhoto } = await createUploadFixture(server);
    const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

    const { body } = await uploadPhoto(rotatedJpeg, { isCaptureTimeKnown: "false" });

    expect(body).toMatchObject({ width: 1200, height: 1600, isCaptureTimeKnown: false });
  });

  it("accepts a file of exactly the size limit", async () => {
    const { uploadPhoto } = await createUploadFixture(server);

    const { body } = await uploadPhoto(Buffer.concat([jpeg], MAX_PHOTO_BYTES));

    expect(body.byteCount).toBe(MAX_PHOTO_BYTES);
  });

  it("keeps one photo when the same upload arrives several times at once", async () => {
    const { admin, uploadPhoto, expectPhotoCount } = await createUploadFixture(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(jpeg, { id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    await expectPhotoCount(1);
    expect((await admin.get(`/photos/${id}/file`)).body.equals(jpeg)).toBe(true);
  });

  it("confirms a replay in an archived study, and refuses a new photo there", async () => {
    const { admin, study, uploadPhoto, expectPhotoCount } = await createUploadFixture(server);
    const { body: photo } = await uploadPhoto(jpeg);
    await admin.post(`/studies/${study.id}/archive`);

    expect(await uploadPhoto(jpeg, { id: photo.id })).toMatchObject({ status: 200, body: photo });
    expect((await uploadPhoto(jpeg)).body.error.code).toBe("study_archived");
    await expectPhotoCount(1);
  });

  it("returns id_conflict for the same id with another file, actor or study", async () => {
    const { admin, workspaceId, uploadPath, uploadPhoto, expectPhotoCount } =
      await createUploadFixture(server);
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

  it("answers 503 and commits nothing while the file store fails", async () => {
    const { uploadPhoto, expectPhotoCount } = await createUploadFixture(server);
    const { fileStorage } = server.context;
    const { writeFile } = fileStorage;
    const id = randomUUID();
    vi.spyOn(fileStorage, "writeFile").mockImplementationOnce((_key, source) =>
      writeFile("../outside.jpg", source),
    );

    expect((await uploadPhoto(jpeg, { id })).status).toBe(503);
    await expectPhotoCount(0);
    expect((await uploadPhoto(jpeg, { id })).status).toBe(201);
  });
});
