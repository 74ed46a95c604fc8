import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReportData } from "./reportData";

export function describeOrigin(data: ReportData, recommendation: Recommendation): string {
  const { sourceSuggestionId, sourceQuestionId, createdByName } = recommendation;
  if (sourceSuggestionId)
    return `AI suggestion ${data.getLabel(sourceSuggestionId)}, accepted by ${createdByName}`;
  if (sourceQuestionId)
    return `Question ${data.getLabel(sourceQuestionId)}, added by ${createdByName}`;
  return `Raised by the team, added by ${createdByName}`;
}

export function describeComments(data: ReportData, targetId: string): string[] {
  return (data.commentsByTarget.get(targetId) ?? []).map(
    ({ createdAt, createdByName, text }) =>
      `${data.dates.formatDateTime(createdAt)} · ${createdByName}: ${text}`,
  );
}
