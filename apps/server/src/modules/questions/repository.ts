import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { Database } from "../../database/connection";

export function listOpenQuestions(
  database: Database,
  workspaceId: string,
): Promise<ParkedQuestion[]> {
  return database
    .selectFrom("questions")
    .innerJoin("studies", "studies.id", "questions.studyId")
    .selectAll("questions")
    .where("studies.workspaceId", "=", workspaceId)
    .where("questions.state", "=", "open")
    .orderBy("questions.studyId")
    .orderBy("questions.number")
    .execute();
}
