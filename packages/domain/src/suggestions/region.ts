import type { Region } from "../schemas/suggestion";

/** Models round each fraction separately, so `x + width` may pass 1 by this much. */
const ROUNDING_TOLERANCE = 0.011;

/** Returns whether `region` has an area and lies on the drawing. */
export function isRegionValid({ x, y, width, height }: Region): boolean {
  const isSpanValid = (start: number, length: number): boolean =>
    start >= 0 &&
    start < 1 &&
    length > 0 &&
    length <= 1 &&
    start + length <= 1 + ROUNDING_TOLERANCE;
  return isSpanValid(x, width) && isSpanValid(y, height);
}
