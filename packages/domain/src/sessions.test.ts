import { expect, it } from "vitest";
import { TestStudy } from "../test/testStudy";
import { canStartSession, findCurrentSession, sortSessionsNewestFirst } from "./sessions";

const session = new TestStudy().startSession("2027-03-11");

it.each([
  ["open", "2027-03-11", false],
  ["open", "2027-03-12", true],
  ["closed", "2027-03-11", true],
  ["canceled", "2027-03-11", true],
] as const)(
  "with a %s session of 11 March, a start on %s is offered: %s",
  (state, today, expected) => {
    expect(canStartSession([{ ...session, state }], today)).toBe(expected);
  },
);

it("orders sessions by date, even when an earlier one synced later", () => {
  const sessions = [
    { ...session, number: 1 },
    { ...session, number: 2, date: "2027-03-10" },
    { ...session, number: null, state: "closed" as const },
  ];
  expect(sortSessionsNewestFirst(sessions).map(({ number }) => number)).toEqual([null, 1, 2]);
  expect(findCurrentSession(sessions)?.number).toBe(1);
});
