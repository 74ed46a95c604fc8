import { buffer } from "node:stream/consumers";
import type { SuggestionInput } from "@hazroom/domain/schemas/suggestionRequests";
import Papa from "papaparse";
import writeWorkbook, { type SheetData } from "write-excel-file/node";
import yazl from "yazl";

export const SAMPLE_HEADER = [
  "kind",
  "text",
  "node",
  "deviation",
  "drawingRef",
  "basis",
  "confidence",
] as const;

export const SAMPLE_SUGGESTIONS: SuggestionInput[] = [
  {
    kind: "recommendation",
    text: "Add a check valve on the P-101B discharge to stop reverse flow from V-201.",
    node: "Feed pumps",
    deviation: "Reverse flow",
    drawingRef: "KP-PID-1002 rev C",
    basis: 'No check valve is drawn on header 4"-HC-1012, which feeds V-201.',
    confidence: 0.82,
  },
  {
    kind: "cause",
    text: "FV-112 fails closed; the régulateur loses air at 120 °C.\nNo bypass is open.",
    node: "Feed pumps",
    deviation: "No flow | discharge",
    drawingRef: "KP-PID-1002 rev C",
    basis: "FV-112 is marked FC.",
    confidence: 0.285,
  },
  {
    kind: "safeguard",
    text: "=PSV-204 relieves V-201 to flare.",
    node: null,
    deviation: null,
    drawingRef: "KP-PID-1002",
    basis: "PSV-204 is drawn on top of V-201.",
    confidence: 1,
  },
];

export type Grid = (string | number | null)[][];

export function createGrid(suggestions = SAMPLE_SUGGESTIONS): Grid {
  const rows = suggestions.map((item) => SAMPLE_HEADER.map((column) => item[column] ?? null));
  return [[...SAMPLE_HEADER], ...rows];
}

export function writeCsv(
  grid: unknown[][] = createGrid(),
  config: Papa.UnparseConfig = {},
): string {
  return Papa.unparse(grid, { newline: "\n", ...config });
}

export function writeXlsx(...sheets: unknown[][][]): Promise<Buffer> {
  return writeWorkbook(
    sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data: data as SheetData })),
  ).toBuffer();
}

/** Returns a minimal workbook whose one sheet has `sheetXml` as the content of `<sheetData>`. */
export function writeRawXlsx(sheetXml: string | Buffer): Promise<Buffer> {
  const relationship = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const archive = new yazl.ZipFile();
  const addEntry = (name: string, ...parts: (string | Buffer)[]): void =>
    archive.addBuffer(Buffer.concat(parts.map((part) => Buffer.from(part))), name, {
      compressionLevel: 1,
    });
  addEntry(
    "xl/workbook.xml",
    `<workbook xmlns:r="${relationship}"><sheets><sheet name="Data" r:id="a"/></sheets></workbook>`,
  );
  addEntry(
    "xl/_rels/workbook.xml.rels",
    `<Relationships><Relationship Id="a" Type="${relationship}/worksheet" `,
    'Target="worksheets/sheet1.xml"/></Relationships>',
  );
  addEntry(
    "xl/worksheets/sheet1.xml",
    "<worksheet><sheetData>",
    sheetXml,
    "</sheetData></worksheet>",
  );
  archive.end();
  return buffer(archive.outputStream);
}
