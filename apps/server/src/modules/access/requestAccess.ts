import type { FastifyRequest } from "fastify";
import type { ApiKeyActor, MemberActor, Principal, UserPrincipal } from "./actor";
import type { AccessScope } from "./repository";

/**
 * Who may call a route: anyone, any signed-in user, or the active members of the workspace that
 * owns the record in `params.id`, whose type is `scope`.
 */
export type RouteAccess =
  "public" | "user" | { scope: AccessScope; allowApiKey?: boolean; adminOnly?: boolean };

declare module "fastify" {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    principal: Principal | null;
    workspaceAccess: { actor: MemberActor | ApiKeyActor; studyId: string | null } | null;
  }
}

type AuthorizedRequest = Pick<FastifyRequest, "principal" | "workspaceAccess">;

export function getUser({ principal }: AuthorizedRequest): UserPrincipal {
  if (principal?.type !== "user") throw new Error("config.access does not require a user");
  return principal;
}

export function getActor({ workspaceAccess }: AuthorizedRequest): MemberActor | ApiKeyActor {
  if (!workspaceAccess) throw new Error("config.access has no scope");
  return workspaceAccess.actor;
}

export function getMember(request: AuthorizedRequest): MemberActor {
  const actor = getActor(request);
  if (actor.type !== "user") throw new Error("config.access allows an API key");
  return actor;
}

/** Returns the id of the study that owns the record in `params.id`. */
export function getStudyId({ workspaceAccess }: AuthorizedRequest): string {
  if (!workspaceAccess?.studyId) throw new Error("config.access.scope is not part of a study");
  return workspaceAccess.studyId;
}
