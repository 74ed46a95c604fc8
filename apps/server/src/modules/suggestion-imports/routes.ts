import { MAX_IMPORT_BYTES } from "@hazroom/domain/limits";
import { FilePart } from "@hazroom/domain/schemas/photo";
import { ImportResult, SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import {
  IMPORT_TEMPLATE_HEADER,
  IMPORT_TEMPLATE_PATH,
} from "@hazroom/domain/suggestions/importTemplate";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { createUploadHooks, getUploadedFile } from "../../infrastructure/uploads/multipart";
import { getActor } from "../access/requestAccess";
import { importSuggestions } from "./service";

const tags = ["Suggestions"];

export function registerSuggestionImportRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/suggestion-imports",
    {
      config: { access: { scope: "study", allowApiKey: true } },
      schema: {
        summary: "Import suggestions from a CSV, XLSX or JSON file (facilitators and API keys)",
        tags,
        consumes: ["multipart/form-data"],
        params: IdParams,
        querystring: Type.Object({ dryRun: Type.Optional(Type.Boolean()) }),
        body: Type.Object({ ...SuggestionSource.properties, file: FilePart }),
        response: { 200: ImportResult, 201: ImportResult },
      },
      ...createUploadHooks(MAX_IMPORT_BYTES),
    },
    async (request, reply) => {
      const isDryRun = request.query.dryRun ?? false;
      const input = { ...request.body, file: getUploadedFile(request), isDryRun };
      const result = await importSuggestions(context, getActor(request), request.params.id, input);
      return reply.code(isDryRun ? 200 : 201).send(result);
    },
  );

  server.get(
    IMPORT_TEMPLATE_PATH,
    {
      config: { access: "public" },
      schema: {
        summary: "Download the empty import template",
        tags,
        produces: ["text/csv"],
        response: { 200: Type.String() },
      },
    },
    async (_request, reply) =>
      reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="hazroom-suggestions.csv"')
        // The byte order mark makes Excel save the filled-in file as UTF-8.
        .send(`\uFEFF${IMPORT_TEMPLATE_HEADER}\r\n`),
  );
}
