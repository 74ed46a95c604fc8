import { crc32 } from "node:zlib";
import { DomainError } from "@hazroom/domain/errors";
import { MAX_IMPORT_UNZIPPED_BYTES } from "@hazroom/domain/limits";
import readWorkbook, { type Sheet } from "read-excel-file/universal";
import yauzl from "yauzl";
import { createFileError } from "./issues";
import {
  countKnownColumns,
  findHighestScoring,
  listNonBlankRows,
  MAX_HEADER_SEARCH_ROWS,
  REQUIRED_COLUMNS,
  type Table,
} from "./table";

/** Reads the one sheet that holds suggestions. */
export async function readXlsxTable(bytes: Buffer): Promise<Table> {
  const tables = (await readSheets(bytes)).flatMap(({ sheet, data }) => {
    const rows = listNonBlankRows(data);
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
    let checksum = 0;
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      checksum = crc32(chunk as Buffer, checksum);
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
  }
}
