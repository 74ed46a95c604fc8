import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  formatDate,
  formatDateTime,
  formatDateTimeInSentence,
  formatDayHeading,
  formatGreeting,
  formatLongDate,
  formatShortDate,
  formatWeekdayDate,
  getToday,
} from "./formatDate";

const createLocalTimestamp = (day: number, hour: number, minute: number) =>
  new Date(2027, 2, day, hour, minute).toISOString();

describe.each(["UTC", "Pacific/Pago_Pago", "Pacific/Kiritimati"])(
  "date formats in %s",
  (timeZone) => {
    beforeEach(() => {
      vi.stubEnv("TZ", timeZone);
      vi.setSystemTime(createLocalTimestamp(11, 10, 42));
    });

    afterEach(() => {
      vi.useRealTimers();
      vi.unstubAllEnvs();
    });

    it("never shifts a calendar date", () => {
      expect(formatDate("2027-03-09")).toBe("9 Mar 2027");
      expect(formatWeekdayDate("2027-03-09")).toBe("Tue 9 Mar");
      expect(formatLongDate("2027-03-11")).toBe("Thursday 11 March 2027");
      expect(formatDayHeading("2027-03-11", getToday())).toBe("Today, 11 March");
    });

    it("adds the year only when it is not the current one", () => {
      expect(formatShortDate("2027-01-01")).toBe("1 Jan");
      expect(formatShortDate("2026-12-31")).toBe("31 Dec 2026");
    });

    it("names today and yesterday by local midnight", () => {
      expect(formatDateTime(createLocalTimestamp(11, 0, 0), getToday())).toBe("Today, 00:00");
      expect(formatDateTime(createLocalTimestamp(10, 23, 59), getToday())).toBe("Yesterday, 23:59");
      expect(formatDateTimeInSentence(createLocalTimestamp(9, 14, 5), getToday())).toBe(
        "on 9 Mar at 14:05",
      );
    });

    it("greets by the local hour", () => {
      expect(formatGreeting()).toBe("Good morning");
      vi.setSystemTime(createLocalTimestamp(11, 18, 0));
      expect(formatGreeting()).toBe("Good evening");
    });
  },
);
