import { signIn } from "../support/app";
import { expect } from "../support/fixtures";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the screens of an empty study", async ({ page, tour, longNames: { chair, studyPath } }) => {
  await signIn(page, chair);

  await tour.checkScreen("questions-empty", `${studyPath}/parked`, "No parked questions");
  await tour.checkScreen("suggestions-empty", `${studyPath}/suggestions`, "AI is optional");
  await tour.checkScreen(
    "recommendations-empty",
    `${studyPath}/recommendations`,
    "No recommendations yet",
  );
  await tour.checkScreen("photos-empty", `${studyPath}/photos`, "No photos yet");
  await tour.checkScreen("sync-empty", "sync", "Everything is synced");
  await tour.checkScreen("study-not-found", `studies/${crypto.randomUUID()}/sessions`, "Try again");
});

test("a study's menu, details and reports", async ({ page, api, tour, longNames }) => {
  const { chair, study, studyPath } = longNames;
  await addLongNameRecords(api, longNames);
  for (const format of ["bundle", "pdf"])
    await chair.request("POST", `/studies/${study.id}/exports`, { format });
  await signIn(page, chair);

  await tour.checkScreen("study-details", `${studyPath}/details`, "Study chair");
  await tour.checkDialog("study-edit", "Edit details");
  await tour.openPath(`${studyPath}/sessions`);
  await tour.checkDialog("study-menu", "Study menu");
  const isNoteInMenu = await page.getByText("Open worksheet on web").isHidden();
  await tour.checkDialog(
    "study-worksheet",
    ...(isNoteInMenu ? ["Study menu"] : []),
    "Open worksheet on web",
  );
  await tour.checkDialog("study-archive", "Study menu", "Archive study");
  await chair.request("POST", `/studies/${study.id}/archive`);
  await tour.checkState("study-archived", "read-only");
  await tour.checkDialog("study-restore", "Study menu", "Restore study");

  await tour.openPath(`${studyPath}/reports`);
  await expect(page.getByText("Ready", { exact: true })).toHaveCount(2, { timeout: 90_000 });
  await tour.checkState("reports");
  await tour.press(/^View the report/);
  await expect(page.frameLocator("iframe").getByText("HAZOP study report").first()).toBeVisible();
  await tour.checkState("report-viewer");
});
