import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { addMember, createUser, createWorkspace } from "../../../test/fixtures";
import { generateEmail } from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";
import { setSubscription } from "../entitlements/service";

const server = useTestServer({ environment: { SIGN_UP_EMAIL_DOMAINS: "example.com" } });

async function createInvitationFixture(adminName = "Amara Okonkwo") {
  const admin = await createUser(server, { displayName: adminName });
  const workspaceId = await createWorkspace(server, admin);
  const invitee = await createUser(server, { displayName: "Priya Raman" });
  const path = `/workspaces/${workspaceId}/invitations`;
  const invite = (fields = {}) =>
    admin.post(path, { email: invitee.email, role: "member", isEngineer: true, ...fields });
  return { admin, workspaceId, invitee, path, invite };
}

async function listMail(email: string) {
  await server.waitForJobs();
  return server.inbox.listMessages(email);
}

it("mails the address, which then sees the invitation and joins with its rights", async () => {
  const { admin, invitee, path, invite } = await createInvitationFixture();

  const { status, body: invitation } = await invite({ email: ` ${invitee.email.toUpperCase()}` });

  expect(status).toBe(201);
  expect(await listMail(invitee.email)).toMatchObject([
    {
      subject: "Amara Okonkwo invited you to Kestrel Point on Hazroom",
      text: expect.stringContaining(`${server.url}/app/\n`),
    },
  ]);
  expect((await admin.get(path)).body.invitations).toEqual([invitation]);
  expect((await invitee.get("/me")).body.invitations).toEqual([invitation]);

  const membership = await getBody(invitee.post(`/invitations/${invitation.id}/accept`));

  expect(membership).toMatchObject({
    userId: invitee.id,
    role: "member",
    isEngineer: true,
    active: true,
  });
  expect((await invitee.get("/me")).body).toMatchObject({
    invitations: [],
    memberships: [membership],
  });
});

it("gives one membership for concurrent acceptances, and none to another address", async () => {
  const { admin, invitee, invite } = await createInvitationFixture();
  const acceptPath = `/invitations/${(await getBody(invite())).id}/accept`;
  expect((await (await createUser(server)).post(acceptPath)).status).toBe(404);

  const [first, second] = await Promise.all([
    getBody(invitee.post(acceptPath)),
    getBody(invitee.post(acceptPath)),
  ]);

  expect(second).toEqual(first);
  expect((await admin.post(acceptPath)).status).toBe(404);
});

it("readmits a deactivated member by a new invitation only", async () => {
  const { admin, invitee, invite } = await createInvitationFixture();
  const firstPath = `/invitations/${(await getBody(invite({ role: "admin" }))).id}/accept`;
  const { id } = await getBody(invitee.post(firstPath));
  await admin.patch(`/memberships/${id}`, { active: false });

  expect((await invitee.post(firstPath)).status).toBe(404);
  const response = await invitee.post(`/invitations/${(await getBody(invite())).id}/accept`);

  expect(response.body).toMatchObject({ id, role: "member", active: true });
});

it("admits nobody by a revoked or replaced invitation", async () => {
  const { admin, invitee, path, invite } = await createInvitationFixture();
  const replaced = await getBody(invite({ role: "admin" }));
  const revoked = await getBody(invite());
  expect((await admin.get(path)).body.invitations).toEqual([revoked]);

  expect((await admin.delete(`/invitations/${revoked.id}`)).status).toBe(204);

  expect((await invitee.post(`/invitations/${replaced.id}/accept`)).status).toBe(404);
  expect((await invitee.post(`/invitations/${revoked.id}/accept`)).status).toBe(404);
});

it("blocks only new invitations after a lapse, and mails nothing for a replay", async () => {
  const { workspaceId, invitee, invite } = await createInvitationFixture();
  const id = randomUUID();
  await invite({ id });
  await setSubscription(server.context, workspaceId, {
    plan: "team",
    subscriptionStatus: "canceled",
  });

  expect((await invite()).body.error.code).toBe("plan_required");
  expect((await invite({ id })).status).toBe(200);
  expect((await invitee.post(`/invitations/${id}/accept`)).status).toBe(200);
  expect(await listMail(invitee.email)).toHaveLength(1);
});

it("refuses an active member's address, and one outside SIGN_UP_EMAIL_DOMAINS", async () => {
  const { admin, invite } = await createInvitationFixture();

  for (const email of [admin.email, generateEmail("other.example")]) {
    expect((await invite({ email })).body.error.details.issues).toMatchObject([{ path: "email" }]);
  }
});

it("lets no ordinary member create, list or revoke an invitation", async () => {
  const { workspaceId, path, invite } = await createInvitationFixture();
  const member = await addMember(server, workspaceId, { isEngineer: true });
  const { id } = await getBody(invite());

  const responses = [
    await member.post(path, { email: generateEmail(), role: "member", isEngineer: false }),
    await member.get(path),
    await member.delete(`/invitations/${id}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

it("keeps markup and line breaks in the inviter's name as text", async () => {
  const otherEmail = generateEmail();
  const { invitee, invite } = await createInvitationFixture(`<b>Amara</b>\r\nBcc: ${otherEmail}`);

  await invite();

  const [mail] = await listMail(invitee.email);
  expect(mail?.subject).toBe(
    `<b>Amara</b> Bcc: ${otherEmail} invited you to Kestrel Point on Hazroom`,
  );
  expect(mail?.html).toContain("&lt;b&gt;Amara&lt;/b&gt;");
  expect(mail?.html).not.toContain("<b>");
  expect(await listMail(otherEmail)).toEqual([]);
});
