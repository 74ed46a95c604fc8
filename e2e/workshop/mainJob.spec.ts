import { clickButton, fillField, generateEmail, readCode } from "../accounts/controls";
import { expectImageWidth, getTile, openPhotos, takePhoto } from "../photos/photoActions";
import { acceptOpenCard, getRow } from "../suggestions/reviewActions";
import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  addGuest,
  answerQuestion,
  chooseRole,
  closeRecommendation,
  closeSession,
  getListRow,
  getRegion,
  parkQuestion,
  submitDialog,
} from "./workshopActions";

const NAME = "Nadia Haddad";
const STUDY_TITLE = "Tank farm overfill protection";

test("the main job: from a new account to an offline photo, with an event for each step", async ({
  page,
  context,
  openDevice,
  api,
}) => {
  test.slow();
  const credentials = { email: generateEmail(), password: "relief valve staple" };

  await test.step("a new account creates a workspace and a study", async () => {
    await page.goto("/app/");
    await clickButton(page, "Create account");
    await fillField(page, "Email", credentials.email);
    await clickButton(page, "Email me a code");
    await fillField(page, "Code", readCode(await api.waitForMail(credentials.email)));
    await clickButton(page, "Continue");
    await fillField(page, "Full name", NAME);
    await fillField(page, "Password", credentials.password);
    await clickButton(page, "Continue");
    await fillField(page, "Workspace name", "Harrow Quay Storage");
    await page.getByRole("radio", { name: /^I’m an engineer/ }).click();
    await clickButton(page, "Create workspace");
    await clickButton(page, "New study");
    await fillField(page, "Title", STUDY_TITLE);
    await submitDialog(page, "Create study");
  });

  const user = await api.signInUser(credentials.email, credentials.password);
  const [workspace] = (await user.request("GET", "/me")).workspaces;
  const [study] = (await user.request("GET", `/workspaces/${workspace.id}/studies`)).studies;

  await test.step("holds and closes a session", async () => {
    await clickButton(page, "Start session");
    await chooseRole(page, NAME, "Chair");
    await addGuest(page, "Ruth Adeyemi", "Scribe");
    await closeSession(page);
  });

  await test.step("parks and answers a question", async () => {
    await openTab(page, "Parked");
    await parkQuestion(page, "Is LAHH-310 independent of LT-309?", "Ruth Adeyemi");
    await answerQuestion(page, "Q-1", "Yes, it is on its own nozzle.");
    await expect(getRegion(page, "Details")).not.toContainText("Pending sync");
  });

  await test.step("receives suggestions through the API and decides them", async () => {
    await api.addSuggestions(user, study.id, [{}, { kind: "cause", text: "FV-112 fails open." }]);
    await openTab(page, "Suggestions");
    await getRow(page, "S-1").click();
    await acceptOpenCard(page, NAME);
    await getRow(page, "S-2").click();
    await clickButton(page, "Reject");
    await page.getByRole("radio", { name: "Not credible" }).click();
    await submitDialog(page, `Reject as ${NAME}`);
  });

  await test.step("closes the resulting recommendation", async () => {
    await openTab(page, "Recommendations");
    await expect(getRegion(page, "Details")).toContainText(`S-1 · Accepted by ${NAME}`);
    await closeRecommendation(page, "Implemented", "NRV-101B is fitted.");
    await expect(getListRow(page, "Recommendations", "R-1")).toHaveText(/Closed$/);
  });

  await test.step("takes a photo offline, which then appears on a second device", async () => {
    const secondDevice = await openDevice();
    await openPhotos(secondDevice, user, STUDY_TITLE);
    await context.setOffline(true);
    await openTab(page, "Photos");
    await takePhoto(page, "NRV-101B as fitted");
    await expect(getTile(page, "as fitted")).toContainText("Pending sync");
    await context.setOffline(false);
    await expectImageWidth(getTile(secondDevice, "as fitted").locator("img"), 640);
  });

  const events = await api.listEvents(user, study.id);
  expect(events.map(({ action }) => action)).toEqual([
    "study.created",
    "session.started",
    "attendance.marked",
    "attendance.marked",
    "session.closed",
    "question.parked",
    "question.answered",
    "suggestion.received",
    "suggestion.received",
    "suggestion.accepted",
    "recommendation.created",
    "suggestion.rejected",
    "recommendation.updated",
    "photo.uploaded",
  ]);
  expect(new Set(events.map(({ payload }) => payload.actorName))).toEqual(new Set([NAME]));
});
