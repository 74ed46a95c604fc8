import { countDaysBetween, isRecommendationLate } from "@hazroom/domain/lateness";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { describeOrigin } from "../../recordDescriptions";
import type { ReportData } from "../../reportData";
import { formatCount, formatOutcome, joinParts, STATUS_LABELS } from "../../wording";
import { formatCalendarDate } from "../../ZonedDates";
import type { Paginator } from "../Paginator";
import { addTable, type CellText, type Column } from "../table";
import { STYLES } from "../theme";

function listHistory(data: ReportData, recommendation: Recommendation): CellText[] {
  const notes = (data.commentsByTarget.get(recommendation.id) ?? []).map((comment) => ({
    sequence: comment.lastSequence,
    at: comment.createdAt,
    text: `${comment.createdByName} noted: ${comment.text}`,
  }));
  const entries = [
    { sequence: 0, at: recommendation.createdAt, text: describeOrigin(data, recommendation) },
    ...(data.historiesByRecommendation.get(recommendation.id) ?? []),
    ...notes,
  ].sort((first, second) => first.sequence - second.sequence);
  return entries.map(({ at, text }) => [`${data.dates.formatDateTime(at)} · ${text}`, STYLES.note]);
}

function describeRecommendation(data: ReportData, row: Recommendation): CellText[] {
  const rejection = data.rejectionsByFlaggedRecommendation.get(row.id);
  return [
    [row.text, STYLES.strong],
    joinParts(
      row.node,
      row.isLopaReferral && "Referred to LOPA",
      row.photoIds.length > 0 && `Evidence: ${row.photoIds.map(data.getLabel).join(", ")}`,
    ),
    [
      rejection
        ? `Flagged for review: ${rejection.decidedByName} later rejected its suggestion (${data.getLabel(rejection.id)}).`
        : null,
      STYLES.error,
    ],
    row.closedNote && `Closing note: ${row.closedNote}`,
    ...listHistory(data, row),
  ];
}

function createSharedColumns(
  data: ReportData,
): Record<"number" | "owner" | "status", Column<Recommendation>> {
  return {
    number: { title: "No.", width: 48, getCell: (row) => [[data.getLabel(row.id), STYLES.strong]] },
    owner: {
      title: "Owner and due date",
      width: 96,
      getCell: ({ ownerId, ownerName, dueDate, originalDueDate }) => [
        ownerName ?? "No owner",
        [ownerName && !ownerId ? "Outside party" : null, STYLES.note],
        [dueDate ? `Due ${formatCalendarDate(dueDate)}` : "No due date", STYLES.note],
        [
          originalDueDate && originalDueDate !== dueDate
            ? `First due ${formatCalendarDate(originalDueDate)}`
            : null,
          STYLES.note,
        ],
      ],
    },
    status: {
      title: "Status",
      width: 70,
      getCell: (row) => [
        [STATUS_LABELS[row.status], row.status === "closed" ? STYLES.finished : STYLES.active],
        [
          row.dueDate && isRecommendationLate(row, data.today)
            ? `${formatCount(countDaysBetween(row.dueDate, data.today), "day")} late`
            : null,
          STYLES.error,
        ],
        [formatOutcome(row), STYLES.note],
      ],
    },
  };
}

export function addRecommendations(paginator: Paginator, data: ReportData): void {
  const columns = createSharedColumns(data);
  paginator.addSection("Recommendations");
  addTable(paginator, data.recommendations, "No recommendation has been raised.", [
    columns.number,
    { title: "Recommendation and history", getCell: (row) => describeRecommendation(data, row) },
    columns.owner,
    columns.status,
  ]);
}

export function addLopaReferrals(paginator: Paginator, data: ReportData): void {
  const columns = createSharedColumns(data);
  const referrals = data.recommendations.filter((row) => row.isLopaReferral);
  paginator.addSection("LOPA referrals");
  addTable(paginator, referrals, "Nothing has been referred to layer-of-protection analysis.", [
    columns.number,
    { title: "Recommendation", getCell: (row) => [[row.text, STYLES.strong], row.node] },
    {
      title: "LOPA or SIL record",
      width: 100,
      getCell: (row) => [row.lopaReference ?? ["No reference yet", STYLES.active]],
    },
    columns.owner,
    columns.status,
  ]);
}
