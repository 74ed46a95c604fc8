import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListItem } from "../../components/ListItem";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import type { SyncState } from "../../domain/StudyView";
import { formatShortDate } from "../../i18n/formatDate";
import { RecordTitle } from "../records/RecordTitle";
import { SyncStateBadge } from "../records/SyncStateBadge";
import { RecommendationBadge } from "./RecommendationBadge";

type RecommendationRowProps = {
  recommendation: Recommendation;
  today: string;
  isSelected?: boolean;
  isFlagged?: boolean;
  syncState?: SyncState;
  onSelect: (recommendationId: string) => void;
};

export const RecommendationRow = memo(function RecommendationRow({
  recommendation,
  today,
  isSelected,
  isFlagged,
  syncState,
  onSelect,
}: RecommendationRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, number, text, dueDate, isLopaReferral } = recommendation;
  const owner = recommendation.ownerName ?? t("recommendations.owner.none");

  return (
    <ListItem isSelected={isSelected} onPress={() => onSelect(id)}>
      <RecordTitle label={formatRecordLabel("recommendation", number)} text={text} />
      <Row justify="space-between" isWrapping>
        <Text variant="label">
          {dueDate === null
            ? t("recommendations.dueDate.summaryWithoutDate", { owner })
            : t("recommendations.dueDate.summary", { owner, date: formatShortDate(dueDate) })}
        </Text>
        <RecommendationBadge recommendation={recommendation} today={today} />
      </Row>
      {(isFlagged || isLopaReferral || syncState) && (
        <Row gap={6} isWrapping>
          {isFlagged && (
            <StatusBadge label={t("recommendations.flagged.badge")} icon="Flag" tone="strong" />
          )}
          {isLopaReferral && (
            <StatusBadge label={t("recommendations.lopa.shortBadge")} icon="Layer" />
          )}
          <SyncStateBadge syncState={syncState} />
        </Row>
      )}
    </ListItem>
  );
});
