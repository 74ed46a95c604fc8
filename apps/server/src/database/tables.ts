import type { RecordType, StudyRecordByType } from "@hazroom/domain/recordChange";
import type { AuditVerification } from "@hazroom/domain/schemas/auditEvent";
import type { ColumnType } from "kysely";
import type { AccountTables } from "./accountTables";

// Columns are named exactly as the fields of their record, so a row is a record.

type StudyTables = {
  studies: StudyRecordByType["study"];
  sessions: StudyRecordByType["session"];
  attendances: StudyRecordByType["attendance"];
  questions: StudyRecordByType["question"];
  suggestions: StudyRecordByType["suggestion"];
  drawings: StudyRecordByType["drawing"];
  recommendations: StudyRecordByType["recommendation"];
  photos: StudyRecordByType["photo"];
  comments: StudyRecordByType["comment"];
  sign_offs: StudyRecordByType["sign_off"];
  discrepancies: StudyRecordByType["discrepancy"];
  exports: StudyRecordByType["export"];
};

/** The head of a study's or a workspace's log. Its row lock serialises the log's writers. */
export type LogHead = {
  /** The id of the study or the workspace. */
  id: string;
  workspaceId: string;
  studyId: string | null;
  treeSize: number;
  /** The tree's frontier, concatenated. */
  subtreeHashes: Uint8Array;
  checkpoint: string;
  lastEventAt: string;
  /** The highest number given to a record of each type. */
  lastNumbers: Partial<Record<RecordType, number>>;
};

/** `envelope` and `payload` are canonical JSON; the columns before them are copies for filtering. */
export type AuditEventRow = {
  id: string;
  logId: string;
  sequence: number;
  action: string;
  actorId: string | null;
  targetId: string;
  at: string;
  envelope: string;
  payload: string;
  /** The hashes of the subtrees that this event completes, concatenated, from its leaf hash up. */
  subtreeHashes: Uint8Array;
};

type AuditVerificationRow = Omit<AuditVerification, "failures"> & {
  failures: ColumnType<AuditVerification["failures"], never, string>;
  requestedBy: string;
};

type LogTables = {
  audit_logs: LogHead;
  audit_events: AuditEventRow;
  audit_verifications: AuditVerificationRow;
};

/** An assignment of a recommendation whose owner has not been mailed yet. */
export type PendingAssignment = { studyId: string; ownerId: string; recommendationId: string };

type MailTables = { pending_assignments: PendingAssignment };

export type Tables = MailTables & AccountTables & LogTables & StudyTables;
