import { listLatestAttendances } from "@hazroom/domain/attendees";
import type { Session } from "@hazroom/domain/schemas/session";
import {
  CHAIR,
  ENGINEER,
  INACTIVE_MEMBER,
  MEMBER,
  TestStudy,
} from "@hazroom/domain/test/testStudy";
import { beforeEach, describe, expect, it } from "vitest";
import { createMark, listCopiedMarks, listEditableRows, listOfferedRows } from "./registerRows";

let study: TestStudy;
let lastSession: Session;
let session: Session;

beforeEach(() => {
  study = new TestStudy();
  const firstSession = study.startSession("2027-03-09");
  study.markAttendance(firstSession, "Sam Lee", "observer");
  study.markAttendance(firstSession, "ruth adeyemi", "observer");

  lastSession = study.startSession("2027-03-10");
  study.markAttendance(lastSession, ENGINEER, "chair", { discipline: "HSE", note: "By video" });
  study.markAttendance(lastSession, "Ruth Adeyemi", "scribe", { company: "Calder Pumps" });
  study.markAttendance(lastSession, INACTIVE_MEMBER, "observer");
  study.markAttendance(lastSession, MEMBER, null, { present: false });
  study.markAttendance(lastSession, "Mistyped Guest", null, { present: false });

  const canceledSession = study.startSession("2027-03-11");
  study.markAttendance(canceledSession, "Guest of Another Study", "chair");
  study.cancelSession(canceledSession);
  session = study.startSession("2027-03-12");
});

function listOffers() {
  const { sessions, attendances } = study.snapshot;
  const otherAttendances = attendances.filter(({ sessionId }) => sessionId !== session.id);
  const activeMembers = study.members.filter(({ active }) => active);
  return listOfferedRows(
    session.id,
    activeMembers,
    listLatestAttendances(sessions, otherAttendances),
  );
}

const listRows = () => listEditableRows(study.listRegister(session), listOffers());
const listNames = () => listRows().map(({ displayName }) => displayName);

function copyLastSession() {
  const marks = listCopiedMarks(study.listRegister(session), listOffers(), lastSession.id);
  for (const mark of marks) study.applyMutation(mark);
}

it("offers active members and earlier guests, returning people first, with nobody present", () => {
  expect(listNames()).toEqual([
    "Priya Raman",
    "Ruth Adeyemi",
    "Sam Lee",
    "Amara Okonkwo",
    "Hannah Weiss",
    "Ines Moreau",
  ]);
  expect(listRows().filter(({ present }) => present)).toEqual([]);
});

it("moves no row when people are marked, and appends a new guest", () => {
  const names = listNames();
  for (const row of listRows().slice(2))
    study.applyMutation(createMark(row, { present: true, role: "scribe" }));
  study.markAttendance(session, "Aaron Bell", "chair");
  expect(listNames()).toEqual([...names, "Aaron Bell"]);
});

it("does not offer a guest a second time after their company is corrected", () => {
  const names = listNames();
  const { id: attendanceId } = study.markAttendance(session, "Ruth Adeyemi", "scribe", {
    company: "Calder Pumps",
  });
  study.markAttendance(session, "Ruth Adeyemi", "scribe", { attendanceId, company: "Calder Ltd" });
  expect(listNames()).toEqual(names);
});

describe("Same as last session", () => {
  it("copies roles and details, but no note, absentee or former member", () => {
    copyLastSession();
    expect(study.listRegister(session)).toMatchObject([
      { displayName: "Priya Raman", present: true, role: "chair", discipline: "HSE", note: null },
      { guestName: "Ruth Adeyemi", present: true, role: "scribe", company: "Calder Pumps" },
    ]);
  });

  it("keeps existing marks and adds no second chair", () => {
    study.markAttendance(session, CHAIR, "chair");
    study.markAttendance(session, "Ruth Adeyemi", null, {
      company: "Calder Pumps",
      present: false,
    });
    copyLastSession();
    expect(study.listRegister(session)).toMatchObject([
      { displayName: "Amara Okonkwo", role: "chair" },
      { displayName: "Ruth Adeyemi", present: false },
      { displayName: "Priya Raman", role: "observer" },
    ]);
  });
});
