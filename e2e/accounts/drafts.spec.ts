import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { clickButton, fillField } from "./controls";

test("a member form's draft restores the typed text, but no change of rights", async ({
  page,
  api,
  workshop: { chair, workspace },
}) => {
  await api.addMember(chair, workspace, { displayName: "Kenji Arata" });
  await signIn(page, chair);
  await page.goto("/app/members");
  await clickButton(page, /Kenji Arata/);
  await page.getByRole("switch", { name: "Engineer" }).click();
  await fillField(page, "Company", "Kestrel Point");

  await page.keyboard.press("Escape");
  await clickButton(page, /Kenji Arata/);

  await expect(page.getByLabel("Company", { exact: true })).toHaveValue("Kestrel Point");
  await expect(page.getByRole("switch", { name: "Engineer" })).not.toBeChecked();
});
