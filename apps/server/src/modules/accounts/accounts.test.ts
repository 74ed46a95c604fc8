import { describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import {
  addMember,
  createStudy,
  createStudyFixture,
  createUser,
  createWorkspace,
  listEvents,
} from "../../../test/fixtures";
import { PASSWORD, requestSignInMail } from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer({ environment: { WORKSHEET_URL: "https://worksheet.example/" } });

it("lists only the workspaces in which the caller is active", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const member = await addMember(server, workspaceId);
  const ownWorkspaceId = await createWorkspace(server, member);
  await admin.patch(`/memberships/${member.membershipId}`, { active: false });

  expect((await member.get("/me")).body).toMatchObject({
    workspaces: [{ id: ownWorkspaceId }],
    memberships: [{ workspaceId: ownWorkspaceId, role: "admin" }],
    worksheetUrl: "https://worksheet.example/",
  });
});

describe("PATCH /me", () => {
  it("changes the name in the member list and in no record", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);

    await admin.patch("/me", { displayName: "  Amara Lindqvist " });

    const { members } = await getBody(admin.get(`/workspaces/${workspaceId}/members`));
    expect(members).toMatchObject([{ displayName: "Amara Lindqvist" }]);
    expect((await admin.get(`/studies/${study.id}/changes`)).body.study.createdByName).toBe(
      "Amara Okonkwo",
    );
  });

  it("turns one mail preference off and leaves the other on", async () => {
    const user = await createUser(server);

    await user.patch("/me", { isWeeklyMailEnabled: false });

    expect((await user.get("/me")).body.user).toMatchObject({
      isAssignmentMailEnabled: true,
      isWeeklyMailEnabled: false,
    });
  });

  it.each([
    {},
    { displayName: " " },
    { displayName: "x".repeat(201) },
    { email: "other@example.com" },
    { displayName: "Amara", passwordHash: "x" },
  ])("refuses body %#", async (body) => {
    const user = await createUser(server);

    expect((await user.patch("/me", body)).status).toBe(400);
  });
});

describe("DELETE /me", () => {
  it("removes the address and password, deactivates the memberships and keeps the records", async () => {
    const { admin, workspaceId } = await createStudyFixture(server);
    const member = await addMember(server, workspaceId);
    await member.put("/me/password", { password: PASSWORD });
    const study = await createStudy(member, workspaceId);

    expect((await member.delete("/me")).status).toBe(204);

    const row = await server.context.database
      .selectFrom("users")
      .selectAll()
      .where("id", "=", member.id)
      .executeTakeFirst();
    expect(row).toMatchObject({ email: null, passwordHash: null });
    expect((await listEvents(server, workspaceId)).at(-1)).toMatchObject({
      action: "membership.updated",
      actorId: member.id,
      payload: { record: { active: false } },
    });
    expect((await admin.get(`/studies/${study.id}/changes`)).body.study).toEqual(study);
    expect(
      (await admin.patch(`/memberships/${member.membershipId}`, { active: true })).status,
    ).toBe(400);
  });

  it("leaves nothing to a later account with the same address", async () => {
    const { admin, workspaceId } = await createStudyFixture(server);
    const user = await createUser(server);
    const { email } = user;
    await createWorkspace(server, user);
    await getBody(
      admin.post(`/workspaces/${workspaceId}/invitations`, {
        email,
        role: "admin",
        isEngineer: true,
      }),
    );
    await server.waitForJobs();
    await getBody(user.delete("/me"));

    const { code } = await requestSignInMail(server, email);
    const { token } = await getBody(server.anonymous.post("/auth/magic/verify", { email, code }));

    const account = await getBody(server.createClient(token).get("/me"));
    expect(account).toMatchObject({ user: { displayName: "" }, workspaces: [], invitations: [] });
    expect(account.user.id).not.toBe(user.id);
  });

  it("changes nothing if the caller is the last admin of a workspace with other members", async () => {
    const { admin, workspaceId } = await createStudyFixture(server);
    await addMember(server, workspaceId);
    await createWorkspace(server, admin);
    const account = await getBody(admin.get("/me"));

    const response = await admin.delete("/me");

    expect(response.body.error).toMatchObject({ code: "last_admin", details: { workspaceId } });
    expect((await admin.get("/me")).body).toEqual(account);
  });

  it("leaves no active membership when workspaces are created at the same time", async () => {
    const user = await createUser(server);
    const postWorkspace = () =>
      user.post("/workspaces", { name: "Harrow Quay", isEngineer: false });

    const [, deletion] = await Promise.all([
      postWorkspace(),
      user.delete("/me"),
      postWorkspace(),
      postWorkspace(),
    ]);

    const memberships = server.context.database
      .selectFrom("memberships")
      .select("id")
      .where("userId", "=", user.id);
    expect(deletion.status).toBe(204);
    expect(await memberships.where("active", "=", true).execute()).toEqual([]);
  });
});
