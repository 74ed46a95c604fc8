import type { Paginator } from "../Paginator";
import { createSpacer, paintSlices } from "../slices";
import { COLORS, CONTENT_WIDTH, STYLES } from "../theme";

const ENTRY_STYLE = { ...STYLES.body, size: 11, lineHeight: 30 };

/** Adds a page that lists the sections. It reads their page numbers when it is painted. */
export function addContents(paginator: Paginator): void {
  const { document, pages } = paginator;

  async function paintEntries(x: number, y: number): Promise<void> {
    const entries = pages.flatMap((page, index) =>
      page.sectionTitles.map((title) => ({ title, pageNumber: index + 1 })),
    );
    for (const [index, { title, pageNumber }] of entries.entries()) {
      const top = y + index * ENTRY_STYLE.lineHeight;
      await paintSlices(paginator.wrapText(title, ENTRY_STYLE), x, top);
      await paintSlices(
        paginator.wrapText(String(pageNumber), { ...ENTRY_STYLE, align: "right" }),
        x,
        top,
      );
      document
        .rect(x, top + ENTRY_STYLE.lineHeight, CONTENT_WIDTH, 0.5)
        .fill(COLORS.outlineVariant);
      document.goTo(x, top, CONTENT_WIDTH, ENTRY_STYLE.lineHeight, title);
    }
  }

  paginator.addBlock([
    createSpacer(9),
    ...paginator.wrapText("Contents", STYLES.heading),
    createSpacer(12),
    { height: 0, paint: paintEntries },
  ]);
  paginator.breakPage();
}
