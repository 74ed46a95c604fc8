import { expect, it } from "vitest";
import {
  clampOffset,
  createZoomBounds,
  IDENTITY_TRANSFORM,
  zoomAroundPoint,
  zoomToRegion,
} from "./zoomGeometry";

const bounds = createZoomBounds({ width: 800, height: 600 }, 2, 6);

it("fits wide and tall content inside the viewport", () => {
  expect(bounds.content).toEqual({ width: 800, height: 400 });
  expect(createZoomBounds(bounds.viewport, 0.5, 6).content).toEqual({ width: 300, height: 600 });
});

it("keeps the point under the focus still while zooming", () => {
  const transform = zoomAroundPoint(IDENTITY_TRANSFORM, 3, { x: 500, y: 350 }, bounds);

  expect(transform).toEqual({ scale: 3, x: -200, y: -100 });
});

it("limits the scale and the offset", () => {
  const center = { x: 400, y: 300 };

  expect(zoomAroundPoint(IDENTITY_TRANSFORM, 100, center, bounds).scale).toBe(6);
  expect(zoomAroundPoint(IDENTITY_TRANSFORM, 0.1, center, bounds).scale).toBe(1);
  expect(clampOffset({ scale: 2, x: 999, y: -999 }, bounds)).toEqual({ scale: 2, x: 400, y: -100 });
});

it("centres a region with a margin around it", () => {
  const { scale, x, y } = zoomToRegion({ x: 0.5, y: 0.45, width: 0.2, height: 0.1 }, bounds);

  expect([scale, x, y]).toEqual([3.5, -280, 0].map((value) => expect.closeTo(value)));
});
