import type { Paginator } from "./Paginator";
import { createSpacer, joinColumns, paintSlices, sumHeights, type Slice } from "./slices";
import { COLORS, CONTENT_WIDTH, MAX_UNSPLIT_HEIGHT, STYLES, type TextStyle } from "./theme";

/** A text in the default cell style or in its own. A null or empty text takes no line. */
export type CellText = string | null | [text: string | null, style: TextStyle];

export type Column<Row> = {
  title: string;
  /** In points. The columns without one share the remaining width. */
  width?: number;
  align?: TextStyle["align"];
  getCell: (row: Row) => CellText[];
};

const CELL_PADDING = 5;

export function wrapCell(
  paginator: Paginator,
  cell: CellText[],
  width: number,
  align?: TextStyle["align"],
): Slice[] {
  return cell.flatMap((cellText) => {
    const [text, style] = Array.isArray(cellText) ? cellText : [cellText, STYLES.cell];
    return text ? paginator.wrapText(text, align ? { ...style, align } : style, width) : [];
  });
}

/** Adds a table whose header repeats on every page, or `emptyText` when there are no `rows`. */
export function addTable<Row>(
  paginator: Paginator,
  rows: readonly Row[],
  emptyText: string,
  columns: Column<Row>[],
): void {
  if (rows.length === 0) return paginator.addParagraph(emptyText, STYLES.lead);

  const { document } = paginator;
  const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const flexibleWidth =
    (CONTENT_WIDTH - fixedWidth) / columns.filter((column) => !column.width).length;

  function layOutRow(getCell: (column: Column<Row>) => CellText[]): Slice[] {
    let right = 0;
    return joinColumns(
      columns.map((column) => {
        const { width = flexibleWidth, align } = column;
        const padding = align === "center" ? 0 : CELL_PADDING;
        right += width;
        return {
          offset: right - width + padding,
          slices: wrapCell(paginator, getCell(column), width - 2 * padding, align),
        };
      }),
    );
  }

  const padding = createSpacer(CELL_PADDING);
  const titles = layOutRow((column) => [[column.title, STYLES.label]]);
  const headerBackground: Slice = {
    height: CELL_PADDING,
    paint: (x, y) =>
      void document
        .roundedRect(x, y, CONTENT_WIDTH, sumHeights(titles) + 2 * CELL_PADDING, 6)
        .fill(COLORS.surfaceVariant),
  };
  const divider: Slice = {
    height: CELL_PADDING + 0.5,
    paint: (x, y) =>
      void document.rect(x, y + CELL_PADDING, CONTENT_WIDTH, 0.5).fill(COLORS.outlineVariant),
  };
  const header = [headerBackground, ...titles, padding];

  const layOutRecord = (row: Row): Slice[] => [
    padding,
    ...layOutRow((column) => column.getCell(row)),
    divider,
  ];

  paginator.addHeadingSlices(header);
  for (const row of rows) {
    const slices = layOutRecord(row);
    const height = sumHeights(slices);
    // A row that is not split is laid out again when painted, so its lines are not held till then.
    const deferredRow: Slice = { height, paint: (x, y) => paintSlices(layOutRecord(row), x, y) };
    paginator.addBlock(height <= MAX_UNSPLIT_HEIGHT ? [deferredRow] : slices, header);
  }
}
