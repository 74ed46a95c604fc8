import { randomUUID } from "node:crypto";
import { openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  clickButton,
  expectHeading,
  expectText,
  fillField,
  readLink,
  submitPassword,
} from "./controls";

test("an admin invites, promotes, deactivates and reactivates a member", async ({
  page,
  api,
  openDevice,
  workshop: { chair, study },
}) => {
  const invitee = await api.createUser({ displayName: "Priya Raman" });
  await signIn(page, chair);
  await openTab(page, "Settings");
  await clickButton(page, "Invite");
  await expectText(page, "Members can read every study in Northmere Process Safety");
  await fillField(page, "Email", chair.email);
  await clickButton(page, "Send invitation");
  await expectText(page, "Amara Okonkwo is already a member.");
  await fillField(page, "Email", invitee.email);
  await clickButton(page, "Send invitation");

  const inviteePage = await openDevice();
  await inviteePage.goto(readLink(await api.waitForMail(invitee.email, 2)));
  await submitPassword(inviteePage, invitee);
  await clickButton(inviteePage, /^Accept the invitation/);
  await expectText(inviteePage, study.title);
  await openTab(inviteePage, "Settings");
  await expectText(inviteePage, "Only an admin can manage the subscription.");
  await expect(
    inviteePage.getByRole("button", {
      name: /^(Invite|API keys|Workspace trail|Manage subscription)/,
    }),
  ).toHaveCount(0);

  await clickButton(page, "See all members");
  await clickButton(page, /Priya Raman/);
  await page.getByRole("switch", { name: /^Engineer/ }).click();
  await clickButton(page, "Save");
  await expect(inviteePage.getByRole("button", { name: /Priya Raman.*Engineer/ })).toBeVisible();

  const text = "Set a proof-test interval for the overfill trip";
  await api.sendMutations(chair, study.id, [
    {
      type: "recommendation.add",
      data: { recommendationId: randomUUID(), text, ownerId: invitee.id },
    },
  ]);
  await clickButton(page, /Priya Raman/);
  await clickButton(page, "Deactivate member");
  await expect(page.getByRole("dialog")).toContainText(text);
  await clickButton(page, "Deactivate");
  await expectText(inviteePage, "You no longer have access");

  await clickButton(page, /Priya Raman.*Inactive/);
  await clickButton(page, "Reactivate");
  await expect(inviteePage.getByRole("tab", { name: /^Studies/ })).toBeVisible();
});

test("the last admin leaves only after appointing another", async ({
  page,
  api,
  workshop: { chair, workspace },
}) => {
  const member = await api.addMember(chair, workspace, { displayName: "Tomas Lindqvist" });
  await chair.request("POST", `/workspaces/${workspace.id}/invitations`, {
    email: "mistyped@example.com",
    role: "member",
    isEngineer: false,
  });
  await signIn(page, chair);
  await openTab(page, "Settings");
  await clickButton(page, /^Account Name/);
  await clickButton(page, /^Leave workspace/);
  await expectText(page, "You’re its only admin");

  await clickButton(page, "See all members");
  await clickButton(page, "Invitation to mistyped@example.com");
  await page.getByRole("menuitem", { name: "Revoke invitation" }).click();
  await clickButton(page, "Revoke invitation");
  await clickButton(page, /Tomas Lindqvist/);
  await page.getByRole("radio", { name: /^Admin/ }).click();
  await clickButton(page, "Save");
  await clickButton(page, /Amara Okonkwo/);
  await clickButton(page, "Leave workspace");
  await clickButton(page, "Leave");

  await expectHeading(page, "Set up your workspace");
  expect(await member.request("GET", "/me")).toMatchObject({
    workspaces: [{ plan: "professional" }],
    memberships: [{ role: "admin" }],
  });
  expect(await member.request("GET", `/workspaces/${workspace.id}/invitations`)).toEqual({
    invitations: [],
  });
});
