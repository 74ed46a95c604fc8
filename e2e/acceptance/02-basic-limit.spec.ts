import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";

test("Acceptance check 2: Basic limit", async ({ page, api }) => {
  const admin = await api.createUser();
  const workspace = await api.createWorkspace(admin);
  await signIn(page, admin);

  await page.getByRole("button", { name: "New study" }).click();
  await expect(page.getByRole("dialog")).toContainText(
    "the one complete study that Basic includes",
  );
  await page.getByRole("textbox", { name: "Title" }).fill("Flare header tie-in");
  await page.getByRole("button", { name: "Create study" }).click();
  await expect(page.getByRole("tab", { name: "Sessions" })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByText("1 of 1 on Basic")).toBeVisible();

  await page.getByRole("button", { name: "New study" }).click();

  await expect(page.getByRole("dialog", { name: "Basic includes one study" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveCount(0);
  await page.getByRole("button", { name: "Not now" }).click();
  const { studies } = await admin.request("GET", `/workspaces/${workspace.id}/studies`);
  expect(studies.map(({ title }) => title)).toEqual(["Flare header tie-in"]);
});
