import { isRecommendationLate } from "@hazroom/domain/lateness";
import { getConfidencePercentage } from "@hazroom/domain/suggestions/confidence";
import { describeComments, describeOrigin } from "../recordDescriptions";
import type { ReportData } from "../reportData";
import { capitalizeWord, formatOutcome, NOT_STATED_BY_MODEL, STATUS_LABELS } from "../wording";
import { createDateCell, createSheet, createTimeCell, type WorkbookSheet } from "./cells";

function formatBoolean(value: boolean): string {
  return value ? "Yes" : "No";
}

function createRecommendationSheet(data: ReportData): WorkbookSheet {
  return createSheet("Recommendations", data.recommendations, [
    ["Number", 11, (row) => data.getLabel(row.id)],
    ["Recommendation", 60, (row) => row.text],
    ["Node", 28, (row) => row.node],
    ["Owner", 22, (row) => row.ownerName],
    ["Due date", 14, (row) => createDateCell(row.dueDate)],
    ["First due date", 17, (row) => createDateCell(row.originalDueDate)],
    ["Status", 13, (row) => STATUS_LABELS[row.status]],
    ["Late", 9, (row) => formatBoolean(isRecommendationLate(row, data.today))],
    ["Outcome", 20, formatOutcome],
    ["Closing note", 45, (row) => row.closedNote],
    [
      "Flagged for review",
      21,
      (row) => formatBoolean(data.rejectionsByFlaggedRecommendation.has(row.id)),
    ],
    ["Referred to LOPA", 20, (row) => formatBoolean(row.isLopaReferral)],
    ["LOPA reference", 19, (row) => row.lopaReference],
    ["Evidence", 18, (row) => row.photoIds.map(data.getLabel).join(", ")],
    ["Progress notes", 50, (row) => describeComments(data, row.id).join("\n")],
    ["Origin", 34, (row) => describeOrigin(data, row)],
    ["Created", 19, (row) => createTimeCell(data, row.createdAt)],
    ["Last changed", 19, (row) => createTimeCell(data, row.updatedAt)],
  ]);
}

function createQuestionSheet(data: ReportData): WorkbookSheet {
  return createSheet("Questions", data.questions, [
    ["Number", 11, (row) => data.getLabel(row.id)],
    ["Question", 55, (row) => row.text],
    ["Node", 28, (row) => row.node],
    ["Session", 13, (row) => data.getLabel(row.sessionId)],
    ["Raised by", 22, (row) => row.raisedByName],
    ["Raised", 19, (row) => createTimeCell(data, row.raisedAt)],
    ["Status", 12, (row) => capitalizeWord(row.state)],
    ["Answer", 55, (row) => row.answer],
    ["Answered by", 22, (row) => row.answeredByName],
    ["Answered", 19, (row) => createTimeCell(data, row.answeredAt)],
    ["Follow-ups", 50, (row) => describeComments(data, row.id).join("\n")],
  ]);
}

function createAttendanceSheet(data: ReportData): WorkbookSheet {
  const rows = data.sessions.flatMap((session) =>
    (data.attendancesBySession.get(session.id) ?? []).map((attendance) => ({
      ...attendance,
      session,
    })),
  );
  return createSheet("Attendance", rows, [
    ["Session", 13, (row) => data.getLabel(row.sessionId)],
    ["Date", 14, (row) => createDateCell(row.session.date)],
    ["Session status", 17, (row) => capitalizeWord(row.session.state)],
    ["Name", 26, (row) => row.displayName],
    ["Present", 11, (row) => formatBoolean(row.present)],
    ["Role", 11, (row) => (row.present && row.role ? capitalizeWord(row.role) : null)],
    ["Guest", 10, (row) => formatBoolean(row.userId === null)],
    ["Company", 28, (row) => row.company],
    ["Discipline", 24, (row) => row.discipline],
    ["Note", 24, (row) => row.note],
    ["Marked by", 22, (row) => row.markedByName],
    ["Marked", 19, (row) => createTimeCell(data, row.markedAt)],
  ]);
}

function createDecisionSheet(data: ReportData): WorkbookSheet {
  return createSheet("Decisions", data.suggestions, [
    ["Number", 11, (row) => data.getLabel(row.id)],
    ["Decision", 12, (row) => capitalizeWord(row.state)],
    ["Kind", 17, (row) => capitalizeWord(row.kind)],
    ["AI suggestion", 55, (row) => row.text],
    ["Decided by", 22, (row) => row.decidedByName],
    ["Decided", 19, (row) => createTimeCell(data, row.decidedAt)],
    ["Reason for rejection", 34, (row) => row.rejectReason],
    ["Node", 28, (row) => row.node ?? NOT_STATED_BY_MODEL],
    ["Deviation", 22, (row) => row.deviation ?? NOT_STATED_BY_MODEL],
    ["Drawing reference", 22, (row) => row.drawingRef],
    ["Drawing shown", 22, (row) => data.getLabel(row.displayedDrawingId)],
    ["Basis", 55, (row) => row.basis],
    [
      "Model confidence",
      20,
      (row) => ({
        type: Number,
        value: getConfidencePercentage(row.confidence) / 100,
        format: "0%",
      }),
    ],
    ["Model", 28, (row) => `${row.modelName} ${row.modelVersion}`],
    ["Raised again from", 20, (row) => data.getLabel(row.supersedesId)],
  ]);
}

function createAboutSheet(data: ReportData): WorkbookSheet {
  const values = {
    Study: data.study.title,
    Facility: data.study.facility,
    "Requested by": data.request.requestedByName,
    Requested: createTimeCell(data, data.request.requestedAt),
    "Time zone": data.dates.timeZone,
    "Model confidence": "The model’s own estimate, not a safety judgement.",
    Fingerprint: data.fingerprint,
    "Signed checkpoint": data.checkpoint,
  };
  return createSheet("About", Object.entries(values), [
    ["Item", 20, ([name]) => name],
    ["Value", 110, ([, value]) => value],
  ]);
}

export const SHEET_BUILDERS = [
  createRecommendationSheet,
  createQuestionSheet,
  createAttendanceSheet,
  createDecisionSheet,
  createAboutSheet,
];
