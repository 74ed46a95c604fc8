import { DomainError } from "../errors";
import type { RecordChange } from "../recordChange";
import type { Comment } from "../schemas/comment";
import type { MutationData } from "../schemas/mutation";
import { createRecordFields, type MutationContext } from "./mutationContext";

export const COMMENT_TARGET_TYPES = ["session", "question", "recommendation"] as const;

export function addComment(
  { lookup, actor, occurredAt }: MutationContext,
  { commentId, targetId, text }: MutationData<"comment.add">,
): RecordChange<"comment"> {
  if (!COMMENT_TARGET_TYPES.some((recordType) => lookup.getRecord(recordType, targetId))) {
    throw new DomainError(
      "not_found",
      `targetId ${targetId} is not a session, question or recommendation of this study`,
    );
  }
  const record: Comment = {
    targetId,
    ...createRecordFields(lookup, commentId),
    text,
    createdBy: actor.userId,
    createdByName: actor.displayName,
    createdAt: occurredAt,
  };
  return { recordType: "comment", action: "comment.added", record, previous: null };
}
