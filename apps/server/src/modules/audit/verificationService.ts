import { randomUUID } from "node:crypto";
import { createIdConflictError, createNotFoundError } from "@hazroom/domain/errors";
import type { AuditVerification } from "@hazroom/domain/schemas/auditEvent";
import type { ServerContext } from "../../context";
import { enqueueJob } from "../../infrastructure/jobs/job";
import type { MemberActor } from "../access/actor";
import { VERIFY_STUDY_JOB } from "./jobs";
import { findVerification, insertVerification } from "./verificationRepository";

export function requestVerification(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  id: string = randomUUID(),
): Promise<{ verification: AuditVerification; isReplay: boolean }> {
  return context.database.transaction().execute(async (transaction) => {
    const request = { id, studyId, requestedBy: member.id };
    const requestedAt = context.now().toISOString();
    const verification = await insertVerification(transaction, { ...request, requestedAt });
    if (verification) {
      // One at a time per workspace, so that one customer cannot occupy every worker.
      const queueName = `verification:${member.workspaceId}`;
      await enqueueJob(
        transaction,
        VERIFY_STUDY_JOB,
        { verificationId: id, studyId },
        { queueName },
      );
      return { verification, isReplay: false };
    }
    const existing = await findVerification(transaction, id);
    if (existing?.studyId !== studyId || existing.requestedBy !== member.id) {
      throw createIdConflictError(id);
    }
    return { verification: existing, isReplay: true };
  });
}

export async function getVerification(
  context: ServerContext,
  id: string,
): Promise<AuditVerification> {
  const verification = await findVerification(context.database, id);
  if (!verification) throw createNotFoundError("audit_verification", id);
  return verification;
}
