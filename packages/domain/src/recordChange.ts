import type { Discrepancy, SignOff } from "./schemas/audit";
import type { StudyCollections } from "./schemas/changes";
import type { Comment } from "./schemas/comment";
import type { ExportRecord } from "./schemas/export";
import type { Photo } from "./schemas/photo";
import type { ParkedQuestion } from "./schemas/question";
import type { Recommendation } from "./schemas/recommendation";
import type { Attendance, Session } from "./schemas/session";
import type { Study } from "./schemas/study";
import type { Drawing, Suggestion } from "./schemas/suggestion";
import type { ApiKey, InvitationRecord, MembershipRecord, Workspace } from "./schemas/workspace";

/** The records of a study's log, by the `recordType` of their events. */
export type StudyRecordByType = {
  study: Study;
  session: Session;
  attendance: Attendance;
  question: ParkedQuestion;
  suggestion: Suggestion;
  drawing: Drawing;
  recommendation: Recommendation;
  photo: Photo;
  comment: Comment;
  sign_off: SignOff;
  discrepancy: Discrepancy;
  export: ExportRecord;
};

/** The immutable fields of a study, which its workspace's log holds. */
export type StudyRegistration = Pick<Study, "id" | "workspaceId" | "createdBy" | "createdAt">;

/** The records of a workspace's log, by the `recordType` of their events. */
export type WorkspaceRecordByType = {
  workspace: Workspace;
  membership: MembershipRecord;
  invitation: InvitationRecord;
  api_key: ApiKey;
  study_registration: StudyRegistration;
};

export type RecordByType = StudyRecordByType & WorkspaceRecordByType;
export type RecordType = keyof RecordByType;
export type StudyRecordType = keyof StudyRecordByType;
export type WorkspaceRecordType = keyof WorkspaceRecordByType;

/** The collections that a device holds, with the type of their records. */
export const RECORD_TYPE_BY_COLLECTION = {
  sessions: "session",
  attendances: "attendance",
  questions: "question",
  suggestions: "suggestion",
  drawings: "drawing",
  recommendations: "recommendation",
  photos: "photo",
  comments: "comment",
  signOffs: "sign_off",
  discrepancies: "discrepancy",
} as const satisfies Record<keyof StudyCollections, StudyRecordType>;

/** Stored format: an action that has been released is never renamed or removed. */
export const ACTIONS_BY_RECORD_TYPE = {
  study: ["study.created", "study.updated", "study.archived", "study.restored"],
  session: ["session.started", "session.closed", "session.canceled"],
  attendance: ["attendance.marked"],
  question: ["question.parked", "question.updated", "question.answered"],
  suggestion: [
    "suggestion.received",
    "suggestion.raised",
    "suggestion.accepted",
    "suggestion.rejected",
  ],
  drawing: ["drawing.added"],
  recommendation: ["recommendation.created", "recommendation.updated"],
  photo: ["photo.uploaded", "photo.updated", "photo.withdrawn", "photo.redacted"],
  comment: ["comment.added"],
  sign_off: ["sign_off.recorded"],
  discrepancy: ["discrepancy.reported"],
  export: ["export.requested", "export.completed", "export.failed", "export.erased"],
  workspace: ["workspace.created", "workspace.updated"],
  membership: ["membership.created", "membership.updated"],
  invitation: ["invitation.created", "invitation.accepted", "invitation.revoked"],
  api_key: ["api_key.created", "api_key.revoked"],
  study_registration: ["study.registered"],
} as const satisfies Record<RecordType, readonly string[]>;

export type AuditAction<Type extends RecordType = RecordType> =
  (typeof ACTIONS_BY_RECORD_TYPE)[Type][number];

/**
 * One record's change, which becomes one audit event. `previous` is null for a creation. The write
 * path assigns `record.lastSequence`, and `record.number` on a creation.
 */
export type RecordChange<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    recordType: Key;
    action: AuditAction<Key>;
    record: RecordByType[Key];
    previous: RecordByType[Key] | null;
    reason?: string | null;
  };
}[Type];
