import { crc32 } from "node:zlib";
import { DomainError } from "@hazroom/domain/errors";
import { MAX_IMPORT_UNZIPPED_BYTES, MAX_SUGGESTIONS_PER_REQUEST } from "@hazroom/domain/limits";
import yauzl from "yauzl";
import { createFileError, createValueCountError } from "./issues";
import { MAX_FILE_VALUES, MAX_HEADER_SEARCH_ROWS, REQUIRED_COLUMNS } from "./table";

/** The reader fills every cell up to the last used row and column, however few have a value. */
const MAX_GRID_CELLS = 20_000_000;
/** Captures the column, the row, and the start of a formula, whose result may be blank. */
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>(<f)?/g;

/** The workbook reader checks neither the unzipped size nor the entries' checksums. */
export async function verifyArchive(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let byteCount = 0;
  const tableRowCounts: number[] = [];
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_IMPORT_UNZIPPED_BYTES) {
      throw new DomainError(
        "payload_too_large",
        `unzipped size exceeds MAX_IMPORT_UNZIPPED_BYTES ${MAX_IMPORT_UNZIPPED_BYTES}`,
      );
    }
    // yauzl fails the stream as soon as an entry inflates past its declared size.
    const { checksum, cellCount, tableRowCount } = await scanEntry(
      await archive.openReadStreamPromise(entry),
    );
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
    if (cellCount > MAX_GRID_CELLS) {
      throw new DomainError(
        "payload_too_large",
        `${entry.fileName} spans ${cellCount} cells, which exceeds MAX_GRID_CELLS ${MAX_GRID_CELLS}`,
      );
    }
    if (tableRowCount > 0) tableRowCounts.push(tableRowCount);
  }

  // Of several tables, only parsing tells which holds the suggestions.
  const maxRowCount = MAX_SUGGESTIONS_PER_REQUEST + MAX_HEADER_SEARCH_ROWS;
  if (tableRowCounts.length > 0 && tableRowCounts.every((rowCount) => rowCount > maxRowCount))
    throw createFileError("too_many_rows", MAX_SUGGESTIONS_PER_REQUEST);
}

/**
 * `tableRowCount` counts the rows with enough values for a suggestion. Both counts are lower
 * bounds; the worker's memory limit stops whatever they miss.
 */
async function scanEntry(
  chunks: AsyncIterable<Buffer>,
): Promise<{ checksum: number; cellCount: number; tableRowCount: number }> {
  let [checksum, rowCount, columnCount, valueCount] = [0, 0, 0, 0];
  let [rowValueCount, tableRowCount] = [0, 0];
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    for (const [, letters = "", digits, formula] of chunk
      .toString("latin1")
      .matchAll(FILLED_CELL)) {
      if (Number(digits) !== rowCount) rowValueCount = 0;
      if (!formula && ++rowValueCount === REQUIRED_COLUMNS.length) tableRowCount += 1;
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, 26 ** (letters.length - 1));
      valueCount += 1;
    }
    if (valueCount > MAX_FILE_VALUES) throw createValueCountError();
  }
  return { checksum, cellCount: rowCount * columnCount, tableRowCount };
}
