import { getCheckpointFingerprint, parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import type { ReportData } from "../../reportData";
import { formatCount } from "../../wording";
import type { Paginator } from "../Paginator";
import { paintSlices, sumHeights } from "../slices";
import { COLORS, CONTENT_WIDTH, STYLES } from "../theme";

const CODE_PADDING = 10;

function addCodeBlock(paginator: Paginator, code: string): void {
  const lines = paginator.wrapText(code.trimEnd(), STYLES.code, CONTENT_WIDTH - 2 * CODE_PADDING);
  const height = sumHeights(lines) + 2 * CODE_PADDING;
  paginator.addBlock([
    {
      height,
      paint(x, y): Promise<void> {
        paginator.document.roundedRect(x, y, CONTENT_WIDTH, height, 8).fill(COLORS.surfaceVariant);
        return paintSlices(lines, x + CODE_PADDING, y + CODE_PADDING);
      },
    },
  ]);
  paginator.addSpace(6);
}

export function addCheckpoint(paginator: Paginator, data: ReportData): void {
  paginator.addSection(
    "Signed checkpoint",
    `Every change to the study is an event in its audit trail. The server signed this checkpoint over the ${formatCount(data.sequence, "event")} behind this report; the fingerprint on each page is its short form. Saved as a text file and given to the Hazroom verifier with a later evidence bundle, it shows whether any of those events has changed.`,
  );
  addCodeBlock(paginator, data.checkpoint);

  if (data.verifierKey) {
    paginator.addSubheading("Signing key");
    addCodeBlock(paginator, data.verifierKey.text);
    paginator.addParagraph(
      `Key fingerprint ${data.verifierKey.fingerprint}. Confirm it with the server’s operator before relying on it.`,
      STYLES.note,
    );
  }

  if (data.discrepancies.length > 0) paginator.addSubheading("Discrepancies");
  for (const { checkpoint, reportedAt, reportedByName } of data.discrepancies) {
    const reportedCheckpoint = parseCheckpoint(checkpoint);
    paginator.addParagraph(
      `On ${data.dates.formatDateTime(reportedAt)}, the device of ${reportedByName} held a signed checkpoint of ${formatCount(reportedCheckpoint.treeSize, "event")} (fingerprint ${getCheckpointFingerprint(reportedCheckpoint)}) that this trail contradicts. An older backup was restored, or the history was rewritten.`,
      { ...STYLES.body, color: COLORS.error },
    );
  }
}
