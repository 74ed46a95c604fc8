import { openTab } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  createQuestionMutation,
  createRecommendationMutation,
  getListRow,
  openStudyTab,
} from "../workshop/workshopActions";

const RECORDS = [
  { text: "Inspect the seal of P-101B", node: "Absorber" },
  { text: "Inspect the bund of T-340", node: "Stripper" },
];

test("each list of a study is searched offline by text, number, node and tag", async ({
  page,
  context,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(
    chair,
    study.id,
    RECORDS.map((record) => ({ ...record, basis: "As drawn." })),
  );
  for (const { text, node } of RECORDS) {
    await api.uploadPhoto(chair, study.id, { caption: text, node });
    await api.sendMutations(chair, study.id, [
      createQuestionMutation(text, { node }),
      createRecommendationMutation(text, { node }),
    ]);
  }
  await openStudyTab(page, chair, study, "Sessions");
  await context.setOffline(true);

  for (const [tab, listName, secondLabel] of [
    ["Parked", "Parked questions", "Q-2"],
    ["Suggestions", "Suggestions", "S-2"],
    ["Recommendations", "Recommendations", "R-2"],
    ["Photos", "Photos", "Photo 2"],
  ]) {
    await openTab(page, tab);
    const rows = getListRow(page, listName, "Inspect");
    await expect(rows).toHaveCount(2);
    for (const [query, expectedText] of [
      ["seal", /P-101B/],
      [secondLabel, /T-340/],
      ["p101b", /P-101B/],
      ["stripper", /T-340/],
    ] as const) {
      await page.getByRole("searchbox").fill(query);
      await expect(rows, `${tab}: ${query}`).toHaveText([expectedText]);
    }
  }
});
