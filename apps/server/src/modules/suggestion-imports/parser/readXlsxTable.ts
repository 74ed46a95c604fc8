import { crc32 } from "node:zlib";
import { DomainError } from "@hazroom/domain/errors";
import { MAX_IMPORT_UNZIPPED_BYTES } from "@hazroom/domain/limits";
import readWorkbook, { type Sheet } from "read-excel-file/universal";
import yauzl from "yauzl";
import { createFileError, createValueCountError } from "./issues";
import {
  countKnownColumns,
  findHighestScoring,
  isBlankCell,
  MAX_FILE_VALUES,
  MAX_HEADER_SEARCH_ROWS,
  REQUIRED_COLUMNS,
  type Table,
} from "./table";

/** The reader fills every cell up to the last used row and column, however few have a value. */
const MAX_GRID_CELLS = 20_000_000;
const FILLED_CELL_ADDRESS = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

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

/** The workbook reader checks neither the unzipped size nor the entries' checksums. */
async function verifyArchive(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_IMPORT_UNZIPPED_BYTES) {
      throw new DomainError(
        "payload_too_large",
        `unzipped size exceeds MAX_IMPORT_UNZIPPED_BYTES ${MAX_IMPORT_UNZIPPED_BYTES}`,
      );
    }
    // yauzl fails the stream as soon as an entry inflates past its declared size.
    const { checksum, cellCount } = await scanEntry(await archive.openReadStreamPromise(entry));
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
    if (cellCount > MAX_GRID_CELLS) {
      throw new DomainError(
        "payload_too_large",
        `${entry.fileName} spans ${cellCount} cells, which exceeds MAX_GRID_CELLS ${MAX_GRID_CELLS}`,
      );
    }
  }
}

/** `cellCount` is a lower bound. The worker's memory limit stops whatever it misses. */
async function scanEntry(
  chunks: AsyncIterable<Buffer>,
): Promise<{ checksum: number; cellCount: number }> {
  let [checksum, rowCount, columnCount, valueCount] = [0, 0, 0, 0];
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    for (const [, letters = "", digits] of chunk.toString("latin1").matchAll(FILLED_CELL_ADDRESS)) {
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, 26 ** (letters.length - 1));
      valueCount += 1;
    }
    if (valueCount > MAX_FILE_VALUES) throw createValueCountError();
  }
  return { checksum, cellCount: rowCount * columnCount };
}
