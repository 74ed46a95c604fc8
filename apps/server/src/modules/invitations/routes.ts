import { CreateInvitationBody, Invitation, Membership } from "@hazroom/domain/schemas/workspace";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams, NoContent } from "../../http/schemas";
import { getMember, getUser } from "../access/requestAccess";
import { acceptInvitation, createInvitation, listInvitations, revokeInvitation } from "./service";

const tags = ["Members"];

export function registerInvitationRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/invitations",
    {
      config: { access: { scope: "workspace", adminOnly: true } },
      schema: {
        summary: "List a workspace's pending invitations",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ invitations: Type.Array(Invitation) }) },
      },
    },
    async (request) => ({ invitations: await listInvitations(context, request.params.id) }),
  );

  server.post(
    "/workspaces/:id/invitations",
    {
      // The service checks the role, after its replay check.
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "Invite an email address (admins on a paid plan)",
        tags,
        params: IdParams,
        body: CreateInvitationBody,
        response: { 200: Invitation, 201: Invitation },
      },
    },
    async (request, reply) => {
      const { record, isReplay } = await createInvitation(
        context,
        getMember(request),
        request.body,
      );
      return reply.code(isReplay ? 200 : 201).send(record);
    },
  );

  server.post(
    "/invitations/:id/accept",
    {
      config: { access: "user" },
      schema: {
        summary: "Accept an invitation to the caller's address",
        tags,
        params: IdParams,
        response: { 200: Membership },
      },
    },
    (request) => acceptInvitation(context, getUser(request), request.params.id),
  );

  server.delete(
    "/invitations/:id",
    {
      config: { access: { scope: "invitation", adminOnly: true } },
      schema: {
        summary: "Revoke a pending invitation",
        tags,
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await revokeInvitation(context, getMember(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
