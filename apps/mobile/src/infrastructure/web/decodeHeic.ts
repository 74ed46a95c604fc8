import decodePixels from "heic-decode";

/** libheif applies the container's rotation, which the file's Exif orientation only repeats. */
export async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const bytes = await blob.arrayBuffer();
  const { readImageMetadata } = await import("../media/imageMetadata");
  const { isDisplayP3 } = await readImageMetadata(bytes);
  const { data, width, height } = await decodePixels({ buffer: new Uint8Array(bytes) });
  // libheif converts no colours. The browser does, when it draws the bitmap on an sRGB canvas.
  return createImageBitmap(
    new ImageData(data as Uint8ClampedArray<ArrayBuffer>, width, height, {
      colorSpace: isDisplayP3 ? "display-p3" : "srgb",
    }),
  );
}
