import { loadSamplePhoto, pickFiles } from "../photos/photoActions";
import { signIn } from "../support/app";
import { LONG_NAMES } from "./longNames";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the photo screens", async ({ page, api, tour, longNames }) => {
  const paths = await addLongNameRecords(api, longNames);
  const photo = await loadSamplePhoto();
  const { width, height } = page.viewportSize();
  const detailsControls = width > height ? [] : ["Details"];
  await signIn(page, longNames.chair);

  await tour.checkScreen("photos", `${longNames.studyPath}/photos`, "Take photo");
  await tour.checkScreen("photo-viewer", paths.photo, "2 of 2");
  for (const [stateName, ...controlNames] of [
    ["photo-details"],
    ["photo-edit", "Edit details"],
    ["photo-withdraw", "Photo actions", "Withdraw"],
    ["photo-redact", "Photo actions", "Redact"],
  ]) {
    await tour.openPath(paths.photo);
    await tour.checkDialog(stateName, ...detailsControls, ...controlNames);
  }

  const damagedPhoto = { ...photo, name: `${LONG_NAMES.caption}.jpg`, buffer: Buffer.from("text") };
  await pickFiles(page, "Choose from library", [damagedPhoto]);
  await tour.checkState("photo-failure", "1 photo wasn’t added");
  await tour.closeDialogs();
  await pickFiles(page, "Take photo", [photo]);
  await tour.checkState("photo-new", "Save photo");
  await tour.press("Cancel");
  await tour.checkState("photo-discard", "Discard this photo?");
  await tour.press("Discard");
  await pickFiles(page, "Choose from library", [photo, photo, photo]);
  await tour.checkState("photo-new-batch", "3 new photos");
  await page.reload();
  await tour.checkState("photos-unsaved", /(aren’t saved|haven’t saved them) yet/);
});
