import { Uuid } from "@hazroom/domain/schemas/primitives";
import { Recommendation } from "@hazroom/domain/schemas/recommendation";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getOpenRecommendations } from "./service";

export function registerRecommendationRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/recommendations",
    {
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "List the recommendations of a workspace that are not closed",
        tags: ["Studies"],
        params: IdParams,
        querystring: Type.Object({ ownerId: Type.Optional(Uuid) }),
        response: { 200: Type.Object({ recommendations: Type.Array(Recommendation) }) },
      },
    },
    (request) => getOpenRecommendations(context, request.params.id, request.query.ownerId),
  );
}
