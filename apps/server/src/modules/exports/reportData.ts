import { getCheckpointFingerprint, parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import type { VerifierKey } from "@hazroom/audit-log/keys";
import { isSignedBy } from "@hazroom/audit-log/note";
import { getCalendarDate } from "@hazroom/domain/lateness";
import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Comment } from "@hazroom/domain/schemas/comment";
import type { ExportRecord } from "@hazroom/domain/schemas/export";
import type { Attendance } from "@hazroom/domain/schemas/session";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { findFlaggedRecommendations } from "@hazroom/domain/suggestions/chains";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import type { Transaction } from "../../database/connection";
import { loadStudySnapshot } from "../records/repository";
import { getLogHead } from "../write-path/logRepository";
import { groupBy } from "@hazroom/domain/groupBy";
import { loadRecommendationHistories, type HistoryEntry } from "./recommendationHistory";
import { countChangesAfter } from "../audit/eventRepository";
import { getWorkspaceName } from "./repository";
import { ZonedDates } from "./ZonedDates";

export type ReportRequest = Pick<
  ExportRecord,
  "studyId" | "timeZone" | "requestedByName" | "requestedAt"
>;

/** What the PDF and the workbook show. Numbered records are in the order of their numbers. */
export type ReportData = StudySnapshot & {
  request: ReportRequest;
  workspaceName: string;
  dates: ZonedDates;
  /** The date of the request in the requester's time zone, against which lateness is judged. */
  today: string;
  checkpoint: string;
  fingerprint: string;
  verifierKey: VerifierKey | undefined;
  /** Returns a label such as "R-7" for a numbered record or a drawing. */
  getLabel: (recordId: string | null) => string;
  attendancesBySession: Map<string, Attendance[]>;
  commentsByTarget: Map<string, Comment[]>;
  historiesByRecommendation: Map<string, HistoryEntry[]>;
  rejectionsByFlaggedRecommendation: Map<string, Suggestion>;
  changeCountsBySignOff: Map<string, number>;
};

function sortAndLabelRecords(snapshot: StudySnapshot): Map<string | null, string> {
  const labels = new Map<string | null, string>();
  for (const recordType of [
    "session",
    "question",
    "suggestion",
    "recommendation",
    "photo",
  ] as const) {
    for (const { id, number } of snapshot[`${recordType}s`].sort(compareRecordNumbers)) {
      labels.set(id, formatRecordLabel(recordType, number) ?? "");
    }
  }
  for (const drawing of snapshot.drawings) labels.set(drawing.id, formatDrawingRef(drawing));
  snapshot.drawings.sort(
    (first, second) =>
      first.reference.localeCompare(second.reference) || first.lastSequence - second.lastSequence,
  );
  snapshot.attendances.sort((first, second) => first.displayName.localeCompare(second.displayName));
  for (const records of [snapshot.comments, snapshot.signOffs, snapshot.discrepancies]) {
    records.sort((first, second) => first.lastSequence - second.lastSequence);
  }
  return labels;
}

export async function loadReportData(
  transaction: Transaction,
  request: ReportRequest,
  verifierKeys: readonly VerifierKey[],
): Promise<ReportData> {
  const snapshot = await loadStudySnapshot(transaction, request.studyId);
  const { checkpoint } = await getLogHead(transaction, request.studyId);
  const labels = sortAndLabelRecords(snapshot);
  const changeCountsBySignOff = new Map<string, number>();
  for (const { id, signedSequence } of snapshot.signOffs) {
    changeCountsBySignOff.set(
      id,
      await countChangesAfter(transaction, request.studyId, signedSequence),
    );
  }

  return {
    ...snapshot,
    // No renderer receives a pending suggestion, so none can print one.
    suggestions: snapshot.suggestions.filter(({ state }) => state !== "pending"),
    request,
    workspaceName: await getWorkspaceName(transaction, snapshot.study.workspaceId),
    dates: new ZonedDates(request.timeZone),
    today: getCalendarDate(new Date(request.requestedAt), request.timeZone),
    checkpoint,
    fingerprint: getCheckpointFingerprint(parseCheckpoint(checkpoint)),
    verifierKey: verifierKeys.find((key) => isSignedBy(checkpoint, key)),
    getLabel: (recordId) => labels.get(recordId) ?? "",
    attendancesBySession: groupBy(snapshot.attendances, ({ sessionId }) => sessionId),
    commentsByTarget: groupBy(snapshot.comments, ({ targetId }) => targetId),
    historiesByRecommendation: await loadRecommendationHistories(transaction, request.studyId),
    rejectionsByFlaggedRecommendation: findFlaggedRecommendations(
      snapshot.recommendations,
      snapshot.suggestions,
    ),
    changeCountsBySignOff,
  };
}
