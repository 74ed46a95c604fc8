import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Session } from "@hazroom/domain/schemas/session";
import moment from "moment";
import { formatDateTime, formatTime } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";

export function formatSessionName({ number }: Session): string {
  return formatRecordLabel("session", number) ?? i18n.t("sessions.unnumbered");
}

/** "Today · started 09:02" or "Tue 9 Mar · 09:00–15:40", for a `date` that is already formatted. */
export function formatSessionTimes(
  { state, startedAt, endedAt }: Session,
  date: string,
  today: string,
): string {
  const start = formatTime(startedAt);
  if (state !== "closed" || endedAt === null)
    return i18n.t("sessions.startedAt", { date, time: start });
  const end = moment(endedAt).isSame(startedAt, "day")
    ? formatTime(endedAt)
    : formatDateTime(endedAt, today);
  return i18n.t("sessions.heldAt", { date, start, end });
}
