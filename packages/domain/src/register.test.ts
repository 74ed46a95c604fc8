import { describe, expect, it } from "vitest";
import { getAttendanceId, validateRegister } from "./register";

const SESSION_ID = "3f2504e0-4f89-41d3-9a0c-0305e82c3301";
const USER_ID = "9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d";

describe("getAttendanceId", () => {
  // The expected ids come from Python's uuid.uuid5.
  it.each([
    [{ userId: USER_ID, company: "Northmere" }, "7728f8fc-02e2-5ebe-9ed7-de2e7021f27c"],
    [{ guestName: "Ruth Adeyemi", company: "Harrow Quay" }, "37a5079d-386c-58b0-8a51-e6e8ba578948"],
    [
      { guestName: " ＲＵＴＨ \t adeyemi", company: "HARROW\u00a0QUAY " },
      "37a5079d-386c-58b0-8a51-e6e8ba578948",
    ],
    [{ guestName: "Ruth Adeyemi", company: null }, "e197005e-8ef3-516b-b91d-2e750137adb2"],
    [{ guestName: "Zoe\u0308 李" }, "e26fb64c-fb40-5c91-b6b9-158b0a476011"],
  ])("derives the id of %j", (attendee, expectedId) => {
    expect(getAttendanceId(SESSION_ID, attendee)).toBe(expectedId);
  });
});

describe("validateRegister", () => {
  const chair = { present: true, role: "chair" } as const;
  const scribe = { present: true, role: "scribe" } as const;

  it.each([
    ["an empty register", [], ["chair_missing", "scribe_missing"]],
    ["one chair and two scribes", [chair, scribe, scribe], []],
    ["two chairs", [chair, chair, scribe], ["multiple_chairs"]],
    ["an absent chair", [{ ...chair, present: false }, scribe], ["chair_missing"]],
    ["an absent second chair", [chair, { ...chair, present: false }, scribe], []],
    ["an absent scribe", [chair, { ...scribe, present: false }], ["scribe_missing"]],
  ])("validates %s", (_description, attendances, expectedViolations) => {
    expect(validateRegister(attendances)).toEqual(expectedViolations);
  });
});
