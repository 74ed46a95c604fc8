import { hash } from "node:crypto";
import { DomainError } from "@hazroom/domain/errors";
import { MAX_DRAWING_PIXELS } from "@hazroom/domain/limits";
import sharp from "sharp";
import type { ConvertedDrawing, DrawingImage } from "./drawingImage";

/** The largest texture that common tablet GPUs can display. */
const MAX_EDGE_PIXELS = 8_192;
const JPEG_QUALITY = 92;
/** A PDF's header may follow other bytes. */
const SIGNATURE_SEARCH_BYTES = 1_024;

/**
 * Turns an uploaded PNG, JPEG or PDF, recognised by its content, into the image to be served.
 * `pageNumber` counts from 1 and applies to a PDF.
 */
export async function convertDrawing(
  bytes: Buffer,
  pageNumber: number | null,
): Promise<ConvertedDrawing> {
  const mediaType = detectMediaType(bytes);
  const renderer = mediaType === "application/pdf" ? await import("./renderPdfPage") : null;
  try {
    const image = renderer
      ? await renderer.renderPdfPage(bytes, pageNumber)
      : await normalizeImage(bytes);
    return { ...image, sha256: hash("sha256", image.bytes) };
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError("invalid_image", `file is not a readable ${mediaType}: ${String(error)}`);
  }
}

function detectMediaType(bytes: Buffer): string {
  const head = bytes.toString("latin1", 0, SIGNATURE_SEARCH_BYTES);
  if (head.startsWith("\x89PNG")) return "image/png";
  if (head.startsWith("\xFF\xD8\xFF")) return "image/jpeg";
  if (head.includes("%PDF-")) return "application/pdf";
  throw new DomainError("unsupported_media_type", "file must be a PNG, a JPEG or a PDF");
}

/** An image that every device displays alike keeps its bytes, and so its issued file's hash. */
async function normalizeImage(bytes: Buffer): Promise<DrawingImage> {
  const image = sharp(bytes, { limitInputPixels: false });
  const { format, width, height, hasAlpha, space, orientation = 1 } = await image.metadata();
  if (width * height > MAX_DRAWING_PIXELS) {
    throw new DomainError(
      "payload_too_large",
      `${width} x ${height} pixels exceeds MAX_DRAWING_PIXELS ${MAX_DRAWING_PIXELS}`,
    );
  }

  const mediaType = format === "png" ? "image/png" : "image/jpeg";
  const isOversized = Math.max(width, height) > MAX_EDGE_PIXELS;
  if (!isOversized && !hasAlpha && space !== "cmyk" && orientation === 1) {
    // Decoding every pixel refuses a truncated file.
    await image.resize(1, 1, { fit: "fill" }).raw().toBuffer();
    return { bytes, mediaType, width, height };
  }
  const { data, info } = await image
    .autoOrient()
    .flatten({ background: "white" })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .toFormat(format, format === "png" ? {} : { quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, mediaType, width: info.width, height: info.height };
}
