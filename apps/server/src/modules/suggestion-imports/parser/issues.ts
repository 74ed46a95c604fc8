import { DomainError } from "@hazroom/domain/errors";
import type { ImportIssue, ImportIssueCode } from "@hazroom/domain/suggestions/importIssues";
import { MAX_FILE_VALUES } from "./table";
import { SUGGESTION_KINDS } from "@hazroom/domain/suggestions/kinds";

const MAX_REPORTED_ISSUES = 200;
const MAX_SUMMARIZED_ISSUES = 5;
const MAX_VALUE_LENGTH = 120;

const MESSAGE_BY_CODE: Record<ImportIssueCode, (column: string, value: string) => string> = {
  file_undecodable: () => 'file encoding is not UTF-8; save it as "CSV UTF-8", XLSX or JSON',
  json_invalid: (_, value) =>
    `file is not a valid JSON array of suggestions: ${value} ` +
    "(JSON allows no comment, trailing comma, NaN or Infinity)",
  workbook_unreadable: (_, value) => `file is not a readable XLSX workbook: ${value}`,
  multiple_sheets: (_, value) => `several sheets hold suggestions (${value}); keep one per file`,
  no_rows: () => "file is empty or has no suggestion rows",
  too_many_rows: (_, value) => `file has more than ${value} suggestion rows`,
  column_missing: (column) => `required column ${column} is missing`,
  column_repeated: (column) => `column ${column} occurs more than once`,
  quote_unbalanced: () => "a quoted cell is not closed, or has a quote that is not doubled",
  too_many_cells: () =>
    "row has more cells than the header; quote any text or decimal comma that holds the separator",
  value_missing: (column) => `${column} is required and is empty`,
  value_too_long: (column, value) => `${column} has more than ${value} characters`,
  value_not_text: (column) => `${column} holds a date, a boolean, a list or an object`,
  character_invalid: (column) => `${column} holds a control character or text in a wrong encoding`,
  kind_unknown: (_, value) => `kind "${value}" is not one of ${SUGGESTION_KINDS.join(", ")}`,
  confidence_invalid: (_, value) =>
    `confidence "${value}" is not a number from 0 to 1 or a percentage from 0% to 100%`,
  percent_sign_missing: (_, value) =>
    `confidence ${value} is above 1; for a percentage, write ${value}% or put % in the header`,
  confidence_ambiguous: (_, value) =>
    `confidence ${value} under a % header may be a fraction or a percentage; ` +
    "add % to the value or remove it from the header",
  region_invalid: (_, value) =>
    `region "${value}" is not x, y, width and height as fractions within the drawing`,
  drawing_unknown: (_, value) => `drawingId "${value}" is not a drawing of this study`,
};

export function createIssue(
  code: ImportIssueCode,
  { row = null, column = null, value = "" }: Partial<Omit<ImportIssue, "code" | "message">> = {},
): ImportIssue {
  const excerpt = value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;
  const message = MESSAGE_BY_CODE[code](column ?? "", excerpt);
  return { row, column, code, value: excerpt, message };
}

export function createImportError(issues: readonly ImportIssue[]): DomainError {
  const summary = issues
    .slice(0, MAX_SUMMARIZED_ISSUES)
    .map(({ row, message }) => (row === null ? message : `row ${row}: ${message}`))
    .join("; ");
  return new DomainError("invalid_import", summary, {
    issues: issues.slice(0, MAX_REPORTED_ISSUES),
    issueCount: issues.length,
  });
}

/** Returns the error for a fault of the whole file. */
export function createFileError(code: ImportIssueCode, cause: unknown = ""): DomainError {
  const value = cause instanceof Error ? cause.message : String(cause);
  return createImportError([createIssue(code, { value: value.replace(/\s+/g, " ") })]);
}

export function createValueCountError(): DomainError {
  return new DomainError("payload_too_large", `file exceeds MAX_FILE_VALUES ${MAX_FILE_VALUES}`);
}
