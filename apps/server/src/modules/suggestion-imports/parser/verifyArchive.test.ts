import { expect, it } from "vitest";
import { createGrid, writeRawXlsx, writeXlsx } from "../../../../test/suggestions/importSamples";
import { verifyArchive } from "./verifyArchive";

const LONG_TABLE = Array.from({ length: 11_000 }, () => [1, 2, 3, 4, 5]);

it("refuses a workbook whose only table has too many rows, without parsing it", async () => {
  await expect(verifyArchive(await writeXlsx([["Notes"]], LONG_TABLE))).rejects.toMatchObject({
    details: { issues: [{ code: "too_many_rows" }] },
  });
});

it("accepts a long table beside a short one", async () => {
  await expect(verifyArchive(await writeXlsx(createGrid(), LONG_TABLE))).resolves.toBeUndefined();
});

it("does not count rows of formulas, which may be blank", async () => {
  const rows = LONG_TABLE.map((_, index) => {
    const cells = [..."ABCDE"].map(
      (column) => `<c r="${column}${index + 1}" t="str"><f>""</f><v></v></c>`,
    );
    return `<row>${cells.join("")}</row>`;
  });

  await expect(verifyArchive(await writeRawXlsx(rows.join("")))).resolves.toBeUndefined();
});
