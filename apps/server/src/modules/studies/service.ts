import { randomUUID } from "node:crypto";
import { createIdConflictError, DomainError } from "@hazroom/domain/errors";
import { canCreateStudy } from "@hazroom/domain/plans";
import type { CreateStudyRequest, Study, StudySummary } from "@hazroom/domain/schemas/study";
import type { ServerContext } from "../../context";
import { shareReads } from "../../database/batchedRead";
import type { Transaction } from "../../database/connection";
import type { MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { loadEntitlement } from "../entitlements/service";
import { findRecord } from "../records/repository";
import { findIdUses } from "../write-path/idUseRepository";
import { runWrite } from "../write-path/runWrite";
import { createStudyLog, writeStudy } from "../write-path/writeStudy";
import { openWorkspaceLog } from "../write-path/writeWorkspace";
import { listStudySummaries } from "./repository";

const readSharedSummaries = shareReads(listStudySummaries);

export function listStudies(context: ServerContext, workspaceId: string): Promise<StudySummary[]> {
  return readSharedSummaries(context.database, workspaceId);
}

/** Returns the study that an earlier request of `member` created with `id`, or null if it is unused. */
async function findCreatedStudy(
  transaction: Transaction,
  member: MemberActor,
  id: string,
): Promise<Study | null> {
  const { events, recordIds } = await findIdUses(transaction, [id]);
  if (events.length === 0 && recordIds.length === 0) return null;
  const study = await findRecord(transaction, "study", id, id);
  if (study?.workspaceId === member.workspaceId && study.createdBy === member.id) return study;
  throw createIdConflictError(id);
}

/** The lock of the workspace's log makes the study limit hold under concurrent requests. */
export function createStudy(
  context: ServerContext,
  member: MemberActor,
  request: CreateStudyRequest,
): Promise<{ study: Study; isReplay: boolean }> {
  const { workspaceId } = member;
  const id = request.id ?? randomUUID();

  return runWrite(context, async (scope) => {
    const workspaceLog = await openWorkspaceLog(scope, { workspaceId, actor: member });
    const createdStudy = await findCreatedStudy(scope.transaction, member, id);
    if (createdStudy) return { study: createdStudy, isReplay: true };

    const entitlement = await loadEntitlement(context, scope.transaction, workspaceId);
    if (!canCreateStudy(entitlement)) {
      const { studyCount, studyLimit, subscriptionStatus } = entitlement;
      const message = `no study can be added at studyCount ${studyCount}, studyLimit ${studyLimit} and subscriptionStatus ${subscriptionStatus}`;
      throw new DomainError("study_limit_reached", message, { studyCount, studyLimit });
    }

    const study = await createStudyLog(scope, member, {
      id,
      workspaceId,
      lastSequence: 0,
      title: request.title,
      facility: request.facility ?? null,
      nodes: [...new Set(request.nodes)],
      scope: request.scope ?? null,
      status: "active",
      chairId: member.id,
      chairName: member.name,
      createdBy: member.id,
      createdByName: member.name,
      createdAt: workspaceLog.at,
    });
    workspaceLog.append({
      recordType: "study_registration",
      action: "study.registered",
      record: study,
      previous: null,
    });
    return { study, isReplay: false };
  });
}

/** Archives or restores a study. Repeating the request appends no event. */
export function setStudyStatus(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  status: Study["status"],
): Promise<Study> {
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    const { study } = write;
    await assertStudyPermission(write.transaction, member, study, "study.archive");
    if (study.status === status) return study;
    return write.append({
      recordType: "study",
      action: status === "archived" ? "study.archived" : "study.restored",
      record: { ...study, status },
      previous: study,
    });
  });
}
