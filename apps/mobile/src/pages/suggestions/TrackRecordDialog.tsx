import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { computeTrackRecords, type ConfidenceBand } from "@hazroom/domain/suggestions/trackRecord";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Decoration } from "../../components/Decoration";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { useLayout } from "../../theme/useLayout";
import { formatModel } from "./suggestionText";

type TrackRecordDialogProps = { snapshot: StudySnapshot; onClose: () => void };

export function TrackRecordDialog({
  snapshot: { suggestions },
  onClose,
}: TrackRecordDialogProps): ReactNode {
  const { t } = useTranslation();
  const records = useMemo(() => computeTrackRecords(suggestions), [suggestions]);

  return (
    <Dialog
      title={t("suggestions.trackRecord.title")}
      subtitle={t("suggestions.trackRecord.message")}
      onClose={onClose}
    >
      {records.map((record) => (
        <Card
          key={`${record.modelName}\n${record.modelVersion}`}
          variant="outlined"
          gap={10}
          title={formatModel(record)}
          subtitle={t("suggestions.trackRecord.total", {
            accepted: record.acceptedCount,
            decided: record.decidedCount,
          })}
        >
          <Row justify="space-between" isWrapping aria-hidden>
            <Text variant="caption">{t("suggestions.card.confidenceLabel")}</Text>
            <Text variant="caption">{t("suggestions.trackRecord.acceptedHeading")}</Text>
          </Row>
          {[...record.bands].reverse().map((band) => (
            <BandBar key={band.minPercentage} band={band} />
          ))}
        </Card>
      ))}
      {records.length === 0 ? (
        <EmptyState icon="Chart" title={t("suggestions.empty.historyTitle")} isPlain />
      ) : (
        <Hint message={t("suggestions.trackRecord.note")} />
      )}
    </Dialog>
  );
}

function BandBar({ band }: { band: ConfidenceBand }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelStyle = [styles.label, { minWidth: 60 * useLayout().fontScale }];
  const counts = { accepted: band.acceptedCount, decided: band.decidedCount };
  const isEmpty = band.decidedCount === 0;
  const range = t("suggestions.trackRecord.band", {
    min: band.minPercentage,
    max: band.maxPercentage,
  });
  const result = isEmpty
    ? t("suggestions.trackRecord.noDecisions")
    : t("suggestions.trackRecord.total", counts);

  return (
    <Row
      accessible
      role="img"
      aria-label={t("suggestions.trackRecord.bar", { band: range, result })}
    >
      <Text variant="label" weight="semibold" color="confidence" style={labelStyle}>
        {range}
      </Text>
      <Decoration>
        <View style={[styles.track, isEmpty && styles.emptyTrack]}>
          {!isEmpty && (
            <View style={[styles.bar, { width: `${(100 * counts.accepted) / counts.decided}%` }]} />
          )}
        </View>
      </Decoration>
      <Text
        variant="label"
        align="right"
        color={isEmpty ? "onSurfaceVariant" : "onSurface"}
        style={labelStyle}
      >
        {isEmpty ? t("suggestions.trackRecord.none") : t("suggestions.trackRecord.counts", counts)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { flex: 1, fontVariant: ["tabular-nums"] },
  track: {
    flex: 2.4,
    height: 20,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.outlineVariant,
  },
  emptyTrack: { height: 2 },
  bar: { height: "100%", backgroundColor: colors.confidence },
}));
