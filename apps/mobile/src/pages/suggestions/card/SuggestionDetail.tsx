import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Column";
import { DetailPane } from "../../../components/DetailPane";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useToday } from "../../../hooks/useToday";
import { useLayout } from "../../../theme/useLayout";
import { RecordHistory } from "../../audit/RecordHistory";
import { DeciderNote } from "../decision/DeciderNote";
import { DecisionDialogs } from "../decision/DecisionDialogs";
import type { Decider } from "../decision/useDecider";
import { useDecideSuggestion } from "../decision/useDecideSuggestion";
import { DrawingPanel } from "../drawings/DrawingPanel";
import type { ReviewQueue } from "../queue/useReviewQueue";
import { Scenario } from "../Scenario";
import { formatConflictTitle, formatDecision } from "../suggestionText";
import { CardHeader } from "./CardHeader";
import { DecisionRecord, DecisionRecordActions } from "./DecisionRecord";
import { ModelEvidence } from "./ModelEvidence";
import { SuggestionNotices } from "./SuggestionNotices";
import { useSuggestionLinks } from "./useSuggestionLinks";

type SuggestionDetailProps = {
  snapshot: StudySnapshot;
  suggestion: Suggestion;
  /** The index of `suggestion` in `items`. */
  index: number;
  items: ReviewQueue["items"];
  isInHistory: boolean;
  decider: Decider;
  onSelect: (suggestionId: string) => void;
  onDismissDecided: ReviewQueue["dismissDecided"];
};

const DECISION_BUTTONS = [
  { decision: "reject", icon: "CloseCircle", variant: "outlined" },
  { decision: "accept", icon: "TickCircle", variant: "secondary" },
] as const;

export const SuggestionDetail = memo(function SuggestionDetail({
  snapshot,
  suggestion,
  index,
  items,
  isInHistory,
  decider,
  onSelect,
  onDismissDecided,
}: SuggestionDetailProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isCompact, hasLargeText } = useLayout();
  const isOnline = useIsOnline();
  const isArchived = snapshot.study.status === "archived";
  const links = useSuggestionLinks(snapshot, suggestion, isInHistory);
  const [displayedDrawingId, setDisplayedDrawingId] = useState<string | null>(null);
  if (displayedDrawingId !== null && displayedDrawingId !== links.drawing?.id)
    setDisplayedDrawingId(null);

  const openNext = (decided: Suggestion): void => onDismissDecided(decided, "next");
  const flow = useDecideSuggestion({
    suggestion,
    decider,
    displayedDrawingId,
    onRecorded: openNext,
  });
  const isConflictShown =
    !isInHistory && suggestion.state !== "pending" && !flow.confirmation && !flow.conflict;

  const queueFooter = {
    actionsNote: <DeciderNote decider={decider} isArchived={isArchived} />,
    actions:
      decider.canDecide &&
      !isArchived &&
      DECISION_BUTTONS.map(({ decision, ...appearance }) => (
        <Button
          {...appearance}
          key={decision}
          label={t(`suggestions.decision.${decision}`)}
          size="large"
          isFlexible
          isDisabled={!isOnline}
          style={!isCompact && !hasLargeText && styles.wideButton}
          onPress={() => {
            // The first card is open without being selected, and would close on rotation.
            onSelect(suggestion.id);
            flow.startDecision(decision);
          }}
        />
      )),
  };
  const historyFooter = {
    actionsNote: <DecisionRecord suggestion={suggestion} />,
    actions: (
      <DecisionRecordActions
        key={suggestion.id}
        suggestion={suggestion}
        links={links}
        decider={decider}
        isArchived={isArchived}
        onRaised={onSelect}
      />
    ),
  };

  return (
    <>
      <DetailPane scrollKey={suggestion.id} {...(isInHistory ? historyFooter : queueFooter)}>
        <Column gap={6}>
          <CardHeader suggestion={suggestion} items={items} index={index} onSelect={onSelect} />
          <Scenario suggestion={suggestion} />
          <Text variant="titleLarge" isHeading>
            {suggestion.text}
          </Text>
        </Column>
        {isConflictShown && (
          <Notice
            icon="UserTick"
            title={formatConflictTitle(suggestion, decider.membership.userId)}
            message={formatDecision(suggestion, today)}
            action={{ label: t("common.next"), onPress: () => openNext(suggestion) }}
          />
        )}
        {isInHistory && suggestion.rejectReason !== null && (
          <Notice
            tone="neutral"
            icon="CloseCircle"
            title={t("suggestions.card.rejectReason")}
            message={suggestion.rejectReason}
          />
        )}
        <SuggestionNotices suggestion={suggestion} links={links} onSelect={onSelect} />
        <DrawingPanel
          suggestion={suggestion}
          drawing={links.drawing}
          isInHistory={isInHistory}
          onLoad={setDisplayedDrawingId}
        />
        <ModelEvidence suggestion={suggestion} />
        {isInHistory && (
          <RecordHistory
            studyId={suggestion.studyId}
            targetId={suggestion.id}
            lastSequence={suggestion.lastSequence}
          />
        )}
      </DetailPane>
      <DecisionDialogs
        suggestion={suggestion}
        links={links}
        decider={decider}
        flow={flow}
        onDismissDecided={onDismissDecided}
      />
    </>
  );
});

const styles = StyleSheet.create({ wideButton: { minWidth: 160 } });
