import { openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  createQuestionMutation,
  createRecommendationMutation,
  createSessionMutations,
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

test("registers, exports, API keys and workspaces are searched offline", async ({
  page,
  context,
  api,
  workshop: { chair, workspace, study },
}) => {
  const guests = [{ guestName: "Ruth Adeyemi" }, { guestName: "Ola Nordmann" }];
  await api.sendMutations(chair, study.id, createSessionMutations(guests, "2027-01-04").mutations);
  for (const [format, name] of [
    ["xlsx", "Worksheet panel"],
    ["bundle", "Drawing Reader"],
  ]) {
    await chair.request("POST", `/studies/${study.id}/exports`, { format });
    await chair.request("POST", `/workspaces/${workspace.id}/api-keys`, { name });
  }
  await signIn(page, chair);
  for (const name of ["Eastfleet Chemicals", "Harrow Quay"])
    await api.createWorkspace(chair, { name });

  for (const [path, rowText, query] of [
    [`studies/${study.id}/sessions`, /^(Ruth Adeyemi|Ola Nordmann)$/, "ruth"],
    [`studies/${study.id}/reports`, /^Amara Okonkwo ·/, "excel"],
    ["api-keys", /^Created by/, "reader"],
    ["workspaces", /^(Eastfleet|Harrow)/, "quay"],
  ] as const) {
    await page.goto(`/app/${path}`);
    const rows = page.getByText(rowText).filter({ visible: true });
    await expect(rows, path).toHaveCount(2);
    await context.setOffline(true);
    await page.getByRole("searchbox").last().fill(query);
    await expect(rows, path).toHaveCount(1);
    await context.setOffline(false);
  }
});
