import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { getMutationTargetId } from "@hazroom/domain/mutations/references";
import { rebaseMutation } from "@hazroom/domain/mutations/updateData";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import { validateText } from "@hazroom/domain/text";
import { isObject } from "../../api/parseJsonObject";
import type { MutationItem, OutboxError, OutboxItem } from "../../domain/OutboxItem";
import { i18n } from "../../i18n/i18n";
import { getItemError } from "../../sync/outbox/itemRelations";
import { formatItemText, formatItemTitle } from "./describeOutboxItem";

type CommentAction = "addAddendum" | "addFollowUp" | "addProgressNote";

/** A way to send a rejected item again: unchanged, or as `replacement`. */
export type Resolution = {
  action: "retry" | "useMine" | CommentAction;
  replacement?: MutationInput;
};

/** A closed register never reopens and an answer is never withdrawn. */
const FINAL_CAUSES: OutboxError["code"][] = ["session_closed", "already_answered", "file_missing"];

/** Causes that leave a comment possible: the record exists, and any member may comment on it. */
const COMMENTABLE_CAUSES: OutboxError["code"][] = [
  "session_closed",
  "already_answered",
  "update_conflict",
  "forbidden",
];

/** The server's record, if `item` was rejected because someone else had changed it. */
export function getConflictingRecord(item: OutboxItem): Record<string, unknown> | null {
  const error = getItemError(item);
  const current = error?.details?.current;
  return error?.code === "update_conflict" && isObject(current) ? current : null;
}

function getCommentTarget(
  { mutation }: MutationItem,
  code: OutboxError["code"],
): { action: CommentAction; targetId: string } | null {
  if (!COMMENTABLE_CAUSES.includes(code)) return null;
  switch (mutation.type) {
    case "attendance.mark":
    case "session.close":
    case "session.cancel":
      return code === "session_closed"
        ? { action: "addAddendum", targetId: mutation.data.sessionId }
        : null;
    case "question.answer":
    case "question.update":
      return { action: "addFollowUp", targetId: getMutationTargetId(mutation) };
    case "recommendation.update":
      return { action: "addProgressNote", targetId: mutation.data.targetId };
    default:
      return null;
  }
}

/** Not offered for text that a comment could hold only in part. */
function listCommentResolutions(item: MutationItem, code: OutboxError["code"]): Resolution[] {
  const target = getCommentTarget(item, code);
  const text =
    target?.action === "addAddendum"
      ? `${formatItemTitle(item)}\n${formatItemText(item)}`
      : formatItemText(item);
  if (!target || validateText(text, TEXT_LIMITS.long) !== null) return [];
  // No record has the mutation's id, so the comment can take it.
  const data = { commentId: item.id, targetId: target.targetId, text };
  return [{ action: target.action, replacement: { type: "comment.add", data } }];
}

/** The resolutions that fit an item's cause, with the most likely one last. */
export function listResolutions(item: OutboxItem): Resolution[] {
  const code = getItemError(item)?.code;
  if (code === undefined) return [];
  const retry: Resolution[] = FINAL_CAUSES.includes(code) ? [] : [{ action: "retry" }];
  if (item.kind === "photo") return retry;

  const comments = listCommentResolutions(item, code);
  const current = getConflictingRecord(item);
  if (!current) return [...comments, ...retry];
  const replacement = rebaseMutation(item.mutation, current, i18n.t("sync.conflictReason"));
  return [...comments, { action: "useMine", replacement }];
}
