import type { Paginator } from "./Paginator";
import { createSpacer, joinColumns, paintSlices, type Slice } from "./slices";
import { COLORS, CONTENT_WIDTH, STYLES } from "./theme";

export type ChartSegment = { label: string; color: string; count: number };

const RING_RADIUS = 44;
const RING_CHART_HEIGHT = 132;
const TICK_COUNT = 48;
const BAR_LABEL_WIDTH = 140;
const BAR_TOTAL_WIDTH = 110;

function sumCounts(segments: ChartSegment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0);
}

function paintRing(
  document: PDFKit.PDFDocument,
  centerX: number,
  centerY: number,
  segments: ChartSegment[],
): void {
  document.save().translate(centerX, centerY);
  for (let index = 0; index < TICK_COUNT; index++) {
    document
      .rotate(360 / TICK_COUNT)
      .rect(-0.4, RING_RADIUS + 12, 0.8, 5)
      .fill(COLORS.outline);
  }
  for (const { count, color } of segments.filter((segment) => segment.count > 0)) {
    // An arc whose ends coincide draws nothing, so a full circle stops just short.
    const angle = 2 * Math.PI * Math.min(count / sumCounts(segments), 0.9999);
    const end = [Math.sin(angle), -Math.cos(angle)]
      .map((value) => (RING_RADIUS * value).toFixed(3))
      .join(" ");
    document
      .path(
        `M0 ${-RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 ${angle > Math.PI ? 1 : 0} 1 ${end}`,
      )
      .lineWidth(13)
      .stroke(color);
    document.rotate((angle * 180) / Math.PI);
  }
  document.restore();
}

/** Adds a ring with the total in its centre, beside a legend that gives each count. */
export function addRingChart(paginator: Paginator, segments: ChartSegment[]): void {
  const { document } = paginator;
  const center = RING_CHART_HEIGHT / 2;
  const total = paginator.wrapText(
    sumCounts(segments).toLocaleString("en"),
    { ...STYLES.heading, align: "center" },
    RING_CHART_HEIGHT,
  );
  const legend = segments.flatMap(({ label, color, count }) =>
    joinColumns([
      {
        offset: 0,
        slices: [
          {
            height: 22,
            paint: (x, y) => void document.roundedRect(x, y + 2, 10, 10, 3).fill(color),
          },
        ],
      },
      { offset: 18, slices: paginator.wrapText(label, STYLES.body) },
      {
        offset: 100,
        slices: paginator.wrapText(
          count.toLocaleString("en"),
          { ...STYLES.body, variant: "bold", align: "right" },
          50,
        ),
      },
    ]),
  );
  paginator.addBlock([
    {
      height: RING_CHART_HEIGHT,
      async paint(x, y): Promise<void> {
        paintRing(document, x + center, y + center, segments);
        await paintSlices(total, x, y + center - STYLES.heading.lineHeight / 2);
        await paintSlices(
          legend,
          x + RING_CHART_HEIGHT + 30,
          y + center - 11 * segments.length + 4,
        );
      },
    },
  ]);
}

/** Adds one horizontal stacked bar per row, all on one scale. */
export function addBarChart(
  paginator: Paginator,
  rows: { label: string; segments: ChartSegment[]; summary: string }[],
): void {
  const barWidth = CONTENT_WIDTH - BAR_LABEL_WIDTH - BAR_TOTAL_WIDTH;
  const unitWidth = barWidth / Math.max(...rows.map(({ segments }) => sumCounts(segments)));
  for (const { label, segments, summary } of rows) {
    const bar: Slice = {
      height: STYLES.cell.lineHeight,
      paint(x, y) {
        let left = x;
        paginator.document
          .save()
          .roundedRect(x, y + 1, sumCounts(segments) * unitWidth, 10, 3)
          .clip();
        for (const { count, color } of segments.filter((segment) => segment.count > 0)) {
          paginator.document.rect(left, y + 1, count * unitWidth, 10).fill(color);
          left += count * unitWidth;
        }
        paginator.document.restore();
      },
    };
    const columns = joinColumns([
      { offset: 0, slices: paginator.wrapText(label, STYLES.cell, BAR_LABEL_WIDTH - 8) },
      { offset: BAR_LABEL_WIDTH, slices: [bar] },
      {
        offset: BAR_LABEL_WIDTH + barWidth,
        slices: paginator.wrapText(summary, { ...STYLES.note, align: "right" }, BAR_TOTAL_WIDTH),
      },
    ]);
    paginator.addBlock([...columns, createSpacer(5)]);
  }
}
