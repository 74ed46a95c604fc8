import { fillField, generateEmail } from "../accounts/controls";
import { signIn } from "../support/app";
import { LONG_NAMES } from "./longNames";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the home screens", async ({ page, api, tour, longNames }) => {
  const { chair, workspace } = longNames;
  await addLongNameRecords(api, longNames);
  await api.createStudy(chair, workspace);
  await signIn(page, chair);

  await tour.checkState("studies", "Session 3 is open");
  await tour.checkScreen("workspace-questions", "questions", "full vacuum");
  await tour.checkScreen("workspace-recommendations", "recommendations/late", /days late/);
  await tour.checkScreen("workspace-trail", "workspace-trail", "opened a new study");
  await tour.checkScreen("settings", "settings", LONG_NAMES.member);
  await tour.checkDialog("settings-export", /^Report export/);
  await tour.checkDialog("sign-out", "Sign out");
  await tour.checkScreen("plan", "plan", "For a site or a consultancy");
  await api.setSubscription(workspace.id, { plan: "professional", subscriptionStatus: "past_due" });
  await page.reload();
  await tour.checkState("plan-overdue", "Payment is overdue");
});

test("the account and workspace screens", async ({ page, api, tour, longNames }) => {
  const { chair, engineer, workspace } = longNames;
  const rights = { role: "member", isEngineer: true };
  await chair.request("POST", `/workspaces/${workspace.id}/invitations`, {
    email: generateEmail(),
    ...rights,
  });
  await chair.request("POST", `/workspaces/${workspace.id}/api-keys`, { name: "Worksheet" });
  await signIn(page, chair);

  await tour.checkScreen("account", "account", "Delete account");
  await tour.checkDialog("account-name", /^Name/);
  await tour.checkDialog("account-password", /^Password/);
  await tour.checkDialog("account-leave", /^Leave workspace/);
  await tour.checkDialog("account-delete", /^Delete account/);

  await tour.checkScreen("members", "members", "Invited · 1");
  await tour.checkDialog("member-invite", "Invite");
  await tour.checkDialog("invitation-revoke", /^Invitation to/, "Revoke invitation");
  await page.getByRole("searchbox").fill(engineer.displayName);
  await tour.checkDialog("member-edit", new RegExp(engineer.displayName));
  await tour.checkDialog(
    "member-deactivate",
    new RegExp(engineer.displayName),
    "Deactivate member",
  );

  await tour.openPath("api-keys");
  await tour.press("New API key");
  await tour.checkState("api-key-new", "Key name");
  await fillField(page, "Key name", LONG_NAMES.model);
  await tour.press("Create key");
  await tour.checkState("api-key-secret", "Copy your key now");
  await tour.press("Done");
  await tour.checkState("api-keys", LONG_NAMES.model);
  await tour.checkDialog("api-key-revoke", `Revoke ${LONG_NAMES.model}`);

  await api.createWorkspace(chair);
  const { id } = await api.createWorkspace(engineer, { name: LONG_NAMES.facility, plan: "team" });
  await engineer.request("POST", `/workspaces/${id}/invitations`, {
    email: chair.email,
    ...rights,
  });
  await tour.checkScreen("workspaces", "workspaces", "Invited by");
});
