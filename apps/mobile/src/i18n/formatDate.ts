import moment, { type Moment } from "moment";
import { i18n } from "./i18n";

// Each `value` is an ISO 8601 timestamp, shown in the device's zone, or a `YYYY-MM-DD` date.
// moment parses a bare date as local midnight, so a calendar date never shifts with the zone.

/** "09:02" */
export function formatTime(value: string): string {
  return moment(value).format("HH:mm");
}

/** "9 Mar 2027" */
export function formatDate(value: string): string {
  return moment(value).format("D MMM YYYY");
}

/** "9 Mar", with the year unless it is the current one. */
export function formatShortDate(value: string): string {
  const date = moment(value);
  return date.year() === moment().year() ? date.format("D MMM") : formatDate(value);
}

/** "Tue 9 Mar" */
export function formatWeekdayDate(value: string): string {
  return `${moment(value).format("ddd")} ${formatShortDate(value)}`;
}

/** "Thursday 11 March 2027" */
export function formatLongDate(value: string): string {
  return moment(value).format("dddd D MMMM YYYY");
}

/** "Today, 10:12" or "9 Mar, 14:05" */
export function formatDateTime(value: string): string {
  const relativeDay = getRelativeDay(moment(value));
  const day = relativeDay ? i18n.t(`common.${relativeDay}`) : formatShortDate(value);
  return `${day}, ${formatTime(value)}`;
}

/** "today at 10:12" or "on 9 Mar at 14:05" */
export function formatDateTimeInSentence(value: string): string {
  const relativeDay = getRelativeDay(moment(value));
  const time = formatTime(value);
  return relativeDay
    ? i18n.t(`common.dates.${relativeDay}At`, { time })
    : i18n.t("common.dates.onDateAt", { date: formatShortDate(value), time });
}

/** "Today, 11 March" or "Tuesday 9 March 2027" */
export function formatDayHeading(value: string): string {
  const date = moment(value);
  const relativeDay = getRelativeDay(date);
  return relativeDay
    ? `${i18n.t(`common.${relativeDay}`)}, ${date.format("D MMMM")}`
    : formatLongDate(value);
}

export function formatGreeting(): string {
  const hour = moment().hour();
  return i18n.t(`common.greetings.${hour < 12 ? "morning" : hour < 18 ? "afternoon" : "evening"}`);
}

function getRelativeDay(date: Moment): "today" | "yesterday" | null {
  if (date.isSame(moment(), "day")) return "today";
  return date.isSame(moment().subtract(1, "day"), "day") ? "yesterday" : null;
}
