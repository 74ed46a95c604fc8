import type { BundleContents, BundleReport } from "@hazroom/audit-log/bundleVerifier";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { formatDate } from "../../../i18n/formatDate";
import { i18n } from "../../../i18n/i18n";
import { ValueGrid } from "../events/ValueGrid";
import { DiscrepancyNotice } from "../notices/DiscrepancyNotice";
import { getFailureTitle } from "../verification/describeFailure";
import { FailureList } from "../verification/FailureList";
import { Fingerprints } from "../verification/Fingerprints";
import { Verdict, type VerdictProps } from "../verification/Verdict";

type BundleReportCardProps = {
  report: BundleReport;
  hasOlderCheckpoint: boolean;
  onRestart: () => void;
};

function getVerdict({ status, failures }: BundleReport, hasOlderCheckpoint: boolean): VerdictProps {
  const message = i18n.t(`audit.verifier.messages.${status}`);
  if (status === "invalid") return { state: "failed", title: getFailureTitle(failures), message };
  return {
    state: status === "valid" ? "verified" : "unconfirmed",
    title: i18n.t(`audit.verifier.titles.${status}`),
    message: hasOlderCheckpoint ? `${message} ${i18n.t("audit.verifier.extended")}` : message,
  };
}

function ContentsCard({ contents }: { contents: BundleContents }): ReactNode {
  const { t } = useTranslation();
  const { studyTitle, lastEventAt, fileCount, redactionCount } = contents;
  const values = [
    { label: t("audit.verifier.lastEvent"), value: formatDate(lastEventAt ?? "") },
    { label: t("audit.verifier.fileCount"), value: String(fileCount) },
    { label: t("audit.verifier.redactionCount"), value: String(redactionCount) },
  ];
  return (
    <Card variant="inset" title={studyTitle ?? contents.studyId}>
      <ValueGrid values={redactionCount > 0 ? values : values.slice(0, -1)} />
      <Fingerprints checkpoint={contents.checkpoint} />
    </Card>
  );
}

export function BundleReportCard({
  report,
  hasOlderCheckpoint,
  onRestart,
}: BundleReportCardProps): ReactNode {
  const { t } = useTranslation();
  const contents = report.status === "invalid" ? null : report.contents;
  const discrepancies = contents?.discrepancyEvents.map(({ id, at, payload }) => ({
    id,
    studyId: contents.studyId,
    checkpoint: String(payload.record.checkpoint),
    reportedByName: payload.actorName,
    reportedAt: at,
  }));

  return (
    <>
      <DiscrepancyNotice discrepancies={discrepancies ?? []} />
      <Card>
        <Verdict {...getVerdict(report, hasOlderCheckpoint)} />
        <FailureList failures={report.failures} />
        {contents && <ContentsCard contents={contents} />}
        <Button
          label={t("audit.verifier.again")}
          icon="Edit2"
          variant="tonal"
          onPress={onRestart}
        />
      </Card>
    </>
  );
}
