import { getCheckpointFingerprint } from "@hazroom/audit-log/checkpoint";
import type { Discrepancy } from "@hazroom/domain/schemas/audit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog";
import { IconContainer } from "../../../components/IconContainer";
import { ListItem } from "../../../components/ListItem";
import { Notice } from "../../../components/Notice";
import { useToday } from "../../../hooks/useToday";
import { formatDateTimeInSentence } from "../../../i18n/formatDate";
import { readTreeHead } from "../../../sync/integrity/checkpointVerification";

type DiscrepancyNoticeProps = {
  discrepancies: readonly Omit<Discrepancy, "lastSequence" | "reportedBy">[];
  /** Shown in the dialog, under the reports. */
  children?: ReactNode;
};

/** States the discrepancies that are on record. It cannot be dismissed. */
export function DiscrepancyNotice({ discrepancies, children }: DiscrepancyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  if (discrepancies.length === 0) return null;

  return (
    <>
      <Notice
        tone="error"
        title={t("audit.discrepancy.onRecord", { count: discrepancies.length })}
        message={t("audit.discrepancy.onRecordMessage")}
        action={{ label: t("audit.discrepancy.details"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Dialog
          title={t("audit.discrepancy.listTitle")}
          subtitle={t("audit.discrepancy.explanation")}
          onClose={() => setIsOpen(false)}
        >
          {discrepancies.map(({ id, studyId, checkpoint, reportedByName, reportedAt }) => {
            const head = readTreeHead(checkpoint, studyId);
            const time = formatDateTimeInSentence(reportedAt, today);
            return (
              <ListItem
                key={id}
                variant="inset"
                leading={<IconContainer icon="Danger" tone="error" />}
                title={t("audit.discrepancy.reportedBy", { name: reportedByName, time })}
                subtitle={
                  head &&
                  t("audit.discrepancy.checkpoint", {
                    sequence: head.treeSize,
                    fingerprint: getCheckpointFingerprint(head),
                  })
                }
              />
            );
          })}
          {children}
        </Dialog>
      )}
    </>
  );
}
