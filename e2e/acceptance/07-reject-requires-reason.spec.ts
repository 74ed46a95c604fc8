import { getButton, getRow, openSuggestions, showHistory } from "../suggestions/reviewActions";
import { expect, test } from "../support/fixtures";

const REASON = "NRV-101B is on sheet 2.";

test("Acceptance check 7: Reject requires reason", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(chair, study.id);
  await openSuggestions(page, chair, study);
  await getRow(page, "S-1").click();
  await getButton(page, "Reject").click();

  await getButton(page, "Reject as Amara Okonkwo").click();
  await expect(page.getByText("Enter a reason to reject this suggestion.")).toBeInViewport();
  expect((await api.getStudy(chair, study.id)).suggestions).toMatchObject([{ state: "pending" }]);

  await page.getByRole("textbox", { name: "Reason (required)" }).fill(REASON);
  await getButton(page, "Reject as Amara Okonkwo").click();

  await showHistory(page);
  await expect(getRow(page, "S-1")).toContainText("Rejected by Amara Okonkwo");
  await expect(getRow(page, "S-1")).toContainText(REASON);
  expect(await api.getStudy(chair, study.id)).toMatchObject({
    suggestions: [{ state: "rejected", rejectReason: REASON, decidedBy: chair.id }],
    recommendations: [],
  });
});
