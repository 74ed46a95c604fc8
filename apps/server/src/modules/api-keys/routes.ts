import { ApiKey, CreateApiKeyBody, CreatedApiKey } from "@hazroom/domain/schemas/workspace";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams, NoContent } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { createApiKey, listApiKeys, revokeApiKey } from "./service";

const tags = ["API keys"];

export function registerApiKeyRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/api-keys",
    {
      config: { access: { scope: "workspace", adminOnly: true } },
      schema: {
        summary: "List a workspace's active API keys",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ apiKeys: Type.Array(ApiKey) }) },
      },
    },
    async (request) => ({ apiKeys: await listApiKeys(context, request.params.id) }),
  );

  server.post(
    "/workspaces/:id/api-keys",
    {
      // The service checks the role, after its replay check.
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "Create an API key, whose secret is returned once (admins)",
        tags,
        params: IdParams,
        body: CreateApiKeyBody,
        response: { 200: CreatedApiKey, 201: CreatedApiKey },
      },
    },
    async (request, reply) => {
      const { record, isReplay } = await createApiKey(context, getMember(request), request.body);
      return reply.code(isReplay ? 200 : 201).send(record);
    },
  );

  server.delete(
    "/api-keys/:id",
    {
      config: { access: { scope: "api_key", adminOnly: true } },
      schema: {
        summary: "Revoke an API key",
        tags,
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await revokeApiKey(context, getMember(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
