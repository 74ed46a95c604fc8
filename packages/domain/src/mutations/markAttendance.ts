import { createValidationError } from "../errors";
import { MAX_ATTENDEES_PER_SESSION } from "../limits";
import type { RecordChange } from "../recordChange";
import { getAttendanceId, getAttendeeKey, normalizeName } from "../register";
import type { MutationData } from "../schemas/mutation";
import type { Attendance } from "../schemas/session";
import { createRecordFields, type MutationContext } from "./mutationContext";
import { requireOpenSession } from "./sessionMutations";
import type { StudyReader } from "./studyLookup";
import { assertExpectedValues, createUpdateConflict } from "./updateData";

type MarkData = MutationData<"attendance.mark">;
type Attendee = Pick<Attendance, "userId" | "guestName" | "displayName" | "company" | "discipline">;
type MarkValues = Pick<MarkData, "present" | "role" | "company" | "discipline" | "note">;

/** An omitted detail is left out, so that spreading the result keeps the stored value. */
function getMarkValues({ present, role, company, discipline, note }: MarkData): MarkValues {
  return {
    present,
    role,
    ...(company !== undefined && { company }),
    ...(discipline !== undefined && { discipline }),
    ...(note !== undefined && { note }),
  };
}

function getMarkerFields({
  actor,
  occurredAt,
}: MutationContext): Pick<Attendance, "markedBy" | "markedByName" | "markedAt"> {
  return { markedBy: actor.userId, markedByName: actor.displayName, markedAt: occurredAt };
}

/** An inactive member is accepted: the mark may have been queued while they were in the room. */
function resolveAttendee(lookup: StudyReader, data: MarkData): Attendee {
  const { userId, guestName } = data;
  if (guestName) {
    return { userId: null, guestName, displayName: guestName, company: null, discipline: null };
  }
  const member = userId ? lookup.getMember(userId) : undefined;
  if (!member) {
    throw createValidationError({ path: "data.userId", message: `${userId} is not a member` });
  }
  const expectedId = getAttendanceId(data.sessionId, member);
  if (data.attendanceId !== expectedId) {
    throw createValidationError({
      path: "data.attendanceId",
      message: `must be ${expectedId}, the UUIDv5 of userId in the namespace sessionId`,
    });
  }
  const { displayName, company, discipline } = member;
  return { userId: member.userId, guestName: null, displayName, company, discipline };
}

function createAttendance(context: MutationContext, data: MarkData): Attendance {
  const { lookup } = context;
  const record: Attendance = {
    sessionId: data.sessionId,
    ...createRecordFields(lookup, data.attendanceId),
    ...resolveAttendee(lookup, data),
    note: null,
    ...getMarkValues(data),
    ...getMarkerFields(context),
  };

  const register = lookup.listAttendances("sessionId", data.sessionId);
  if (register.length >= MAX_ATTENDEES_PER_SESSION) {
    throw createValidationError({
      path: "data.sessionId",
      message: `already has MAX_ATTENDEES_PER_SESSION ${MAX_ATTENDEES_PER_SESSION} attendees`,
    });
  }
  // A guest's id does not follow a corrected company, so the same guest can arrive under a new id.
  const attendeeKey = getAttendeeKey(record);
  const duplicate = register.find((attendance) => getAttendeeKey(attendance) === attendeeKey);
  if (duplicate) throw createUpdateConflict(duplicate, ["id"]);
  return record;
}

function updateAttendance(
  context: MutationContext,
  data: MarkData,
  previous: Attendance,
): Attendance {
  const isSameAttendee =
    previous.sessionId === data.sessionId &&
    previous.userId === (data.userId ?? null) &&
    normalizeName(previous.guestName ?? "") === normalizeName(data.guestName ?? "");
  if (!isSameAttendee) {
    throw createValidationError({
      path: "data.attendanceId",
      message: "belongs to another attendee or session",
    });
  }

  const values = getMarkValues(data);
  const { present, role } = values;
  // A detail is checked only when the device states the value that it showed.
  assertExpectedValues(previous, values, {
    ...previous,
    ...(data.expectedValues ?? { present, role }),
  });

  // `markedBy` decides who is a study chair, so editing a detail must not change it.
  const isMarkChanged = present !== previous.present || role !== previous.role;
  return { ...previous, ...values, ...(isMarkChanged && getMarkerFields(context)) };
}

export function markAttendance(
  context: MutationContext,
  data: MarkData,
): RecordChange<"attendance"> {
  if (Boolean(data.userId) === Boolean(data.guestName)) {
    throw createValidationError({
      path: "data",
      message: "must have exactly one of userId and guestName",
    });
  }
  requireOpenSession(context, data.sessionId);
  const previous = context.lookup.getRecord("attendance", data.attendanceId) ?? null;
  const record = previous
    ? updateAttendance(context, data, previous)
    : createAttendance(context, data);
  return { recordType: "attendance", action: "attendance.marked", record, previous };
}
