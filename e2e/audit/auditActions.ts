import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TestUser } from "../support/api";
import { openStudy, signIn } from "../support/app";
import { getButton, getListRow } from "../workshop/workshopActions";

export function createQuestion(text: string, fields = {}) {
  const data = { questionId: randomUUID(), text, raisedBy: null, raisedByName: "Ruth Adeyemi" };
  return { type: "question.park", data, ...fields };
}

export async function openAuditTrail(page: Page, user: TestUser, study: { title: string }) {
  await signIn(page, user);
  await openStudy(page, study.title);
  await getButton(page, "Audit trail").click();
  await expect(page.getByRole("heading", { name: "Not checked yet" })).toBeVisible();
}

export function getEventRow(page: Page, text: string): Locator {
  return getListRow(page, "Events", text);
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function verifyRecord(page: Page, expectedTitle: string) {
  await getButton(page, /^Verify( again)?$/).click();
  await expect(page.getByRole("heading", { name: expectedTitle, exact: true })).toBeVisible();
}
