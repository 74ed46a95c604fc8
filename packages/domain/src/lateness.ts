import type { Recommendation } from "./schemas/recommendation";

const MILLISECONDS_PER_DAY = 86_400_000;

/** The `YYYY-MM-DD` date of `instant` in `timeZone`, which defaults to the system's zone. */
export function getCalendarDate(instant: Date, timeZone?: string): string {
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  }).formatToParts(instant);
  return ["year", "month", "day"]
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join("-");
}

/** Both dates parse as UTC midnight, so a clock change between them has no effect. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}

/** Orders calendar dates, or times in UTC, from the earliest. Null comes last. */
export function compareDates(first: string | null, second: string | null): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

export function isRecommendationLate(
  { status, dueDate }: Pick<Recommendation, "status" | "dueDate">,
  today: string,
): boolean {
  return status !== "closed" && dueDate !== null && dueDate < today;
}

export function countLateDueDates(openDueDates: readonly string[], today: string): number {
  return openDueDates.filter((dueDate) => isRecommendationLate({ status: "open", dueDate }, today))
    .length;
}
