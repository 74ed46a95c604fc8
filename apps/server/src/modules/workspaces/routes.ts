import { CreateWorkspaceBody, Workspace } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { getUser } from "../access/requestAccess";
import { createWorkspace } from "./service";

export function registerWorkspaceRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/workspaces",
    {
      config: { access: "user" },
      schema: {
        summary: "Create a Basic workspace with the caller as its admin",
        tags: ["Workspaces"],
        body: CreateWorkspaceBody,
        response: { 200: Workspace, 201: Workspace },
      },
    },
    async (request, reply) => {
      const { record, isReplay } = await createWorkspace(context, getUser(request), request.body);
      return reply.code(isReplay ? 200 : 201).send(record);
    },
  );
}
