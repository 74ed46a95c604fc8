import { compareDates } from "@hazroom/domain/lateness";
import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";

export type QuestionState = ParkedQuestion["state"];

export function getQuestionSearchFields(question: ParkedQuestion): (string | null)[] {
  const { number, text, node, raisedByName, answer, answeredByName } = question;
  return [formatRecordLabel("question", number), text, node, raisedByName, answer, answeredByName];
}

/** Newest first: open questions by number, and answered ones by the time of the answer. */
export function listQuestions(
  questions: readonly ParkedQuestion[],
  state: QuestionState,
): ParkedQuestion[] {
  return questions
    .filter((question) => question.state === state)
    .sort(
      (first, second) =>
        compareDates(first.answeredAt, second.answeredAt) || compareRecordNumbers(first, second),
    )
    .reverse();
}
