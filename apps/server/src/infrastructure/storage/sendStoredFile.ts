import { DomainError } from "@hazroom/domain/errors";
import type { FastifyReply } from "fastify";
import type { FileStorage } from "./FileStorage";

type StoredFileResponse = { key: string; contentType: string; etag: string };

/** The caller has already checked that the requester may read the file. */
export async function sendStoredFile(
  reply: FastifyReply,
  fileStorage: FileStorage,
  { key, contentType, etag }: StoredFileResponse,
): Promise<FastifyReply> {
  // `no-cache` revalidates each use, so a redaction or a deactivation also ends a cached copy.
  const cacheHeaders = { "cache-control": "private, no-cache", etag: `"${etag}"` };
  if (reply.request.headers["if-none-match"] === cacheHeaders.etag) {
    return reply.code(304).headers(cacheHeaders).send();
  }

  const file = await fileStorage.openFile(key);
  if (file === null) throw new DomainError("not_found", `No stored file has key ${key}`);
  return reply
    .headers({ ...cacheHeaders, "content-type": contentType, "content-length": file.byteCount })
    .send(file.stream);
}
