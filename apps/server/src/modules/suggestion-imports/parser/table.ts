/** `cells` holds strings, or for XLSX and JSON also the other values of those formats. */
export type TableRow = { rowNumber: number; cells: readonly unknown[] };

/** What each format's reader produces. `rows` has no blank row. */
export type Table = { header: TableRow; rows: TableRow[] };

export const REQUIRED_COLUMNS = ["kind", "text", "drawingRef", "basis", "confidence"] as const;
export const REGION_COLUMNS = ["regionX", "regionY", "regionWidth", "regionHeight"] as const;
const COLUMNS = [
  ...REQUIRED_COLUMNS,
  ...REGION_COLUMNS,
  ...(["node", "deviation", "drawingId", "region"] as const),
];
export type Column = (typeof COLUMNS)[number];

/** 50 columns of 10,000 rows. JSON and XLSX are parsed whole, so their values are counted first. */
export const MAX_FILE_VALUES = 500_000;
/** How many leading rows may hold a title or other notes. */
export const MAX_HEADER_SEARCH_ROWS = 100;
const MAX_HEADER_LENGTH = 100;

const COLUMN_BY_KEY = new Map<string, Column>([
  ...COLUMNS.map((column) => [normalizeKeyword(column), column] as const),
  ["drawingreference", "drawingRef"],
  ["modelconfidence", "confidence"],
  ["confidencepercent", "confidence"],
]);

/** Reduces a header or a kind to its letters, so that case, spacing and underscores do not count. */
export function normalizeKeyword(keyword: string): string {
  return keyword.normalize("NFKC").toLowerCase().replace(/\P{L}/gu, "");
}

export function identifyColumn(headerCell: unknown): Column | null {
  if (typeof headerCell !== "string" || headerCell.length > MAX_HEADER_LENGTH) return null;
  return COLUMN_BY_KEY.get(normalizeKeyword(headerCell)) ?? null;
}

export function countKnownColumns(cells: readonly unknown[]): number {
  return new Set(cells.map(identifyColumn).filter((column) => column !== null)).size;
}

export function isBlankCell(cell: unknown): boolean {
  return cell == null || (typeof cell === "string" && cell.trim() === "");
}

/** Returns the first of the `items` that have the highest score. */
export function findHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
