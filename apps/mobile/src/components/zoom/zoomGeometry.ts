export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** A rectangle in fractions of the content. */
export type Region = Point & Size;

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export type Transform = Point & { scale: number };

/** `content` is the size at scale 1, at which it fits the viewport. */
export type ZoomBounds = { viewport: Size; content: Size; maxScale: number };

export const IDENTITY_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };

/** The share of the viewport that a region fills, leaving its surroundings visible. */
const REGION_FILL_RATIO = 0.7;

export function createZoomBounds(
  viewport: Size,
  aspectRatio: number,
  maxScale: number,
): ZoomBounds {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { viewport, content: { width, height: width / aspectRatio }, maxScale };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

/** Keeps the content's edges outside the viewport, or centres it on an axis where it is smaller. */
export function clampOffset({ scale, x, y }: Transform, bounds: ZoomBounds): Transform {
  "worklet";
  const maxX = Math.max(0, (bounds.content.width * scale - bounds.viewport.width) / 2);
  const maxY = Math.max(0, (bounds.content.height * scale - bounds.viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Scales by `factor`, keeping the content under `focus` (in viewport coordinates) where it is. */
export function zoomAroundPoint(
  transform: Transform,
  factor: number,
  focus: Point,
  bounds: ZoomBounds,
): Transform {
  "worklet";
  const scale = clampValue(transform.scale * factor, 1, bounds.maxScale);
  const ratio = scale / transform.scale;
  const focusX = focus.x - bounds.viewport.width / 2;
  const focusY = focus.y - bounds.viewport.height / 2;
  const x = focusX + (transform.x - focusX) * ratio;
  const y = focusY + (transform.y - focusY) * ratio;
  return clampOffset({ scale, x, y }, bounds);
}

export function zoomToRegion(region: Region, bounds: ZoomBounds): Transform {
  const { viewport, content, maxScale } = bounds;
  const fittingScale = Math.min(
    viewport.width / (region.width * content.width),
    viewport.height / (region.height * content.height),
  );
  const scale = clampValue(fittingScale * REGION_FILL_RATIO, 1, maxScale);
  const x = (0.5 - region.x - region.width / 2) * content.width * scale;
  const y = (0.5 - region.y - region.height / 2) * content.height * scale;
  return clampOffset({ scale, x, y }, bounds);
}
