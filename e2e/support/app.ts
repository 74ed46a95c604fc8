import { expect, type Page } from "@playwright/test";

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[^\w\s]/g, "\\$&")}`);
}

/** Signs in through the form as a member of one workspace, and waits for the Studies screen. */
export async function signIn(
  page: Page,
  user: { email: string; password: string },
  baseUrl = "",
): Promise<void> {
  await page.goto(`${baseUrl}/app/`);
  await page.getByRole("textbox", { name: "Email" }).fill(user.email);
  await page.getByLabel("Password", { exact: true }).fill(user.password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Studies", exact: true })).toBeVisible();
}

export async function openStudy(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: matchPrefix(title) }).click();
  await expect(page.getByRole("tab", { name: /^Sessions/ })).toBeVisible();
}

export async function openTab(page: Page, label: string): Promise<void> {
  await page.getByRole("tab", { name: matchPrefix(label) }).click();
}
