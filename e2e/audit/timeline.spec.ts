import { randomUUID } from "node:crypto";
import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { chooseOption, getButton, getRegion, submitDialog } from "../workshop/workshopActions";
import {
  createQuestion,
  getEventRow,
  getVisibleText,
  openAuditTrail,
  verifyRecord,
} from "./auditActions";

test("finds who accepted a safeguard, what they were shown, and that it is unchanged @phone", async ({
  page,
  api,
  workshop: { chair, workspace, study },
}) => {
  const engineer = await api.addMember(chair, workspace, {
    displayName: "Priya Raman",
    isEngineer: true,
  });
  const basis = "PSV-204 is drawn on the shell side.";
  const [suggestion] = await api.addSuggestions(chair, study.id, [
    { kind: "safeguard", text: "PSV-204 relieves to the flare.", basis },
  ]);
  await engineer.request("POST", `/suggestions/${suggestion.id}/decide`, {
    id: randomUUID(),
    decision: "accept",
  });
  const laterQuestions = Array.from({ length: 220 }, () => createQuestion("Is the drain open?"));
  await api.sendMutations(chair, study.id, laterQuestions);
  await openAuditTrail(page, chair, study);

  await verifyRecord(page, "Record verified");
  await expect(getVisibleText(page, "All 223 events are in order and unchanged.")).toBeVisible();
  await page.getByRole("searchbox", { name: "Search events" }).fill("psv204");
  await getEventRow(page, "Priya Raman accepted an AI suggestion").click();

  const events = getRegion(page, "Events");
  await expect(events.getByRole("group", { name: "State" })).toHaveText(/Pending.*Accepted/);
  for (const text of [basis, "82%", "KP-PID-1002 rev C", "Verified"]) {
    await expect(events.getByText(text, { exact: true })).toBeVisible();
  }
  await getButton(page, "Open S-1").click();
  await expect(page.getByRole("group", { name: "History" }).getByRole("button")).toHaveText([
    /^Priya Raman accepted/,
    /^Amara Okonkwo submitted/,
  ]);
});

test("filters by kind, person and date, follows live work, and searches offline", async ({
  page,
  context,
  api,
  workshop: { chair, workspace, study },
}) => {
  const scribe = await api.addMember(chair, workspace, { displayName: "Tomas Lindqvist" });
  await api.uploadPhoto(chair, study.id, { caption: "Bypass valve has no lock" });
  await openAuditTrail(page, chair, study);
  const rows = getEventRow(page, "#");

  const occurredAt = new Date(Date.now() - 3_600_000).toISOString();
  await api.sendMutations(scribe, study.id, [
    createQuestion("Is V-100 rated for vacuum?", { occurredAt }),
  ]);
  await expect(getEventRow(page, "parked a question")).toHaveText(/Device time .* Received/);
  await expect(rows).toHaveCount(3);

  await page.getByRole("radio", { name: "Photos 1" }).click();
  await expect(rows).toHaveText([/uploaded a photo/]);
  await chooseOption(page, "Person", "Tomas Lindqvist");
  await page.getByRole("radio", { name: "All events 3" }).click();
  await expect(rows).toHaveText([/parked a question/]);
  await getButton(page, "Dates: Any date").click();
  await page.getByRole("dialog").getByLabel("To", { exact: true }).fill("2020-01-31");
  await submitDialog(page, "Show these dates");
  await expect(page.getByRole("heading", { name: "No events match" })).toBeVisible();
  await getButton(page, "Clear filters").click();

  await context.setOffline(true);
  await page.getByRole("searchbox", { name: "Search events" }).fill("v100 vacuum");
  await expect(rows).toHaveText([/parked a question/]);
  await getButton(page, "Verify").click();
  await expect(getVisibleText(page, "The check did not finish.")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Not checked yet" })).toBeVisible();
});

test("shows an admin who made someone an engineer", async ({
  page,
  api,
  workshop: { chair, workspace },
}) => {
  const member = await api.addMember(chair, workspace, { displayName: "Hannah Weiss" });
  await chair.request("PATCH", `/memberships/${member.membershipId}`, { isEngineer: true });
  await signIn(page, chair);
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, /^Workspace trail/).click();

  await getEventRow(page, "Amara Okonkwo recorded Hannah Weiss as an engineer").click();

  await expect(page.getByRole("group", { name: "Engineer" })).toHaveText(/No.*Yes/);
  await expect(getVisibleText(page, /^Verified$/)).toBeVisible();
});

test("signs off only what the signer saw, then counts the changes that follow @phone", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await openAuditTrail(page, chair, study);
  await getButton(page, /^Readiness and sign-off/).click();
  await getButton(page, "Sign off").click();
  await api.sendMutations(chair, study.id, [createQuestion("Is V-100 rated for vacuum?")]);

  await getButton(page, "Sign off as Amara Okonkwo").click();
  await expect(page.getByRole("dialog")).toContainText("The study changed while this was open.");
  await expect(page.getByRole("dialog")).toContainText("Q-1");
  await submitDialog(page, "Sign off as Amara Okonkwo");

  await expect(getVisibleText(page, "No changes since")).toBeVisible();
  const { signOffs } = await api.getStudy(chair, study.id);
  expect(signOffs).toMatchObject([{ signedSequence: 2, signedByName: "Amara Okonkwo" }]);
  await api.sendMutations(chair, study.id, [createQuestion("Is the drain open?")]);
  await expect(getVisibleText(page, "1 change since")).toBeVisible();
  await getButton(page, /^Q-1/).click();
  await expect(getRegion(page, "Details")).toContainText("Is V-100 rated for vacuum?");
});
