import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ServerContext } from "../../context";
import { listOpenRecommendations } from "./repository";

export async function getOpenRecommendations(
  context: ServerContext,
  workspaceId: string,
  ownerId: string | undefined,
): Promise<{ recommendations: Recommendation[] }> {
  return { recommendations: await listOpenRecommendations(context.database, workspaceId, ownerId) };
}
