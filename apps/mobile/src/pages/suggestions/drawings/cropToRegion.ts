import type { Region } from "@hazroom/domain/schemas/suggestion";

export type Size = { width: number; height: number };

/** Where the whole drawing lies, relative to the viewport that clips it. */
type DrawingFrame = Size & { left: number; top: number };

/** The region leaves room for its connections, the more so in a wider viewport. */
const MAX_REGION_SHARE = 0.8;
const PREFERRED_REGION_WIDTH = 380;
/** At more dp per pixel than this, a sheet only gets blurred. */
const MAX_SCALE = 0.75;

/** Scales and moves a drawing so that `region`, or without one the whole sheet, is in view. */
export function cropToRegion(drawing: Size, region: Region | null, viewport: Size): DrawingFrame {
  const {
    x,
    y,
    width: regionWidth,
    height: regionHeight,
  } = region ?? { x: 0, y: 0, width: 1, height: 1 };
  const [widthScale, heightScale] = [
    viewport.width / drawing.width,
    viewport.height / drawing.height,
  ];
  const regionShare = Math.min(MAX_REGION_SHARE, PREFERRED_REGION_WIDTH / viewport.width);
  const regionScale = regionShare * Math.min(widthScale / regionWidth, heightScale / regionHeight);
  const scale = Math.max(Math.min(widthScale, heightScale), Math.min(regionScale, MAX_SCALE));
  const [width, height] = [drawing.width * scale, drawing.height * scale];
  return {
    width,
    height,
    left: getOffset(width, viewport.width, x + regionWidth / 2),
    top: getOffset(height, viewport.height, y + regionHeight / 2),
  };
}

/** Centres the point at `fraction` of `length`, without moving past the sheet's edge. */
function getOffset(length: number, viewportLength: number, fraction: number): number {
  const spareLength = viewportLength - length;
  if (spareLength >= 0) return spareLength / 2;
  return Math.min(0, Math.max(spareLength, viewportLength / 2 - fraction * length));
}
