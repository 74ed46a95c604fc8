import { compareRecordNumbers } from "./recordLabels";
import type { Session } from "./schemas/session";

/** Sorts by date first, because a session held offline gets its number only when it syncs. */
export function sortSessionsNewestFirst(sessions: readonly Session[]): Session[] {
  return [...sessions].sort(
    (first, second) =>
      second.date.localeCompare(first.date) ||
      compareRecordNumbers(second, first) ||
      second.startedAt.localeCompare(first.startedAt),
  );
}

/** The newest open session, under which new questions are parked. */
export function findCurrentSession(sessions: readonly Session[]): Session | undefined {
  return sortSessionsNewestFirst(sessions.filter(({ state }) => state === "open"))[0];
}

export function canStartSession(sessions: readonly Session[], today: string): boolean {
  return !sessions.some(({ state, date }) => state === "open" && date === today);
}
