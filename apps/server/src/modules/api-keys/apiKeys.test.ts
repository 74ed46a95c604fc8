import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { addMember, createApiKey, createStudyFixture } from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

it("returns a working secret once, and neither in a replay nor in the list", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const path = `/workspaces/${workspaceId}/api-keys`;
  const body = { id: randomUUID(), name: "Drawing Reader" };

  const creation = await admin.post(path, body);
  const replay = await admin.post(path, body);

  const { secret, ...apiKey } = creation.body;
  expect([creation.status, replay.status]).toEqual([201, 200]);
  expect(apiKey).toMatchObject({ ...body, createdByName: admin.displayName });
  expect(replay.body).toEqual({ ...apiKey, secret: null });
  expect((await admin.get(path)).body.apiKeys).toEqual([apiKey]);
  expect(
    (await server.createClient(secret).get(`/workspaces/${workspaceId}/studies`)).body.studies,
  ).toMatchObject([{ id: study.id }]);
});

it("refuses a key from the moment it is revoked", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);

  expect((await admin.delete(`/api-keys/${apiKey.id}`)).status).toBe(204);

  expect((await apiKey.get(`/workspaces/${workspaceId}/studies`)).status).toBe(401);
  expect((await admin.get(`/workspaces/${workspaceId}/api-keys`)).body.apiKeys).toEqual([]);
  expect((await admin.delete(`/api-keys/${apiKey.id}`)).status).toBe(204);
});

it("lets neither a member nor a key manage keys", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);
  const path = `/workspaces/${workspaceId}/api-keys`;

  for (const client of [await addMember(server, workspaceId, { isEngineer: true }), apiKey]) {
    const responses = [
      await client.get(path),
      await client.post(path, { name: "Second" }),
      await client.delete(`/api-keys/${apiKey.id}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  }
});
