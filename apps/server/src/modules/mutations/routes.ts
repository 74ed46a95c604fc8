import { MAX_MUTATIONS_PER_REQUEST } from "@hazroom/domain/limits";
import { Mutation } from "@hazroom/domain/schemas/mutation";
import { NullableString } from "@hazroom/domain/schemas/primitives";
import Type, { type TArray, type TObject, type TSchema } from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { ErrorBodySchema, IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { applyMutations } from "./service";

function MutationBatch<Item extends TSchema>(item: Item): TObject<{ mutations: TArray<Item> }> {
  return Type.Object({ mutations: Type.Array(item, { maxItems: MAX_MUTATIONS_PER_REQUEST }) });
}

const MutationResults = Type.Object({
  results: Type.Array(
    Type.Object({
      id: NullableString,
      status: Type.Enum(["applied", "duplicate", "rejected"]),
      error: Type.Optional(ErrorBodySchema),
    }),
  ),
  sequence: Type.Integer({ description: "Size of the study's log after the batch" }),
});

export function registerMutationRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/mutations",
    {
      // The service validates each item by itself, so that a malformed one rejects only itself.
      config: { access: { scope: "study" }, documentedBody: MutationBatch(Mutation) },
      schema: {
        summary: "Apply a batch of mutations in order",
        tags: ["Studies"],
        params: IdParams,
        body: MutationBatch(Type.Unknown()),
        response: { 200: MutationResults },
      },
    },
    (request) =>
      applyMutations(context, getMember(request), request.params.id, request.body.mutations),
  );
}
