import fc from "fast-check";
import { expect, it } from "vitest";
import { cropToRegion } from "./cropToRegion";

const SHEET = { width: 7_000, height: 3_500 };
const VIEWPORT = { width: 700, height: 250 };

it("fits and centres the whole sheet without a region", () => {
  expect(cropToRegion(SHEET, null, VIEWPORT)).toEqual({
    width: 500,
    height: 250,
    left: 100,
    top: 0,
  });
});

it("zooms a small region of a large sheet until 15 px lettering is over 11 dp high", () => {
  const frame = cropToRegion(SHEET, { x: 0.5, y: 0.5, width: 0.02, height: 0.02 }, VIEWPORT);
  expect((15 * frame.width) / SHEET.width).toBeGreaterThan(11);
});

it("keeps any region wholly in view and the sheet undistorted", () => {
  const size = fc.record({
    width: fc.integer({ min: 50, max: 8_192 }),
    height: fc.integer({ min: 50, max: 8_192 }),
  });
  const span = fc
    .uniqueArray(fc.nat(100), { minLength: 2, maxLength: 2 })
    .map((ends) => [Math.min(...ends) / 100, Math.max(...ends) / 100] as const);
  const property = fc.property(
    size,
    size,
    span,
    span,
    (sheet, viewport, [x, right], [y, bottom]) => {
      const { left, top, width, height } = cropToRegion(
        sheet,
        { x, y, width: right - x, height: bottom - y },
        viewport,
      );
      const margins = [
        left + x * width,
        top + y * height,
        viewport.width - left - right * width,
        viewport.height - top - bottom * height,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-0.001);
      expect(width / height).toBeCloseTo(sheet.width / sheet.height);
    },
  );
  fc.assert(property, { seed: 1_002, numRuns: 300 });
});
