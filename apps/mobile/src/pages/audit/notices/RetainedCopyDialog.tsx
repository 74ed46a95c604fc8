import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { copyText } from "../../../components/copyText";
import { Dialog } from "../../../components/Dialog";
import { Hint } from "../../../components/Hint";
import { LoadingState } from "../../../components/LoadingState";
import { QueryState } from "../../../components/QueryState";
import { RecordList } from "../../../components/RecordList";
import { SectionLabel } from "../../../components/SectionLabel";
import { StatusBadge } from "../../../components/StatusBadge";
import { Text } from "../../../components/Text";
import { showErrorToast } from "../../../components/toast";
import type { RetainedCopy } from "../../../domain/integrity";
import { useCachedStudy } from "../../../hooks/useCachedStudy";
import { useAcknowledgeRetainedCopy, useRetainedSnapshot } from "../../../hooks/useIntegrity";
import { useToday } from "../../../hooks/useToday";
import { formatDateTimeInSentence } from "../../../i18n/formatDate";
import { createLabelLookup } from "../events/recordLookup";
import { CopyDifferenceCard } from "./CopyDifferenceCard";
import { formatCopyDifference, listCopyDifferences } from "./copyDifferences";

type RetainedCopyDialogProps = { copy: RetainedCopy; onClose: () => void };

export function RetainedCopyDialog({ copy, onClose }: RetainedCopyDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const acknowledgeCopy = useAcknowledgeRetainedCopy();
  const snapshotQuery = useRetainedSnapshot(copy.id);
  const snapshot = snapshotQuery.data ?? undefined;
  const { data: current, isPending } = useCachedStudy(copy.studyId);
  const differences = useMemo(
    () => (snapshot ? listCopyDifferences(snapshot, current) : []),
    [snapshot, current],
  );
  const findLabel = createLabelLookup(snapshot);
  const time = formatDateTimeInSentence(copy.detectedAt, today);

  function copyToClipboard(): void {
    const records = differences.map((difference) => formatCopyDifference(difference, findLabel));
    copyText([copy.studyTitle, ...records, copy.checkpoint].join("\n\n"));
  }

  return (
    <Dialog
      title={t("audit.copy.title")}
      isWide
      isScrollable={false}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t("audit.copy.copyRecords")}
            icon="Copy"
            variant="outlined"
            size="large"
            isFlexible
            onPress={copyToClipboard}
          />
          <Button
            label={t(copy.isAcknowledged ? "common.close" : "audit.copy.dismiss")}
            size="large"
            isFlexible
            onPress={() => void acknowledgeCopy(copy.id).then(onClose, showErrorToast)}
          />
        </>
      }
    >
      <QueryState query={snapshotQuery} isPlain>
        {() =>
          isPending ? (
            <LoadingState />
          ) : (
            <RecordList
              label={t("audit.copy.listLabel")}
              items={differences}
              getKey={({ record }) => record.id}
              renderItem={(difference) => (
                <CopyDifferenceCard difference={difference} findLabel={findLabel} />
              )}
              isNested
              header={
                <>
                  <Text weight="bold">
                    {t("audit.copy.keptAt", { title: copy.studyTitle, time })}
                  </Text>
                  <Text>{t("audit.discrepancy.explanation")}</Text>
                  <StatusBadge
                    label={t(`audit.copy.reportStates.${copy.reportState ?? "local"}`)}
                    tone={copy.reportState === "refused" ? "error" : "neutral"}
                  />
                  {differences.length > 0 && (
                    <SectionLabel
                      label={t("audit.copy.differenceCount", { count: differences.length })}
                    />
                  )}
                </>
              }
              empty={
                <Hint message={t(snapshot ? "audit.copy.noDifferences" : "audit.copy.notCached")} />
              }
            />
          )
        }
      </QueryState>
    </Dialog>
  );
}
