import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import { createQuestionMutation, openStudyTab } from "../workshop/workshopActions";

test("a hidden tab requests no history, and catches up when it is shown", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const question = createQuestionMutation("Is T-310 bunded?");
  await api.sendMutations(chair, study.id, [question]);
  await openStudyTab(page, chair, study, "Parked");
  const historyRows = page.getByRole("group", { name: "History" }).getByRole("button");
  await expect(historyRows).toHaveCount(1);
  await openTab(page, "Photos");
  await expect(historyRows).toHaveCount(0);

  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await api.sendMutations(chair, study.id, [
    { type: "question.answer", data: { questionId: question.data.questionId, answer: "Yes" } },
  ]);
  await expect(page.getByRole("tab", { name: "Parked", exact: true })).toBeVisible();
  expect(requestUrls.filter((url) => url.includes("/audit-events"))).toEqual([]);

  await openTab(page, "Parked");
  await expect(historyRows).toHaveCount(2);
});
