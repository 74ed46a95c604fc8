import { expect, it } from "vitest";
import { getConfidencePercentage } from "./confidence";

it.each([
  [0, 0],
  [0.005, 1],
  [0.285, 29],
  [0.995, 100],
  [1, 100],
])("shows confidence %d as %d percent", (confidence, expectedPercentage) => {
  expect(getConfidencePercentage(confidence)).toBe(expectedPercentage);
});

it("rounds every value with four decimals as decimal arithmetic does", () => {
  for (let tenThousandths = 0; tenThousandths <= 10_000; tenThousandths += 1) {
    const expectedPercentage = Math.floor((tenThousandths + 50) / 100);
    expect(getConfidencePercentage(Number(`${tenThousandths}e-4`))).toBe(expectedPercentage);
  }
});
