import { expect } from "vitest";
import { createStudyFixture, listEvents } from "./fixtures";
import { createPhotoForm, listPhotoKeys } from "./photoFixtures";
import type { TestServer } from "./testServer";

export async function createUploadFixture(server: TestServer) {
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
