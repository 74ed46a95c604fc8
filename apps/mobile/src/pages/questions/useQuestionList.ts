import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { useMemo, useState } from "react";
import { useSearch } from "../../hooks/useSearch";
import { useDetailRecord } from "../records/useDetailRecord";
import { getQuestionSearchFields, listQuestions, type QuestionState } from "./questionLists";

type QuestionFilter = { state: QuestionState; query: string; node: string | null };

type QuestionList = {
  filter: QuestionFilter;
  changeFilter: (changes: Partial<QuestionFilter>) => void;
  matches: ParkedQuestion[];
  countByState: Record<QuestionState, number>;
  /** The question of the detail pane. */
  question: ParkedQuestion | undefined;
};

export function useQuestionList(
  questions: readonly ParkedQuestion[],
  selectedId: string | undefined,
): QuestionList {
  const [filter, setFilter] = useState<QuestionFilter>({ state: "open", query: "", node: null });
  const { state, query, node } = filter;
  const changeFilter: QuestionList["changeFilter"] = (changes) =>
    setFilter((current) => ({ ...current, ...changes }));

  const questionsInState = useMemo(() => listQuestions(questions, state), [questions, state]);
  const questionsOfNode = useMemo(
    () => questionsInState.filter((item) => node === null || item.node === node),
    [questionsInState, node],
  );
  const matches = useSearch(questionsOfNode, query, getQuestionSearchFields);
  const question = useDetailRecord({
    records: questions,
    selectedId,
    firstListed: matches[0],
    listKey: `${state}:${node}`,
  });

  // A link to a question also opens the list that holds it.
  const [revealedId, setRevealedId] = useState<string>();
  const selectedQuestion = question?.id === selectedId ? question : undefined;
  if (selectedQuestion?.id !== revealedId) {
    setRevealedId(selectedQuestion?.id);
    if (selectedQuestion) changeFilter({ state: selectedQuestion.state });
  }

  const openCount =
    state === "open" ? questionsInState.length : questions.length - questionsInState.length;
  const countByState = { open: openCount, answered: questions.length - openCount };
  return { filter, changeFilter, matches, countByState, question };
}
