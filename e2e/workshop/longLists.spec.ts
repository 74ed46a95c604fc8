import { expect, test } from "../support/fixtures";
import {
  createRecommendationMutation,
  createSessionMutations,
  getButton,
  getListRow,
  getRegion,
  getTextbox,
  openStudyTab,
  submitDialog,
} from "./workshopActions";

test("“More people” offers the earlier attendees who have no chip", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const guests = Array.from({ length: 8 }, (_, index) => ({
    guestName: `Guest ${index + 1}`,
    role: ["chair", "scribe"][index] ?? "observer",
  }));
  const { mutations, closeMutation } = createSessionMutations(guests, "2027-01-04");
  await api.sendMutations(chair, study.id, [...mutations, closeMutation]);
  await openStudyTab(page, chair, study, "Parked");

  await getButton(page, "Park a question").click();
  await getTextbox(page, "Question").fill("Is the drain open?");
  await expect(page.getByRole("radio", { name: "Guest 8" })).toHaveCount(0);
  await getButton(page, "More people").click();
  await page.getByRole("radio", { name: "Guest 8" }).click();
  await submitDialog(page, "Save question");

  await expect(getListRow(page, "Parked questions", "drain")).toContainText("Guest 8");
});

test("closed recommendations are collapsed, and a missing outcome is added later", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const additions = [1, 2, 3, 4, 5].map((index) =>
    createRecommendationMutation(`Inspect seal ${index}`),
  );
  const closures = additions.map(({ data }) => ({
    type: "recommendation.update",
    data: {
      targetId: data.recommendationId,
      changes: { status: "closed" },
      expectedValues: { status: "open" },
    },
  }));
  await api.sendMutations(chair, study.id, [...additions, ...closures]);
  await openStudyTab(page, chair, study, "Recommendations");
  const rows = getListRow(page, "Recommendations", "Inspect seal");
  await expect(rows).toHaveCount(3);

  await getButton(page, "Show 2 more closed").click();
  await expect(rows).toHaveCount(5);
  await rows.first().click();
  await expect(getRegion(page, "Details")).toContainText(/Skipped.*Outcome not stated/);
  await getButton(page, "Edit outcome").click();
  await page.getByRole("radio", { name: "Implemented" }).click();
  await submitDialog(page, "Save outcome");

  await expect
    .poll(async () =>
      (await api.getStudy(chair, study.id)).recommendations.flatMap(({ outcome }) => outcome ?? []),
    )
    .toEqual(["implemented"]);
});
