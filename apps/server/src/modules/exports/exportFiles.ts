import type { ExportFormat } from "@hazroom/domain/schemas/export";
import type { Job } from "../../infrastructure/jobs/job";
import { getRecord } from "../records/repository";

export type ExportReference = { studyId: string; exportId: string };

export const FILE_TYPES: Record<ExportFormat, { extension: string; mediaType: string }> = {
  pdf: { extension: "pdf", mediaType: "application/pdf" },
  xlsx: {
    extension: "xlsx",
    mediaType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  },
  bundle: { extension: "zip", mediaType: "application/zip" },
};

/** Each attempt appends a random id to this prefix, so two attempts never share a key. */
export function getExportKeyPrefix({ studyId, exportId }: ExportReference): string {
  return `studies/${studyId}/exports/${exportId}-`;
}

/** Deletes the files of an ended export that its record does not name. */
export const DELETE_EXPORT_FILES_JOB: Job<ExportReference> = {
  name: "delete_export_files",
  async run({ database, fileStorage }, reference) {
    const { fileKey } = await getRecord(database, "export", reference.studyId, reference.exportId);
    for (const key of await fileStorage.listKeys(getExportKeyPrefix(reference))) {
      if (key !== fileKey) await fileStorage.deleteFile(key);
    }
  },
};
