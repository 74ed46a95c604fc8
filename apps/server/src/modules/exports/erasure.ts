import type { Photo } from "@hazroom/domain/schemas/photo";
import { enqueueJob } from "../../infrastructure/jobs/job";
import { listRecords } from "../records/repository";
import type { StudyWrite } from "../write-path/writeStudy";
import { DELETE_EXPORT_FILES_JOB } from "./exportFiles";
import { listPhotoVersions } from "./repository";

/** Withdraws each stored export that holds the image of `photo`, and schedules its file's deletion. */
export async function eraseExportsContainingPhoto(write: StudyWrite, photo: Photo): Promise<void> {
  const photoVersions = await listPhotoVersions(write.transaction, photo);
  for (const previous of await listRecords(write.transaction, "export", photo.studyId)) {
    const exportedPhoto = photoVersions.find(
      ({ lastSequence }) => lastSequence <= (previous.snapshotSequence ?? 0),
    );
    if (previous.state !== "ready" || !exportedPhoto) continue;
    // A bundle holds withdrawn photos too; a workbook holds no image.
    const containsImage = { bundle: true, pdf: exportedPhoto.withdrawReason === null, xlsx: false };
    if (!containsImage[previous.format]) continue;

    write.append({
      recordType: "export",
      action: "export.erased",
      record: { ...previous, state: "failed", errorCode: "photo_redacted", fileKey: null },
      previous,
    });
    await enqueueJob(write.transaction, DELETE_EXPORT_FILES_JOB, {
      studyId: photo.studyId,
      exportId: previous.id,
    });
  }
}
