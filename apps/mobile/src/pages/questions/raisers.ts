import { listLatestAttendances } from "@hazroom/domain/attendees";
import type { Member } from "@hazroom/domain/mutations/studyLookup";
import { getAttendeeKey } from "@hazroom/domain/register";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { findCurrentSession } from "@hazroom/domain/sessions";

export type Raiser = Pick<ParkedQuestion, "raisedBy" | "raisedByName">;

const RAISER_GROUPS = ["session", "earlier", "members"] as const;

/** `key` identifies the person, so a choice in a draft holds when they are then marked present. */
export type RaiserOption = Raiser & {
  key: string;
  company: string | null;
  group: (typeof RAISER_GROUPS)[number];
};

/** The key of "Someone else", whose name is typed. */
export const OTHER_RAISER_KEY = "other";

/** The open session's attendees, then earlier attendees, then the other members; each by name. */
export function listRaiserOptions(
  { sessions, attendances }: Pick<StudySnapshot, "sessions" | "attendances">,
  activeMembers: readonly Member[],
): RaiserOption[] {
  const currentSession = findCurrentSession(sessions);
  const currentAttendances = attendances.filter(
    ({ sessionId, present }) => present && sessionId === currentSession?.id,
  );
  const options: RaiserOption[] = [
    ...activeMembers.map(({ userId, displayName, company }): RaiserOption => {
      return { key: userId, raisedBy: null, raisedByName: displayName, company, group: "members" };
    }),
    ...[...listLatestAttendances(sessions, attendances), ...currentAttendances].map(
      (attendance): RaiserOption => ({
        // A form trims its values, and the key of a guest without a company ends in a newline.
        key: getAttendeeKey(attendance).trim(),
        raisedBy: attendance.id,
        raisedByName: attendance.displayName,
        company: attendance.company,
        group: attendance.sessionId === currentSession?.id ? "session" : "earlier",
      }),
    ),
  ];
  // The last option for each person is kept, which is the one from the most recent group.
  return [...new Map(options.map((option) => [option.key, option])).values()].sort(
    (first, second) =>
      RAISER_GROUPS.indexOf(first.group) - RAISER_GROUPS.indexOf(second.group) ||
      first.raisedByName.localeCompare(second.raisedByName),
  );
}
