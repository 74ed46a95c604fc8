import { groupBy } from "./groupBy";
import { getAttendeeKey } from "./register";
import type { Attendance, Session } from "./schemas/session";
import { sortSessionsNewestFirst } from "./sessions";

/**
 * The latest attendance of everyone who was present in one of `sessions`, newest session first.
 * A canceled session counts for nothing.
 */
export function listLatestAttendances(
  sessions: readonly Session[],
  attendances: readonly Attendance[],
): Attendance[] {
  const registerBySessionId = groupBy(attendances, ({ sessionId }) => sessionId);
  const presentAttendances = sortSessionsNewestFirst(sessions)
    .filter(({ state }) => state !== "canceled")
    .flatMap(({ id }) => registerBySessionId.get(id) ?? [])
    .filter(({ present }) => present);

  const seenKeys = new Set<string>();
  return presentAttendances.filter((attendance) => {
    // Most guests repeat an exact spelling, which is much cheaper to compare than to normalise.
    const exactKey = attendance.userId ?? `${attendance.guestName}\0${attendance.company}`;
    if (seenKeys.has(exactKey)) return false;
    const key = getAttendeeKey(attendance);
    const isLatest = !seenKeys.has(key);
    // A guest's earlier row without a company is the same guest, before it was filled in.
    const keyWithoutCompany = getAttendeeKey({ ...attendance, company: null });
    seenKeys.add(exactKey).add(key).add(keyWithoutCompany);
    return isLatest;
  });
}
