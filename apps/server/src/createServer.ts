import { randomUUID } from "node:crypto";
import multipart from "@fastify/multipart";
import type { TypeBoxTypeProvider } from "@fastify/type-provider-typebox";
import { MAX_JSON_BYTES } from "@hazroom/domain/limits";
import Fastify from "fastify";
import type { ServerContext } from "./context";
import type { ApiServer } from "./http/apiServer";
import { handleError, handleUnknownRoute } from "./http/errorHandler";
import { registerJsonParser } from "./http/jsonParser";
import { registerOpenApi } from "./http/openApi";
import { registerSecurityHeaders } from "./http/securityHeaders";
import { compileResponseSerializer } from "./http/serialization";
import { compileRequestValidator } from "./http/validation";
import { registerWebApp } from "./http/webApp";
import { RequestLogController } from "./logger";
import { registerAccessControl } from "./modules/access/accessControl";
import { registerSockets } from "./modules/access/sockets";
import { registerAccountRoutes } from "./modules/accounts/routes";
import { registerApiKeyRoutes } from "./modules/api-keys/routes";
import { registerAuditRoutes } from "./modules/audit/routes";
import { registerAuthRoutes } from "./modules/auth/routes";
import { registerChangesRoutes } from "./modules/changes/routes";
import { registerDrawingRoutes } from "./modules/drawings/routes";
import { registerEntitlementRoutes } from "./modules/entitlements/routes";
import { registerExportRoutes } from "./modules/exports/routes";
import { registerHealthRoutes } from "./modules/health/routes";
import { registerInvitationRoutes } from "./modules/invitations/routes";
import { registerMembershipRoutes } from "./modules/memberships/routes";
import { registerMutationRoutes } from "./modules/mutations/routes";
import { registerPhotoRoutes } from "./modules/photos/routes";
import { registerQuestionRoutes } from "./modules/questions/routes";
import { registerRecommendationRoutes } from "./modules/recommendations/routes";
import { registerSignOffRoutes } from "./modules/sign-offs/routes";
import { registerStudyRoutes } from "./modules/studies/routes";
import { registerSuggestionImportRoutes } from "./modules/suggestion-imports/routes";
import { registerSuggestionRoutes } from "./modules/suggestions/routes";
import { registerWorkspaceRoutes } from "./modules/workspaces/routes";

const ROUTE_MODULES = [
  registerAccountRoutes,
  registerApiKeyRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  registerChangesRoutes,
  registerDrawingRoutes,
  registerEntitlementRoutes,
  registerExportRoutes,
  registerHealthRoutes,
  registerInvitationRoutes,
  registerMembershipRoutes,
  registerMutationRoutes,
  registerPhotoRoutes,
  registerQuestionRoutes,
  registerRecommendationRoutes,
  registerSignOffRoutes,
  registerStudyRoutes,
  registerSuggestionImportRoutes,
  registerSuggestionRoutes,
  registerWorkspaceRoutes,
];

/** A photo on a plant link takes minutes to arrive, so a request may be slow but not silent. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 2 * 60_000;

/** Builds the HTTP server without listening. */
export async function createServer(context: ServerContext): Promise<ApiServer> {
  const { settings } = context;
  const server: ApiServer = Fastify({
    loggerInstance: context.logger,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<TypeBoxTypeProvider>();

  server.setValidatorCompiler(compileRequestValidator);
  server.setSerializerCompiler(compileResponseSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerJsonParser(server);
  await server.register(multipart);

  await registerSecurityHeaders(server, settings);
  await registerAccessControl(server, context);
  await registerOpenApi(server, settings.publicUrl);
  for (const registerRoutes of ROUTE_MODULES) registerRoutes(server, context);
  registerSockets(server, context);
  if (settings.webAppDirectory !== null) await registerWebApp(server, settings.webAppDirectory);
  return server;
}
