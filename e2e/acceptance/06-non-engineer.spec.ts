import { getCard, getRow, openSuggestions } from "../suggestions/reviewActions";
import { expect, test } from "../support/fixtures";

test("Acceptance check 6: Non-engineer", async ({
  page,
  api,
  workshop: { chair, workspace, study },
}) => {
  const [suggestion] = await api.addSuggestions(chair, study.id);
  const admin = await api.addMember(chair, workspace, {
    displayName: "Hannah Weiss",
    role: "admin",
  });
  await openSuggestions(page, admin, study);

  await getRow(page, "S-1").click();

  await expect(getCard(page)).toContainText(suggestion.basis);
  await expect(getCard(page)).toContainText("model confidence 82%");
  await expect(getCard(page).getByText("Only engineers can decide")).toBeVisible();
  await expect(page.getByRole("button", { name: /accept|reject/i })).toHaveCount(0);
});
