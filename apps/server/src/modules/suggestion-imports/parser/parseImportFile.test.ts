import { DomainError } from "@hazroom/domain/errors";
import type { ImportIssue } from "@hazroom/domain/suggestions/importIssues";
import { describe, expect, it } from "vitest";
import {
  createGrid,
  SAMPLE_HEADER,
  SAMPLE_SUGGESTIONS,
  writeCsv,
  writeXlsx,
} from "../../../../test/suggestions/importSamples";
import { parseImportFile } from "./parseImportFile";

type Content = string | Buffer | Promise<Buffer>;

const GRID = createGrid();
const [, ...ROWS] = GRID;
const CSV = writeCsv();
const JSON_TEXT = JSON.stringify(SAMPLE_SUGGESTIONS);
const EXPECTED = SAMPLE_SUGGESTIONS.map((item) => ({ ...item, drawingId: null, region: null }));

async function parseContent(content: Content) {
  return parseImportFile(Buffer.from(await content));
}

/** Returns each issue of a refused file as "row column code". */
async function listIssues(content: Content): Promise<string[]> {
  const error: unknown = await parseContent(content).catch((error: unknown) => error);
  expect(error).toBeInstanceOf(DomainError);
  const { issues } = (error as DomainError).details as { issues: ImportIssue[] };
  return issues.map(({ row, column, code }) => [row, column, code].filter(Boolean).join(" "));
}

/** Replaces the sample's confidence column, header first. */
function replaceConfidences(...cells: unknown[]): unknown[][] {
  return GRID.map((row, index) => [...row.slice(0, -1), cells[index]]);
}

function replaceFirstRowCell(column: (typeof SAMPLE_HEADER)[number], cell: unknown): unknown[][] {
  return GRID.map((row: unknown[], index) =>
    index === 1 ? row.with(SAMPLE_HEADER.indexOf(column), cell) : row,
  );
}

describe.each([
  ["CSV", (grid: unknown[][]): Content => grid.map((row) => writeCsv([row])).join("\n")],
  ["XLSX", writeXlsx],
])("a %s file", (_, writeFile) => {
  it.each<[string, unknown[][]]>([
    ["no change", GRID],
    ["reversed columns", GRID.map((row) => row.toReversed())],
    ["an empty first column", GRID.map((row) => [null, ...row])],
    ["an empty last column", GRID.map((row) => [...row, null])],
    ["empty rows", GRID.flatMap((row) => [row, [null], [" ", null]])],
    ["a title", [['Run 4, "feed" pumps; draft'], ["Node", "Feed pumps"], [null], ...GRID]],
    [
      "other header spellings",
      [
        ["KIND", " Text ", "node", "Deviation:", "Drawing_Ref", "basis", "Model confidence"],
        ...ROWS,
      ],
    ],
    ["another kind spelling", replaceFirstRowCell("kind", " RECOMMENDATIONS ")],
    ["percent signs", replaceConfidences("confidence", "82%", "28.5 %", "100%")],
    ["decimal commas", replaceConfidences("confidence", "0,82", "28,5%", "1,0")],
    ["other notations", replaceConfidences("confidence", "8.2E-01", ".285", "１")],
    ["bare percentages under a % header", replaceConfidences("Confidence (%)", 82, 28.5, 100)],
    [
      "decomposed accents and no-break spaces",
      GRID.map((row) =>
        row.map((cell) => cell && `${cell}`.normalize("NFD").replace(" ", "\u00A0")),
      ),
    ],
  ])("with %s imports like the clean file", async (_, grid) => {
    expect((await parseContent(writeFile(grid))).suggestions).toEqual(EXPECTED);
  });

  it("names the extra columns that it ignores", async () => {
    const grid = GRID.map((row, index) => [index === 0 ? "Reviewer" : "AO", ...row]);
    expect(await parseContent(writeFile(grid))).toEqual({
      suggestions: EXPECTED,
      rowNumbers: [2, 3, 4],
      ignoredColumns: ["Reviewer"],
    });
  });

  it.each<[string, unknown[][]]>([
    ["2 basis value_missing", replaceFirstRowCell("basis", " ")],
    ["2 drawingRef value_missing", replaceFirstRowCell("drawingRef", null)],
    ["2 confidence value_missing", replaceFirstRowCell("confidence", null)],
    ["2 confidence percent_sign_missing", replaceFirstRowCell("confidence", 82)],
    ["2 confidence confidence_invalid", replaceFirstRowCell("confidence", "high")],
    ["2 confidence confidence_invalid", replaceFirstRowCell("confidence", "101%")],
    ["2 confidence confidence_invalid", replaceFirstRowCell("confidence", -0.1)],
    ["2 confidence confidence_invalid", replaceFirstRowCell("confidence", "0x1")],
    ["3 confidence confidence_ambiguous", replaceConfidences("confidence %", 82, 0.285, 100)],
    ["2 kind kind_unknown", replaceFirstRowCell("kind", "hazard")],
    ["2 text value_too_long", replaceFirstRowCell("text", "x".repeat(4_001))],
    ["4 kind value_missing", [["Title"], [null], ...replaceFirstRowCell("kind", null)]],
    ["1 confidence column_missing", GRID.map((row) => row.slice(0, -1))],
    ["1 kind column_repeated", GRID.map((row) => [...row, row[0]])],
    ["no_rows", GRID.slice(0, 1)],
  ])("is refused with the issue %s", async (expectedIssue, grid) => {
    expect(await listIssues(writeFile(grid))).toEqual([expectedIssue]);
  });
});

describe("CSV syntax", () => {
  it.each([
    ["semicolons", writeCsv(GRID, { delimiter: ";" })],
    ["tabs", writeCsv(GRID, { delimiter: "\t" })],
    ["pipes", writeCsv(GRID, { delimiter: "|" })],
    ["a space after each comma", writeCsv(GRID, { delimiter: ", " })],
    ["quotes and a space after each comma", writeCsv(GRID, { delimiter: ", ", quotes: true })],
    ["spaces in the header only", CSV.replace(SAMPLE_HEADER.join(), SAMPLE_HEADER.join(", "))],
    ["a byte order mark", `\uFEFF${writeCsv(GRID, { quotes: true })}`],
    ["CRLF", CSV.replaceAll("\n", "\r\n")],
    ["CR", CSV.replaceAll("\n", "\r")],
    ["mixed line ends", CSV.replace("\n", "\r\n")],
    ["Excel's separator line", `sep=;\n${writeCsv(GRID, { delimiter: ";" })}`],
    ["a title that has another separator", `Run 4, "A, B\n${writeCsv(GRID, { delimiter: ";" })}`],
    [
      "a separator after each row",
      `${SAMPLE_HEADER.join()}\n${writeCsv(ROWS, { newline: ",\n" })},`,
    ],
    ["a code fence", `\`\`\`csv\n${CSV}\n\`\`\`\n`],
  ])("with %s imports like the clean file", async (_, text) => {
    expect((await parseContent(text)).suggestions).toEqual(EXPECTED);
  });

  it.each<[string, Content]>([
    ["2 too_many_cells", CSV.replace("0.82", "0,82")],
    ["2 too_many_cells", "kind,text,drawingRef,basis,confidence,node\ncause,A,B,C,0,82,"],
    ["3 text character_invalid", CSV.replace("°", "\uFFFD")],
    ["3 text character_invalid", CSV.replace("°", "\0")],
    ["4 quote_unbalanced", CSV.replace("=PSV", '"PSV')],
    ["file_undecodable", Buffer.from(CSV, "latin1")],
    ["file_undecodable", Buffer.from(`\uFEFF${CSV}`, "utf16le")],
    ["no_rows", ""],
  ])("is refused with the issue %s", async (expectedIssue, content) => {
    expect(await listIssues(content)).toEqual([expectedIssue]);
  });
});

describe("a workbook", () => {
  it.each(["confidence", "confidence %"])(
    "reads percent-formatted cells under %j",
    async (header) => {
      const cells = [0.82, 0.285, 1].map((value) => ({ value, type: Number, format: "0.0%" }));
      const { suggestions } = await parseContent(writeXlsx(replaceConfidences(header, ...cells)));
      expect(suggestions).toEqual(EXPECTED);
    },
  );

  it("finds the table among notes sheets", async () => {
    const { suggestions } = await parseContent(writeXlsx([["Notes"]], GRID, [["Text"], ["Draft"]]));
    expect(suggestions).toEqual(EXPECTED);
  });

  it("is refused rather than read in part when two sheets hold suggestions", async () => {
    expect(await listIssues(writeXlsx(GRID, GRID))).toEqual(["multiple_sheets"]);
  });

  it("is refused where the spreadsheet turned a node into a date", async () => {
    const date = { value: new Date(0), type: Date, format: "dd/mm/yyyy" };
    expect(await listIssues(writeXlsx(replaceFirstRowCell("node", date)))).toEqual([
      "2 node value_not_text",
    ]);
  });

  it("is refused when truncated", async () => {
    const bytes = await writeXlsx(GRID);
    expect(await listIssues(bytes.subarray(0, -100))).toEqual(["workbook_unreadable"]);
  });
});

describe("a JSON file", () => {
  it.each([
    ["an array", JSON_TEXT],
    ["a request body", `{ "modelName": "Reader", "suggestions": ${JSON_TEXT} }`],
    ["a byte order mark", `\uFEFF\n${JSON_TEXT}`],
    ["other key spellings", JSON_TEXT.replaceAll("drawingRef", "Drawing reference")],
    ["a confidence as text", JSON_TEXT.replace("0.82", '"82%"')],
    ["an extra key", JSON_TEXT.replace('"kind"', '"state":"accepted","kind"')],
    ["a code fence", `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ])("with %s imports like the clean file", async (_, text) => {
    expect((await parseContent(text)).suggestions).toEqual(EXPECTED);
  });

  it.each([
    ["1 confidence value_missing", JSON_TEXT.replace("0.82", "null")],
    ["1 confidence percent_sign_missing", JSON_TEXT.replace("0.82", "82")],
    ["1 confidence confidence_invalid", JSON_TEXT.replace("0.82", "true")],
    ["1 node value_not_text", JSON_TEXT.replace('"Feed pumps"', '["Feed pumps"]')],
    ["json_invalid", JSON_TEXT.slice(0, -1)],
    ["json_invalid", '{ "items": [] }'],
    ["json_invalid", "[1]"],
    ["no_rows", "[]"],
  ])("is refused with the issue %s", async (expectedIssue, text) => {
    expect(await listIssues(text)).toEqual([expectedIssue]);
  });

  it("is refused when a value is nested too deeply to serialise", async () => {
    const text = JSON_TEXT.replace("0.82", "[".repeat(10_000) + "]".repeat(10_000));
    expect(await listIssues(text)).toEqual(["1 confidence confidence_invalid"]);
  });
});

describe("a region", () => {
  const createFile = (fields: object): string =>
    JSON.stringify([{ ...SAMPLE_SUGGESTIONS[0], ...fields }]);

  it.each([
    { region: { height: 0.4, width: 0.3, y: 0.2, x: 0.1 } },
    { region: '{"x": 0.1, "y": 0.2, "width": 0.3, "height": 0.4}' },
    { region: [0.1, 0.2, 0.3, 0.4] },
    { region: "0.1 0.2 0.3 0.4" },
    { region: "0.1, 0.2, 0.3, 0.4" },
    { region: "0,1;0,2;0,3;0,4" },
    { "region.x": 0.1, region_y: 0.2, "Region width": "0,3", regionHeight: 0.4 },
  ])("is read from %j", async (fields) => {
    const { suggestions } = await parseContent(createFile(fields));
    expect(suggestions[0]?.region).toEqual({ x: 0.1, y: 0.2, width: 0.3, height: 0.4 });
  });

  it.each(["100 200 300 400", "0.8 0 0.3 1", "0.1 0.2 0 0.4", "0.1 0.2 0.3", "grid D4"])(
    "is refused as %j",
    async (region) => {
      expect(await listIssues(createFile({ region }))).toEqual(["1 region region_invalid"]);
    },
  );
});
