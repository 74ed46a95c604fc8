import { Entitlement } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { getMemberEntitlement } from "./service";

export function registerEntitlementRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/entitlement",
    {
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "Get a workspace's plan, limits and usage",
        tags: ["Workspaces"],
        params: IdParams,
        response: { 200: Entitlement },
      },
    },
    (request) => getMemberEntitlement(context, getMember(request)),
  );
}
