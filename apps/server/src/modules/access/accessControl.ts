import { createNotFoundError, DomainError } from "@hazroom/domain/errors";
import type { FastifyRequest } from "fastify";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { getBearerToken } from "../../http/bearerToken";
import { createRateLimiters } from "../../http/rateLimits";
import { IdParams } from "../../http/schemas";
import { parseInput } from "../../http/validation";
import { authenticateToken } from "../auth/authenticate";
import type { Principal } from "./actor";
import { findRecordAccess } from "./repository";
import type { RouteAccess } from "./requestAccess";

async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Principal> {
  const token = getBearerToken(request.headers);
  const principal = token && (await authenticateToken(context, token));
  if (!principal) {
    throw new DomainError("unauthenticated", "the bearer token is missing, expired or revoked");
  }
  return principal;
}

/** Answers an outsider exactly as it answers an unknown id, so that ids cannot be probed. */
async function authorizeWorkspaceAccess(
  context: ServerContext,
  principal: Principal,
  access: Exclude<RouteAccess, string>,
  recordId: string,
): Promise<FastifyRequest["workspaceAccess"]> {
  const userId = principal.type === "user" ? principal.id : null;
  const record = await findRecordAccess(context.database, access.scope, recordId, userId);

  if (principal.type === "api_key" && record?.workspaceId === principal.workspaceId) {
    return { actor: principal, studyId: record.studyId };
  }
  if (!record?.membershipId) {
    throw createNotFoundError(access.scope, recordId);
  }
  if (access.adminOnly && record.role !== "admin") {
    throw new DomainError("forbidden", "this route requires the workspace role admin");
  }
  const { studyId, ...membership } = record;
  return {
    actor: { type: "user", id: principal.id, name: principal.name, ...membership },
    studyId,
  };
}

/**
 * Enforces each route's `config.access` and the rate limits before the request's body is read.
 * Registering a route without `config.access` throws.
 */
export async function registerAccessControl(
  server: ApiServer,
  context: ServerContext,
): Promise<void> {
  const { limitByAddress, limitByCredential } = await createRateLimiters(
    server,
    context.settings.rateLimitPerMinute,
  );
  server.decorateRequest("principal", null);
  server.decorateRequest("workspaceAccess", null);

  server.addHook("onRoute", (route) => {
    if (!route.config?.access) throw new Error(`route ${route.url} has no config.access`);
  });

  server.addHook("onRequest", async (request) => {
    if (request.is404) return;
    const { access = "user", url } = request.routeOptions.config;
    if (url.startsWith("/auth/")) await limitByAddress(request);
    if (access === "public") return;

    const principal = await authenticateRequest(context, request);
    request.principal = principal;
    await limitByCredential(request);

    if (principal.type === "api_key" && (access === "user" || !access.allowApiKey)) {
      throw new DomainError("forbidden", "an API key may not call this route");
    }
    if (access === "user") return;
    const { id } = parseInput(IdParams, request.params);
    request.workspaceAccess = await authorizeWorkspaceAccess(context, principal, access, id);
  });
}
