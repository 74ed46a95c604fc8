import { randomUUID } from "node:crypto";
import { getAttendanceId } from "@hazroom/domain/register";
import type { MutationData, MutationInput } from "@hazroom/domain/schemas/mutation";
import type { AttendanceRole } from "@hazroom/domain/schemas/session";

export function createParkInput(
  text: string,
  fields: Partial<MutationData<"question.park">> = {},
): MutationInput<"question.park"> {
  const data = { questionId: randomUUID(), text, raisedBy: null, raisedByName: "Priya Raman" };
  return { type: "question.park", data: { ...data, ...fields } };
}

export function createSessionInput(): MutationInput<"session.start"> {
  const date = new Date().toISOString().slice(0, 10);
  return { type: "session.start", data: { sessionId: randomUUID(), date } };
}

/** Marks an attendee who has no row yet as present. */
export function createMarkInput(
  sessionId: string,
  attendee: { userId: string } | { guestName: string; company: string | null },
  role: AttendanceRole,
): MutationInput<"attendance.mark"> {
  const attendanceId = getAttendanceId(sessionId, attendee);
  return {
    type: "attendance.mark",
    data: { attendanceId, sessionId, ...attendee, present: true, role, expectedValues: null },
  };
}
