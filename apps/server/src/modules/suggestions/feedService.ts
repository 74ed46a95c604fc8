import { hash } from "node:crypto";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { listAcceptedItems } from "@hazroom/domain/suggestions/chains";
import type { ServerContext } from "../../context";
import { listFeedCandidates } from "./repository";

export async function getAcceptedItemsFeed(
  context: ServerContext,
  studyId: string,
): Promise<{ items: Suggestion[]; etag: string }> {
  const items = listAcceptedItems(await listFeedCandidates(context.database, studyId));
  // A decided suggestion never changes, so its id and decision time stand for its content.
  const version = items.map(({ id, decidedAt }) => `${id} ${decidedAt}`).join();
  return { items, etag: `"${hash("sha256", version, "base64url")}"` };
}
