import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";

test("Studies shows counts, searches, and opens the session and lists behind its cards", async ({
  page,
  sample,
}) => {
  await signIn(page, sample.chair);
  const cards = page.getByRole("button", { name: "recommendations closed" });
  await expect(page.getByRole("button", { name: /^Condensate/ })).toHaveAccessibleName(
    /Kestrel Point Gas Terminal Active 12 of 16 .* 4 parked 2 late/,
  );

  await page.getByRole("searchbox", { name: "Search studies" }).fill("k410");
  await expect(cards).toHaveText([/Hydrogen compressor K-410/]);
  await page.getByRole("searchbox").fill("no such study");
  await expect(page.getByRole("heading", { name: "Nothing matches" })).toBeVisible();
  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(cards).toHaveCount(6);

  for (const [name, path] of [
    ["14 Parked questions", "questions"],
    ["3 Late recommendations", "recommendations/late"],
    ["My recommendations", "recommendations/mine"],
  ]) {
    await page.getByRole("button", { name }).click();
    await expect(page).toHaveURL(`/app/${path}`);
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await expect(page).toHaveURL("/app/studies");
  }

  await page.getByRole("button", { name: /Session 6 is open/ }).click();
  await expect(page.getByRole("heading", { name: "Session 6 register" })).toBeVisible();
});

test("a half-typed study survives rotation, dismissal and a restart, until it is discarded", async ({
  page,
  workshop,
}) => {
  await signIn(page, workshop.chair);
  const plusButton = page.getByRole("button", { name: "New study" });
  const title = page.getByRole("textbox", { name: "Title" });
  await plusButton.click();
  await expect(title).toBeFocused();
  await title.fill("Amine unit");

  await page.setViewportSize(VIEWPORTS.phone);
  await expect(title).toHaveValue("Amine unit");
  await page.getByRole("heading", { name: "New study" }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 3 });
  await page.mouse.up();
  await expect(plusButton).toBeFocused();
  await page.reload();
  await plusButton.click();
  await expect(title).toHaveValue("Amine unit");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(title).toHaveValue("Amine unit");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await plusButton.click();
  await expect(title).toHaveValue("");
});

test("New study explains bad input, and a retry after a lost response creates one study", async ({
  page,
  workshop,
}) => {
  const { chair, workspace } = workshop;
  await signIn(page, chair);
  const submitButton = page.getByRole("button", { name: "Create study" });
  const title = page.getByRole("textbox", { name: "Title" });
  await page.getByRole("button", { name: "New study" }).click();
  await title.fill("Am");
  await page.getByRole("textbox", { name: "Nodes" }).fill("1\tAbsorber\n\n2\tStripper\n");
  await submitButton.click();
  await expect(page.getByRole("alert")).toHaveText("Use at least 3 characters.");
  await expect(title).toBeFocused();

  await title.fill(" Amine unit ");
  let postCount = 0;
  await page.route("**/workspaces/*/studies", async (route) => {
    if (route.request().method() !== "POST" || ++postCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await submitButton.click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("No network");
  await submitButton.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole("heading", { name: "Amine unit" })).toBeVisible();
  const { studies } = await chair.request("GET", `/workspaces/${workspace.id}/studies`);
  expect(studies.filter((study) => study.title === "Amine unit")).toMatchObject([
    { facility: null, nodes: ["1 Absorber", "2 Stripper"] },
  ]);
  expect(postCount).toBe(2);
});

test("a slow call shows progress, times out after 15 seconds and keeps the input", async ({
  page,
  workshop,
}) => {
  await page.clock.install();
  await signIn(page, workshop.chair);
  await page.route(
    "**/workspaces/*/studies",
    (route) => route.request().method() !== "POST" && route.continue(),
  );
  await page.getByRole("button", { name: "New study" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Amine unit");
  const submitButton = page.getByRole("button", { name: "Create study" });

  await Promise.all([
    page.waitForRequest(
      (request) => request.method() === "POST" && request.url().endsWith("/studies"),
    ),
    submitButton.click(),
  ]);
  await expect(submitButton).toHaveAttribute("aria-busy", "true");
  await page.clock.fastForward(15_000);

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("took too long");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Amine unit");
});
