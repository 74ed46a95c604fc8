import { DomainError } from "@hazroom/domain/errors";
import { MAX_PHOTO_EDGE_PIXELS } from "@hazroom/domain/limits";

type DecodedPhoto = { width: number; height: number; thumbnail: Buffer };

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_EDGE_PIXELS = 640;

function throwInvalidImageError(): never {
  throw new DomainError("invalid_image", "file is a truncated or corrupt JPEG");
}

/** Checks that the file is a complete JPEG within the size limit, and makes its thumbnail. */
export async function decodePhoto(bytes: Buffer): Promise<DecodedPhoto> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new DomainError("unsupported_media_type", "file must be a JPEG");
  }

  const { default: sharp } = await import("sharp");
  // Each file is read once, so libvips's cache would only hold memory.
  sharp.cache(false);
  // Decoding a JPEG is sequential, so more threads for one photo only add overhead.
  sharp.concurrency(1);
  const image = sharp(bytes, { failOn: "warning", autoOrient: true, limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwInvalidImageError)).autoOrient;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    throw new DomainError(
      "invalid_image",
      `size ${width} x ${height} exceeds MAX_PHOTO_EDGE_PIXELS ${MAX_PHOTO_EDGE_PIXELS}`,
    );
  }

  // Making the thumbnail reads every block of the image, so this one decode is also the check.
  const thumbnail = await image
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
      kernel: "linear",
    })
    .jpeg({ quality: 75, optimiseCoding: false })
    .toBuffer()
    .catch(throwInvalidImageError);
  return { width, height, thumbnail };
}
