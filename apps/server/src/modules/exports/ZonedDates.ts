const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

/** Formats a YYYY-MM-DD date, which has no time zone, as "5 Mar 2027". */
export function formatCalendarDate(calendarDate: string): string {
  const [year, month, day] = calendarDate.split("-");
  return `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`;
}

/** Expresses timestamps in the time zone of an export's requester. */
export class ZonedDates {
  private readonly formatter: Intl.DateTimeFormat;

  constructor(readonly timeZone: string) {
    // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
    this.formatter = new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "medium",
    });
  }

  /** Returns the local date and time as "YYYY-MM-DDTHH:mm:ss". */
  toLocalTime(timestamp: string): string {
    return this.formatter.format(new Date(timestamp)).replace(" ", "T");
  }

  formatDateTime(timestamp: string): string {
    const localTime = this.toLocalTime(timestamp);
    return `${formatCalendarDate(localTime.slice(0, 10))}, ${localTime.slice(11, 16)}`;
  }

  /** Returns the time alone if `timestamp` falls on `calendarDate`. */
  formatTimeOn(timestamp: string, calendarDate: string): string {
    const localTime = this.toLocalTime(timestamp);
    return localTime.startsWith(calendarDate)
      ? localTime.slice(11, 16)
      : this.formatDateTime(timestamp);
  }
}
