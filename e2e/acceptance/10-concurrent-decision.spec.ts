import {
  acceptOpenCard,
  getButton,
  getCard,
  getRow,
  openSuggestions,
} from "../suggestions/reviewActions";
import { expect, test } from "../support/fixtures";

const CONFLICT = "Already decided by Amara Okonkwo";

test("Acceptance check 10: Concurrent decision", async ({
  page: firstPage,
  openDevice,
  api,
  workshop: { chair, workspace, study },
}) => {
  const engineer = await api.addMember(chair, workspace, {
    displayName: "Priya Raman",
    isEngineer: true,
  });
  await api.addSuggestions(
    chair,
    study.id,
    [1, 2, 3].map((number) => ({ text: `Inspect PSV-${number}.` })),
  );
  const secondPage = await openDevice();
  const conflictDialog = secondPage.getByRole("dialog", { name: CONFLICT });
  await Promise.all([
    openSuggestions(firstPage, chair, study),
    openSuggestions(secondPage, engineer, study),
  ]);
  await getRow(firstPage, "S-1").click();
  await getRow(secondPage, "S-1").click();

  await test.step("the live update arrives before the second engineer taps", async () => {
    await acceptOpenCard(firstPage);
    await expect(getCard(secondPage)).toContainText(CONFLICT);
    await expect(getCard(secondPage)).toContainText("Inspect PSV-1.");
    await getButton(secondPage, "Accept").click();
    await expect(conflictDialog).toContainText("Your decision was not recorded.");
    await getButton(conflictDialog, "Next").click();
  });

  await test.step("the live update arrives while the confirmation is open", async () => {
    await getButton(secondPage, "Accept").click();
    await acceptOpenCard(firstPage);
    await expect(secondPage.getByRole("dialog", { name: "Accept as" })).toContainText(CONFLICT);
    await getButton(secondPage, "Accept as Priya Raman").click();
    await getButton(conflictDialog, "Next").click();
  });

  await test.step("the second engineer confirms before any live update", async () => {
    await secondPage.route("**/changes?*", () => undefined);
    await acceptOpenCard(firstPage);
    await expect(firstPage.getByRole("heading", { name: "No suggestions waiting" })).toBeVisible();
    await expect(getCard(secondPage)).not.toContainText(CONFLICT);
    await acceptOpenCard(secondPage, "Priya Raman");
    await getButton(conflictDialog, "See history").click();
    await expect(getCard(secondPage)).toContainText("Inspect PSV-3.");
    await expect(getCard(secondPage)).toContainText("Accepted by Amara Okonkwo");
  });

  expect(await api.getStudy(chair, study.id)).toMatchObject({
    suggestions: Array(3).fill({ decidedBy: chair.id }),
    recommendations: Array(3).fill({ createdBy: chair.id }),
  });
});
