import { createHash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { Drawing } from "@hazroom/domain/schemas/suggestion";
import type { FileStorage } from "../../../../infrastructure/storage/FileStorage";
import { getThumbnailKey } from "../../../photos/storageKeys";
import type { ReportData } from "../../reportData";
import { joinParts } from "../../wording";
import type { Paginator } from "../Paginator";
import { createSpacer, joinColumns, paintSlices, type Slice } from "../slices";
import { wrapCell } from "../table";
import { COLORS, CONTENT_WIDTH, STYLES } from "../theme";

const PHOTO_GAP = 15;
const PHOTO_SIZE = { width: (CONTENT_WIDTH - PHOTO_GAP) / 2, height: 160 };
const MAX_DRAWING_HEIGHT = 300;
const DRAWING_EDGE_PIXELS = 2_000;

/** Returns null unless the stored file has the hash that the study recorded. */
async function readVerifiedFile(
  fileStorage: FileStorage,
  key: string,
  sha256: string | null,
): Promise<Buffer | null> {
  const file = await fileStorage.openFile(key);
  const content = file && (await buffer(file.stream));
  return content && createHash("sha256").update(content).digest("hex") === sha256 ? content : null;
}

async function readDrawingPreview(
  fileStorage: FileStorage,
  drawing: Drawing,
): Promise<Buffer | null> {
  const content = await readVerifiedFile(fileStorage, drawing.storageKey, drawing.sha256);
  const { default: sharp } = await import("sharp");
  return (
    content &&
    sharp(content)
      .resize(DRAWING_EDGE_PIXELS, DRAWING_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer()
  );
}

/** The image is read when its page is painted, so only one is in memory at a time. */
function createImageSlice(
  paginator: Paginator,
  { width, height }: { width: number; height: number },
  readImage: () => Promise<Buffer | null>,
  absenceText: string = "The stored image is missing or has been altered.",
): Slice {
  const { document } = paginator;
  return {
    height: height + 6,
    async paint(x, y): Promise<void> {
      const image = await readImage();
      document.save().roundedRect(x, y, width, height, 8).clip();
      document.rect(x, y, width, height).fill(COLORS.surfaceVariant);
      if (image)
        document.image(image, x, y, { fit: [width, height], align: "center", valign: "center" });
      else
        await paintSlices(
          paginator.wrapText(absenceText, { ...STYLES.note, align: "center" }, width),
          x,
          y + height / 2 - 6,
        );
      document.restore();
    },
  };
}

export function addDrawings(
  paginator: Paginator,
  data: ReportData,
  fileStorage: FileStorage,
): void {
  paginator.addSection("Drawings");
  if (data.drawings.length === 0) paginator.addParagraph("No drawing has been added.", STYLES.lead);
  for (const drawing of data.drawings) {
    const height = Math.min(MAX_DRAWING_HEIGHT, (CONTENT_WIDTH * drawing.height) / drawing.width);
    const caption = wrapCell(
      paginator,
      [
        [joinParts(data.getLabel(drawing.id), drawing.title), STYLES.strong],
        [
          `Added ${data.dates.formatDateTime(drawing.createdAt)} · SHA-256 ${drawing.sha256}`,
          STYLES.note,
        ],
      ],
      CONTENT_WIDTH,
    );
    paginator.addBlock([
      createImageSlice(paginator, { width: CONTENT_WIDTH, height }, () =>
        readDrawingPreview(fileStorage, drawing),
      ),
      ...caption,
      createSpacer(12),
    ]);
  }
}

function layOutPhoto(
  paginator: Paginator,
  data: ReportData,
  fileStorage: FileStorage,
  photo: Photo,
): Slice[] {
  const image =
    photo.redactReason === null
      ? createImageSlice(paginator, PHOTO_SIZE, () =>
          readVerifiedFile(fileStorage, getThumbnailKey(photo.storageKey), photo.thumbnailSha256),
        )
      : createImageSlice(
          paginator,
          PHOTO_SIZE,
          () => Promise.resolve(null),
          "An admin redacted this image.",
        );
  const time = `${photo.isCaptureTimeKnown ? "Taken" : "Added"} ${data.dates.formatDateTime(photo.takenAt)}`;
  const caption = wrapCell(
    paginator,
    [
      [joinParts(data.getLabel(photo.id), photo.caption), STYLES.strong],
      [joinParts(photo.equipmentTag, photo.node), STYLES.note],
      [joinParts(time, photo.captureSource, photo.takenByName), STYLES.note],
      [photo.redactReason && `Redacted: ${photo.redactReason}`, STYLES.note],
    ],
    PHOTO_SIZE.width,
  );
  return [image, ...caption];
}

export function addPhotos(paginator: Paginator, data: ReportData, fileStorage: FileStorage): void {
  const photos = data.photos.filter(({ withdrawReason }) => withdrawReason === null);
  paginator.addSection("Photos");
  if (photos.length === 0) paginator.addParagraph("No photo has been attached.", STYLES.lead);
  for (let start = 0; start < photos.length; start += 2) {
    const columns = photos.slice(start, start + 2).map((photo, index) => ({
      offset: index * (PHOTO_SIZE.width + PHOTO_GAP),
      slices: layOutPhoto(paginator, data, fileStorage, photo),
    }));
    paginator.addBlock(joinColumns(columns));
    paginator.addSpace(12);
  }
}
