import { MAX_SUGGESTIONS_PER_REQUEST } from "@hazroom/domain/limits";
import { exceedsValueCount } from "../../../infrastructure/jsonValueCount";
import { createFileError, createValueCountError } from "./issues";
import { identifyColumn, MAX_FILE_VALUES, type Table } from "./table";

/** Bounds the table's width when every item has keys of its own. */
const MAX_KEYS = 50;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Reads an array of objects, or an object that has one as `suggestions`. Keys are the header. */
export function readJsonTable(text: string): Table {
  const items = parseItems(text);
  if (items.length === 0) throw createFileError("no_rows");
  if (items.length > MAX_SUGGESTIONS_PER_REQUEST) {
    throw createFileError("too_many_rows", MAX_SUGGESTIONS_PER_REQUEST);
  }
  const allKeys = [...new Set(items.flatMap((item) => Object.keys(item)))];
  const keys = [
    ...allKeys.filter((key) => identifyColumn(key) !== null).slice(0, MAX_KEYS),
    ...allKeys.filter((key) => identifyColumn(key) === null).slice(0, MAX_KEYS),
  ];
  const rows = items.map((item, index) => ({
    rowNumber: index + 1,
    // A numeric cell stands for a spreadsheet cell, which may be formatted as a percentage.
    cells: keys.map((key) => (typeof item[key] === "number" ? String(item[key]) : item[key])),
  }));
  return { header: { rowNumber: 1, cells: keys }, rows };
}

function parseItems(text: string): Record<string, unknown>[] {
  if (exceedsValueCount(text, MAX_FILE_VALUES)) throw createValueCountError();
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw createFileError("json_invalid", error);
  }
  const items = isObject(document) ? document.suggestions : document;
  if (!Array.isArray(items)) throw createFileError("json_invalid", 'no "suggestions" array');
  if (items.every(isObject)) return items;
  const position = items.findIndex((item) => !isObject(item)) + 1;
  throw createFileError("json_invalid", `item ${position} is not an object`);
}
