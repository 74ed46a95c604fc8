import type { ReportData } from "../reportData";
import { joinParts } from "../wording";
import type { Paginator } from "./Paginator";
import { paintSlices, sumHeights } from "./slices";
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from "./theme";

const HEADER_CENTER_Y = 40;
const FOOTER_Y = 802;

export function paintLogo(document: PDFKit.PDFDocument, x: number, y: number, size: number): void {
  document
    .save()
    .translate(x, y)
    .scale(size / 64);
  document.roundedRect(0, 0, 64, 64, 18).fill(COLORS.brand);
  document
    .path("M14 27v21l36-21v21zM32 37V17M23 17h18")
    .lineWidth(4)
    .lineCap("round")
    .lineJoin("round")
    .stroke(COLORS.onNavigation);
  document.restore();
}

/** Paints the running header, which the cover's own title replaces, and the footer. */
export async function paintPageFrame(
  paginator: Paginator,
  data: ReportData,
  pageIndex: number,
): Promise<void> {
  if (pageIndex > 0) {
    const title = paginator.wrapText(
      data.study.title.replace(/\s+/g, " "),
      STYLES.label,
      CONTENT_WIDTH - 24,
    );
    paintLogo(paginator.document, PAGE.margin, HEADER_CENTER_Y - 8, 16);
    await paintSlices(title, PAGE.margin + 24, HEADER_CENTER_Y - sumHeights(title) / 2);
  }
  const provenance = joinParts(
    `Record fingerprint ${data.fingerprint}`,
    `Times in ${data.dates.timeZone}`,
  );
  const pageNumber = `Page ${pageIndex + 1} of ${paginator.pages.length}`;
  paginator.document
    .rect(PAGE.margin, FOOTER_Y - 6, CONTENT_WIDTH, 0.5)
    .fill(COLORS.outlineVariant);
  await paintSlices(paginator.wrapText(provenance, STYLES.note), PAGE.margin, FOOTER_Y);
  await paintSlices(
    paginator.wrapText(pageNumber, { ...STYLES.note, align: "right" }),
    PAGE.margin,
    FOOTER_Y,
  );
}
