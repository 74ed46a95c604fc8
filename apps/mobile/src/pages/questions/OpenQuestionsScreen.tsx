import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { useApiClient } from "../../hooks/useApiClient";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getOpenQuestionsQueryOptions } from "../../services/questions";
import { useWorkspaceRecords } from "../records/useWorkspaceRecords";
import { WorkspaceListScreen } from "../records/WorkspaceListScreen";
import { getQuestionSearchFields, listQuestions } from "./questionLists";
import { QuestionRow } from "./QuestionRow";

function selectQuestions({ questions }: StudySnapshot): ParkedQuestion[] {
  return questions;
}

export function OpenQuestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const queryOptions = getOpenQuestionsQueryOptions(useApiClient(), useWorkspace().workspace.id);
  const records = useWorkspaceRecords(queryOptions, selectQuestions);

  return (
    <WorkspaceListScreen
      title={t("questions.workspace.title")}
      searchLabel={t("questions.search")}
      records={records}
      listItems={(questions) => listQuestions(questions, "open")}
      getSearchFields={getQuestionSearchFields}
      renderItem={(question) => (
        <QuestionRow
          question={question}
          syncState={question.number === null ? "pending" : undefined}
          onSelect={(id) => openRecord(question.studyId, "Parked", id)}
        />
      )}
      empty={
        <EmptyState
          icon="MessageQuestion"
          title={t("questions.emptyStates.open.title")}
          message={t("questions.workspace.emptyMessage")}
        />
      }
    />
  );
}
