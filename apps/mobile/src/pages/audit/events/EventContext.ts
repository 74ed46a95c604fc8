import type { AuditEvent } from "@hazroom/audit-log/event";
import type { LogReference } from "../../../services/audit";
import type { LabelLookup } from "./recordFields";

/** What a list of events knows beyond the events themselves. */
export type EventContext = {
  findLabel: LabelLookup;
  /** The log to check an expanded event against. Absent for a bundle, which is checked whole. */
  log?: LogReference;
  isPhotoVisible?: (photoId: string) => boolean;
  findRecordLink?: (event: AuditEvent) => { label: string; openRecord: () => void } | null;
};
