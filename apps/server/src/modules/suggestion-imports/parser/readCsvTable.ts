import { MAX_SUGGESTIONS_PER_REQUEST } from "@hazroom/domain/limits";
import Papa from "papaparse";
import { createFileError, createImportError, createIssue } from "./issues";
import {
  countKnownColumns,
  findHighestScoring,
  identifyColumn,
  isBlankCell,
  MAX_HEADER_SEARCH_ROWS,
  type Table,
  type TableRow,
} from "./table";

type CsvRow = { rowNumber: number; cells: string[]; hasQuoteError: boolean };

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE_LENGTH = 20_000;

/** Reads `text`, whose lines end in LF. The header row decides the separator. */
export function readCsvTable(text: string): Table {
  const lines = text.split("\n", MAX_HEADER_SEARCH_ROWS);
  const headerLine = findHighestScoring(
    lines.flatMap((line, index) => SEPARATORS.map((separator) => ({ line, index, separator }))),
    ({ line, separator }) =>
      countKnownColumns(line.slice(0, MAX_HEADER_LINE_LENGTH).split(separator)),
  );
  if (headerLine === undefined) throw createFileError("no_rows");

  const { line, index, separator } = headerLine;
  const offset = lines.slice(0, index).reduce((sum, { length }) => sum + length + 1, 0);
  // A quote opens a cell only directly after the delimiter, so a space there must be part of it.
  const delimiters = line.includes(`${separator} `) ? [separator, `${separator} `] : [separator];
  const allRows =
    findHighestScoring(
      delimiters.map((delimiter) => parseRows(text.slice(offset), delimiter, index + 1)),
      countRegularCells,
    ) ?? [];

  const faultyRow = allRows.find(({ hasQuoteError }) => hasQuoteError);
  if (faultyRow)
    throw createImportError([createIssue("quote_unbalanced", { row: faultyRow.rowNumber })]);
  const [header, ...rows] = allRows;
  if (header === undefined) throw createFileError("no_rows");
  assertCellsAligned({ header, rows });
  return { header, rows };
}

/** Returns the rows that are not blank, and stops at the first one past the limit. */
function parseRows(text: string, delimiter: string, firstRowNumber: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = firstRowNumber;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text before its first step.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      if (!cells.every(isBlankCell))
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length > MAX_SUGGESTIONS_PER_REQUEST + 1) parser.abort();
      rowNumber += 1;
    },
  });
  return rows;
}

/** Counts the cells of rows that are as wide as the header and have no unrecognised quoting. */
function countRegularCells(rows: readonly CsvRow[]): number {
  const width = rows[0]?.cells.length ?? 0;
  const isRegular = ({ cells }: CsvRow): boolean =>
    cells.length === width && !cells.some((cell) => cell.startsWith(' "'));
  return rows.filter(isRegular).length * width;
}

/** An unquoted separator moves later cells into the wrong columns: `0,82` would be read as 0. */
function assertCellsAligned({ header, rows }: Table): void {
  const width = header.cells.length;
  const confidenceIndex = header.cells.findIndex((cell) => identifyColumn(cell) === "confidence");
  if (confidenceIndex === -1) return;

  const areRowsEquallyWide = rows.every(({ cells }) => cells.length === rows[0]?.cells.length);
  const hasOnlyTrailingSeparators = ({ cells }: TableRow): boolean =>
    areRowsEquallyWide &&
    cells.slice(width).every(isBlankCell) &&
    !/^\s*\d+,\d+\s*%?$/.test(cells.slice(confidenceIndex, confidenceIndex + 2).join(","));
  const issues = rows
    .filter((row) => row.cells.length > width && !hasOnlyTrailingSeparators(row))
    .map(({ rowNumber }) => createIssue("too_many_cells", { row: rowNumber }));
  if (issues.length > 0) throw createImportError(issues);
}
