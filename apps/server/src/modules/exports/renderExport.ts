import { createHash } from "node:crypto";
import type { WriteStream } from "node:fs";
import { PassThrough, type Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ExportFormat } from "@hazroom/domain/schemas/export";
import type { ReadContext } from "../../createReadContext";
import { readSnapshot } from "../../database/connection";
import { loadReportData, type ReportRequest } from "./reportData";

export type RenderRequest = ReportRequest & { format: ExportFormat };
export type RenderedFile = { sha256: string; byteCount: number; snapshotSequence: number };

/** Writes the export to `output`, and returns the log size of the one snapshot that it read. */
async function writeExport(
  context: ReadContext,
  request: RenderRequest,
  output: Writable,
): Promise<number> {
  const { database, fileStorage } = context;
  const { verifierKeys } = context.auditKeys;
  if (request.format === "bundle") {
    const { writeEvidenceBundle } = await import("../audit/evidenceBundle");
    const { sequence } = await readSnapshot(database, (transaction) =>
      writeEvidenceBundle({
        transaction,
        studyId: request.studyId,
        fileStorage,
        verifierKeys,
        output,
      }),
    );
    return sequence;
  }

  const data = await readSnapshot(database, (transaction) =>
    loadReportData(transaction, request, verifierKeys),
  );
  if (request.format === "pdf") {
    const { writeReportPdf } = await import("./pdf/writeReportPdf");
    await writeReportPdf(data, fileStorage, output);
  } else {
    const { writeWorkbook } = await import("./xlsx/writeWorkbook");
    await writeWorkbook(data, output);
  }
  return data.sequence;
}

/** Renders an export into `file`, and closes it. */
export async function renderExport(
  context: ReadContext,
  request: RenderRequest,
  file: WriteStream,
): Promise<RenderedFile> {
  const hash = createHash("sha256");
  const output = new PassThrough().on("data", (chunk: Buffer) => hash.update(chunk));
  const [, snapshotSequence] = await Promise.all([
    pipeline(output, file),
    writeExport(context, request, output),
  ]);
  return { sha256: hash.digest("hex"), byteCount: file.bytesWritten, snapshotSequence };
}
