import { ParkedQuestion } from "@hazroom/domain/schemas/question";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getOpenQuestions } from "./service";

export function registerQuestionRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/questions",
    {
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "List the open questions of every study in a workspace",
        tags: ["Studies"],
        params: IdParams,
        response: { 200: Type.Object({ questions: Type.Array(ParkedQuestion) }) },
      },
    },
    (request) => getOpenQuestions(context, request.params.id),
  );
}
