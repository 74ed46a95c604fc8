import { MAX_IMPORT_BYTES } from "@hazroom/domain/limits";
import { Suggestion } from "@hazroom/domain/schemas/suggestion";
import {
  DecisionRequest,
  DecisionResult,
  IngestionResult,
  SuggestionBatch,
  SupersedeRequest,
} from "@hazroom/domain/schemas/suggestionRequests";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams, NoContent } from "../../http/schemas";
import { getActor, getMember, getStudyId } from "../access/requestAccess";
import { decideSuggestion, supersedeSuggestion } from "./decisionService";
import { getAcceptedItemsFeed } from "./feedService";
import { ingestSuggestions } from "./ingestionService";

const tags = ["Suggestions"];

export function registerSuggestionRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/suggestions",
    {
      config: { access: { scope: "study", allowApiKey: true } },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: "Add a model's suggestions, all or nothing (facilitators and API keys)",
        tags,
        params: IdParams,
        body: SuggestionBatch,
        response: { 201: IngestionResult },
      },
    },
    async (request, reply) => {
      const ingestion = {
        actor: getActor(request),
        studyId: request.params.id,
        batch: request.body,
      };
      return reply.code(201).send(await ingestSuggestions(context, ingestion));
    },
  );

  server.post(
    "/suggestions/:id/decide",
    {
      config: { access: { scope: "suggestion" } },
      schema: {
        summary: "Accept or reject a pending suggestion, finally (engineers)",
        tags,
        params: IdParams,
        body: DecisionRequest,
        response: { 200: DecisionResult },
      },
    },
    (request) => {
      const address = { studyId: getStudyId(request), suggestionId: request.params.id };
      return decideSuggestion(context, getMember(request), address, request.body);
    },
  );

  server.post(
    "/suggestions/:id/supersede",
    {
      config: { access: { scope: "suggestion" } },
      schema: {
        summary: "Raise a decided suggestion again, as a pending copy (engineers)",
        tags,
        params: IdParams,
        body: SupersedeRequest,
        response: { 200: Suggestion, 201: Suggestion },
      },
    },
    async (request, reply) => {
      const address = { studyId: getStudyId(request), suggestionId: request.params.id };
      const result = await supersedeSuggestion(context, getMember(request), address, request.body);
      return reply.code(result.isReplay ? 200 : 201).send(result.record);
    },
  );

  server.get(
    "/studies/:id/accepted-items",
    {
      config: { access: { scope: "study", allowApiKey: true } },
      schema: {
        summary: "List the accepted suggestions that have no decided successor, with an ETag",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ items: Type.Array(Suggestion) }), 304: NoContent },
      },
    },
    async (request, reply) => {
      const { items, etag } = await getAcceptedItemsFeed(context, request.params.id);
      void reply.headers({ etag, "cache-control": "private, no-cache" });
      const isUnchanged = request.headers["if-none-match"]?.includes(etag);
      return isUnchanged ? reply.code(304).send(undefined) : reply.send({ items });
    },
  );
}
