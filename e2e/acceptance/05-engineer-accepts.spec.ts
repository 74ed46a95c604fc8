import {
  acceptOpenCard,
  getButton,
  getCard,
  getRow,
  openSuggestions,
  showHistory,
} from "../suggestions/reviewActions";
import { expect, test } from "../support/fixtures";

test("Acceptance check 5: Engineer accepts", async ({ page, api, workshop: { chair, study } }) => {
  const [suggestion] = await api.addSuggestions(chair, study.id);
  await openSuggestions(page, chair, study);
  await getRow(page, "S-1").click();

  await acceptOpenCard(page);

  await expect(page.getByRole("heading", { name: "No suggestions waiting" })).toBeVisible();
  const { suggestions, recommendations } = await api.getStudy(chair, study.id);
  expect(recommendations).toMatchObject([{ status: "open", sourceSuggestionId: suggestion.id }]);
  expect(await api.listEvents(chair, study.id)).toContainEqual(
    expect.objectContaining({
      action: "suggestion.accepted",
      actorId: chair.id,
      targetId: suggestion.id,
    }),
  );

  await showHistory(page);
  await getRow(page, "S-1").click();
  await expect(getCard(page)).toContainText("Accepted by Amara Okonkwo");
  await expect(getCard(page)).toContainText(suggestions[0].decidedAt.slice(11, 16));

  await getButton(page, "Open R-1").click();
  await expect(page).toHaveURL(new RegExp(`/recommendations/${recommendations[0].id}`));
  await expect(getCard(page)).toContainText(suggestion.text);
});
