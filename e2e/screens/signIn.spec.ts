import { fillField, generateEmail, readLink, submitPassword } from "../accounts/controls";
import { LONG_NAMES } from "./longNames";
import { test } from "./tour";

test("the screens from sign-in to an empty workspace", async ({ page, api, tour }) => {
  const email = generateEmail();
  await page.goto("/app/");
  await tour.checkState("sign-in", "Email me a magic link");
  await submitPassword(page, { email, password: "not the password" });
  await tour.checkState("sign-in-error", /wrong credentials/i);
  await tour.press("Forgot password");
  await tour.checkState("sign-in-reset", "Reset your password");
  await tour.press("Back to sign in");
  await tour.press("Create account");
  await tour.checkState("sign-up", "Create your account");
  await fillField(page, "Email", email);
  await tour.press("Email me a code");
  await tour.checkState("sign-up-code", "Check your email");

  await page.goto(readLink(await api.waitForMail(email)));
  await tour.checkState("magic-link", "Finish signing in");
  await tour.press("Choose a new password");
  await tour.checkState("magic-link-password", "Choose a password");
  await tour.press("Sign in without changing it");
  await tour.checkState("profile", "What’s your name?");
  await fillField(page, "Full name", LONG_NAMES.chair);
  await tour.press("Continue");
  await tour.checkState("workspace-setup", "Set up your workspace");
  await fillField(page, "Workspace name", LONG_NAMES.company);
  await page.getByRole("radio", { name: "I’m an engineer" }).click();
  await tour.press("Create workspace");
  await tour.checkState("studies-empty", "No studies yet");

  await tour.press("New study");
  await tour.checkState("study-new", "the one complete study");
  await fillField(page, "Title", LONG_NAMES.study);
  await tour.press("Create study");
  await tour.checkState("sessions-empty", "No sessions yet");
  await tour.openPath("studies");
  await tour.checkDialog("plan-notice", "New study");
});

test("the screens of an expired link and of an account that does not load", async ({
  page,
  api,
  tour,
}) => {
  await page.goto(`/app/magic-link?email=${generateEmail()}&code=AAAA-AAAA`);
  await tour.press("Sign in");
  await tour.checkState("magic-link-expired", "This link no longer works");

  await page.goto("/app/");
  await page.route("**/me", (route) => route.abort());
  await submitPassword(page, await api.createUser());
  await tour.checkState("account-loading-error", "Try again");
});
