import { randomUUID } from "node:crypto";
import { getAttendanceId } from "@hazroom/domain/register";
import type { AttendanceRole } from "@hazroom/domain/schemas/session";
import { completeMutation } from "./fixtures";

export function createStartMutation(sessionId: string = randomUUID()) {
  const data = { sessionId, date: "2026-03-02" };
  return { ...completeMutation({ type: "session.start", data }), data };
}

export function createMarkMutation(
  sessionId: string,
  person: { userId: string } | { guestName: string; company: string | null },
  role: AttendanceRole,
) {
  const attendanceId = getAttendanceId(sessionId, person);
  const data = { attendanceId, sessionId, ...person, present: true, role, expectedValues: null };
  return { ...completeMutation({ type: "attendance.mark", data }), data };
}

/** The mutations of a whole session: start, a chair, a scribe, close. */
export function createClosedSessionMutations(sessionId: string = randomUUID()) {
  const marks = [
    createMarkMutation(sessionId, { guestName: "Priya Nair", company: null }, "chair"),
    createMarkMutation(sessionId, { guestName: "Jonas Weber", company: null }, "scribe"),
  ];
  const expectedRegister = marks.map(({ data: { attendanceId, role } }) => ({
    attendanceId,
    role,
  }));
  return [
    createStartMutation(sessionId),
    ...marks,
    completeMutation({ type: "session.close", data: { sessionId, expectedRegister } }),
  ];
}
