import { createIdConflictError, createNotFoundError, DomainError } from "@hazroom/domain/errors";
import {
  ACTIONS_BY_RECORD_TYPE,
  type AuditAction,
  type RecordByType,
  type RecordChange,
  type StudyRecordType,
} from "@hazroom/domain/recordChange";
import type { Study } from "@hazroom/domain/schemas/study";
import type { ServerContext } from "../../context";
import type { LogHead } from "../../database/tables";
import type { Actor, MemberActor } from "../access/actor";
import type { IdUses } from "./idUseRepository";
import { insertEmptyLogHead, lockStudyHead } from "./logRepository";
import { LogWriter, type AppendOptions, type WriteScope } from "./LogWriter";
import { runWrite } from "./runWrite";
import { runInStudyQueue } from "./studyQueue";

const ACTIONS_ALLOWED_WHEN_ARCHIVED: readonly AuditAction[] = [
  "study.restored",
  "photo.redacted",
  "discrepancy.reported",
  ...ACTIONS_BY_RECORD_TYPE.export,
];

class StudyWriter extends LogWriter<StudyRecordType> {
  /** Small enough that hashing one statement's events does not delay other requests. */
  protected readonly eventsPerStatement = 125;

  /** `study` is the study as it was when its log was locked. */
  constructor(
    scope: WriteScope,
    head: LogHead,
    actor: Actor,
    readonly study: Study,
    isNewLog: boolean,
  ) {
    super(scope, head, actor, isNewLog);
  }

  assertActive(): void {
    if (this.study.status === "archived") {
      throw new DomainError("study_archived", `study ${this.study.id} is archived`);
    }
  }

  override append<Change extends RecordChange<StudyRecordType>>(
    change: Change,
    options?: AppendOptions,
  ): RecordByType[Change["recordType"]] {
    if (!ACTIONS_ALLOWED_WHEN_ARCHIVED.includes(change.action)) this.assertActive();
    return super.append(change, options);
  }

  notifyMembers(): void {
    if (this.pendingEvents.length === 0) return;
    const { id: studyId, workspaceId } = this.study;
    this.context.realtime.emitStudyChanged(workspaceId, { studyId, sequence: this.sequence });
  }
}

export type StudyWrite = StudyWriter;

/**
 * Locks and verifies a study's log, and runs `write` in that transaction. Passing `ids` here saves
 * the round trip of a separate `findIdUses`.
 */
export function writeStudy<Result>(
  context: ServerContext,
  { studyId, actor, ids = [] }: { studyId: string; actor: Actor | MemberActor; ids?: string[] },
  write: (writer: StudyWrite, idUses: IdUses) => Promise<Result> | Result,
): Promise<Result> {
  async function lockAndWrite(scope: WriteScope): Promise<Result> {
    // Access was checked before the request's body arrived, which for an upload can be minutes ago.
    const membershipId = "membershipId" in actor ? actor.membershipId : null;
    const locked = await lockStudyHead(scope.transaction, studyId, membershipId, ids);
    if (membershipId !== null && !locked.isMembershipActive) {
      throw createNotFoundError("study", studyId);
    }
    return write(new StudyWriter(scope, locked.head, actor, locked.study, false), locked.idUses);
  }
  return runInStudyQueue(studyId, () => runWrite(context, lockAndWrite));
}

/** Stores a new study, whose log starts with a creation event that has the study's id. */
export async function createStudyLog(
  scope: WriteScope,
  actor: Actor,
  study: Study,
): Promise<Study> {
  const owner = { workspaceId: study.workspaceId, studyId: study.id };
  const head = await insertEmptyLogHead(scope.transaction, owner, study.createdAt);
  if (!head) throw createIdConflictError(study.id);
  return new StudyWriter(scope, head, actor, study, true).append(
    { recordType: "study", action: "study.created", record: study, previous: null },
    { eventId: study.id },
  );
}
