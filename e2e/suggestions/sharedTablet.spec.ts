import { fillField } from "../accounts/controls";
import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import { openStudyTab, parkQuestion } from "../workshop/workshopActions";
import { acceptOpenCard, getButton, getCard, getRow } from "./reviewActions";

test("the first user's queued work syncs under their own name while an engineer decides", async ({
  page,
  api,
  workshop: { chair, workspace, study },
}) => {
  const member = await api.addMember(chair, workspace, { displayName: "Hannah Weiss" });
  await api.addSuggestions(chair, study.id, [{ text: "First." }, { text: "Second." }]);
  await page.route("**/mutations", (route) => route.abort());
  await openStudyTab(page, member, study, "Parked");
  await parkQuestion(page, "Is T-310 bunded?", member.displayName);

  await openTab(page, "Suggestions");
  await getButton(page, "Engineer sign-in").click();
  await fillField(page, "Email", chair.email);
  await fillField(page, "Password", chair.password);
  await getButton(page, "Sign in to decide").click();
  await expect(getCard(page)).toContainText(`Deciding as ${chair.displayName}`);

  await test.step("the queue has no bulk or swipe decision", async () => {
    await expect(page.getByRole("button", { name: /accept|reject|select/i })).toHaveText([
      "Reject",
      "Accept",
    ]);
    await expect(page.getByRole("checkbox")).toHaveCount(0);
    await getRow(page, "S-2").dragTo(getCard(page));
    await getRow(page, "S-1").click();
  });

  await acceptOpenCard(page);
  await page.unrouteAll();

  const getStudy = () => api.getStudy(chair, study.id);
  await expect.poll(getStudy, { timeout: 60_000 }).toMatchObject({
    questions: [{ createdBy: member.id }],
    recommendations: [{ text: "First.", createdBy: chair.id }],
  });
  await expect(page.getByRole("radio", { name: "Pending · 1" })).toBeChecked();
  await expect(getCard(page)).toContainText(`Deciding as ${chair.displayName}`);
});
