import { randomUUID } from "node:crypto";
import { createUploadForm, readSampleAsset } from "@hazroom/dev-server/scriptClient";
import type { Locator, Page } from "@playwright/test";
import type { TestUser } from "../support/api";
import { openStudy, openTab, signIn } from "../support/app";

export async function openSuggestions(page: Page, user: TestUser, study: { title: string }) {
  await signIn(page, user);
  await openStudy(page, study.title);
  await openTab(page, "Suggestions");
}

export function getCard(page: Page): Locator {
  return page.getByRole("region", { name: "Details" });
}

export function getRows(page: Page): Locator {
  return page.getByRole("button", { name: /model confidence.+S-\d+/ });
}

export function getRow(page: Page, label: string): Locator {
  return page.getByRole("button", { name: new RegExp(`model confidence.+${label}\\b`) });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true });
}

/** Returns the row labels from top to bottom. A recycling list's DOM order is arbitrary. */
export function listRowLabels(page: Page): Promise<string[]> {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => /S-\d+/.exec(row.textContent)[0]),
  );
}

export async function acceptOpenCard(page: Page, name = "Amara Okonkwo") {
  await getButton(page, "Accept").click();
  await getButton(page, `Accept as ${name}`).click();
}

export async function showHistory(page: Page) {
  await page.getByRole("radio", { name: /^History/ }).click();
}

export async function openTool(page: Page, name: string) {
  await getButton(page, "Suggestion tools").click();
  await page.getByRole("menuitem", { name }).click();
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^File:/ }).click();
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Accepts through the API, or rejects if there is a `reason`. */
export function decideByApi(user: TestUser, suggestion: { id: string }, reason?: string) {
  const body = { id: randomUUID(), decision: reason ? "reject" : "accept", reason };
  return user.request("POST", `/suggestions/${suggestion.id}/decide`, body);
}

export function readSampleDrawing() {
  return readSampleAsset("KP-PID-1002-rev-C.png");
}

export async function addDrawing(user: TestUser, studyId: string, revision: string, bytes?) {
  const fields = { reference: "KP-PID-1002", revision };
  const form = createUploadForm(fields, bytes ?? (await readSampleDrawing()), "drawing.png");
  return user.request("POST", `/studies/${studyId}/drawings`, form);
}
