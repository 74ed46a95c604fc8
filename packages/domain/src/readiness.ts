import { isRecommendationLate } from "./lateness";
import { ACTIONS_BY_RECORD_TYPE, type AuditAction } from "./recordChange";
import { compareRecordNumbers, formatRecordLabel } from "./recordLabels";
import type { ReadinessItem } from "./schemas/audit";
import type { StudySnapshot } from "./schemas/changes";
import type { Recommendation } from "./schemas/recommendation";
import { findFlaggedRecommendations } from "./suggestions/chains";

/** Events that leave a study's content as it was, so a sign-off still covers it. */
export const NON_CONTENT_ACTIONS: readonly AuditAction[] = [
  ...ACTIONS_BY_RECORD_TYPE.export,
  ...ACTIONS_BY_RECORD_TYPE.sign_off,
];

type ReadinessRecords = Pick<
  StudySnapshot,
  "study" | "sessions" | "questions" | "suggestions" | "recommendations"
>;

function createRecordItems(
  code: ReadinessItem["code"],
  recordType: Parameters<typeof formatRecordLabel>[0],
  records: { id: string; number: number | null }[],
): ReadinessItem[] {
  return records.sort(compareRecordNumbers).map(({ id, number }) => ({
    code,
    targetId: id,
    label: formatRecordLabel(recordType, number),
  }));
}

function listStudyItems({ study, sessions }: ReadinessRecords): ReadinessItem[] {
  const coveredNodes = new Set(
    sessions.flatMap((session) => (session.state === "closed" ? session.nodes : [])),
  );
  const items = [...new Set(study.nodes)]
    .filter((node) => !coveredNodes.has(node))
    .map((label): ReadinessItem => ({ code: "node_not_covered", targetId: study.id, label }));
  return study.scope
    ? items
    : [{ code: "scope_missing", targetId: study.id, label: null }, ...items];
}

/** Lists what an auditor would query, grouped by code. `today` is the viewer's calendar date. */
export function listReadinessItems(records: ReadinessRecords, today: string): ReadinessItem[] {
  const { sessions, questions, suggestions, recommendations } = records;
  const flaggedRecommendations = findFlaggedRecommendations(recommendations, suggestions);
  const listRecommendations = (
    code: ReadinessItem["code"],
    isQueried: (recommendation: Recommendation) => boolean,
  ): ReadinessItem[] =>
    createRecordItems(code, "recommendation", recommendations.filter(isQueried));
  const isOpen = ({ state }: { state: string }): boolean => state === "open";
  const pendingSuggestions = suggestions.filter(({ state }) => state === "pending");

  return [
    ...listStudyItems(records),
    ...createRecordItems("session_open", "session", sessions.filter(isOpen)),
    ...createRecordItems("question_open", "question", questions.filter(isOpen)),
    ...createRecordItems("suggestion_pending", "suggestion", pendingSuggestions),
    ...listRecommendations("recommendation_late", (record) => isRecommendationLate(record, today)),
    ...listRecommendations("recommendation_flagged", ({ id }) => flaggedRecommendations.has(id)),
    // An owner and a date matter while there is work to do; afterwards the outcome does.
    ...listRecommendations(
      "recommendation_owner_missing",
      ({ status, ownerName }) => status !== "closed" && ownerName === null,
    ),
    ...listRecommendations(
      "recommendation_due_date_missing",
      ({ status, dueDate }) => status !== "closed" && dueDate === null,
    ),
    ...listRecommendations(
      "recommendation_outcome_missing",
      ({ status, outcome }) => status === "closed" && outcome === null,
    ),
    ...listRecommendations(
      "lopa_reference_missing",
      ({ isLopaReferral, lopaReference }) => isLopaReferral && lopaReference === null,
    ),
  ];
}
