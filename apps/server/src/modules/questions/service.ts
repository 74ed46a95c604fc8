import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { ServerContext } from "../../context";
import { listOpenQuestions } from "./repository";

export async function getOpenQuestions(
  context: ServerContext,
  workspaceId: string,
): Promise<{ questions: ParkedQuestion[] }> {
  return { questions: await listOpenQuestions(context.database, workspaceId) };
}
