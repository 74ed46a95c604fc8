import { randomUUID } from "node:crypto";
import {
  type Checkpoint,
  getLogOrigin,
  parseCheckpoint,
  tryOpenCheckpoint,
} from "@hazroom/audit-log/checkpoint";
import { AuditLogError } from "@hazroom/audit-log/errors";
import { removeOtherSignatures } from "@hazroom/audit-log/note";
import { verifyConsistencyProof } from "@hazroom/audit-log/proof";
import { createValidationError } from "@hazroom/domain/errors";
import type { Discrepancy } from "@hazroom/domain/schemas/audit";
import type { DiscrepancyRequest } from "@hazroom/domain/schemas/auditEvent";
import type { ServerContext } from "../../context";
import { nodeCrypto } from "../../infrastructure/auditCrypto";
import type { MemberActor } from "../access/actor";
import { getRecord, listRecords } from "../records/repository";
import { getConsistencyProof, getLogHead } from "../write-path/logRepository";
import { type StudyWrite, writeStudy } from "../write-path/writeStudy";

async function isPrefixOfLog(write: StudyWrite, checkpoint: Checkpoint): Promise<boolean> {
  const { transaction, study } = write;
  const head = parseCheckpoint((await getLogHead(transaction, study.id)).checkpoint);
  const proof = await getConsistencyProof(
    transaction,
    study.id,
    checkpoint.treeSize,
    head.treeSize,
  );
  return proof !== null && verifyConsistencyProof(checkpoint, head, proof, nodeCrypto);
}

/** Records a checkpoint that this server signed and that its log now contradicts, once. */
export function reportDiscrepancy(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  request: DiscrepancyRequest,
): Promise<{ discrepancy: Discrepancy; isReplay: boolean }> {
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    const { transaction } = write;
    const replay = await write.findReplay(request.id, ["discrepancy.reported"]);
    if (replay) {
      const discrepancy = await getRecord(transaction, "discrepancy", studyId, replay.targetId);
      return { discrepancy, isReplay: true };
    }

    const origin = getLogOrigin("study", studyId);
    const { verifierKeys } = context.auditKeys;
    const reported = tryOpenCheckpoint(request.checkpoint, origin, verifierKeys, nodeCrypto);
    if (reported instanceof AuditLogError) {
      throw createValidationError({ path: "checkpoint", message: reported.message });
    }
    // Ed25519 is deterministic, so a checkpoint with its one signature has one text.
    const checkpoint = removeOtherSignatures(request.checkpoint, reported.verifierKey);
    const discrepancies = await listRecords(transaction, "discrepancy", studyId);
    const existing = discrepancies.find((discrepancy) => discrepancy.checkpoint === checkpoint);
    if (existing) return { discrepancy: existing, isReplay: true };
    if (await isPrefixOfLog(write, reported)) {
      throw createValidationError({ path: "checkpoint", message: "is consistent with the log" });
    }

    const record: Discrepancy = {
      id: request.id ?? randomUUID(),
      studyId,
      lastSequence: 0,
      checkpoint,
      reportedBy: member.id,
      reportedByName: member.name,
      reportedAt: write.at,
    };
    const discrepancy = write.append(
      { recordType: "discrepancy", action: "discrepancy.reported", record, previous: null },
      { eventId: record.id },
    );
    return { discrepancy, isReplay: false };
  });
}
