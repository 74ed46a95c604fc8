import { afterEach, describe, expect, it, vi } from "vitest";
import { getBody } from "../../../test/apiClient";
import { addMember, createStudyFixture, listEvents } from "../../../test/fixtures";
import { createJpeg, createPhotoForm, listPhotoKeys } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { getPhotoKey, getThumbnailKey } from "./storageKeys";

const server = useTestServer();
const reason = "Shows a door code";

afterEach(() => vi.restoreAllMocks());

async function createRedactionFixture() {
  const fixture = await createStudyFixture(server);
  const form = createPhotoForm(await createJpeg());
  const uploadPath = `/studies/${fixture.study.id}/photos`;
  const photo = await getBody(fixture.admin.post(uploadPath, form));
  return { ...fixture, form, photo, uploadPath, redactPath: `/photos/${photo.id}/redact` };
}

describe("POST /photos/:id/redact", () => {
  it("erases every copy of the image, and keeps its record, its hash and other photos", async () => {
    const { admin, study, photo, uploadPath, redactPath } = await createRedactionFixture();
    const otherPhoto = await getBody(admin.post(uploadPath, createPhotoForm(await createJpeg())));
    const orphanKey = getPhotoKey(study.id, photo.id, "interrupted");
    await server.context.fileStorage.writeFile(orphanKey, Buffer.from("image"));

    const response = await admin.post(redactPath, { reason });

    expect(response.body).toEqual({ ...photo, redactReason: reason, lastSequence: 4 });
    expect((await listPhotoKeys(server, study.id)).sort()).toEqual([
      otherPhoto.storageKey,
      getThumbnailKey(otherPhoto.storageKey),
    ]);
    expect((await admin.get(`/photos/${photo.id}/thumbnail`)).status).toBe(404);
    const revalidation = { "if-none-match": `"${photo.sha256}"` };
    expect((await admin.get(`/photos/${photo.id}/file`, revalidation)).status).toBe(404);
    expect((await listEvents(server, study.id)).at(-1)).toMatchObject({
      action: "photo.redacted",
      payload: { reason, previousValues: { redactReason: null }, record: { sha256: photo.sha256 } },
    });
  });

  it("needs an admin and a reason", async () => {
    const { admin, workspaceId, photo, redactPath } = await createRedactionFixture();
    const engineer = await addMember(server, workspaceId, { isEngineer: true });

    expect((await engineer.post(redactPath, { reason })).status).toBe(403);
    expect((await admin.post(redactPath, { reason: " " })).status).toBe(400);
    expect((await admin.get(`/photos/${photo.id}/file`)).status).toBe(200);
  });

  it("works in an archived study, and keeps the first reason when repeated", async () => {
    const { admin, study, redactPath } = await createRedactionFixture();
    await admin.post(`/studies/${study.id}/archive`);

    const redactedPhoto = await getBody(admin.post(redactPath, { reason }));

    expect(await getBody(admin.post(redactPath, { reason: "Again" }))).toEqual(redactedPhoto);
    expect(await listEvents(server, study.id)).toHaveLength(redactedPhoto.lastSequence);
  });

  it("does not bring the image back when its upload is replayed", async () => {
    const { admin, study, form, uploadPath, redactPath } = await createRedactionFixture();
    await admin.post(redactPath, { reason });

    const replay = await admin.post(uploadPath, form);

    expect(replay).toMatchObject({ status: 200, body: { redactReason: reason } });
    expect(await listPhotoKeys(server, study.id)).toEqual([]);
  });

  it("finishes the erasure after the file store has failed", async () => {
    const { admin, study, redactPath } = await createRedactionFixture();
    const deleteFile = vi.spyOn(server.context.fileStorage, "deleteFile");
    deleteFile.mockRejectedValue(new Error("The file store is unavailable"));

    expect((await admin.post(redactPath, { reason })).status).toBe(200);
    expect(await listPhotoKeys(server, study.id)).toHaveLength(2);
    deleteFile.mockRestore();

    await expect.poll(() => listPhotoKeys(server, study.id), { timeout: 60_000 }).toEqual([]);
  });
});
