import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import type { StudyView } from "../../domain/StudyView";
import { useOpenRecord } from "../../hooks/useOpenRecord";

type OriginTileProps = { snapshot: StudyView; recommendation: Recommendation };

const SOURCES = {
  suggestion: { icon: "Cpu", tab: "Suggestions", collection: "suggestions" },
  question: { icon: "MessageQuestion", tab: "Parked", collection: "questions" },
} as const;

/** Says where a recommendation came from, and opens its source if it has one. */
export function OriginTile({ snapshot, recommendation }: OriginTileProps): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { studyId, sourceSuggestionId, sourceQuestionId, createdByName: name } = recommendation;
  const sourceId = sourceSuggestionId ?? sourceQuestionId;
  const sourceType = sourceSuggestionId === null ? "question" : "suggestion";
  const { icon, tab, collection } = SOURCES[sourceType];
  const sources = snapshot[collection];
  const sourceLabel = useMemo(
    () => formatRecordLabel(sourceType, sources.find(({ id }) => id === sourceId)?.number ?? null),
    [sources, sourceType, sourceId],
  );
  const author = t(`recommendations.origin.${sourceSuggestionId ? "acceptedBy" : "addedBy"}`, {
    name,
  });

  return (
    <ListItem
      variant="inset"
      leading={<IconContainer icon={sourceId === null ? "People" : icon} tone="strong" />}
      title={t(`recommendations.origin.${sourceId === null ? "team" : sourceType}`)}
      subtitle={sourceLabel === null ? author : `${sourceLabel} · ${author}`}
      hasChevron={sourceId !== null}
      onPress={sourceId === null ? undefined : () => openRecord(studyId, tab, sourceId)}
    />
  );
}
