import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import {
  ADMIN,
  CHAIR,
  createMember,
  ENGINEER,
  INACTIVE_MEMBER,
  MEMBER,
  TestStudy,
} from "../../test/testStudy";
import { MAX_ATTENDEES_PER_SESSION } from "../limits";
import type { Attendance, Session } from "../schemas/session";
import { rebaseMutation } from "./updateData";

let study: TestStudy;
let session: Session;

beforeEach(() => {
  study = new TestStudy();
  session = study.startSession();
});

it("takes a member's name, company and discipline from the membership", () => {
  expect(study.markAttendance(session, ENGINEER, "scribe")).toMatchObject({
    userId: ENGINEER.userId,
    guestName: null,
    displayName: "Priya Raman",
    company: "Northmere",
    discipline: "Process",
    note: null,
    present: true,
    role: "scribe",
    markedBy: CHAIR.userId,
    markedAt: study.deviceTime,
  });
});

it("keeps an omitted detail, clears a null one, and keeps the name after a rename", () => {
  study.markAttendance(session, ENGINEER, "observer", { note: "Morning only" });
  study.members = [CHAIR, { ...ENGINEER, displayName: "Priya Nair" }];
  expect(study.markAttendance(session, ENGINEER, "scribe", { company: null })).toMatchObject({
    displayName: "Priya Raman",
    company: null,
    discipline: "Process",
    note: "Morning only",
  });
});

it("records a member who was deactivated while the mark was queued", () => {
  expect(study.markAttendance(session, INACTIVE_MEMBER, "observer").present).toBe(true);
});

it("keeps two guests of one name from different companies apart", () => {
  study.markAttendance(session, "Sam Lee", "observer", { company: "Harrow Quay" });
  study.markAttendance(session, "Sam Lee", "observer", { company: "Eastfleet" });
  expect(study.listRegister(session)).toHaveLength(2);
});

it("rejects a mark whose attendee or attendanceId is not valid", () => {
  const { id: attendanceId } = study.markAttendance(session, "Ruth Adeyemi", "observer");
  const marks = [
    study.createMark(session, createMember("Outsider"), null),
    study.createMark(session, MEMBER, null, { guestName: "Ruth Adeyemi" }),
    study.createMark(session, MEMBER, null, { userId: null }),
    study.createMark(session, MEMBER, null, { attendanceId: randomUUID() }),
    study.createMark(session, MEMBER, null, { attendanceId }),
    study.createMark(session, "Sam Lee", null, { attendanceId }),
    study.createMark(study.startSession(), "Ruth Adeyemi", null, { attendanceId }),
  ];
  const codes = marks.map((mark) => study.getRejection(mark)?.code);
  expect(codes).toEqual(marks.map(() => "validation_failed"));
});

it("rejects a mark in an unknown session", () => {
  const mark = study.createMark({ ...session, id: randomUUID() }, MEMBER, null);
  expect(study.getRejection(mark)?.code).toBe("not_found");
});

it("refuses a new row in a full register, and still changes an existing one", () => {
  for (let index = 0; index < MAX_ATTENDEES_PER_SESSION; index += 1) {
    study.markAttendance(session, `Guest ${index}`, "observer");
  }
  expect(study.getRejection(study.createMark(session, MEMBER, null))?.code).toBe(
    "validation_failed",
  );
  expect(study.getRejection(study.createMark(session, "Guest 0", "scribe"))).toBeNull();
});

describe("two devices", () => {
  it("gives one row for the same mark, in any spelling of a guest's name", () => {
    const secondMark = study.createMark(session, "ruth  ADEYEMI", "scribe");
    const attendance = study.markAttendance(session, "Ruth Adeyemi", "scribe");
    study.applyMutation(secondMark, ADMIN);
    expect(study.listRegister(session)).toEqual([attendance]);
  });

  it("rejects the second of two different marks, and applies it after a rebase", () => {
    const secondMark = study.createMark(session, MEMBER, "observer");
    const current = study.markAttendance(session, MEMBER, "scribe");
    expect(study.getRejection(secondMark, ADMIN)).toMatchObject({
      code: "update_conflict",
      details: { current },
    });

    study.applyMutation(rebaseMutation(secondMark, current, ""), ADMIN);
    expect(study.listRegister(session)).toMatchObject([
      { role: "observer", markedBy: ADMIN.userId },
    ]);
  });

  it("rejects a note that would replace one that the device did not show", () => {
    study.markAttendance(session, MEMBER, "observer", { note: "Morning only" });
    const mark = study.createMark(session, MEMBER, "observer", {
      note: "By video",
      expectedValues: { present: true, role: "observer", note: null },
    });
    expect(study.getRejection(mark)?.details).toMatchObject({ fields: ["note"] });
  });

  it("does not add a guest twice after their company was corrected", () => {
    const company = "Harrow Quay";
    const secondMark = study.createMark(session, "Ruth Adeyemi", "scribe", { company });
    const { id: attendanceId } = study.markAttendance(session, "Ruth Adeyemi", "observer");
    study.markAttendance(session, "Ruth Adeyemi", "observer", { attendanceId, company });

    const rejection = study.getRejection(secondMark);
    expect(rejection?.code).toBe("update_conflict");
    study.applyMutation(rebaseMutation(secondMark, rejection?.details?.current as Attendance, ""));
    expect(study.listRegister(session)).toMatchObject([{ id: attendanceId, role: "scribe" }]);
  });
});
