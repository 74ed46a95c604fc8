import { randomBytes, randomUUID } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { createIdConflictError, DomainError } from "@hazroom/domain/errors";
import type { Photo, RedactPhotoBody, UploadPhotoBody } from "@hazroom/domain/schemas/photo";
import type { ServerContext } from "../../context";
import { enqueueJob } from "../../infrastructure/jobs/job";
import type { MemberActor } from "../access/actor";
import { eraseExportsContainingPhoto } from "../exports/erasure";
import { findRecord, getRecord } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import { ERASE_PHOTO_JOB, erasePhotoFiles } from "./jobs";
import { deletePhotoFiles, storePhotoFiles } from "./photoFiles";
import { getPhotoKey } from "./storageKeys";

type UploadResult = { photo: Photo; isReplay: boolean };

function resolveReplay(photo: Photo, member: MemberActor, sha256: string): UploadResult {
  if (photo.takenBy !== member.id || photo.sha256 !== sha256) {
    throw createIdConflictError(photo.id);
  }
  return { photo, isReplay: true };
}

function commitPhoto(
  context: ServerContext,
  member: MemberActor,
  record: Photo,
): Promise<UploadResult> {
  const { id, studyId, sha256 } = record;
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    if (await write.findReplay(id, ["photo.uploaded"])) {
      const photo = await getRecord(write.transaction, "photo", studyId, id);
      return resolveReplay(photo, member, sha256);
    }
    // The capture time of a library photo is not the time at which it was added on the device.
    const isFileTime = record.captureSource === "library" && record.isCaptureTimeKnown;
    const photo = write.append(
      { recordType: "photo", action: "photo.uploaded", record, previous: null },
      { eventId: id, occurredAt: isFileTime ? undefined : record.takenAt },
    );
    return { photo, isReplay: false };
  });
}

export async function uploadPhoto(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  fields: UploadPhotoBody,
  file: FileHandle,
): Promise<UploadResult> {
  const { fileStorage } = context;
  const { id = randomUUID(), sha256 } = fields;
  // A replay stores nothing, so it cannot be refused and cannot bring back a redacted image.
  const existingPhoto = await findRecord(context.database, "photo", studyId, id);
  if (existingPhoto !== null) return resolveReplay(existingPhoto, member, sha256);

  const storageKey = getPhotoKey(studyId, id, randomBytes(8).toString("hex"));
  const image = await storePhotoFiles(fileStorage, storageKey, file, sha256);
  const deleteFiles = (): Promise<void> => deletePhotoFiles(fileStorage, storageKey);

  const result = await commitPhoto(context, member, {
    id,
    studyId,
    lastSequence: 0,
    number: null,
    storageKey,
    uploadState: "uploaded",
    sha256,
    ...image,
    caption: fields.caption ?? null,
    node: fields.node ?? null,
    equipmentTag: fields.equipmentTag ?? null,
    captureSource: fields.captureSource ?? "library",
    isCaptureTimeKnown: fields.isCaptureTimeKnown !== "false",
    takenBy: member.id,
    takenByName: member.name,
    takenAt: fields.takenAt,
    withdrawReason: null,
    redactReason: null,
  }).catch(async (error: unknown) => {
    // After a lost connection the transaction may have committed, so the files have to stay.
    if (error instanceof DomainError && error.code !== "unavailable") await deleteFiles();
    throw error;
  });
  if (result.isReplay) await deleteFiles();
  return result;
}

/** A withdrawn photo stays readable, because the trail still refers to it. */
export async function getReadablePhoto(
  context: ServerContext,
  studyId: string,
  photoId: string,
): Promise<Photo> {
  const photo = await getRecord(context.database, "photo", studyId, photoId);
  if (photo.redactReason !== null) {
    throw new DomainError("not_found", `photo ${photoId} has been redacted`);
  }
  return photo;
}

/** Redacting a photo a second time changes nothing and keeps the first reason. */
export async function redactPhoto(
  context: ServerContext,
  member: MemberActor,
  target: { studyId: string; photoId: string },
  { id = randomUUID(), reason }: RedactPhotoBody,
): Promise<Photo> {
  const { studyId, photoId } = target;
  const photo = await writeStudy(context, { studyId, actor: member }, async (write) => {
    const replay = await write.findReplay(id, ["photo.redacted"]);
    if (replay && replay.targetId !== photoId) throw createIdConflictError(id);
    const previous = await getRecord(write.transaction, "photo", studyId, photoId);
    if (previous.redactReason !== null) return previous;

    const record = write.append(
      {
        recordType: "photo",
        action: "photo.redacted",
        record: { ...previous, redactReason: reason },
        previous,
        reason,
      },
      { eventId: id },
    );
    await eraseExportsContainingPhoto(write, record);
    await enqueueJob(write.transaction, ERASE_PHOTO_JOB, target);
    return record;
  });

  await erasePhotoFiles(context, target).catch((error: unknown) => {
    context.logger.warn({ err: error, photoId }, "Photo erasure is left to its job");
  });
  return photo;
}
