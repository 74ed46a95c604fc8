import { chooseStudyMenuItem } from "../studies/studyActions";
import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  createRecommendationMutation,
  createSessionMutations,
  getButton,
  getListRow,
  openStudyTab,
  parkQuestion,
} from "../workshop/workshopActions";

test("each kind of readiness item opens its record", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const { sessionId, mutations } = createSessionMutations([], "2024-03-11");
  const addition = createRecommendationMutation("Test LAHH-310", { ownerId: chair.id });
  await api.sendMutations(chair, study.id, [...mutations, addition]);
  const [suggestion] = await api.addSuggestions(chair, study.id);
  await signIn(page, chair);

  for (const [label, expectedPath] of [
    ["Scope", "details"],
    [study.nodes[0], "sessions"],
    ["Session 1", `sessions/${sessionId}`],
    ["S-1", `suggestions/${suggestion.id}`],
    ["R-1", `recommendations/${addition.data.recommendationId}`],
  ]) {
    await page.goto(`/app/studies/${study.id}/readiness`);
    await getListRow(page, "Open items", label).click();
    await expect(page).toHaveURL(`/app/studies/${study.id}/${expectedPath}`);
  }
});

test("work that is waiting to sync blocks archiving and sign-off", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const dialog = page.getByRole("dialog");
  await page.route("**/mutations", (route) => route.abort());
  await openStudyTab(page, chair, study, "Parked");
  await parkQuestion(page, "Is T-310 bunded?", chair.displayName);

  await chooseStudyMenuItem(page, "Archive study");
  await getButton(dialog, "Archive study").click();
  await expect(dialog.getByRole("alert")).toContainText("1 change on this device");
  await getButton(dialog, "Cancel").click();

  await chooseStudyMenuItem(page, "Readiness and sign-off");
  await getButton(page, "Sign off").click();
  await getButton(dialog, `Sign off as ${chair.displayName}`).click();
  await expect(dialog.getByRole("alert")).toContainText("1 change on this device");

  expect(await api.getStudy(chair, study.id)).toMatchObject({
    study: { status: "active" },
    signOffs: [],
  });
});
