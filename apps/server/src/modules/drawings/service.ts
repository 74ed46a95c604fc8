import { randomUUID } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { DomainError } from "@hazroom/domain/errors";
import type { Drawing } from "@hazroom/domain/schemas/suggestion";
import type { DrawingFields } from "@hazroom/domain/schemas/suggestionRequests";
import type { ServerContext } from "../../context";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import { runWorkerTask } from "../../infrastructure/workerTask";
import type { ApiKeyActor, MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { getRecord } from "../records/repository";
import { type StudyWrite, writeStudy } from "../write-path/writeStudy";
import type { ConvertedDrawing } from "./drawingImage";

export async function addDrawing(
  context: ServerContext,
  actor: MemberActor | ApiKeyActor,
  studyId: string,
  { id, reference, revision, title, page }: DrawingFields,
  file: FileHandle,
): Promise<{ record: Drawing; isReplay: boolean }> {
  /** Returns the drawing of an earlier request with this `id`, or checks that one may be added. */
  const findReplayOrAuthorize = async (write: StudyWrite): Promise<Drawing | null> => {
    const replay = await write.findReplay(id, ["drawing.added"]);
    if (replay) return getRecord(write.transaction, "drawing", studyId, replay.targetId);
    if (actor.type === "user") {
      await assertStudyPermission(write.transaction, actor, write.study, "drawing.add");
    }
    write.assertActive();
    return null;
  };

  // Conversion takes seconds, so the log is locked before and after it, and not during it.
  const earlierDrawing = await writeStudy(context, { studyId, actor }, findReplayOrAuthorize);
  const { bytes, ...image } = await convertInWorker(file, page === undefined ? null : Number(page));
  const extension = image.mediaType === "image/png" ? "png" : "jpg";
  const storageKey = `studies/${studyId}/drawings/${image.sha256}.${extension}`;
  if (earlierDrawing === null) await context.fileStorage.writeFile(storageKey, bytes);

  return writeStudy(context, { studyId, actor }, async (write) => {
    const replayedDrawing = await findReplayOrAuthorize(write);
    if (replayedDrawing?.sha256 === image.sha256)
      return { record: replayedDrawing, isReplay: true };
    if (replayedDrawing) throw new DomainError("id_conflict", `id ${id} belongs to another file`);

    const drawing: Drawing = {
      id: id ?? randomUUID(),
      studyId,
      lastSequence: 0,
      reference,
      revision,
      title: title ?? null,
      storageKey,
      ...image,
      createdAt: write.at,
    };
    const record = write.append(
      { recordType: "drawing", action: "drawing.added", record: drawing, previous: null },
      { eventId: id },
    );
    return { record, isReplay: false };
  });
}

export function getDrawing(context: ServerContext, studyId: string, id: string): Promise<Drawing> {
  return getRecord(context.database, "drawing", studyId, id);
}

function convertInWorker(file: FileHandle, pageNumber: number | null): Promise<ConvertedDrawing> {
  return runWorkerTask({
    entry: resolveWorkerEntry(import.meta.url, "convertDrawing.worker"),
    profile: "parser",
    input: { pageNumber },
    file,
    limitError: new DomainError("invalid_image", "file needs too much memory or time to render"),
  });
}
