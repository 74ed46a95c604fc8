export type ImportIssueCode =
  | "file_undecodable"
  | "json_invalid"
  | "workbook_unreadable"
  | "multiple_sheets"
  | "no_rows"
  | "too_many_rows"
  | "column_missing"
  | "column_repeated"
  | "quote_unbalanced"
  | "too_many_cells"
  | "value_missing"
  | "value_too_long"
  | "value_not_text"
  | "character_invalid"
  | "kind_unknown"
  | "confidence_invalid"
  | "percent_sign_missing"
  | "confidence_ambiguous"
  | "region_invalid"
  | "drawing_unknown";

/** One entry of `details.issues` in an `invalid_import` error. */
export type ImportIssue = {
  /** The row as a spreadsheet numbers it, or a JSON item's position from 1. Null for the file. */
  row: number | null;
  column: string | null;
  code: ImportIssueCode;
  /** The offending value, or the limit that was exceeded. */
  value: string;
  message: string;
};
