import { expect, test } from "../support/fixtures";
import { getRegion } from "../workshop/workshopActions";
import { createQuestion, getEventRow, openAuditTrail } from "./auditActions";

/** Midnight in UTC+14 falls between the first two. */
const EVENT_TIMES = ["2024-03-11T09:59:00Z", "2024-03-11T10:01:00Z", "2024-03-12T09:00:00Z"];

test("the timeline groups and times events in the device's zone", async ({
  openDevice,
  api,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [createQuestion("First?"), createQuestion("Second?")]);
  const page = await openDevice({ timezoneId: "Pacific/Kiritimati" });
  // The server stamps its own time, so the events are backdated on their way to the app.
  const events = (await api.listEvents(chair, study.id))
    .map((event, index) => ({ ...event, at: EVENT_TIMES[index] }))
    .reverse();
  await page.route(/\/audit-events/, (route) =>
    route.fulfill({ json: { events, hasMore: false } }),
  );

  await openAuditTrail(page, chair, study);

  await expect(getRegion(page, "Events").getByRole("heading")).toHaveText([/12 March/, /11 March/]);
  await expect(getEventRow(page, "created the study")).toContainText("23:59");
});
