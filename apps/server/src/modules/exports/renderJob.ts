import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { ExportRecord } from "@hazroom/domain/schemas/export";
import type { ServerContext } from "../../context";
import { enqueueJob, type Job } from "../../infrastructure/jobs/job";
import { getRecord } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import {
  DELETE_EXPORT_FILES_JOB,
  FILE_TYPES,
  getExportKeyPrefix,
  type ExportReference,
} from "./exportFiles";
import type { RenderedFile } from "./renderExport";
import { renderInChildProcess } from "./renderProcess";
import { hasRedactionAfter } from "./repository";

/** After this many attempts the export fails. The job retries until that failure is recorded. */
const MAX_RENDER_ATTEMPTS = 4;

type StoredFile = RenderedFile & { fileKey: string };

async function renderToStorage(
  context: ServerContext,
  record: ExportRecord,
  signal: AbortSignal,
): Promise<StoredFile> {
  const directory = await mkdtemp(path.join(tmpdir(), "hazroom-export-"));
  try {
    const outputPath = path.join(directory, "export");
    const file = await renderInChildProcess(
      { settings: context.settings, request: record, outputPath },
      signal,
    );
    const fileKey = `${getExportKeyPrefix({ studyId: record.studyId, exportId: record.id })}${file.sha256}.${FILE_TYPES[record.format].extension}`;
    await context.fileStorage.writeFile(fileKey, { path: outputPath });
    return { ...file, fileKey };
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Records the export as ready, or as failed when `file` is null, under its requester. */
function endExport(
  context: ServerContext,
  { id, studyId, requestedBy, requestedByName }: ExportRecord,
  file: StoredFile | null,
): Promise<void> {
  const actor = { type: "user", id: requestedBy, name: requestedByName } as const;
  return writeStudy(context, { studyId, actor }, async (write) => {
    await enqueueJob(write.transaction, DELETE_EXPORT_FILES_JOB, { studyId, exportId: id });
    const previous = await getRecord(write.transaction, "export", studyId, id);
    if (previous.state !== "requested") return;
    if (!file) {
      write.append({
        recordType: "export",
        action: "export.failed",
        record: { ...previous, state: "failed", errorCode: "render_failed" },
        previous,
      });
      return;
    }
    if (await hasRedactionAfter(write.transaction, studyId, file.snapshotSequence)) {
      throw new Error(`A photo was redacted after snapshotSequence ${file.snapshotSequence}`);
    }
    write.append({
      recordType: "export",
      action: "export.completed",
      record: { ...previous, ...file, state: "ready" },
      previous,
    });
  });
}

export const RENDER_EXPORT_JOB: Job<ExportReference> = {
  name: "render_export",
  async run(context, { studyId, exportId }, { attemptCount, signal }) {
    const record = await getRecord(context.database, "export", studyId, exportId);
    if (record.state !== "requested") return;
    if (attemptCount > MAX_RENDER_ATTEMPTS) return endExport(context, record, null);
    try {
      await endExport(context, record, await renderToStorage(context, record, signal));
    } catch (error) {
      if (attemptCount < MAX_RENDER_ATTEMPTS) throw error;
      context.logger.error({ err: error, exportId }, "export failed");
      await endExport(context, record, null);
    }
  },
};
