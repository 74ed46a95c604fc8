import type { BundleContents, BundleReport } from "@hazroom/audit-log/bundleVerifier";
import { getCheckpointFingerprint } from "@hazroom/audit-log/checkpoint";
import { describeFailure, sanitizeTerminalText } from "./describeFailure";

const VERDICT_BY_STATUS: Record<BundleReport["status"], string> = {
  valid: "verified: intact, and signed by a key that you gave",
  signer_unconfirmed: "intact, signer not confirmed: pass --key from a source that you trust",
  invalid: "FAILED",
};

type ReportRow = [label: string, value: string];

function listContentRows(contents: BundleContents): ReportRow[] {
  const { checkpoint, discrepancyEvents } = contents;
  return [
    ["Study", `${contents.studyTitle ?? "unknown"} (${contents.studyId})`],
    ["Events", `${contents.eventCount}, the last at ${contents.lastEventAt ?? "an unknown time"}`],
    ["Files", `${contents.fileCount}; redacted photos: ${contents.redactionCount}`],
    ["Checkpoint", `fingerprint ${getCheckpointFingerprint(checkpoint)}`],
    ["Signing key", `fingerprint ${checkpoint.verifierKey.fingerprint}`],
    ...discrepancyEvents.map(({ sequence, at, payload }): ReportRow => [
      "Discrepancy",
      `earlier signed history was lost or replaced; reported by ${payload.actorName} at ${at} (event ${sequence})`,
    ]),
  ];
}

export function formatBundleReport(report: BundleReport, hasOlderCheckpoint: boolean): string {
  const rows = report.contents ? listContentRows(report.contents) : [];
  if (hasOlderCheckpoint && report.status !== "invalid") {
    rows.push(["History", "extends the given checkpoint"]);
  }
  for (const failure of report.failures) rows.push(["Failure", describeFailure(failure)]);
  rows.push(["Result", VERDICT_BY_STATUS[report.status]]);
  return rows
    .map(([label, value]) => `${label.padEnd(13)}${sanitizeTerminalText(value)}`)
    .join("\n");
}
