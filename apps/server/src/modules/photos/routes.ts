import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import { Photo, RedactPhotoBody, UploadPhotoBody } from "@hazroom/domain/schemas/photo";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { BinaryContent, IdParams } from "../../http/schemas";
import { sendStoredFile } from "../../infrastructure/storage/sendStoredFile";
import { createUploadHooks, getUploadedFile } from "../../infrastructure/uploads/multipart";
import { getMember, getStudyId } from "../access/requestAccess";
import { getReadablePhoto, redactPhoto, uploadPhoto } from "./service";
import { getThumbnailKey } from "./storageKeys";

const tags = ["Photos"];

export function registerPhotoRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/photos",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Upload a photo",
        tags,
        consumes: ["multipart/form-data"],
        params: IdParams,
        body: UploadPhotoBody,
        response: { 200: Photo, 201: Photo },
      },
      ...createUploadHooks(MAX_PHOTO_BYTES),
    },
    async (request, reply) => {
      const { photo, isReplay } = await uploadPhoto(
        context,
        getMember(request),
        request.params.id,
        request.body,
        getUploadedFile(request),
      );
      return reply.code(isReplay ? 200 : 201).send(photo);
    },
  );

  for (const variant of ["file", "thumbnail"] as const) {
    server.get(
      `/photos/:id/${variant}`,
      {
        config: { access: { scope: "photo" } },
        schema: {
          summary: `Download a photo's ${variant}`,
          tags,
          params: IdParams,
          response: { 200: BinaryContent },
        },
      },
      async (request, reply) => {
        const photo = await getReadablePhoto(context, getStudyId(request), request.params.id);
        return sendStoredFile(reply, context.fileStorage, {
          key: variant === "file" ? photo.storageKey : getThumbnailKey(photo.storageKey),
          contentType: "image/jpeg",
          etag: photo.sha256,
        });
      },
    );
  }

  server.post(
    "/photos/:id/redact",
    {
      config: { access: { scope: "photo", adminOnly: true } },
      schema: {
        summary: "Erase a photo's image, keeping its record and hash",
        tags,
        params: IdParams,
        body: RedactPhotoBody,
        response: { 200: Photo },
      },
    },
    (request) => {
      const target = { studyId: getStudyId(request), photoId: request.params.id };
      return redactPhoto(context, getMember(request), target, request.body);
    },
  );
}
