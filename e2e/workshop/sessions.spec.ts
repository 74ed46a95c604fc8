import { getCalendarDate } from "@hazroom/domain/lateness";
import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  answerQuestion,
  chooseRole,
  closeSession,
  createMarkMutation,
  createQuestionMutation,
  createRecommendationMutation,
  createSessionMutations,
  getAttendee,
  getButton,
  getListRow,
  getRegion,
  getTextbox,
  openStudyTab,
  parkQuestion,
  startTapCounter,
  submitDialog,
} from "./workshopActions";

const getToday = () => getCalendarDate(new Date(), "UTC");

function listTeam(chair: { id: string }, observerCount = 0) {
  return [
    { userId: chair.id, role: "chair" },
    { guestName: "Ruth Adeyemi", company: "Calder Pumps", role: "scribe" },
    ...Array.from({ length: observerCount }, (_, index) => ({ guestName: `Operator ${index}` })),
  ];
}

test("12 returning attendees take 2 taps, and a question 3 @phone", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const lastSession = createSessionMutations(listTeam(chair, 10), "2024-03-11");
  await api.sendMutations(chair, study.id, [...lastSession.mutations, lastSession.closeMutation]);
  await openStudyTab(page, chair, study, "Sessions");

  const countRegisterTaps = await startTapCounter(page);
  await getButton(page, "Start session").click();
  await getButton(page, "Same as last session").click();
  await expect(
    getAttendee(page, "Ruth Adeyemi").getByRole("radio", { name: "Scribe" }),
  ).toBeChecked();
  expect(await countRegisterTaps()).toBe(2);

  await openTab(page, "Parked");
  const countQuestionTaps = await startTapCounter(page);
  await getButton(page, "Park a question").click();
  await expect(getTextbox(page, "Question")).toBeFocused();
  await page.keyboard.insertText("Can the night shift reach the FV-112 bypass?");
  await page.getByRole("radio", { name: "Operator 9" }).click();
  await submitDialog(page, "Save question");
  expect(await countQuestionTaps()).toBe(3);

  await expect(getListRow(page, "Parked questions", "Q-1")).toBeVisible();
  const { attendances, questions } = await api.getStudy(chair, study.id);
  const register = attendances.filter(({ sessionId }) => sessionId !== lastSession.sessionId);
  expect(register.filter(({ present }) => present)).toHaveLength(12);
  const raiser = register.find(({ guestName }) => guestName === "Operator 9");
  expect(questions).toMatchObject([{ raisedBy: raiser.id, sessionId: raiser.sessionId }]);
});

test("a lone member holds a whole session offline, with a guest as scribe @phone", async ({
  page,
  context,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  await openStudyTab(page, chair, study, "Sessions");
  await context.setOffline(true);

  await getButton(page, "Start session").click();
  await expect(page.getByRole("heading", { name: "New session register" })).toBeVisible();
  await chooseRole(page, "Amara Okonkwo", "Chair");
  await expect(getAttendee(page, "Amara Okonkwo")).toContainText("Pending sync");
  await getButton(page, "Close session").click();
  await expect(getRegion(page, "Details").getByRole("alert")).toContainText("has no scribe");
  await getButton(page, "Add guest as scribe").click();
  await getTextbox(page, "Name").fill("Ruth Adeyemi");
  await getTextbox(page, "Company").fill("Calder Pumps");
  await submitDialog(page, "Add to register");

  await openTab(page, "Parked");
  await parkQuestion(page, "Is T-310 bunded?", "Ruth Adeyemi");
  await expect(getListRow(page, "Parked questions", "T-310")).toHaveText(
    /^Is T-310.*Pending sync$/,
  );
  await answerQuestion(page, "T-310", "Yes, to 110% of its volume.");
  await openTab(page, "Sessions");
  await closeSession(page, ["Condensate storage T-310"]);
  expect((await api.getStudy(chair, study.id)).sessions).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "Session 1 register" })).toBeVisible();
  const { sessions, attendances, questions } = await api.getStudy(chair, study.id);
  const guest = attendances.find(({ userId }) => userId === null);
  expect(sessions).toMatchObject([{ state: "closed", nodes: ["Condensate storage T-310"] }]);
  expect(guest).toMatchObject({ present: true, role: "scribe", company: "Calder Pumps" });
  expect(questions).toMatchObject([
    { state: "answered", raisedBy: guest.id, sessionId: guest.sessionId },
  ]);
});

test("a register that changes during confirmation is locked only after a second look", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const { sessionId, mutations } = createSessionMutations(listTeam(chair), getToday());
  await api.sendMutations(chair, study.id, mutations);
  await openStudyTab(page, chair, study, "Sessions");

  await getAttendee(page, "Amara Okonkwo").getByRole("button").click();
  await getTextbox(page, "Discipline").fill("Process safety");
  await getTextbox(page, "Note").fill("Morning only");
  await submitDialog(page, "Save details");

  await getButton(page, "Close session").click();
  const dialog = page.getByRole("dialog");
  await api.sendMutations(chair, study.id, [
    createMarkMutation(sessionId, { guestName: "Sam Lee" }),
  ]);
  await expect(dialog).toContainText("Someone changed the register");
  await expect(dialog).toContainText("Present · 2");

  await getButton(dialog, "Close and lock").click();
  await expect(dialog.getByRole("alert")).toContainText("The register changed");
  await expect(getAttendee(dialog, "Sam Lee")).toBeVisible();
  await submitDialog(page, "Close and lock");
  await expect(getAttendee(page, "Amara Okonkwo")).toContainText(/Process safety.*Morning only/);

  await getButton(page, "Add addendum").click();
  await getTextbox(page, "Addendum").fill("Sam Lee left at 11:00.");
  await submitDialog(page, "Save addendum");
  await expect(page.getByRole("group", { name: "Addenda" })).toContainText(
    /Amara Okonkwo.*Sam Lee left/,
  );
  await expect
    .poll(() => api.getStudy(chair, study.id))
    .toMatchObject({ sessions: [{ state: "closed" }], comments: [{ targetId: sessionId }] });
});

test("a session left open takes its actual end time, and a mistaken one is canceled", async ({
  openDevice,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const { mutations } = createSessionMutations(listTeam(chair), "2024-03-12");
  const occurredAt = "2024-03-12T09:00:00+14:00";
  await api.sendMutations(
    chair,
    study.id,
    mutations.map((mutation) => ({ ...mutation, occurredAt })),
  );
  const page = await openDevice({ timezoneId: "Pacific/Kiritimati" });
  await openStudyTab(page, chair, study, "Sessions");

  await getButton(page, "Close session").click();
  const dialog = page.getByRole("dialog");
  await getButton(dialog, "Close and lock").click();
  await expect(dialog.getByRole("alert")).toHaveText("Enter the time it ended.");
  await dialog.getByLabel("End time").fill("08:59");
  await getButton(dialog, "Close and lock").click();
  await expect(dialog.getByRole("alert")).toHaveText("It can’t end before it started.");
  await dialog.getByLabel("End time").fill("15:40");
  await submitDialog(page, "Close and lock");
  await expect(getListRow(page, "Sessions", "Session 1")).toContainText(
    /12 Mar 2024 · 09:00\D+15:40/,
  );

  await getButton(page, "Start session").dblclick();
  await expect(page.getByRole("heading", { name: "Session 2 register" })).toBeVisible();
  await expect(getButton(page, "Start session")).toHaveCount(0);
  await expect(getAttendee(page, "Ruth Adeyemi").getByRole("switch")).not.toBeChecked();
  await getButton(page, "Session options").click();
  await page.getByRole("menuitem", { name: "Cancel session" }).click();
  await page.getByRole("radio", { name: "Started by mistake" }).click();
  await submitDialog(page, "Cancel session");
  await expect(getListRow(page, "Sessions", "Session 2")).toContainText("Canceled");

  await page.getByRole("searchbox", { name: "Search sessions" }).fill("adeyemi");
  await expect(getListRow(page, "Sessions", "Session 2")).toHaveCount(0);
  await expect(getListRow(page, "Sessions", "Session 1")).toBeVisible();
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).sessions)
    .toMatchObject([
      { state: "closed", endedAt: "2024-03-12T01:40:00.000Z" },
      { state: "canceled", cancelReason: "Started by mistake" },
    ]);
});

test("an archived study's register, questions and recommendations are read-only", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [
    ...createSessionMutations(listTeam(chair), "2024-03-11").mutations,
    createQuestionMutation("Is T-310 bunded?"),
    createRecommendationMutation("Test LAHH-310"),
  ]);
  await openStudyTab(page, chair, study, "Sessions");
  await chair.request("POST", `/studies/${study.id}/archive`);
  const details = getRegion(page, "Details");

  for (const [tab, text] of [
    ["Sessions", "Present · 2"],
    ["Parked", "T-310"],
    ["Recommendations", "LAHH-310"],
  ]) {
    await openTab(page, tab);
    await expect(details).toContainText(text);
    await expect(details.getByRole("textbox").or(details.getByRole("switch"))).toHaveCount(0);
    await expect(
      getButton(page, /^(Add|Close|Correct|Edit|Link|Make|Move|Park|Refer|Save|Start) /),
    ).toHaveCount(0);
  }
  await expect(getButton(page, "Owner: No owner")).toBeDisabled();
});
