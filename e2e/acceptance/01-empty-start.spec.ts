import {
  clickButton,
  expectHeading,
  expectText,
  fillField,
  generateEmail,
  readCode,
} from "../accounts/controls";
import { expect, test } from "../support/fixtures";

test("Acceptance check 1: Empty start", async ({ page, api }) => {
  const email = generateEmail();
  const password = "relief valve staple";

  await page.goto("/app/");
  await clickButton(page, "Create account");
  await fillField(page, "Email", email);
  await clickButton(page, "Email me a code");
  await fillField(page, "Code", readCode(await api.waitForMail(email)));
  await clickButton(page, "Continue");

  await expectHeading(page, "What’s your name?");
  await clickButton(page, "Continue");
  await expectText(page, "Enter your name.");
  await fillField(page, "Full name", "Nadia Haddad");
  await fillField(page, "Password", password);
  await clickButton(page, "Continue");

  await fillField(page, "Workspace name", "Harrow Quay Storage");
  await clickButton(page, "Create workspace");
  await expectText(page, "Choose one of the two.");
  await page.getByRole("radio", { name: /^I’m an engineer/ }).click();
  await clickButton(page, "Create workspace");

  await expectHeading(page, "Studies");
  await expectText(page, "No studies yet");
  await page.getByRole("button", { name: "New study" }).last().click();
  await expect(page.getByRole("dialog", { name: "New study" })).toBeVisible();

  const user = await api.signInUser(email, password);
  expect(await user.request("GET", "/me")).toMatchObject({
    workspaces: [{ name: "Harrow Quay Storage", plan: "basic" }],
    memberships: [{ displayName: "Nadia Haddad", role: "admin", isEngineer: true }],
  });
});
