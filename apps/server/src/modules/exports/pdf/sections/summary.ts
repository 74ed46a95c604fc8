import { isRecommendationLate } from "@hazroom/domain/lateness";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { listAcceptedItems } from "@hazroom/domain/suggestions/chains";
import { groupBy } from "@hazroom/domain/groupBy";
import type { ReportData } from "../../reportData";
import { formatCount, joinParts, STATUS_LABELS } from "../../wording";
import { formatCalendarDate } from "../../ZonedDates";
import { addBarChart, addRingChart, type ChartSegment } from "../charts";
import type { Paginator } from "../Paginator";
import { createSpacer, joinColumns, type Slice } from "../slices";
import { addTable } from "../table";
import { COLORS, CONTENT_WIDTH, STYLES } from "../theme";

const METRIC_GAP = 8;
const SEGMENT_COLORS = {
  Late: COLORS.error,
  Open: COLORS.infoVariant,
  "In progress": COLORS.info,
  Closed: COLORS.outline,
};

function countByStatus(recommendations: Recommendation[], today: string): ChartSegment[] {
  const groups = groupBy(recommendations, (row) =>
    isRecommendationLate(row, today) ? "Late" : STATUS_LABELS[row.status],
  );
  return Object.entries(SEGMENT_COLORS).map(([label, color]) => ({
    label,
    color,
    count: groups.get(label)?.length ?? 0,
  }));
}

function addMetrics(paginator: Paginator, data: ReportData): void {
  const metrics = Object.entries({
    "Sessions held": data.sessions.filter(({ state }) => state !== "canceled").length,
    Recommendations: data.recommendations.length,
    "Open questions": data.questions.filter(({ state }) => state === "open").length,
    "LOPA referrals": data.recommendations.filter(({ isLopaReferral }) => isLopaReferral).length,
    "Accepted AI items": listAcceptedItems(data.suggestions).length,
  });
  const width = (CONTENT_WIDTH + METRIC_GAP) / metrics.length - METRIC_GAP;
  const background: Slice = {
    height: 8,
    paint: (x, y) =>
      void paginator.document.roundedRect(x - 10, y, width, 56, 10).fill(COLORS.surfaceVariant),
  };
  paginator.addBlock(
    joinColumns(
      metrics.map(([label, count], index) => ({
        offset: index * (width + METRIC_GAP) + 10,
        slices: [
          background,
          ...paginator.wrapText(count.toLocaleString("en"), STYLES.heading),
          ...paginator.wrapText(label, STYLES.note),
          createSpacer(10),
        ],
      })),
    ),
  );
}

function addRecommendationCharts(
  paginator: Paginator,
  { recommendations, today }: ReportData,
): void {
  paginator.addSubheading("Recommendations by status");
  addRingChart(paginator, countByStatus(recommendations, today));

  paginator.addSubheading("Recommendations by owner");
  const groups = [...groupBy(recommendations, (row) => row.ownerId ?? row.ownerName).values()];
  addBarChart(
    paginator,
    groups
      .sort((first, second) => second.length - first.length)
      .map((group) => {
        const closedCount = group.filter(({ status }) => status === "closed").length;
        const lateCount = group.filter((row) => isRecommendationLate(row, today)).length;
        return {
          label: group.at(-1)?.ownerName ?? "No owner",
          segments: countByStatus(group, today),
          summary: joinParts(
            lateCount > 0 && `${lateCount} late`,
            `${closedCount} of ${group.length} closed`,
          ),
        };
      }),
  );
}

function addNodeCoverage(paginator: Paginator, { study, sessions }: ReportData): void {
  const closedSessions = sessions.filter(({ state }) => state === "closed");
  paginator.addSubheading("Nodes");
  addTable(paginator, study.nodes, "No nodes have been listed.", [
    { title: "Node", getCell: (node) => [node] },
    {
      title: "Covered in sessions",
      width: 180,
      getCell: (node) => [
        closedSessions
          .filter(({ nodes }) => nodes.includes(node))
          .map(({ number }) => number)
          .join(", ") || ["Not covered", STYLES.active],
      ],
    },
  ]);
}

export function addSummary(paginator: Paginator, data: ReportData): void {
  paginator.addSection(
    "Summary",
    `The workshop record as it stood on ${formatCalendarDate(data.today)}. A recommendation is late if it is not closed and was due before that date. The worksheet of causes, consequences and safeguards is a separate document.`,
  );
  if (data.discrepancies.length > 0) {
    paginator.addParagraph(
      `The audit trail holds ${formatCount(data.discrepancies.length, "discrepancy report")}, so this record may be incomplete. See “Signed checkpoint”.`,
      { ...STYLES.body, variant: "bold", color: COLORS.error },
    );
  }
  addMetrics(paginator, data);
  if (data.recommendations.length > 0) addRecommendationCharts(paginator, data);
  addNodeCoverage(paginator, data);
}
