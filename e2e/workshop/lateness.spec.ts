import { expect, test } from "../support/fixtures";
import {
  createRecommendationMutation,
  getListRow,
  getRegion,
  openStudyTab,
} from "./workshopActions";

const HOUR_MS = 3_600_000;

/** `midnight` ends the due date in that zone. London's clocks change on its due date. */
const CASES = [
  {
    timezoneId: "Pacific/Pago_Pago",
    dueDate: "2024-03-10",
    label: "10 Mar",
    midnight: "2024-03-11T11:00Z",
  },
  {
    timezoneId: "Pacific/Kiritimati",
    dueDate: "2024-03-10",
    label: "10 Mar",
    midnight: "2024-03-10T10:00Z",
  },
  {
    timezoneId: "Europe/London",
    dueDate: "2024-03-31",
    label: "31 Mar",
    midnight: "2024-03-31T23:00Z",
  },
];

for (const { timezoneId, dueDate, label, midnight } of CASES) {
  test(`due ${dueDate} in ${timezoneId} turns late at midnight and on foreground`, async ({
    openDevice,
    api,
    workshop,
  }) => {
    const { chair, study } = workshop;
    await api.sendMutations(chair, study.id, [
      createRecommendationMutation("Test LAHH-310", { dueDate }),
    ]);
    const page = await openDevice({ timezoneId });
    await page.clock.install({ time: Date.parse(midnight) - HOUR_MS / 2 });
    await openStudyTab(page, chair, study, "Recommendations");
    const groupHeadings = getRegion(page, "Recommendations").getByRole("heading");
    const row = getListRow(page, "Recommendations", `due ${label}`);
    await expect(groupHeadings).toHaveText(["Open · 1"]);

    await page.clock.fastForward(HOUR_MS / 2);
    await expect(groupHeadings).toHaveText(["Late · 1"]);
    await expect(row).toContainText("1 day late");

    // A sleeping device's clock advances without its timers firing.
    await page.clock.setSystemTime(Date.parse(midnight) + 48 * HOUR_MS);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(row).toContainText("3 days late");
  });
}
