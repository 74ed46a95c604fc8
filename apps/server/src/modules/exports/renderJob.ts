import { randomUUID } from "node:crypto";
import { DomainError } from "@hazroom/domain/errors";
import type { ExportRecord } from "@hazroom/domain/schemas/export";
import type { ServerContext } from "../../context";
import { isDatabaseUnavailable } from "../../database/errors";
import { enqueueJob, type Job } from "../../infrastructure/jobs/job";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import { runWorkerTask } from "../../infrastructure/workerTask";
import { getRecord } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import {
  DELETE_EXPORT_FILES_JOB,
  FILE_TYPES,
  getExportKeyPrefix,
  type ExportReference,
} from "./exportFiles";
import type { RenderedFile } from "./renderExport";
import { hasRedactionAfter } from "./repository";

/** From this attempt on, an error other than an interruption makes the export fail. */
const MAX_RENDER_ATTEMPTS = 4;
/** Outlasts about ten minutes of outages and kills. The job then retries to record the failure. */
const MAX_INTERRUPTED_ATTEMPTS = 22;

type StoredFile = RenderedFile & { fileKey: string };

async function renderToStorage(
  context: ServerContext,
  record: ExportRecord,
  signal: AbortSignal,
): Promise<StoredFile> {
  const keyPrefix = getExportKeyPrefix({ studyId: record.studyId, exportId: record.id });
  const fileKey = `${keyPrefix}${randomUUID()}.${FILE_TYPES[record.format].extension}`;
  const file = await runWorkerTask<RenderedFile>({
    entry: resolveWorkerEntry(import.meta.url, "renderExport.worker"),
    profile: "renderer",
    input: { settings: context.settings, request: record, fileKey },
    signal,
  });
  return { ...file, fileKey };
}

function isOutage(error: Error): boolean {
  return error instanceof DomainError ? error.code === "unavailable" : isDatabaseUnavailable(error);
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
  maxAttempts: 35,
  shortDelayAttempts: MAX_INTERRUPTED_ATTEMPTS,
  async run(context, { studyId, exportId }, { attemptCount, signal }) {
    const record = await getRecord(context.database, "export", studyId, exportId);
    if (record.state !== "requested") return;
    if (attemptCount > MAX_INTERRUPTED_ATTEMPTS) return endExport(context, record, null);
    try {
      await endExport(context, record, await renderToStorage(context, record, signal));
    } catch (error) {
      const isInterrupted = signal.aborted || isOutage(error as Error);
      if (isInterrupted || attemptCount < MAX_RENDER_ATTEMPTS) throw error;
      context.logger.error({ err: error, exportId }, "export failed");
      await endExport(context, record, null);
    }
  },
};
