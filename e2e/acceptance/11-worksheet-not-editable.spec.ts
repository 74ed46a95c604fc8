import type { Page } from "@playwright/test";
import { chooseStudyMenuItem } from "../studies/studyActions";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";

const WORKSHEET_ITEMS = [
  { kind: "cause", text: "The feed valve fails closed." },
  { kind: "consequence", text: "The pump runs dry and its seal leaks." },
  { kind: "safeguard", text: "The relief valve lifts to flare." },
];

/** Search boxes have their own role, so any textbox would be an editor. */
async function expectNoEditor(page: Page) {
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.locator("[contenteditable=true]")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /\b(edit|reword|correct)\b/i })).toHaveCount(0);
}

test("Acceptance check 11: Worksheet not editable", async ({ page, api, workshop }, {
  project,
}) => {
  const { chair, study } = workshop;
  const isPhone = project.name === "phone";
  const acceptedItems = await api.addSuggestions(chair, study.id, WORKSHEET_ITEMS);
  for (const { id } of acceptedItems) {
    await chair.request("POST", `/suggestions/${id}/decide`, {
      id: crypto.randomUUID(),
      decision: "accept",
    });
  }
  const pendingItems = await api.addSuggestions(
    chair,
    study.id,
    WORKSHEET_ITEMS.map((item) => ({ ...item, node: study.nodes[0] })),
  );
  await signIn(page, chair);
  await openStudy(page, study.title);

  for (const tab of ["Sessions", "Parked", "Recommendations", "Photos", "Suggestions"]) {
    await openTab(page, tab);
    await expect(page.getByRole("tab", { name: tab, selected: true })).toBeVisible();
    await expectNoEditor(page);
  }

  for (const [view, items] of [
    ["Pending", pendingItems],
    ["History", acceptedItems],
  ]) {
    await page.getByRole("radio", { name: view }).click();
    for (const { text } of items) {
      await page.getByRole("button", { name: text }).click();
      await page.getByRole("region", { name: "Details" }).getByText(text).dblclick();
      await expectNoEditor(page);
      if (isPhone) await page.getByRole("button", { name: "Back", exact: true }).click();
    }
  }

  if (isPhone) await chooseStudyMenuItem(page, "Open worksheet on web");
  else await page.getByRole("button", { name: "Open worksheet on web" }).click();
  await expect(page.getByRole("dialog")).toContainText("edited in the web panel, not in this app");
  await expectNoEditor(page);
});
