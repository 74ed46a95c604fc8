import { getCalendarDate } from "@hazroom/domain/lateness";
import { Export, ExportRequest } from "@hazroom/domain/schemas/export";
import { create as createContentDisposition } from "content-disposition";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { BinaryContent, IdParams } from "../../http/schemas";
import { sendStoredFile } from "../../infrastructure/storage/sendStoredFile";
import { getMember, getStudyId } from "../access/requestAccess";
import { FILE_TYPES } from "./exportFiles";
import type { LinkedExport } from "./repository";
import { getExport, getLinkedExport, listExports, requestExport } from "./service";
import { SignedLinkQuery } from "./signedLinks";
import { registerViewerRoutes } from "./viewer/routes";

const tags = ["Exports"];

function formatFilename({ studyTitle, requestedAt, timeZone, format }: LinkedExport): string {
  const title = studyTitle.replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ").trim();
  return `${title} ${getCalendarDate(new Date(requestedAt), timeZone)}.${FILE_TYPES[format].extension}`;
}

export function registerExportRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/exports",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Request an export",
        tags,
        params: IdParams,
        body: ExportRequest,
        response: { 200: Export, 202: Export },
      },
    },
    async (request, reply) => {
      const { record, isReplay } = await requestExport(
        context,
        getMember(request),
        request.params.id,
        request.body,
      );
      return reply.code(isReplay ? 200 : 202).send(record);
    },
  );

  server.get(
    "/studies/:id/exports",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "List a study's exports",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ exports: Type.Array(Export) }) },
      },
    },
    async (request) => ({
      exports: await listExports(context, getMember(request), request.params.id),
    }),
  );

  server.get(
    "/exports/:id",
    {
      config: { access: { scope: "export" } },
      schema: {
        summary: "Get an export, with fresh links",
        tags,
        params: IdParams,
        response: { 200: Export },
      },
    },
    (request) => getExport(context, getMember(request), getStudyId(request), request.params.id),
  );

  server.get(
    "/exports/:id/file",
    {
      config: { access: "public" },
      schema: {
        summary: "Download an export by its signed link",
        tags,
        params: IdParams,
        querystring: SignedLinkQuery,
        response: { 200: BinaryContent },
      },
    },
    async (request, reply) => {
      const record = await getLinkedExport(context, request.params.id, request.query);
      reply.header("content-disposition", createContentDisposition(formatFilename(record)));
      return sendStoredFile(reply, context.fileStorage, {
        key: record.fileKey,
        contentType: FILE_TYPES[record.format].mediaType,
        etag: record.sha256,
      });
    },
  );

  registerViewerRoutes(server, context);
}
