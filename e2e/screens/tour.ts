import type { Locator, Page } from "@playwright/test";
import { test as baseTest, expect } from "../support/fixtures";
import { listAccessibilityProblems } from "./accessibility";
import { listLayoutProblems } from "./layout";
import { LONG_NAMES } from "./longNames";
import { createLongNameWorkspace, type LongNameWorkspace } from "./longNameStudy";
import { saveScreenshots } from "./screenshots";

export type TourOptions = {
  /** The browser's font size setting, as a factor. */
  fontScale: number;
  screenshotDirectory: string | undefined;
};

type Name = string | RegExp;

const DEFAULT_FONT_SIZE = 16;
const STABLE_FRAME_COUNT = 4;

/** Waits until the page has shown the same elements for several frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async (expectedFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    while (frameCount++ < expectedFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

function createTour(page: Page, screenshotDirectory: string | undefined) {
  const findControl = (name: Name): Locator =>
    page
      .getByRole("button", { name, exact: true })
      .or(page.getByRole("menuitem", { name, exact: true }))
      .first();

  async function press(...controlNames: Name[]) {
    for (const name of controlNames) await findControl(name).click();
  }

  /** Checks the layout and accessibility of what is shown, once that includes `loadedText`. */
  async function checkState(stateName: string, loadedText?: Name) {
    if (loadedText)
      await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
    await waitForStableLayout(page);
    const problems = [
      ...(await listLayoutProblems(page, [...Object.values(LONG_NAMES), "@example.com"])),
      ...(await listAccessibilityProblems(page)),
    ];
    expect.soft(problems, stateName).toEqual([]);
    if (screenshotDirectory) await saveScreenshots(page, screenshotDirectory, stateName);
  }

  /** Closes each open dialog, from the top one down, with Escape. */
  async function closeDialogs() {
    const dialogs = page.getByRole("dialog", { includeHidden: true });
    for (let openCount = await dialogs.count(); openCount > 0; openCount--) {
      await page.keyboard.press("Escape");
      await expect(dialogs).toHaveCount(openCount - 1);
    }
  }

  /** Follows a link as the browser's Forward button does, which spares a reload. */
  function openPath(path: string) {
    return page.evaluate((url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, `/app/${path}`);
  }

  return {
    press,
    openPath,
    checkState,
    closeDialogs,
    async checkScreen(stateName: string, path: string, loadedText: Name) {
      await openPath(path);
      await checkState(stateName, loadedText);
    },
    /** Presses the controls in turn, checks the dialog that the last one opens, and closes it. */
    async checkDialog(stateName: string, ...controlNames: Name[]) {
      await press(...controlNames);
      await expect(page.getByRole("dialog")).toBeVisible();
      await checkState(stateName);
      await closeDialogs();
    },
  };
}

type TourFixtures = { tour: ReturnType<typeof createTour>; longNames: LongNameWorkspace };

export const test = baseTest.extend<TourOptions & TourFixtures>({
  fontScale: [1, { option: true }],
  screenshotDirectory: [undefined, { option: true }],

  tour: async ({ page, context, fontScale, screenshotDirectory }, use, testInfo) => {
    testInfo.slow();
    const session = await context.newCDPSession(page);
    await session.send("Page.setFontSizes", {
      fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
    });
    await use(createTour(page, screenshotDirectory));
  },

  longNames: async ({ api }, use) => use(await createLongNameWorkspace(api)),
});
