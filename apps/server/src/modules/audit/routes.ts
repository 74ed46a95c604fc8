import { Discrepancy } from "@hazroom/domain/schemas/audit";
import {
  AuditCheckpoint,
  AuditCheckpointQuery,
  AuditEventPage,
  AuditEventQuery,
  AuditSummary,
  AuditVerification,
  DiscrepancyRequest,
  VerificationRequest,
} from "@hazroom/domain/schemas/auditEvent";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { reportDiscrepancy } from "./discrepancyService";
import { getCheckpoint, listEvents, summarizeLog } from "./eventService";
import { getVerification, requestVerification } from "./verificationService";

const tags = ["Audit trail"];

const LOG_ROUTES = [
  { prefix: "/studies/:id", access: { scope: "study" } },
  { prefix: "/workspaces/:id", access: { scope: "workspace", adminOnly: true } },
] as const;

function registerLogRoutes(
  server: ApiServer,
  context: ServerContext,
  { prefix, access }: (typeof LOG_ROUTES)[number],
): void {
  server.get(
    `${prefix}/audit-events`,
    {
      config: { access },
      schema: {
        summary: `List a ${access.scope}'s events`,
        description: "Ascending with `afterSequence`, otherwise newest first.",
        tags,
        params: IdParams,
        querystring: AuditEventQuery,
        response: { 200: AuditEventPage },
      },
      // Devices hash what they receive, so no field may be dropped or coerced to fit the schema.
      serializerCompiler: () => (page) => JSON.stringify(page),
    },
    (request) => listEvents(context, request.params.id, request.query),
  );

  server.get(
    `${prefix}/audit-summary`,
    {
      config: { access },
      schema: {
        summary: `Count a ${access.scope}'s events by action, and list their actors`,
        tags,
        params: IdParams,
        response: { 200: AuditSummary },
      },
    },
    (request) => summarizeLog(context, request.params.id),
  );

  server.get(
    `${prefix}/audit-checkpoint`,
    {
      config: { access },
      schema: {
        summary: `Get a ${access.scope}'s signed checkpoint, with proofs`,
        tags,
        params: IdParams,
        querystring: AuditCheckpointQuery,
        response: { 200: AuditCheckpoint },
      },
    },
    (request) => getCheckpoint(context, request.params.id, request.query),
  );
}

function registerVerificationRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/audit-verifications",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Start checking a study's tables and files against its log",
        tags,
        params: IdParams,
        body: VerificationRequest,
        response: { 200: AuditVerification, 201: AuditVerification },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const result = await requestVerification(context, getMember(request), params.id, body?.id);
      return reply.code(result.isReplay ? 200 : 201).send(result.verification);
    },
  );

  server.get(
    "/audit-verifications/:id",
    {
      config: { access: { scope: "audit_verification" } },
      schema: {
        summary: "Get a verification's state and result",
        tags,
        params: IdParams,
        response: { 200: AuditVerification },
      },
    },
    (request) => getVerification(context, request.params.id),
  );
}

export function registerAuditRoutes(server: ApiServer, context: ServerContext): void {
  for (const logRoute of LOG_ROUTES) registerLogRoutes(server, context, logRoute);
  registerVerificationRoutes(server, context);

  server.post(
    "/studies/:id/audit-discrepancies",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Report a signed checkpoint that the study's log contradicts",
        tags,
        params: IdParams,
        body: DiscrepancyRequest,
        response: { 200: Discrepancy, 201: Discrepancy },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const result = await reportDiscrepancy(context, getMember(request), params.id, body);
      return reply.code(result.isReplay ? 200 : 201).send(result.discrepancy);
    },
  );

  server.get(
    "/audit-keys",
    {
      config: { access: "public" },
      schema: {
        summary: "List the verifier keys, the current one first",
        tags,
        response: { 200: Type.Object({ verifierKeys: Type.Array(Type.String()) }) },
      },
    },
    () => ({ verifierKeys: context.auditKeys.verifierKeys.map((key) => key.text) }),
  );
}
