import type { ReportData } from "../../reportData";
import { formatCount, joinParts } from "../../wording";
import { paintLogo } from "../pageFrame";
import type { Paginator } from "../Paginator";
import { createSpacer, joinColumns, paintSlices, sumHeights, type Slice } from "../slices";
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from "../theme";

const PANEL_MARGIN = 20;
const MIN_PANEL_HEIGHT = 330;
const LABEL_WIDTH = 110;

function createTitlePanel(paginator: Paginator, { study }: ReportData): Slice {
  const { document } = paginator;
  const subtitleStyle = {
    ...STYLES.body,
    size: 13,
    lineHeight: 20,
    color: COLORS.onNavigationVariant,
  };
  const brandName = paginator.wrapText("Hazroom", {
    ...STYLES.heading,
    color: COLORS.onNavigation,
  });
  const titleLines = [
    ...paginator.wrapText("HAZOP study report", subtitleStyle),
    createSpacer(6),
    ...paginator.wrapText(study.title.replace(/\s+/g, " "), STYLES.title),
    createSpacer(6),
    ...paginator.wrapText(study.facility?.replace(/\s+/g, " ") ?? "", subtitleStyle),
    createSpacer(28),
  ];
  const height = Math.max(MIN_PANEL_HEIGHT, sumHeights(titleLines) + 50);

  return {
    height,
    async paint(x, y): Promise<void> {
      const right = PAGE.width - PANEL_MARGIN;
      const glow = document
        .radialGradient(right, PANEL_MARGIN, 0, right, PANEL_MARGIN, 430)
        .stop(0, "#A35F21")
        .stop(1, COLORS.navigation);
      document
        .roundedRect(
          PANEL_MARGIN,
          PANEL_MARGIN,
          right - PANEL_MARGIN,
          y + height - PANEL_MARGIN,
          18,
        )
        .fill(glow);
      paintLogo(document, x, PAGE.margin, 36);
      await paintSlices(brandName, x + 46, PAGE.margin + 5);
      await paintSlices(titleLines, x, y + height - sumHeights(titleLines));
    },
  };
}

function describeSignOffState(data: ReportData): string {
  const signOff = data.signOffs.at(-1);
  if (!signOff) return "Not signed off";
  const changeCount = data.changeCountsBySignOff.get(signOff.id) ?? 0;
  return joinParts(
    `Signed off by ${signOff.signedByName}, ${data.dates.formatDateTime(signOff.signedAt)}`,
    changeCount > 0 && `${formatCount(changeCount, "change")} since`,
  );
}

export function addCover(paginator: Paginator, data: ReportData): void {
  const { study, request, dates } = data;
  paginator.addBlock([createTitlePanel(paginator, data), createSpacer(30)]);

  const details = {
    "Prepared by": data.workspaceName,
    "Study chair": study.chairName,
    Status: joinParts(study.status === "archived" && "Archived", describeSignOffState(data)),
    "Requested by": request.requestedByName,
    Requested: `${dates.formatDateTime(request.requestedAt)} (${dates.timeZone})`,
    Scope: study.scope ?? "No scope has been recorded.",
    Method: "The record follows IEC 61882 and IEC 61511 methodology.",
  };
  for (const [label, value] of Object.entries(details)) {
    paginator.addBlock(
      joinColumns([
        { offset: 0, slices: paginator.wrapText(label, STYLES.lead) },
        {
          offset: LABEL_WIDTH,
          slices: paginator.wrapText(value, STYLES.body, CONTENT_WIDTH - LABEL_WIDTH),
        },
      ]),
    );
    paginator.addSpace(10);
  }
  paginator.breakPage();
}
