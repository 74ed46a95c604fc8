import Type, { type Static } from "typebox";
import {
  CalendarDate,
  Nullable,
  NullableString,
  RecordNumber,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const Session = Type.Object({
  ...STUDY_RECORD_FIELDS,
  number: RecordNumber,
  date: CalendarDate,
  state: Type.Enum(["open", "closed", "canceled"]),
  startedAt: Timestamp,
  startedBy: Uuid,
  startedByName: Type.String(),
  endedAt: Nullable(Timestamp),
  closedBy: Nullable(Uuid),
  closedByName: NullableString,
  nodes: Type.Array(Type.String()),
  cancelReason: NullableString,
});
export type Session = Static<typeof Session>;

export const AttendanceRole = Type.Enum(["chair", "scribe", "observer"]);
export type AttendanceRole = Static<typeof AttendanceRole>;

export const Attendance = Type.Object({
  ...STUDY_RECORD_FIELDS,
  sessionId: Uuid,
  userId: Nullable(Uuid),
  guestName: NullableString,
  displayName: Type.String(),
  present: Type.Boolean(),
  role: Nullable(AttendanceRole),
  company: NullableString,
  discipline: NullableString,
  note: NullableString,
  markedBy: Uuid,
  markedByName: Type.String(),
  markedAt: Timestamp,
});
export type Attendance = Static<typeof Attendance>;
