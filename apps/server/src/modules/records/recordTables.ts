import type { RecordType } from "@hazroom/domain/recordChange";
import { Discrepancy, SignOff } from "@hazroom/domain/schemas/audit";
import { Comment } from "@hazroom/domain/schemas/comment";
import { ExportRecord } from "@hazroom/domain/schemas/export";
import { Photo } from "@hazroom/domain/schemas/photo";
import { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { Attendance, Session } from "@hazroom/domain/schemas/session";
import { Study } from "@hazroom/domain/schemas/study";
import { Drawing, Suggestion } from "@hazroom/domain/schemas/suggestion";
import {
  ApiKey,
  InvitationRecord,
  MembershipRecord,
  Workspace,
} from "@hazroom/domain/schemas/workspace";
import Type, { type TObject, type TSchema } from "typebox";
import type { Tables } from "../../database/tables";

/** `fields` are the logged fields, each of which is a column of `table`. */
type RecordTable = {
  table: keyof Tables;
  fields: readonly string[];
  timeFields: readonly string[];
};

function isTime(schema: TSchema): boolean {
  if (Type.IsUnion(schema)) return schema.anyOf.some(isTime);
  return "format" in schema && schema.format === "date-time";
}

function defineTable(table: keyof Tables, schema: TObject): RecordTable {
  const timeProperties = Object.entries(schema.properties).filter(([, property]) =>
    isTime(property),
  );
  return {
    table,
    fields: Object.keys(schema.properties),
    timeFields: timeProperties.map(([field]) => field),
  };
}

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  study: defineTable("studies", Study),
  session: defineTable("sessions", Session),
  attendance: defineTable("attendances", Attendance),
  question: defineTable("questions", ParkedQuestion),
  suggestion: defineTable("suggestions", Suggestion),
  drawing: defineTable("drawings", Drawing),
  recommendation: defineTable("recommendations", Recommendation),
  photo: defineTable("photos", Photo),
  comment: defineTable("comments", Comment),
  sign_off: defineTable("sign_offs", SignOff),
  discrepancy: defineTable("discrepancies", Discrepancy),
  export: defineTable("exports", ExportRecord),
  workspace: defineTable("workspaces", Workspace),
  membership: defineTable("memberships", MembershipRecord),
  invitation: defineTable("invitations", InvitationRecord),
  api_key: defineTable("api_keys", ApiKey),
  study_registration: defineTable(
    "studies",
    Type.Pick(Study, ["id", "workspaceId", "createdBy", "createdAt"]),
  ),
};
