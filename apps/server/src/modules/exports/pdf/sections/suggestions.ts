import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { listAcceptedItems } from "@hazroom/domain/suggestions/chains";
import { getConfidencePercentage } from "@hazroom/domain/suggestions/confidence";
import type { ReportData } from "../../reportData";
import { capitalizeWord, joinParts, NOT_STATED_BY_MODEL } from "../../wording";
import type { Paginator } from "../Paginator";
import { addTable, type CellText, type Column } from "../table";
import { STYLES } from "../theme";

function describeSuggestion(data: ReportData, row: Suggestion): CellText[] {
  const displayedDrawing = data.getLabel(row.displayedDrawingId);
  const source = joinParts(
    row.drawingRef,
    displayedDrawing !== row.drawingRef &&
      (displayedDrawing ? `shown as ${displayedDrawing}` : "no drawing shown"),
    `${row.modelName} ${row.modelVersion}`,
    `model confidence ${getConfidencePercentage(row.confidence)}%`,
  );
  return [
    [`${capitalizeWord(row.kind)}: ${row.text}`, STYLES.strong],
    `Node: ${row.node ?? NOT_STATED_BY_MODEL} · Deviation: ${row.deviation ?? NOT_STATED_BY_MODEL}`,
    [`Basis: ${row.basis}`, STYLES.note],
    [source, STYLES.note],
    [
      row.supersedesId &&
        `Raised again from ${data.getLabel(row.supersedesId)}: ${row.supersedeReason}`,
      STYLES.note,
    ],
  ];
}

function createColumns(data: ReportData): Column<Suggestion>[] {
  return [
    { title: "No.", width: 52, getCell: (row) => [[data.getLabel(row.id), STYLES.strong]] },
    { title: "Suggestion", getCell: (row) => describeSuggestion(data, row) },
    {
      title: "Decision",
      width: 130,
      getCell: (row) => [
        [`${capitalizeWord(row.state)} by ${row.decidedByName}`, STYLES.finished],
        [row.decidedAt && data.dates.formatDateTime(row.decidedAt), STYLES.note],
        row.rejectReason,
      ],
    },
  ];
}

export function addAcceptedItems(paginator: Paginator, data: ReportData): void {
  const items = listAcceptedItems(data.suggestions);
  const introduction =
    "A model proposed each item and the named engineer accepted it. Model confidence is the model’s own estimate, not a safety judgement.";
  paginator.addSection("Accepted AI items", items.length > 0 ? introduction : undefined);
  addTable(paginator, items, "No AI suggestion has entered this study.", createColumns(data));
}

export function addRejectedItems(paginator: Paginator, data: ReportData): void {
  const rejectedItems = data.suggestions.filter(({ state }) => state === "rejected");
  const introduction =
    "These are not part of the study. They are listed to show what was considered, and why it was rejected.";
  if (rejectedItems.length > 0) paginator.breakPage();
  paginator.addSection(
    "Appendix: rejected AI suggestions",
    rejectedItems.length > 0 ? introduction : undefined,
  );
  addTable(paginator, rejectedItems, "No AI suggestion has been rejected.", createColumns(data));

  const acceptedItems = new Set(listAcceptedItems(data.suggestions));
  const replacedItems = data.suggestions.filter(
    (row) => row.state === "accepted" && !acceptedItems.has(row),
  );
  if (replacedItems.length === 0) return;
  paginator.addSubheading("Acceptances that a later decision replaced");
  addTable(paginator, replacedItems, "", createColumns(data));
}
