import { expect, it } from "vitest";
import {
  countDaysBetween,
  countLateDueDates,
  getCalendarDate,
  isRecommendationLate,
} from "./lateness";

it.each([
  ["open", "2027-03-10", true],
  ["in_progress", "2027-03-10", true],
  ["closed", "2027-03-10", false],
  ["open", "2027-03-11", false],
  ["open", null, false],
] as const)("on 11 March, status %s with dueDate %s is late: %s", (status, dueDate, expected) => {
  expect(isRecommendationLate({ status, dueDate }, "2027-03-11")).toBe(expected);
});

it.each([
  ["Pacific/Pago_Pago", "2027-03-10", "2027-03-11T11:00:00Z"],
  ["Pacific/Kiritimati", "2027-03-10", "2027-03-10T10:00:00Z"],
  ["Pacific/Kiritimati", "2026-12-31", "2026-12-31T10:00:00Z"],
  // A day of 23 hours, a day of 25 hours, and a clock change that skips midnight.
  ["Europe/London", "2027-03-28", "2027-03-28T23:00:00Z"],
  ["Europe/London", "2027-10-31", "2027-11-01T00:00:00Z"],
  ["America/Santiago", "2024-09-07", "2024-09-08T04:00:00Z"],
])("in %s, dueDate %s becomes late exactly at %s", (timeZone, dueDate, midnight) => {
  const isLateAt = (time: number): boolean =>
    isRecommendationLate({ status: "open", dueDate }, getCalendarDate(new Date(time), timeZone));

  expect(isLateAt(Date.parse(midnight) - 1)).toBe(false);
  expect(isLateAt(Date.parse(midnight))).toBe(true);
});

it("counts whole days across a clock change and a leap day", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
  expect(countDaysBetween("2028-02-28", "2028-03-01")).toBe(2);
  expect(countDaysBetween("2027-03-11", "2027-03-05")).toBe(-6);
});

it("counts the late dates among a study's openDueDates", () => {
  const openDueDates = ["2027-03-05", "2027-03-05", "2027-03-11", "2027-04-02"];
  expect(countLateDueDates(openDueDates, "2027-03-11")).toBe(2);
});
