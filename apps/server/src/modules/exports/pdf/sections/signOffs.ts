import type { ReadinessItem } from "@hazroom/domain/schemas/audit";
import { groupBy } from "@hazroom/domain/groupBy";
import type { ReportData } from "../../reportData";
import { formatCount } from "../../wording";
import type { Paginator } from "../Paginator";
import { addTable } from "../table";
import { STYLES } from "../theme";

const OPEN_ITEM_LABELS: Record<ReadinessItem["code"], string> = {
  scope_missing: "No scope",
  session_open: "Open sessions",
  node_not_covered: "Nodes not covered",
  question_open: "Open questions",
  suggestion_pending: "AI suggestions not reviewed",
  recommendation_late: "Late",
  recommendation_flagged: "Flagged for review",
  recommendation_owner_missing: "No owner",
  recommendation_due_date_missing: "No due date",
  recommendation_outcome_missing: "Outcome not stated",
  lopa_reference_missing: "No LOPA reference",
};

function describeOpenItems(openItems: ReadinessItem[]): string[] {
  if (openItems.length === 0) return ["Nothing"];
  return [...groupBy(openItems, ({ code }) => code)].map(([code, items]) => {
    const detail =
      code === "suggestion_pending"
        ? items.length
        : items.flatMap(({ label }) => label ?? []).join(", ");
    return detail ? `${OPEN_ITEM_LABELS[code]}: ${detail}` : OPEN_ITEM_LABELS[code];
  });
}

export function addSignOffs(paginator: Paginator, data: ReportData): void {
  paginator.addSection("Sign-offs");
  addTable(paginator, data.signOffs, "The study has not been signed off.", [
    {
      title: "Signed by",
      width: 125,
      getCell: (row) => [
        [row.signedByName, STYLES.strong],
        [data.dates.formatDateTime(row.signedAt), STYLES.note],
        [`Covers events 1 to ${row.signedSequence}`, STYLES.note],
        [
          `${formatCount(data.changeCountsBySignOff.get(row.id) ?? 0, "change")} since`,
          STYLES.note,
        ],
      ],
    },
    { title: "Statement", getCell: (row) => [row.statement] },
    { title: "Still open when signed", getCell: (row) => describeOpenItems(row.openItems) },
  ]);
}
