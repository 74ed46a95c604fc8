import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import type { Writable } from "node:stream";
import { finished, pipeline } from "node:stream/promises";
import type { ExportFormat } from "@hazroom/domain/schemas/export";
import type { ServerContext } from "../../context";
import { readSnapshot } from "../../database/connection";
import { loadReportData, type ReportRequest } from "./reportData";

export type RenderRequest = ReportRequest & { format: ExportFormat };
export type RenderedFile = { sha256: string; byteCount: number; snapshotSequence: number };

type RenderContext = Pick<ServerContext, "database" | "fileStorage" | "auditKeys">;

/** Writes the export to `output`, and returns the log size of the one snapshot that it read. */
async function writeExport(
  context: RenderContext,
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

/** Renders an export into a new file at `outputPath`. */
export async function renderExport(
  context: RenderContext,
  request: RenderRequest,
  outputPath: string,
): Promise<RenderedFile> {
  const output = createWriteStream(outputPath, { flags: "wx", mode: 0o600 });
  const [snapshotSequence] = await Promise.all([
    writeExport(context, request, output),
    finished(output),
  ]);
  const hash = createHash("sha256");
  await pipeline(createReadStream(outputPath), hash);
  return { sha256: hash.digest("hex"), byteCount: output.bytesWritten, snapshotSequence };
}
