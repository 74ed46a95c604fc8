import { MAX_DRAWING_BYTES } from "@hazroom/domain/limits";
import { FilePart } from "@hazroom/domain/schemas/photo";
import { Drawing } from "@hazroom/domain/schemas/suggestion";
import { DrawingFields } from "@hazroom/domain/schemas/suggestionRequests";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { BinaryContent, IdParams } from "../../http/schemas";
import { sendStoredFile } from "../../infrastructure/storage/sendStoredFile";
import { createUploadHooks, getUploadedFile } from "../../infrastructure/uploads/multipart";
import { getActor, getStudyId } from "../access/requestAccess";
import { addDrawing, getDrawing } from "./service";

const tags = ["Drawings"];

export function registerDrawingRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/drawings",
    {
      config: { access: { scope: "study", allowApiKey: true } },
      schema: {
        summary: "Add a drawing from a PNG, a JPEG or one PDF page (facilitators and API keys)",
        tags,
        consumes: ["multipart/form-data"],
        params: IdParams,
        body: Type.Object({ ...DrawingFields.properties, file: FilePart }),
        response: { 200: Drawing, 201: Drawing },
      },
      ...createUploadHooks(MAX_DRAWING_BYTES),
    },
    async (request, reply) => {
      const { params, body } = request;
      const { record, isReplay } = await addDrawing(
        context,
        getActor(request),
        params.id,
        body,
        getUploadedFile(request),
      );
      return reply.code(isReplay ? 200 : 201).send(record);
    },
  );

  server.get(
    "/drawings/:id/file",
    {
      config: { access: { scope: "drawing" } },
      schema: {
        summary: "Download a drawing's image",
        tags,
        produces: ["image/png", "image/jpeg"],
        params: IdParams,
        response: { 200: BinaryContent },
      },
    },
    async (request, reply) => {
      const drawing = await getDrawing(context, getStudyId(request), request.params.id);
      return sendStoredFile(reply, context.fileStorage, {
        key: drawing.storageKey,
        contentType: drawing.mediaType,
        etag: drawing.sha256,
      });
    },
  );
}
