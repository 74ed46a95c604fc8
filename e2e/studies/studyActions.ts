import type { Page } from "@playwright/test";

export async function chooseStudyMenuItem(page: Page, name: string) {
  await page.getByRole("button", { name: "Study menu" }).click();
  await page.getByRole("menuitem", { name }).click();
}
