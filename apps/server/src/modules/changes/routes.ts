import { StudyChanges } from "@hazroom/domain/schemas/changes";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getChanges } from "./service";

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
      // A row has exactly its record's fields, and for a large page the native serialiser is faster.
      serializerCompiler: () => (changes) => JSON.stringify(changes),
      schema: {
        summary: "Read the records that changed after a sequence",
        tags: ["Studies"],
        params: IdParams,
        querystring: ChangesQuery,
        response: { 200: StudyChanges },
      },
    },
    (request) => getChanges(context, request.params.id, request.query),
  );
}
