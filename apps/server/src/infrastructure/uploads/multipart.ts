import { createHash, randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import type { MultipartFile } from "@fastify/multipart";
import { createValidationError, DomainError } from "@hazroom/domain/errors";
import type { FastifyRequest } from "fastify";

/** A temporary file, which is deleted when the reply is sent. */
export type UploadedFile = { path: string; filename: string; byteCount: number; sha256: string };

type UploadHooks = {
  preValidation: (request: FastifyRequest) => Promise<void>;
  onSend: (request: FastifyRequest) => Promise<void>;
};

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 16_000;
/** Room for the fields, the part headers and the boundaries. */
const MAX_OVERHEAD_BYTES = 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;
const WRITE_BUFFER_BYTES = 256 * 1024;

const uploadedFiles = new WeakMap<FastifyRequest, UploadedFile>();

function createSizeError(maxFileBytes: number): DomainError {
  return new DomainError("payload_too_large", `file exceeds the limit of ${maxFileBytes} bytes`);
}

async function saveFilePart(part: MultipartFile, maxFileBytes: number): Promise<UploadedFile> {
  const filePath = path.join(tmpdir(), `hazroom-upload-${randomUUID()}`);
  const hash = createHash("sha256");
  let byteCount = 0;

  async function* hashChunks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > maxFileBytes) throw createSizeError(maxFileBytes);
      hash.update(chunk);
      yield chunk;
    }
  }

  const output = createWriteStream(filePath, {
    flags: "wx",
    mode: 0o600,
    highWaterMark: WRITE_BUFFER_BYTES,
  });
  try {
    await pipeline(part.file, hashChunks, output);
  } catch (error) {
    // The stream may still be creating the file.
    if (!output.closed) await new Promise<void>((resolve) => output.once("close", resolve));
    await rm(filePath, { force: true });
    throw error;
  }
  return { path: filePath, filename: part.filename, byteCount, sha256: hash.digest("hex") };
}

async function readParts(request: FastifyRequest, maxFileBytes: number): Promise<object> {
  const fields = new Map<string, unknown>();
  // The parser truncates at `fileSize`; the extra byte lets saveFilePart see the excess at once.
  const limits = {
    files: 1,
    fileSize: maxFileBytes + 1,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  for await (const part of request.parts({ limits })) {
    const rejectPart = (message: string): never => {
      throw createValidationError({ path: part.fieldname, message });
    };
    if (fields.has(part.fieldname)) rejectPart("must occur once");
    if ((part.type === "file") !== (part.fieldname === "file")) {
      rejectPart(part.type === "file" ? "must not be a file" : "must be a file");
    }

    if (part.type === "file") {
      uploadedFiles.set(request, await saveFilePart(part, maxFileBytes));
      fields.set(part.fieldname, part.mimetype);
    } else if (part.valueTruncated) {
      rejectPart(`must have at most ${MAX_FIELD_BYTES} bytes`);
    } else if (typeof part.value !== "string" || part.value.trim() !== "") {
      fields.set(part.fieldname, part.value);
    }
  }
  return Object.fromEntries(fields);
}

/**
 * Route hooks for a multipart body with one part named `file`. The file streams to disk, and the
 * other fields become `request.body`, which the route's schema validates. Blank fields are omitted.
 */
export function createUploadHooks(maxFileBytes: number): UploadHooks {
  return {
    async preValidation(request) {
      if (!request.isMultipart()) {
        throw new DomainError("unsupported_media_type", "Content-Type must be multipart/form-data");
      }
      if (Number(request.headers["content-length"]) > maxFileBytes + MAX_OVERHEAD_BYTES) {
        throw createSizeError(maxFileBytes);
      }
      try {
        request.body = await readParts(request, maxFileBytes);
      } catch (error) {
        // Discarding the rest of the body lets a client that is still sending read the refusal.
        request.raw.unpipe().resume();
        const isParserError =
          error instanceof Error && !(error instanceof DomainError) && !("syscall" in error);
        throw isParserError ? createValidationError({ path: "", message: error.message }) : error;
      }
    },

    async onSend(request) {
      const file = uploadedFiles.get(request);
      if (file !== undefined) await rm(file.path, { force: true });
    },
  };
}

export function getUploadedFile(request: FastifyRequest): UploadedFile {
  const file = uploadedFiles.get(request);
  if (file === undefined) throw createValidationError({ path: "file", message: "is required" });
  return file;
}
