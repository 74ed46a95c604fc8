import { fillField } from "../accounts/controls";
import { takePhoto } from "../photos/photoActions";
import { signIn } from "../support/app";
import { chooseOption, getButton, getRegion } from "../workshop/workshopActions";
import { LONG_NAMES } from "./longNames";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the screens of unsynced and refused work", async ({
  page,
  context,
  api,
  tour,
  longNames,
}) => {
  const { chair, engineer, member, study, studyPath } = longNames;
  const paths = await addLongNameRecords(api, longNames);
  await signIn(page, chair);
  await tour.openPath(paths.openQuestion);
  await fillField(page, "Answer", LONG_NAMES.note);

  await context.setOffline(true);
  await tour.press("Save answer");
  await tour.checkState("offline-question", "Pending sync until you reconnect");
  await tour.openPath(paths.lateRecommendation);
  await chooseOption(page, "Owner", member.displayName);
  await tour.openPath(`${studyPath}/photos`);
  await takePhoto(page, LONG_NAMES.caption);
  await tour.checkState("offline-photos", "3 waiting");
  await tour.checkScreen("sync-waiting", "sync", "Waiting, oldest first");
  // The list renders the last row only once the one above it is in view.
  await getButton(page, "More").nth(1).scrollIntoViewIfNeeded();
  await getButton(page.getByRole("group", { name: "Photo" }), "More").click();
  await tour.checkDialog("sync-discard-photo", "Discard");
  await getRegion(page, "Unsynced work")
    .locator("div")
    .evaluateAll((elements) => elements.forEach((element) => (element.scrollTop = 0)));
  await page.getByText("Waiting, oldest first").waitFor();

  await api.sendMutations(engineer, study.id, [
    {
      type: "recommendation.update",
      data: {
        targetId: paths.lateRecommendation.split("/").at(-1),
        changes: { ownerId: engineer.id },
        expectedValues: { ownerId: chair.id },
      },
    },
  ]);
  await context.setOffline(false);
  await page.getByText("Waiting, oldest first").waitFor({ state: "hidden" });
  await tour.checkState("sync-conflict", "Needs your attention");
  await tour.checkDialog("sync-discard", "Keep theirs");
  await tour.checkScreen("recommendation-refused", paths.lateRecommendation, "wasn’t saved");
  await tour.openPath("settings");
  await tour.checkDialog("sign-out-unsynced", "Sign out");
});
