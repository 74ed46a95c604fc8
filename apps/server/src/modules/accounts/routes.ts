import { Account, SetPasswordBody, UpdateUserBody, User } from "@hazroom/domain/schemas/account";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { NoContent } from "../../http/schemas";
import { getUser } from "../access/requestAccess";
import { setPassword } from "../auth/passwordService";
import { deleteAccount, getAccount, updateProfile } from "./service";

const tags = ["Account"];

export function registerAccountRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/me",
    {
      config: { access: "user" },
      schema: {
        summary: "Get the caller, their workspaces and their invitations",
        tags,
        response: { 200: Account },
      },
    },
    (request) => getAccount(context, getUser(request).id),
  );

  server.patch(
    "/me",
    {
      config: { access: "user" },
      schema: {
        summary: "Change the caller's name or mail preferences",
        tags,
        body: UpdateUserBody,
        response: { 200: User },
      },
    },
    (request) => updateProfile(context, getUser(request).id, request.body),
  );

  server.delete(
    "/me",
    {
      config: { access: "user" },
      schema: { summary: "Delete the caller's account", tags, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await deleteAccount(context, getUser(request));
      return reply.code(204).send();
    },
  );

  server.put(
    "/me/password",
    {
      config: { access: "user" },
      schema: {
        summary: "Set the caller's password and revoke their other tokens",
        description:
          "`currentPassword` is required unless the token came from a code in the last 15 minutes.",
        tags,
        body: SetPasswordBody,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await setPassword(context, getUser(request), request.body);
      return reply.code(204).send();
    },
  );
}
