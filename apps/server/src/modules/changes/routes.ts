import { StudyChanges } from "@hazroom/domain/schemas/changes";
import type { FastifyReply } from "fastify";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getChangesJson } from "./service";

const ChangesQuery = Type.Object({
  afterSequence: Type.Optional(
    Type.Integer({ minimum: 0, description: "The `sequence` of the previous page" }),
  ),
  fromTreeSize: Type.Optional(
    Type.Integer({ minimum: 0, description: "Size of the checkpoint to prove consistency with" }),
  ),
});

export function registerChangesRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/studies/:id/changes",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Read the records that changed after a sequence",
        tags: ["Studies"],
        params: IdParams,
        querystring: ChangesQuery,
        response: { 200: StudyChanges },
      },
    },
    async (request, reply) => {
      const json = await getChangesJson(context, request.params.id, request.query);
      // Fastify sends bytes as they are, but types the payload by the response schema.
      return (reply as FastifyReply).type("application/json; charset=utf-8").send(json);
    },
  );
}
