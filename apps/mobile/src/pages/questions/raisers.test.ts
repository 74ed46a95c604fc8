import { CHAIR, ENGINEER, MEMBER, TestStudy } from "@hazroom/domain/test/testStudy";
import { expect, it } from "vitest";
import { listRaiserOptions } from "./raisers";

const MEMBERS = [ENGINEER, MEMBER, CHAIR];

it("offers the members before any session", () => {
  expect(listRaiserOptions(new TestStudy().snapshot, MEMBERS)).toMatchObject([
    { raisedByName: "Amara Okonkwo", raisedBy: null },
    { raisedByName: "Hannah Weiss", raisedBy: null },
    { raisedByName: "Priya Raman", raisedBy: null },
  ]);
});

it("lists the open session's attendees, then earlier attendees, then other members", () => {
  const study = new TestStudy();
  const earlierSession = study.startSession("2027-03-10");
  study.markAttendance(earlierSession, ENGINEER, "chair");
  const earlierGuest = study.markAttendance(earlierSession, "Aaron Bell", "observer");
  const session = study.startSession("2027-03-11");
  const guest = study.markAttendance(session, "Ruth Adeyemi", "observer");
  const engineer = study.markAttendance(session, ENGINEER, "chair");
  study.markAttendance(session, MEMBER, null, { present: false });

  expect(listRaiserOptions(study.snapshot, MEMBERS)).toMatchObject([
    { group: "session", raisedBy: engineer.id },
    { group: "session", raisedBy: guest.id },
    { group: "earlier", raisedBy: earlierGuest.id },
    { group: "members", raisedBy: null, raisedByName: "Amara Okonkwo" },
    { group: "members", raisedBy: null, raisedByName: "Hannah Weiss" },
  ]);
});
