import { decideByApi } from "../suggestions/reviewActions";
import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  chooseOption,
  createQuestionMutation,
  createRecommendationMutation,
  getButton,
  getListRow,
  getRegion,
  getTextbox,
  openStudyTab,
  submitDialog,
} from "./workshopActions";

const TEXT = "Verify PSV-204 sizing for blocked outlet";

test("a recommendation is added, assigned, postponed, referred, closed and reopened @phone", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const photo = await api.uploadPhoto(chair, study.id, { caption: "New relief valve" });
  await openStudyTab(page, chair, study, "Recommendations");
  const details = getRegion(page, "Details");
  const dialog = page.getByRole("dialog");
  const getLastEvent = async () => (await api.listEvents(chair, study.id)).at(-1).payload;

  await getButton(page, "Add recommendation").click();
  await getTextbox(page, "Recommendation").fill(TEXT);
  await getTextbox(dialog, "Due date").fill("2099-03-05");
  await submitDialog(page, "Save recommendation");
  await expect(details).toContainText("Added by Amara Okonkwo");

  await getButton(page, "Owner: No owner").click();
  await dialog.getByRole("searchbox").fill("Calder Pumps");
  await getButton(dialog, /Calder Pumps/).click();
  await expect(details).toContainText("Outside party");

  await getButton(page, "Due date: 5 Mar 2099").click();
  await getTextbox(dialog, "Due date").fill("2099-04-02");
  await getButton(dialog, "Save due date").click();
  await expect(dialog.getByRole("alert")).toContainText("Enter a reason");
  await getTextbox(dialog, "Reason").fill("Waiting for the shutdown");
  await submitDialog(page, "Save due date");
  await expect(details).toContainText("First due 5 Mar 2099");

  await getButton(page, "Move to In progress").click();
  await getButton(page, "Add progress note").click();
  await getTextbox(dialog, "Progress note").fill("Calculation is with the vendor.");
  await submitDialog(page, "Save note");
  await expect(details.getByRole("group", { name: "Progress notes" })).toContainText("the vendor");
  await getButton(page, "Refer to LOPA").click();
  await submitDialog(page, "Save referral");
  await getButton(details, "Referred to LOPA No reference yet").click();
  await getTextbox(dialog, "LOPA or SIL reference").fill("LOPA-014");
  await submitDialog(page, "Save referral");

  await getButton(page, "Close recommendation").click();
  await expect(dialog.getByRole("radio", { checked: false })).toHaveCount(3);
  await dialog.getByRole("radio", { name: "Alternative" }).click();
  await getButton(dialog, "Close recommendation").click();
  await expect(dialog.getByRole("alert")).toContainText("needs a closing note");
  await getTextbox(dialog, "Closing note").fill("Fitted a larger valve instead.");
  await getButton(dialog, "Link photos").click();
  await dialog.getByRole("checkbox", { name: "New relief valve" }).click();
  await getButton(dialog, "Done").click();
  await submitDialog(page, "Close recommendation");
  await expect.poll(getLastEvent).toMatchObject({
    previousValues: { status: "in_progress" },
    record: {
      status: "closed",
      outcome: "alternative",
      ownerId: null,
      ownerName: "Calder Pumps",
      dueDate: "2099-04-02",
      isLopaReferral: true,
      lopaReference: "LOPA-014",
      photoIds: [photo.id],
    },
  });

  await getButton(page, "Reopen").click();
  await getTextbox(dialog, "Reason").fill("The relief load has changed");
  await submitDialog(page, "Reopen");
  await expect.poll(getLastEvent).toMatchObject({
    reason: "The relief load has changed",
    previousValues: { closedNote: "Fitted a larger valve instead." },
    record: { status: "open", outcome: null },
  });
  await expect(details.getByRole("group", { name: "History" })).toContainText("reopened");
});

test("two people edit one recommendation at once, and neither change is lost unseen", async ({
  page,
  context,
  api,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const admin = await api.addMember(chair, workspace, {
    displayName: "Ines Moreau",
    role: "admin",
  });
  const addMutation = createRecommendationMutation(TEXT);
  await api.sendMutations(chair, study.id, [addMutation]);
  const targetId = addMutation.data.recommendationId;
  const updateAsAdmin = (changes, expectedValues) =>
    api.sendMutations(admin, study.id, [
      {
        type: "recommendation.update",
        data: { targetId, changes, expectedValues, reason: "Agreed" },
      },
    ]);
  const getRecommendation = async () => (await api.getStudy(chair, study.id)).recommendations[0];
  await openStudyTab(page, chair, study, "Recommendations");

  await test.step("an open form shows the other's wording before it can replace it", async () => {
    await getButton(page, "Edit recommendation").click();
    await getTextbox(page, "Recommendation").fill("Resize PSV-204");
    await getTextbox(page, "Reason").fill("Known to be undersized");
    await updateAsAdmin({ text: "Replace PSV-204", node: "Flare" }, { text: TEXT, node: null });
    await expect(page.getByText("Replace PSV-204").first()).toBeAttached();
    await getButton(page, "Save changes").click();
    await expect(page.getByRole("dialog").getByRole("alert")).toContainText("Replace PSV-204");
    await submitDialog(page, "Save changes");
    await expect.poll(getRecommendation).toMatchObject({ text: "Resize PSV-204", node: "Flare" });
  });

  await test.step("an offline change to the same field waits for its author's choice", async () => {
    await context.setOffline(true);
    await chooseOption(page, "Owner", "Amara Okonkwo");
    await getButton(page, "Move to In progress").click();
    await updateAsAdmin({ ownerId: admin.id }, { ownerId: null });
    await context.setOffline(false);
    await expect
      .poll(getRecommendation)
      .toMatchObject({ ownerId: admin.id, status: "in_progress" });

    await getButton(getRegion(page, "Details"), "Review").click();
    await getButton(page, "Use mine").click();
    await expect.poll(getRecommendation).toMatchObject({ ownerId: chair.id });
  });
});

test("an owner finds their work across studies, offline too, and may only move it", async ({
  page,
  context,
  api,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const owner = await api.addMember(chair, workspace, { displayName: "Hannah Weiss" });
  const otherStudy = await api.createStudy(chair, workspace, { title: "Amine regeneration unit" });
  await api.sendMutations(chair, study.id, [
    createRecommendationMutation(TEXT, { ownerId: owner.id }),
    createRecommendationMutation("Lock the FV-112 bypass", {
      ownerId: chair.id,
      dueDate: "2024-03-05",
    }),
  ]);
  await api.sendMutations(chair, otherStudy.id, [
    createRecommendationMutation("Test LAHH-310", { ownerId: owner.id }),
    createQuestionMutation("Is T-310 bunded?"),
  ]);
  await signIn(page, owner);

  await getButton(page, "1 Parked questions").click();
  await expect(getRegion(page, "Open questions")).toContainText(
    /Amine regeneration unit · 1.*T-310/,
  );
  await getButton(page, "Back").click();
  await getButton(page, "1 Late recommendations").click();
  await expect(getListRow(page, "Late recommendations", "R-")).toHaveText([/FV-112/]);
  await getButton(page, "Back").click();
  await getButton(page, "2 My recommendations").click();
  const ownedRows = getListRow(page, "My recommendations", "R-");
  await expect(ownedRows).toHaveCount(2);
  await ownedRows.filter({ hasText: TEXT }).click();

  const rows = getListRow(page, "Recommendations", "R-");
  await expect(getButton(page, "Owner: Hannah Weiss")).toBeDisabled();
  await expect(getButton(page, /^(Add|Edit) recommendation$/)).toHaveCount(0);
  await context.setOffline(true);
  await getButton(page, "Close recommendation").click();
  await submitDialog(page, "Close recommendation");
  await page.getByRole("radio", { name: "Mine · 1" }).click();
  await expect(rows).toHaveText([/PSV-204/]);
  await getButton(page, "Filters").click();
  await chooseOption(page, "Owned by", "Amara Okonkwo");
  await expect(rows).toHaveText([/FV-112/]);
  await rows.click();
  await expect(getRegion(page, "Details")).toContainText(
    "Its owner, a chair, a scribe or an admin",
  );
  await expect(getButton(page, "Close recommendation")).toHaveCount(0);

  await getButton(page, "Back").click();
  await expect(ownedRows).toHaveText([/LAHH-310/]);
});

test("a later rejection of its suggestion flags a recommendation for review", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const [suggestion] = await api.addSuggestions(chair, study.id);
  await decideByApi(chair, suggestion);
  const successor = await chair.request("POST", `/suggestions/${suggestion.id}/supersede`, {
    reason: "New drawing revision",
  });
  await decideByApi(chair, successor, "NRV-101B is on revision D");
  await openStudyTab(page, chair, study, "Recommendations");

  await expect(getListRow(page, "Recommendations", "R-1")).toContainText("Flagged for review");
  await expect(getRegion(page, "Details")).toContainText("rejected it: NRV-101B is on revision D");
  await getButton(page, "See the decision").click();
  await expect(page).toHaveURL(new RegExp(`/suggestions/${successor.id}`));
});
