import { createHash, randomUUID } from "node:crypto";
import { beforeAll, describe, expect, it, vi } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createExport, readPdf, waitForExport } from "../../../test/exports/exportClient";
import { addMember, createStudy, createStudyFixture, listEvents } from "../../../test/fixtures";
import { createJpeg, createPhotoForm } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { runWorkerTask } from "../../infrastructure/workerTask";
import { setSubscription } from "../entitlements/service";

vi.mock("../../infrastructure/workerTask", { spy: true });

const server = useTestServer();

function listExportKeys(studyId: string) {
  return server.context.fileStorage.listKeys(`studies/${studyId}/exports/`);
}

async function createPhotoFixture() {
  const { admin, study } = await createStudyFixture(server);
  const uploadPhoto = async () =>
    getBody(admin.post(`/studies/${study.id}/photos`, createPhotoForm(await createJpeg())));
  const redactPhoto = (photo) =>
    getBody(admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a face" }));
  return { admin, study, uploadPhoto, redactPhoto };
}

describe("a finished export of an empty, archived study", () => {
  const id = randomUUID();
  let admin, workspaceId, study, record;

  beforeAll(async () => {
    ({ admin, workspaceId } = await createStudyFixture(server));
    study = await createStudy(admin, workspaceId, { title: 'Колонна "K-1"\r\nSet-Cookie: a=b' });
    await getBody(admin.post(`/studies/${study.id}/archive`));
    record = await createExport(admin, study.id, { id });
  });

  it("downloads as a PDF with the logged hash, and a file name that stays one header", async () => {
    const { body, headers } = await server.anonymous.get(record.downloadUrl);

    expect(createHash("sha256").update(body).digest("hex")).toBe(record.sha256);
    expect((await readPdf(body)).text).toContain("No recommendation has been raised.");
    expect(decodeURIComponent(headers.get("content-disposition"))).toContain(
      "Колонна K-1 Set-Cookie a b",
    );
    expect(headers.has("set-cookie")).toBe(false);
  });

  it("logs its request and completion under the requester, and nothing for a replay", async () => {
    const replay = await admin.post(`/studies/${study.id}/exports`, { id });

    expect([replay.status, replay.body.state]).toEqual([200, "ready"]);
    const events = (await listEvents(server, study.id)).filter(({ targetId }) => targetId === id);
    expect(events.map(({ action, actorId }) => [action, actorId])).toEqual([
      ["export.requested", admin.id],
      ["export.completed", admin.id],
    ]);
    expect((await getBody(admin.get(`/studies/${study.id}/exports`))).exports).toMatchObject([
      { id },
    ]);
  });

  it.each(["downloadUrl", "viewerUrl"])("refuses an altered or expired %s", async (linkName) => {
    const link = (await getBody(admin.get(`/exports/${id}`)))[linkName];
    const alteredLinks = [
      link.replace(id, randomUUID()),
      link.replace(/expiresAt=\d/, "expiresAt=9"),
      link.replace(/membershipId=[^&]+/, `membershipId=${randomUUID()}`),
      link.replace(/signature=\w+/, `signature=${"0".repeat(64)}`),
    ];
    for (const alteredLink of alteredLinks)
      expect((await server.anonymous.get(alteredLink)).status).toBe(403);

    expect((await server.anonymous.get(link)).status).toBe(200);
    server.setTime(new Date(Date.now() + 5 * 60_000));
    expect((await server.anonymous.get(link)).status).toBe(403);
  });

  it("refuses a link once its member is deactivated", async () => {
    const member = await addMember(server, workspaceId);
    const { downloadUrl } = await getBody(member.get(`/exports/${id}`));
    await getBody(admin.patch(`/memberships/${member.membershipId}`, { active: false }));

    expect((await server.anonymous.get(downloadUrl)).status).toBe(404);
  });
});

it.each([
  { plan: "basic", subscriptionStatus: "none" },
  { plan: "team", subscriptionStatus: "canceled" },
])("refuses an export on $plan with status $subscriptionStatus", async (subscription) => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  await setSubscription(server.context, workspaceId, subscription);

  expect((await admin.post(`/studies/${study.id}/exports`, {})).body.error.code).toBe(
    "plan_required",
  );
});

it("names an unknown time zone's field", async () => {
  const { admin, study } = await createStudyFixture(server);

  const { body } = await admin.post(`/studies/${study.id}/exports`, { timeZone: "Mars/Olympus" });

  expect(body.error.details.issues).toMatchObject([{ path: "timeZone" }]);
});

it("erases the exports that hold a redacted photo, and keeps the others", async () => {
  const { admin, study, uploadPhoto, redactPhoto } = await createPhotoFixture();
  const earlierBundle = await createExport(admin, study.id, { format: "bundle" });
  const photo = await uploadPhoto();
  const report = await createExport(admin, study.id);

  await redactPhoto(photo);

  expect((await server.anonymous.get(report.downloadUrl)).status).toBe(404);
  expect(await waitForExport(admin, report.id)).toMatchObject({
    state: "failed",
    errorCode: "photo_redacted",
  });
  await server.waitForJobs();
  expect(await listExportKeys(study.id)).toEqual([earlierBundle.fileKey]);
});

it("renders again when a photo is redacted after the snapshot was read", async () => {
  const { admin, study, uploadPhoto, redactPhoto } = await createPhotoFixture();
  const photo = await uploadPhoto();
  vi.mocked(runWorkerTask).mockImplementationOnce(async (task) => {
    const file = await runWorkerTask(task);
    await redactPhoto(photo);
    return file;
  });

  const record = await createExport(admin, study.id);

  const { pages, text } = await readPdf(await getBody(admin.get(record.downloadUrl)));
  expect(pages.filter(({ imageCount }) => imageCount > 0)).toEqual([]);
  expect(text).toContain("An admin redacted this image.");
  await server.waitForJobs();
  expect(await listExportKeys(study.id)).toEqual([record.fileKey]);
});
