import { hash, randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { addMember, createApiKey, createStudyFixture, listEvents } from "../../../test/fixtures";
import { createImage, createPdf, postDrawing } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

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

it("asks which page of a longer PDF to use, and stores nothing", async () => {
  const { admin, study } = await createStudyFixture(server);

  const { body } = await postDrawing(admin, study.id, {}, createPdf("0 0 12 12", "", ""));

  expect(body.error).toMatchObject({ code: "invalid_image", details: { pageCount: 2 } });
  expect(await listEvents(server, study.id)).toHaveLength(1);
});

it("refuses a member who is no facilitator, and a missing revision", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  expect((await postDrawing(await addMember(server, workspaceId), study.id)).status).toBe(403);
  expect((await postDrawing(admin, study.id, { revision: " " })).status).toBe(400);
});
