import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function readCode(mail: { text: string }): string {
  return /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec(mail.text)[0];
}

export function readLink(mail: { text: string }): string {
  return /^http\S+$/m.exec(mail.text)[0];
}

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole("button", { name, exact: true }).click();
}

export function fillField(page: Page, label: string, value: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(value);
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

export async function submitPassword(page: Page, user: { email: string; password: string }) {
  await fillField(page, "Email", user.email);
  await fillField(page, "Password", user.password);
  await clickButton(page, "Sign in");
}
