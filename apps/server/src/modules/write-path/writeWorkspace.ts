import { createIdConflictError, createNotFoundError, DomainError } from "@hazroom/domain/errors";
import type { WorkspaceRecordType } from "@hazroom/domain/recordChange";
import type { ServerContext } from "../../context";
import type { Actor, MemberActor } from "../access/actor";
import { findRecordAccess } from "../access/repository";
import { createMissingHeadError, insertEmptyLogHead, lockWorkspaceHead } from "./logRepository";
import { LogWriter, type WriteScope } from "./LogWriter";
import { runWrite } from "./runWrite";

class WorkspaceWriter extends LogWriter<WorkspaceRecordType> {
  /** Rows are written in order, since one change may release a unique value that the next takes. */
  protected readonly eventsPerStatement = 1;

  async notifyMembers(): Promise<void> {
    if (this.pendingEvents.length === 0) return;
    const { realtime } = this.context;
    for (const { recordType, record } of this.pendingEvents) {
      if (recordType === "membership") await realtime.revalidateUser(record.userId as string);
    }
    realtime.emitWorkspaceChanged(this.head.id);
  }
}

export type WorkspaceWrite = WorkspaceWriter;

/** `isNew` creates the log unless it exists, in which case `findReplay` tells why it does. */
type WorkspaceWriteOptions = { workspaceId: string; actor: Actor | MemberActor; isNew?: boolean };

/** Access was checked before the lock was taken, and the previous writer may have changed it. */
async function assertAccessUnchanged(scope: WriteScope, member: MemberActor): Promise<void> {
  const { workspaceId } = member;
  const access = await findRecordAccess(scope.transaction, "workspace", workspaceId, member.id);
  if (!access?.membershipId) {
    throw createNotFoundError("workspace", workspaceId);
  }
  if (member.role === "admin" && access.role !== "admin") {
    throw new DomainError("forbidden", `user ${member.id} is no longer an admin`);
  }
}

/** Locks and verifies a workspace's log. Lock several in the order of their ids. */
export async function openWorkspaceLog(
  scope: WriteScope,
  { workspaceId, actor, isNew = false }: WorkspaceWriteOptions,
): Promise<WorkspaceWrite> {
  const { context, transaction } = scope;
  if (isNew) {
    const owner = { workspaceId, studyId: null };
    const newHead = await insertEmptyLogHead(transaction, owner, context.now().toISOString());
    if (newHead) return new WorkspaceWriter(scope, newHead, actor, true);
  }

  const head = await lockWorkspaceHead(transaction, workspaceId);
  if (!head && isNew) throw createIdConflictError(workspaceId);
  if (!head) throw createMissingHeadError(workspaceId);
  if ("membershipId" in actor) await assertAccessUnchanged(scope, actor);
  return new WorkspaceWriter(scope, head, actor, false);
}

export function writeWorkspace<Result>(
  context: ServerContext,
  options: WorkspaceWriteOptions,
  write: (writer: WorkspaceWrite) => Promise<Result> | Result,
): Promise<Result> {
  return runWrite(context, async (scope) => write(await openWorkspaceLog(scope, options)));
}
