import { getCalendarDate } from "@hazroom/domain/lateness";

const MINUTE_MS = 60_000;

/** The server's clock while the sample loads, so that its history spans the past weeks. */
export class SampleClock {
  private timeMs = Date.now();

  readonly getTime = (): Date => new Date(this.timeMs);

  /** Returns the calendar date `dayOffset` days from today. */
  getDate(dayOffset: number): string {
    const date = new Date();
    date.setDate(date.getDate() + dayOffset);
    return getCalendarDate(date);
  }

  /** Sets the clock to `localTime` (HH:mm) on the day `dayOffset` days from today. */
  setTime(dayOffset: number, localTime: string): void {
    this.timeMs = new Date(`${this.getDate(dayOffset)}T${localTime}`).getTime();
  }

  setMinutesAgo(minuteCount: number): void {
    this.timeMs = Date.now() - minuteCount * MINUTE_MS;
  }

  advanceMinutes(minuteCount: number): void {
    this.timeMs += minuteCount * MINUTE_MS;
  }
}
