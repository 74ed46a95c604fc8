import { describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { addMember, createApiKey, createStudyFixture, listEvents } from "../../../test/fixtures";
import { generateEmail } from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

async function createTeamFixture(role: "admin" | "member" = "member") {
  const fixture = await createStudyFixture(server);
  const member = await addMember(server, fixture.workspaceId, { role });
  const { memberships } = await getBody(fixture.admin.get("/me"));
  return {
    ...fixture,
    member,
    adminPath: `/memberships/${memberships[0].id}`,
    memberPath: `/memberships/${member.membershipId}`,
  };
}

describe("an admin", () => {
  it("changes the engineer flag, which is logged once with its previous value", async () => {
    const { admin, member, memberPath, workspaceId } = await createTeamFixture();

    const response = await admin.patch(memberPath, { isEngineer: true });
    await admin.patch(memberPath, { isEngineer: true });

    expect(response.body).toMatchObject({
      isEngineer: true,
      displayName: member.displayName,
      email: member.email,
    });
    const events = (await listEvents(server, workspaceId)).filter(
      ({ action }) => action === "membership.updated",
    );
    expect(events).toMatchObject([
      { actorId: admin.id, payload: { previousValues: { isEngineer: false } } },
    ]);
  });

  it("withdraws and restores access with immediate effect", async () => {
    const { admin, member, memberPath, study } = await createTeamFixture();

    await admin.patch(memberPath, { active: false });
    expect((await member.get(`/studies/${study.id}/changes`)).status).toBe(404);
    expect((await member.patch(memberPath, { active: true })).status).toBe(404);

    await admin.patch(memberPath, { active: true });
    expect((await member.get(`/studies/${study.id}/changes`)).status).toBe(200);
  });
});

describe("a member", () => {
  it("sets and clears their own company and discipline", async () => {
    const { member, memberPath } = await createTeamFixture();

    await member.patch(memberPath, { company: " Northmere ", discipline: "Process" });
    const response = await member.patch(memberPath, { discipline: null });

    expect(response.body).toMatchObject({ company: "Northmere", discipline: null });
  });

  it("changes neither their own rights nor anyone else's membership", async () => {
    const { member, memberPath, adminPath } = await createTeamFixture();

    const responses = [
      await member.patch(memberPath, { isEngineer: true }),
      await member.patch(memberPath, { role: "admin", company: "Northmere" }),
      await member.patch(adminPath, { company: "Northmere" }),
      await member.patch(adminPath, { active: false }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    expect((await member.patch(memberPath, { userId: member.id })).status).toBe(400);
  });
});

describe("leaving", () => {
  it("keeps the creator's records and the subscription in the workspace", async () => {
    const { admin, adminPath, member, workspaceId, study } = await createTeamFixture("admin");

    expect((await admin.patch(adminPath, { active: false })).body.active).toBe(false);

    expect((await member.get(`/workspaces/${workspaceId}/entitlement`)).body.effectivePlan).toBe(
      "team",
    );
    expect((await member.get(`/studies/${study.id}/changes`)).body.study).toEqual(study);
    expect((await member.get(`/workspaces/${workspaceId}/members`)).body.members).toMatchObject([
      { displayName: admin.displayName, active: false },
      { displayName: member.displayName, active: true },
    ]);
  });

  it.each([{ active: false }, { role: "member" }])(
    "refuses %j for the last admin",
    async (changes) => {
      const { admin, adminPath } = await createTeamFixture();

      const response = await admin.patch(adminPath, changes);

      expect([response.status, response.body.error.code]).toEqual([409, "last_admin"]);
    },
  );

  it("keeps one admin when two leave at once", async () => {
    const { admin, adminPath, member, memberPath, workspaceId } = await createTeamFixture("admin");
    await addMember(server, workspaceId);

    const responses = await Promise.all([
      admin.patch(adminPath, { active: false }),
      member.patch(memberPath, { active: false }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("keeps one admin when two demote each other at once", async () => {
    const { admin, adminPath, member, memberPath } = await createTeamFixture("admin");

    const responses = await Promise.all([
      admin.patch(memberPath, { role: "member" }),
      member.patch(adminPath, { role: "member" }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it.each([{ active: false }, { role: "member" }])(
    "revokes the invitations that an admin sent after %j, and no others",
    async (changes) => {
      const { admin, member, memberPath, workspaceId } = await createTeamFixture("admin");
      const path = `/workspaces/${workspaceId}/invitations`;
      const rights = { role: "admin", isEngineer: true };
      const retainedInvitation = await getBody(
        admin.post(path, { email: generateEmail(), ...rights }),
      );
      await getBody(member.post(path, { email: generateEmail(), ...rights }));

      await getBody(admin.patch(memberPath, changes));

      expect((await admin.get(path)).body.invitations).toEqual([retainedInvitation]);
    },
  );

  it("revokes the API keys when the last member goes", async () => {
    const { admin, adminPath, member, memberPath, workspaceId } = await createTeamFixture("admin");
    const apiKey = await createApiKey(server, admin, workspaceId);

    await getBody(admin.patch(adminPath, { active: false }));
    expect((await apiKey.get(`/workspaces/${workspaceId}/studies`)).status).toBe(200);

    await getBody(member.patch(memberPath, { active: false }));
    expect((await apiKey.get(`/workspaces/${workspaceId}/studies`)).status).toBe(401);
  });
});
