import type { Page } from "@playwright/test";
import axe from "axe-core";

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = [
  "button, a[href], input, textarea",
  ...["button", "link", "tab", "radio", "switch", "checkbox", "menuitem"].map(
    (role) => `[role=${role}]`,
  ),
].join();

/** Describes each serious axe finding and each undersized touch target in the page's current state. */
export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);

  return page.evaluate(
    async ({ selector, minSize }) => {
      const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
        resultTypes: ["violations"],
      });
      const axeProblems = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, "")}`),
        );

      const sizeProblems = Array.from(document.querySelectorAll<HTMLElement>(selector))
        .filter((control) => !control.closest("[inert]") && control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          (control) =>
            `target of ${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
        );

      return [...axeProblems, ...sizeProblems];
    },
    { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}
