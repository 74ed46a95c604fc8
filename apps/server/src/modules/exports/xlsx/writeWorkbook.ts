import type { Writable } from "node:stream";
import writeExcelFile from "write-excel-file/node";
import type { ReportData } from "../reportData";
import { SHEET_BUILDERS } from "./sheets";

export async function writeWorkbook(data: ReportData, output: Writable): Promise<void> {
  await writeExcelFile(
    SHEET_BUILDERS.map((buildSheet) => buildSheet(data)),
    { fontSize: 11 },
  ).toStream(output);
}
