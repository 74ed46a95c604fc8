import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createApiKey, createStudyFixture, createUser, listEvents } from "../../../test/fixtures";
import { countConcurrentStatuses } from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";
import { verifyStoredLog } from "../audit/verifyStoredLog";

const server = useTestServer();

describe("POST /workspaces", () => {
  it.each([true, false])(
    "starts on Basic, with its creator as admin and isEngineer %s",
    async (isEngineer) => {
      const user = await createUser(server);

      const { status, body } = await user.post("/workspaces", { name: " Northmere ", isEngineer });

      expect(status).toBe(201);
      expect(body).toMatchObject({
        name: "Northmere",
        plan: "basic",
        studyLimit: 1,
        subscriptionStatus: "none",
        billingCustomerId: null,
      });
      expect((await user.get("/me")).body.memberships).toMatchObject([
        { role: "admin", isEngineer, active: true },
      ]);
      expect((await user.get(`/workspaces/${body.id}/studies`)).body.studies).toEqual([]);
    },
  );

  it.each([
    [1, 400],
    [2, 201],
    [80, 201],
    [81, 400],
  ])("answers a name of %i characters with %i", async (length, expectedStatus) => {
    const user = await createUser(server);

    expect(
      (await user.post("/workspaces", { name: "x".repeat(length), isEngineer: true })).status,
    ).toBe(expectedStatus);
  });

  it("needs the account to have given its name", async () => {
    const user = await createUser(server, { displayName: "" });

    const response = await user.post("/workspaces", { name: "Northmere", isEngineer: true });

    expect(response.body.error.details.issues).toMatchObject([{ path: "displayName" }]);
    expect((await user.get("/me")).body.workspaces).toEqual([]);
  });

  it("creates one workspace from concurrent requests with one id, which nobody else may reuse", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const body = { id: randomUUID(), name: "Northmere", isEngineer: true };

    expect(await countConcurrentStatuses(8, () => user.post("/workspaces", body))).toEqual({
      201: 1,
      200: 7,
    });
    expect((await otherUser.post("/workspaces", body)).body.error.code).toBe("id_conflict");
    expect(await listEvents(server, body.id)).toHaveLength(2);
  });
});

it("logs every workspace change without addresses or secrets, and the log verifies", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const invitee = await createUser(server);
  const invite = () =>
    getBody(
      admin.post(`/workspaces/${workspaceId}/invitations`, {
        email: invitee.email,
        role: "member",
        isEngineer: false,
      }),
    );
  await admin.delete(`/invitations/${(await invite()).id}`);
  const membership = await getBody(invitee.post(`/invitations/${(await invite()).id}/accept`));
  await admin.patch(`/memberships/${membership.id}`, { isEngineer: true });
  await admin.delete(`/api-keys/${(await createApiKey(server, admin, workspaceId)).id}`);
  await invitee.delete("/me");

  const events = await listEvents(server, workspaceId);

  expect(events.map((event) => event.action)).toEqual([
    "workspace.created",
    "membership.created",
    "workspace.updated",
    "study.registered",
    "invitation.created",
    "invitation.revoked",
    "invitation.created",
    "invitation.accepted",
    "membership.created",
    "membership.updated",
    "api_key.created",
    "api_key.revoked",
    "membership.updated",
  ]);
  expect(JSON.stringify(events)).not.toMatch(/@example\.com|secret/i);
  expect(
    (await verifyStoredLog(server.context, { kind: "workspace", id: workspaceId })).failures,
  ).toEqual([]);
});
