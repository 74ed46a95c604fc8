import type { Page } from "@playwright/test";
import type { TestUser } from "../support/api";
import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import { acceptOpenCard, getButton, getCard, getRow, openSuggestions } from "./reviewActions";

const SUGGESTIONS = [1, 2, 3].map((number) => ({ text: `Inspect PSV-${number}.` }));

/** Submits the "Sign in to decide" form, and returns the token that the server issued. */
async function signInToDecide(page: Page, user: TestUser): Promise<string> {
  await page.getByRole("textbox", { name: "Email" }).fill(user.email);
  await page.getByLabel("Password", { exact: true }).fill(user.password);
  const response = page.waitForResponse("**/auth/login");
  await getButton(page, "Sign in to decide").click();
  return (await (await response).json()).token;
}

test("a double tap decides one card, and nothing is decided or queued offline @phone", async ({
  page,
  context,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(chair, study.id, SUGGESTIONS);
  const decisionUrls: string[] = [];
  page.on(
    "request",
    (request) => request.url().endsWith("/decide") && decisionUrls.push(request.url()),
  );
  await openSuggestions(page, chair, study);
  await getRow(page, "S-1").click();

  await getButton(page, "Accept").click();
  await getButton(page, "Accept as Amara Okonkwo").dblclick();
  await expect(getCard(page)).toContainText("Inspect PSV-2.");
  // A slower second tap arrives after the next card.
  await page.mouse.down();
  await page.mouse.up();
  await openTab(page, "Suggestions");
  await getRow(page, "S-2").click();

  await getButton(page, "Reject").click();
  await page
    .getByRole("textbox", { name: "Reason (required)" })
    .fill("Typed before the link dropped");
  await context.setOffline(true);
  await expect(page.getByText("Decisions need a connection")).toBeAttached();
  await getButton(page, "Reject as Amara Okonkwo").click();
  await expect(page.getByRole("dialog")).toContainText("Decisions need a connection");
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Accept")).toBeDisabled();
  await expect(getButton(page, "Reject")).toBeDisabled();

  await context.setOffline(false);
  await expect(getButton(page, "Reject")).toBeEnabled();
  await page.reload();
  await getButton(page, "Reject").click();
  await expect(page.getByRole("textbox", { name: "Reason (required)" })).toHaveValue(
    "Typed before the link dropped",
  );
  expect(decisionUrls).toHaveLength(1);
});

test("a decision whose answer is lost is reported as the engineer's own", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(chair, study.id, SUGGESTIONS);
  await page.clock.install();
  await openSuggestions(page, chair, study);

  await test.step("the first answer times out", async () => {
    await page.route(
      "**/decide",
      async (route) => {
        await route.fetch();
        await expect(
          page.getByRole("radio", { name: "History · 1", includeHidden: true }),
        ).toBeAttached();
        await page.clock.fastForward(15_000);
      },
      { times: 1 },
    );
    await acceptOpenCard(page);
    await expect(getCard(page)).toContainText("Inspect PSV-2.");
  });

  await test.step("every answer is lost, and the engineer confirms again", async () => {
    await page.route("**/decide", (route) => route.fetch().then(() => route.abort()));
    await acceptOpenCard(page);
    await expect(page.getByRole("dialog")).toContainText("can’t tell whether this was recorded");
    await page.unrouteAll();
    await getButton(page, "Accept as Amara Okonkwo").click();
    await expect(getCard(page)).toContainText("Inspect PSV-3.");
  });

  await expect(page.getByText(/already decided/i)).toHaveCount(0);
  expect((await api.getStudy(chair, study.id)).recommendations).toHaveLength(2);
});

test("another engineer signs in for decisions only, until they leave the tab or are idle", async ({
  page,
  context,
  api,
  workshop: { chair, workspace, study },
}) => {
  const [engineer, member] = await Promise.all([
    api.addMember(chair, workspace, { displayName: "Priya Raman", isEngineer: true }),
    api.addMember(chair, workspace, { displayName: "Hannah Weiss" }),
    api.addSuggestions(chair, study.id, SUGGESTIONS),
  ]);
  const getTokenStatus = async (token: string) =>
    (await page.request.get("/me", { headers: { authorization: `Bearer ${token}` } })).status();
  await page.clock.install();
  await openSuggestions(page, chair, study);
  await getButton(page, "Accept").click();
  await getButton(page, "Not you?").click();

  const memberToken = await signInToDecide(page, member);
  await expect(page.getByText("That account isn’t an engineer in this workspace.")).toBeVisible();
  const firstToken = await signInToDecide(page, engineer);
  await getButton(page, "Accept as Priya Raman").click();
  await expect(getCard(page)).toContainText("Deciding as Priya Raman");
  expect((await api.getStudy(chair, study.id)).recommendations).toMatchObject([
    { createdBy: engineer.id },
  ]);
  const storedText = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(storedText).toContain(chair.id);
  expect(storedText).not.toContain(firstToken);

  await openTab(page, "Parked");
  await openTab(page, "Suggestions");
  await expect(getCard(page)).toContainText("Deciding as Amara Okonkwo");

  await getButton(page, "Accept").click();
  await getButton(page, "Not you?").click();
  const secondToken = await signInToDecide(page, engineer);
  await getButton(page, "Cancel").click();
  await page.clock.fastForward("09:00");
  await getButton(page, "Accept").click();
  await page.clock.fastForward("09:00");
  await expect(getButton(page, "Accept as Priya Raman")).toBeEnabled();
  await page.clock.fastForward("01:01");
  await expect(getCard(page)).toContainText("Deciding as Amara Okonkwo");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect
    .poll(() => Promise.all([memberToken, firstToken, secondToken].map(getTokenStatus)))
    .toEqual([401, 401, 401]);
});
