import { countDaysBetween } from "@hazroom/domain/lateness";
import moment from "moment";
import { i18n } from "./i18n";

// Each `value` is an ISO 8601 timestamp, shown in the device's zone, or a `YYYY-MM-DD` date.
// moment parses a bare date as local midnight, so a calendar date never shifts with the zone.
// `today` is an argument, so that React Compiler computes a relative day again at midnight.

export function getToday(): string {
  return moment().format(moment.HTML5_FMT.DATE);
}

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
export function formatDateTime(value: string, today: string): string {
  const relativeDay = getRelativeDay(value, today);
  const day = relativeDay ? i18n.t(`common.${relativeDay}`) : formatShortDate(value);
  return `${day}, ${formatTime(value)}`;
}

/** "today at 10:12" or "on 9 Mar at 14:05" */
export function formatDateTimeInSentence(value: string, today: string): string {
  const relativeDay = getRelativeDay(value, today);
  const time = formatTime(value);
  return relativeDay
    ? i18n.t(`common.dates.${relativeDay}At`, { time })
    : i18n.t("common.dates.onDateAt", { date: formatShortDate(value), time });
}

/** "Today, 11 March" or "Tuesday 9 March 2027" */
export function formatDayHeading(value: string, today: string): string {
  const relativeDay = getRelativeDay(value, today);
  return relativeDay
    ? `${i18n.t(`common.${relativeDay}`)}, ${moment(value).format("D MMMM")}`
    : formatLongDate(value);
}

export function formatGreeting(): string {
  const hour = moment().hour();
  return i18n.t(`common.greetings.${hour < 12 ? "morning" : hour < 18 ? "afternoon" : "evening"}`);
}

export function getRelativeDay(value: string, today: string): "today" | "yesterday" | undefined {
  const dayCount = countDaysBetween(moment(value).format(moment.HTML5_FMT.DATE), today);
  return (["today", "yesterday"] as const)[dayCount];
}
