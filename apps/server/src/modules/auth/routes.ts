import {
  CodeCredentials,
  PasswordCredentials,
  SignInResult,
} from "@hazroom/domain/schemas/account";
import { Email } from "@hazroom/domain/schemas/workspace";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { NoContent } from "../../http/schemas";
import { getUser } from "../access/requestAccess";
import { requestSignInCode, signInWithCode } from "./codeService";
import { signInWithPassword } from "./passwordService";
import { signOut } from "./signOut";

const tags = ["Sign-in"];

export function registerAuthRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/auth/login",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign in with a password",
        tags,
        body: PasswordCredentials,
        response: { 200: SignInResult },
      },
    },
    (request) => signInWithPassword(context, request.body),
  );

  server.post(
    "/auth/magic",
    {
      config: { access: "public" },
      schema: {
        summary: "Mail a sign-in code and link, whether or not the address has an account",
        tags,
        body: Type.Object({ email: Email }),
        response: { 202: Type.Object({}) },
      },
    },
    async (request, reply) => {
      await requestSignInCode(context, request.body.email);
      return reply.code(202).send({});
    },
  );

  server.post(
    "/auth/magic/verify",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign in with a mailed code, creating the account if it is new",
        tags,
        body: CodeCredentials,
        response: { 200: SignInResult },
      },
    },
    (request) => signInWithCode(context, request.body),
  );

  server.post(
    "/auth/logout",
    {
      config: { access: "user" },
      schema: { summary: "Revoke the request's token", tags, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await signOut(context, getUser(request));
      return reply.code(204).send();
    },
  );
}
