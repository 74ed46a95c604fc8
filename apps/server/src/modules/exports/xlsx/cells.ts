import type { CellObject, FileContent, Sheet } from "write-excel-file/node";
import type { ReportData } from "../reportData";

export type WorkbookSheet = Sheet<FileContent>;

type CellValue = string | null | CellObject;
type SheetColumn<Row> = [title: string, width: number, getValue: (row: Row) => CellValue];

/** Excel treats a workbook with a longer cell as damaged. Only a record's joined notes can reach it. */
const MAX_CELL_LENGTH = 32_767;
const CONTINUATION_NOTE = "… (continued in the PDF report)";

export function createDateCell(calendarDate: string | null): CellValue {
  return calendarDate && { type: Date, value: new Date(calendarDate), format: "d mmm yyyy" };
}

/** A spreadsheet's times have no zone, so the cell holds the requester's local time. */
export function createTimeCell({ dates }: ReportData, timestamp: string | null): CellValue {
  return (
    timestamp && {
      type: Date,
      value: new Date(`${dates.toLocalTime(timestamp)}Z`),
      format: "d mmm yyyy hh:mm",
    }
  );
}

function createTextCell(text: string): CellObject {
  const value =
    text.length > MAX_CELL_LENGTH
      ? text.slice(0, MAX_CELL_LENGTH - CONTINUATION_NOTE.length) + CONTINUATION_NOTE
      : text;
  // The Text format keeps such a value from turning into a formula when someone edits the cell.
  return /^[=+\-@]/.test(value) ? { type: String, value, format: "@" } : { type: String, value };
}

function createCell(value: CellValue): CellObject | null {
  if (!value) return null;
  return {
    ...(typeof value === "string" ? createTextCell(value) : value),
    wrap: true,
    align: "left",
    alignVertical: "top",
  };
}

export function createSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: SheetColumn<Row>[],
): WorkbookSheet {
  const header = columns.map(([title]): CellObject => ({
    value: title,
    fontWeight: "bold",
    textColor: "#FFFFFF",
    backgroundColor: "#524646",
    alignVertical: "center",
    height: 24,
  }));
  return {
    sheet: name,
    data: [
      header,
      ...rows.map((row) => columns.map(([, , getValue]) => createCell(getValue(row)))),
    ],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    orientation: "landscape",
  };
}
