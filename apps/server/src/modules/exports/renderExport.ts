import { createHash } from "node:crypto";
import { PassThrough, type Writable } from "node:stream";
import type { ExportFormat } from "@hazroom/domain/schemas/export";
import type { ReadContext } from "../../createReadContext";
import { readSnapshot } from "../../database/connection";
import { loadReportData, type ReportRequest } from "./reportData";

export type RenderRequest = ReportRequest & { format: ExportFormat };
export type RenderedFile = { sha256: string; byteCount: number; snapshotSequence: number };

const OUTPUT_BUFFER_BYTES = 512 * 1_024;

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

/** Renders an export while `storeContent` consumes it. */
export async function renderExport(
  context: ReadContext,
  request: RenderRequest,
  storeContent: (content: AsyncIterable<Buffer>) => Promise<void>,
): Promise<RenderedFile> {
  const output = new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES });
  const hash = createHash("sha256");
  let byteCount = 0;

  async function* readContent(): AsyncIterable<Buffer> {
    // Destroying `output` would make the renderer's error hide that of the store.
    for await (const chunk of output.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      hash.update(chunk);
      byteCount += chunk.length;
      yield chunk;
    }
  }

  const [snapshotSequence] = await Promise.all([
    writeExport(context, request, output),
    storeContent(readContent()),
  ]).finally(() => output.destroy());
  return { sha256: hash.digest("hex"), byteCount, snapshotSequence };
}
