import { DomainError } from "@hazroom/domain/errors";
import readWorkbook, { type Sheet } from "read-excel-file/universal";
import { createFileError } from "./issues";
import {
  countKnownColumns,
  findHighestScoring,
  isBlankCell,
  MAX_HEADER_SEARCH_ROWS,
  REQUIRED_COLUMNS,
  type Table,
} from "./table";
import { verifyArchive } from "./verifyArchive";

/** Reads the one sheet that holds suggestions. */
export async function readXlsxTable(bytes: Buffer): Promise<Table> {
  const tables = (await readSheets(bytes)).flatMap(({ sheet, data }) => {
    const rows = data.flatMap((cells, index) =>
      cells.every(isBlankCell) ? [] : [{ rowNumber: index + 1, cells }],
    );
    const header = findHighestScoring(rows.slice(0, MAX_HEADER_SEARCH_ROWS), ({ cells }) =>
      countKnownColumns(cells),
    );
    if (header === undefined) return [];
    const columnCount = countKnownColumns(header.cells);
    return [{ sheet, columnCount, header, rows: rows.slice(rows.indexOf(header) + 1) }];
  });

  const filledTables = tables.filter(
    ({ columnCount, rows }) => columnCount >= REQUIRED_COLUMNS.length && rows.length > 0,
  );
  if (filledTables.length > 1) {
    throw createFileError("multiple_sheets", filledTables.map(({ sheet }) => sheet).join(", "));
  }
  const table = filledTables[0] ?? findHighestScoring(tables, ({ columnCount }) => columnCount);
  if (table === undefined) throw createFileError("no_rows");
  return table;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    await verifyArchive(bytes);
    // This entry point reads the central directory, as verifyArchive does; the one for Node
    // streams local headers, which could describe other entries.
    return await readWorkbook(new Blob([new Uint8Array(bytes)]));
  } catch (error) {
    throw error instanceof DomainError ? error : createFileError("workbook_unreadable", error);
  }
}
