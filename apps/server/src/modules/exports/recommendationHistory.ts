import type { Payload } from "@hazroom/audit-log/event";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Transaction } from "../../database/connection";
import { groupBy } from "@hazroom/domain/groupBy";
import { listRecommendationUpdates } from "./repository";
import { formatCount, formatOutcome, STATUS_LABELS } from "./wording";
import { formatCalendarDate } from "./ZonedDates";

export type HistoryEntry = { sequence: number; at: string; text: string };

const HISTORY_FIELDS: Record<string, (recommendation: Recommendation) => string | null> = {
  wording: ({ text }) => `“${text}”`,
  node: ({ node }) => node,
  owner: ({ ownerName }) => ownerName,
  "due date": ({ dueDate }) => dueDate && formatCalendarDate(dueDate),
  status: ({ status }) => STATUS_LABELS[status],
  outcome: (recommendation) => recommendation.outcome && formatOutcome(recommendation),
  "closing note": ({ closedNote }) => closedNote && `“${closedNote}”`,
  "LOPA reference": ({ lopaReference }) => lopaReference,
  evidence: ({ photoIds }) => (photoIds.length > 0 ? formatCount(photoIds.length, "photo") : null),
};

function describeUpdate({ actorName, record, previousValues, reason }: Payload): string {
  const current = record as Recommendation;
  const previous = { ...current, ...previousValues };
  const changes = Object.entries(HISTORY_FIELDS).flatMap(([fieldName, formatValue]) => {
    const [before, after] = [formatValue(previous), formatValue(current)];
    if (before === after) return [];
    // The report prints the closing note above the history; a later change quotes this one.
    if (before === null && fieldName === "closing note") return "added the closing note";
    if (before === null) return `set the ${fieldName} to ${after}`;
    return after === null
      ? `cleared the ${fieldName} (was ${before})`
      : `changed the ${fieldName} from ${before} to ${after}`;
  });
  if (previous.isLopaReferral !== current.isLopaReferral) {
    changes.unshift(current.isLopaReferral ? "referred it to LOPA" : "withdrew the LOPA referral");
  }
  return `${actorName} ${changes.join("; ") || "updated it"}${reason ? `. Reason: ${reason}` : ""}`;
}

/** Returns each recommendation's updates from the log, oldest first. */
export async function loadRecommendationHistories(
  transaction: Transaction,
  studyId: string,
): Promise<Map<string, HistoryEntry[]>> {
  const entries = (await listRecommendationUpdates(transaction, studyId)).map((event) => {
    const payload = JSON.parse(event.payload) as Payload;
    return {
      targetId: event.targetId,
      sequence: event.sequence,
      at: payload.occurredAt ?? event.at,
      text: describeUpdate(payload),
    };
  });
  return groupBy(entries, ({ targetId }) => targetId);
}
