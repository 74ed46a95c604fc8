import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import {
  clickButton,
  expectHeading,
  expectText,
  fillField,
  readCode,
  submitPassword,
} from "./controls";

test.beforeEach(({ page, workshop }) => signIn(page, workshop.chair));

test("a user changes their appearance, name, mail preferences and password", async ({
  page,
  api,
  workshop: { chair },
}) => {
  const password = "relief valve staple";
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: /^Dark/ }).click();
  await clickButton(page, /^Account Name/);
  await page.getByRole("switch", { name: /^Weekly reminder/ }).click();
  await clickButton(page, /^Name/);
  await fillField(page, "Full name", "Amara Lindqvist");
  await clickButton(page, "Save");

  await clickButton(page, /^Password/);
  await fillField(page, "Current password", "not the password");
  await fillField(page, "New password", password);
  await clickButton(page, "Save password");
  await expectText(page, "That isn’t your current password.");
  await clickButton(page, "Forgot it? Email me a code");
  await fillField(page, "Code", readCode(await api.waitForMail(chair.email, 2)));
  await clickButton(page, "Save password");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.goto("/app/settings");
  await expect(page.getByRole("radio", { name: /^Dark/ })).toBeChecked();
  await expect(page.getByRole("button", { name: /Amara Lindqvist.*Admin/ })).toBeVisible();
  const { user } = await (await api.signInUser(chair.email, password)).request("GET", "/me");
  expect(user).toMatchObject({ isAssignmentMailEnabled: true, isWeeklyMailEnabled: false });
});

test("unsynced work blocks deleting the account, and survives signing out", async ({
  page,
  context,
  api,
  workshop: { chair, study },
}) => {
  await openStudy(page, study.title);
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
  await context.setOffline(true);
  await clickButton(page, "Start session");
  await clickButton(page, "Back");
  await openTab(page, "Settings");
  await clickButton(page, /^Account Name/);
  await clickButton(page, /^Delete account/);
  await expectHeading(page, "Sync before deleting your account");
  await clickButton(page, "Cancel");

  await clickButton(page, "Back");
  await clickButton(page, "Sign out");
  // The open dialog must survive a change of size class.
  await page.setViewportSize(VIEWPORTS.phone);
  await expect(page.getByRole("dialog")).toContainText(/items? ha(s|ve)n’t synced/);
  await clickButton(page.getByRole("dialog"), "Sign out");
  await expectText(page, "Sign in to join your workshop.");
  await context.setOffline(false);
  expect((await api.getStudy(chair, study.id)).sessions).toEqual([]);
  await submitPassword(page, chair);
  await expectHeading(page, "Studies");
  await expect.poll(async () => (await api.getStudy(chair, study.id)).sessions).toHaveLength(1);

  await openTab(page, "Settings");
  await clickButton(page, /^Account Name/);
  await clickButton(page, /^Delete account/);
  await fillField(page, "Type your email address to confirm", chair.email);
  await clickButton(page, "Delete account");
  await expect(page.getByLabel("Email", { exact: true })).toHaveValue("");
  await expect(api.signInUser(chair.email, chair.password)).rejects.toThrow(/invalid_credentials/);
});

test("an admin gets one working API key despite a lost response, and revokes it", async ({
  page,
  request,
  workshop: { chair, workspace },
}) => {
  await openTab(page, "Settings");
  await clickButton(page, /^API keys/);
  await clickButton(page, "New API key");
  await fillField(page, "Key name", "Drawing Reader");
  let postCount = 0;
  await page.route("**/workspaces/*/api-keys", async (route) => {
    if (route.request().method() !== "POST" || ++postCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await clickButton(page, "Create key");
  await expect(page.getByRole("dialog")).toContainText("No network");
  await clickButton(page, "Create key");

  const headers = { authorization: `Bearer ${await page.getByText(/^hzk_/).innerText()}` };
  const getStatus = async () =>
    (await request.get(`/workspaces/${workspace.id}/studies`, { headers })).status();
  expect(await getStatus()).toBe(200);
  expect((await chair.request("GET", `/workspaces/${workspace.id}/api-keys`)).apiKeys).toHaveLength(
    1,
  );

  await clickButton(page, "Done");
  await clickButton(page, "Revoke Drawing Reader");
  await clickButton(page, "Revoke");
  await expectText(page, "No API keys");
  expect(await getStatus()).toBe(401);
});

test("the plan follows a subscription through its grace period and lapse", async ({
  page,
  api,
  workshop: { workspace },
}) => {
  const pastDue = { plan: "professional", subscriptionStatus: "past_due" };
  await openTab(page, "Settings");
  await expect(page.getByLabel("1 of 25 studies used")).toBeVisible();

  await api.setSubscription(workspace.id, pastDue);
  await expectText(page, /Professional continues until/);
  for (const buttonName of [/^Report export/, "Export a study"]) {
    await clickButton(page, buttonName);
    await page.getByRole("radio", { name: /^Condensate/ }).click();
    await expect(page).toHaveURL(/\/reports$/);
    await clickButton(page, "Back");
  }

  await api.setSubscription(workspace.id, { ...pastDue, statusChangedAt: "2020-01-01T00:00:00Z" });
  await expect(page.getByLabel("1 of 1 study used")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export a study" })).toHaveCount(0);
  await clickButton(page, "Invite");
  await expect(page.getByRole("dialog")).toContainText("The Professional subscription has lapsed");
  await clickButton(page, "See plan");
  await expectText(page, "Unlimited studies");

  await clickButton(page, "Manage subscription");
  await expect(page).toHaveURL(new RegExp(`workspaceId=${workspace.id}`));
});
