import { randomUUID } from "node:crypto";
import { createNotFoundError, DomainError } from "@hazroom/domain/errors";
import type { Export, ExportRecord, ExportRequest } from "@hazroom/domain/schemas/export";
import type { ServerContext } from "../../context";
import { enqueueJob } from "../../infrastructure/jobs/job";
import type { MemberActor } from "../access/actor";
import { loadEntitlement } from "../entitlements/service";
import { getRecord, listRecords } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import { RENDER_EXPORT_JOB } from "./renderJob";
import { findLinkedExport, type LinkedExport } from "./repository";
import { assertLinkValid, signLinkQuery, type SignedLinkQuery } from "./signedLinks";

function addLinks(context: ServerContext, member: MemberActor, record: ExportRecord): Export {
  if (record.state !== "ready") return { ...record, downloadUrl: null, viewerUrl: null };
  const baseUrl = `${context.settings.publicUrl}/exports/${record.id}`;
  const query = signLinkQuery(context, record.id, member.membershipId);
  return {
    ...record,
    downloadUrl: `${baseUrl}/file?${query}`,
    viewerUrl: record.format === "pdf" ? `${baseUrl}/viewer?${query}` : null,
  };
}

export function requestExport(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  request: ExportRequest,
): Promise<{ isReplay: boolean; record: Export }> {
  const { id = randomUUID(), format = "pdf", timeZone = "UTC" } = request;
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    if (await write.findReplay(request.id, ["export.requested"])) {
      return {
        isReplay: true,
        record: addLinks(
          context,
          member,
          await getRecord(write.transaction, "export", studyId, id),
        ),
      };
    }
    const entitlement = await loadEntitlement(context, write.transaction, member.workspaceId);
    if (!entitlement.canExport)
      throw new DomainError(
        "plan_required",
        `plan ${entitlement.effectivePlan} does not include exports`,
      );

    const record: ExportRecord = {
      id,
      studyId,
      lastSequence: 0,
      format,
      timeZone,
      state: "requested",
      fileKey: null,
      sha256: null,
      byteCount: null,
      snapshotSequence: null,
      errorCode: null,
      requestedBy: member.id,
      requestedByName: member.name,
      requestedAt: write.at,
    };
    // One queue per workspace: its exports run one at a time and cannot occupy every worker.
    await enqueueJob(
      write.transaction,
      RENDER_EXPORT_JOB,
      { studyId, exportId: id },
      { queueName: `exports:${member.workspaceId}` },
    );
    const storedRecord = write.append(
      { recordType: "export", action: "export.requested", record, previous: null },
      { eventId: id },
    );
    return { isReplay: false, record: addLinks(context, member, storedRecord) };
  });
}

export async function getExport(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  exportId: string,
): Promise<Export> {
  return addLinks(context, member, await getRecord(context.database, "export", studyId, exportId));
}

/** Newest first. */
export async function listExports(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
): Promise<Export[]> {
  return (await listRecords(context.database, "export", studyId))
    .sort((first, second) => second.requestedAt.localeCompare(first.requestedAt))
    .map((record) => addLinks(context, member, record));
}

export async function getLinkedExport(
  context: ServerContext,
  exportId: string,
  link: SignedLinkQuery,
): Promise<LinkedExport & { fileKey: string; sha256: string }> {
  assertLinkValid(context, exportId, link);
  const record = await findLinkedExport(context.database, exportId, link.membershipId);
  if (!record?.fileKey || !record.sha256) throw createNotFoundError("export", exportId);
  return { ...record, fileKey: record.fileKey, sha256: record.sha256 };
}
