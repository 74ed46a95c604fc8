import { fillField } from "../accounts/controls";
import { chooseFile, decideByApi } from "../suggestions/reviewActions";
import { signIn } from "../support/app";
import { LONG_NAMES } from "./longNames";
import { addLongNameSuggestions } from "./longNameStudy";
import { test } from "./tour";

test("the review screens", async ({ page, tour, longNames }) => {
  const paths = await addLongNameSuggestions(longNames);
  await signIn(page, longNames.chair);

  await tour.checkScreen("suggestions", `${longNames.studyPath}/suggestions`, LONG_NAMES.node);
  await tour.checkScreen("suggestion-rejected", paths.rejected, "Reason for rejecting");
  await tour.checkDialog("suggestion-raise", "Raise again");
  await tour.checkScreen("suggestion-pending", paths.pending, "Deciding as");
  await tour.press("Enlarge", "Zoom out");
  await tour.checkState("drawing-viewer");
  await tour.press("Close");
  await tour.checkDialog("suggestion-accept", "Accept");
  await tour.checkDialog("suggestion-reject", "Reject");
  await tour.checkDialog("suggestion-sign-in", "Accept", "Not you?");
  await decideByApi(longNames.engineer, { id: paths.pending.split("/").at(-1) });
  await tour.checkState("suggestion-conflict", "Already decided by");
});

test("a suggestion as a member who is no engineer sees it", async ({ page, tour, longNames }) => {
  const paths = await addLongNameSuggestions(longNames);
  await signIn(page, longNames.member);

  await tour.checkScreen("suggestion-read-only", paths.pending, "Only engineers can decide");
});

test("the import, drawing and track record dialogs", async ({ page, tour, longNames }) => {
  const { suggestion, note } = LONG_NAMES;
  const csv = `kind,text,drawingRef,basis,confidence\ncause,${suggestion},KP-1 rev A,${note},82`;
  await addLongNameSuggestions(longNames);
  await signIn(page, longNames.chair);
  await tour.openPath(`${longNames.studyPath}/suggestions`);

  await tour.checkDialog("track-record", "Suggestion tools", "Model track record");
  await tour.press("Suggestion tools", "Drawings", "Add drawing");
  await tour.checkState("drawing-add", "Drawing number");
  await tour.checkDialog("drawings", "Cancel");
  await tour.press("Suggestion tools", "Import suggestions");
  await tour.checkState("import", "Model version");
  await chooseFile(page, `${LONG_NAMES.model}.csv`, csv);
  await fillField(page, "Model name", LONG_NAMES.model);
  await fillField(page, "Model version", "2.4.1");
  await tour.press("Preview");
  await tour.checkState("import-refused", "Nothing was imported");
  await chooseFile(page, "run.csv", `${csv}%`);
  await tour.press("Preview");
  await tour.checkState("import-preview", "Check before importing");
});
