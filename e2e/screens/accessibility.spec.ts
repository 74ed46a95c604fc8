import type { Page } from "@playwright/test";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import { listAccessibilityProblems } from "./accessibility";
import { listScreens } from "./screenList";

async function expectAccessible(page: Page, stateName: string) {
  expect.soft(await listAccessibilityProblems(page), stateName).toEqual([]);
}

/** Follows a link as the browser's Forward button does, which spares a reload for each screen. */
function openPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, `/app/${path}`);
}

test.describe.configure({ timeout: 300_000 });

for (const [sizeName, colorScheme] of [
  ["tablet", "light"],
  ["phone", "dark"],
] as const) {
  test(`every screen is accessible on a ${sizeName} in the ${colorScheme} theme`, async ({
    page,
    sample,
  }) => {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    await page.emulateMedia({ colorScheme });
    await page.goto("/app/");
    await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
    await expectAccessible(page, "sign-in");
    await signIn(page, sample.chair);

    for (const { path, text } of listScreens(sample.study.id)) {
      await openPath(page, path);
      await expect(page.getByText(text).filter({ visible: true }).first(), path).toBeVisible();
      await expectAccessible(page, path);
    }
  });
}

test("dialogs, pickers and menus are accessible, and Escape closes the top one", async ({
  page,
  sample,
}) => {
  async function checkDialogs(...buttonNames: (string | RegExp)[]) {
    for (const name of buttonNames) {
      await page.getByRole("button", { name }).first().click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await expectAccessible(page, String(name));
    }
    for (let openCount = buttonNames.length; openCount > 0; openCount--) {
      await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(openCount);
      await page.keyboard.press("Escape");
    }
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  await signIn(page, sample.chair);
  await checkDialogs("New study");
  await openStudy(page, sample.study.title);
  await checkDialogs("Study menu");
  await checkDialogs("Close session", /^Nodes covered/);
  await openTab(page, "Parked");
  await checkDialogs("Park a question", /^Node:/);
  await openTab(page, "Suggestions");
  await checkDialogs(/^Accept/);
  await checkDialogs(/^Reject/);
  await checkDialogs("Enlarge");
  await openTab(page, "Recommendations");
  await checkDialogs(/^Add (a )?recommendation/);
  await openTab(page, "Photos");
  await checkDialogs(/No check valve/);
});
