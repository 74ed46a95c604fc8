import { MAX_SUGGESTIONS_PER_REQUEST, TEXT_LIMITS } from "@hazroom/domain/limits";
import type { SuggestionInput } from "@hazroom/domain/schemas/suggestionRequests";
import type { ImportIssue } from "@hazroom/domain/suggestions/importIssues";
import {
  CellFailure,
  type ConfidenceScale,
  detectConfidenceScale,
  formatCell,
  parseConfidence,
  parseDrawingId,
  parseKind,
  parseRegion,
  parseText,
} from "./cells";
import { createFileError, createImportError, createIssue } from "./issues";
import { readCsvTable } from "./readCsvTable";
import { readJsonTable } from "./readJsonTable";
import {
  type Column,
  identifyColumn,
  isBlankCell,
  REGION_COLUMNS,
  REQUIRED_COLUMNS,
  type Table,
  type TableRow,
} from "./table";

export type ParsedImport = {
  suggestions: SuggestionInput[];
  /** The file row of each suggestion. */
  rowNumbers: number[];
  ignoredColumns: string[];
};

type ColumnIndexes = ReadonlyMap<Column, number>;

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");
const MAX_IGNORED_COLUMNS = 50;

/**
 * Parses a CSV, XLSX or JSON file, recognised by its content. Throws `invalid_import` with every
 * faulty cell, or `payload_too_large`.
 */
export async function parseImportFile(bytes: Buffer): Promise<ParsedImport> {
  const { header, rows } = await readTable(bytes);
  const columnIndexes = indexColumns(header);
  if (rows.length === 0) throw createFileError("no_rows");
  if (rows.length > MAX_SUGGESTIONS_PER_REQUEST) {
    throw createFileError("too_many_rows", MAX_SUGGESTIONS_PER_REQUEST);
  }

  const scale = detectConfidenceScale(
    getCell(header, columnIndexes, "confidence"),
    rows.map((row) => getCell(row, columnIndexes, "confidence")),
  );
  const suggestions: SuggestionInput[] = [];
  const issues: ImportIssue[] = [];
  for (const row of rows) {
    const result = parseRow(row, columnIndexes, scale);
    if (Array.isArray(result)) issues.push(...result);
    else suggestions.push(result);
  }
  if (issues.length > 0) throw createImportError(issues);

  const ignoredColumns = header.cells
    .filter((cell) => !isBlankCell(cell) && identifyColumn(cell) === null)
    .slice(0, MAX_IGNORED_COLUMNS)
    .map((cell) => formatCell(cell).slice(0, TEXT_LIMITS.short.max));
  return { suggestions, rowNumbers: rows.map(({ rowNumber }) => rowNumber), ignoredColumns };
}

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function readTable(bytes: Buffer): Promise<Table> {
  if (isZipArchive(bytes)) return (await import("./readXlsxTable")).readXlsxTable(bytes);
  const text = removeCodeFence(decodeText(bytes).replace(/\r\n?/g, "\n"));
  return /^(?:\{|\[\s*[{[\]"\d]|\/\/.*\n\s*[[{])/.test(text.trimStart())
    ? readJsonTable(text)
    : readCsvTable(text);
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createFileError("file_undecodable");
  }
}

/** Chat models wrap their answer in a Markdown fence. Its first line stays, to keep row numbers. */
function removeCodeFence(text: string): string {
  const trimmedText = text.trimEnd();
  const isFenced = trimmedText.trimStart().startsWith("```") && trimmedText.endsWith("\n```");
  return isFenced ? trimmedText.slice(0, -3).replace(/```.*/, "") : text;
}

function indexColumns({ rowNumber: row, cells }: TableRow): ColumnIndexes {
  const columnIndexes = new Map<Column, number>();
  const repeatedColumns = new Set<Column>();
  cells.forEach((cell, index) => {
    const column = identifyColumn(cell);
    if (column === null) return;
    if (columnIndexes.has(column)) repeatedColumns.add(column);
    columnIndexes.set(column, index);
  });
  const issues = [
    ...REQUIRED_COLUMNS.filter((column) => !columnIndexes.has(column)).map((column) =>
      createIssue("column_missing", { row, column }),
    ),
    ...[...repeatedColumns].map((column) => createIssue("column_repeated", { row, column })),
  ];
  if (issues.length > 0) throw createImportError(issues);
  return columnIndexes;
}

function getCell(row: TableRow, columnIndexes: ColumnIndexes, column: Column): unknown {
  const index = columnIndexes.get(column);
  return index === undefined ? null : row.cells[index];
}

function parseRow(
  row: TableRow,
  columnIndexes: ColumnIndexes,
  scale: ConfidenceScale,
): SuggestionInput | ImportIssue[] {
  const issues: ImportIssue[] = [];
  const readColumn = <Value>(
    column: Column,
    parseCell: (cell: unknown) => Value | CellFailure,
    cell = getCell(row, columnIndexes, column),
  ): Value | null => {
    const isBlank = isBlankCell(cell);
    if (isBlank && !REQUIRED_COLUMNS.some((required) => required === column)) return null;
    const result = isBlank ? new CellFailure("value_missing") : parseCell(cell);
    if (!(result instanceof CellFailure)) return result;
    issues.push(createIssue(result.code, { row: row.rowNumber, column, value: result.value }));
    return null;
  };
  const readText = (column: Column, limit: keyof typeof TEXT_LIMITS): string | null =>
    readColumn(column, (cell) => parseText(cell, TEXT_LIMITS[limit]));
  const regionCell = (["region", ...REGION_COLUMNS] as const)
    .map((column) => formatCell(getCell(row, columnIndexes, column)))
    .join(" ");

  const kind = readColumn("kind", parseKind);
  const text = readText("text", "long");
  const node = readText("node", "short");
  const deviation = readText("deviation", "short");
  const drawingRef = readText("drawingRef", "short");
  const basis = readText("basis", "long");
  const confidence = readColumn("confidence", (cell) => parseConfidence(cell, scale));
  const drawingId = readColumn("drawingId", parseDrawingId);
  const region = readColumn("region", parseRegion, regionCell);

  return kind && text && drawingRef && basis && confidence !== null && issues.length === 0
    ? { kind, text, node, deviation, drawingRef, basis, confidence, drawingId, region }
    : issues;
}
