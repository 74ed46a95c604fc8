import { expect, test } from "../support/fixtures";
import {
  answerQuestion,
  getListRow,
  openStudyTab,
  parkQuestion,
  showList,
} from "../workshop/workshopActions";

const QUESTION = "What is the shut-off head of P-101B with the new impeller?";

test("Acceptance check 4: Parked question", async ({ page, api, workshop }) => {
  const { chair, workspace, study } = workshop;
  await api.addMember(chair, workspace, { displayName: "Priya Raman" });
  await openStudyTab(page, chair, study, "Parked");
  const row = getListRow(page, "Parked questions", QUESTION);

  await parkQuestion(page, QUESTION, "Priya Raman");
  await expect(page.getByRole("radio", { name: "Open · 1" })).toBeChecked();
  await expect(row).toContainText("Priya Raman");

  await answerQuestion(page, QUESTION, "142 m, from the vendor's curve.");
  await showList(page);
  await expect(page.getByRole("radio", { name: "Open · 0" })).toBeChecked();
  await expect(row).toHaveCount(0);

  const getQuestion = async () => (await api.getStudy(chair, study.id)).questions[0];
  await expect.poll(getQuestion).toMatchObject({ state: "answered", answeredBy: chair.id });
  const answerTime = (await getQuestion()).answeredAt.slice(11, 16);
  await page.getByRole("radio", { name: "Answered · 1" }).click();
  await expect(row).toContainText(new RegExp(`Answered by Amara Okonkwo \\w+ at ${answerTime}`));
});
