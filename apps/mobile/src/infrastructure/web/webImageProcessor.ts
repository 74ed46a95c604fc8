import { UnreadableImageError, type ImageProcessor } from "../../domain/ImageProcessor";
import { encodeWithinLimit, fitPhotoSize } from "../media/photoEncoding";
import { readBlobUri } from "./webFileStore";

/** createImageBitmap applies the Exif orientation and the colour profile. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  const blob = await readBlobUri(uri);
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    // Only Safari decodes HEIC. The 2 MB decoder is a separate chunk, loaded for the first such file.
    const isHeifContainer = (await blob.slice(4, 8).text()) === "ftyp";
    if (isHeifContainer) return (await import("./decodeHeic")).decodeHeic(blob);
    throw error;
  }
}

function drawOnWhite(bitmap: ImageBitmap): OffscreenCanvas {
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` draws on the CPU, which has no texture size limit and needs no readback.
  const context = canvas.getContext("2d", { colorSpace: "srgb", willReadFrequently: true });
  if (context === null) throw new Error(`No 2d context for a canvas of ${width} x ${height}`);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas;
}

export function createWebImageProcessor(): ImageProcessor {
  return {
    async processImage(uri) {
      const bitmap = await decodeImage(uri).catch((cause: unknown) => {
        throw new UnreadableImageError(cause);
      });
      const canvas = drawOnWhite(bitmap);
      bitmap.close();
      const jpeg = await encodeWithinLimit((quality) =>
        canvas.convertToBlob({ type: "image/jpeg", quality }),
      );
      return { uri: URL.createObjectURL(jpeg), width: canvas.width, height: canvas.height };
    },

    async measureImage(uri) {
      const bitmap = await decodeImage(uri);
      const { width, height } = bitmap;
      bitmap.close();
      return { width, height };
    },
  };
}
