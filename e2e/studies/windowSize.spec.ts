import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import {
  createQuestionMutation,
  getButton,
  getListRow,
  getRegion,
  getTextbox,
  openStudyTab,
} from "../workshop/workshopActions";

test("split screen changes the layout and keeps the open record and its input", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.sendMutations(
    chair,
    study.id,
    ["Is V-100 rated?", "Is the drain open?"].map((text) => createQuestionMutation(text)),
  );
  await openStudyTab(page, chair, study, "Parked");
  await getListRow(page, "Parked questions", "V-100").click();
  await getTextbox(page, "Answer").fill("Yes, for full vacuum");

  for (const width of [585, 320, VIEWPORTS.tablet.width]) {
    await page.setViewportSize({ ...VIEWPORTS.tablet, width });

    await expect(getRegion(page, "Parked questions")).toBeVisible({ visible: width > 960 });
    await expect(getRegion(page, "Details")).toContainText("Is V-100 rated?");
    await expect(getTextbox(page, "Answer")).toHaveValue("Yes, for full vacuum");
  }
});

for (const [sizeName, keyboardHeight] of [
  ["tablet", 430],
  ["smallPhone", 290],
] as const) {
  test(`each field of a sheet fits above the keyboard of a ${sizeName}`, async ({
    page,
    workshop: { chair, study },
  }) => {
    const viewport = VIEWPORTS[sizeName];
    await page.setViewportSize(viewport);
    await openStudyTab(page, chair, study, "Sessions");
    await getButton(page, "Start session").click();

    for (const [tab, buttonName, submitName] of [
      [null, "Add guest", "Add to register"],
      ["Parked", "Park a question", "Save question"],
      ["Rec", "Add recommendation", "Save recommendation"],
    ]) {
      if (tab) await openTab(page, tab);
      await getButton(page, buttonName).click();
      await page.setViewportSize({ ...viewport, height: viewport.height - keyboardHeight });

      await expect(getButton(page, submitName)).toBeInViewport({ ratio: 0.99 });
      const fields = await page.getByRole("dialog").getByRole("textbox").all();
      expect(fields).not.toEqual([]);
      for (const field of fields) {
        await field.evaluate((input) => input.scrollIntoView({ block: "nearest" }));
        await expect(field).toBeInViewport({ ratio: 0.99 });
      }
      await page.keyboard.press("Escape");
      await page.setViewportSize(viewport);
    }
  });
}
