import type { TextLimit } from "@hazroom/domain/limits";
import type { Region, SuggestionKind } from "@hazroom/domain/schemas/suggestion";
import type { ImportIssueCode } from "@hazroom/domain/suggestions/importIssues";
import { SUGGESTION_KINDS } from "@hazroom/domain/suggestions/kinds";
import { isRegionValid } from "@hazroom/domain/suggestions/region";
import { validateText } from "@hazroom/domain/text";
import { validate as isUuid } from "uuid";
import { normalizeKeyword } from "./table";

/** Why a cell has no valid value. Each parser here takes a cell that is not blank. */
export class CellFailure {
  constructor(
    readonly code: ImportIssueCode,
    readonly value = "",
  ) {}
}

/** How a confidence without a percent sign is read. */
export type ConfidenceScale = "fraction" | "percentage";

const DECIMAL = /^\+?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const MAX_NUMERIC_TEXT_LENGTH = 200;
/** Control characters other than tab and line feed, and the mark that a failed decoding leaves. */
const GARBLED_CHARACTER = /[^\P{Cc}\t\n]|\uFFFD/u;
const REGION_KEYS = ["x", "y", "width", "height"] as const;

export function parseText(cell: unknown, limit: TextLimit): string | CellFailure {
  if (typeof cell !== "string" && typeof cell !== "number")
    return new CellFailure("value_not_text");
  const text = formatCell(cell)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/\u00A0/g, " ");
  const violation = validateText(text, limit);
  if (violation === "too_long") return new CellFailure("value_too_long", String(limit.max));
  const isGarbled = violation !== null || GARBLED_CHARACTER.test(text);
  return isGarbled ? new CellFailure("character_invalid") : text;
}

export function parseKind(cell: unknown): SuggestionKind | CellFailure {
  const keyword = typeof cell === "string" ? normalizeKeyword(cell) : "";
  const kind = SUGGESTION_KINDS.find((name) => keyword === name || keyword === `${name}s`);
  return kind ?? new CellFailure("kind_unknown", formatCell(cell));
}

export function parseDrawingId(cell: unknown): string | CellFailure {
  const text = formatCell(cell);
  return isUuid(text) ? text.toLowerCase() : new CellFailure("drawing_unknown", text);
}

/**
 * A header with % makes its column percentages. The exception is a spreadsheet column of numbers
 * from 0 to 1, which is how cells formatted as percentages are stored.
 */
export function detectConfidenceScale(header: unknown, cells: readonly unknown[]): ConfidenceScale {
  if (!/%|percent/i.test(formatCell(header).normalize("NFKC"))) return "fraction";
  const bareCells = cells.filter((cell) => parseDecimal(formatCell(cell)) !== null);
  const isPercentFormatted =
    bareCells.every((cell) => typeof cell === "number" && cell <= 1) &&
    !bareCells.every(Number.isInteger);
  return isPercentFormatted ? "fraction" : "percentage";
}

export function parseConfidence(cell: unknown, scale: ConfidenceScale): number | CellFailure {
  const text = formatCell(cell);
  const hasPercentSign = /[%％]$/.test(text);
  const value = parseDecimal(hasPercentSign ? text.slice(0, -1) : text);
  if (value === null || value > 100) return new CellFailure("confidence_invalid", text);
  if (!hasPercentSign && scale === "fraction") {
    return value <= 1 ? value : new CellFailure("percent_sign_missing", text);
  }
  const mayBeFraction = value > 0 && (value < 1 || cell === 1);
  if (!hasPercentSign && mayBeFraction) return new CellFailure("confidence_ambiguous", text);
  // Rounding to 15 digits makes 28.5% the same double as 0.285.
  return Number((value / 100).toPrecision(15));
}

/** Parses four numbers in the order x, y, width, height, or with those names in any order. */
export function parseRegion(cell: unknown): Region | CellFailure {
  const text = formatCell(cell);
  const parts = text.length > MAX_NUMERIC_TEXT_LENGTH ? [] : splitRegion(text);
  const [x, y, width, height] = parts.map(parseDecimal);
  const isComplete =
    parts.length === 4 && x != null && y != null && width != null && height != null;
  return isComplete && isRegionValid({ x, y, width, height })
    ? { x, y, width, height }
    : new CellFailure("region_invalid", text);
}

function splitRegion(text: string): string[] {
  if (/width/i.test(text)) {
    return REGION_KEYS.map(
      (key) =>
        new RegExp(`\\b${key}["']?\\s*[:=]\\s*"?([\\d.,e+-]*\\d)`, "i").exec(text)?.[1] ?? "",
    );
  }
  const list = text.replace(/^[[(]\s*|\s*[\])]$/g, "");
  return /[;\s]/.test(list) ? list.split(/,?[;\s]+/) : list.split(",");
}

function parseDecimal(text: string): number | null {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return null;
  const plainText = text.normalize("NFKC").trim();
  return DECIMAL.test(plainText) ? Number(plainText.replace(",", ".")) : null;
}

export function formatCell(cell: unknown): string {
  if (cell == null) return "";
  if (typeof cell === "string") return cell.trim();
  // No field has nested values, and serialising deep ones would overflow the stack.
  return JSON.stringify(cell, (_key, value: unknown) =>
    typeof value === "object" && value !== cell ? "…" : value,
  );
}
