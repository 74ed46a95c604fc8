import { randomUUID } from "node:crypto";
import { DomainError } from "@hazroom/domain/errors";
import { getCalendarDate } from "@hazroom/domain/lateness";
import { listReadinessItems } from "@hazroom/domain/readiness";
import type { SignOff } from "@hazroom/domain/schemas/audit";
import type { SignOffRequest } from "@hazroom/domain/schemas/auditEvent";
import type { ServerContext } from "../../context";
import type { MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { countChangesAfter } from "../audit/eventRepository";
import { getRecord, loadStudySnapshot } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";

const MILLISECONDS_PER_MINUTE = 60_000;

/** Signs off the study as it was at `signedSequence`, provided that it is still so. */
export function signOffStudy(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  { id, statement, signedSequence, utcOffsetMinutes = 0 }: SignOffRequest,
): Promise<{ signOff: SignOff; isReplay: boolean }> {
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    const { transaction, sequence } = write;
    const replay = await write.findReplay(id, ["sign_off.recorded"]);
    if (replay) {
      const signOff = await getRecord(transaction, "sign_off", studyId, replay.targetId);
      return { signOff, isReplay: true };
    }
    await assertStudyPermission(transaction, member, write.study, "study.sign_off");
    write.assertActive();
    const changeCount = await countChangesAfter(transaction, studyId, signedSequence);
    if (changeCount > 0 || signedSequence > sequence) {
      const message = `study at sequence ${sequence} differs from signedSequence ${signedSequence}`;
      throw new DomainError("study_changed", message, { sequence, changeCount });
    }

    const localTime = new Date(Date.parse(write.at) + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
    const snapshot = await loadStudySnapshot(transaction, studyId);
    const record: SignOff = {
      id: id ?? randomUUID(),
      studyId,
      lastSequence: 0,
      statement,
      signedSequence,
      openItems: listReadinessItems(snapshot, getCalendarDate(localTime, "UTC")),
      signedBy: member.id,
      signedByName: member.name,
      signedAt: write.at,
    };
    const signOff = write.append(
      { recordType: "sign_off", action: "sign_off.recorded", record, previous: null },
      { eventId: record.id },
    );
    return { signOff, isReplay: false };
  });
}
