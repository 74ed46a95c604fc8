import type { Member } from "@hazroom/domain/mutations/studyLookup";
import { getAttendanceId, getAttendeeKey } from "@hazroom/domain/register";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Attendance, AttendanceRole } from "@hazroom/domain/schemas/session";

export const ATTENDANCE_ROLES: readonly AttendanceRole[] = ["chair", "scribe", "observer"];

export type Mark = Pick<Attendance, "present" | "role">;

type Attendee = Pick<Attendance, "userId" | "guestName" | "displayName" | "company" | "discipline">;

/** An attendance, or a person who is offered and has no `markedAt` because nobody marked them yet. */
export type RegisterRow = Attendee &
  Mark &
  Pick<Attendance, "id" | "sessionId" | "note"> & { markedAt?: string };

/** A person whom the register offers, with their latest attendance in another session. */
export type OfferedRow = RegisterRow & { latestAttendance: Attendance | undefined };

export function createUnmarkedRow(sessionId: string, attendee: Attendee): RegisterRow {
  const { userId, guestName, displayName, company, discipline } = attendee;
  return {
    id: getAttendanceId(sessionId, attendee),
    sessionId,
    userId,
    guestName,
    displayName,
    company,
    discipline,
    note: null,
    present: false,
    role: null,
  };
}

/** Every active member and every earlier guest, with the details that they had last time. */
export function listOfferedRows(
  sessionId: string,
  activeMembers: readonly Member[],
  latestAttendances: readonly Attendance[],
): OfferedRow[] {
  const memberRows = activeMembers.map((member) => {
    const latestAttendance = latestAttendances.find(({ userId }) => userId === member.userId);
    const row = createUnmarkedRow(sessionId, {
      ...member,
      guestName: null,
      company: latestAttendance?.company ?? member.company,
      discipline: latestAttendance?.discipline ?? member.discipline,
    });
    return { ...row, latestAttendance };
  });
  const guestRows = latestAttendances
    .filter(({ userId }) => userId === null)
    .map((guest) => ({ ...createUnmarkedRow(sessionId, guest), latestAttendance: guest }));
  return [...memberRows, ...guestRows];
}

/** Chair, scribes, observers, those present without a role, then the absent. */
function getRank({ present, role }: Mark): number {
  if (!present) return ATTENDANCE_ROLES.length + 1;
  return role === null ? ATTENDANCE_ROLES.length : ATTENDANCE_ROLES.indexOf(role);
}

export function sortByRole<Row extends RegisterRow>(
  rows: readonly Row[],
  getMark: (row: Row) => Mark = (row) => row,
): Row[] {
  return [...rows].sort(
    (first, second) =>
      getRank(getMark(first)) - getRank(getMark(second)) ||
      first.displayName.localeCompare(second.displayName),
  );
}

/** A corrected company changes a guest's key but not their id, so either one identifies them. */
function listUnmarkedRows(
  register: readonly Attendance[],
  offeredRows: readonly OfferedRow[],
): OfferedRow[] {
  const identifiers = new Set(register.flatMap((row) => [row.id, getAttendeeKey(row)]));
  return offeredRows.filter(
    (row) => !identifiers.has(row.id) && !identifiers.has(getAttendeeKey(row)),
  );
}

/**
 * The rows of a register that is being marked. Their order follows the roles of earlier sessions
 * only, and new guests come last, so no row moves while someone is tapping it.
 */
export function listEditableRows(
  register: readonly Attendance[],
  offeredRows: readonly OfferedRow[],
): RegisterRow[] {
  const offeredRowById = new Map(offeredRows.map((row) => [row.id, row]));
  const rows = sortByRole(
    [...register, ...listUnmarkedRows(register, offeredRows)],
    ({ id }) => offeredRowById.get(id)?.latestAttendance ?? { present: false, role: null },
  );
  return [
    ...rows.filter(({ id }) => offeredRowById.has(id)),
    ...rows.filter(({ id }) => !offeredRowById.has(id)),
  ];
}

/** Marks `row` as the device shows it. Details are sent only for a new row. */
export function createMark(row: RegisterRow, mark: Mark): MutationInput<"attendance.mark"> {
  const { id, sessionId, userId, guestName, company, discipline, present, role } = row;
  return {
    type: "attendance.mark",
    data: {
      attendanceId: id,
      sessionId,
      ...(userId === null ? { guestName } : { userId }),
      present: mark.present,
      role: mark.role,
      ...(row.markedAt === undefined
        ? {
            company: company ?? undefined,
            discipline: discipline ?? undefined,
            expectedValues: null,
          }
        : { expectedValues: { present, role } }),
    },
  };
}

/** The marks of "Same as last session". It changes no existing row and adds no second chair. */
export function listCopiedMarks(
  register: readonly Attendance[],
  offeredRows: readonly OfferedRow[],
  lastSessionId: string | undefined,
): MutationInput[] {
  const hasChair = register.some(({ present, role }) => present && role === "chair");
  return listUnmarkedRows(register, offeredRows).flatMap((row) => {
    const { latestAttendance } = row;
    if (!latestAttendance || latestAttendance.sessionId !== lastSessionId) return [];
    const role = hasChair && latestAttendance.role === "chair" ? "observer" : latestAttendance.role;
    return createMark(row, { present: true, role });
  });
}

export function getAttendeeSearchFields(row: RegisterRow): (string | null)[] {
  return [row.displayName, row.company, row.discipline];
}
