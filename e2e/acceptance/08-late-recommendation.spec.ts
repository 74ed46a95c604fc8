import { getCalendarDate } from "@hazroom/domain/lateness";
import { expect, test } from "../support/fixtures";
import {
  createRecommendationMutation,
  getButton,
  getListRow,
  getRegion,
  openStudyTab,
  showList,
  submitDialog,
} from "../workshop/workshopActions";

const TEXT = "Verify PSV-204 sizing for blocked outlet";

test("Acceptance check 8: Late recommendation", async ({ page, api, workshop }) => {
  const { chair, study } = workshop;
  const dueDate = getCalendarDate(new Date(Date.now() - 86_400_000), "UTC");
  await api.sendMutations(chair, study.id, [createRecommendationMutation(TEXT, { dueDate })]);
  await openStudyTab(page, chair, study, "Recommendations");
  const groupHeadings = getRegion(page, "Recommendations").getByRole("heading");
  const row = getListRow(page, "Recommendations", TEXT);

  await expect(groupHeadings).toHaveText(["Late · 1"]);
  await expect(row).toContainText(/days? late/);

  await row.click();
  await getButton(page, "Close recommendation").click();
  await submitDialog(page, "Close recommendation");
  await expect(getRegion(page, "Details")).toContainText("Outcome not stated");
  await showList(page);

  await expect(groupHeadings).toHaveText(["Closed · 1"]);
  await expect(row).toContainText("Closed");
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).recommendations)
    .toMatchObject([{ status: "closed", outcome: null }]);
});
