import { randomUUID } from "node:crypto";
import { getAttendanceId } from "@hazroom/domain/register";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TestUser } from "../support/api";
import { openStudy, openTab, signIn } from "../support/app";

type Scope = Page | Locator;

export async function openStudyTab(
  page: Page,
  user: TestUser,
  study: { title: string },
  tab: string,
) {
  await signIn(page, user);
  await openStudy(page, study.title);
  await openTab(page, tab);
}

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getTextbox(scope: Scope, name: string): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole("region", { name, exact: true });
}

/** The row of the list named `listName` that contains `text`. */
export function getListRow(page: Page, listName: string, text: string): Locator {
  return getRegion(page, listName).getByRole("button").filter({ hasText: text });
}

export function getAttendee(scope: Scope, name: string): Locator {
  return scope.getByRole("group", { name, exact: true });
}

/** A narrow window shows a list or its detail, not both. */
export async function showList(page: Page) {
  if (page.viewportSize().width < 960) await getButton(page, "Back").click();
}

export async function submitDialog(page: Page, buttonName: string) {
  await getButton(page.getByRole("dialog"), buttonName).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function chooseRole(page: Page, name: string, role: string) {
  const radio = getAttendee(page, name).getByRole("radio", { name: role });
  await radio.click();
  await expect(radio).toBeChecked();
}

export async function addGuest(page: Page, name: string, role: string) {
  await getButton(page, "Add guest").click();
  await getTextbox(page, "Name").fill(name);
  await page.getByRole("dialog").getByRole("radio", { name: role }).click();
  await submitDialog(page, "Add to register");
}

/** Opens the picker of the field or filter named `label`, and chooses `option`. */
export async function chooseOption(page: Page, label: string, option: string) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.getByRole("dialog", { name: label }).getByRole("radio", { name: option }).click();
}

export async function closeSession(page: Page, nodes: string[] = []) {
  await getButton(page, "Close session").click();
  if (nodes.length > 0) {
    await getButton(page, /^Nodes covered: /).click();
    for (const name of nodes) await page.getByRole("checkbox", { name }).click();
    await getButton(page, "Done").click();
  }
  await submitDialog(page, "Close and lock");
  await expect(getRegion(page, "Details")).toContainText("Register locked");
}

export async function parkQuestion(page: Page, text: string, raiserName: string) {
  await getButton(page, "Park a question").click();
  await getTextbox(page, "Question").fill(text);
  await page.getByRole("radio", { name: raiserName }).click();
  await submitDialog(page, "Save question");
}

export async function answerQuestion(page: Page, text: string, answer: string) {
  await getListRow(page, "Parked questions", text).click();
  await getTextbox(page, "Answer").fill(answer);
  await getButton(page, "Save answer").click();
  await expect(getRegion(page, "Details")).toContainText("Answered by");
}

export async function closeRecommendation(page: Page, outcome: string, note: string) {
  await getButton(page, "Close recommendation").click();
  await page.getByRole("radio", { name: outcome }).click();
  await getTextbox(page, "Closing note").fill(note);
  await submitDialog(page, "Close recommendation");
}

/** Returns a function that reports the number of taps on `page` since this call. */
export async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

export function createMarkMutation(sessionId: string, attendee: Record<string, string>) {
  const attendanceId = getAttendanceId(sessionId, attendee);
  const data = { attendanceId, sessionId, present: true, role: "observer", expectedValues: null };
  return { type: "attendance.mark", data: { ...data, ...attendee } };
}

/** The mutations that hold a session with `attendees` present, and the one that closes it. */
export function createSessionMutations(attendees: Record<string, string>[], date: string) {
  const sessionId = randomUUID();
  const marks = attendees.map((attendee) => createMarkMutation(sessionId, attendee));
  const expectedRegister = marks.map(({ data: { attendanceId, role } }) => ({
    attendanceId,
    role,
  }));
  return {
    sessionId,
    mutations: [{ type: "session.start", data: { sessionId, date } }, ...marks],
    closeMutation: { type: "session.close", data: { sessionId, expectedRegister } },
  };
}

export function createQuestionMutation(text: string, fields = {}) {
  const data = { questionId: randomUUID(), text, raisedByName: "Ruth Adeyemi", ...fields };
  return { type: "question.park", data };
}

export function createRecommendationMutation(text: string, fields = {}) {
  return { type: "recommendation.add", data: { recommendationId: randomUUID(), text, ...fields } };
}
