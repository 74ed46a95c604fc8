import { Membership, UpdateMembershipBody } from "@hazroom/domain/schemas/workspace";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { listMembers, updateMembership } from "./service";

const tags = ["Members"];

export function registerMembershipRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/members",
    {
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "List a workspace's members, inactive ones included",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ members: Type.Array(Membership) }) },
      },
    },
    async (request) => ({ members: await listMembers(context, request.params.id) }),
  );

  server.patch(
    "/memberships/:id",
    {
      config: { access: { scope: "membership" } },
      schema: {
        summary: "Change a membership",
        description:
          "Needs an admin. A member may set their own `company` and `discipline`, and `active: false` to leave.",
        tags,
        params: IdParams,
        body: UpdateMembershipBody,
        response: { 200: Membership },
      },
    },
    (request) => updateMembership(context, getMember(request), request.params.id, request.body),
  );
}
