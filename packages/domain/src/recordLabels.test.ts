import { expect, it } from "vitest";
import { compareRecordNumbers, formatRecordLabel } from "./recordLabels";

it.each([
  ["session", 6, "Session 6"],
  ["question", 12, "Q-12"],
  ["suggestion", 40, "S-40"],
  ["recommendation", 7, "R-7"],
  ["photo", 15, "Photo 15"],
  ["question", null, null],
] as const)("labels %s number %s as %s", (recordType, number, expectedLabel) => {
  expect(formatRecordLabel(recordType, number)).toBe(expectedLabel);
});

it("sorts unsynced records after numbered ones", () => {
  const records = [{ number: null }, { number: 10 }, { number: 9 }];
  expect(records.sort(compareRecordNumbers).map(({ number }) => number)).toEqual([9, 10, null]);
});
