import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { exif, icc } from "exifreader/groups";
import moment from "moment";

type ImageMetadata = { capturedAt: string | null; isDisplayP3: boolean };

const EXIF_TIME_FORMAT = "YYYY:MM:DD HH:mm:ss";
/** A camera whose clock was never set reports a time at or before this. */
const UNSET_CLOCK_LIMIT = "1980-01-03";

const reader = createReader({ formats: [jpeg, heic, png, webp, avif, tiff], groups: [exif, icc] });

/** Exif holds local time. Without `offset`, the device's zone is the best available guess. */
function parseExifTime(localTime: string, offset: string): string | null {
  const zonedTime = moment(localTime + offset, `${EXIF_TIME_FORMAT}Z`, true);
  const time = zonedTime.isValid() ? zonedTime : moment(localTime, EXIF_TIME_FORMAT, true);
  return time.isAfter(UNSET_CLOCK_LIMIT) ? time.toISOString() : null;
}

/** Metadata that cannot be read counts as absent, because the image itself may still decode. */
export async function readImageMetadata(bytes: ArrayBuffer): Promise<ImageMetadata> {
  const tags = await reader.load(bytes).catch(() => null);
  return {
    capturedAt: parseExifTime(
      tags?.exif?.DateTimeOriginal?.description ?? "",
      tags?.exif?.OffsetTimeOriginal?.description ?? "",
    ),
    isDisplayP3: /\bP3\b/.test(tags?.icc?.["ICC Description"]?.description ?? ""),
  };
}
