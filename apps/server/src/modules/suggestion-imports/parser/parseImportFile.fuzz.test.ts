import { DomainError } from "@hazroom/domain/errors";
import { SuggestionBatch } from "@hazroom/domain/schemas/suggestionRequests";
import { SUGGESTION_KINDS } from "@hazroom/domain/suggestions/kinds";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createCorruptions } from "../../../../test/suggestions/corruptions";
import {
  createGrid,
  SAMPLE_HEADER,
  SAMPLE_SUGGESTIONS,
  writeCsv,
  writeRawXlsx,
  writeXlsx,
} from "../../../../test/suggestions/importSamples";
import { parseInput } from "../../../http/validation";
import { parseImportFile } from "./parseImportFile";

const SEED = 61_882;

/** A file is either refused with an API error, or yields exactly what the JSON route would accept. */
async function assertRefusedOrValid(bytes: Buffer): Promise<void> {
  const result = await parseImportFile(bytes).catch((error: unknown) => {
    if (!(error instanceof DomainError)) throw error;
    expect(["invalid_import", "payload_too_large"]).toContain(error.code);
  });
  if (!result) return;
  const batch = { modelName: "Reader", modelVersion: "1", suggestions: result.suggestions };
  expect(parseInput(SuggestionBatch, batch)).toEqual(batch);
}

it("reads back any suggestions, whatever separators and quotes their texts hold", async () => {
  const text = fc
    .string({ unit: fc.constantFrom(..."ab1,;|\t\n\"' %=`{[é阀🔥"), minLength: 1, maxLength: 12 })
    .filter((value) => value === value.trim());
  const suggestion = fc.record({
    kind: fc.constantFrom(...SUGGESTION_KINDS),
    text,
    node: fc.option(text),
    deviation: fc.option(text),
    drawingRef: text,
    basis: text,
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
  });
  const property = fc.asyncProperty(
    fc.array(suggestion, { minLength: 1, maxLength: 4 }),
    fc.constantFrom(",", ";", "\t", "|", "json"),
    async (suggestions, delimiter) => {
      const content =
        delimiter === "json"
          ? JSON.stringify(suggestions)
          : writeCsv(createGrid(suggestions), { delimiter });
      const result = await parseImportFile(Buffer.from(content));
      expect(result.suggestions).toMatchObject(suggestions);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

it.each([
  ["CSV", writeCsv()],
  ["JSON", JSON.stringify(SAMPLE_SUGGESTIONS)],
])("refuses or validly reads a corrupted %s file", async (_, text) => {
  const property = fc.asyncProperty(createCorruptions(Buffer.from(text)), assertRefusedOrValid);
  await fc.assert(property, { seed: SEED, numRuns: 1_000 });
});

it("never reads altered values from a corrupted XLSX file", async () => {
  const corruptions = createCorruptions(await writeXlsx(createGrid()));
  const property = fc.asyncProperty(corruptions, (bytes) =>
    parseImportFile(bytes).then(
      ({ suggestions }) => void expect(suggestions).toMatchObject(SAMPLE_SUGGESTIONS),
      (error: unknown) => void expect(error).toBeInstanceOf(DomainError),
    ),
  );
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

it("refuses or validly reads corrupted XML inside an intact archive", async () => {
  const rows = createGrid().map((row, rowIndex) => {
    const cells = row.map(
      (cell, index) =>
        `<c r="${"ABCDEFG"[index]}${rowIndex + 1}" t="inlineStr"><is><t>${cell ?? ""}</t></is></c>`,
    );
    return `<row r="${rowIndex + 1}">${cells.join("")}</row>`;
  });
  const sheetXml = Buffer.from(rows.join(""));
  expect((await parseImportFile(await writeRawXlsx(sheetXml))).suggestions).toHaveLength(3);

  const property = fc.asyncProperty(createCorruptions(sheetXml), async (xml) =>
    assertRefusedOrValid(await writeRawXlsx(xml)),
  );
  await fc.assert(property, { seed: SEED, numRuns: 150 });
});

it("refuses or validly reads any JSON value in any field", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...SAMPLE_HEADER, "region", "regionX", "drawingId", "__proto__"),
    fc.jsonValue({ stringUnit: "binary" }),
    (key, value) =>
      assertRefusedOrValid(
        Buffer.from(JSON.stringify([{ ...SAMPLE_SUGGESTIONS[0], [key]: value }])),
      ),
  );
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});
