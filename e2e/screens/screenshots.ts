import path from "node:path";
import type { Page } from "@playwright/test";

const MAX_PAGE_COUNT = 5;

/** Scrolls the top layer's largest scroll area to `pageIndex`, and returns whether it moved. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const getArea = (element: Element) => element.clientWidth * element.clientHeight;
    const [scrollArea] = Array.from(document.querySelectorAll("#root div"))
      .filter(
        (element) => !element.closest("[inert]") && element.scrollHeight > element.clientHeight,
      )
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .sort((first, second) => getArea(second) - getArea(first));
    const previousOffset = scrollArea?.scrollTop;
    if (scrollArea) scrollArea.scrollTop = index * scrollArea.clientHeight * 0.85;
    return scrollArea?.scrollTop !== previousOffset;
  }, pageIndex);
}

/** Saves the first page of the current state in both themes, and further pages in the dark one. */
export async function saveScreenshots(page: Page, directory: string, stateName: string) {
  const saveScreenshot = (suffix: string) =>
    page.screenshot({ path: path.join(directory, `${stateName}.${suffix}.jpg`) });

  await scrollToPage(page, 0);
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (name) => document.documentElement.style.colorScheme === name,
      colorScheme,
    );
    await saveScreenshot(`${colorScheme}-1`);
  }
  for (let index = 1; index < MAX_PAGE_COUNT && (await scrollToPage(page, index)); index++) {
    await saveScreenshot(`dark-${index + 1}`);
  }
  await scrollToPage(page, 0);
}
