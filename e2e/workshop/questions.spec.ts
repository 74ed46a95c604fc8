import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import {
  chooseOption,
  createQuestionMutation,
  getButton,
  getListRow,
  getRegion,
  getTextbox,
  openStudyTab,
  submitDialog,
} from "./workshopActions";

test("a question is corrected, followed up, found and made a recommendation", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  await api.sendMutations(chair, study.id, [
    createQuestionMutation("Is T-310 bunded?", { node: "Old tank farm" }),
  ]);
  await openStudyTab(page, chair, study, "Parked");
  const details = getRegion(page, "Details");
  const rows = getListRow(page, "Parked questions", "Q-");

  await getButton(page, "Park a question").click();
  await getTextbox(page, "Question").fill("x".repeat(1001));
  await getButton(page, "Save question").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText([
    /1,?000/,
    "Choose who raised it.",
  ]);
  await getTextbox(page, "Question").fill("What is the shut-off head of P-101A?");
  await page.getByRole("radio", { name: "Someone else" }).click();
  await getTextbox(page, "Their name").fill("Night shift lead");
  await submitDialog(page, "Save question");

  await getButton(page, "Correct question").click();
  await getTextbox(page, "Question").fill("What is the shut-off head of P-101B?");
  await chooseOption(page, "Node", "Feed drum V-100");
  await submitDialog(page, "Save correction");
  await getButton(page, "Add follow-up").click();
  await getTextbox(page, "Follow-up").fill("Asked the vendor for the curve.");
  await submitDialog(page, "Save follow-up");
  await expect(details.getByRole("group", { name: "Follow-ups" })).toContainText(
    "Asked the vendor",
  );

  const search = page.getByRole("searchbox", { name: "Search questions" });
  await search.fill("p101b");
  await expect(rows).toHaveText([/^Q-2 .*Night shift lead/]);
  await search.clear();
  await getButton(page, "Filters").click();
  await chooseOption(page, "Node", "Old tank farm");
  await expect(rows).toHaveText([/^Q-1 /]);
  await getButton(page, "Clear filters").click();

  await getButton(page, "Make a recommendation").click();
  await getTextbox(page, "Recommendation").fill("Confirm the shut-off head of P-101B");
  await submitDialog(page, "Save recommendation");
  await getButton(details, /^Became a recommendation/).click();
  await expect(page.getByRole("tab", { name: /^Recommendations/, selected: true })).toBeVisible();
  await getButton(details, /^From a parked question Q-2/).click();
  await expect(details.getByRole("heading", { name: /P-101B\?$/ })).toBeVisible();

  const getStudy = () => api.getStudy(chair, study.id);
  const question = (await getStudy()).questions.find(({ number }) => number === 2);
  expect(question).toMatchObject({ raisedBy: null, raisedByName: "Night shift lead" });
  await expect.poll(getStudy).toMatchObject({
    recommendations: [{ sourceQuestionId: question.id, node: "Feed drum V-100" }],
  });
});

test("a half-typed answer survives a restart, rotation, a tab switch and another's answer", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const member = await api.addMember(chair, workspace, { displayName: "Hannah Weiss" });
  const parkMutation = createQuestionMutation("Is T-310 bunded?");
  await api.sendMutations(chair, study.id, [parkMutation]);
  await openStudyTab(page, member, study, "Parked");
  const details = getRegion(page, "Details");

  await getTextbox(page, "Answer").fill("Only on three sides.");
  await expect(getButton(page, /^(Correct question|Make a recommendation)$/)).toHaveCount(0);
  await expect(details).toContainText("a chair, a scribe or an admin can correct it");
  await openTab(page, "Sessions");
  await openTab(page, "Parked");
  await page.setViewportSize({ width: VIEWPORTS.tablet.height, height: VIEWPORTS.tablet.width });
  await expect(getTextbox(page, "Answer")).toHaveValue("Only on three sides.");
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.reload();
  await api.sendMutations(chair, study.id, [createQuestionMutation("Is V-100 insulated?")]);
  await expect(getListRow(page, "Parked questions", "V-100")).toBeVisible();
  await expect(getTextbox(page, "Answer")).toHaveValue("Only on three sides.");

  const { questionId } = parkMutation.data;
  await api.sendMutations(chair, study.id, [
    { type: "question.answer", data: { questionId, answer: "Yes." } },
  ]);
  await expect(details).toContainText("Amara Okonkwo answered while you were typing");
  await getButton(page, "Add as follow-up").click();
  await expect(details.getByRole("textbox")).toHaveCount(0);
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).comments)
    .toMatchObject([{ targetId: questionId, text: "Only on three sides.", createdBy: member.id }]);
});
