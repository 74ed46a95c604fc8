import { randomUUID } from "node:crypto";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";

test("a link to a record is followed after sign-in, also into another workspace", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study, workspace } = workshop;
  await api.createWorkspace(chair, { name: "Harrow Quay" });
  const [, suggestion] = await api.addSuggestions(chair, study.id, [
    {},
    { text: "Lock the bypass valve." },
  ]);

  await page.goto(`/app/studies/${study.id}/suggestions/${suggestion.id}`);
  await page.getByRole("textbox", { name: "Email" }).fill(chair.email);
  await page.getByLabel("Password", { exact: true }).fill(chair.password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: /Harrow Quay/ }).click();

  await expect(page.getByRole("region", { name: "Details" })).toContainText(suggestion.text);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(
    page.getByRole("button", { name: `Switch workspace: ${workspace.name}` }),
  ).toBeVisible();
});

test("on a phone a detail survives a tab switch and a reload, and Back returns to its list", async ({
  page,
  sample,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await signIn(page, sample.chair);
  await openStudy(page, sample.study.title);
  await openTab(page, "Parked");
  const row = page.getByRole("button", { name: /share a tapping/ });
  const detail = page.getByRole("region", { name: "Details" });
  await row.click();

  await openTab(page, "Photos");
  await openTab(page, "Parked");
  await expect(page).toHaveURL(/\/parked\/[\w-]{36}$/);
  await page.reload();
  await expect(detail).toContainText("share a tapping");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(detail).toHaveCount(0);
  await expect(row).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Studies", exact: true })).toBeVisible();
});

test("an unknown path opens Studies, and an unknown study says so", async ({ page, sample }) => {
  await signIn(page, sample.chair);

  await page.goto("/app/studies/not-an-id/photos");
  await expect(page.getByRole("heading", { name: "Studies", exact: true })).toBeVisible();

  await page.goto(`/app/studies/${randomUUID()}/photos`);
  await expect(page.getByText("This can’t be found")).toBeVisible();
});
