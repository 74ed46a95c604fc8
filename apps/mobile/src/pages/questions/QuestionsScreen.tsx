import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { ScrollArea } from "../../components/ScrollArea";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { StudyTabProps } from "../../domain/navigation";
import { useLayout } from "../../theme/useLayout";
import { FilterToolbar } from "../records/FilterToolbar";
import { NodeFilterChip } from "../records/NodeFilterChip";
import { RecordPanes } from "../records/RecordPanes";
import { QuestionDetail } from "./QuestionDetail";
import { QuestionRow } from "./QuestionRow";
import { QuestionSheet } from "./QuestionSheet";
import { useQuestionList } from "./useQuestionList";

export function QuestionsScreen({ snapshot, selectedId, onSelect }: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { study, questions, syncStateById } = snapshot;
  const { filter, changeFilter, matches, countByState, question } = useQuestionList(
    questions,
    selectedId,
  );
  const [isParking, setIsParking] = useState(false);

  const parkButton = study.status === "active" && (
    <Button
      label={t("questions.park.action")}
      icon="Add"
      variant="primary"
      size="large"
      onPress={() => setIsParking(true)}
    />
  );
  const emptyList =
    countByState[filter.state] > 0 ? (
      <NoResults />
    ) : (
      <EmptyState
        icon="MessageQuestion"
        title={t(`questions.emptyStates.${filter.state}.title`)}
        message={t(`questions.emptyStates.${filter.state}.message`)}
      />
    );

  /** A narrow window stays on the list, so that the next question is as quick to park. */
  function showParkedQuestion(questionId: string): void {
    setIsParking(false);
    changeFilter({ state: "open", query: "", node: null });
    if (isExpanded) onSelect(questionId);
  }

  const toolbar = (
    <>
      <SegmentedControl
        label={t("questions.filter")}
        options={(["open", "answered"] as const).map((state) => ({
          value: state,
          label: t(`questions.states.${state}`),
          count: countByState[state],
        }))}
        value={filter.state}
        onChange={(state) => {
          changeFilter({ state });
          if (question?.state !== state) onSelect(undefined);
        }}
      />
      <FilterToolbar
        searchLabel={t("questions.search")}
        query={filter.query}
        onChangeQuery={(query) => changeFilter({ query })}
        onClearFilters={() => changeFilter({ node: null })}
      >
        <NodeFilterChip
          studyNodes={study.nodes}
          records={questions}
          value={filter.node}
          onChange={(node) => changeFilter({ node })}
        />
      </FilterToolbar>
    </>
  );

  return (
    <>
      {questions.length === 0 ? (
        <ScrollArea>
          <EmptyState
            icon="MessageQuestion"
            title={t("questions.emptyTitle")}
            message={t("questions.emptyMessage")}
          >
            {parkButton}
          </EmptyState>
        </ScrollArea>
      ) : (
        <RecordPanes
          detailId={question?.id}
          selectedId={selectedId}
          onSelect={onSelect}
          list={
            <RecordList
              label={t("questions.title")}
              items={matches}
              revealKey={selectedId}
              toolbar={toolbar}
              empty={(!isExpanded || question) && emptyList}
              action={parkButton}
              renderItem={(item) => (
                <QuestionRow
                  question={item}
                  isSelected={isExpanded && item === question}
                  syncState={syncStateById.get(item.id)}
                  onSelect={onSelect}
                />
              )}
            />
          }
          detail={
            question && <QuestionDetail key={question.id} snapshot={snapshot} question={question} />
          }
          placeholder={emptyList}
        />
      )}
      {isParking && (
        <QuestionSheet
          snapshot={snapshot}
          onParked={showParkedQuestion}
          onClose={() => setIsParking(false)}
        />
      )}
    </>
  );
}
