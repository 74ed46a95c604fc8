import { v4 as generateId } from "uuid";
import type { ErrorBody } from "../src/errors";
import { applyMutation, type MutationOutcome } from "../src/mutations/applyMutation";
import { createStudyLookup, type Member, type MutationChange } from "../src/mutations/studyLookup";
import { getAttendanceId, getExpectedRegister } from "../src/register";
import type { StudySnapshot } from "../src/schemas/changes";
import type { MutationData, MutationInput } from "../src/schemas/mutation";
import type { Photo } from "../src/schemas/photo";
import type { ParkedQuestion } from "../src/schemas/question";
import type { Recommendation } from "../src/schemas/recommendation";
import type { Attendance, AttendanceRole, Session } from "../src/schemas/session";

export function createMember(displayName: string, fields: Partial<Member> = {}): Member {
  return {
    userId: generateId(),
    displayName,
    role: "member",
    isEngineer: false,
    active: true,
    company: null,
    discipline: null,
    ...fields,
  };
}

export const ADMIN = createMember("Ines Moreau", { role: "admin" });
export const CHAIR = createMember("Amara Okonkwo", { isEngineer: true });
export const ENGINEER = createMember("Priya Raman", {
  isEngineer: true,
  company: "Northmere",
  discipline: "Process",
});
export const MEMBER = createMember("Hannah Weiss");
export const INACTIVE_MEMBER = createMember("Kenji Arata", { active: false });

/** A study in memory, changed by the real rules. `CHAIR` created it and is the default actor. */
export class TestStudy {
  members = [ADMIN, CHAIR, ENGINEER, MEMBER, INACTIVE_MEMBER];
  deviceTime = "2027-03-11T09:02:00.000Z";
  snapshot: StudySnapshot = {
    sequence: 1,
    study: {
      id: generateId(),
      workspaceId: generateId(),
      lastSequence: 1,
      title: "Condensate stabiliser revamp",
      facility: null,
      nodes: ["Feed drum", "Storage"],
      scope: null,
      status: "active",
      chairId: CHAIR.userId,
      chairName: CHAIR.displayName,
      createdBy: CHAIR.userId,
      createdByName: CHAIR.displayName,
      createdAt: "2027-02-01T08:00:00.000Z",
    },
    sessions: [],
    attendances: [],
    questions: [],
    suggestions: [],
    drawings: [],
    recommendations: [],
    photos: [],
    comments: [],
    signOffs: [],
    discrepancies: [],
  };

  sendMutation(input: MutationInput, actor = CHAIR): MutationOutcome {
    const lookup = createStudyLookup(this.snapshot, this.members);
    const mutation = { ...input, id: generateId(), occurredAt: this.deviceTime };
    const outcome = applyMutation(lookup, actor, mutation);
    if (outcome.status === "applied") lookup.addChanges(outcome.changes);
    this.snapshot = { ...this.snapshot, ...lookup.getChangedCollections() };
    return outcome;
  }

  /** Throws unless `input` is applied. */
  applyMutation(input: MutationInput, actor = CHAIR): MutationChange {
    const outcome = this.sendMutation(input, actor);
    if (outcome.status === "rejected") throw new Error(outcome.error.message);
    return outcome.changes[0]!;
  }

  /** Returns null if `input` is applied. */
  getRejection(input: MutationInput, actor = CHAIR): ErrorBody | null {
    const outcome = this.sendMutation(input, actor);
    return outcome.status === "rejected" ? outcome.error : null;
  }

  startSession(date = "2027-03-11"): Session {
    const data = { sessionId: generateId(), date };
    return this.applyMutation({ type: "session.start", data }).record as Session;
  }

  /** A mark from a device that shows the current register. A string `attendee` is a guest's name. */
  createMark(
    session: Session,
    attendee: Member | string,
    role: AttendanceRole | null,
    fields: Partial<MutationData<"attendance.mark">> = {},
  ): MutationInput<"attendance.mark"> {
    const identity =
      typeof attendee === "string" ? { guestName: attendee } : { userId: attendee.userId };
    const attendanceId =
      fields.attendanceId ?? getAttendanceId(session.id, { ...identity, company: fields.company });
    const current = this.snapshot.attendances.find(({ id }) => id === attendanceId);
    const expectedValues = current ? { present: current.present, role: current.role } : null;
    const sessionId = session.id;
    return {
      type: "attendance.mark",
      data: {
        attendanceId,
        sessionId,
        ...identity,
        present: true,
        role,
        expectedValues,
        ...fields,
      },
    };
  }

  markAttendance(...parameters: Parameters<TestStudy["createMark"]>): Attendance {
    return this.applyMutation(this.createMark(...parameters)).record as Attendance;
  }

  listRegister(session: Session): Attendance[] {
    return this.snapshot.attendances.filter(({ sessionId }) => sessionId === session.id);
  }

  createClose(
    session: Session,
    fields: Partial<MutationData<"session.close">> = {},
  ): MutationInput {
    const expectedRegister = getExpectedRegister(this.listRegister(session));
    return { type: "session.close", data: { sessionId: session.id, expectedRegister, ...fields } };
  }

  cancelSession(session: Session): MutationChange {
    const data = { sessionId: session.id, reason: "Started by mistake" };
    return this.applyMutation({ type: "session.cancel", data });
  }

  parkQuestion(fields: Partial<MutationData<"question.park">> = {}, actor = CHAIR): ParkedQuestion {
    const data = {
      questionId: generateId(),
      text: "What is the shut-off head of P-101B?",
      raisedByName: "Ruth Adeyemi",
      ...fields,
    };
    return this.applyMutation({ type: "question.park", data }, actor).record as ParkedQuestion;
  }

  addRecommendation(fields: Partial<MutationData<"recommendation.add">> = {}): Recommendation {
    const data = { recommendationId: generateId(), text: "Verify PSV-204 sizing", ...fields };
    return this.applyMutation({ type: "recommendation.add", data }).record as Recommendation;
  }

  addPhoto(fields: Partial<Photo> = {}): Photo {
    const photo: Photo = {
      id: generateId(),
      studyId: this.snapshot.study.id,
      lastSequence: 2,
      number: this.snapshot.photos.length + 1,
      storageKey: "photo.jpg",
      uploadState: "uploaded",
      sha256: "0".repeat(64),
      thumbnailSha256: "1".repeat(64),
      width: 2048,
      height: 1536,
      byteCount: 1000,
      caption: null,
      node: null,
      equipmentTag: null,
      captureSource: "camera",
      isCaptureTimeKnown: true,
      takenBy: MEMBER.userId,
      takenByName: MEMBER.displayName,
      takenAt: this.deviceTime,
      withdrawReason: null,
      redactReason: null,
      ...fields,
    };
    this.snapshot = { ...this.snapshot, photos: [...this.snapshot.photos, photo] };
    return photo;
  }
}
