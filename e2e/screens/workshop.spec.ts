import { fillField } from "../accounts/controls";
import { signIn } from "../support/app";
import { chooseRole } from "../workshop/workshopActions";
import { LONG_NAMES } from "./longNames";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the session screens", async ({ page, api, tour, longNames }) => {
  const paths = await addLongNameRecords(api, longNames);
  await signIn(page, longNames.chair);

  await tour.checkScreen("sessions", `${longNames.studyPath}/sessions`, "Session 3");
  await tour.checkScreen("session-closed", paths.closedSession, "Register locked");
  await tour.checkScreen("session-canceled", paths.canceledSession, "It counts for nothing");
  await tour.checkScreen("session-open", paths.openSession, "Session 3 register");
  await tour.checkDialog("session-cancel", "Session options", "Cancel session");
  await tour.checkDialog("session-guest", "Add guest");
  await tour.checkDialog("session-close", "Close session");
  await tour.checkDialog("session-close-nodes", "Close session", /^Nodes covered/);
  await fillField(page, "Search people", LONG_NAMES.engineer);
  await tour.checkDialog("session-attendee", new RegExp(`^${LONG_NAMES.engineer}`));
  await chooseRole(page, LONG_NAMES.engineer, "Chair");
  await tour.press("Close session");
  await tour.checkState("session-violations", "Add guest as scribe");
});

test("the question screens", async ({ page, api, tour, longNames }) => {
  const paths = await addLongNameRecords(api, longNames);
  await signIn(page, longNames.chair);

  await tour.openPath(`${longNames.studyPath}/parked`);
  await tour.press("Filters");
  await tour.checkState("questions", "All nodes");
  await tour.checkDialog("question-park", "Park a question");
  await tour.checkDialog("node-picker", "Park a question", /^Node:/);
  await tour.press("Park a question");
  await fillField(page, "Question", LONG_NAMES.question);
  await tour.checkDialog("form-discard", "Cancel");
  await tour.checkScreen("question-answered", paths.answeredQuestion, "Answered by");
  await tour.checkScreen("question-open", paths.openQuestion, "Save answer");
  await tour.checkDialog("question-correct", "Correct question");
  await tour.checkDialog("question-follow-up", "Add follow-up");
});

test("the recommendation screens", async ({ page, api, tour, longNames }) => {
  const paths = await addLongNameRecords(api, longNames);
  await signIn(page, longNames.chair);

  await tour.checkScreen("recommendations", `${longNames.studyPath}/recommendations`, "PSV-204");
  await tour.checkDialog("recommendation-add", "Add recommendation");
  await tour.checkScreen("recommendation-late", paths.lateRecommendation, "From a parked question");
  await tour.checkDialog("recommendation-edit", "Edit recommendation");
  await tour.checkDialog("recommendation-owner", /^Owner:/);
  await tour.checkDialog("recommendation-due-date", /^Due date:/);
  await tour.checkDialog("recommendation-evidence", "Link photos");
  await tour.checkDialog("recommendation-lopa", "Refer to LOPA");
  await tour.checkDialog("recommendation-close", "Close recommendation");
  await tour.checkScreen("recommendation-closed", paths.closedRecommendation, "Referred to LOPA");
  await tour.checkDialog("recommendation-reopen", "Reopen");
});
