import { createSpacer, sumHeights, type Slice } from "./slices";
import { TextLayout } from "./TextLayout";
import {
  COLORS,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  MAX_UNSPLIT_HEIGHT,
  STYLES,
  type TextStyle,
} from "./theme";

export type Page = { slices: Slice[]; sectionTitles: string[] };

/** Distributes slices over pages. Nothing is painted until the page count is known. */
export class Paginator {
  readonly pages: Page[] = [];
  readonly textLayout: TextLayout;
  private remainingHeight = 0;
  /** Headings that wait for the block they introduce, so that none ends a page. */
  private pendingHeadings: Page = { slices: [], sectionTitles: [] };

  constructor(readonly document: PDFKit.PDFDocument) {
    this.textLayout = new TextLayout(document);
  }

  breakPage(): void {
    this.remainingHeight = 0;
  }

  /** Starts a section, which is listed in the contents and the bookmarks. */
  addSection(title: string, introduction?: string): void {
    const accent: Slice = {
      height: 9,
      paint: (x, y) => void this.document.roundedRect(x, y, 26, 3, 1.5).fill(COLORS.brand),
    };
    this.addSpace(26);
    this.pendingHeadings.sectionTitles.push(title);
    this.addHeadingSlices([accent, ...this.wrapText(title, STYLES.heading), createSpacer(4)]);
    if (introduction) this.addHeadingSlices(this.wrapText(introduction, STYLES.lead));
    this.addHeadingSlices([createSpacer(8)]);
  }

  addSubheading(title: string): void {
    this.addSpace(14);
    this.addHeadingSlices([...this.wrapText(title, STYLES.subheading), createSpacer(5)]);
  }

  addHeadingSlices(slices: Slice[]): void {
    this.pendingHeadings.slices.push(...slices);
  }

  addParagraph(text: string, style: TextStyle = STYLES.body): void {
    this.addBlock(this.wrapText(text, style));
    this.addSpace(6);
  }

  addSpace(height: number): void {
    this.appendSlice(createSpacer(Math.min(height, this.remainingHeight)));
  }

  /** Adds `slices`, and repeats `continuationHeader` at the top of each page that they open. */
  addBlock(slices: Slice[], continuationHeader: Slice[] = []): void {
    const { slices: headingSlices, sectionTitles } = this.pendingHeadings;
    this.pendingHeadings = { slices: [], sectionTitles: [] };
    const height = sumHeights(slices);
    const unsplitHeight = height <= MAX_UNSPLIT_HEIGHT ? height : sumHeights(slices.slice(0, 4));
    if (sumHeights(headingSlices) + unsplitHeight > this.remainingHeight) {
      this.startPage(headingSlices.length > 0 ? [] : continuationHeader);
    }
    this.pages.at(-1)?.sectionTitles.push(...sectionTitles);
    for (const slice of [...headingSlices, ...slices]) {
      if (slice.height > this.remainingHeight) this.startPage(continuationHeader);
      this.appendSlice(slice);
    }
  }

  wrapText(text: string, style: TextStyle, width: number = CONTENT_WIDTH): Slice[] {
    return this.textLayout.wrapText(text, style, width);
  }

  private startPage(header: Slice[]): void {
    this.pages.push({ slices: [...header], sectionTitles: [] });
    this.remainingHeight = CONTENT_HEIGHT - sumHeights(header);
  }

  private appendSlice(slice: Slice): void {
    this.pages.at(-1)?.slices.push(slice);
    this.remainingHeight -= slice.height;
  }
}
