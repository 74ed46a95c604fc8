import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from "@hazroom/domain/limits";
import type { ImageSize } from "../../domain/ImageProcessor";

const JPEG_QUALITIES = [0.9, 0.75, 0.6, 0.4];

/** Scales `size` down to the photo limit. It never enlarges. */
export function fitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the output of the highest quality whose `size` in bytes is within the photo limit. */
export async function encodeWithinLimit<Output extends { size: number }>(
  encodeJpeg: (quality: number) => Promise<Output>,
  discardOutput?: (output: Output) => void,
): Promise<Output> {
  for (const quality of JPEG_QUALITIES) {
    const output = await encodeJpeg(quality);
    if (output.size <= MAX_PHOTO_BYTES) return output;
    discardOutput?.(output);
  }
  throw new Error(`The JPEG exceeds MAX_PHOTO_BYTES ${MAX_PHOTO_BYTES} at every quality`);
}
