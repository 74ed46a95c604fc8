import pg from "pg";
import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  clickButton,
  expectHeading,
  expectText,
  fillField,
  generateEmail,
  readCode,
  readLink,
  submitPassword,
} from "./controls";

test("the form explains each failure and keeps what was typed", async ({
  page,
  context,
  workshop: { chair },
}) => {
  await page.goto("/app/");
  await clickButton(page, "Email me a magic link");
  await expectText(page, "Enter your email address.");

  await submitPassword(page, { ...chair, password: "not the password" });
  await expectText(page, /wrong credentials/i);

  await context.setOffline(true);
  await submitPassword(page, chair);
  await expectText(page, /no network/i);

  await context.setOffline(false);
  await clickButton(page, "Sign in");
  await expectHeading(page, "Studies");
});

test("a link survives a mail scanner, replaces the signed-in user and works once", async ({
  page,
  api,
  openDevice,
  workshop,
}) => {
  const otherUser = await api.createUser({ displayName: "Kenji Arata" });
  await api.createWorkspace(otherUser, { name: "Eastfleet Chemicals" });
  await api.request("POST", "/auth/magic", { email: otherUser.email });
  const link = readLink(await api.waitForMail(otherUser.email, 2));
  const scanner = await openDevice();
  await scanner.goto(link);
  await expectHeading(scanner, "Finish signing in");

  await signIn(page, workshop.chair);
  await page.goto(link);
  await expectText(page, "Amara Okonkwo is signed in on this device");
  await clickButton(page, "Choose a new password");
  await fillField(page, "New password", "relief valve staple");
  await clickButton(page, "Save and sign in");

  await expectText(page, "No studies yet");
  await expect(page).not.toHaveURL(/code=/);
  expect((await api.signInUser(otherUser.email, "relief valve staple")).id).toBe(otherUser.id);

  await clickButton(scanner, "Sign in");
  await expectHeading(scanner, "This link no longer works");
  await clickButton(scanner, "Email me a code");
  await fillField(scanner, "Code", readCode(await api.waitForMail(otherUser.email, 3)));
  await clickButton(scanner, "Continue");
  await expectHeading(scanner, "Studies");
});

test("resetting a forgotten password signs the other device out at once", async ({
  page,
  api,
  openDevice,
  workshop: { chair },
}) => {
  const password = "relief valve staple";
  const otherDevice = await openDevice();
  await signIn(otherDevice, chair);

  await page.goto("/app/");
  await fillField(page, "Email", chair.email);
  await clickButton(page, "Forgot password");
  await clickButton(page, "Email me a code");
  const code = readCode(await api.waitForMail(chair.email, 2));
  await fillField(page, "Code", "0000-0000");
  await clickButton(page, "Continue");
  await expectText(page, "That code is wrong");
  await fillField(page, "Code", code.toLowerCase().replace("-", ""));
  await clickButton(page, "Continue");
  await fillField(page, "New password", password);
  await clickButton(page, "Save and sign in");

  await expectHeading(page, "Studies");
  await expectText(otherDevice, "You were signed out");
  await submitPassword(otherDevice, { ...chair, password });
  await expectHeading(otherDevice, "Studies");
});

test("a member of two workspaces picks one, switches and stays there", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.createWorkspace(chair, { name: "Eastfleet Chemicals" });
  await page.goto("/app/");
  await submitPassword(page, chair);

  await clickButton(page, /^Eastfleet Chemicals Basic/);
  await expectText(page, "No studies yet");
  await clickButton(page, /Eastfleet Chemicals/);
  await clickButton(page, /^Northmere Process Safety Professional/);
  await expectText(page, study.title);
  const readStoredAuth = async () => {
    const { origins } = await page.context().storageState({ indexedDB: true });
    const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap(({ stores }) => stores);
    return stores.flatMap(({ records }) => records).find(({ key }) => key === "auth")?.value;
  };
  await expect.poll(readStoredAuth).toContain(study.workspaceId);

  await page.reload();
  await expectText(page, study.title);
});

test("a new account waits for an invitation, and later sets its first password", async ({
  page,
  api,
  server,
  workshop: { chair, workspace, study },
}) => {
  const email = generateEmail();
  const password = "relief valve staple";
  await page.goto("/app/");
  await fillField(page, "Email", email);
  await clickButton(page, "Email me a magic link");
  await page.goto(readLink(await api.waitForMail(email)));
  await clickButton(page, "Sign in");
  await fillField(page, "Full name", "Nadia Haddad");
  await clickButton(page, "Continue");
  await expectHeading(page, "Set up your workspace");

  await chair.request("POST", `/workspaces/${workspace.id}/invitations`, {
    email,
    role: "member",
    isEngineer: true,
  });
  await api.waitForMail(email, 2);
  await clickButton(page, /^Accept the invitation/);
  await expectText(page, study.title);

  const database = new pg.Client(server.databaseUrl);
  await database.connect();
  await database.query(`UPDATE auth_tokens SET "createdAt" = now() - interval '1 hour'`);
  await database.end();
  await page.goto("/app/account");
  await clickButton(page, /^Password Not set/);
  await fillField(page, "New password", password);
  await clickButton(page, "Save password");
  await fillField(page, "Code", readCode(await api.waitForMail(email, 3)));
  await clickButton(page, "Save password");

  await expectText(page, "Change the password you sign in with");
  expect(await api.signInUser(email, password)).toMatchObject({ displayName: "Nadia Haddad" });
});
