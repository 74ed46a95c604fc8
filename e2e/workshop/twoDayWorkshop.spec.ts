import {
  clickButton,
  expectHeading,
  expectText,
  fillField,
  readLink,
  submitPassword,
} from "../accounts/controls";
import { verifyRecord } from "../audit/auditActions";
import { getTile, takePhoto } from "../photos/photoActions";
import { chooseStudyMenuItem } from "../studies/studyActions";
import { acceptOpenCard, getRow } from "../suggestions/reviewActions";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import {
  addGuest,
  answerQuestion,
  chooseOption,
  chooseRole,
  closeRecommendation,
  closeSession,
  getAttendee,
  getButton,
  getListRow,
  getRegion,
  parkQuestion,
  submitDialog,
} from "./workshopActions";

const SESSION_DATES = ["2024-03-11", "2024-03-12"];

test("a chair, a scribe and an observer hold a two-day workshop, from invitation to report", async ({
  page: chairDevice,
  openDevice,
  api,
  workshop: { chair, study },
}) => {
  test.slow();
  const scribe = await api.createUser({ displayName: "Tomas Lindqvist" });
  const observer = await api.createUser({ displayName: "Hannah Weiss" });
  const scribeDevice = await openDevice();
  const observerDevice = await openDevice({ viewport: VIEWPORTS.phone, hasTouch: true });
  const devices = [chairDevice, scribeDevice, observerDevice];
  const [firstDay, secondDay] = SESSION_DATES.map((date) => new Date(`${date}T09:00Z`));
  for (const device of devices) await device.clock.setSystemTime(firstDay);

  await test.step("the chair invites the scribe and the observer", async () => {
    await signIn(chairDevice, chair);
    await openTab(chairDevice, "Settings");
    for (const [user, device] of [
      [scribe, scribeDevice],
      [observer, observerDevice],
    ] as const) {
      await clickButton(chairDevice, "Invite");
      await fillField(chairDevice, "Email", user.email);
      await submitDialog(chairDevice, "Send invitation");
      await device.goto(readLink(await api.waitForMail(user.email, 2)));
      await submitPassword(device, user);
      await clickButton(device, /^Accept the invitation/);
      await openStudy(device, study.title);
    }
    await openTab(chairDevice, "Studies");
    await openStudy(chairDevice, study.title);
  });

  await test.step("day 1: the chair names the scribe, who can then mark the others", async () => {
    await expectText(scribeDevice, "A chair, a scribe or an admin starts sessions.");
    await clickButton(chairDevice, "Start session");
    await chooseRole(chairDevice, chair.displayName, "Chair");
    await chooseRole(chairDevice, scribe.displayName, "Scribe");
    await getAttendee(scribeDevice, observer.displayName).getByRole("switch").click();
    await addGuest(scribeDevice, "Ruth Adeyemi", "Observer");

    await getListRow(observerDevice, "Sessions", "Session 1").click();
    await expectHeading(observerDevice, "Present · 4");
    await expect(observerDevice.getByRole("switch")).toHaveCount(0);
  });

  await test.step("day 1: a question is parked, and a suggestion accepted and assigned", async () => {
    await openTab(observerDevice, "Parked");
    await parkQuestion(observerDevice, "Is a check valve fitted on P-101B?", "Ruth Adeyemi");

    await api.addSuggestions(chair, study.id);
    await openTab(observerDevice, "Suggestions");
    await getRow(observerDevice, "S-1").click();
    await expectText(observerDevice, "Only engineers can decide");
    await openTab(chairDevice, "Suggestions");
    await acceptOpenCard(chairDevice);
    await openTab(chairDevice, "Recommendations");
    await chooseOption(chairDevice, "Owner", observer.displayName);
    await clickButton(chairDevice, /^Due date: /);
    await chairDevice.getByRole("radio", { name: "In 2 weeks" }).click();
    await submitDialog(chairDevice, "Save due date");

    await closeSession(scribeDevice, study.nodes.slice(0, 2));
  });

  await test.step("the observer photographs the valve on a walkdown without signal", async () => {
    await observerDevice.context().setOffline(true);
    await openTab(observerDevice, "Photos");
    await takePhoto(observerDevice, "Check valve as found");
    await expect(getTile(observerDevice, "as found")).toContainText("Pending sync");
  });

  await test.step("day 2: the same team answers the question and closes the recommendation", async () => {
    for (const device of devices) {
      await device.clock.setSystemTime(secondDay);
      await device.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    }
    await observerDevice.context().setOffline(false);
    await clickButton(scribeDevice, "Start session");
    await clickButton(scribeDevice, "Same as last session");

    await openTab(chairDevice, "Parked");
    await answerQuestion(chairDevice, "Q-1", "Yes. It is missing from the drawing only.");
    await openTab(observerDevice, "Recommendations");
    await observerDevice.getByRole("radio", { name: "Mine · 1" }).click();
    await getListRow(observerDevice, "Recommendations", "R-1").click();
    await clickButton(observerDevice, "Link photos");
    await observerDevice.getByRole("checkbox", { name: "as found" }).click();
    await submitDialog(observerDevice, "Done");
    await closeRecommendation(observerDevice, "Alternative", "Already fitted; P&ID corrected.");
    await expect(getRegion(observerDevice, "Details")).not.toContainText("Pending sync");

    await closeSession(scribeDevice, study.nodes.slice(2));
    await openTab(chairDevice, "Sessions");
    await expect(getListRow(chairDevice, "Sessions", "Session 2")).toContainText("Closed");
  });

  await test.step("the chair verifies and signs off, and the scribe reads the report", async () => {
    await clickButton(chairDevice, "Audit trail");
    await verifyRecord(chairDevice, "Record verified");
    await clickButton(chairDevice, /^Readiness and sign-off/);
    await clickButton(chairDevice, "Sign off");
    await submitDialog(chairDevice, `Sign off as ${chair.displayName}`);

    await chooseStudyMenuItem(scribeDevice, "Report");
    await clickButton(scribeDevice, "Request PDF");
    await getButton(scribeDevice, /^View the report/).click({ timeout: 90_000 });
    const cover = scribeDevice.frameLocator("iframe").locator('[data-page-number="1"]');
    await expect(cover).toContainText(scribe.displayName);
    await expectText(chairDevice, "No changes since");
  });

  const record = await api.getStudy(chair, study.id);
  expect(record).toMatchObject({
    sessions: SESSION_DATES.map((date) => ({ date, state: "closed", closedBy: scribe.id })),
    attendances: Array(8).fill({ present: true }),
    questions: [{ raisedByName: "Ruth Adeyemi", createdBy: observer.id, answeredBy: chair.id }],
    recommendations: [
      { ownerId: observer.id, outcome: "alternative", photoIds: [record.photos[0].id] },
    ],
    signOffs: [{ signedBy: chair.id, openItems: [{ code: "scope_missing" }] }],
  });
});
